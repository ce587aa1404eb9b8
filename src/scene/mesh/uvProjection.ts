import { ATLAS_COLUMN_COUNT, ATLAS_REPEAT_IN, SWATCHES, type Swatch, type SwatchId } from './swatches';
import { FINISH_TILE_IN } from './textureScale';
import { computeDotProduct, UP_AXIS, type Vector2, type Vector3 } from './vector';

export type ProjectUv = (position: Vector3, normal: Vector3) => Vector2;

const SWATCH_IDS = Object.keys(SWATCHES);

// Each direction spans two axes, so that the grain continues from a front face onto the faces beside it.
const ACROSS_VERTICAL_GRAIN: Vector3 = [1, 0, 1];
const ACROSS_HORIZONTAL_GRAIN: Vector3 = [0, 1, -1];

function getAtlasDirection(swatch: Swatch): Vector3 {
  if (swatch.emissiveHex) {
    return UP_AXIS;
  }
  return swatch.hasVerticalGrain ? ACROSS_VERTICAL_GRAIN : ACROSS_HORIZONTAL_GRAIN;
}

export function createAtlasProjection(swatchId: SwatchId): ProjectUv {
  const columnCenter = (SWATCH_IDS.indexOf(swatchId) + 0.5) / ATLAS_COLUMN_COUNT;
  const direction = getAtlasDirection(SWATCHES[swatchId]);
  return position => [columnCenter, computeDotProduct(position, direction) / ATLAS_REPEAT_IN];
}

/** Projects a tiled finish along `normal`, which must be axis-aligned. */
export function projectFinishUv(position: Vector3, normal: Vector3): Vector2 {
  const horizontalIn = normal[0] === 0 ? position[0] : position[2];
  const verticalIn = normal[1] === 0 ? position[1] : -position[2];
  return [horizontalIn / FINISH_TILE_IN, verticalIn / FINISH_TILE_IN];
}
