import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { create as parseFont, type Font } from 'fontkit';
import { FONTS_DIRECTORY } from '../../paths';

type FontFaces = { normal: string; bold: string };

const { resolve } = createRequire(import.meta.url);

function resolveFontFaces(normalPath: string, boldPath = normalPath): FontFaces {
  return { normal: resolve(`@expo-google-fonts/${normalPath}`), bold: resolve(`@expo-google-fonts/${boldPath}`) };
}

function resolveNotoSansFaces(script: string): FontFaces {
  const getPath = (weight: string) => `noto-sans-${script.toLowerCase()}/${weight}/NotoSans${script}_${weight}.ttf`;
  return resolveFontFaces(getPath('400Regular'), getPath('600SemiBold'));
}

export const FONTS = {
  // `npm run assets:pdf-fonts` generates these two.
  Inter: {
    normal: join(FONTS_DIRECTORY, 'Inter_400Regular.ttf'),
    bold: join(FONTS_DIRECTORY, 'Inter_600SemiBold.ttf'),
  },
  Bricolage: resolveFontFaces('bricolage-grotesque/700Bold/BricolageGrotesque_700Bold.ttf'),
  NotoSansArabic: resolveNotoSansFaces('Arabic'),
  NotoSansDevanagari: resolveNotoSansFaces('Devanagari'),
  NotoSansHebrew: resolveNotoSansFaces('Hebrew'),
  NotoSansKhmer: resolveNotoSansFaces('Khmer'),
  NotoSansLao: resolveNotoSansFaces('Lao'),
  NotoSansThai: resolveNotoSansFaces('Thai'),
  NotoSansSC: resolveNotoSansFaces('SC'),
  NotoSansKR: resolveNotoSansFaces('KR'),
};

export type FontName = keyof typeof FONTS;

const FALLBACK_ORDER: FontName[] = [
  'Inter',
  'NotoSansArabic',
  'NotoSansDevanagari',
  'NotoSansHebrew',
  'NotoSansKhmer',
  'NotoSansLao',
  'NotoSansThai',
  'NotoSansSC',
  'NotoSansKR',
];

// The fallback fonts are large, so each is opened only when a character needs it.
const openFonts = new Map<FontName, Font>();

function openFont(fontName: FontName): Font {
  const font = openFonts.get(fontName) ?? parseFont(readFileSync(FONTS[fontName].normal));
  if ('fonts' in font) {
    throw new Error(`fontName must name a single font, received the collection ${fontName}`);
  }
  openFonts.set(fontName, font);
  return font;
}

export function hasGlyph(fontName: FontName, character: string): boolean {
  return character === '\n' || openFont(fontName).hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
}

export function findTextFont(character: string): FontName | undefined {
  return FALLBACK_ORDER.find(fontName => hasGlyph(fontName, character));
}
