import { lerp } from '@patiowright/core';
import { MathUtils } from 'three';
import { lerpVectors, scaleVector, type Vector3 } from '../../../src/scene/mesh/vector';
import type { LinearColor } from '../color';
import { applyRamp } from '../ramp';

/** Vertical light panels. Azimuth 0 is +z and 90 is +x. */
const LIGHT_PANELS = [
  { azimuthDeg: -158, widthDeg: 26, intensity: 0.9 },
  { azimuthDeg: -104, widthDeg: 24, intensity: 0.8 },
  { azimuthDeg: -52, widthDeg: 26, intensity: 1.05 },
  { azimuthDeg: -8, widthDeg: 16, intensity: 0.7 },
  { azimuthDeg: 42, widthDeg: 26, intensity: 0.95 },
  { azimuthDeg: 92, widthDeg: 20, intensity: 0.75 },
  { azimuthDeg: 146, widthDeg: 28, intensity: 1.05 },
];
const PANEL_FEATHER_DEG = 5;
const FULL_TURN_DEG = 360;

const GROUND = { color: [0.99, 0.99, 0.99], ambient: 0.19, panelGain: 1.15, nadir: 0.14 } as const;
const HORIZON = { color: [0.98, 1, 0.98], ambient: 0.06, panelGain: 0.3 } as const;
const SKY = { color: [0.97, 0.99, 1.03], ambient: 0.4, panelGain: 0.5, overheadPanel: 0.72 } as const;

/** Elevations in degrees over which one zone blends into the next. */
const TRANSITIONS = {
  groundToNadir: { start: -42, end: -62 },
  groundToHorizon: { start: -8, end: 0 },
  horizonToSky: { start: 12, end: 24 },
  panelTops: { start: 55, end: 35 },
  overheadPanel: { start: 40, end: 50 },
};

function samplePanels(azimuthDeg: number): number {
  return LIGHT_PANELS.reduce((sum, panel) => {
    const differenceDeg = Math.abs(azimuthDeg - panel.azimuthDeg);
    const edgeDistanceDeg = Math.min(differenceDeg, FULL_TURN_DEG - differenceDeg) - panel.widthDeg / 2;
    return sum + panel.intensity * applyRamp(edgeDistanceDeg, { start: PANEL_FEATHER_DEG, end: -PANEL_FEATHER_DEG });
  }, 0);
}

/**
 * Returns the radiance from a unit direction. Seen from above, vertical steel reflects the lower
 * hemisphere, so the light panels continue below the horizon.
 */
export function sampleRadiance([directionX, directionY, directionZ]: Vector3): LinearColor {
  const elevationDeg = MathUtils.radToDeg(Math.asin(directionY));
  const panels = samplePanels(MathUtils.radToDeg(Math.atan2(directionX, directionZ)));
  const groundLevel = lerp(GROUND.ambient + GROUND.panelGain * panels, GROUND.nadir, applyRamp(elevationDeg, TRANSITIONS.groundToNadir));
  const horizonLevel = HORIZON.ambient + HORIZON.panelGain * panels;
  const skyLevel =
    SKY.ambient +
    SKY.panelGain * panels * applyRamp(elevationDeg, TRANSITIONS.panelTops) +
    SKY.overheadPanel * applyRamp(elevationDeg, TRANSITIONS.overheadPanel);

  const belowSky = lerpVectors(
    scaleVector(GROUND.color, groundLevel),
    scaleVector(HORIZON.color, horizonLevel),
    applyRamp(elevationDeg, TRANSITIONS.groundToHorizon),
  );
  return lerpVectors(belowSky, scaleVector(SKY.color, skyLevel), applyRamp(elevationDeg, TRANSITIONS.horizonToSky));
}
