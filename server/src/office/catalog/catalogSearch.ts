import {
  containsSearchWords,
  formatProductTitle,
  isPlaceableProduct,
  PART_CATEGORIES,
  PLACEABLE_CATEGORIES,
  searchQuerySchema,
  type Catalog,
  type Product,
} from '@patiowright/core';
import { z } from 'zod';
import { CATEGORY_LABELS } from './labels';

const CATEGORY_ORDER = [...PLACEABLE_CATEGORIES, ...PART_CATEGORIES];

export const CATALOG_FILTER_IDS = ['all', 'products', 'parts', 'addOns', 'discontinued'] as const;

export const catalogSearchSchema = z.object({
  search: searchQuerySchema.shape.search,
  filter: z.enum(CATALOG_FILTER_IDS).default('all'),
});

export type CatalogSearch = z.infer<typeof catalogSearchSchema>;

type CatalogFilter = { label: string; matchesProduct: (product: Product) => boolean };

export const CATALOG_FILTERS: Record<CatalogSearch['filter'], CatalogFilter> = {
  all: { label: 'All', matchesProduct: () => true },
  products: { label: 'Products', matchesProduct: isPlaceableProduct },
  parts: {
    label: 'Structure and finishes',
    matchesProduct: product => !isPlaceableProduct(product) && product.category !== 'addOn',
  },
  addOns: { label: 'Add-ons', matchesProduct: product => product.category === 'addOn' },
  discontinued: { label: 'Discontinued', matchesProduct: product => !product.active },
};

function getSearchedText(product: Product): string {
  const modelNumber = isPlaceableProduct(product) ? product.modelNumber : null;
  return [formatProductTitle(product), CATEGORY_LABELS[product.category], product.sku, modelNumber].join(' ');
}

/** Returns the products that contain every word of `search`, sorted by category. */
export function searchProducts({ products }: Catalog, search = ''): Product[] {
  return products
    .filter(product => containsSearchWords(getSearchedText(product), search))
    .sort((first, second) => CATEGORY_ORDER.indexOf(first.category) - CATEGORY_ORDER.indexOf(second.category));
}
