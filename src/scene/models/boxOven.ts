import type { PlaceableProduct } from '@patiowright/core';
import { spanDepth, spanWidth } from '../mesh/bounds';
import { addBox } from '../mesh/box';
import type { MeshBuilder } from '../mesh/builder';
import { addExtrusion } from '../mesh/extrusion';
import type { Bounds } from '../mesh/types';
import { createArchBand, createArchOutline } from './parts/arch';
import { addChassis, addGasControls } from './parts/chassis';
import { addFlames } from './parts/flames';
import { addFlue } from './parts/flue';
import { INLAY_OFFSET_IN } from './parts/inlay';
import { insetDeck } from './parts/spacing';
import { addThermometer } from './parts/thermometer';

const CHAMBER = { marginIn: 0.3, setbackIn: 1.5, bevelIn: 0.9 };
const FLUE_HEIGHT_FRACTION = 0.28;
const MOUTH = { marginIn: 2.2, heightFraction: 0.48, flameHeightFraction: 0.55 };
const MOUTH_TRIM = { innerOffsetIn: -0.1, outerOffsetIn: 0.5, depthIn: 0.8 };
const HEARTH = { thicknessIn: 0.8, depthIn: 2.4 };
const THERMOMETER_DROP_IN = 2.4;

function addMouth(mesh: MeshBuilder, { left, right, bottom, top, front }: Bounds): void {
  const hearthTop = bottom + HEARTH.thicknessIn;
  const arch = {
    bottom: hearthTop,
    widthIn: right - left - 2 * MOUTH.marginIn,
    heightIn: (top - bottom) * MOUTH.heightFraction,
  };
  addExtrusion(mesh, 'cavity', {
    axis: 'z',
    startIn: front,
    endIn: front + INLAY_OFFSET_IN,
    outline: createArchOutline(arch),
  });
  addExtrusion(mesh, 'chrome', {
    axis: 'z',
    startIn: front,
    endIn: front + MOUTH_TRIM.depthIn,
    outline: createArchBand(arch, MOUTH_TRIM),
  });
  addBox(mesh, 'firebrick', {
    ...spanWidth(arch.widthIn + 2 * MOUTH_TRIM.outerOffsetIn),
    ...spanDepth(HEARTH.depthIn, front),
    bottom,
    top: hearthTop,
  });
  addFlames(mesh, {
    origin: [0, hearthTop, front + INLAY_OFFSET_IN],
    heightIn: arch.heightIn * MOUTH.flameHeightFraction,
  });
}

export function addBoxOven(mesh: MeshBuilder, product: PlaceableProduct): void {
  const { deck, panel } = addChassis(mesh, product);
  const flueHeightIn = (product.heightIn - deck.top) * FLUE_HEIGHT_FRACTION;
  const chamber = {
    ...insetDeck(deck, CHAMBER.marginIn),
    bottom: deck.top,
    top: product.heightIn - flueHeightIn,
    front: deck.front - CHAMBER.setbackIn,
  };
  addGasControls(mesh, product, panel);
  addBox(mesh, 'steel', { ...chamber, bottom: chamber.bottom - CHAMBER.bevelIn, bevelIn: CHAMBER.bevelIn });
  addMouth(mesh, chamber);
  addThermometer(mesh, { origin: [0, chamber.top - THERMOMETER_DROP_IN, chamber.front], pitchDeg: 0 });
  addFlue(mesh, { origin: [0, chamber.top, (chamber.back + chamber.front) / 2], heightIn: flueHeightIn });
}
