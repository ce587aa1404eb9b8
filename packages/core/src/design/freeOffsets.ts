import {
  getItemGeometry,
  getItemOffsetLimits,
  getPlungeBox,
  getSpanGapIn,
  getFootprintWidthIn,
  overlapsInDepth,
  overlapsInHeight,
  type ItemGeometry,
} from '../geometry';
import { CUTOUT_SPACING_IN, type LengthLimits } from './limits';
import type { Section } from './schema';
import type { SectionContext } from './sectionContext';
import { findPositionViolation } from './validation/violations';

type PlacementCandidate = Pick<ItemGeometry, 'item' | 'product'>;

type GeometryPredicate = (geometry: ItemGeometry) => boolean;

function listOffsets({ minIn, maxIn }: LengthLimits): number[] {
  return Array.from({ length: maxIn - minIn + 1 }, (_, index) => minIn + index);
}

/** Lists the offsets within `limits`, nearest to `targetIn` first. Of two that are equally near, the lower is first. */
export function listOffsetsByDistance(limits: LengthLimits, targetIn: number): number[] {
  return listOffsets(limits).sort((first, second) => Math.abs(first - targetIn) - Math.abs(second - targetIn));
}

export function findLowestFreeOffset(
  candidate: PlacementCandidate,
  context: SectionContext,
  isAcceptable?: GeometryPredicate,
): number | undefined {
  const offsets = listOffsets(getSearchLimits(candidate, context.section));
  return offsets.find(createOffsetPredicate(candidate, context, isAcceptable));
}

/** Searches outward from the candidate's own offset. */
export function findNearestFreeOffset(
  candidate: PlacementCandidate,
  context: SectionContext,
  isAcceptable?: GeometryPredicate,
): number | undefined {
  const offsets = listOffsetsByDistance(getSearchLimits(candidate, context.section), candidate.item.offsetIn);
  return offsets.find(createOffsetPredicate(candidate, context, isAcceptable));
}

/** The lowest free offset that keeps the recommended frame between cut-outs, or else the lowest free one. */
export function findDefaultOffset(candidate: PlacementCandidate, context: SectionContext): number | undefined {
  const spacedOffsetIn = findLowestFreeOffset(candidate, context, geometry => hasCutoutSpacing(geometry, context));
  return spacedOffsetIn ?? findLowestFreeOffset(candidate, context);
}

export function hasCutoutSpacing(subject: ItemGeometry, { geometries }: SectionContext): boolean {
  return !geometries.some(other => other.item.id !== subject.item.id && areCutoutsTooClose(subject, other));
}

/** True for two cut-outs side by side with less than the recommended frame between them. */
export function areCutoutsTooClose({ cutoutBox: first }: ItemGeometry, { cutoutBox: second }: ItemGeometry): boolean {
  if (!first || !second) {
    return false;
  }
  return (
    getSpanGapIn(first, second) < CUTOUT_SPACING_IN && overlapsInHeight(first, second) && overlapsInDepth(first, second)
  );
}

function getSearchLimits({ product }: PlacementCandidate, section: Section): LengthLimits {
  if (!product.requiresPlunge) {
    return getItemOffsetLimits(section, product);
  }
  const { minX, maxX } = getPlungeBox(section) ?? { minX: 0, maxX: 0 };
  return { minIn: minX, maxIn: maxX - getFootprintWidthIn(product) };
}

function createOffsetPredicate(
  { item, product }: PlacementCandidate,
  context: SectionContext,
  isAcceptable: GeometryPredicate = () => true,
): (offsetIn: number) => boolean {
  return offsetIn => {
    const geometry = getItemGeometry({ ...item, offsetIn }, product, context);
    return !findPositionViolation(geometry, context) && isAcceptable(geometry);
  };
}
