import type { Point2, Rectangle, Shape, ShapeStyle } from './types';

type Arc = { center: Point2; radiusX: number; radiusY?: number; startDeg: number; endDeg: number };

const ARC_STEP_DEG = 10;

export function createLine(style: ShapeStyle, points: Point2[]): Shape {
  return { kind: 'shape', style, points, isClosed: false };
}

export function createPolygon(style: ShapeStyle, points: Point2[]): Shape {
  return { kind: 'shape', style, points, isClosed: true };
}

export function createRectangle(style: ShapeStyle, { minX, maxX, minY, maxY }: Rectangle): Shape {
  return createPolygon(style, [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ]);
}

/** `radii.top` rounds the two corners at `maxY`, and `radii.bottom` those at `minY`. */
export function createRoundedRectangle(
  style: ShapeStyle,
  { minX, maxX, minY, maxY }: Rectangle,
  { top, bottom }: { top: number; bottom: number },
): Shape {
  return createPolygon(style, [
    ...sampleArc({ center: { x: maxX - top, y: maxY - top }, radiusX: top, startDeg: 0, endDeg: 90 }),
    ...sampleArc({ center: { x: minX + top, y: maxY - top }, radiusX: top, startDeg: 90, endDeg: 180 }),
    ...sampleArc({ center: { x: minX + bottom, y: minY + bottom }, radiusX: bottom, startDeg: 180, endDeg: 270 }),
    ...sampleArc({ center: { x: maxX - bottom, y: minY + bottom }, radiusX: bottom, startDeg: 270, endDeg: 360 }),
  ]);
}

export function createCircle(style: ShapeStyle, center: Point2, radius: number): Shape {
  return createPolygon(style, sampleArc({ center, radiusX: radius, startDeg: 0, endDeg: 360 }));
}

/** Samples an elliptical arc. Angles run from +x toward +y. */
export function sampleArc({ center, radiusX, radiusY = radiusX, startDeg, endDeg }: Arc): Point2[] {
  const stepCount = Math.ceil(Math.abs(endDeg - startDeg) / ARC_STEP_DEG);
  return Array.from({ length: stepCount + 1 }, (_, stepIndex) => {
    const angleRad = ((startDeg + ((endDeg - startDeg) * stepIndex) / stepCount) * Math.PI) / 180;
    return { x: center.x + radiusX * Math.cos(angleRad), y: center.y + radiusY * Math.sin(angleRad) };
  });
}
