import { createCircle, createLine, createRoundedRectangle } from '../shapes';
import type { Shape } from '../types';
import { centerRectangle, drawCenteredLine, type SymbolSize } from './parts';

const PLATE_RADII_IN = { top: 0.5, bottom: 0.5 };
const SOCKET_POSITIONS = [0.3, 0.7];
const SOCKET_RADIUS_FRACTION = 0.2;
const DIAL_RADIUS_FRACTION = 0.32;
const PULL_HANDLE_FRACTIONS = { width: 0.4, y: 0.4 };
const LOUVER_POSITIONS = [0.28, 0.5, 0.72];
const LOUVER_WIDTH_FRACTION = 0.78;

export function drawOutlet(size: SymbolSize): Shape[] {
  const sockets = SOCKET_POSITIONS.map(position =>
    createCircle('detail', { x: 0, y: size.heightIn * position }, size.widthIn * SOCKET_RADIUS_FRACTION),
  );
  return [drawPlate(size), ...sockets];
}

export function drawGasShutoff(size: SymbolSize): Shape[] {
  const center = { x: 0, y: size.heightIn / 2 };
  const dialRadiusIn = size.widthIn * DIAL_RADIUS_FRACTION;
  return [
    drawPlate(size),
    createCircle('detail', center, dialRadiusIn),
    createLine('detail', [center, { x: 0, y: center.y + dialRadiusIn }]),
  ];
}

export function drawElectricShutoff(size: SymbolSize): Shape[] {
  return [
    drawPlate(size),
    drawCenteredLine('handle', size.widthIn * PULL_HANDLE_FRACTIONS.width, size.heightIn * PULL_HANDLE_FRACTIONS.y),
  ];
}

export function drawVent(size: SymbolSize): Shape[] {
  const louvers = LOUVER_POSITIONS.map(position =>
    drawCenteredLine('detail', size.widthIn * LOUVER_WIDTH_FRACTION, size.heightIn * position),
  );
  return [drawPlate(size), ...louvers];
}

function drawPlate({ widthIn, heightIn }: SymbolSize): Shape {
  return createRoundedRectangle('product', centerRectangle(widthIn, 0, heightIn), PLATE_RADII_IN);
}
