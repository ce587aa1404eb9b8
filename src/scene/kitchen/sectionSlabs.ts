import {
  getBackGeometry,
  getBackSpan,
  getCornerNeighbors,
  getRearTopHeightIn,
  getSectionBox,
  type Box,
  type DesignSpec,
  type Section,
} from '@patiowright/core';
import type { Bounds } from '../mesh/types';
import { getBackNosingIn, getBarTopBackZ, getSlabBounds, NOSING_IN, toBounds } from './slabBounds';
import type { BodyShape } from './types';

type SectionSlabs = Pick<BodyShape, 'counter' | 'counterCutouts' | 'slabs'>;

/** Adds nosing to the counter, bar top, overhang and backsplash of `section`, except where they meet a neighbor. */
export function getSectionSlabs(spec: DesignSpec, section: Section): SectionSlabs {
  const { barBox, overhangBoxes, backsplashBoxes } = getBackGeometry(spec, section);
  const counter = getCounterBounds(spec, section);
  const counterCutouts = listInsideCornerCutouts(spec, section);
  const backsplashes = backsplashBoxes.map(box => extendToCounterEnds(spec, section, box));
  if (barBox) {
    return { counter, counterCutouts, slabs: [getBarTopBounds(spec, section, barBox)] };
  }
  if (overhangBoxes.length === 0) {
    return { counter, counterCutouts, slabs: backsplashes };
  }

  // The counter and the overhang that is level with it are one seamless slab, notched around the corner units.
  const [levelOverhang, ...lowerOverhangs] = overhangBoxes.map(box => extendToCounterEnds(spec, section, box));
  const notches = [
    { ...counter, left: levelOverhang.left, right: counter.left },
    { ...counter, left: counter.right, right: levelOverhang.right },
  ];
  return {
    counter: { ...levelOverhang, front: counter.front },
    counterCutouts: [...counterCutouts, ...notches.filter(notch => notch.left < notch.right)],
    slabs: [...backsplashes, ...lowerOverhangs],
  };
}

function getEndNosingIn(section: Section, neighbor: Section | undefined): number {
  return neighbor && neighbor.heightIn >= section.heightIn ? 0 : NOSING_IN;
}

function getCounterBounds({ sections }: DesignSpec, section: Section): Bounds {
  return {
    ...getSlabBounds(getSectionBox(section)),
    left: -getEndNosingIn(section, sections[section.index - 1]),
    right: section.widthIn + getEndNosingIn(section, sections[section.index + 1]),
    back: -section.depthIn - getBackNosingIn(section),
    front: NOSING_IN,
  };
}

function getBarTopBounds({ sections }: DesignSpec, section: Section, barBox: Box): Bounds {
  const getBarEndNosingIn = (neighbor: Section | undefined) =>
    neighbor?.stepUp && getRearTopHeightIn(neighbor) >= barBox.maxY ? 0 : NOSING_IN;
  return {
    ...getSlabBounds(barBox),
    left: barBox.minX - getBarEndNosingIn(sections[section.index - 1]),
    right: barBox.maxX + getBarEndNosingIn(sections[section.index + 1]),
    back: getBarTopBackZ(section),
    front: barBox.maxZ + NOSING_IN,
  };
}

/** Lengthens a box along the back by the nosing at each end of the back length that it reaches. */
function extendToCounterEnds(spec: DesignSpec, section: Section, box: Box): Bounds {
  const backSpan = getBackSpan(spec, section);
  const { left, right } = getCornerNeighbors(spec, section);
  const leftNosingIn = left ? getBackNosingIn(left) : getEndNosingIn(section, spec.sections[section.index - 1]);
  const rightNosingIn = right ? getBackNosingIn(right) : getEndNosingIn(section, spec.sections[section.index + 1]);
  return {
    ...toBounds(box),
    left: box.minX === backSpan.minX ? box.minX - leftNosingIn : box.minX,
    right: box.maxX === backSpan.maxX ? box.maxX + rightNosingIn : box.maxX,
  };
}

/** The square of nosing that the previous section already covers. */
function listInsideCornerCutouts(spec: DesignSpec, section: Section): Bounds[] {
  if (getCornerNeighbors(spec, section).left?.heightIn !== section.heightIn) {
    return [];
  }
  return [{ ...getSlabBounds(getSectionBox(section)), right: NOSING_IN, back: 0, front: NOSING_IN }];
}
