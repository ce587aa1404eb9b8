import { lerp } from '@patiowright/core';
import { FINISH_TILE_IN } from '../../../src/scene/mesh/textureScale';
import { createGray } from '../color';
import type { Uv } from '../pixels';
import { applyRamp } from '../ramp';
import { createBlockSampler, listEqualCourses } from '../textures/masonry';
import { sampleFractalNoise, sampleNoise } from '../textures/noise';
import type { Texel } from '../textures/recipe';

const PLANK = { heightIn: 4.8, minBrightness: 0.78, maxBrightness: 1.22 };
const JOINT = { start: 0.06, end: 0.2, brightness: 0.12, depthIn: 0.2 };
const GRAIN = { columnCount: 2, rowCount: 60, octaveCount: 3, contrast: 0.4, reliefIn: 0.015 };
const GRAIN_WARP = { columnCount: 3, rowCount: 10, strength: 0.012 };

const sampleBlock = createBlockSampler({
  tileIn: FINISH_TILE_IN,
  courseHeightsIn: listEqualCourses(FINISH_TILE_IN, PLANK.heightIn),
  blockLengthsIn: [FINISH_TILE_IN],
  staggerIn: 0,
});

export function samplePlank(uv: Uv): Texel {
  // Sampling the middle of the course leaves the planks without end joints.
  const { seed, tone, edgeDistanceIn } = sampleBlock({ u: 0.5, v: uv.v });
  const face = applyRamp(edgeDistanceIn, JOINT);
  const warp = GRAIN_WARP.strength * sampleNoise(uv, { ...GRAIN_WARP, seed });
  const grain = sampleFractalNoise({ u: uv.u, v: uv.v + warp }, { ...GRAIN, seed });
  const plankBrightness = lerp(PLANK.minBrightness, PLANK.maxBrightness, tone);
  return {
    color: createGray(plankBrightness * (1 + GRAIN.contrast * grain) * lerp(JOINT.brightness, 1, face)),
    heightIn: JOINT.depthIn * face + GRAIN.reliefIn * grain,
    tintWeight: 1,
  };
}
