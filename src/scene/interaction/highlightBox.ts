import type { Box, Catalog, DesignSpec, ItemGeometry, MountType } from '@patiowright/core';
import { expandBox, toPlanBox } from '../kitchen/boxes';
import { getDragLift } from '../kitchen/nodes';
import { NOSING_IN } from '../kitchen/slabBounds';
import { findSelectionGeometry, getItemBox } from './selectionGeometry';
import type { KitchenSelection } from './types';

type HighlightSubject = { spec: DesignSpec; catalog: Catalog; isDragged: boolean };

const ITEM_MARGIN_IN = 0.9;
const STRUCTURE_MARGIN_IN = NOSING_IN + 0.25;

/** How far knobs, doors and handles project beyond a product's catalog depth. */
const PROJECTION_IN_BY_MOUNT_TYPE: Record<MountType, number> = {
  slideIn: 2,
  inset: 0,
  countertop: 0,
  underCounter: 1,
  face: 0.5,
  fixture: 1,
};

/** The box that outlines `selection`, in plan coordinates. */
export function findHighlightBox(
  selection: KitchenSelection,
  { spec, catalog, isDragged }: HighlightSubject,
): Box | undefined {
  const geometry = findSelectionGeometry(selection, spec, catalog);
  if (!geometry) {
    return undefined;
  }
  const { placement, box, itemGeometry } = geometry;
  return toPlanBox(
    placement,
    itemGeometry ? getItemHighlightBox(itemGeometry, isDragged) : expandBox(box, STRUCTURE_MARGIN_IN),
  );
}

function getItemHighlightBox(geometry: ItemGeometry, isDragged: boolean): Box {
  const box = expandBox(getItemBox(geometry), ITEM_MARGIN_IN);
  const lift = isDragged ? getDragLift(geometry) : { y: 0, z: 0 };
  const projectionIn = PROJECTION_IN_BY_MOUNT_TYPE[geometry.product.mountType];
  const face =
    geometry.item.sideHint === 'front'
      ? { maxZ: box.maxZ + lift.z + projectionIn }
      : { minZ: box.minZ + lift.z - projectionIn };
  return { ...box, ...face, maxY: box.maxY + lift.y };
}
