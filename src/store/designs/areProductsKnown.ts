import { findProduct, type Catalog, type DesignSpec, type QuoteSettings } from '@patiowright/core';

/** A design, a version or an order. */
export type ProductSource = { spec: DesignSpec; quoteSettings?: QuoteSettings };

/** False when a teammate has used a product that was added after this phone loaded `catalog`. */
export function areProductsKnown({ spec, quoteSettings }: ProductSource, catalog: Catalog | undefined): boolean {
  const { countertopId, sidingId, trimId } = spec.finishes;
  const itemSkus = spec.sections.flatMap(section => section.items.map(item => item.productSku));
  const addOnSkus = quoteSettings?.addOns.map(addOn => addOn.sku) ?? [];
  const skus = [countertopId, sidingId, trimId, ...itemSkus, ...addOnSkus];
  return catalog !== undefined && skus.every(sku => findProduct(catalog, sku));
}
