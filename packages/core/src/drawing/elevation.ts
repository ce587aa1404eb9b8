import type { Section, SectionSide } from '../design/schema';
import {
  COUNTERTOP_THICKNESS_IN,
  getPlungeBox,
  getRearTopHeightIn,
  getSectionBox,
  hasRaisedBack,
  hasWallBehindPlunge,
  isCenteredInDepth,
  isTopMounted,
  type ItemGeometry,
} from '../geometry';
import { projectShapes } from './projection';
import { createPolygon, createRectangle } from './shapes';
import { drawProductSymbol } from './symbols/productSymbol';
import type { Rectangle, Shape } from './types';

/** The items that are visible from one side, in painting order. The section's body is painted between the two. */
export type ElevationLayers = { background: ItemGeometry[]; foreground: ItemGeometry[] };

export function getElevationLayers(geometries: ItemGeometry[], section: Section, side: SectionSide): ElevationLayers {
  const centered = geometries.filter(({ product }) => isCenteredInDepth(product));
  const faceMounted = geometries.filter(({ product }) => !isCenteredInDepth(product));
  const nearSide = faceMounted.filter(({ item }) => item.sideHint === side);
  const farSide = faceMounted.filter(({ item, product }) => item.sideHint !== side && isTopMounted(product));
  const isCounterBehindWall = side === 'back' && hasRaisedBack(section);
  return isCounterBehindWall
    ? { background: [...farSide, ...centered], foreground: nearSide }
    : { background: farSide, foreground: [...centered, ...nearSide] };
}

/** Draws the section without items or dimensions, in the x and y of section coordinates. */
export function drawSectionBody(section: Section, side: SectionSide): Shape[] {
  const counter = drawCounter(section, side);
  const rearWall = drawRearWall(section);
  return side === 'front' ? [...rearWall, ...counter] : [...counter, ...rearWall];
}

/** Draws an item in the x and y of section coordinates. An item that faces away from `side` has only its outline. */
export function drawItemSymbol(geometry: ItemGeometry, section: Section, side: SectionSide): Shape[] {
  const { item, product, bodyBox, mountPoint } = geometry;
  const symbol = drawProductSymbol(product, section.heightIn - bodyBox.minY);
  const isRearView = item.sideHint !== side && product.mountType !== 'inset';
  const visibleShapes = isRearView ? symbol.filter(shape => shape.style === 'product') : symbol;
  const directionX = item.sideHint === 'front' ? 1 : -1;
  return projectShapes(visibleShapes, ({ x, y }) => ({ x: mountPoint.x + directionX * x, y: bodyBox.minY + y }));
}

function drawCounter(section: Section, side: SectionSide): Shape[] {
  const body = getSectionBox(section);
  const plunge = getPlungeBox(section);
  if (!plunge || (side === 'back' && hasWallBehindPlunge(section))) {
    return [createRectangle('structure', body), drawSlab(body)];
  }
  const notchedBody = createPolygon('structure', [
    { x: body.minX, y: body.minY },
    { x: body.minX, y: body.maxY },
    { x: plunge.minX, y: body.maxY },
    { x: plunge.minX, y: plunge.minY },
    { x: plunge.maxX, y: plunge.minY },
    { x: plunge.maxX, y: body.maxY },
    { x: body.maxX, y: body.maxY },
    { x: body.maxX, y: body.minY },
  ]);
  return [notchedBody, drawSlab({ ...body, maxX: plunge.minX }), drawSlab({ ...body, minX: plunge.maxX })];
}

function drawRearWall(section: Section): Shape[] {
  const body = getSectionBox(section);
  if (section.stepUp) {
    const bar = { ...body, maxY: getRearTopHeightIn(section) };
    return [createRectangle('structure', bar), drawSlab(bar)];
  }
  if (section.backsplashIn > 0) {
    return [createRectangle('recess', { ...body, minY: body.maxY, maxY: body.maxY + section.backsplashIn })];
  }
  return [];
}

function drawSlab(wall: Rectangle): Shape {
  return createRectangle('slab', { ...wall, minY: wall.maxY - COUNTERTOP_THICKNESS_IN });
}
