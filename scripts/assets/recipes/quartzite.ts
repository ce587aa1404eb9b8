import { lerpVectors } from '../../../src/scene/mesh/vector';
import { parseLinearColor } from '../color';
import type { Uv } from '../pixels';
import { applyRamp } from '../ramp';
import { sampleFractalNoise, sampleNoise } from '../textures/noise';
import type { Texel } from '../textures/recipe';

const STONE_COLOR = parseLinearColor('#E6E6E5');
const VEIN_COLOR = parseLinearColor('#6F6F70');

/** A family of parallel veins, which cross one tile `uCount` times along u and `vCount` times along v. */
const PRIMARY_VEINS = {
  uCount: 1,
  vCount: 2,
  warp: { columnCount: 2, rowCount: 2, seed: 21, octaveCount: 7, strength: 0.42 },
  strokes: [{ width: 0.06, opacity: 0.6 }, { width: 0.4, opacity: 0.22 }],
};
const SECONDARY_VEINS = {
  uCount: 3,
  vCount: 2,
  warp: { columnCount: 3, rowCount: 3, seed: 23, octaveCount: 6, strength: 0.8 },
  strokes: [{ width: 0.06, opacity: 0.26 }],
};

function sampleVeins(uv: Uv, { uCount, vCount, warp, strokes }: typeof PRIMARY_VEINS): number {
  const phase = uCount * uv.u + vCount * uv.v + warp.strength * sampleFractalNoise(uv, warp);
  const distance = Math.abs(Math.sin(Math.PI * phase));
  return strokes.reduce((sum, { width, opacity }) => sum + opacity * Math.exp(-distance / width), 0);
}

export function sampleQuartzite(uv: Uv): Texel {
  const primaryStrength = applyRamp(sampleNoise(uv, { columnCount: 3, rowCount: 3, seed: 22 }), { start: -0.6, end: 0.5 });
  const veinOpacity = primaryStrength * sampleVeins(uv, PRIMARY_VEINS) + sampleVeins(uv, SECONDARY_VEINS);
  return { color: lerpVectors(STONE_COLOR, VEIN_COLOR, Math.min(1, veinOpacity)), heightIn: 0 };
}
