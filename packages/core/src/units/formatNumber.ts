import { CENTS_PER_DOLLAR } from './constants';

const MONEY_FORMAT = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });
const WHOLE_DOLLAR_FORMAT = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
  minimumFractionDigits: 0,
  maximumFractionDigits: 0,
});
const DECIMAL_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 3 });

/** `$1,250.50`, `-$200.00` */
export function formatMoney(cents: number): string {
  return MONEY_FORMAT.format(cents / CENTS_PER_DOLLAR);
}

/** `$24,310`, for estimates. */
export function formatWholeDollars(cents: number): string {
  return WHOLE_DOLLAR_FORMAT.format(cents / CENTS_PER_DOLLAR);
}

/** `8.425%` */
export function formatPercent(percent: number): string {
  return `${DECIMAL_FORMAT.format(percent)}%`;
}

/** `2.5`, `66,000` */
export function formatQuantity(quantity: number): string {
  return DECIMAL_FORMAT.format(quantity);
}

/** Formats `1 design` or `3 designs`. The plural of `noun` must be regular. */
export function formatCount(count: number, noun: string): string {
  return count === 1 ? `1 ${noun}` : `${count} ${noun}s`;
}
