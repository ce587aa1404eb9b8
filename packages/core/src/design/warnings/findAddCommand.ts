import type { PlaceableProduct } from '../../catalog';
import { getFootprintWidthIn, getSpanCenterX, type ItemGeometry } from '../../geometry';
import type { CommandOfType } from '../commandSchema';
import { findNearestFreeOffset, hasCutoutSpacing } from '../freeOffsets';
import type { SectionSide } from '../schema';
import type { SectionContext } from '../sectionContext';

type AdditionRequest = {
  itemId: string;
  product: PlaceableProduct;
  sideHint: SectionSide;
  appliance: ItemGeometry;
  isAcceptable: (geometry: ItemGeometry) => boolean;
};

/** Finds the command that adds `product` as near to the center of `appliance` as the frame between cut-outs allows. */
export function findAddCommand(
  request: AdditionRequest,
  context: SectionContext,
): CommandOfType<'addItem'> | undefined {
  const { itemId, product, sideHint, appliance, isAcceptable } = request;
  const centeredOffsetIn = getSpanCenterX(appliance.occupiedBox) - getFootprintWidthIn(product) / 2;
  const item = { id: itemId, productSku: product.sku, offsetIn: centeredOffsetIn, sideHint };
  const offsetIn = findNearestFreeOffset(
    { item, product },
    context,
    geometry => isAcceptable(geometry) && hasCutoutSpacing(geometry, context),
  );
  if (offsetIn === undefined) {
    return undefined;
  }
  return { type: 'addItem', sectionId: context.section.id, itemId, productSku: product.sku, offsetIn, sideHint };
}
