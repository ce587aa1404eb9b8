import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const SOURCE_DIRECTORIES = ['src', 'packages/core/src', 'server/catalog'].map(path => join(__dirname, '../..', path));

function splitWords(text: string): string[] {
  return text.match(/\p{Letter}+/gu) ?? [];
}

function readSourceWords(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(path => /\.(tsx?|json)$/.test(path))
    .flatMap(path => splitWords(readFileSync(join(directory, path), 'utf8')));
}

const SOURCE_WORDS = new Set(SOURCE_DIRECTORIES.flatMap(readSourceWords));

/** A text contains something that a user typed if it has an email address, or a word that is not in the source. */
export function isAppText(text: string): boolean {
  return !text.includes('@') && splitWords(text).every(word => SOURCE_WORDS.has(word));
}
