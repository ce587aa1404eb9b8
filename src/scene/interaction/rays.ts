import {
  getRearFaceZ,
  toSectionPoint,
  type Box,
  type Point3,
  type SectionPlacement,
  type SectionSide,
} from '@patiowright/core';
import { castRay, getCameraPosition, getRayPoint, type Ray } from '../camera/projection';
import type { CameraPose, ScreenPoint } from '../camera/types';

type Interval = { start: number; end: number };

/** The ray under `screenPoint`, in the coordinates of the section at `placement`. */
export function castSectionRay(pose: CameraPose, screenPoint: ScreenPoint, placement: SectionPlacement): Ray {
  const { origin, through } = castRay(pose, screenPoint);
  return { origin: toSectionPoint(placement, origin), through: toSectionPoint(placement, through) };
}

/** The fraction of `ray` at which it enters `box`, or Infinity when it misses. */
export function intersectBox({ origin, through }: Ray, box: Box): number {
  const intervals = [
    intersectSlab(origin.x, through.x, { start: box.minX, end: box.maxX }),
    intersectSlab(origin.y, through.y, { start: box.minY, end: box.maxY }),
    intersectSlab(origin.z, through.z, { start: box.minZ, end: box.maxZ }),
  ];
  const entry = Math.max(...intervals.map(interval => interval.start));
  const exit = Math.min(...intervals.map(interval => interval.end));
  return entry <= exit ? entry : Infinity;
}

function intersectSlab(origin: number, through: number, slab: Interval): Interval {
  const fractions = [slab.start, slab.end].map(plane => (plane - origin) / (through - origin));
  return { start: Math.min(...fractions), end: Math.max(...fractions) };
}

/** The x at which `ray` passes nearest the line that runs along the x axis through `linePoint`. */
export function getNearestX(ray: Ray, linePoint: Point3): number {
  const { origin, through } = ray;
  const stepY = through.y - origin.y;
  const stepZ = through.z - origin.z;
  const fraction = ((linePoint.y - origin.y) * stepY + (linePoint.z - origin.z) * stepZ) / (stepY ** 2 + stepZ ** 2);
  return getRayPoint(ray, fraction).x;
}

/** The side of a section that faces the camera. Seen edge-on or from above, it is the front. */
export function getFacingSide(pose: CameraPose, placement: SectionPlacement): SectionSide {
  return toSectionPoint(placement, getCameraPosition(pose)).z < getRearFaceZ(placement.section) ? 'back' : 'front';
}
