import type { MeshBuilder } from '../../mesh/builder';
import { addCylinder } from '../../mesh/lathe';
import { sampleArc } from '../../mesh/profile';
import { addTube } from '../../mesh/tube';
import { addVectors, type Vector3 } from '../../mesh/vector';

const VALVE_BODY = { radiusIn: 0.9, heightIn: 2.8, segmentCount: 12 };
const SPRAY_HEAD = { radiusIn: 0.62, heightIn: 2.2, segmentCount: 12 };
const NECK = { radiusIn: 0.48, riserHeightIn: 8.5, bendRadiusIn: 3.2 };
const BEND_ARC = { startDeg: 180, endDeg: 0, segmentCount: 10 };
const LEVER_RADIUS_IN = 0.25;

/** Relative to the base of the faucet. */
const LEVER_PATH: Vector3[] = [
  [0, 1.8, 0],
  [1.6, 2, 0],
  [3, 3.6, 0],
];

/** Adds a gooseneck faucet that stands at `origin` and reaches toward +z. */
export function addFaucet(mesh: MeshBuilder, origin: Vector3): void {
  const { riserHeightIn, bendRadiusIn } = NECK;
  const bend = sampleArc({ ...BEND_ARC, center: [bendRadiusIn, riserHeightIn], radiiIn: [bendRadiusIn, bendRadiusIn] });
  const bendPath = bend.map(([offsetZ, offsetY]) => addVectors(origin, [0, offsetY, offsetZ]));
  const sprayHeadOrigin = addVectors(origin, [0, riserHeightIn - SPRAY_HEAD.heightIn, 2 * bendRadiusIn]);
  addCylinder(mesh, 'chrome', { ...VALVE_BODY, origin });
  addTube(mesh, 'chrome', { radiusIn: NECK.radiusIn, path: [origin, ...bendPath] });
  addCylinder(mesh, 'chrome', { ...SPRAY_HEAD, origin: sprayHeadOrigin });
  addTube(mesh, 'chrome', { radiusIn: LEVER_RADIUS_IN, path: LEVER_PATH.map(offset => addVectors(origin, offset)) });
}
