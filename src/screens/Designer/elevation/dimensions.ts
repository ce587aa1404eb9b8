import {
  formatInches,
  formatLength,
  measureEndDistances,
  measureItemDistances,
  projectRectangle,
  type Catalog,
  type DesignSpec,
  type Distance,
  type Span,
} from '@patiowright/core';
import { clamp } from '../../../scene/mesh/scalar';
import { findPart, type MovablePart } from '../parts';
import { DIMENSION_LINE_Y, type ElevationLayout } from './layout';

/** A horizontal dimension line in content points. `extension` drops from the line to the edge that it measures. */
export type Dimension = Span & {
  id: string;
  y: number;
  text: string;
  description: string;
  extension?: { x: number; y: number };
};

type DesignContext = { spec: DesignSpec; catalog: Catalog };

const MAX_LABEL_DISTANCE = 32;

/** On a section that scrolls, a label stays near the measured part, where it is in view. */
export function getLabelX({ minX, maxX, extension }: Dimension, isScrollable: boolean): number {
  const centerX = (minX + maxX) / 2;
  return extension && isScrollable
    ? clamp(centerX, extension.x - MAX_LABEL_DISTANCE, extension.x + MAX_LABEL_DISTANCE)
    : centerX;
}

export function getWidthDimension(layout: ElevationLayout): Dimension {
  const { widthIn } = layout.section;
  return {
    ...projectDistance(layout, { minX: 0, maxX: widthIn, lengthIn: widthIn }),
    id: 'width',
    text: formatLength(widthIn),
    description: 'wide',
  };
}

export function listPartDimensions(layout: ElevationLayout, part: MovablePart, context: DesignContext): Dimension[] {
  return [...listEndDimensions(layout, part), ...listNeighborDimensions(layout, part, context)];
}

function listEndDimensions(layout: ElevationLayout, { box, section }: MovablePart): Dimension[] {
  const { leftEnd, rightEnd } = measureEndDistances(box, section.widthIn);
  const [left, right] = layout.side === 'front' ? [leftEnd, rightEnd] : [rightEnd, leftEnd];
  const { minX, maxX, minY } = projectRectangle(box, layout.projection);
  return [
    {
      ...projectDistance(layout, left),
      id: 'leftEnd',
      description: 'from the left end',
      extension: { x: minX, y: minY },
    },
    {
      ...projectDistance(layout, right),
      id: 'rightEnd',
      description: 'from the right end',
      extension: { x: maxX, y: minY },
    },
  ];
}

function listNeighborDimensions(
  layout: ElevationLayout,
  part: MovablePart,
  { spec, catalog }: DesignContext,
): Dimension[] {
  if (part.kind !== 'item') {
    return [];
  }
  const { leftNeighbor, rightNeighbor } = measureItemDistances(spec, part.geometry.item.id, catalog);
  return [leftNeighbor, rightNeighbor].flatMap(distance => {
    const neighbor = distance && findPart(spec, { kind: 'item', itemId: distance.itemId }, catalog);
    if (!neighbor) {
      return [];
    }
    const { y } = layout.projection({ x: distance.minX, y: distance.y });
    return {
      ...projectDistance(layout, distance),
      id: distance.itemId,
      y,
      description: `from the ${neighbor.name.toLowerCase()}`,
    };
  });
}

function projectDistance({ projection }: ElevationLayout, distance: Distance): Omit<Dimension, 'id' | 'description'> {
  const { minX, maxX } = projectRectangle({ ...distance, minY: 0, maxY: 0 }, projection);
  return { minX, maxX, y: DIMENSION_LINE_Y, text: formatInches(distance.lengthIn) };
}
