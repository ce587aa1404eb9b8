import { isPlaceableProduct } from './lookup';
import type { Part, Product } from './schema';

export function isPricedPerFoot(product: Product): product is Required<Part> {
  return !isPlaceableProduct(product) && product.pricePerFtCents !== undefined;
}

export function getUnitPriceCents(product: Product): number {
  return isPricedPerFoot(product) ? product.pricePerFtCents : product.priceCents;
}
