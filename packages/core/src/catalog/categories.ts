import type { PlaceableCategory, PlaceableProduct } from './schema';

export const COOKING_CATEGORIES: PlaceableCategory[] = ['grill', 'griddle', 'smoker', 'pizzaOven', 'sideBurner'];

export function isCookingAppliance(product: PlaceableProduct): boolean {
  return COOKING_CATEGORIES.includes(product.category);
}
