import type { PlaceableProduct } from '../catalog';

export type CutoutSize = { widthIn: number; heightIn: number; depthIn: number };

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
