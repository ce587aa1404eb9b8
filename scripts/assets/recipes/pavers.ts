import { lerp } from '@patiowright/core';
import { PAVER_TILE_IN } from '../../../src/scene/mesh/textureScale';
import { scaleVector } from '../../../src/scene/mesh/vector';
import { parseLinearColor } from '../color';
import type { Uv } from '../pixels';
import { applyRamp } from '../ramp';
import { createBlockSampler, selectByFraction } from '../textures/masonry';
import { sampleFractalNoise, sampleNoise } from '../textures/noise';
import type { Texel } from '../textures/recipe';

const PAVER_COLORS = ['#C5BBAC', '#BEB4A5', '#C9C0B2', '#BCB3A6', '#C3B9A9'].map(parseLinearColor);
const JOINT = { start: 0.06, end: 0.28, brightness: 0.62, depthIn: 0.06 };
const MOTTLE = { columnCount: 9, rowCount: 13, octaveCount: 6, contrast: 0.13, reliefIn: 0.04 };
const CLEFT = { start: 0.1, end: 0.16, stepHeightIn: 0.015 };
const GRIT = { columnCount: 300, rowCount: 300, seed: 1, contrast: 0.04, edgeRoughnessIn: 0.04 };

const sampleBlock = createBlockSampler({
  tileIn: PAVER_TILE_IN,
  courseHeightsIn: [24, 16, 16, 24, 16, 24],
  blockLengthsIn: [16, 24, 24, 36],
});

export function samplePavers(uv: Uv): Texel {
  const { seed, tone, edgeDistanceIn } = sampleBlock(uv);
  const mottle = sampleFractalNoise(uv, { ...MOTTLE, seed });
  const grit = sampleNoise(uv, GRIT);
  const face = applyRamp(edgeDistanceIn + GRIT.edgeRoughnessIn * grit, JOINT);
  const brightness = (1 + MOTTLE.contrast * mottle + GRIT.contrast * grit) * lerp(JOINT.brightness, 1, face);
  return {
    color: scaleVector(selectByFraction(PAVER_COLORS, tone), brightness),
    heightIn: JOINT.depthIn * face + MOTTLE.reliefIn * mottle + CLEFT.stepHeightIn * applyRamp(mottle, CLEFT),
  };
}
