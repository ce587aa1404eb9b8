import type { Point3 } from '@patiowright/core';
import { millisecondsInSecond } from 'date-fns/constants';
import { lerpPoses, orbitPose } from './poseChanges';
import type { CameraPose, ViewAngles } from './types';

/** `getPose` takes the eased progress, from 0 to 1. */
export type CameraMotion = {
  kind: 'transition' | 'inertia';
  durationMs: number;
  getPose: (progress: number) => CameraPose;
};

const TRANSITION_DURATION_MS = 420;
const INERTIA_DURATION_MS = 700;
const EASING_EXPONENT = 3;

export function easeOut(timeFraction: number): number {
  return 1 - (1 - timeFraction) ** EASING_EXPONENT;
}

export function createTransition(start: CameraPose, end: CameraPose): CameraMotion {
  return {
    kind: 'transition',
    durationMs: TRANSITION_DURATION_MS,
    getPose: progress => lerpPoses(start, end, progress),
  };
}

/** Continues an orbit from `velocity`, in degrees per second, and slows it to a stop. */
export function createInertia(start: CameraPose, velocity: ViewAngles, pivot: Point3): CameraMotion {
  function getPose(progress: number): CameraPose {
    // The initial slope of easeOut is EASING_EXPONENT, so dividing by it starts the motion at exactly `velocity`.
    const seconds = (progress * INERTIA_DURATION_MS) / millisecondsInSecond / EASING_EXPONENT;
    return orbitPose(
      start,
      { azimuthDeg: velocity.azimuthDeg * seconds, elevationDeg: velocity.elevationDeg * seconds },
      pivot,
    );
  }
  return { kind: 'inertia', durationMs: INERTIA_DURATION_MS, getPose };
}
