import {
  clamp,
  formatInches,
  formatLength,
  getSpanCenterX,
  measureEndDistances,
  measureItemDistances,
  projectRectangle,
  type Catalog,
  type DesignSpec,
  type Distance,
  type Point2,
  type Span,
} from '@patiowright/core';
import { findPart, type MovablePart } from '../parts';
import { DIMENSION_LINE_Y, type ElevationLayout } from './layout';

/** A horizontal dimension line in content points. */
export type Dimension = Span & {
  id: string;
  y: number;
  labelX: number;
  /** Defaults to `y`. */
  labelY?: number;
  text: string;
  /** Follows `text` for screen readers. */
  description: string;
  /** Where an extension line from the dimension line meets the edge that it measures. */
  extension?: Point2;
};

type DesignContext = { spec: DesignSpec; catalog: Catalog };

/** From the part's edge to a label's center: clear of the part, and on a section that scrolls, in view with it. */
const LABEL_DISTANCE = { min: 16, maxWhenScrollable: 32 };

const LABEL_SIZE = { width: 2 * LABEL_DISTANCE.min, height: 24 };

export function getWidthDimension(layout: ElevationLayout): Dimension {
  const { widthIn } = layout.section;
  const span = projectSpan(layout, { minX: 0, maxX: widthIn });
  return {
    ...span,
    id: 'width',
    y: DIMENSION_LINE_Y,
    labelX: getSpanCenterX(span),
    text: formatLength(widthIn),
    description: 'wide',
  };
}

export function listPartDimensions(layout: ElevationLayout, part: MovablePart, context: DesignContext): Dimension[] {
  return [...listEndDimensions(layout, part), ...listNeighborDimensions(layout, part, context)];
}

function listEndDimensions(layout: ElevationLayout, part: MovablePart): Dimension[] {
  const { leftEnd, rightEnd } = measureEndDistances(part.box, part.section.widthIn);
  const [left, right] = layout.side === 'front' ? [leftEnd, rightEnd] : [rightEnd, leftEnd];
  const { minX, maxX, minY } = projectRectangle(part.box, layout.projection);
  const ends = [
    { end: 'left', distance: left, edgeX: minX },
    { end: 'right', distance: right, edgeX: maxX },
  ];
  return ends.map(({ end, distance, edgeX }) => ({
    ...projectDistance(layout, part, distance),
    id: `${end}End`,
    y: DIMENSION_LINE_Y,
    description: `from the ${end} end`,
    extension: { x: edgeX, y: minY },
  }));
}

function listNeighborDimensions(
  layout: ElevationLayout,
  part: MovablePart,
  { spec, catalog }: DesignContext,
): Dimension[] {
  if (part.kind !== 'item') {
    return [];
  }
  const { leftNeighbor, rightNeighbor } = measureItemDistances(spec, part.id, catalog);
  return [leftNeighbor, rightNeighbor].flatMap(distance => {
    const neighbor = distance && findPart(spec, { kind: 'item', itemId: distance.itemId }, catalog);
    if (!neighbor) {
      return [];
    }
    const { y } = layout.projection({ x: distance.minX, y: distance.y });
    const gap = projectDistance(layout, part, distance);
    const neighborRectangle = projectRectangle(neighbor.box, layout.projection);
    // A label that overflows its gap would hide a small neighbor, such as an outlet, so it goes below that.
    const isNeighborCovered =
      neighborRectangle.maxY - neighborRectangle.minY < LABEL_SIZE.height &&
      [gap, neighborRectangle].every(({ minX, maxX }) => maxX - minX < LABEL_SIZE.width);
    return {
      ...gap,
      id: neighbor.id,
      y,
      labelY: isNeighborCovered ? neighborRectangle.maxY + LABEL_SIZE.height / 2 : y,
      description: `from the ${neighbor.name.toLowerCase()}`,
    };
  });
}

function projectDistance(
  layout: ElevationLayout,
  part: MovablePart,
  distance: Distance,
): Span & Pick<Dimension, 'labelX' | 'text'> {
  const span = projectSpan(layout, distance);
  const maxLabelDistance = layout.isScrollable ? LABEL_DISTANCE.maxWhenScrollable : Infinity;
  const labelDistance = clamp((span.maxX - span.minX) / 2, LABEL_DISTANCE.min, maxLabelDistance);
  const isLeftOfPart = span.maxX < getSpanCenterX(projectSpan(layout, part.box));
  const labelX = isLeftOfPart ? span.maxX - labelDistance : span.minX + labelDistance;
  return { ...span, labelX, text: formatInches(distance.lengthIn) };
}

function projectSpan({ projection }: ElevationLayout, span: Span): Span {
  const { minX, maxX } = projectRectangle({ ...span, minY: 0, maxY: 0 }, projection);
  return { minX, maxX };
}
