import { z } from 'zod';
import { MAX_EMAIL_LENGTH, MAX_NAME_LENGTH, MAX_PHONE_LENGTH } from './limits';

// With the `u` flag a surrogate pair is one code point, so this matches only an unpaired surrogate.
const UNPAIRED_SURROGATE_PATTERN = /[\uD800-\uDFFF]/u;
const PHONE_PATTERN = /^[+(]*(\d[\s().-]*){7,15}((x|ext\.?)\s*\d+)?$/i;

/** PostgreSQL rejects NUL in any text, and an unpaired surrogate in JSON. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !UNPAIRED_SURROGATE_PATTERN.test(text);
}

/** Trimmed text that may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use ${maxLength.toLocaleString('en-US')} characters or fewer.`)
    .refine(isStorableText, 'This text has a character we can’t save. Try typing it again.');
}

/** A required name. `emptyMessage` is the field error for a blank value. */
export function createNameSchema(emptyMessage: string): z.ZodString {
  return createTextSchema(MAX_NAME_LENGTH).min(1, emptyMessage);
}

/** Makes a text field optional: a blank, null or missing value parses to null. */
export function createOptionalSchema(schema: z.ZodType<string, string>) {
  return z
    .string()
    .trim()
    .nullish()
    .transform(text => text || null)
    .pipe(schema.nullable());
}

export const emailSchema = createTextSchema(MAX_EMAIL_LENGTH)
  .toLowerCase()
  .pipe(z.email('Enter an email address like name@example.com.'));

export const phoneSchema = createTextSchema(MAX_PHONE_LENGTH).regex(
  PHONE_PATTERN,
  'Enter a phone number like (555) 123-4567.',
);
