import { lerp } from '@patiowright/core';
import { FINISH_TILE_IN } from '../../../src/scene/mesh/textureScale';
import { lerpVectors, scaleVector } from '../../../src/scene/mesh/vector';
import type { LinearColor } from '../color';
import type { Uv } from '../pixels';
import { applyRamp } from '../ramp';
import { createBlockSampler, selectByFraction } from '../textures/masonry';
import { sampleFractalNoise, sampleNoise } from '../textures/noise';
import type { Texel } from '../textures/recipe';

const STONE_COLORS: LinearColor[] = [
  [1, 1, 1],
  [1.4, 1.43, 1.48],
  [0.6, 0.64, 0.72],
  [1.14, 1.04, 0.92],
  [0.9, 0.96, 1.07],
  [0.72, 0.62, 0.54],
  [1.22, 1.2, 1.14],
  [0.4, 0.42, 0.47],
  [0.98, 0.9, 0.8],
];
const RUST_COLOR: LinearColor = [0.95, 0.74, 0.56];
const RUST = { columnCount: 6, rowCount: 14, octaveCount: 4, opacity: 0.45 };
const JOINT = { start: 0.02, end: 0.13, brightness: 0.25 };
const PROJECTION = { minIn: 0.25, maxIn: 1.15 };
const CLEFT = { columnCount: 15, rowCount: 21, octaveCount: 5, contrast: 0.3, reliefIn: 0.2 };
const STRATA = { columnCount: 11, rowCount: 19, octaveCount: 4, stepHeightIn: 0.08 };
const GRIT = { columnCount: 220, rowCount: 260, seed: 4, contrast: 0.14 };
const HORIZONTAL_WARP = { columnCount: 20, rowCount: 40, seed: 1, strength: 0.002 };
const VERTICAL_WARP = { columnCount: 14, rowCount: 20, seed: 2, octaveCount: 3, strength: 0.0016 };

const sampleBlock = createBlockSampler({
  tileIn: FINISH_TILE_IN,
  courseHeightsIn: [2, 3, 1.5, 2.5, 2, 3.5, 1.5, 2, 3, 2, 1.5, 2.5, 3.5, 2, 1.5, 3, 2, 2.5, 1.5, 3],
  blockLengthsIn: [6, 8, 10, 13, 17],
});

/** Bends the joints, so that the stones look split instead of sawn. */
function warpUv(uv: Uv): Uv {
  return {
    u: uv.u + HORIZONTAL_WARP.strength * sampleNoise(uv, HORIZONTAL_WARP),
    v: uv.v + VERTICAL_WARP.strength * sampleFractalNoise(uv, VERTICAL_WARP),
  };
}

export function sampleLedgestone(uv: Uv): Texel {
  const { seed, tone, relief, edgeDistanceIn } = sampleBlock(warpUv(uv));
  const face = applyRamp(edgeDistanceIn, JOINT);
  const cleft = sampleFractalNoise(uv, { ...CLEFT, seed });
  const strata = applyRamp(sampleFractalNoise(uv, { ...STRATA, seed }), { start: -0.08, end: 0.08 });
  const rust = applyRamp(sampleFractalNoise(uv, { ...RUST, seed }), { start: 0.15, end: 0.8 });
  const stoneColor = lerpVectors(selectByFraction(STONE_COLORS, tone), RUST_COLOR, RUST.opacity * rust);
  const brightness = (1 + CLEFT.contrast * cleft + GRIT.contrast * sampleNoise(uv, GRIT)) * lerp(JOINT.brightness, 1, face);
  const projectionIn = lerp(PROJECTION.minIn, PROJECTION.maxIn, relief);
  return {
    color: scaleVector(stoneColor, brightness),
    heightIn: face * (projectionIn + CLEFT.reliefIn * cleft + STRATA.stepHeightIn * strata),
    tintWeight: 1,
  };
}
