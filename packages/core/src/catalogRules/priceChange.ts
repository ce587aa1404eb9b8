import { z } from 'zod';
import { isPricedPerFoot, type Product } from '../catalog';
import { formatWholeDollars, moneyTextSchema } from '../units';

const MAX_UNIT_PRICE_CENTS = 10_000_000;
const PRICE_RANGE_MESSAGE = `Enter a price from $0 to ${formatWholeDollars(MAX_UNIT_PRICE_CENTS)}.`;

/** Parses a typed price to cents. */
export const unitPriceTextSchema = moneyTextSchema.pipe(
  z.int(PRICE_RANGE_MESSAGE).min(0, PRICE_RANGE_MESSAGE).max(MAX_UNIT_PRICE_CENTS, PRICE_RANGE_MESSAGE),
);

export function replaceUnitPrice(product: Product, unitPriceCents: number): Product {
  return isPricedPerFoot(product)
    ? { ...product, pricePerFtCents: unitPriceCents }
    : { ...product, priceCents: unitPriceCents };
}
