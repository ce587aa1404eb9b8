import {
  COUNTERTOP_THICKNESS_IN,
  getOverallDepthIn,
  getRearFaceZ,
  getRearTopHeightIn,
  type CornerUnit,
} from '@patiowright/core';
import { getBackNosingIn, getBarTopBackZ, getSlabBounds, getWallBounds } from './slabBounds';
import type { BodyShape } from './types';

/** The body of `corner` in the coordinates of its next section, whose x axis is the previous section's z axis. */
export function getCornerShape(corner: CornerUnit): BodyShape {
  const { box, previousSection, nextSection } = corner;
  const infill = getOutsideInfill(corner);
  return {
    walls: [getWallBounds(box), ...infill.walls],
    wallCutouts: [],
    counter: {
      ...getSlabBounds(box),
      left: box.minX - getBackNosingIn(previousSection),
      back: box.minZ - getBackNosingIn(nextSection),
    },
    counterCutouts: [],
    slabs: infill.slabs,
    overhangs: [],
    outsideEdges: [
      {
        x: getRearFaceZ(previousSection),
        z: getRearFaceZ(nextSection),
        top: getOutsideHeightIn(corner) - COUNTERTOP_THICKNESS_IN,
        signX: -1,
        signZ: -1,
      },
    ],
  };
}

/** The height at the outside edge: that of the lower raised bar if there is one, else that of the corner unit. */
function getOutsideHeightIn({ box, previousSection, nextSection }: CornerUnit): number {
  const barHeightsIn = [previousSection, nextSection].filter(section => section.stepUp).map(getRearTopHeightIn);
  return barHeightsIn.length > 0 ? Math.min(...barHeightsIn) : box.maxY;
}

/** Closes the notch that two raised bars, or two overhangs, leave where they meet. */
function getOutsideInfill(corner: CornerUnit): Pick<BodyShape, 'walls' | 'slabs'> {
  const { box, previousSection, nextSection } = corner;
  const sections = [previousSection, nextSection];
  const notch = { maxX: box.minX, maxZ: box.minZ, minY: 0, maxY: getOutsideHeightIn(corner) };
  if (sections.every(section => section.stepUp)) {
    return {
      walls: [getWallBounds({ ...notch, minX: getRearFaceZ(previousSection), minZ: getRearFaceZ(nextSection) })],
      slabs: [getSlabBounds({ ...notch, minX: getBarTopBackZ(previousSection), minZ: getBarTopBackZ(nextSection) })],
    };
  }
  if (sections.every(section => !section.stepUp && section.overhangIn > 0)) {
    const overhang = { ...notch, minX: -getOverallDepthIn(previousSection), minZ: -getOverallDepthIn(nextSection) };
    return { walls: [], slabs: [getSlabBounds(overhang)] };
  }
  return { walls: [], slabs: [] };
}
