import type { PlaceableProduct } from '@patiowright/core';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type { ProductDragHandlers } from './useProductDrag';

export const DRAG_DELAY_MS = 300;

/** A finger that has moved less than this is still on the card, so releasing it drops nothing. */
const MIN_DRAG_DISTANCE = 12;

/** Drags `product` out of the catalog after a long press on its card. */
export function createProductGesture(product: PlaceableProduct, dragHandlers: ProductDragHandlers): PanGesture {
  return Gesture.Pan()
    .withTestId(`product-${product.sku}`)
    .runOnJS(true)
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onStart(event => dragHandlers.onStart(product, { x: event.absoluteX, y: event.absoluteY }))
    .onUpdate(event => {
      if (Math.hypot(event.translationX, event.translationY) >= MIN_DRAG_DISTANCE) {
        dragHandlers.onMove(product, { x: event.absoluteX, y: event.absoluteY });
      }
    })
    .onEnd((_event, isReleased) => dragHandlers.onEnd(isReleased));
}
