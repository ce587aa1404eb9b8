import { clamp, lerp, type Box, type Point3 } from '@patiowright/core';
import { getBoxRadiusIn } from '../kitchen/boxes';
import { castRay, getRayPoint, lerpPoints, projectPoint } from './projection';
import type { CameraPose, ScreenPoint, ViewAngles, Viewport } from './types';
import { FRONT_ANGLES, getShortestTurnDeg, TOP_ANGLES } from './viewAngles';

/** How far the kitchen's center may leave the viewport's center, as a fraction of its projected radius. */
const MAX_PAN_RADIUS_FRACTION = 0.9;

export function panPose(pose: CameraPose, change: ScreenPoint): CameraPose {
  return { ...pose, principalPoint: { x: pose.principalPoint.x + change.x, y: pose.principalPoint.y + change.y } };
}

/** Scales the image by `factor` about `focalPoint`. */
export function zoomPose(pose: CameraPose, factor: number, focalPoint: ScreenPoint): CameraPose {
  return {
    ...pose,
    focalLength: pose.focalLength * factor,
    principalPoint: lerpScreenPoints(focalPoint, pose.principalPoint, factor),
  };
}

/** Turns the camera by `change`, keeping `pivot` at the same point of the screen. */
export function orbitPose(pose: CameraPose, change: ViewAngles, pivot: Point3): CameraPose {
  const turnedPose = {
    ...pose,
    azimuthDeg: pose.azimuthDeg + change.azimuthDeg,
    elevationDeg: clamp(pose.elevationDeg + change.elevationDeg, FRONT_ANGLES.elevationDeg, TOP_ANGLES.elevationDeg),
  };
  const before = projectPoint(pose, pivot);
  const after = projectPoint(turnedPose, pivot);
  return panPose(turnedPose, { x: before.x - after.x, y: before.y - after.y });
}

/** The point within `bounds`, at the height of the camera's target, that is nearest the center of the viewport. */
export function findPivot(pose: CameraPose, viewport: Viewport, bounds: Box): Point3 {
  const ray = castRay(pose, viewport.center);
  const descentIn = ray.origin.y - ray.through.y;
  if (descentIn <= 0) {
    return pose.target;
  }
  const point = getRayPoint(ray, (ray.origin.y - pose.target.y) / descentIn);
  return { ...point, x: clamp(point.x, bounds.minX, bounds.maxX), z: clamp(point.z, bounds.minZ, bounds.maxZ) };
}

/** Limits the pan so that the kitchen cannot leave the viewport altogether. */
export function clampPan(pose: CameraPose, { center, width, height }: Viewport, bounds: Box): CameraPose {
  const reach = (MAX_PAN_RADIUS_FRACTION * getBoxRadiusIn(bounds) * pose.focalLength) / pose.distanceIn;
  const maxOffset = { x: Math.max(width / 2, reach), y: Math.max(height / 2, reach) };
  return {
    ...pose,
    principalPoint: {
      x: clamp(pose.principalPoint.x, center.x - maxOffset.x, center.x + maxOffset.x),
      y: clamp(pose.principalPoint.y, center.y - maxOffset.y, center.y + maxOffset.y),
    },
  };
}

export function lerpPoses(start: CameraPose, end: CameraPose, fraction: number): CameraPose {
  return {
    azimuthDeg: start.azimuthDeg + getShortestTurnDeg(start.azimuthDeg, end.azimuthDeg) * fraction,
    elevationDeg: lerp(start.elevationDeg, end.elevationDeg, fraction),
    target: lerpPoints(start.target, end.target, fraction),
    distanceIn: lerp(start.distanceIn, end.distanceIn, fraction),
    focalLength: lerp(start.focalLength, end.focalLength, fraction),
    principalPoint: lerpScreenPoints(start.principalPoint, end.principalPoint, fraction),
  };
}

function lerpScreenPoints(start: ScreenPoint, end: ScreenPoint, fraction: number): ScreenPoint {
  return { x: lerp(start.x, end.x, fraction), y: lerp(start.y, end.y, fraction) };
}
