import type { DesignSpec, Section } from '../design/schema';
import {
  containsSpan,
  getBackGeometry,
  getOverallDepthIn,
  getPlungeBox,
  getPlungeOpeningBox,
  getRearFaceZ,
  getSectionBox,
  isTopMounted,
} from '../geometry';
import { addDimensionChains, type DimensionChain } from './annotations/dimensionChain';
import { addKeyLabels } from './annotations/keyLabels';
import { createDrawing } from './bounds';
import { measureOpenings, measureOverall, measureSegments } from './chains';
import { drawPlanParts, type PlanPart } from './planParts';
import { scalePlanRectangle } from './scale';
import type { ScheduleEntry } from './schedule';
import { createRectangle } from './shapes';
import type { Drawing } from './types';

export type SectionViewInput = { spec: DesignSpec; section: Section; entries: ScheduleEntry[]; scale: number };

/** Draws the countertop with its cut-outs, and dashed outlines of the products that stand on or below it. */
export function buildTopView(input: SectionViewInput): Drawing {
  const { spec, section, entries, scale } = input;
  const getArea = ({ cutoutBox, bodyBox }: ScheduleEntry) => scalePlanRectangle(cutoutBox ?? bodyBox, scale);
  const cutEntries = entries.filter(cutsCountertop);
  const dashedEntries = entries.filter(
    ({ product }) => product.mountType === 'underCounter' || product.mountType === 'countertop',
  );

  const primitives = [
    ...drawPlanParts(listPlanParts(spec, section), scale),
    ...dashedEntries.map(entry => createRectangle('concealed', getArea(entry))),
    ...cutEntries.map(entry => createRectangle('product', getArea(entry))),
  ];
  const keyTargets = [...cutEntries, ...dashedEntries].map(entry => ({ key: entry.key, area: getArea(entry) }));
  return createDrawing(addDimensionChains(addKeyLabels(primitives, keyTargets), measureTopView(input)));
}

function cutsCountertop({ product, cutoutBox }: ScheduleEntry): boolean {
  return isTopMounted(product) && cutoutBox !== undefined;
}

/** The parts behind the section are cropped to its width. The overall plan shows them along the corner units. */
function listPlanParts(spec: DesignSpec, section: Section): PlanPart[] {
  const body = getSectionBox(section);
  const plungeBox = getPlungeOpeningBox(section);
  const { barBox, overhangBoxes, backsplashBoxes } = getBackGeometry(spec, section);
  const backParts: PlanPart[] = [
    ...(barBox ? [{ ...barBox, kind: 'bar' as const }] : []),
    ...overhangBoxes.map(box => ({ ...box, kind: 'overhang' as const })),
    ...backsplashBoxes.map(box => ({ ...box, kind: 'backsplash' as const })),
  ];
  return [
    { ...body, kind: 'section' },
    ...(plungeBox ? [{ ...plungeBox, kind: 'plunge' as const }] : []),
    ...backParts.filter(part => containsSpan(part, body)).map(part => ({ ...part, minX: body.minX, maxX: body.maxX })),
  ];
}

function measureTopView({ section, entries, scale }: SectionViewInput): DimensionChain[] {
  const projectPosition = (positionIn: number) => positionIn * scale;
  const depthPositionsIn = [0, -section.depthIn, getRearFaceZ(section), -getOverallDepthIn(section)];
  const cutouts = entries.filter(cutsCountertop).flatMap(entry => entry.cutoutBox ?? []);
  const plungeBox = getPlungeBox(section);
  return [
    { edge: 'left', segments: measureSegments(depthPositionsIn, projectPosition) },
    { edge: 'top', segments: measureOverall(0, section.widthIn, projectPosition) },
    ...measureOpenings(cutouts, section.widthIn, projectPosition),
    ...measureOpenings(plungeBox ? [plungeBox] : [], section.widthIn, projectPosition).map(labelPlungeChain),
  ];
}

function labelPlungeChain({ edge, segments }: DimensionChain): DimensionChain {
  return {
    edge,
    segments: segments.map(segment => (segment.isOpening ? { ...segment, text: `${segment.text} plunge` } : segment)),
  };
}
