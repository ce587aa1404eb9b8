import type { SectionSide } from '../design/schema';
import { getPlungeBox, getRearTopHeightIn } from '../geometry';
import { addDimensionChains, type DimensionChain } from './annotations/dimensionChain';
import { addKeyLabels } from './annotations/keyLabels';
import { createDrawing } from './bounds';
import { measureOpenings, measureOverall, measureSegments } from './chains';
import { drawItemSymbol, drawSectionBody, getElevationLayers } from './elevation';
import { createElevationProjection, projectRectangle, projectShapes, type Projection } from './projection';
import type { SectionViewInput } from './topView';
import type { Drawing, Primitive } from './types';

// Fixtures are usually above doors, so each group has its own chain. The top view locates the other products.
const MOUNT_TYPES_BY_CHAIN = [['face', 'underCounter'], ['fixture']];

function drawElevation({ section, entries, scale }: SectionViewInput, side: SectionSide): Primitive[] {
  const { background, foreground } = getElevationLayers(entries, section, side);
  const shapes = [
    ...background.flatMap(geometry => drawItemSymbol(geometry, section, side)),
    ...drawSectionBody(section, side),
    ...foreground.flatMap(geometry => drawItemSymbol(geometry, section, side)),
  ];
  return projectShapes(shapes, createElevationProjection(section, side, scale));
}

/** The section's front without keys or dimensions. */
export function buildFrontIllustration(input: SectionViewInput): Drawing {
  return createDrawing(drawElevation(input, 'front'));
}

/** Draws one face of the section as seen by a person who stands in front of that face. */
export function buildElevationView(input: SectionViewInput, side: SectionSide): Drawing {
  const { section, entries, scale } = input;
  const projection = createElevationProjection(section, side, scale);
  const { foreground } = getElevationLayers(entries, section, side);
  const keyTargets = entries
    .filter(entry => foreground.includes(entry))
    .map(({ key, bodyBox }) => ({ key, area: projectRectangle(bodyBox, projection) }));
  const keyedPrimitives = addKeyLabels(drawElevation(input, side), keyTargets);
  return createDrawing(addDimensionChains(keyedPrimitives, measureElevation(input, side, projection)));
}

function measureElevation(
  { section, entries }: SectionViewInput,
  side: SectionSide,
  projection: Projection,
): DimensionChain[] {
  const projectX = (x: number) => projection({ x, y: 0 }).x;
  const projectY = (y: number) => projection({ x: 0, y }).y;
  const heightPositionsIn = [0, section.heightIn, getRearTopHeightIn(section) + section.backsplashIn];
  const plungeBox = side === 'front' ? getPlungeBox(section) : undefined;

  const cutoutChains = MOUNT_TYPES_BY_CHAIN.flatMap(mountTypes => {
    const cutouts = entries
      .filter(({ item, product }) => item.sideHint === side && mountTypes.includes(product.mountType))
      .flatMap(entry => entry.cutoutBox ?? []);
    return measureOpenings(cutouts, section.widthIn, projectX);
  });
  const widthChain: DimensionChain = { edge: 'bottom', segments: measureOverall(0, section.widthIn, projectX) };
  return [
    { edge: 'left', segments: measureSegments(heightPositionsIn, projectY) },
    { edge: 'right', segments: plungeBox ? measureSegments([0, plungeBox.minY, plungeBox.maxY], projectY) : [] },
    ...(cutoutChains.length > 0 ? cutoutChains : [widthChain]),
  ];
}
