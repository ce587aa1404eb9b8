import type { Catalog } from '../catalog';
import type { PlanRectangle } from '../geometry';
import type { DrawingSize, Rectangle } from './types';

export type DrawingOptions = {
  catalog: Catalog;
  /** The preferred size of one view, in points. A long or crowded section can exceed it. */
  size: DrawingSize;
};

/** In points per inch. Below it, a door is narrower than its key label. */
const MIN_SCALE = 1.5;
/** The space that the dimension chains beside a view typically take. */
const ANNOTATION_MARGIN = 56;

/** Returns the points per inch at which an object of `sizeIn` fits in `size`. */
export function fitScale(sizeIn: DrawingSize, size: DrawingSize): number {
  const horizontalScale = (size.width - ANNOTATION_MARGIN) / sizeIn.width;
  const verticalScale = (size.height - ANNOTATION_MARGIN) / sizeIn.height;
  return Math.max(MIN_SCALE, Math.min(horizontalScale, verticalScale));
}

/** Projects a rectangle on the ground to a view from above, with +z toward the bottom of the drawing. */
export function scalePlanRectangle({ minX, maxX, minZ, maxZ }: PlanRectangle, scale: number): Rectangle {
  return { minX: minX * scale, maxX: maxX * scale, minY: minZ * scale, maxY: maxZ * scale };
}
