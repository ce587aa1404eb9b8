import { selectSwatch, type MeshBuilder } from '../../mesh/builder';
import type { SwatchId } from '../../mesh/swatches';
import type { Bounds } from '../../mesh/types';
import { FRONT_AXIS, UP_AXIS } from '../../mesh/vector';

/** Distance between an inlay and its surface, which a 16-bit depth buffer still resolves. */
export const INLAY_OFFSET_IN = 0.07;

/** Adds a flat rectangle, such as a slot or a label, on the vertical surface at `front`. */
export function addFrontInlay(mesh: MeshBuilder, swatchId: SwatchId, area: Omit<Bounds, 'back'>): void {
  const { left, right, bottom, top } = area;
  const front = area.front + INLAY_OFFSET_IN;
  const writer = selectSwatch(mesh, swatchId);
  writer.addFace([
    writer.addVertex([left, bottom, front], FRONT_AXIS),
    writer.addVertex([right, bottom, front], FRONT_AXIS),
    writer.addVertex([right, top, front], FRONT_AXIS),
    writer.addVertex([left, top, front], FRONT_AXIS),
  ]);
}

/** Adds a flat rectangle on the horizontal surface at `top`. */
export function addTopInlay(mesh: MeshBuilder, swatchId: SwatchId, area: Omit<Bounds, 'bottom'>): void {
  const { left, right, back, front } = area;
  const top = area.top + INLAY_OFFSET_IN;
  const writer = selectSwatch(mesh, swatchId);
  writer.addFace([
    writer.addVertex([left, top, front], UP_AXIS),
    writer.addVertex([right, top, front], UP_AXIS),
    writer.addVertex([right, top, back], UP_AXIS),
    writer.addVertex([left, top, back], UP_AXIS),
  ]);
}
