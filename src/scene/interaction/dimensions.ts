import {
  getRearFaceZ,
  measureEndDistances,
  measureItemDistances,
  toPlanPoint,
  type Distance,
  type NeighborDistance,
  type Point3,
} from '@patiowright/core';
import { getScreenDistance, projectPoint } from '../camera/projection';
import type { ScreenPoint } from '../camera/types';
import { getFacingSide } from './rays';
import { findSelectionGeometry } from './selectionGeometry';
import type { DragTarget, ViewContext } from './types';

export type Polyline = ScreenPoint[];

/** `extensions` join the ends of `line` to the edges that it measures. */
export type Dimension = {
  id: string;
  lengthIn: number;
  line: Polyline;
  extensions: Polyline[];
  labelCenter: ScreenPoint;
};

type Direction = 'left' | 'right';

/** The side of a section that faces the camera, in section coordinates. */
type Face = { project: (point: Point3) => ScreenPoint; z: number; groundLineZ: number; targetBottomY: number };

// In points, so that the labels stay clear of the dragged part and of each other at any zoom.
const GROUND_LINE_DISTANCE = 30;
const MIN_LABEL_DISTANCE = 20;
/** Limits the label's distance on a side that is seen edge-on. */
const MIN_POINTS_PER_INCH = 0.3;

/** The distances from `target` to the ends of its section, drawn on the ground, and to its neighbors, on the side. */
export function listDimensions({ spec, catalog, pose }: ViewContext, target: DragTarget): Dimension[] {
  const geometry = findSelectionGeometry(target, spec, catalog);
  if (!geometry) {
    return [];
  }
  const { placement, box } = geometry;
  const isFront = getFacingSide(pose, placement) === 'front';
  const faceZ = isFront ? 0 : getRearFaceZ(placement.section);
  const groundLineDistanceIn = (GROUND_LINE_DISTANCE * pose.distanceIn) / pose.focalLength;
  const face: Face = {
    project: point => projectPoint(pose, toPlanPoint(placement, point)),
    z: faceZ,
    groundLineZ: isFront ? faceZ + groundLineDistanceIn : faceZ - groundLineDistanceIn,
    targetBottomY: box.minY,
  };

  const itemDistances = target.kind === 'item' ? measureItemDistances(spec, target.itemId, catalog) : undefined;
  const { leftEnd, rightEnd } = itemDistances ?? measureEndDistances(box, placement.section.widthIn);
  return [
    createEndDimension(leftEnd, 'left', face),
    createEndDimension(rightEnd, 'right', face),
    itemDistances?.leftNeighbor && createNeighborDimension(itemDistances.leftNeighbor, 'left', face),
    itemDistances?.rightNeighbor && createNeighborDimension(itemDistances.rightNeighbor, 'right', face),
  ].filter(dimension => dimension !== undefined);
}

function createEndDimension(distance: Distance, direction: Direction, face: Face): Dimension {
  const projectLinePoint = (x: number) => face.project({ x, y: 0, z: face.groundLineZ });
  const projectFacePoint = (x: number, y: number) => face.project({ x, y, z: face.z });
  const [targetX, endX] = listEdges(distance, direction);
  return {
    id: `${direction}End`,
    ...createLabeledLine(distance, direction, projectLinePoint),
    extensions: [
      [projectFacePoint(targetX, face.targetBottomY), projectFacePoint(targetX, 0), projectLinePoint(targetX)],
      [projectFacePoint(endX, 0), projectLinePoint(endX)],
    ],
  };
}

function createNeighborDimension(distance: NeighborDistance, direction: Direction, face: Face): Dimension {
  const projectLinePoint = (x: number) => face.project({ x, y: distance.y, z: face.z });
  return { id: `${direction}Neighbor`, ...createLabeledLine(distance, direction, projectLinePoint), extensions: [] };
}

/** The x at the dragged part, followed by the x at the other end of `distance`. */
function listEdges({ minX, maxX }: Distance, direction: Direction): [number, number] {
  return direction === 'left' ? [maxX, minX] : [minX, maxX];
}

function createLabeledLine(
  distance: Distance,
  direction: Direction,
  projectLinePoint: (x: number) => ScreenPoint,
): Pick<Dimension, 'lengthIn' | 'line' | 'labelCenter'> {
  const [targetX, otherX] = listEdges(distance, direction);
  const pointsPerInch = getScreenDistance(projectLinePoint(targetX), projectLinePoint(targetX + 1));
  const labelDistanceIn = Math.max(
    distance.lengthIn / 2,
    MIN_LABEL_DISTANCE / Math.max(pointsPerInch, MIN_POINTS_PER_INCH),
  );
  return {
    lengthIn: distance.lengthIn,
    line: [projectLinePoint(targetX), projectLinePoint(otherX)],
    labelCenter: projectLinePoint(direction === 'left' ? targetX - labelDistanceIn : targetX + labelDistanceIn),
  };
}
