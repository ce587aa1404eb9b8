import fc from 'fast-check';
import {
  allocateMarkup,
  applyMarkup,
  calculateQuoteTotals,
  DEFAULT_QUOTE_SETTINGS,
  type QuoteSettings,
  type QuoteTotals,
} from '../../src';
import { assertProperty } from '../support/assertProperty';

function calculateTotals(lineSumCents: number, overrides: Partial<QuoteSettings>): QuoteTotals {
  return calculateQuoteTotals([{ qty: 1, unitCents: lineSumCents }], { ...DEFAULT_QUOTE_SETTINGS, ...overrides });
}

describe('calculateQuoteTotals', () => {
  test('applies markup, then tax, then the deposit', () => {
    expect(calculateTotals(1_000_000, { markupPct: 10, taxPct: 8, depositPct: 50 })).toEqual({
      lineSumCents: 1_000_000,
      subtotalCents: 1_100_000,
      taxCents: 88_000,
      totalCents: 1_188_000,
      depositCents: 594_000,
    });
  });

  test.each([
    [1_316_000, { markupPct: 15, taxPct: 8.25 }, 1_638_256],
    [765_000, { taxPct: 8.425 }, 829_451],
  ])('totals %d cents with %j in exact decimal arithmetic', (lineSumCents, rates, expectedCents) => {
    expect(calculateTotals(lineSumCents, rates).totalCents).toBe(expectedCents);
  });

  test('rounds the total once, from the unrounded subtotal', () => {
    expect(calculateTotals(101, { markupPct: 50, taxPct: 30 })).toMatchObject({ subtotalCents: 152, totalCents: 197 });
  });

  test('rounds each line before adding them', () => {
    const line = { qty: 2.5, unitCents: 8533 };

    expect(calculateQuoteTotals([line, line], DEFAULT_QUOTE_SETTINGS).lineSumCents).toBe(2 * 21_333);
  });

  test('prefers a fixed deposit to the percent', () => {
    expect(calculateTotals(500_000, { fixedDepositCents: 100_000 }).depositCents).toBe(100_000);
  });

  test('limits a fixed deposit to the total', () => {
    expect(calculateTotals(50_000, { fixedDepositCents: 100_000 }).depositCents).toBe(50_000);
  });
});

describe('allocateMarkup', () => {
  const costsArbitrary = fc.array(fc.integer({ min: -100_000, max: 2_000_000 }), { maxLength: 40 });
  const markupArbitrary = fc.nat(300_000).map(thousandths => thousandths / 1000);

  test('allocates the remaining cent to the largest remainder', () => {
    expect(allocateMarkup([103, 104, 103], 10)).toEqual([113, 115, 113]);
  });

  test('returns amounts that add up to the subtotal', () => {
    assertProperty(
      fc.property(costsArbitrary, markupArbitrary, (costsCents, markupPct) => {
        const lines = costsCents.map(unitCents => ({ qty: 1, unitCents }));
        const { subtotalCents } = calculateQuoteTotals(lines, { ...DEFAULT_QUOTE_SETTINGS, markupPct });

        expect(allocateMarkup(costsCents, markupPct).reduce((sum, cents) => sum + cents, 0)).toBe(subtotalCents);
      }),
    );
  });

  test('keeps each amount within a cent of its own marked-up price', () => {
    assertProperty(
      fc.property(costsArbitrary, markupArbitrary, (costsCents, markupPct) =>
        allocateMarkup(costsCents, markupPct).every(
          (cents, index) => Math.abs(cents - applyMarkup(costsCents[index], markupPct)) <= 1,
        ),
      ),
    );
  });

  test('never adds a cent to a free line', () => {
    assertProperty(
      fc.property(
        costsArbitrary,
        markupArbitrary,
        (costsCents, markupPct) => allocateMarkup([0, ...costsCents], markupPct)[0] === 0,
      ),
    );
  });
});
