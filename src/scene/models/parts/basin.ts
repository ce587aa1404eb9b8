import { addBox } from '../../mesh/box';
import type { MeshBuilder } from '../../mesh/builder';
import { addCylinder, addLathe } from '../../mesh/lathe';
import { movePoint, UP_AXIS, type Vector3 } from '../../mesh/vector';
import { addTopInlay, INLAY_OFFSET_IN } from './inlay';
import { insetDeck, listBorderStrips, type Deck } from './spacing';

export const RIM_HEIGHT_IN = 0.2;

const CORNER_RADIUS_IN = 2;
const BORDER_WIDTH_IN = 0.7;
const WALL_TOP = { radiusIn: 0.95, heightIn: -0.2 };
const RIM_PROFILE = [
  { radiusIn: CORNER_RADIUS_IN, heightIn: 0.12 },
  { radiusIn: 1.2, heightIn: 0.12 },
  { radiusIn: 1, heightIn: 0 },
  WALL_TOP,
];
const FLOOR_FILLET = [
  { radiusIn: 0.8, heightIn: 0.9 },
  { radiusIn: 0.55, heightIn: 0.25 },
  { radiusIn: 0, heightIn: 0 },
];
const OUTER_WALL_RADIUS_IN = 1.2;
const DRAIN_FLANGE = { radiusIn: 1.6, heightIn: 0.12 };
const DRAIN_HOLE = { radiusIn: 1, heightIn: 0.2 };

/** Adds a rim that covers `area`, around a bowl that reaches `depthIn` below it. */
export function addBasin(mesh: MeshBuilder, area: Deck, depthIn: number): void {
  const floor = insetDeck(area, CORNER_RADIUS_IN);
  const origin: Vector3 = [(area.left + area.right) / 2, area.top, (area.back + area.front) / 2];
  const revolution = { origin, stretch: { widthIn: floor.right - floor.left, depthIn: floor.front - floor.back } };
  const innerWall = [WALL_TOP, ...FLOOR_FILLET.map(point => ({ ...point, heightIn: point.heightIn - depthIn }))];
  const outerWall = [-depthIn, 0].map(heightIn => ({ radiusIn: OUTER_WALL_RADIUS_IN, heightIn }));
  const drainOrigin = movePoint(origin, UP_AXIS, -depthIn);

  addLathe(mesh, 'steel', { ...revolution, profile: RIM_PROFILE });
  addLathe(mesh, 'darkSteel', { ...revolution, profile: innerWall });
  addLathe(mesh, 'darkSteel', { ...revolution, profile: outerWall });
  addTopInlay(mesh, 'darkSteel', { ...floor, top: area.top - depthIn - INLAY_OFFSET_IN });
  addCylinder(mesh, 'chrome', { ...DRAIN_FLANGE, origin: drainOrigin });
  addCylinder(mesh, 'cavity', { ...DRAIN_HOLE, origin: drainOrigin });

  // The border squares off the rounded rim, so that it covers the corners of the cut-out.
  for (const strip of listBorderStrips(area, BORDER_WIDTH_IN)) {
    addBox(mesh, 'steel', { ...strip, bottom: area.top, top: area.top + RIM_HEIGHT_IN });
  }
}
