import Big from 'big.js';
import { CENTS_PER_DOLLAR } from './constants';

const MONEY_FORMAT = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });
const WHOLE_DOLLAR_FORMAT = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
  minimumFractionDigits: 0,
  maximumFractionDigits: 0,
});
const DECIMAL_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 3 });

/** `Intl.NumberFormat` prints -0 with its sign. */
function removeNegativeZero(value: number): number {
  return value === 0 ? 0 : value;
}

/** `$1,250.50`, `-$200.00` */
export function formatMoney(cents: number): string {
  return MONEY_FORMAT.format(removeNegativeZero(cents / CENTS_PER_DOLLAR));
}

/** `$24,310`, for estimates. */
export function formatWholeDollars(cents: number): string {
  const dollars = Big(cents).div(CENTS_PER_DOLLAR).round(0, Big.roundHalfUp).toNumber();
  return WHOLE_DOLLAR_FORMAT.format(removeNegativeZero(dollars));
}

/** `8.425%` */
export function formatPercent(percent: number): string {
  return `${DECIMAL_FORMAT.format(removeNegativeZero(percent))}%`;
}

/** `2.5`, `66,000` */
export function formatQuantity(quantity: number): string {
  return DECIMAL_FORMAT.format(quantity);
}

/** Formats `1 design` or `3 designs`. The plural of `noun` must be regular. */
export function formatCount(count: number, noun: string): string {
  return count === 1 ? `1 ${noun}` : `${count} ${noun}s`;
}
