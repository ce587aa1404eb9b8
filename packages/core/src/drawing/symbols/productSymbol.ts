import type { ModelType, PlaceableProduct } from '../../catalog';
import type { Shape } from '../types';
import {
  drawBoxOven,
  drawDomeOven,
  drawGrate,
  drawGriddle,
  drawHoodedGrill,
  drawKamado,
  drawPelletSmoker,
  drawSlideInBurner,
} from './cooking';
import { drawElectricShutoff, drawGasShutoff, drawOutlet, drawVent } from './fixtures';
import type { SymbolSize } from './parts';
import { drawApronSink, drawDropInSink, drawInsetBody } from './sinks';
import {
  drawDoorDrawerCombo,
  drawDoubleDoor,
  drawDrawerStack,
  drawFridge,
  drawPullOut,
  drawSingleDoor,
} from './storage';

const SYMBOLS: Record<ModelType, (size: SymbolSize, product: PlaceableProduct) => Shape[]> = {
  hoodedGrill: drawHoodedGrill,
  griddle: drawGriddle,
  pelletSmoker: drawPelletSmoker,
  kamado: drawKamado,
  boxOven: drawBoxOven,
  domeOven: drawDomeOven,
  sideBurner: drawSlideInBurner,
  dropInSink: drawDropInSink,
  apronSink: drawApronSink,
  fridge: drawFridge,
  singleDoor: drawSingleDoor,
  doubleDoor: drawDoubleDoor,
  drawerStack: drawDrawerStack,
  doorDrawerCombo: drawDoorDrawerCombo,
  pullOut: drawPullOut,
  outlet: drawOutlet,
  gasShutoff: drawGasShutoff,
  electricShutoff: drawElectricShutoff,
  vent: drawVent,
};

/** Draws the front of `product` in symbol coordinates. */
export function drawProductSymbol(product: PlaceableProduct, counterY: number): Shape[] {
  const size = { widthIn: product.widthIn, heightIn: product.heightIn, counterY };
  const isDropInBurner = product.modelType === 'sideBurner' && product.mountType === 'inset';
  return isDropInBurner ? [...drawGrate(size), ...drawInsetBody(size)] : SYMBOLS[product.modelType](size, product);
}
