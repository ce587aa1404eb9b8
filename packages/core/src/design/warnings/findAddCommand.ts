import type { PlaceableProduct } from '../../catalog';
import { getFootprintWidthIn, getSpanCenterX, type ItemGeometry } from '../../geometry';
import type { CommandOfType } from '../commandSchema';
import { findNearestFreeOffset, hasCutoutSpacing } from '../freeOffsets';
import type { SectionSide } from '../schema';
import type { SectionContext } from '../sectionContext';

type PositionRequest = {
  itemId: string;
  product: PlaceableProduct;
  sideHint: SectionSide;
  appliance: ItemGeometry;
  isAcceptable: (geometry: ItemGeometry) => boolean;
};

/** Finds the offset that is as near to the center of `appliance` as the frame between cut-outs allows. */
export function findOffsetNearAppliance(request: PositionRequest, context: SectionContext): number | undefined {
  const { itemId, product, sideHint, appliance, isAcceptable } = request;
  const centeredOffsetIn = getSpanCenterX(appliance.occupiedBox) - getFootprintWidthIn(product) / 2;
  const item = { id: itemId, productSku: product.sku, offsetIn: centeredOffsetIn, sideHint };
  return findNearestFreeOffset(
    { item, product },
    context,
    geometry => isAcceptable(geometry) && hasCutoutSpacing(geometry, context),
  );
}

export function findAddCommand(
  request: PositionRequest,
  context: SectionContext,
): CommandOfType<'addItem'> | undefined {
  const offsetIn = findOffsetNearAppliance(request, context);
  if (offsetIn === undefined) {
    return undefined;
  }
  const { itemId, product, sideHint } = request;
  return { type: 'addItem', sectionId: context.section.id, itemId, productSku: product.sku, offsetIn, sideHint };
}
