import { toDegrees, type DesignSpec, type Layout, type SectionPlacement, type SectionSide } from '@patiowright/core';
import type { ViewAngles } from './types';

const FULL_TURN_DEG = 360;
const HALF_TURN_DEG = 180;

export const FRONT_ANGLES: ViewAngles = { azimuthDeg: 0, elevationDeg: 6 };
export const TOP_ANGLES: ViewAngles = { azimuthDeg: 0, elevationDeg: 90 };

const DEFAULT_ANGLES_BY_LAYOUT: Record<Layout, ViewAngles> = {
  straight: { azimuthDeg: 26, elevationDeg: 22 },
  island: { azimuthDeg: 32, elevationDeg: 24 },
  L: { azimuthDeg: 36, elevationDeg: 28 },
  U: { azimuthDeg: 16, elevationDeg: 36 },
};

/** A side is in clear view up to these angles from its normal. */
const CLEAR_VIEW_LIMITS: ViewAngles = { azimuthDeg: 60, elevationDeg: 55 };
/** From a side's normal. The elevation looks over the opposite arm of a U. */
const SIDE_VIEW_ANGLES: ViewAngles = { azimuthDeg: 35, elevationDeg: 32 };

export function getDefaultAngles({ layout }: Pick<DesignSpec, 'layout'>): ViewAngles {
  return DEFAULT_ANGLES_BY_LAYOUT[layout];
}

/** The signed turn from `startDeg` to `endDeg`, between -180 and 180. */
export function getShortestTurnDeg(startDeg: number, endDeg: number): number {
  const turnDeg = endDeg - startDeg;
  return turnDeg - FULL_TURN_DEG * Math.round(turnDeg / FULL_TURN_DEG);
}

/** Returns angles that show `side` of a section, or null when `currentAngles` already do. */
export function getSideAngles(
  placement: SectionPlacement,
  side: SectionSide,
  currentAngles: ViewAngles,
): ViewAngles | null {
  const normalDeg = toDegrees(placement.rotationYRad) + (side === 'front' ? 0 : HALF_TURN_DEG);
  const isInClearView =
    Math.abs(getShortestTurnDeg(normalDeg, currentAngles.azimuthDeg)) <= CLEAR_VIEW_LIMITS.azimuthDeg &&
    currentAngles.elevationDeg <= CLEAR_VIEW_LIMITS.elevationDeg;
  if (isInClearView) {
    return null;
  }
  // Every layout is open toward the front, so an oblique view from that direction is the least obstructed.
  const turnSign = getShortestTurnDeg(normalDeg, FRONT_ANGLES.azimuthDeg) < 0 ? -1 : 1;
  return { ...SIDE_VIEW_ANGLES, azimuthDeg: normalDeg + turnSign * SIDE_VIEW_ANGLES.azimuthDeg };
}
