import { createCircle, createLine, createPolygon, createRectangle, createRoundedRectangle, sampleArc } from '../shapes';
import type { Shape, ShapeStyle } from '../types';
import { centerRectangle, drawCenteredLine, drawKnobs, type SymbolSize } from './parts';

const THERMOMETER_RADIUS_IN = 1.2;
const HOOD_INSET_IN = 1;
const GRATE_HEIGHT_IN = 1.8;
const GRATE_BAR_POSITIONS = [-0.3, 0, 0.3];
const MIN_SPLASH_GUARD_HEIGHT_IN = 2.5;

export function drawHoodedGrill(size: SymbolSize): Shape[] {
  return [...drawHood(size), ...drawControlPanel(size)];
}

export function drawPelletSmoker(size: SymbolSize): Shape[] {
  const { widthIn, counterY } = size;
  return [
    ...drawHood(size),
    createRectangle('product', centerRectangle(widthIn, 0, counterY)),
    createRectangle('detail', centerRectangle(widthIn * 0.3, counterY * 0.66, counterY * 0.86)),
    drawCenteredLine('detail', widthIn, counterY * 0.52),
    drawCenteredLine('handle', widthIn * 0.4, counterY * 0.3),
  ];
}

export function drawGriddle(size: SymbolSize): Shape[] {
  const { widthIn, heightIn, counterY } = size;
  const guardWidthIn = widthIn - 2 * HOOD_INSET_IN;
  const guardTopY = Math.max(heightIn, counterY + MIN_SPLASH_GUARD_HEIGHT_IN);
  return [
    createRoundedRectangle('product', centerRectangle(guardWidthIn, counterY, guardTopY), { top: 1, bottom: 0 }),
    ...drawControlPanel(size),
    drawCenteredLine('handle', guardWidthIn, counterY),
  ];
}

export function drawSlideInBurner(size: SymbolSize): Shape[] {
  return [...drawGrate(size), ...drawControlPanel(size)];
}

export function drawGrate({ widthIn, counterY }: SymbolSize): Shape[] {
  const topY = counterY + GRATE_HEIGHT_IN;
  const bars = GRATE_BAR_POSITIONS.map(position =>
    createLine('product', [
      { x: position * widthIn, y: counterY },
      { x: position * widthIn, y: topY },
    ]),
  );
  return [...bars, drawCenteredLine('product', widthIn * 0.85, topY)];
}

export function drawKamado({ widthIn, heightIn }: SymbolSize): Shape[] {
  const bandY = heightIn * 0.52;
  const shell = { center: { x: 0, y: bandY }, radiusX: widthIn / 2 };
  return [
    createRoundedRectangle('product', centerRectangle(widthIn * 0.24, bandY, heightIn), { top: 0.8, bottom: 0 }),
    createRectangle('product', centerRectangle(widthIn * 0.5, 0, bandY)),
    createPolygon('product', [
      ...sampleArc({ ...shell, radiusY: heightIn * 0.4, startDeg: 0, endDeg: 180 }),
      ...sampleArc({ ...shell, radiusY: heightIn * 0.5, startDeg: 180, endDeg: 360 }),
    ]),
    drawCenteredLine('detail', widthIn, bandY),
    drawCenteredLine('handle', widthIn * 0.5, bandY),
    createCircle('detail', { x: 0, y: heightIn * 0.74 }, THERMOMETER_RADIUS_IN),
  ];
}

export function drawBoxOven(size: SymbolSize): Shape[] {
  const { widthIn, heightIn, counterY } = size;
  const chamberHeightIn = heightIn - counterY;
  return [
    createRoundedRectangle('product', centerRectangle(widthIn, counterY, heightIn), { top: 2, bottom: 0 }),
    drawArch('slab', {
      widthIn: widthIn * 0.68,
      heightIn: chamberHeightIn * 0.36,
      baseY: counterY + chamberHeightIn * 0.1,
    }),
    ...drawControlPanel(size),
  ];
}

export function drawDomeOven({ widthIn, heightIn }: SymbolSize): Shape[] {
  const baseY = heightIn * 0.1;
  return [
    createRectangle('product', centerRectangle(widthIn * 0.14, baseY, heightIn)),
    drawCenteredLine('handle', widthIn * 0.22, heightIn),
    createRectangle('product', centerRectangle(widthIn, 0, baseY)),
    drawArch('product', { widthIn, heightIn: heightIn * 0.72, baseY }),
    drawArch('slab', { widthIn: widthIn * 0.46, heightIn: heightIn * 0.3, baseY }),
  ];
}

function drawControlPanel({ widthIn, counterY }: SymbolSize): Shape[] {
  return [createRectangle('product', centerRectangle(widthIn, 0, counterY)), ...drawKnobs(widthIn, counterY / 2)];
}

function drawHood({ widthIn, heightIn, counterY }: SymbolSize): Shape[] {
  const hoodHeightIn = heightIn - counterY;
  const hood = centerRectangle(widthIn - 2 * HOOD_INSET_IN, counterY, heightIn);
  return [
    createRoundedRectangle('product', hood, { top: hoodHeightIn * 0.35, bottom: 0 }),
    drawCenteredLine('handle', widthIn * 0.72, counterY + hoodHeightIn * 0.2),
    createCircle('detail', { x: 0, y: counterY + hoodHeightIn * 0.62 }, THERMOMETER_RADIUS_IN),
  ];
}

function drawArch(style: ShapeStyle, arch: { widthIn: number; heightIn: number; baseY: number }): Shape {
  const center = { x: 0, y: arch.baseY };
  return createPolygon(
    style,
    sampleArc({ center, radiusX: arch.widthIn / 2, radiusY: arch.heightIn, startDeg: 0, endDeg: 180 }),
  );
}
