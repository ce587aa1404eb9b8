import { lerp } from '@patiowright/core';
import { FINISH_TILE_IN } from '../../../src/scene/mesh/textureScale';
import { lerpVectors, scaleVector } from '../../../src/scene/mesh/vector';
import type { LinearColor } from '../color';
import type { Uv } from '../pixels';
import { applyRamp } from '../ramp';
import { createBlockSampler, listEqualCourses } from '../textures/masonry';
import { sampleFractalNoise } from '../textures/noise';
import type { Texel } from '../textures/recipe';

const BRICK = { lengthIn: 8, heightIn: 2.67, minProjectionIn: 0.12, maxProjectionIn: 0.17, darkRarity: 1.8 };
const LIGHT_COLOR: LinearColor = [1.17, 1.16, 1.14];
const DARK_COLOR: LinearColor = [0.56, 0.57, 0.59];
const MORTAR_COLOR: LinearColor = [1.05, 0.96, 0.82];
const JOINT = { start: 0.13, end: 0.21 };
const MOTTLE = { columnCount: 14, rowCount: 20, octaveCount: 4, contrast: 0.24 };
const GRIT = { columnCount: 70, rowCount: 80, seed: 21, octaveCount: 3, contrast: 0.14, reliefIn: 0.02, edgeRoughnessIn: 0.04 };

const sampleBlock = createBlockSampler({
  tileIn: FINISH_TILE_IN,
  courseHeightsIn: listEqualCourses(FINISH_TILE_IN, BRICK.heightIn),
  blockLengthsIn: [BRICK.lengthIn],
  staggerIn: BRICK.lengthIn / 2,
});

export function sampleBrick(uv: Uv): Texel {
  const { seed, tone, relief, edgeDistanceIn } = sampleBlock(uv);
  const grit = sampleFractalNoise(uv, GRIT);
  const face = applyRamp(edgeDistanceIn + GRIT.edgeRoughnessIn * grit, JOINT);
  const brickColor = lerpVectors(LIGHT_COLOR, DARK_COLOR, tone ** BRICK.darkRarity);
  const brightness = 1 + GRIT.contrast * grit + MOTTLE.contrast * face * sampleFractalNoise(uv, { ...MOTTLE, seed });
  return {
    color: scaleVector(lerpVectors(MORTAR_COLOR, brickColor, face), brightness),
    heightIn: face * lerp(BRICK.minProjectionIn, BRICK.maxProjectionIn, relief) + GRIT.reliefIn * grit,
    tintWeight: face,
  };
}
