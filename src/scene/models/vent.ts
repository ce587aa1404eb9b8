import type { PlaceableProduct } from '@patiowright/core';
import type { MeshBuilder } from '../mesh/builder';
import { addExtrusion } from '../mesh/extrusion';
import { addFacePlate } from './parts/facePlate';
import { addFrontInlay, INLAY_OFFSET_IN } from './parts/inlay';
import { insetFrontArea } from './parts/spacing';

const FRAME_WIDTH_IN = 0.85;
const LOUVER = { nominalPitchIn: 1.1, coveredFraction: 0.6, projectionIn: 0.24 };

export function addVent(mesh: MeshBuilder, product: PlaceableProduct): void {
  const plate = addFacePlate(mesh, product);
  const opening = insetFrontArea(plate, FRAME_WIDTH_IN);
  const louverCount = Math.round((opening.top - opening.bottom) / LOUVER.nominalPitchIn);
  const pitchIn = (opening.top - opening.bottom) / louverCount;
  const back = plate.front + INLAY_OFFSET_IN;

  addFrontInlay(mesh, 'cavity', { ...opening, front: plate.front });
  for (let index = 0; index < louverCount; index++) {
    const top = opening.top - index * pitchIn;
    const bottom = top - pitchIn * LOUVER.coveredFraction;
    addExtrusion(mesh, 'steel', {
      axis: 'x',
      startIn: opening.left,
      endIn: opening.right,
      outline: [
        [back + LOUVER.projectionIn, bottom],
        [back, top],
        [back, bottom],
      ],
    });
  }
}
