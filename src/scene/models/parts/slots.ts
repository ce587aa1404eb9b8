import { spanHeight } from '../../mesh/bounds';
import type { MeshBuilder } from '../../mesh/builder';
import type { Bounds } from '../../mesh/types';
import { addFrontInlay } from './inlay';
import { listDivisionCenters } from './spacing';

const OPEN_FRACTION = 0.5;

/** Fills `area` with horizontal ventilation slots. */
export function addVentSlots(mesh: MeshBuilder, area: Omit<Bounds, 'back'>, slotCount: number): void {
  const slotHeightIn = ((area.top - area.bottom) / slotCount) * OPEN_FRACTION;
  for (const centerY of listDivisionCenters(area.bottom, area.top, slotCount)) {
    addFrontInlay(mesh, 'cavity', { ...area, ...spanHeight(slotHeightIn, centerY) });
  }
}
