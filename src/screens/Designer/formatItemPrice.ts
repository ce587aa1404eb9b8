import { applyMarkup, formatWholeDollars, type ItemGeometry } from '@patiowright/core';

export function formatItemPrice({ item, product }: ItemGeometry, markupPct: number): string {
  return item.isCustomerSupplied ? 'Owned' : formatWholeDollars(applyMarkup(product.priceCents, markupPct));
}
