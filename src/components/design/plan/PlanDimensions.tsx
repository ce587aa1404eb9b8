import { formatLength, getOverallSize, type DesignSpec, type Point2, type Primitive } from '@patiowright/core';
import { DrawingLayer } from '../../drawing/DrawingLayer';
import type { PlanArea } from './planFrame';

const LINE_OFFSET = 14;
const LABEL_OFFSET = 9;
const TICK_LENGTH = 3;

type PlanDimensionsProps = { spec: DesignSpec; bounds: PlanArea; stools: PlanArea[] };

function createLine(start: Point2, end: Point2): Primitive {
  return { kind: 'shape', style: 'dimension', points: [start, end], isClosed: false };
}

function createLabel(lengthIn: number, center: Point2, isVertical: boolean): Primitive {
  return { kind: 'label', style: 'dimension', text: formatLength(lengthIn), center, isVertical };
}

/** The overall width below the plan, and the overall depth to its right. */
export function PlanDimensions({ spec, bounds, stools }: PlanDimensionsProps) {
  const { widthIn, depthIn } = getOverallSize(spec);
  const [left, right] = [bounds.x, bounds.x + bounds.width];
  const [top, bottom] = [bounds.y, bounds.y + bounds.height];
  const lineX = Math.max(right, ...stools.map(stool => stool.x + stool.width)) + LINE_OFFSET;
  const lineY = bottom + LINE_OFFSET;

  const primitives = [
    createLine({ x: left, y: lineY }, { x: right, y: lineY }),
    ...[left, right].map(x => createLine({ x, y: lineY - TICK_LENGTH }, { x, y: lineY + TICK_LENGTH })),
    createLabel(widthIn, { x: (left + right) / 2, y: lineY + LABEL_OFFSET }, false),
    createLine({ x: lineX, y: top }, { x: lineX, y: bottom }),
    ...[top, bottom].map(y => createLine({ x: lineX - TICK_LENGTH, y }, { x: lineX + TICK_LENGTH, y })),
    createLabel(depthIn, { x: lineX + LABEL_OFFSET, y: (top + bottom) / 2 }, true),
  ];
  return <DrawingLayer primitives={primitives} />;
}
