import {
  containsSearchWords,
  COOKING_CATEGORIES,
  getProductLabel,
  type PlaceableCategory,
  type PlaceableProduct,
} from '@patiowright/core';

export type CatalogTab = 'cooking' | 'refrigeration' | 'sinks' | 'storage' | 'utilities';

/** A null field matches every product. */
export type ProductFilter = {
  tab: CatalogTab | null;
  category: PlaceableCategory | null;
  brand: string | null;
  searchText: string;
};

const TAB_CATEGORIES: Record<CatalogTab, PlaceableCategory[]> = {
  cooking: COOKING_CATEGORIES,
  refrigeration: ['fridge'],
  sinks: ['sink'],
  storage: ['accessDoor', 'cabinet'],
  utilities: ['outlet', 'shutoff', 'vent'],
};

export const CATEGORY_LABELS: Record<PlaceableCategory, string> = {
  grill: 'Grills',
  griddle: 'Griddles',
  smoker: 'Smokers',
  pizzaOven: 'Pizza ovens',
  sideBurner: 'Side burners',
  fridge: 'Fridges',
  sink: 'Sinks',
  accessDoor: 'Access doors',
  cabinet: 'Cabinets',
  outlet: 'Outlets',
  shutoff: 'Shutoffs',
  vent: 'Vents',
};

export function createFilter(tab: CatalogTab | null): ProductFilter {
  return { tab, category: null, brand: null, searchText: '' };
}

/** A search covers every category, so no tab is active during one. */
export function getActiveTab({ tab, searchText }: ProductFilter): CatalogTab | null {
  return searchText.trim() === '' ? tab : null;
}

export function listActiveCategories(filter: ProductFilter): PlaceableCategory[] {
  const activeTab = getActiveTab(filter);
  return activeTab ? TAB_CATEGORIES[activeTab] : [];
}

export function filterProducts(products: PlaceableProduct[], filter: ProductFilter): PlaceableProduct[] {
  const brandProducts = products.filter(({ brand }) => filter.brand === null || brand === filter.brand);
  if (!getActiveTab(filter)) {
    return brandProducts.filter(product => matchesSearch(product, filter.searchText));
  }
  const categories = filter.category ? [filter.category] : listActiveCategories(filter);
  return brandProducts.filter(({ category }) => categories.includes(category));
}

/** The brands that the rest of `filter` leaves to choose from. */
export function listBrands(products: PlaceableProduct[], filter: ProductFilter): string[] {
  return [...new Set(filterProducts(products, { ...filter, brand: null }).map(({ brand }) => brand))].sort();
}

export function listAlternatives(
  products: PlaceableProduct[],
  { sku, category }: PlaceableProduct,
): PlaceableProduct[] {
  return products.filter(product => product.category === category && product.sku !== sku);
}

/** True when every word of `searchText` is in the product's brand, name, model number or kind. */
function matchesSearch(product: PlaceableProduct, searchText: string): boolean {
  const { brand, name, modelNumber, category } = product;
  const productText = [brand, name, modelNumber, CATEGORY_LABELS[category], getProductLabel(product)].join(' ');
  return containsSearchWords(productText, searchText);
}
