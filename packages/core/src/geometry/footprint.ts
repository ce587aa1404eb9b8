import type { ModelType, PlaceableProduct } from '../catalog';

export type CutoutSize = { widthIn: number; heightIn: number; depthIn: number };

const HOODED_MODEL_TYPES: ModelType[] = ['hoodedGrill', 'pelletSmoker', 'kamado'];
// The catalog has no field for a griddle's hood, but only a hood stands this far above the counter.
const MIN_GRIDDLE_HOOD_HEIGHT_IN = 6;

export function getFootprintWidthIn(product: PlaceableProduct): number {
  return Math.ceil(Math.max(product.widthIn, product.cutoutWIn ?? 0));
}

/** A dimension that the catalog omits is the product's outer dimension. */
export function getCutoutSize(product: PlaceableProduct): CutoutSize {
  return {
    widthIn: product.cutoutWIn ?? product.widthIn,
    heightIn: product.cutoutHIn ?? product.heightIn,
    depthIn: product.cutoutDIn ?? product.depthIn,
  };
}

/** False for a product that stands on the counter and for a surface-mounted fixture. */
export function hasCutout({ mountType, cutoutWIn }: PlaceableProduct): boolean {
  return mountType === 'fixture' ? cutoutWIn !== null : mountType !== 'countertop';
}

export function isTopMounted({ mountType }: PlaceableProduct): boolean {
  return mountType === 'slideIn' || mountType === 'inset' || mountType === 'countertop';
}

/** False for a product that is mounted in the front or the back face. */
export function isCenteredInDepth({ mountType }: PlaceableProduct): boolean {
  return mountType === 'inset' || mountType === 'countertop';
}

export function hasHood(product: PlaceableProduct): boolean {
  if (product.modelType === 'griddle') {
    return product.heightIn - getCutoutSize(product).heightIn >= MIN_GRIDDLE_HOOD_HEIGHT_IN;
  }
  return HOODED_MODEL_TYPES.includes(product.modelType);
}
