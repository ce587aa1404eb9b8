import { isTopMounted, toPlanPoint } from '@patiowright/core';
import { projectPoint } from '../camera/projection';
import type { ScreenPoint } from '../camera/types';
import { getBoxCenter } from '../kitchen/boxes';
import { getFacingSide } from './rays';
import { findSelectionGeometry } from './selectionGeometry';
import type { DragTarget, ViewContext } from './types';

const HANDLE_DISTANCE = 28;
/** A handle above this would be under the controls that float over the top of the view. */
const MIN_HANDLE_Y = 66;

/** Above a part on the counter if there is room, else below the part. Undefined when its side faces away from the camera. */
export function findDragHandleCenter(
  { spec, catalog, pose }: ViewContext,
  target: DragTarget,
): ScreenPoint | undefined {
  const geometry = findSelectionGeometry(target, spec, catalog);
  if (!geometry) {
    return undefined;
  }
  const { placement, box, itemGeometry } = geometry;
  if (!itemGeometry || isTopMounted(itemGeometry.product)) {
    const projectCenter = (y: number) => projectPoint(pose, toPlanPoint(placement, { ...getBoxCenter(box), y }));
    const centerAbove = offsetPoint(projectCenter(box.maxY), -HANDLE_DISTANCE);
    return centerAbove.y >= MIN_HANDLE_Y ? centerAbove : offsetPoint(projectCenter(box.minY), HANDLE_DISTANCE);
  }
  if (getFacingSide(pose, placement) !== itemGeometry.item.sideHint) {
    return undefined;
  }
  return offsetPoint(projectPoint(pose, toPlanPoint(placement, itemGeometry.mountPoint)), HANDLE_DISTANCE);
}

function offsetPoint({ x, y }: ScreenPoint, offsetY: number): ScreenPoint {
  return { x, y: y + offsetY };
}
