import type { Section, SectionSide } from '../design/schema';
import { getPointBounds } from './bounds';
import type { Point2, Rectangle, Shape } from './types';

/** Maps inches to drawing coordinates. */
export type Projection = (point: Point2) => Point2;

/** Puts the end on the viewer's left at x = 0 and the ground at y = 0. `scale` is in points per inch. */
export function createElevationProjection(section: Section, side: SectionSide, scale: number): Projection {
  return ({ x, y }) => ({ x: (side === 'front' ? x : section.widthIn - x) * scale, y: -y * scale });
}

export function projectShapes(shapes: Shape[], projection: Projection): Shape[] {
  return shapes.map(shape => ({ ...shape, points: shape.points.map(projection) }));
}

export function projectRectangle({ minX, maxX, minY, maxY }: Rectangle, projection: Projection): Rectangle {
  return getPointBounds([projection({ x: minX, y: minY }), projection({ x: maxX, y: maxY })]);
}
