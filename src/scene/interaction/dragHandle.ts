import { isTopMounted, toPlanPoint } from '@patiowright/core';
import { projectPoint } from '../camera/projection';
import type { ScreenPoint } from '../camera/types';
import { getBoxCenter } from '../kitchen/boxes';
import { getFacingSide } from './rays';
import { findSelectionGeometry } from './selectionGeometry';
import type { DragTarget, ViewContext } from './types';

const HANDLE_DISTANCE = 28;

/** Above a part on the counter and below one on a side. Undefined when that side faces away from the camera. */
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
    const top = projectPoint(pose, toPlanPoint(placement, { ...getBoxCenter(box), y: box.maxY }));
    return { x: top.x, y: top.y - HANDLE_DISTANCE };
  }
  if (getFacingSide(pose, placement) !== itemGeometry.item.sideHint) {
    return undefined;
  }
  const bottom = projectPoint(pose, toPlanPoint(placement, itemGeometry.mountPoint));
  return { x: bottom.x, y: bottom.y + HANDLE_DISTANCE };
}
