import { getKnobCount, type PlaceableProduct } from '../../catalog';
import { createCircle, createLine, createPolygon, createRectangle, createRoundedRectangle, sampleArc } from '../shapes';
import type { Shape, ShapeStyle } from '../types';
import { centerRectangle, drawCenteredLine, drawKnobs, type SymbolSize } from './parts';

const THERMOMETER_RADIUS_IN = 1.2;
const HOOD_INSET_IN = 1;
const GRATE_HEIGHT_IN = 1.8;
const GRATE_BAR_POSITIONS = [-0.3, 0, 0.3];
const GRATE_WIDTH_FRACTION = 0.85;
const MIN_SPLASH_GUARD_HEIGHT_IN = 2.5;
const SPLASH_GUARD_RADII_IN = { top: 1, bottom: 0 };
const CHIMNEY_RADII_IN = { top: 0.8, bottom: 0 };
const OVEN_CHAMBER_RADII_IN = { top: 2, bottom: 0 };

// Each is a fraction of the width or the height of the part that the constant names.
const HOOD_FRACTIONS = { cornerRadius: 0.35, handleWidth: 0.72, handleY: 0.2, thermometerY: 0.62 };
const SMOKER_PANEL_FRACTIONS = {
  displayWidth: 0.3,
  displayMinY: 0.66,
  displayMaxY: 0.86,
  hopperMaxY: 0.52,
  handleWidth: 0.4,
  handleY: 0.3,
};
const KAMADO_FRACTIONS = {
  bandY: 0.52,
  chimneyWidth: 0.24,
  footWidth: 0.5,
  lidHeight: 0.4,
  bowlHeight: 0.5,
  handleWidth: 0.5,
  thermometerY: 0.74,
};
const OVEN_CHAMBER_FRACTIONS = { mouthWidth: 0.68, mouthHeight: 0.36, mouthMinY: 0.1 };
const DOME_OVEN_FRACTIONS = {
  baseHeight: 0.1,
  flueWidth: 0.14,
  flueCapWidth: 0.22,
  domeHeight: 0.72,
  mouthWidth: 0.46,
  mouthHeight: 0.3,
};

export function drawHoodedGrill(size: SymbolSize, product: PlaceableProduct): Shape[] {
  return [...drawHood(size), ...drawControlPanel(size, product)];
}

export function drawPelletSmoker(size: SymbolSize): Shape[] {
  const { widthIn, counterY } = size;
  const { displayWidth, displayMinY, displayMaxY, hopperMaxY, handleWidth, handleY } = SMOKER_PANEL_FRACTIONS;
  return [
    ...drawHood(size),
    createRectangle('product', centerRectangle(widthIn, 0, counterY)),
    createRectangle('detail', centerRectangle(widthIn * displayWidth, counterY * displayMinY, counterY * displayMaxY)),
    drawCenteredLine('detail', widthIn, counterY * hopperMaxY),
    drawCenteredLine('handle', widthIn * handleWidth, counterY * handleY),
  ];
}

export function drawGriddle(size: SymbolSize, product: PlaceableProduct): Shape[] {
  const { widthIn, heightIn, counterY } = size;
  const guardWidthIn = widthIn - 2 * HOOD_INSET_IN;
  const guardTopY = Math.max(heightIn, counterY + MIN_SPLASH_GUARD_HEIGHT_IN);
  return [
    createRoundedRectangle('product', centerRectangle(guardWidthIn, counterY, guardTopY), SPLASH_GUARD_RADII_IN),
    ...drawControlPanel(size, product),
    drawCenteredLine('handle', guardWidthIn, counterY),
  ];
}

export function drawSlideInBurner(size: SymbolSize, product: PlaceableProduct): Shape[] {
  return [...drawGrate(size), ...drawControlPanel(size, product)];
}

export function drawGrate({ widthIn, counterY }: SymbolSize): Shape[] {
  const topY = counterY + GRATE_HEIGHT_IN;
  const bars = GRATE_BAR_POSITIONS.map(position =>
    createLine('product', [
      { x: position * widthIn, y: counterY },
      { x: position * widthIn, y: topY },
    ]),
  );
  return [...bars, drawCenteredLine('product', widthIn * GRATE_WIDTH_FRACTION, topY)];
}

export function drawKamado({ widthIn, heightIn }: SymbolSize): Shape[] {
  const { chimneyWidth, footWidth, lidHeight, bowlHeight, handleWidth, thermometerY } = KAMADO_FRACTIONS;
  const bandY = heightIn * KAMADO_FRACTIONS.bandY;
  const shell = { center: { x: 0, y: bandY }, radiusX: widthIn / 2 };
  return [
    createRoundedRectangle('product', centerRectangle(widthIn * chimneyWidth, bandY, heightIn), CHIMNEY_RADII_IN),
    createRectangle('product', centerRectangle(widthIn * footWidth, 0, bandY)),
    createPolygon('product', [
      ...sampleArc({ ...shell, radiusY: heightIn * lidHeight, startDeg: 0, endDeg: 180 }),
      ...sampleArc({ ...shell, radiusY: heightIn * bowlHeight, startDeg: 180, endDeg: 360 }),
    ]),
    drawCenteredLine('detail', widthIn, bandY),
    drawCenteredLine('handle', widthIn * handleWidth, bandY),
    createCircle('detail', { x: 0, y: heightIn * thermometerY }, THERMOMETER_RADIUS_IN),
  ];
}

export function drawBoxOven(size: SymbolSize, product: PlaceableProduct): Shape[] {
  const { widthIn, heightIn, counterY } = size;
  const chamberHeightIn = heightIn - counterY;
  return [
    createRoundedRectangle('product', centerRectangle(widthIn, counterY, heightIn), OVEN_CHAMBER_RADII_IN),
    drawArch('slab', {
      widthIn: widthIn * OVEN_CHAMBER_FRACTIONS.mouthWidth,
      heightIn: chamberHeightIn * OVEN_CHAMBER_FRACTIONS.mouthHeight,
      baseY: counterY + chamberHeightIn * OVEN_CHAMBER_FRACTIONS.mouthMinY,
    }),
    ...drawControlPanel(size, product),
  ];
}

export function drawDomeOven({ widthIn, heightIn }: SymbolSize): Shape[] {
  const { baseHeight, flueWidth, flueCapWidth, domeHeight, mouthWidth, mouthHeight } = DOME_OVEN_FRACTIONS;
  const baseY = heightIn * baseHeight;
  return [
    createRectangle('product', centerRectangle(widthIn * flueWidth, baseY, heightIn)),
    drawCenteredLine('handle', widthIn * flueCapWidth, heightIn),
    createRectangle('product', centerRectangle(widthIn, 0, baseY)),
    drawArch('product', { widthIn, heightIn: heightIn * domeHeight, baseY }),
    drawArch('slab', { widthIn: widthIn * mouthWidth, heightIn: heightIn * mouthHeight, baseY }),
  ];
}

function drawControlPanel({ widthIn, counterY }: SymbolSize, product: PlaceableProduct): Shape[] {
  return [
    createRectangle('product', centerRectangle(widthIn, 0, counterY)),
    ...drawKnobs(getKnobCount(product), widthIn, counterY / 2),
  ];
}

function drawHood({ widthIn, heightIn, counterY }: SymbolSize): Shape[] {
  const { cornerRadius, handleWidth, handleY, thermometerY } = HOOD_FRACTIONS;
  const hoodHeightIn = heightIn - counterY;
  const hood = centerRectangle(widthIn - 2 * HOOD_INSET_IN, counterY, heightIn);
  return [
    createRoundedRectangle('product', hood, { top: hoodHeightIn * cornerRadius, bottom: 0 }),
    drawCenteredLine('handle', widthIn * handleWidth, counterY + hoodHeightIn * handleY),
    createCircle('detail', { x: 0, y: counterY + hoodHeightIn * thermometerY }, THERMOMETER_RADIUS_IN),
  ];
}

function drawArch(style: ShapeStyle, arch: { widthIn: number; heightIn: number; baseY: number }): Shape {
  const center = { x: 0, y: arch.baseY };
  return createPolygon(
    style,
    sampleArc({ center, radiusX: arch.widthIn / 2, radiusY: arch.heightIn, startDeg: 0, endDeg: 180 }),
  );
}
