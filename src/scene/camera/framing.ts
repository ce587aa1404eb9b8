import type { Box } from '@patiowright/core';
import { getBoundingBox, getBoxCenter, getBoxRadiusIn, listBoxCorners } from '../kitchen/boxes';
import { projectPoint } from './projection';
import type { CameraPose, Insets, Size, ViewAngles, Viewport } from './types';

/** Proportional to the subject, so that kitchens of all sizes show the same amount of perspective. */
const DISTANCE_PER_RADIUS = 4;
const DEFAULT_FILL_FRACTION = 0.88;
const MIN_VIEWPORT_LENGTH = 80;

type Framing = {
  viewport: Viewport;
  angles: ViewAngles;
  /** The fraction of the limiting viewport axis that the subject covers. */
  fillFraction?: number;
};

export function getViewport(size: Size, insets: Partial<Insets> = {}): Viewport {
  const { top = 0, right = 0, bottom = 0, left = 0 } = insets;
  const width = Math.max(size.width - left - right, MIN_VIEWPORT_LENGTH);
  const height = Math.max(size.height - top - bottom, MIN_VIEWPORT_LENGTH);
  return { width, height, center: { x: left + width / 2, y: top + height / 2 } };
}

/** Returns the pose that centers the projection of `boxes` in the viewport. */
export function frameBoxes(
  boxes: Box[],
  { viewport, angles, fillFraction = DEFAULT_FILL_FRACTION }: Framing,
): CameraPose {
  const bounds = getBoundingBox(boxes);
  const unitPose: CameraPose = {
    azimuthDeg: angles.azimuthDeg,
    elevationDeg: angles.elevationDeg,
    target: getBoxCenter(bounds),
    distanceIn: getBoxRadiusIn(bounds) * DISTANCE_PER_RADIUS,
    focalLength: 1,
    principalPoint: { x: 0, y: 0 },
  };
  const corners = boxes.flatMap(listBoxCorners).map(corner => projectPoint(unitPose, corner));
  const horizontal = measureRange(corners.map(corner => corner.x));
  const vertical = measureRange(corners.map(corner => corner.y));
  const focalLength = fillFraction * Math.min(viewport.width / horizontal.length, viewport.height / vertical.length);
  return {
    ...unitPose,
    focalLength,
    principalPoint: {
      x: viewport.center.x - horizontal.center * focalLength,
      y: viewport.center.y - vertical.center * focalLength,
    },
  };
}

function measureRange(values: number[]): { center: number; length: number } {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  return { center: (minimum + maximum) / 2, length: maximum - minimum };
}
