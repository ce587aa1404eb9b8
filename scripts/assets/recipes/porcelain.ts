import { lerp } from '@patiowright/core';
import { FINISH_TILE_IN } from '../../../src/scene/mesh/textureScale';
import { createGray } from '../color';
import type { Uv } from '../pixels';
import { applyRamp } from '../ramp';
import { createBlockSampler, listEqualCourses } from '../textures/masonry';
import { sampleFractalNoise, shearUv } from '../textures/noise';
import type { Texel } from '../textures/recipe';

const PANEL = { lengthIn: 24, heightIn: 12, minBrightness: 0.95, maxBrightness: 1.05 };
const JOINT = { start: 0.03, end: 0.12, brightness: 0.5, depthIn: 0.05 };
const VEINING = { columnCount: 2, rowCount: 7, octaveCount: 6, contrast: 0.14 };

const sampleBlock = createBlockSampler({
  tileIn: FINISH_TILE_IN,
  courseHeightsIn: listEqualCourses(FINISH_TILE_IN, PANEL.heightIn),
  blockLengthsIn: [PANEL.lengthIn],
  staggerIn: PANEL.lengthIn / 2,
});

export function samplePorcelain(uv: Uv): Texel {
  const { seed, tone, edgeDistanceIn } = sampleBlock(uv);
  const face = applyRamp(edgeDistanceIn, JOINT);
  const veining = sampleFractalNoise(shearUv(uv), { ...VEINING, seed });
  const panelBrightness = lerp(PANEL.minBrightness, PANEL.maxBrightness, tone) + VEINING.contrast * veining;
  return { color: createGray(panelBrightness * lerp(JOINT.brightness, 1, face)), heightIn: JOINT.depthIn * face, tintWeight: 1 };
}
