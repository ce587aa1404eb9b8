import { lerpVectors, scaleVector } from '../../../src/scene/mesh/vector';
import { parseLinearColor } from '../color';
import type { Uv } from '../pixels';
import { applyRamp } from '../ramp';
import { sampleFractalNoise, sampleNoise } from '../textures/noise';
import type { Texel } from '../textures/recipe';

const DARK_COLOR = parseLinearColor('#606970');
const LIGHT_COLOR = parseLinearColor('#71797F');
const LAYERS = { columnCount: 3, rowCount: 5, seed: 41, octaveCount: 6 };
const CLEFTS = { levels: [-0.3, 0.05, 0.4], edgeWidth: 0.04, contrast: 0.05, stepHeightIn: 0.04 };
const RUST = { columnCount: 2, rowCount: 3, seed: 42, octaveCount: 5, color: parseLinearColor('#7E776A'), opacity: 0.35 };
const GRIT = { columnCount: 170, rowCount: 170, seed: 43, contrast: 0.17 };

export function sampleBluestone(uv: Uv): Texel {
  const layers = sampleFractalNoise(uv, LAYERS);
  const stepCount = CLEFTS.levels.reduce((sum, start) => sum + applyRamp(layers, { start, end: start + CLEFTS.edgeWidth }), 0);
  const rust = applyRamp(sampleFractalNoise(uv, RUST), { start: 0.1, end: 0.9 });
  const stoneColor = lerpVectors(DARK_COLOR, LIGHT_COLOR, applyRamp(layers, { start: -0.9, end: 0.9 }));
  const brightness = 1 + CLEFTS.contrast * stepCount + GRIT.contrast * sampleNoise(uv, GRIT);
  return {
    color: scaleVector(lerpVectors(stoneColor, RUST.color, RUST.opacity * rust), brightness),
    heightIn: CLEFTS.stepHeightIn * stepCount,
  };
}
