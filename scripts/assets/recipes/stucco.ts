import { createGray } from '../color';
import type { Uv } from '../pixels';
import { applyRamp } from '../ramp';
import { sampleFractalNoise, sampleNoise } from '../textures/noise';
import type { Texel } from '../textures/recipe';

const TROWEL_MARKS = { columnCount: 22, rowCount: 28, seed: 11, octaveCount: 3, contrast: 0.03, reliefIn: 0.04 };
const GRIT = { columnCount: 170, rowCount: 170, seed: 12, contrast: 0.05, reliefIn: 0.016 };
const MOTTLE = { columnCount: 4, rowCount: 4, seed: 13, octaveCount: 4, contrast: 0.05 };

export function sampleStucco(uv: Uv): Texel {
  const trowelMark = applyRamp(sampleFractalNoise(uv, TROWEL_MARKS), { start: -0.1, end: 0.25 });
  const grit = sampleNoise(uv, GRIT);
  const mottle = sampleFractalNoise(uv, MOTTLE);
  return {
    color: createGray(1 + MOTTLE.contrast * mottle + TROWEL_MARKS.contrast * trowelMark + GRIT.contrast * grit),
    heightIn: TROWEL_MARKS.reliefIn * trowelMark + GRIT.reliefIn * grit,
    tintWeight: 1,
  };
}
