import type { ContentText } from 'pdfmake/interfaces';
import { findGraphemeFont, hasGlyphs } from './fontFallback';

type TextRun = { text: string; font: string };

const GRAPHEME_SEGMENTER = new Intl.Segmenter('en-US', { granularity: 'grapheme' });
const CONTROL_CHARACTER_PATTERN = /(?!\n)\p{Control}/gu;
const NUMBER_PATTERN = /\p{Decimal_Number}+(?:[.,-]\p{Decimal_Number}+)*/gu;
const NO_BREAK_SPACE = '\u00A0';
const WORD_JOINER = '\u2060';
const RIGHT_TO_LEFT_SCRIPTS = ['Arabic', 'Hebrew'];
const RIGHT_TO_LEFT_PHRASE_PATTERN = new RegExp(`(${RIGHT_TO_LEFT_SCRIPTS.map(buildPhrasePattern).join('|')})`, 'u');

/** Matches consecutive words of `script`, with the numbers and punctuation among them. */
function buildPhrasePattern(script: string): string {
  const letter = String.raw`\p{Script=${script}}`;
  const wordCharacter = String.raw`[${letter}\p{Mark}\u0640\d]`;
  const separator = String.raw`[ .,،'"\u200C-]`;
  return `${letter}(?:${separator}*${wordCharacter})*`;
}

/**
 * pdfmake sets words from left to right and fontkit reverses each right-to-left word whole. So the phrase is joined
 * into one word, and its numbers, which read from left to right, are reversed in advance.
 */
function buildRightToLeftRun(phrase: string): TextRun {
  const text = phrase
    .replace(NUMBER_PATTERN, digits => [...digits].reverse().join(''))
    .replaceAll(' ', NO_BREAK_SPACE)
    .replaceAll('-', `-${WORD_JOINER}`);
  return { text, font: findGraphemeFont(phrase[0]) };
}

function buildLeftToRightRuns(text: string): TextRun[] {
  const runs: TextRun[] = [];
  for (const { segment: grapheme } of GRAPHEME_SEGMENTER.segment(text)) {
    const font = findGraphemeFont(grapheme);
    const lastRun = runs.at(-1);
    if (lastRun && lastRun.font === font) {
      lastRun.text += grapheme;
    } else {
      runs.push({ text: grapheme, font });
    }
  }
  return runs;
}

/** Splits text that a person typed into runs, because pdfmake has neither font fallback nor text direction. */
export function buildUserText(text: string): ContentText {
  const printableText = text.normalize().replaceAll('\t', ' ').replace(CONTROL_CHARACTER_PATTERN, '');
  const segments = printableText.split(RIGHT_TO_LEFT_PHRASE_PATTERN);
  return {
    text: segments.flatMap(segment =>
      RIGHT_TO_LEFT_PHRASE_PATTERN.test(segment) ? buildRightToLeftRun(segment) : buildLeftToRightRuns(segment),
    ),
  };
}

/** Uses the display font only when it has every character, so that a title never mixes two Latin typefaces. */
export function buildUserTitle(text: string): ContentText {
  return hasGlyphs('Bricolage', text) ? { text, font: 'Bricolage' } : { ...buildUserText(text), bold: true };
}
