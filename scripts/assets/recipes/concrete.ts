import { lerpVectors, scaleVector } from '../../../src/scene/mesh/vector';
import { parseLinearColor } from '../color';
import type { Uv } from '../pixels';
import { applyRamp } from '../ramp';
import { sampleFractalNoise, sampleNoise } from '../textures/noise';
import type { Texel } from '../textures/recipe';

const DARK_COLOR = parseLinearColor('#464849');
const LIGHT_COLOR = parseLinearColor('#57595A');
const MOTTLE = { columnCount: 4, rowCount: 4, seed: 31, octaveCount: 7 };
const PORES = { columnCount: 150, rowCount: 150, seed: 32, darkening: 0.5, depthIn: 0.02 };
const GRIT = { columnCount: 190, rowCount: 190, seed: 33, contrast: 0.12 };

export function sampleConcrete(uv: Uv): Texel {
  const mottle = applyRamp(sampleFractalNoise(uv, MOTTLE), { start: -1, end: 1 });
  const pore = applyRamp(sampleNoise(uv, PORES), { start: 0.72, end: 0.9 });
  const brightness = 1 - PORES.darkening * pore + GRIT.contrast * sampleNoise(uv, GRIT);
  return { color: scaleVector(lerpVectors(DARK_COLOR, LIGHT_COLOR, mottle), brightness), heightIn: -PORES.depthIn * pore };
}
