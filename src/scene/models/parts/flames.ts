import type { MeshBuilder } from '../../mesh/builder';
import { addLathe } from '../../mesh/lathe';
import { movePoint, normalizeVector, RIGHT_AXIS, type Vector3 } from '../../mesh/vector';

const SEGMENT_COUNT = 4;
const FLAMES = [
  { offsetIn: -2.85, heightFraction: 0.4, slope: -0.1 },
  { offsetIn: -1.9, heightFraction: 0.75, slope: 0.13 },
  { offsetIn: -0.95, heightFraction: 0.55, slope: -0.18 },
  { offsetIn: 0, heightFraction: 1, slope: 0.1 },
  { offsetIn: 0.95, heightFraction: 0.65, slope: 0.04 },
  { offsetIn: 1.9, heightFraction: 0.8, slope: -0.12 },
  { offsetIn: 2.85, heightFraction: 0.35, slope: 0.17 },
];
const FLAME_PROFILE = [
  { radiusIn: 0.45, heightFraction: 0 },
  { radiusIn: 0.7, heightFraction: 0.3 },
  { radiusIn: 0.32, heightFraction: 0.65 },
  { radiusIn: 0, heightFraction: 1 },
];

/** Adds a row of flames centered on `origin`; the tallest is `heightIn` high. */
export function addFlames(mesh: MeshBuilder, { origin, heightIn }: { origin: Vector3; heightIn: number }): void {
  for (const flame of FLAMES) {
    const flameHeightIn = heightIn * flame.heightFraction;
    addLathe(mesh, 'flame', {
      origin: movePoint(origin, RIGHT_AXIS, flame.offsetIn),
      axis: normalizeVector([flame.slope, 1, 0]),
      segmentCount: SEGMENT_COUNT,
      profile: FLAME_PROFILE.map(({ radiusIn, heightFraction }) => ({
        radiusIn,
        heightIn: flameHeightIn * heightFraction,
      })),
    });
  }
}
