import type { PlaceableProduct } from '../catalog';
import { DEPTH_CLEARANCE_IN, END_CLEARANCE_IN, type LengthLimits } from '../design/limits';
import type { Section, SectionSide } from '../design/schema';
import type { Box, Span } from './box';
import { getFootprintWidthIn } from './footprint';

/** Included in a section's `heightIn`. */
export const COUNTERTOP_THICKNESS_IN = 1.5;

/** The section with its countertop, without a raised bar, an overhang or a backsplash. */
export function getSectionBox(section: Section): Box {
  return { minX: 0, maxX: section.widthIn, minY: 0, maxY: section.heightIn, minZ: -section.depthIn, maxZ: 0 };
}

/** The recess from the plunge floor to the top of the counter. */
export function getPlungeBox({ plunge, heightIn, depthIn }: Section): Box | undefined {
  if (!plunge) {
    return undefined;
  }
  const { startIn, widthIn, dropIn } = plunge;
  return { minX: startIn, maxX: startIn + widthIn, minY: heightIn - dropIn, maxY: heightIn, minZ: -depthIn, maxZ: 0 };
}

/** The distance to `span` from the end of `section` that is on the left of someone who faces `side`. */
export function getDistanceFromLeftIn(section: Section, span: Span, side: SectionSide): number {
  return side === 'front' ? span.minX : section.widthIn - span.maxX;
}

/** True when a raised bar or a backsplash stands above the counter. */
export function hasRaisedBack(section: Section): boolean {
  return section.stepUp !== undefined || section.backsplashIn > 0;
}

/** A backsplash or an overhang continues past a plunge area, so a strip of the back wall remains to carry it. */
export function hasWallBehindPlunge(section: Section): boolean {
  return !section.stepUp && (section.backsplashIn > 0 || section.overhangIn > 0);
}

/** The plunge area without the wall behind it. */
export function getPlungeOpeningBox(section: Section): Box | undefined {
  const box = getPlungeBox(section);
  return box && hasWallBehindPlunge(section) ? { ...box, minZ: box.minZ + DEPTH_CLEARANCE_IN } : box;
}

/** The z of the face that is visible from behind: that of the raised bar if there is one. */
export function getRearFaceZ(section: Section): number {
  return -(section.depthIn + (section.stepUp?.depthIn ?? 0));
}

/** The height of the surface that carries the overhang: the bar top if there is one, else the counter. */
export function getRearTopHeightIn(section: Section): number {
  return section.heightIn + (section.stepUp?.heightIn ?? 0);
}

/** The depth with the raised bar and the overhang. */
export function getOverallDepthIn(section: Section): number {
  return section.overhangIn - getRearFaceZ(section);
}

/** The span in which footprints and the plunge area must lie. */
export function getUsableSpan(section: Section): Span {
  return { minX: END_CLEARANCE_IN, maxX: section.widthIn - END_CLEARANCE_IN };
}

/** The range of `offsetIn` that keeps the footprint of `product` clear of both ends. */
export function getItemOffsetLimits(section: Section, product: PlaceableProduct): LengthLimits {
  const { minX, maxX } = getUsableSpan(section);
  return { minIn: minX, maxIn: maxX - getFootprintWidthIn(product) };
}
