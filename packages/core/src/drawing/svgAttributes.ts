import { LABEL_FONT_SIZE } from './bounds';
import type { DrawingSize, Label, LabelStyle, Rectangle, Shape, ShapeStyle } from './types';

/** The colors that a renderer supplies. */
export type DrawingPalette = Record<'ink' | 'paper' | 'structure' | 'recess' | 'dimension' | 'note', string>;

type ColorRole = keyof DrawingPalette;
type Paint = { fill?: ColorRole; stroke: ColorRole; strokeWidth: number; strokeDasharray?: string };

type PathAttributes = {
  d: string;
  fill: string;
  stroke: string;
  strokeWidth: number;
  strokeDasharray?: string;
  strokeLinecap: 'round';
  strokeLinejoin: 'round';
};

type TextAttributes = { y: number; transform: string; fill: string; fontSize: number; textAnchor: 'middle' };

const SHAPE_PAINTS: Record<ShapeStyle, Paint> = {
  structure: { fill: 'structure', stroke: 'ink', strokeWidth: 1.1 },
  slab: { fill: 'ink', stroke: 'ink', strokeWidth: 1.1 },
  recess: { fill: 'recess', stroke: 'ink', strokeWidth: 0.8 },
  product: { fill: 'paper', stroke: 'ink', strokeWidth: 1.1 },
  detail: { stroke: 'ink', strokeWidth: 0.7 },
  handle: { stroke: 'ink', strokeWidth: 2 },
  concealed: { fill: 'structure', stroke: 'ink', strokeWidth: 0.9, strokeDasharray: '3 3' },
  dimension: { stroke: 'dimension', strokeWidth: 0.7 },
  openingDimension: { stroke: 'dimension', strokeWidth: 2 },
};

const LABEL_COLORS: Record<LabelStyle, ColorRole> = { dimension: 'dimension', key: 'ink', note: 'note' };

/** Half of Inter's cap height: the distance from a label's center to its baseline. */
const BASELINE_OFFSET = 0.36 * LABEL_FONT_SIZE;

export function getPathAttributes({ style, points, isClosed }: Shape, palette: DrawingPalette): PathAttributes {
  const { fill, stroke, ...strokeAttributes } = SHAPE_PAINTS[style];
  const coordinates = points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`);
  return {
    ...strokeAttributes,
    d: `M${coordinates.join('L')}${isClosed ? 'Z' : ''}`,
    fill: fill ? palette[fill] : 'none',
    stroke: palette[stroke],
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}

export function getTextAttributes({ style, center, isVertical }: Label, palette: DrawingPalette): TextAttributes {
  return {
    y: BASELINE_OFFSET,
    transform: `translate(${center.x.toFixed(2)} ${center.y.toFixed(2)}) rotate(${isVertical ? -90 : 0})`,
    fill: palette[LABEL_COLORS[style]],
    fontSize: LABEL_FONT_SIZE,
    textAnchor: 'middle',
  };
}

export function getSvgAttributes({ minX, maxX, minY, maxY }: Rectangle): DrawingSize & { viewBox: string } {
  const width = maxX - minX;
  const height = maxY - minY;
  return { width, height, viewBox: `${minX} ${minY} ${width} ${height}` };
}
