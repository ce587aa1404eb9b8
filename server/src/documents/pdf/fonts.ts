import { createRequire } from 'node:module';
import { join } from 'node:path';
import { FONTS_DIRECTORY } from '../../paths';

type FontFaces = { normal: string; bold: string };

const { resolve } = createRequire(import.meta.url);

/** Unicode script names. Each has the font `NotoSans<script>`, from `@expo-google-fonts/noto-sans-<script>`. */
export const NOTO_SANS_SCRIPTS = [
  'Arabic',
  'Armenian',
  'Bengali',
  'Devanagari',
  'Ethiopic',
  'Georgian',
  'Gujarati',
  'Gurmukhi',
  'Hebrew',
  'Kannada',
  'Khmer',
  'Lao',
  'Malayalam',
  'Myanmar',
  'Oriya',
  'Sinhala',
  'Tamil',
  'Telugu',
  'Thai',
];

function resolveFontFile(family: string, weight: string): string {
  const packageName = family.toLowerCase().replaceAll(' ', '-');
  return resolve(`@expo-google-fonts/${packageName}/${weight}/${family.replaceAll(' ', '')}_${weight}.ttf`);
}

function resolveFontFaces(family: string, normalWeight = '400Regular', boldWeight = '600SemiBold'): FontFaces {
  return { normal: resolveFontFile(family, normalWeight), bold: resolveFontFile(family, boldWeight) };
}

/** The paths of the font files, by font name. */
export const FONTS: Record<string, FontFaces> = {
  // `npm run assets:pdf-fonts` generates these two.
  Inter: {
    normal: join(FONTS_DIRECTORY, 'Inter_400Regular.ttf'),
    bold: join(FONTS_DIRECTORY, 'Inter_600SemiBold.ttf'),
  },
  Bricolage: resolveFontFaces('Bricolage Grotesque', '700Bold', '700Bold'),
  NotoEmoji: resolveFontFaces('Noto Emoji', '400Regular', '400Regular'),
  NotoSans: resolveFontFaces('Noto Sans'),
  NotoSansSC: resolveFontFaces('Noto Sans SC'),
  NotoSansKR: resolveFontFaces('Noto Sans KR'),
  ...Object.fromEntries(
    NOTO_SANS_SCRIPTS.map(script => [`NotoSans${script}`, resolveFontFaces(`Noto Sans ${script}`)]),
  ),
};
