/**
 * All coordinates are inches, with +y up from the ground.
 *
 * Section coordinates: x runs from 0 at the left end to `widthIn`, as seen from the front. +z points toward the cook,
 * so the front face is z = 0 and the back face is z = -`depthIn`.
 *
 * Plan coordinates are those of the section that faces the viewer: the first of a straight layout or an island, and
 * the second of an L or a U.
 */
export type Point3 = { x: number; y: number; z: number };
export type Span = { minX: number; maxX: number };
export type PlanRectangle = Span & { minZ: number; maxZ: number };
export type Box = PlanRectangle & { minY: number; maxY: number };

// Ranges that only touch do not overlap, also when a decimal catalog dimension leaves a floating-point error.
const TOLERANCE_IN = 1e-6;

export function overlapsInWidth(first: Span, second: Span): boolean {
  return second.maxX - first.minX > TOLERANCE_IN && first.maxX - second.minX > TOLERANCE_IN;
}

export function overlapsInHeight(first: Box, second: Box): boolean {
  return second.maxY - first.minY > TOLERANCE_IN && first.maxY - second.minY > TOLERANCE_IN;
}

export function overlapsInDepth(first: Box, second: Box): boolean {
  return second.maxZ - first.minZ > TOLERANCE_IN && first.maxZ - second.minZ > TOLERANCE_IN;
}

export function containsSpan(outer: Span, inner: Span): boolean {
  return inner.minX >= outer.minX && inner.maxX <= outer.maxX;
}

/** Negative when the spans overlap. */
export function getSpanGapIn(first: Span, second: Span): number {
  return Math.max(first.minX - second.maxX, second.minX - first.maxX);
}

/** Negative when the spans are apart. */
export function getSharedWidthIn(first: Span, second: Span): number {
  return Math.min(first.maxX, second.maxX) - Math.max(first.minX, second.minX);
}

export function getSpanWidthIn(span: Span): number {
  return span.maxX - span.minX;
}

export function getSpanCenterX(span: Span): number {
  return (span.minX + span.maxX) / 2;
}

export function getBoundingSpan(spans: Span[]): Span {
  return { minX: Math.min(...spans.map(span => span.minX)), maxX: Math.max(...spans.map(span => span.maxX)) };
}
