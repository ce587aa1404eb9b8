import { hasFeature, type PlaceableProduct } from '../../catalog';
import { COUNTERTOP_THICKNESS_IN } from '../../geometry';
import { createLine, createRectangle, createRoundedRectangle, sampleArc } from '../shapes';
import type { Shape } from '../types';
import { centerRectangle, drawCenteredLine, type SymbolSize } from './parts';

const BASIN_RADIUS_IN = 2;
const RIM_HEIGHT_IN = 0.7;
const FAUCET_STEM_HEIGHT_IN = 8;
const FAUCET_SPOUT_RADIUS_IN = 2.4;

export function drawDropInSink(size: SymbolSize, product: PlaceableProduct): Shape[] {
  return [...drawFaucet(size, product), ...drawInsetBody(size)];
}

export function drawApronSink(size: SymbolSize, product: PlaceableProduct): Shape[] {
  const { widthIn, counterY } = size;
  const apron = centerRectangle(widthIn, 0, counterY + RIM_HEIGHT_IN);
  return [
    ...drawFaucet(size, product),
    createRoundedRectangle('product', apron, { top: 0, bottom: BASIN_RADIUS_IN }),
    drawCenteredLine('detail', widthIn, counterY - RIM_HEIGHT_IN),
  ];
}

/** Draws the rim of a drop-in product, and its body concealed below the countertop. */
export function drawInsetBody({ widthIn, counterY }: SymbolSize): Shape[] {
  const bodyHeightIn = Math.max(0, counterY - COUNTERTOP_THICKNESS_IN);
  const radii = { top: 0, bottom: Math.min(BASIN_RADIUS_IN, bodyHeightIn) };
  return [
    createRoundedRectangle('concealed', centerRectangle(widthIn, 0, bodyHeightIn), radii),
    createRectangle('product', centerRectangle(widthIn, counterY, counterY + RIM_HEIGHT_IN)),
  ];
}

function drawFaucet({ counterY }: SymbolSize, product: PlaceableProduct): Shape[] {
  if (hasFeature(product, 'noFaucet')) {
    return [];
  }
  const center = { x: FAUCET_SPOUT_RADIUS_IN, y: counterY + FAUCET_STEM_HEIGHT_IN };
  const spout = sampleArc({ center, radiusX: FAUCET_SPOUT_RADIUS_IN, startDeg: 180, endDeg: -20 });
  return [createLine('handle', [{ x: 0, y: counterY }, ...spout])];
}
