import { create as parseFont, type Font } from 'fontkit';
import { readFileSync } from 'node:fs';
import { FONTS, NOTO_SANS_SCRIPTS } from './fonts';

/** A font with a `pattern` is opened only for a grapheme that matches it. */
type FontCandidate = { fontName: string; pattern?: RegExp };

const FONT_CANDIDATES: FontCandidate[] = [
  { fontName: 'NotoEmoji', pattern: /\p{Emoji_Presentation}|\uFE0F/u },
  { fontName: 'Inter' },
  ...NOTO_SANS_SCRIPTS.map(script => ({
    fontName: `NotoSans${script}`,
    pattern: new RegExp(String.raw`\p{Script_Extensions=${script}}`, 'u'),
  })),
  { fontName: 'NotoSansKR', pattern: /\p{Script=Hangul}/u },
  { fontName: 'NotoEmoji', pattern: /\p{Extended_Pictographic}/u },
  { fontName: 'NotoSans' },
  { fontName: 'NotoSansSC' },
  { fontName: 'NotoSansKR' },
];

/** It draws a box for a grapheme that no font has, where the reduced Inter would leave a gap. */
const MISSING_GLYPH_FONT = 'NotoSans';

/** Line breaks, joiners and variation selectors need no glyph. */
const INVISIBLE_CHARACTER_PATTERN = /[\n\p{Default_Ignorable_Code_Point}]/gu;

const openFonts = new Map<string, Font>();

function openFont(fontName: string): Font {
  const font = openFonts.get(fontName) ?? parseFont(readFileSync(FONTS[fontName].normal));
  if ('fonts' in font) {
    throw new Error(`fontName must name a single font, received the collection ${fontName}`);
  }
  openFonts.set(fontName, font);
  return font;
}

export function hasGlyphs(fontName: string, text: string): boolean {
  const font = openFont(fontName);
  const characters = [...text.replace(INVISIBLE_CHARACTER_PATTERN, '')];
  return characters.every(character => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
}

/** Returns the name of the first font that has every character of `grapheme`. */
export function findGraphemeFont(grapheme: string): string {
  const candidate = FONT_CANDIDATES.find(
    ({ fontName, pattern }) => (!pattern || pattern.test(grapheme)) && hasGlyphs(fontName, grapheme),
  );
  return candidate?.fontName ?? MISSING_GLYPH_FONT;
}
