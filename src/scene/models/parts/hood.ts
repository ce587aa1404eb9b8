import type { PlaceableProduct } from '@patiowright/core';
import { addBox } from '../../mesh/box';
import type { MeshBuilder } from '../../mesh/builder';
import { addExtrusion } from '../../mesh/extrusion';
import { getEllipsePoint, sampleArc, type Ellipse } from '../../mesh/profile';
import type { Bounds } from '../../mesh/types';
import type { Vector2 } from '../../mesh/vector';
import { getBrandStyle, type BrandStyle } from '../brandStyles';
import { addBarHandle } from './barHandle';
import { insetDeck, type Deck } from './spacing';
import { addThermometer } from './thermometer';

/** The curves are the two upper corners of the side view, in [z, y] coordinates. */
type Hood = Bounds & { frontCurve: Ellipse; rearCurve: Ellipse };

const DECK_MARGIN = { edgeIn: 0.6, frontIn: 1.5 };
const SEAM = { heightIn: 0.45, recessIn: 0.25 };
const END_CAP = { thicknessIn: 0.8, projectionIn: 0.2 };
const HANDLE = { marginIn: 1.5, riseIn: 2.4, standoffIn: 2.6, radiusIn: 0.6 };
const THERMOMETER = { curveAngleDeg: 32, pitchDeg: 37 };
const FRONT_ARC = { startDeg: 0, endDeg: 90, segmentCount: 10 };
const REAR_ARC = { startDeg: 90, endDeg: 180, segmentCount: 5 };

/** Radii of the corner curves, as fractions of the hood's depth and height. */
const CURVE_FRACTIONS = {
  barrel: { frontDepth: 0.54, frontHeight: 0.8, rearDepth: 0.42, rearHeight: 0.72 },
  rounded: { frontDepth: 0.48, frontHeight: 0.72, rearDepth: 0.22, rearHeight: 0.42 },
  squared: { frontDepth: 0.3, frontHeight: 0.42, rearDepth: 0.1, rearHeight: 0.16 },
};

function createHood(bounds: Bounds, shape: BrandStyle['hoodShape']): Hood {
  const { bottom, top, back, front } = bounds;
  const fractions = CURVE_FRACTIONS[shape];
  const frontDepthIn = (front - back) * fractions.frontDepth;
  const frontHeightIn = (top - bottom) * fractions.frontHeight;
  const rearDepthIn = (front - back) * fractions.rearDepth;
  const rearHeightIn = (top - bottom) * fractions.rearHeight;
  return {
    ...bounds,
    frontCurve: { center: [front - frontDepthIn, top - frontHeightIn], radiiIn: [frontDepthIn, frontHeightIn] },
    rearCurve: { center: [back + rearDepthIn, top - rearHeightIn], radiiIn: [rearDepthIn, rearHeightIn] },
  };
}

function insetCurve({ center, radiiIn }: Ellipse, insetIn: number): Ellipse {
  return { center, radiiIn: [radiiIn[0] - insetIn, radiiIn[1] - insetIn] };
}

function createSideOutline(hood: Hood, insetIn: number): Vector2[] {
  return [
    [hood.front - insetIn, hood.bottom],
    ...sampleArc({ ...insetCurve(hood.frontCurve, insetIn), ...FRONT_ARC }),
    ...sampleArc({ ...insetCurve(hood.rearCurve, insetIn), ...REAR_ARC }),
    [hood.back + insetIn, hood.bottom],
  ];
}

function addShell(mesh: MeshBuilder, hood: Hood, { hoodEndSwatchId }: BrandStyle): void {
  const skinLeft = hood.left + END_CAP.thicknessIn;
  const skinRight = hood.right - END_CAP.thicknessIn;
  const skinOutline = createSideOutline(hood, END_CAP.projectionIn);
  const endCapOutline = createSideOutline(hood, 0);
  addExtrusion(mesh, 'steel', { axis: 'x', startIn: skinLeft, endIn: skinRight, outline: skinOutline });
  addExtrusion(mesh, hoodEndSwatchId, { axis: 'x', startIn: hood.left, endIn: skinLeft, outline: endCapOutline });
  addExtrusion(mesh, hoodEndSwatchId, { axis: 'x', startIn: skinRight, endIn: hood.right, outline: endCapOutline });
}

function addHandle(mesh: MeshBuilder, hood: Hood): void {
  const handleY = hood.bottom + HANDLE.riseIn;
  const skinFront = hood.front - END_CAP.projectionIn;
  addBarHandle(mesh, {
    ...HANDLE,
    start: [hood.left + HANDLE.marginIn, handleY, skinFront],
    end: [hood.right - HANDLE.marginIn, handleY, skinFront],
  });
}

/** Adds a closed roll-top hood that stands on `deck` and reaches the product's height. */
export function addHood(mesh: MeshBuilder, product: PlaceableProduct, deck: Deck): void {
  const style = getBrandStyle(product);
  const footprint = { ...insetDeck(deck, DECK_MARGIN.edgeIn), front: deck.front - DECK_MARGIN.frontIn };
  const hood = createHood({ ...footprint, bottom: deck.top + SEAM.heightIn, top: product.heightIn }, style.hoodShape);
  const [dialZ, dialY] = getEllipsePoint(insetCurve(hood.frontCurve, END_CAP.projectionIn), THERMOMETER.curveAngleDeg);

  addBox(mesh, 'cavity', { ...insetDeck(footprint, SEAM.recessIn), bottom: deck.top, top: hood.bottom, bevelIn: 0 });
  addShell(mesh, hood, style);
  addHandle(mesh, hood);
  addThermometer(mesh, { origin: [0, dialY, dialZ], pitchDeg: THERMOMETER.pitchDeg });
}
