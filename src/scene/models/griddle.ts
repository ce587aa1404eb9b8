import { clamp, hasHood, type PlaceableProduct } from '@patiowright/core';
import { addBox } from '../mesh/box';
import type { MeshBuilder } from '../mesh/builder';
import { addExtrusion } from '../mesh/extrusion';
import type { Bounds } from '../mesh/types';
import type { Vector2 } from '../mesh/vector';
import { addBarHandle } from './parts/barHandle';
import { addChassis, addGasControls } from './parts/chassis';
import { addTopInlay } from './parts/inlay';
import { insetDeck, type Deck } from './parts/spacing';

const PLATE = { marginIn: 1, thicknessIn: 0.6 };
const GREASE_TROUGH = { depthIn: 1.6, lipIn: 0.5 };
const SPLASH_GUARD = { thicknessIn: 0.3, minHeightIn: 1.2, maxHeightIn: 4.5, taperLengthIn: 5 };
const LID = { setbackIn: 2.2, bevelIn: 1.3, endCapThicknessIn: 0.7, endCapProjectionIn: 0.15 };
const LID_HANDLE = { marginIn: 4, standoffIn: 2, radiusIn: 0.55 };

function addCookingPlate(mesh: MeshBuilder, deck: Deck): Bounds {
  const area = insetDeck(deck, PLATE.marginIn);
  const troughBack = area.front - GREASE_TROUGH.depthIn;
  const plate = {
    ...area,
    bottom: deck.top,
    top: deck.top + PLATE.thicknessIn,
    front: troughBack - GREASE_TROUGH.lipIn,
  };
  addBox(mesh, 'castIron', plate);
  addTopInlay(mesh, 'cavity', { ...area, back: troughBack });
  return plate;
}

function addSplashGuards(mesh: MeshBuilder, plate: Bounds, productHeightIn: number): void {
  const { left, right, bottom, front } = plate;
  const { thicknessIn, minHeightIn, maxHeightIn, taperLengthIn } = SPLASH_GUARD;
  const top = clamp(productHeightIn, plate.top + minHeightIn, plate.top + maxHeightIn);
  const back = plate.back - thicknessIn;
  const outline: Vector2[] = [
    [front, bottom],
    [front, plate.top],
    [front - taperLengthIn, top],
    [back, top],
    [back, bottom],
  ];
  addBox(mesh, 'steel', { ...plate, top, back, front: plate.back });
  addExtrusion(mesh, 'steel', { axis: 'x', startIn: left - thicknessIn, endIn: left, outline });
  addExtrusion(mesh, 'steel', { axis: 'x', startIn: right, endIn: right + thicknessIn, outline });
}

function createLidOutline(lid: Bounds, insetIn: number): Vector2[] {
  const { back, front } = insetDeck(lid, insetIn);
  const top = lid.top - insetIn;
  return [
    [front, lid.bottom],
    [front, top - LID.bevelIn],
    [front - LID.bevelIn, top],
    [back, top],
    [back, lid.bottom],
  ];
}

/** The closed lid is set back, so that the edge of the cooking plate shows. */
function addLid(mesh: MeshBuilder, plate: Bounds, productHeightIn: number): void {
  const { left, right } = plate;
  const lid = { ...plate, top: productHeightIn, front: plate.front - LID.setbackIn };
  const outline = createLidOutline(lid, 0);
  addExtrusion(mesh, 'steel', {
    axis: 'x',
    startIn: left,
    endIn: right,
    outline: createLidOutline(lid, LID.endCapProjectionIn),
  });
  addExtrusion(mesh, 'castIron', { axis: 'x', startIn: left - LID.endCapThicknessIn, endIn: left, outline });
  addExtrusion(mesh, 'castIron', { axis: 'x', startIn: right, endIn: right + LID.endCapThicknessIn, outline });

  const handleY = (plate.top + lid.top) / 2;
  const handleZ = lid.front - LID.endCapProjectionIn;
  addBarHandle(mesh, {
    ...LID_HANDLE,
    start: [left + LID_HANDLE.marginIn, handleY, handleZ],
    end: [right - LID_HANDLE.marginIn, handleY, handleZ],
  });
}

export function addGriddle(mesh: MeshBuilder, product: PlaceableProduct): void {
  const { deck, panel } = addChassis(mesh, product);
  addGasControls(mesh, product, panel);
  const plate = addCookingPlate(mesh, deck);
  if (hasHood(product)) {
    addLid(mesh, plate, product.heightIn);
  } else {
    addSplashGuards(mesh, plate, product.heightIn);
  }
}
