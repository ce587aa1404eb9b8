import type { DesignSpec, Section } from '../design/schema';
import { formatLength } from '../units';
import { getCornerNeighbors } from './cornerUnits';
import { getPlanBounds } from './planOutlines';
import { getOverallDepthIn } from './sectionGeometry';

/** The patio area that the kitchen needs: `widthIn` along the plan's x axis and `depthIn` along its z axis. */
export type OverallSize = { widthIn: number; depthIn: number };

export function getOverallSize(spec: DesignSpec): OverallSize {
  const { minX, maxX, minZ, maxZ } = getPlanBounds(spec);
  return { widthIn: maxX - minX, depthIn: maxZ - minZ };
}

export function formatOverallSize(spec: DesignSpec): string {
  const { widthIn, depthIn } = getOverallSize(spec);
  return `${formatLength(widthIn)} × ${formatLength(depthIn)}`;
}

/** The length of the side of the kitchen on which `section` lies. */
export function getOverallLengthIn(spec: DesignSpec, section: Section): number {
  if (spec.layout === 'straight') {
    return spec.sections.reduce((lengthIn, { widthIn }) => lengthIn + widthIn, 0);
  }
  const { left, right } = getCornerNeighbors(spec, section);
  return section.widthIn + (left ? getOverallDepthIn(left) : 0) + (right ? getOverallDepthIn(right) : 0);
}

/** The inverse of `getOverallLengthIn`. The result is not clamped to the width limits. */
export function getWidthForOverallLengthIn(spec: DesignSpec, section: Section, overallLengthIn: number): number {
  return section.widthIn + overallLengthIn - getOverallLengthIn(spec, section);
}
