import { selectSwatch, type MeshBuilder } from './builder';
import { computeProfileVertices } from './profile';
import { listSpokes, type Revolution } from './spokes';
import type { SwatchId } from './swatches';
import { movePoint, scaleVector, UP_AXIS, type Vector2, type Vector3 } from './vector';

/** `heightIn` is measured along the axis, from the origin. */
type ProfilePoint = { radiusIn: number; heightIn: number };

/** Reads each point as [radiusIn, heightIn]. */
export function toProfile(points: readonly Vector2[]): ProfilePoint[] {
  return points.map(point => ({ radiusIn: point[0], heightIn: point[1] }));
}

/** Revolves `profile`. A profile that rises along the axis faces outward; one that descends faces inward. */
export function addLathe(
  mesh: MeshBuilder,
  swatchId: SwatchId,
  shape: Revolution & { profile: readonly ProfilePoint[] },
): void {
  const { axis = UP_AXIS, profile } = shape;
  const writer = selectSwatch(mesh, swatchId);
  const spokes = listSpokes(shape);
  const profileVertices = computeProfileVertices(profile.map(point => [point.radiusIn, point.heightIn]));
  let previousRing: number[] = [];
  for (const { point, normal, isJoinedToPrevious } of profileVertices) {
    const radiusIn = point[0];
    const axialOffset = scaleVector(axis, point[1]);
    const axialNormal = scaleVector(axis, normal[1]);
    const ring = spokes.map(({ origin, direction }) => {
      const position: Vector3 = [
        origin[0] + axialOffset[0] + direction[0] * radiusIn,
        origin[1] + axialOffset[1] + direction[1] * radiusIn,
        origin[2] + axialOffset[2] + direction[2] * radiusIn,
      ];
      return writer.addVertex(position, movePoint(axialNormal, direction, normal[0]));
    });
    if (isJoinedToPrevious) {
      writer.joinRings(ring, previousRing);
    }
    previousRing = ring;
  }
}

/** Adds a cylinder that is open at its origin and capped at the opposite end. */
export function addCylinder(mesh: MeshBuilder, swatchId: SwatchId, shape: Revolution & ProfilePoint): void {
  const { radiusIn, heightIn } = shape;
  const profile = [
    { radiusIn, heightIn: 0 },
    { radiusIn, heightIn },
    { radiusIn: 0, heightIn },
  ];
  addLathe(mesh, swatchId, { ...shape, profile });
}
