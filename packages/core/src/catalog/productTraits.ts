import type { PlaceableProduct } from './schema';

// The catalog has no fields for these variants of a modelType, so they are read from the product's name.
const FEATURE_PATTERNS = {
  iceBin: /ice bin/i,
  iceMaker: /\bice[ -]?(maker|machine)/i,
  noFaucet: /no faucet/i,
  powerBurner: /power burner/i,
  propaneTank: /propane/i,
};

const WIDTHS_PER_KNOB_IN = { hoodedGrill: 7, griddle: 10 };
const DEFAULT_KNOB_COUNT = 2;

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

/** The number of knobs on a slide-in cooker's control panel, estimated from its width. */
export function getKnobCount({ modelType, widthIn, needsGas }: PlaceableProduct): number {
  switch (modelType) {
    case 'hoodedGrill':
      return needsGas ? Math.round(widthIn / WIDTHS_PER_KNOB_IN.hoodedGrill) : 0;
    case 'griddle':
      return Math.round(widthIn / WIDTHS_PER_KNOB_IN.griddle);
    default:
      return DEFAULT_KNOB_COUNT;
  }
}
