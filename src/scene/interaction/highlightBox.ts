import type { Box, Catalog, DesignSpec } from '@patiowright/core';
import { expandBox, toPlanBox } from '../kitchen/boxes';
import { getDragLift } from '../kitchen/nodes';
import { NOSING_IN } from '../kitchen/slabBounds';
import { findSelectionGeometry } from './selectionGeometry';
import type { KitchenSelection } from './types';

type HighlightSubject = { spec: DesignSpec; catalog: Catalog; isDragged: boolean };

const ITEM_MARGIN_IN = 0.9;
const STRUCTURE_MARGIN_IN = NOSING_IN + 0.25;

/** The box that outlines `selection`, in plan coordinates. */
export function findHighlightBox(
  selection: KitchenSelection,
  { spec, catalog, isDragged }: HighlightSubject,
): Box | undefined {
  const geometry = findSelectionGeometry(selection, spec, catalog);
  if (!geometry) {
    return undefined;
  }
  const { placement, itemGeometry } = geometry;
  const box = expandBox(geometry.box, itemGeometry ? ITEM_MARGIN_IN : STRUCTURE_MARGIN_IN);
  const lift = isDragged && itemGeometry ? getDragLift(itemGeometry) : { y: 0, z: 0 };
  return toPlanBox(placement, { ...box, maxY: box.maxY + lift.y, minZ: box.minZ + lift.z, maxZ: box.maxZ + lift.z });
}
