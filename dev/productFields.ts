import { formatMoney, getProductKindId, type PlaceableProduct } from '@patiowright/core';

/** The fields that the back office's New product form posts for `product`. */
export function buildProductFields(product: PlaceableProduct): Record<string, string> {
  const textFields = Object.fromEntries(Object.entries(product).map(([name, value]) => [name, String(value ?? '')]));
  return { ...textFields, kind: getProductKindId(product), price: formatMoney(product.priceCents) };
}
