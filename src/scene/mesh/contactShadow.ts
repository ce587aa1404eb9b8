import { selectMaterial, type MeshBuilder } from './builder';
import { listSpokes } from './spokes';
import type { Bounds } from './types';
import { movePoint, UP_AXIS } from './vector';

/** Distance between a decal and its surface, which prevents z-fighting. */
export const DECAL_OFFSET_IN = 0.04;

type ContactShadow = Omit<Bounds, 'top'> & {
  /** Alpha over the footprint, and up to `spreadIn` outside it. */
  opacity: number;
  spreadIn?: number;
  /** Further distance over which the alpha falls to 0. */
  falloffIn: number;
};

/** Adds a horizontal decal at height `bottom`. Its u is the fraction of the falloff and its v is the opacity. */
export function addContactShadow(mesh: MeshBuilder, shadow: ContactShadow): void {
  const { left, right, bottom, back, front, opacity, spreadIn = 0, falloffIn } = shadow;
  const writer = selectMaterial(mesh, 'contactShadow');
  const spokes = listSpokes({
    origin: [(left + right) / 2, bottom + DECAL_OFFSET_IN, (back + front) / 2],
    stretch: { widthIn: right - left, depthIn: front - back },
  });
  const addRing = (radiusIn: number, falloffFraction: number) =>
    spokes.map(({ origin, direction }) =>
      writer.addVertex(movePoint(origin, direction, radiusIn), UP_AXIS, [falloffFraction, opacity]),
    );

  const innerRing = addRing(spreadIn, 0);
  writer.addFace(innerRing);
  writer.joinRings(innerRing, addRing(spreadIn + falloffIn, 1));
}
