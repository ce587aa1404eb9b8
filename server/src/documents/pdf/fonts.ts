import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as parseFont, type Font } from 'fontkit';
import type { ContentText } from 'pdfmake/interfaces';

const { resolve } = createRequire(import.meta.url);

function resolveFontFaces(normalPath: string, boldPath = normalPath): { normal: string; bold: string } {
  return { normal: resolve(`@expo-google-fonts/${normalPath}`), bold: resolve(`@expo-google-fonts/${boldPath}`) };
}

export const FONTS = {
  Inter: resolveFontFaces('inter/400Regular/Inter_400Regular.ttf', 'inter/600SemiBold/Inter_600SemiBold.ttf'),
  Bricolage: resolveFontFaces('bricolage-grotesque/700Bold/BricolageGrotesque_700Bold.ttf'),
  NotoSansSC: resolveFontFaces(
    'noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
    'noto-sans-sc/600SemiBold/NotoSansSC_600SemiBold.ttf',
  ),
  NotoSansKR: resolveFontFaces(
    'noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf',
    'noto-sans-kr/600SemiBold/NotoSansKR_600SemiBold.ttf',
  ),
};

type FontName = keyof typeof FONTS;

const FALLBACK_ORDER: FontName[] = ['Inter', 'NotoSansSC', 'NotoSansKR'];
const LETTER_PATTERN = /\p{Letter}/u;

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

function hasGlyph(fontName: FontName, character: string): boolean {
  return character === '\n' || openFont(fontName).hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
}

function findFont(character: string): FontName | undefined {
  return FALLBACK_ORDER.find(fontName => hasGlyph(fontName, character));
}

/**
 * Splits text that a person typed into runs by font, because pdfmake has no font fallback. A symbol that no font has,
 * such as an emoji, is omitted. Such a letter prints as a box, which shows the reader that something is missing.
 */
export function buildUserText(text: string): ContentText {
  const runs: { text: string; font: FontName | undefined }[] = [];
  for (const character of text.normalize().replaceAll('\t', ' ')) {
    const font = findFont(character);
    if (!font && !LETTER_PATTERN.test(character)) {
      continue;
    }
    const lastRun = runs.at(-1);
    if (lastRun && lastRun.font === font) {
      lastRun.text += character;
    } else {
      runs.push({ text: character, font });
    }
  }
  return { text: runs };
}

/** Uses the display font only when it has every character, so that a title never mixes two Latin typefaces. */
export function buildUserTitle(text: string): ContentText {
  const isDisplayable = [...text].every(character => hasGlyph('Bricolage', character));
  return isDisplayable ? { text, font: 'Bricolage' } : { ...buildUserText(text), bold: true };
}
