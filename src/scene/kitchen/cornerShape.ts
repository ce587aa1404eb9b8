import {
  COUNTERTOP_THICKNESS_IN,
  getOverallDepthIn,
  getRearFaceZ,
  getRearTopHeightIn,
  type Box,
  type CornerUnit,
} from '@patiowright/core';
import { getBackNosingIn, getBarTopBackZ, getSlabBounds, getWallBounds } from './slabBounds';
import type { BodyShape } from './types';

/** The body of `corner` in the coordinates of its next section, whose x axis is the previous section's z axis. */
export function getCornerShape(corner: CornerUnit): BodyShape {
  const { box, previousSection, nextSection } = corner;
  const outsideFaces = { minX: getRearFaceZ(previousSection), minZ: getRearFaceZ(nextSection) };
  const infillBox = findCornerInfillBox(corner);
  const infillWalls = infillBox && joinsRaisedBars(corner) ? [getWallBounds({ ...infillBox, ...outsideFaces })] : [];
  return {
    walls: [getWallBounds(box), ...infillWalls],
    wallCutouts: [],
    counter: {
      ...getSlabBounds(box),
      left: box.minX - getBackNosingIn(previousSection),
      back: box.minZ - getBackNosingIn(nextSection),
    },
    counterCutouts: [],
    slabs: infillBox ? [getSlabBounds(infillBox)] : [],
    overhangs: [],
    outsideEdges: [
      {
        x: outsideFaces.minX,
        z: outsideFaces.minZ,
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

/** The box, with its countertop, that closes the notch where two raised bars or two overhangs meet. */
export function findCornerInfillBox(corner: CornerUnit): Box | undefined {
  const { box, previousSection, nextSection } = corner;
  const notch = { maxX: box.minX, maxZ: box.minZ, minY: 0, maxY: getOutsideHeightIn(corner) };
  if (joinsRaisedBars(corner)) {
    return { ...notch, minX: getBarTopBackZ(previousSection), minZ: getBarTopBackZ(nextSection) };
  }
  if ([previousSection, nextSection].every(section => !section.stepUp && section.overhangIn > 0)) {
    return { ...notch, minX: -getOverallDepthIn(previousSection), minZ: -getOverallDepthIn(nextSection) };
  }
  return undefined;
}

function joinsRaisedBars({ previousSection, nextSection }: CornerUnit): boolean {
  return Boolean(previousSection.stepUp && nextSection.stepUp);
}
