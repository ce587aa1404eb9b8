import { estimateTextWidth, getPrimitiveBounds, LABEL_HEIGHT } from '../bounds';
import { createLine } from '../shapes';
import type { Label, Point2, Primitive, Rectangle } from '../types';
import { distributeExtents, LABEL_GAP, type Extent } from './distribute';

export type ChainEdge = 'top' | 'bottom' | 'left' | 'right';

/** `start` and `end` are drawing coordinates along the edge, in either order. */
export type ChainSegment = { start: number; end: number; text: string; isOpening?: boolean };
export type DimensionChain = { edge: ChainEdge; segments: ChainSegment[] };

type ChainLabel = Extent & { text: string; overflow: number };

type ChainAxis = {
  isVertical: boolean;
  /** The sign of an offset that leads away from the drawing. */
  outwardSign: 1 | -1;
  /** Converts a position along the chain and an offset from its line to drawing coordinates. */
  toPoint: (position: number, offset: number) => Point2;
};

const CHAIN_GAP = 8;
const TICK_LENGTH = 3.5;
const LEADER_LENGTH = 10;
const INLINE_LABEL_OFFSET = TICK_LENGTH + LABEL_HEIGHT / 2;
/** How much wider than its segment a label can be and still clearly belong to it. */
const MAX_INLINE_OVERFLOW = 12;
const MAX_LEADER_SHIFT = 24;

/** Adds each chain outside the bounds of everything before it, so that no two chains can collide. */
export function addDimensionChains(primitives: Primitive[], chains: DimensionChain[]): Primitive[] {
  return chains.reduce(
    (drawn, { edge, segments }) => [...drawn, ...drawChain(segments, createAxis(edge, getPrimitiveBounds(drawn)))],
    primitives,
  );
}

// Inline labels are above or left of the line, so on the bottom and right edges the line leaves room for them.
function createAxis(edge: ChainEdge, bounds: Rectangle): ChainAxis {
  const linePosition = {
    top: bounds.minY - CHAIN_GAP,
    left: bounds.minX - CHAIN_GAP,
    bottom: bounds.maxY + CHAIN_GAP + LABEL_HEIGHT,
    right: bounds.maxX + CHAIN_GAP + LABEL_HEIGHT,
  }[edge];
  const isVertical = edge === 'left' || edge === 'right';
  return {
    isVertical,
    outwardSign: edge === 'top' || edge === 'left' ? -1 : 1,
    toPoint: (position, offset) =>
      isVertical ? { x: linePosition + offset, y: position } : { x: position, y: linePosition + offset },
  };
}

function drawChain(segments: ChainSegment[], axis: ChainAxis): Primitive[] {
  const { toPoint, isVertical } = axis;
  const tickPositions = new Set(segments.flatMap(({ start, end }) => [start, end]));
  const { inline, displaced } = partitionLabels(segments);
  return [
    ...segments.map(({ start, end, isOpening }) =>
      createLine(isOpening ? 'openingDimension' : 'dimension', [toPoint(start, 0), toPoint(end, 0)]),
    ),
    ...[...tickPositions].map(position =>
      createLine('dimension', [toPoint(position, -TICK_LENGTH), toPoint(position, TICK_LENGTH)]),
    ),
    ...inline.map(({ text, center }) => createDimensionLabel(text, toPoint(center, -INLINE_LABEL_OFFSET), isVertical)),
    ...drawDisplacedLabels(displaced, axis),
  ];
}

/** Keeps a label at its segment if there is room, giving priority to the labels that fit best. */
function partitionLabels(segments: ChainSegment[]): { inline: ChainLabel[]; displaced: ChainLabel[] } {
  const labels = segments.map(({ start, end, text }) => {
    const size = estimateTextWidth(text);
    return { text, size, center: (start + end) / 2, overflow: size - Math.abs(end - start) };
  });
  const inline: ChainLabel[] = [];
  const displaced: ChainLabel[] = [];
  for (const label of labels.sort((first, second) => first.overflow - second.overflow)) {
    const isClear = inline.every(
      other => Math.abs(other.center - label.center) >= (other.size + label.size) / 2 + LABEL_GAP,
    );
    if (isClear && label.overflow <= MAX_INLINE_OVERFLOW) {
      inline.push(label);
    } else {
      displaced.push(label);
    }
  }
  return { inline, displaced: displaced.sort((first, second) => first.center - second.center) };
}

/** Draws `labels` in a row outside the chain, each with a leader. A crowded row is turned across the chain. */
function drawDisplacedLabels(labels: ChainLabel[], { toPoint, isVertical, outwardSign }: ChainAxis): Primitive[] {
  const parallelCenters = distributeExtents(labels);
  const isTurned = labels.some((label, index) => Math.abs(parallelCenters[index] - label.center) > MAX_LEADER_SHIFT);
  const centers = isTurned
    ? distributeExtents(labels.map(label => ({ ...label, size: LABEL_HEIGHT })))
    : parallelCenters;
  const rowOffset = LEADER_LENGTH + (outwardSign < 0 ? LABEL_HEIGHT : 0);

  return labels.flatMap(({ text, center, size }, index) => {
    const labelOffset = rowOffset + (isTurned ? size : LABEL_HEIGHT) / 2;
    return [
      createLine('dimension', [toPoint(center, 0), toPoint(centers[index], outwardSign * rowOffset)]),
      createDimensionLabel(text, toPoint(centers[index], outwardSign * labelOffset), isVertical !== isTurned),
    ];
  });
}

function createDimensionLabel(text: string, center: Point2, isVertical: boolean): Label {
  return { kind: 'label', style: 'dimension', text, center, isVertical };
}
