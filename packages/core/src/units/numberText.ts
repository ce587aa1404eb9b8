import Big from 'big.js';
import { z } from 'zod';
import { CENTS_PER_DOLLAR } from './constants';

const DECIMAL_PATTERN = /^-?(\d+(\.\d*)?|\.\d+)$/;
const GROUPED_DECIMAL_PATTERN = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;

function normalizeMinusSign(text: string): string {
  return text.replace(/[−–]/, '-');
}

/** Removes the commas only when all of them are valid thousands separators. */
function removeGroupSeparators(text: string): string {
  return GROUPED_DECIMAL_PATTERN.test(text) ? text.replace(/,/g, '') : text;
}

function replaceDecimalComma(text: string): string {
  return text.replace(',', '.');
}

const numberTextSchema = z.string().trim().overwrite(normalizeMinusSign);

/** Parses a typed amount such as `$1,250.5` or `-200` to cents. */
export const moneyTextSchema = numberTextSchema
  .overwrite(text => text.replace(/^(-?) *\$? */, '$1'))
  .overwrite(removeGroupSeparators)
  .refine(text => !/\d,\d/.test(text), { error: 'Use a period for cents, like 1,250.50.', abort: true })
  .regex(DECIMAL_PATTERN, { error: 'Enter an amount, like 1,250.50.', abort: true })
  .refine(text => !/\.\d{3}/.test(text), 'Use two digits for cents, like 1,250.50.')
  .transform(text => Big(text).times(CENTS_PER_DOLLAR).toNumber());

/** Parses a typed percent such as `8.25%` or `8,25`. */
export const percentTextSchema = numberTextSchema
  .overwrite(text => text.replace(/ ?%$/, ''))
  .overwrite(replaceDecimalComma)
  .regex(DECIMAL_PATTERN, 'Enter a percent, like 8.25.')
  .transform(Number);

/** Parses a typed quantity such as `2.5`, `2,5` or `1,200`. */
export const quantityTextSchema = numberTextSchema
  .overwrite(removeGroupSeparators)
  .overwrite(replaceDecimalComma)
  .regex(DECIMAL_PATTERN, 'Enter a quantity, like 2.5.')
  .transform(Number);
