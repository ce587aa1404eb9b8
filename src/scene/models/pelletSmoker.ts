import type { PlaceableProduct } from '@patiowright/core';
import { spanHeight, spanWidth } from '../mesh/bounds';
import { addBox } from '../mesh/box';
import type { MeshBuilder } from '../mesh/builder';
import type { Bounds } from '../mesh/types';
import type { Vector3 } from '../mesh/vector';
import { getBrandStyle } from './brandStyles';
import { addDrawer, PANEL_THICKNESS_IN } from './parts/cabinetFronts';
import { addChassis } from './parts/chassis';
import { addHood } from './parts/hood';
import { addFrontInlay } from './parts/inlay';
import { addKnob } from './parts/knob';

const DISPLAY = { widthIn: 9, heightIn: 4, depthIn: 0.15 };
const KNOB_MARGIN_IN = 4.5;
const MIN_HOPPER_HEIGHT_IN = 3;
const DIGIT = { spacingIn: 1.9, segmentLengthIn: 1.1, strokeIn: 0.28 };

/** Centers of the segments of a seven-segment digit, in segment lengths from its center. */
const SEGMENTS = {
  top: { column: 0, row: 1 },
  upperLeft: { column: -0.5, row: 0.5 },
  upperRight: { column: 0.5, row: 0.5 },
  middle: { column: 0, row: 0 },
  lowerLeft: { column: -0.5, row: -0.5 },
  lowerRight: { column: 0.5, row: -0.5 },
  bottom: { column: 0, row: -1 },
};
const DIGIT_TWO = [SEGMENTS.top, SEGMENTS.upperRight, SEGMENTS.middle, SEGMENTS.lowerLeft, SEGMENTS.bottom];
const DIGIT_FIVE = [SEGMENTS.top, SEGMENTS.upperLeft, SEGMENTS.middle, SEGMENTS.lowerRight, SEGMENTS.bottom];
const TEMPERATURE_DIGITS = [DIGIT_TWO, DIGIT_TWO, DIGIT_FIVE];

function addTemperatureReadout(mesh: MeshBuilder, [centerX, centerY, front]: Vector3): void {
  const { spacingIn, segmentLengthIn, strokeIn } = DIGIT;
  TEMPERATURE_DIGITS.forEach((segments, digitIndex) => {
    const digitX = centerX + (digitIndex - 1) * spacingIn;
    for (const { column, row } of segments) {
      const isHorizontal = column === 0;
      addFrontInlay(mesh, 'flame', {
        ...spanWidth(isHorizontal ? segmentLengthIn : strokeIn, digitX + column * segmentLengthIn),
        ...spanHeight(isHorizontal ? strokeIn : segmentLengthIn, centerY + row * segmentLengthIn),
        front,
      });
    }
  });
}

function addController(mesh: MeshBuilder, product: PlaceableProduct, panel: Bounds): void {
  const centerY = (panel.bottom + panel.top) / 2;
  const front = panel.front + DISPLAY.depthIn;
  addBox(mesh, 'cavity', {
    ...spanWidth(DISPLAY.widthIn),
    ...spanHeight(DISPLAY.heightIn, centerY),
    back: panel.front,
    front,
  });
  addTemperatureReadout(mesh, [0, centerY, front]);
  addKnob(mesh, [panel.right - KNOB_MARGIN_IN, centerY, panel.front], getBrandStyle(product).knobBezelSwatchId);
}

function addPelletHopper(mesh: MeshBuilder, panel: Bounds): void {
  const housing = { ...panel, bottom: 0, top: panel.bottom, front: panel.front - PANEL_THICKNESS_IN };
  addBox(mesh, 'darkSteel', housing);
  addDrawer(mesh, housing);
}

export function addPelletSmoker(mesh: MeshBuilder, product: PlaceableProduct): void {
  const { deck, panel } = addChassis(mesh, product);
  addHood(mesh, product, deck);
  addController(mesh, product, panel);
  if (panel.bottom >= MIN_HOPPER_HEIGHT_IN) {
    addPelletHopper(mesh, panel);
  }
}
