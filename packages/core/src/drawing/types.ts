/**
 * Shapes are built in inches, then projected to drawing coordinates: points, with +y down as in SVG. Labels and
 * stroke widths are always in points, so they keep their size at any scale.
 */
export type Point2 = { x: number; y: number };
export type Rectangle = { minX: number; maxX: number; minY: number; maxY: number };
export type DrawingSize = { width: number; height: number };

export type ShapeStyle =
  'structure' | 'slab' | 'recess' | 'product' | 'detail' | 'handle' | 'concealed' | 'dimension' | 'openingDimension';

export type LabelStyle = 'dimension' | 'key' | 'note';

/** A polyline. Curves are sampled, so a projection only has to map points. */
export type Shape = { kind: 'shape'; style: ShapeStyle; points: Point2[]; isClosed: boolean };

/** One line of text. A vertical label reads from bottom to top. */
export type Label = { kind: 'label'; style: LabelStyle; text: string; center: Point2; isVertical: boolean };

export type Primitive = Shape | Label;

/** `primitives` are in painting order, and `bounds` encloses all of them. */
export type Drawing = { primitives: Primitive[]; bounds: Rectangle };
