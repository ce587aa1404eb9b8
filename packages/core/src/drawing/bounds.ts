import type { Drawing, Label, Point2, Primitive, Rectangle } from './types';

export const LABEL_FONT_SIZE = 11;
export const LABEL_HEIGHT = 12;

const DRAWING_PADDING = 2;

// Upper bounds of Inter's advance widths, in em. Core cannot measure text, and an overestimate only adds spacing.
const GLYPH_WIDTHS = [
  { pattern: /[ ′·il]/, widthEm: 0.32 },
  { pattern: /[″/()1frt]/, widthEm: 0.52 },
  { pattern: /[\da-ln-v]/, widthEm: 0.67 },
  { pattern: /[A-LN-VX-Z]/, widthEm: 0.78 },
];
const WIDEST_GLYPH_EM = 1.03;

export function estimateTextWidth(text: string): number {
  const widthsEm = [...text].map(
    glyph => GLYPH_WIDTHS.find(({ pattern }) => pattern.test(glyph))?.widthEm ?? WIDEST_GLYPH_EM,
  );
  return LABEL_FONT_SIZE * widthsEm.reduce((totalEm, widthEm) => totalEm + widthEm, 0);
}

export function getLabelBounds({ text, center, isVertical }: Label): Rectangle {
  const textWidth = estimateTextWidth(text);
  const [width, height] = isVertical ? [LABEL_HEIGHT, textWidth] : [textWidth, LABEL_HEIGHT];
  return {
    minX: center.x - width / 2,
    maxX: center.x + width / 2,
    minY: center.y - height / 2,
    maxY: center.y + height / 2,
  };
}

export function getPointBounds(points: Point2[]): Rectangle {
  return mergeRectangles(points.map(({ x, y }) => ({ minX: x, maxX: x, minY: y, maxY: y })));
}

export function getPrimitiveBounds(primitives: Primitive[]): Rectangle {
  return mergeRectangles(
    primitives.map(primitive =>
      primitive.kind === 'label' ? getLabelBounds(primitive) : getPointBounds(primitive.points),
    ),
  );
}

export function getRectangleCenter({ minX, maxX, minY, maxY }: Rectangle): Point2 {
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}

export function doRectanglesOverlap(first: Rectangle, second: Rectangle): boolean {
  return first.minX < second.maxX && second.minX < first.maxX && first.minY < second.maxY && second.minY < first.maxY;
}

export function createDrawing(primitives: Primitive[]): Drawing {
  const { minX, maxX, minY, maxY } = getPrimitiveBounds(primitives);
  return {
    primitives,
    bounds: {
      minX: minX - DRAWING_PADDING,
      maxX: maxX + DRAWING_PADDING,
      minY: minY - DRAWING_PADDING,
      maxY: maxY + DRAWING_PADDING,
    },
  };
}

function mergeRectangles(rectangles: Rectangle[]): Rectangle {
  return rectangles.reduce((merged, rectangle) => ({
    minX: Math.min(merged.minX, rectangle.minX),
    maxX: Math.max(merged.maxX, rectangle.maxX),
    minY: Math.min(merged.minY, rectangle.minY),
    maxY: Math.max(merged.maxY, rectangle.maxY),
  }));
}
