import { spanWidth } from '../../mesh/bounds';
import type { MeshBuilder } from '../../mesh/builder';
import { addLathe } from '../../mesh/lathe';
import type { SwatchId } from '../../mesh/swatches';
import { FRONT_AXIS, type Vector3 } from '../../mesh/vector';
import { addFrontInlay } from './inlay';

export const KNOB_DEPTH_IN = 1.3;

const BEZEL_PROFILE = [
  { radiusIn: 1.35, heightIn: 0 },
  { radiusIn: 0.95, heightIn: 0.25 },
];
const GRIP_PROFILE = [
  { radiusIn: 1, heightIn: 0.2 },
  { radiusIn: 0.92, heightIn: 1.12 },
  { radiusIn: 0.78, heightIn: 1.27 },
  { radiusIn: 0, heightIn: KNOB_DEPTH_IN },
];
const POINTER = { widthIn: 0.16, startIn: 0.15, endIn: 0.75 };

/** Adds a control knob to a vertical panel. */
export function addKnob(mesh: MeshBuilder, origin: Vector3, bezelSwatchId: SwatchId): void {
  const [centerX, centerY, panelFront] = origin;
  addLathe(mesh, bezelSwatchId, { origin, axis: FRONT_AXIS, profile: BEZEL_PROFILE });
  addLathe(mesh, 'chrome', { origin, axis: FRONT_AXIS, profile: GRIP_PROFILE });
  addFrontInlay(mesh, 'redEnamel', {
    ...spanWidth(POINTER.widthIn, centerX),
    bottom: centerY + POINTER.startIn,
    top: centerY + POINTER.endIn,
    front: panelFront + KNOB_DEPTH_IN,
  });
}

/** Adds a control knob to a horizontal panel. */
export function addUprightKnob(mesh: MeshBuilder, origin: Vector3): void {
  addLathe(mesh, 'matteBlack', { origin, profile: BEZEL_PROFILE });
  addLathe(mesh, 'chrome', { origin, profile: GRIP_PROFILE });
}
