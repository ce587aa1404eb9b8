import type { PlaceableProduct } from './schema';

// The catalog has no fields for these variants of a modelType, so they are read from the product's name.
const FEATURE_PATTERNS = {
  iceBin: /ice bin/i,
  iceMaker: /\bice[ -]?(maker|machine)/i,
  noFaucet: /no faucet/i,
  powerBurner: /power burner/i,
  propaneTank: /propane/i,
};

export function hasFeature(product: PlaceableProduct, feature: keyof typeof FEATURE_PATTERNS): boolean {
  return FEATURE_PATTERNS[feature].test(product.name);
}

/** Returns the number of drawers or burners that the product's name states. */
export function parseUnitCount({ name }: PlaceableProduct): number {
  if (/\b(triple|three)\b/i.test(name)) {
    return 3;
  }
  return /\b(double|two)\b/i.test(name) ? 2 : 1;
}
