import { getSectionPlacements, isTopMounted, type PlaceableProduct, type SectionSide } from '@patiowright/core';
import type { CameraPose, ScreenPoint } from '../camera/types';
import { pickSelection } from './picking';
import { getFacingSide } from './rays';
import { findSelectionGeometry } from './selectionGeometry';
import {
  createPlungeTrack,
  createProductTrack,
  matchTrack,
  projectTrackOffset,
  type Track,
  type TrackMatch,
} from './tracks';
import type { DragPosition, DragTarget, ViewContext } from './types';

export type Drag = {
  target: DragTarget;
  position: DragPosition;
  /** At most one for each section. */
  tracks: Track[];
  /** From the part's center to the finger, so that the part does not jump when the drag starts. */
  grabOffset: ScreenPoint;
};

/** Another section must be nearer by this many points, so that a part does not flicker between two at a corner. */
const SECTION_HYSTERESIS = 14;

/** Undefined when the design has no `target`. */
export function createDrag(context: ViewContext, target: DragTarget, touchPoint: ScreenPoint): Drag | undefined {
  const { spec, catalog, pose } = context;
  const geometry = findSelectionGeometry(target, spec, catalog);
  if (!geometry) {
    return undefined;
  }
  const { placement, box, itemGeometry } = geometry;
  const { section } = placement;
  const side = itemGeometry?.item.sideHint ?? 'front';
  const offsetIn = itemGeometry?.item.offsetIn ?? box.minX;
  const ownTrack = itemGeometry
    ? createProductTrack(itemGeometry.product, { placement, side, fuelType: spec.fuelType })
    : createPlungeTrack(placement, box);
  const productTracks = itemGeometry ? listProductTracks(context, itemGeometry.product, side) : [];
  const center = projectTrackOffset(pose, ownTrack, offsetIn);
  return {
    target,
    position: { sectionId: section.id, offsetIn, side },
    tracks: [ownTrack, ...productTracks.filter(track => track.placement.section !== section)],
    grabOffset: { x: touchPoint.x - center.x, y: touchPoint.y - center.y },
  };
}

export function getDragPosition(pose: CameraPose, drag: Drag, touchPoint: ScreenPoint): DragPosition {
  const center = { x: touchPoint.x - drag.grabOffset.x, y: touchPoint.y - drag.grabOffset.y };
  const matches = drag.tracks.map(track => {
    const { position, distance } = matchTrack(pose, track, center);
    return {
      position,
      distance: position.sectionId === drag.position.sectionId ? distance : distance + SECTION_HYSTERESIS,
    };
  });
  return getNearestPosition(matches);
}

/** The position that centers `product` under `screenPoint`, or null when the kitchen is not there. */
export function findDropPosition(
  context: ViewContext,
  product: PlaceableProduct,
  screenPoint: ScreenPoint,
): DragPosition | null {
  if (!pickSelection(context, screenPoint)) {
    return null;
  }
  const tracks = listProductTracks(context, product, 'front');
  return getNearestPosition(tracks.map(track => matchTrack(context.pose, track, screenPoint)));
}

/** A top-mounted product keeps `currentSide`; any other goes on the side that faces the camera. */
function listProductTracks({ spec, pose }: ViewContext, product: PlaceableProduct, currentSide: SectionSide): Track[] {
  return getSectionPlacements(spec).map(placement => {
    const side = isTopMounted(product) ? currentSide : getFacingSide(pose, placement);
    return createProductTrack(product, { placement, side, fuelType: spec.fuelType });
  });
}

function getNearestPosition(matches: TrackMatch[]): DragPosition {
  return matches.reduce((nearest, match) => (match.distance < nearest.distance ? match : nearest)).position;
}
