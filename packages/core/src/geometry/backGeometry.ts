import type { DesignSpec, Section } from '../design/schema';
import { getBoundingSpan, getSpanWidthIn, type Box, type Span } from './box';
import { getCornerHeightIn, getCornerNeighbors } from './cornerUnits';
import { COUNTERTOP_THICKNESS_IN, getRearFaceZ, getRearTopHeightIn } from './sectionGeometry';

const BACKSPLASH_THICKNESS_IN = 1;

/**
 * The parts along a section's back length, in section coordinates. An overhang or a backsplash has a further box for
 * each adjoining corner unit that is lower than the section.
 */
export type BackGeometry = {
  /** The wall of the raised bar, with its top. */
  barBox: Box | undefined;
  overhangBoxes: Box[];
  backsplashBoxes: Box[];
};

type Surface = Span & { heightIn: number };

/** The section's width, extended along each adjoining corner unit. */
export function getBackSpan(spec: DesignSpec, section: Section): Span {
  return getBoundingSpan(getCounterSurfaces(spec, section));
}

export function getBackLengthIn(spec: DesignSpec, section: Section): number {
  return getSpanWidthIn(getBackSpan(spec, section));
}

export function getBackGeometry(spec: DesignSpec, section: Section): BackGeometry {
  const { stepUp, overhangIn, backsplashIn } = section;
  const counters = getCounterSurfaces(spec, section);
  const barTop = { ...getBoundingSpan(counters), heightIn: getRearTopHeightIn(section) };
  const rearSurfaces = stepUp ? [barTop] : counters;
  return {
    barBox: stepUp && createBarBox(section, barTop),
    overhangBoxes: overhangIn > 0 ? rearSurfaces.map(surface => createOverhangBox(section, surface)) : [],
    backsplashBoxes: backsplashIn > 0 ? counters.map(surface => createBacksplashBox(section, surface)) : [],
  };
}

/** The counter merged with the corner units that are level with it, followed by the lower corner units. */
function getCounterSurfaces(spec: DesignSpec, section: Section): Surface[] {
  const { widthIn, heightIn } = section;
  const { left, right } = getCornerNeighbors(spec, section);
  const surfaces: Surface[] = [{ minX: 0, maxX: widthIn, heightIn }];
  if (left) {
    surfaces.push({ minX: -left.depthIn, maxX: 0, heightIn: getCornerHeightIn(left, section) });
  }
  if (right) {
    surfaces.push({ minX: widthIn, maxX: widthIn + right.depthIn, heightIn: getCornerHeightIn(section, right) });
  }
  const levelSpan = getBoundingSpan(surfaces.filter(surface => surface.heightIn === heightIn));
  return [{ ...levelSpan, heightIn }, ...surfaces.filter(surface => surface.heightIn < heightIn)];
}

function createBarBox(section: Section, { minX, maxX, heightIn }: Surface): Box {
  return { minX, maxX, minY: 0, maxY: heightIn, minZ: getRearFaceZ(section), maxZ: -section.depthIn };
}

function createOverhangBox(section: Section, { minX, maxX, heightIn }: Surface): Box {
  const maxZ = getRearFaceZ(section);
  const minZ = maxZ - section.overhangIn;
  return { minX, maxX, minY: heightIn - COUNTERTOP_THICKNESS_IN, maxY: heightIn, minZ, maxZ };
}

function createBacksplashBox(section: Section, { minX, maxX, heightIn }: Surface): Box {
  const minZ = -section.depthIn;
  const maxZ = minZ + BACKSPLASH_THICKNESS_IN;
  return { minX, maxX, minY: heightIn, maxY: heightIn + section.backsplashIn, minZ, maxZ };
}
