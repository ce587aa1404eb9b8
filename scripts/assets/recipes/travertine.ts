import { lerp } from '@patiowright/core';
import { FINISH_TILE_IN } from '../../../src/scene/mesh/textureScale';
import { lerpVectors, scaleVector } from '../../../src/scene/mesh/vector';
import { parseLinearColor } from '../color';
import type { Uv } from '../pixels';
import { applyRamp } from '../ramp';
import { createBlockSampler, listEqualCourses } from '../textures/masonry';
import { sampleFractalNoise, sampleNoise } from '../textures/noise';
import type { Texel } from '../textures/recipe';

const DARK_COLOR = parseLinearColor('#C2B093');
const LIGHT_COLOR = parseLinearColor('#DBCFBA');
const TILE_SIZE_IN = 12;
const JOINT = { start: 0.08, end: 0.2, brightness: 0.55, depthIn: 0.05 };
const BANDS = { columnCount: 8, rowCount: 13, octaveCount: 6 };
const PORES = { columnCount: 90, rowCount: 150, bandSuppression: 0.25, darkening: 0.4, depthIn: 0.02 };

const sampleBlock = createBlockSampler({
  tileIn: FINISH_TILE_IN,
  courseHeightsIn: listEqualCourses(FINISH_TILE_IN, TILE_SIZE_IN),
  blockLengthsIn: [TILE_SIZE_IN],
  staggerIn: 0,
});

export function sampleTravertine(uv: Uv): Texel {
  const { seed, tone, edgeDistanceIn } = sampleBlock(uv);
  const face = applyRamp(edgeDistanceIn, JOINT);
  const bands = applyRamp(sampleFractalNoise(uv, { ...BANDS, seed }) + tone, { start: -0.5, end: 1.5 });
  const pore = applyRamp(sampleNoise(uv, { ...PORES, seed }) - PORES.bandSuppression * bands, { start: 0.5, end: 0.8 });
  const brightness = (1 - PORES.darkening * pore) * lerp(JOINT.brightness, 1, face);
  return {
    color: scaleVector(lerpVectors(DARK_COLOR, LIGHT_COLOR, bands), brightness),
    heightIn: JOINT.depthIn * face - PORES.depthIn * pore,
  };
}
