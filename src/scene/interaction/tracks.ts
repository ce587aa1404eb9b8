import {
  clamp,
  getItemGeometry,
  getItemOffsetLimits,
  getSpanWidthIn,
  getUsableSpan,
  isTopMounted,
  toPlanPoint,
  type Box,
  type FuelType,
  type LengthLimits,
  type PlaceableProduct,
  type Point3,
  type SectionPlacement,
  type SectionSide,
} from '@patiowright/core';
import { getScreenDistance, projectPoint } from '../camera/projection';
import type { CameraPose, ScreenPoint } from '../camera/types';
import { getBoxCenter } from '../kitchen/boxes';
import { castSectionRay, getNearestX } from './rays';
import type { DragPosition } from './types';

/** The line along which the visible center of a dragged part moves on one side of one section. */
export type Track = {
  placement: SectionPlacement;
  side: SectionSide;
  /** The center at offset 0, in section coordinates. */
  origin: Point3;
  limits: LengthLimits;
};

/** `distance` is on the screen, from the requested point to the part's center at `position`. */
export type TrackMatch = { position: DragPosition; distance: number };

type ProductMount = { placement: SectionPlacement; side: SectionSide; fuelType: FuelType };

export function createProductTrack(product: PlaceableProduct, { placement, side, fuelType }: ProductMount): Track {
  const { section } = placement;
  const item = { id: product.sku, productSku: product.sku, offsetIn: 0, sideHint: side };
  const { bodyBox, mountPoint } = getItemGeometry(item, product, { section, fuelType });
  const center = getBoxCenter(bodyBox);
  const origin = isTopMounted(product) ? { ...center, y: section.heightIn } : { ...center, z: mountPoint.z };
  return { placement, side, origin, limits: getItemOffsetLimits(section, product) };
}

export function createPlungeTrack(placement: SectionPlacement, plungeBox: Box): Track {
  const widthIn = getSpanWidthIn(plungeBox);
  const { minX, maxX } = getUsableSpan(placement.section);
  const origin = { ...getBoxCenter(plungeBox), x: widthIn / 2 };
  return { placement, side: 'front', origin, limits: { minIn: minX, maxIn: maxX - widthIn } };
}

export function projectTrackOffset(pose: CameraPose, { placement, origin }: Track, offsetIn: number): ScreenPoint {
  return projectPoint(pose, toPlanPoint(placement, { ...origin, x: origin.x + offsetIn }));
}

/** Finds the whole-inch offset on `track` that is nearest `screenPoint`. */
export function matchTrack(pose: CameraPose, track: Track, screenPoint: ScreenPoint): TrackMatch {
  const { placement, side, origin, limits } = track;
  const nearestX = getNearestX(castSectionRay(pose, screenPoint, placement), origin);
  // maxIn is below minIn when the product is wider than the section.
  const offsetIn = clamp(Math.round(nearestX - origin.x), limits.minIn, Math.max(limits.minIn, limits.maxIn));
  return {
    position: { sectionId: placement.section.id, offsetIn, side },
    distance: getScreenDistance(projectTrackOffset(pose, track, offsetIn), screenPoint),
  };
}
