import fc from 'fast-check';
import {
  formatMoney,
  formatPercent,
  formatWholeDollars,
  moneyTextSchema,
  percentTextSchema,
  quantityTextSchema,
} from '../../src';
import { assertProperty } from '../support/assertProperty';

describe('moneyTextSchema', () => {
  test.each([
    ['$1,250.5', 125_050],
    ['-200', -20_000],
    ['−$200', -20_000],
    [' 85.33 ', 8533],
    ['.5', 50],
    ['12.', 1200],
  ])('reads %j as %d cents', (text, expectedCents) => {
    expect(moneyTextSchema.parse(text)).toBe(expectedCents);
  });

  test.each([
    ['12,50', 'Use a period for cents, like 1,250.50.'],
    ['1.250,50', 'Use a period for cents, like 1,250.50.'],
    ['1.250', 'Use two digits for cents, like 1,250.50.'],
    ['1e3', 'Enter an amount, like 1,250.50.'],
    ['', 'Enter an amount, like 1,250.50.'],
  ])('rejects %j with one message', (text, message) => {
    expect(moneyTextSchema.safeParse(text).error?.issues).toMatchObject([{ message }]);
  });

  test('reads back any amount that formatMoney prints', () => {
    assertProperty(
      fc.property(fc.integer(), cents => {
        expect(moneyTextSchema.parse(formatMoney(cents))).toBe(cents);
      }),
    );
  });
});

describe('percentTextSchema', () => {
  test.each([
    ['8.25%', 8.25],
    ['8,25', 8.25],
    ['8.425', 8.425],
    ['10 %', 10],
  ])('reads %j as %d', (text, expectedPct) => {
    expect(percentTextSchema.parse(text)).toBe(expectedPct);
  });

  test.each(['', 'ten', '8.2.5', '1,000.5'])('rejects %j', text => {
    expect(percentTextSchema.safeParse(text).error?.issues).toMatchObject([{ message: 'Enter a percent, like 8.25.' }]);
  });
});

test.each([
  ['2.5', 2.5],
  ['2,5', 2.5],
  ['1,200', 1200],
])('quantityTextSchema reads %j as %d', (text, expectedQuantity) => {
  expect(quantityTextSchema.parse(text)).toBe(expectedQuantity);
});

test('formatMoney prints the sign before the currency symbol', () => {
  expect(formatMoney(-125_050)).toBe('-$1,250.50');
});

test('formatWholeDollars rounds to the dollar', () => {
  expect(formatWholeDollars(2_430_950)).toBe('$24,310');
});

test('formatPercent keeps three decimals', () => {
  expect(formatPercent(8.425)).toBe('8.425%');
});

test.each([
  [formatMoney, -0, '$0.00'],
  [formatWholeDollars, -30, '$0'],
  [formatPercent, -0, '0%'],
])('%p prints %d without a sign', (format, value, expectedText) => {
  expect(format(value)).toBe(expectedText);
});
