import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const SOURCE_DIRECTORIES = ['src', 'packages/core/src', 'server/catalog'].map(path => join(__dirname, '../..', path));
/** A run of words, up to the next number or punctuation mark. */
const PHRASE_PATTERN = /\p{Letter}+( \p{Letter}+)*/gu;

function readSourceFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(path => /\.(tsx?|json)$/.test(path))
    .map(path => readFileSync(join(directory, path), 'utf8'));
}

const SOURCE_TEXT = SOURCE_DIRECTORIES.flatMap(readSourceFiles).join('\n');

/** A text contains something that a user typed if it has an email address, or a phrase that is not in the source. */
export function isAppText(text: string): boolean {
  const phrases = text.match(PHRASE_PATTERN) ?? [];
  return !text.includes('@') && phrases.every(phrase => SOURCE_TEXT.includes(phrase));
}
