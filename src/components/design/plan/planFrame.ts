import {
  getPlanBounds,
  getSectionPlacements,
  getStoolPositions,
  toPlanPoint,
  type DesignSpec,
  type PlanRectangle,
} from '@patiowright/core';

/** The SVG viewBox, which is about the size of a design card's preview on a phone. */
export const PLAN_VIEW_SIZE = { width: 360, height: 225 };

const MARGIN = { horizontal: 56, vertical: 46 };
const MAX_POINTS_PER_INCH = 1.8;
const STOOL_RADIUS_IN = 7;

export type PlanArea = { x: number; y: number; width: number; height: number };

/** Converts plan inches to viewBox coordinates. */
export type ProjectArea = (rectangle: PlanRectangle) => PlanArea;

export function listStoolOutlines(spec: DesignSpec): PlanRectangle[] {
  return getSectionPlacements(spec)
    .flatMap(placement =>
      getStoolPositions(spec, placement.section).map(stool => toPlanPoint(placement, { ...stool, y: 0 })),
    )
    .map(({ x, z }) => ({
      minX: x - STOOL_RADIUS_IN,
      maxX: x + STOOL_RADIUS_IN,
      minZ: z - STOOL_RADIUS_IN,
      maxZ: z + STOOL_RADIUS_IN,
    }));
}

/** Returns the projection that centers the kitchen and its stools in the view. */
export function createPlanProjection(spec: DesignSpec): ProjectArea {
  const outlines = [getPlanBounds(spec), ...listStoolOutlines(spec)];
  const horizontal = measureExtent(outlines.flatMap(({ minX, maxX }) => [minX, maxX]));
  const vertical = measureExtent(outlines.flatMap(({ minZ, maxZ }) => [minZ, maxZ]));
  const pointsPerInch = Math.min(
    (PLAN_VIEW_SIZE.width - 2 * MARGIN.horizontal) / horizontal.lengthIn,
    (PLAN_VIEW_SIZE.height - 2 * MARGIN.vertical) / vertical.lengthIn,
    MAX_POINTS_PER_INCH,
  );

  return ({ minX, maxX, minZ, maxZ }) => ({
    x: PLAN_VIEW_SIZE.width / 2 + (minX - horizontal.centerIn) * pointsPerInch,
    y: PLAN_VIEW_SIZE.height / 2 + (minZ - vertical.centerIn) * pointsPerInch,
    width: (maxX - minX) * pointsPerInch,
    height: (maxZ - minZ) * pointsPerInch,
  });
}

function measureExtent(positionsIn: number[]): { centerIn: number; lengthIn: number } {
  const minIn = Math.min(...positionsIn);
  const maxIn = Math.max(...positionsIn);
  return { centerIn: (minIn + maxIn) / 2, lengthIn: maxIn - minIn };
}

/** Returns one SVG path of all `areas`, which costs one native view in place of one each. */
export function buildAreasPath(areas: PlanArea[]): string {
  return areas.map(({ x, y, width, height }) => `M${x} ${y}h${width}v${height}h${-width}z`).join('');
}
