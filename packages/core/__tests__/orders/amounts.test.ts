import fc from 'fast-check';
import { STARTER_CATALOG } from '../../../../dev/starterCatalog';
import {
  calculateOrderAmounts,
  calculateOrderCharges,
  createDesignSpec,
  DEFAULT_QUOTE_SETTINGS,
  isChargeableAmount,
  priceDesign,
  type DesignPrice,
  type QuoteSettings,
} from '../../src';
import { assertProperty } from '../support/assertProperty';

function buildPrice(settings: Partial<QuoteSettings> = {}): DesignPrice {
  return priceDesign(createDesignSpec('straight'), STARTER_CATALOG, { ...DEFAULT_QUOTE_SETTINGS, ...settings });
}

test("the deposit is the quote's deposit while that is below the manufacturer total", () => {
  const price = buildPrice({ markupPct: 10, taxPct: 8, depositPct: 50 });

  expect(calculateOrderCharges(price)).toMatchObject({
    depositCents: price.totals.depositCents,
    isDepositCapped: false,
  });
});

test('a larger deposit is capped at the manufacturer total', () => {
  const price = buildPrice({ markupPct: 150, depositPct: 50 });

  expect(calculateOrderCharges(price)).toMatchObject({
    depositCents: price.manufacturerTotalCents,
    isDepositCapped: true,
  });
});

test('paying the deposit never makes the balance negative', () => {
  const ratesArbitrary = fc.record({
    markupPct: fc.integer({ min: 0, max: 300 }),
    taxPct: fc.integer({ min: 0, max: 30 }),
    depositPct: fc.integer({ min: 1, max: 100 }),
  });

  assertProperty(
    fc.property(ratesArbitrary, rates => {
      const price = buildPrice(rates);
      const { balanceCents } = calculateOrderAmounts(price, 'depositPaid', calculateOrderCharges(price).depositCents);
      expect(balanceCents).toBeGreaterThanOrEqual(0);
    }),
  );
});

test('nothing is owed on a cancelled order', () => {
  expect(calculateOrderAmounts(buildPrice(), 'cancelled', 0).balanceCents).toBe(0);
});

test.each([
  [49, false],
  [50, true],
  [99_999_999, true],
  [100_000_000, false],
])('isChargeableAmount(%i) is %s', (amountCents, expected) => {
  expect(isChargeableAmount(amountCents)).toBe(expected);
});
