import { toRadians, type Point3 } from '@patiowright/core';
import {
  computeCrossProduct,
  computeDotProduct,
  lerpVectors,
  movePoint,
  subtractVectors,
  type Vector3,
} from '../mesh/vector';
import type { CameraPose, ScreenPoint, ViewAngles } from './types';

/** The half-line from `origin` through `through`. */
export type Ray = { origin: Point3; through: Point3 };

type CameraAxes = { right: Vector3; up: Vector3; backward: Vector3 };

function toVector({ x, y, z }: Point3): Vector3 {
  return [x, y, z];
}

function toPoint([x, y, z]: Vector3): Point3 {
  return { x, y, z };
}

function getCameraAxes({ azimuthDeg, elevationDeg }: ViewAngles): CameraAxes {
  const azimuthRad = toRadians(azimuthDeg);
  const elevationRad = toRadians(elevationDeg);
  const right: Vector3 = [Math.cos(azimuthRad), 0, -Math.sin(azimuthRad)];
  const backward: Vector3 = [
    Math.sin(azimuthRad) * Math.cos(elevationRad),
    Math.sin(elevationRad),
    Math.cos(azimuthRad) * Math.cos(elevationRad),
  ];
  return { right, up: computeCrossProduct(backward, right), backward };
}

export function getCameraPosition(pose: CameraPose): Point3 {
  return toPoint(movePoint(toVector(pose.target), getCameraAxes(pose).backward, pose.distanceIn));
}

export function projectPoint(pose: CameraPose, planPoint: Point3): ScreenPoint {
  const { right, up, backward } = getCameraAxes(pose);
  const fromTarget = subtractVectors(toVector(planPoint), toVector(pose.target));
  const scale = pose.focalLength / (pose.distanceIn - computeDotProduct(fromTarget, backward));
  return {
    x: pose.principalPoint.x + computeDotProduct(fromTarget, right) * scale,
    y: pose.principalPoint.y - computeDotProduct(fromTarget, up) * scale,
  };
}

/** The ray of the plan points that project to `screenPoint`. */
export function castRay(pose: CameraPose, screenPoint: ScreenPoint): Ray {
  const { right, up } = getCameraAxes(pose);
  const scale = pose.distanceIn / pose.focalLength;
  const besideTarget = movePoint(toVector(pose.target), right, (screenPoint.x - pose.principalPoint.x) * scale);
  const through = movePoint(besideTarget, up, (pose.principalPoint.y - screenPoint.y) * scale);
  return { origin: getCameraPosition(pose), through: toPoint(through) };
}

/** `fraction` is 0 at the ray's `origin` and 1 at its `through` point. */
export function getRayPoint({ origin, through }: Ray, fraction: number): Point3 {
  return lerpPoints(origin, through, fraction);
}

export function lerpPoints(start: Point3, end: Point3, fraction: number): Point3 {
  return toPoint(lerpVectors(toVector(start), toVector(end), fraction));
}

export function getScreenDistance(first: ScreenPoint, second: ScreenPoint): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}
