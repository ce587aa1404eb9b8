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
  selectSwatch(mesh, swatchId).addFlatFace(FRONT_AXIS, [
    [left, bottom, front],
    [right, bottom, front],
    [right, top, front],
    [left, top, front],
  ]);
}

/** Adds a flat rectangle on the horizontal surface at `top`. */
export function addTopInlay(mesh: MeshBuilder, swatchId: SwatchId, area: Omit<Bounds, 'bottom'>): void {
  const { left, right, back, front } = area;
  const top = area.top + INLAY_OFFSET_IN;
  selectSwatch(mesh, swatchId).addFlatFace(UP_AXIS, [
    [left, top, front],
    [right, top, front],
    [right, top, back],
    [left, top, back],
  ]);
}
