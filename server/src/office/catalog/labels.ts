import {
  formatMixedNumber,
  formatMoney,
  getUnitPriceCents,
  isPricedPerFoot,
  type CutoutSize,
  type Product,
} from '@patiowright/core';

export const CATEGORY_LABELS: Record<Product['category'], string> = {
  grill: 'Grill',
  griddle: 'Griddle',
  smoker: 'Smoker',
  pizzaOven: 'Pizza oven',
  sideBurner: 'Side burner',
  sink: 'Sink',
  fridge: 'Refrigerator',
  accessDoor: 'Access door',
  cabinet: 'Cabinet',
  outlet: 'Outlet',
  shutoff: 'Shutoff',
  vent: 'Vent',
  structure: 'Structure',
  countertop: 'Countertop',
  siding: 'Siding',
  trim: 'Corner trim',
  addOn: 'Add-on',
};

export function formatUnitPrice(product: Product): string {
  const price = formatMoney(getUnitPriceCents(product));
  return isPricedPerFoot(product) ? `${price} / ft` : price;
}

export function formatSize({ widthIn, depthIn, heightIn }: CutoutSize): string {
  return `${[widthIn, depthIn, heightIn].map(formatMixedNumber).join(' × ')} in`;
}
