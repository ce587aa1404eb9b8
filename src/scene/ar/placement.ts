import { getPlanBounds, METERS_PER_INCH, toDegrees, type DesignSpec, type Point3 } from '@patiowright/core';
import type { ArFrame, ArPlacement } from '../../services/ar';
import type { ScreenPoint } from '../camera/types';

/** That of a typical phone's camera, in points of the screen. */
const FOCAL_LENGTH = 520;
/** Without a limit, a short drag near the horizon would move the kitchen out of sight. */
const MAX_FORESHORTENING = 4;

/** Lengths along the ground, as the camera sees them. */
type GroundOffset = { rightMeters: number; forwardMeters: number };

/** The yaw of an object that faces the camera. */
function getFacingYawRad({ cameraDirection }: ArFrame): number {
  return Math.atan2(-cameraDirection.x, -cameraDirection.z);
}

function moveAlongGround(position: Point3, frame: ArFrame, { rightMeters, forwardMeters }: GroundOffset): Point3 {
  const yawRad = getFacingYawRad(frame);
  return {
    x: position.x + rightMeters * Math.cos(yawRad) - forwardMeters * Math.sin(yawRad),
    y: position.y,
    z: position.z - rightMeters * Math.sin(yawRad) - forwardMeters * Math.cos(yawRad),
  };
}

/**
 * Faces the kitchen toward the camera with its front edge at the center of the view, so that the user is never inside
 * it. Returns null when no ground is there.
 */
export function createPlacement(frame: ArFrame, spec: DesignSpec): ArPlacement | null {
  if (!frame.groundPosition) {
    return null;
  }
  const { minZ, maxZ } = getPlanBounds(spec);
  const forwardMeters = ((maxZ - minZ) / 2) * METERS_PER_INCH;
  return {
    position: moveAlongGround(frame.groundPosition, frame, { rightMeters: 0, forwardMeters }),
    yawDeg: toDegrees(getFacingYawRad(frame)),
  };
}

/** Slides the kitchen along the ground so that it follows a finger that has moved by `translation`. */
export function movePlacement(placement: ArPlacement, frame: ArFrame, translation: ScreenPoint): ArPlacement {
  const { position } = placement;
  const { cameraPosition } = frame;
  const heightMeters = Math.abs(cameraPosition.y - position.y);
  const distanceMeters = Math.hypot(cameraPosition.x - position.x, heightMeters, cameraPosition.z - position.z);
  const metersPerPoint = distanceMeters / FOCAL_LENGTH;
  const foreshortening = Math.min(distanceMeters / heightMeters, MAX_FORESHORTENING);
  const offset = {
    rightMeters: translation.x * metersPerPoint,
    forwardMeters: -translation.y * metersPerPoint * foreshortening,
  };
  return { ...placement, position: moveAlongGround(position, frame, offset) };
}
