import { getSpanWidthIn, overlapsInWidth, type Span } from '../geometry';
import { formatInches, formatLength, roundToSixteenth } from '../units';
import type { ChainSegment, DimensionChain } from './annotations/dimensionChain';

/** Maps inches along one axis to a drawing coordinate. */
type AxisProjection = (positionIn: number) => number;

/** Rounds the start and the width, not both ends, so that a chain and the schedule print the same width. */
function roundSpan(span: Span): Span {
  const minX = roundToSixteenth(span.minX);
  return { minX, maxX: minX + roundToSixteenth(getSpanWidthIn(span)) };
}

/** Measures between consecutive `positionsIn`, skipping a repeated position. */
export function measureSegments(positionsIn: number[], projectPosition: AxisProjection): ChainSegment[] {
  const distinctPositionsIn = [...new Set(positionsIn)];
  return distinctPositionsIn.slice(1).map((endIn, index) => {
    const startIn = distinctPositionsIn[index];
    return {
      start: projectPosition(startIn),
      end: projectPosition(endIn),
      text: formatInches(Math.abs(endIn - startIn)),
    };
  });
}

/** Measures one length in both notations: `96″ (8′)`. */
export function measureOverall(startIn: number, endIn: number, projectPosition: AxisProjection): ChainSegment[] {
  return measureSegments([startIn, endIn], projectPosition).map(segment => ({
    ...segment,
    text: `${segment.text} (${formatLength(endIn - startIn)})`,
  }));
}

/** Locates `openings` with as few bottom chains as keep them apart. Each chain adds up to `widthIn`. */
export function measureOpenings(openings: Span[], widthIn: number, projectPosition: AxisProjection): DimensionChain[] {
  return groupDisjointSpans(openings.map(roundSpan)).map(spans => {
    const segments = spans.flatMap((span, index) => [
      ...measureSegments([index === 0 ? 0 : spans[index - 1].maxX, span.minX], projectPosition),
      ...measureSegments([span.minX, span.maxX], projectPosition).map(segment => ({ ...segment, isOpening: true })),
    ]);
    return {
      edge: 'bottom',
      segments: [...segments, ...measureSegments([spans[spans.length - 1].maxX, widthIn], projectPosition)],
    };
  });
}

function groupDisjointSpans(spans: Span[]): Span[][] {
  const groups: Span[][] = [];
  for (const span of [...spans].sort((first, second) => first.minX - second.minX)) {
    const group = groups.find(members => !members.some(member => overlapsInWidth(member, span)));
    if (group) {
      group.push(span);
    } else {
      groups.push([span]);
    }
  }
  return groups;
}
