import { COOKING_CATEGORIES, getProductLabel, type PlaceableCategory, type PlaceableProduct } from '@patiowright/core';

export type CatalogTab = { label: string; categories: PlaceableCategory[] };

export const CATALOG_TABS: CatalogTab[] = [
  { label: 'Cooking', categories: COOKING_CATEGORIES },
  { label: 'Refrigeration', categories: ['fridge'] },
  { label: 'Sinks', categories: ['sink'] },
  { label: 'Doors & storage', categories: ['accessDoor', 'cabinet'] },
  { label: 'Electrical & gas', categories: ['outlet', 'shutoff', 'vent'] },
];

/** True when every word of `searchText` is in the product's brand, name, model number or kind. */
export function matchesSearch(product: PlaceableProduct, searchText: string): boolean {
  const { brand, name, modelNumber, category } = product;
  const productText = [brand, name, modelNumber, category, getProductLabel(product)].join(' ').toLowerCase();
  const singularWords = searchText
    .toLowerCase()
    .split(/\s+/)
    .map(word => word.replace(/(\w{3})s$/, '$1'));
  return singularWords.every(word => productText.includes(word));
}

export function listBrands(products: PlaceableProduct[]): string[] {
  return [...new Set(products.map(product => product.brand))].sort();
}

export function listAlternatives(
  products: PlaceableProduct[],
  { sku, category }: PlaceableProduct,
): PlaceableProduct[] {
  return products.filter(product => product.category === category && product.sku !== sku);
}
