import {
  COUNTERTOP_THICKNESS_IN,
  getOverallDepthIn,
  getPlungeOpeningBox,
  hasWallBehindPlunge,
  isTopMounted,
  type Box,
  type ItemGeometry,
  type Section,
  type SectionSide,
} from '@patiowright/core';
import type { Bounds } from '../mesh/types';
import { getBackNosingIn, NOSING_IN, toBounds } from './slabBounds';

const WALL_THICKNESS_IN = 1;

type Opening = {
  bounds: Bounds;
  cutsWalls: boolean;
  cutsCounter: boolean;
  /** The slab on the floor of an opening that no product covers. */
  shelf?: Bounds;
};

export function listSectionOpenings(section: Section, geometries: ItemGeometry[]): Opening[] {
  const plungeBox = getPlungeOpeningBox(section);
  const itemOpenings = geometries.flatMap(geometry => getItemOpening(section, geometry) ?? []);
  return plungeBox ? [...itemOpenings, getPlungeOpening(section, plungeBox)] : itemOpenings;
}

function getItemOpening(section: Section, { item, product, cutoutBox }: ItemGeometry): Opening | undefined {
  if (!cutoutBox || product.requiresPlunge) {
    return undefined;
  }
  if (!isTopMounted(product)) {
    return { bounds: limitToWallThickness(cutoutBox, item.sideHint), cutsWalls: true, cutsCounter: false };
  }
  if (product.mountType === 'inset') {
    return { bounds: toBounds(cutoutBox), cutsWalls: false, cutsCounter: true };
  }
  const bounds = extendThroughCounterEdge(section, cutoutBox, item.sideHint);
  return product.modelType === 'kamado' ? createRecess(bounds) : { bounds, cutsWalls: true, cutsCounter: true };
}

/** The product hides the rest of its cut-out, and each distinct depth would add a layer to the wall's cell grid. */
function limitToWallThickness(cutoutBox: Box, side: SectionSide): Bounds {
  const bounds = toBounds(cutoutBox);
  return side === 'front'
    ? { ...bounds, back: bounds.front - WALL_THICKNESS_IN }
    : { ...bounds, front: bounds.back + WALL_THICKNESS_IN };
}

function extendThroughCounterEdge(section: Section, cutoutBox: Box, side: SectionSide): Bounds {
  const bounds = toBounds(cutoutBox);
  return side === 'front'
    ? { ...bounds, front: NOSING_IN }
    : { ...bounds, back: -getOverallDepthIn(section) - getBackNosingIn(section) };
}

function getPlungeOpening(section: Section, plungeBox: Box): Opening {
  const back = hasWallBehindPlunge(section) ? plungeBox.minZ : plungeBox.minZ - getBackNosingIn(section);
  return createRecess({ ...toBounds(plungeBox), back, front: NOSING_IN });
}

function createRecess(bounds: Bounds): Opening {
  const bottom = bounds.bottom - COUNTERTOP_THICKNESS_IN;
  return {
    bounds: { ...bounds, bottom },
    cutsWalls: true,
    cutsCounter: true,
    shelf: { ...bounds, bottom, top: bounds.bottom },
  };
}
