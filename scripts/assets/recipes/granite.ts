import { lerp } from '@patiowright/core';
import { lerpVectors } from '../../../src/scene/mesh/vector';
import { parseLinearColor } from '../color';
import type { Uv } from '../pixels';
import { applyRamp } from '../ramp';
import { sampleFractalNoise, sampleVoronoi, shearUv } from '../textures/noise';
import type { Texel } from '../textures/recipe';

const BLACK = {
  matrixColor: parseLinearColor('#1F2021'),
  crystalColor: parseLinearColor('#858787'),
  bandSeed: 1,
  minCrystalDensity: 0.3,
  haze: 0.035,
  crystalLayers: [
    { cellCount: 170, seed: 2, rarity: 7, strength: 0.55 },
    { cellCount: 340, seed: 3, rarity: 5, strength: 0.35 },
  ],
};
const IVORY = {
  matrixColor: parseLinearColor('#E6DECD'),
  bandSeed: 11,
  feldspar: { cellCount: 130, seed: 12, color: parseLinearColor('#B39A76'), rarity: 2, minDensity: 0.25 },
  mica: { cellCount: 260, seed: 13, color: parseLinearColor('#463C35'), minCoverage: 0.02, maxCoverage: 0.11, opacity: 0.8 },
};

/** Returns the density, from 0 to 1, of the diagonal bands in which crystals cluster. */
function sampleBandDensity(uv: Uv, seed: number): number {
  const bands = sampleFractalNoise(shearUv(uv), { columnCount: 3, rowCount: 6, seed, octaveCount: 5 });
  return applyRamp(bands, { start: -0.5, end: 0.85 });
}

export function sampleBlackGranite(uv: Uv): Texel {
  const density = sampleBandDensity(uv, BLACK.bandSeed);
  const crystals = BLACK.crystalLayers.reduce((sum, layer) => sum + sampleVoronoi(uv, layer) ** layer.rarity * layer.strength, 0);
  const crystalFraction = crystals * lerp(BLACK.minCrystalDensity, 1, density) + BLACK.haze * density;
  return { color: lerpVectors(BLACK.matrixColor, BLACK.crystalColor, crystalFraction), heightIn: 0 };
}

export function sampleIvoryGranite(uv: Uv): Texel {
  const { matrixColor, bandSeed, feldspar, mica } = IVORY;
  const density = sampleBandDensity(uv, bandSeed);
  const feldsparFraction = sampleVoronoi(uv, feldspar) ** feldspar.rarity * lerp(feldspar.minDensity, 1, density);
  const baseColor = lerpVectors(matrixColor, feldspar.color, feldsparFraction);
  const isMica = sampleVoronoi(uv, mica) < lerp(mica.minCoverage, mica.maxCoverage, density);
  return { color: isMica ? lerpVectors(baseColor, mica.color, mica.opacity) : baseColor, heightIn: 0 };
}
