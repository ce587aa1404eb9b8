import type { PlaceableProduct } from '../../catalog';
import { getFootprintWidthIn, getItemOffsetLimits, getSpanCenterX, type Span } from '../../geometry';
import { CUTOUT_SPACING_IN, type LengthLimits } from '../limits';
import type { Section } from '../schema';
import { NARROW_LANDING_IN } from '../warnings/landingCheck';
import type { IntentPosition, SectionArea } from './intentSchema';

type Relation = Extract<IntentPosition, { kind: 'relative' }>['relation'];

export type PlacementSubject = { section: Section; product: PlaceableProduct };

/** The offsets that satisfy a position. `targetIn` is the best one, and lies outside the limits if none does. */
export type OffsetRange = LengthLimits & { targetIn: number };

export function getAreaRange(area: SectionArea, { section, product }: PlacementSubject): OffsetRange {
  const freeWidthIn = section.widthIn - getFootprintWidthIn(product);
  const marginIn = product.requiresPlunge ? NARROW_LANDING_IN : 0;
  const targetsIn = { left: marginIn, center: freeWidthIn / 2, right: freeWidthIn - marginIn };
  return { ...getItemOffsetLimits(section, product), targetIn: targetsIn[area] };
}

export function getRelativeRange(
  relation: Relation,
  anchor: Span,
  { section, product }: PlacementSubject,
): OffsetRange {
  const widthIn = getFootprintWidthIn(product);
  const { minIn, maxIn } = getItemOffsetLimits(section, product);
  const leftOffsetIn = anchor.minX - widthIn;
  const rightOffsetIn = anchor.maxX;
  switch (relation) {
    case 'leftOf':
      return { minIn, maxIn: leftOffsetIn, targetIn: leftOffsetIn - CUTOUT_SPACING_IN };
    case 'rightOf':
      return { minIn: rightOffsetIn, maxIn, targetIn: rightOffsetIn + CUTOUT_SPACING_IN };
    case 'alignedWith':
      return {
        minIn: Math.max(minIn, leftOffsetIn + 1),
        maxIn: Math.min(maxIn, rightOffsetIn - 1),
        targetIn: getSpanCenterX(anchor) - widthIn / 2,
      };
  }
}
