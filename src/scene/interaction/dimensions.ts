import {
  getRearFaceZ,
  measureEndDistances,
  measureItemDistances,
  toPlanPoint,
  type Distance,
  type ItemDistances,
} from '@patiowright/core';
import { projectPoint } from '../camera/projection';
import type { ScreenPoint } from '../camera/types';
import { getFacingSide } from './rays';
import { findSelectionGeometry } from './selectionGeometry';
import type { DragTarget, ViewContext } from './types';

export type Segment = { start: ScreenPoint; end: ScreenPoint };

/** `extensions` join the ends of `line` to the edges that it measures. */
export type Dimension = { name: keyof ItemDistances; lengthIn: number; line: Segment; extensions: Segment[] };

/** In points, so that the labels of the end distances clear those of the neighbors at any zoom. */
const END_LINE_RISE = 44;

/** The distances from `target` to the ends of its section and to its neighbors, on the side that faces the camera. */
export function listDimensions({ spec, catalog, pose }: ViewContext, target: DragTarget): Dimension[] {
  const geometry = findSelectionGeometry(target, spec, catalog);
  if (!geometry) {
    return [];
  }
  const { placement, box } = geometry;
  const { section } = placement;
  const faceZ = getFacingSide(pose, placement) === 'front' ? 0 : getRearFaceZ(section);
  const projectDistance = ({ minX, maxX }: Distance, heightIn: number): Segment => ({
    start: projectPoint(pose, toPlanPoint(placement, { x: minX, y: heightIn, z: faceZ })),
    end: projectPoint(pose, toPlanPoint(placement, { x: maxX, y: heightIn, z: faceZ })),
  });

  const itemDistances = target.kind === 'item' ? measureItemDistances(spec, target.itemId, catalog) : undefined;
  const endDistances = itemDistances ?? measureEndDistances(box, section.widthIn);
  const endDimensions = (['leftEnd', 'rightEnd'] as const).map(name => ({
    name,
    lengthIn: endDistances[name].lengthIn,
    ...raiseSegment(projectDistance(endDistances[name], section.heightIn)),
  }));
  const neighborDimensions = (['leftNeighbor', 'rightNeighbor'] as const).flatMap(name => {
    const distance = itemDistances?.[name];
    return distance
      ? { name, lengthIn: distance.lengthIn, line: projectDistance(distance, distance.y), extensions: [] }
      : [];
  });
  return [...endDimensions, ...neighborDimensions];
}

function raiseSegment(edge: Segment): Pick<Dimension, 'line' | 'extensions'> {
  const extensions = [edge.start, edge.end].map(start => ({ start, end: { x: start.x, y: start.y - END_LINE_RISE } }));
  return { line: { start: extensions[0].end, end: extensions[1].end }, extensions };
}
