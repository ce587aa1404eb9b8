import { getSectionLabel } from '../design/labels';
import type { DesignSpec } from '../design/schema';
import {
  getCornerNeighbors,
  getOverallDepthIn,
  getPlanBounds,
  getPlanOutlines,
  getPlungeOpeningBox,
  getSectionPlacements,
  isTopMounted,
  toPlanPoint,
  toPlanRectangle,
  type SectionPlacement,
} from '../geometry';
import {
  addDimensionChains,
  type ChainEdge,
  type ChainSegment,
  type DimensionChain,
} from './annotations/dimensionChain';
import { addKeyLabels } from './annotations/keyLabels';
import { createDrawing } from './bounds';
import { measureOverall, measureSegments } from './chains';
import { drawPlanParts, type PlanPart } from './planParts';
import { fitScale, scalePlanRectangle, type DrawingOptions } from './scale';
import { buildCutoutSchedule, type ScheduleEntry } from './schedule';
import type { DrawingSheet } from './sectionDrawing';
import { createRoundedRectangle } from './shapes';
import { listDesignSpecifications } from './specifications';
import type { Drawing, Primitive, Rectangle, Shape } from './types';

/** The edge of the plan behind a section, by the sign of that section's rotation. */
const REAR_EDGES: { edge: ChainEdge; rotationSign: number }[] = [
  { edge: 'left', rotationSign: 1 },
  { edge: 'right', rotationSign: -1 },
  { edge: 'top', rotationSign: 0 },
];

const PRODUCT_CORNER_RADIUS = 2;

type CounterProduct = ScheduleEntry & { area: Rectangle };

/** Draws the whole kitchen from above, with its corner units and the products on its counter. */
export function buildOverallDrawing(spec: DesignSpec, { catalog, size }: DrawingOptions): DrawingSheet {
  const { minX, maxX, minZ, maxZ } = getPlanBounds(spec);
  const scale = fitScale({ width: maxX - minX, height: maxZ - minZ }, size);
  const projectPosition = (positionIn: number) => positionIn * scale;
  const schedule = buildCutoutSchedule(spec, catalog);
  const primitives = addDimensionChains(drawPlan(spec, schedule, scale), [
    ...measureSides(spec, scale),
    { edge: 'right', segments: measureOverall(minZ, maxZ, projectPosition) },
    { edge: 'bottom', segments: measureOverall(minX, maxX, projectPosition) },
  ]);
  return {
    views: [{ title: 'Overall plan', drawing: createDrawing(primitives) }],
    specifications: listDesignSpecifications(spec, catalog),
    schedule,
  };
}

/** Draws the overall plan without labels or dimensions, scaled to fit in `size`. */
export function buildPlanThumbnail(spec: DesignSpec, { catalog, size }: DrawingOptions): Drawing {
  const { minX, maxX, minZ, maxZ } = getPlanBounds(spec);
  const scale = Math.min(size.width / (maxX - minX), size.height / (maxZ - minZ));
  const structure = drawPlanParts(getPlanOutlines(spec), scale).filter(primitive => primitive.kind === 'shape');
  const products = listCounterProducts(spec, buildCutoutSchedule(spec, catalog), scale);
  return createDrawing([...structure, ...products.map(drawProductOutline)]);
}

function listCounterProducts(spec: DesignSpec, schedule: ScheduleEntry[], scale: number): CounterProduct[] {
  const placements = getSectionPlacements(spec);
  return schedule
    .filter(entry => isTopMounted(entry.product))
    .map(entry => {
      const outline = toPlanRectangle(placements[entry.section.index], entry.bodyBox);
      return { ...entry, area: scalePlanRectangle(outline, scale) };
    });
}

function drawPlan(spec: DesignSpec, schedule: ScheduleEntry[], scale: number): Primitive[] {
  const plunges = getSectionPlacements(spec).flatMap((placement): PlanPart[] => {
    const plungeBox = getPlungeOpeningBox(placement.section);
    return plungeBox ? [{ ...toPlanRectangle(placement, plungeBox), kind: 'plunge' }] : [];
  });
  const products = listCounterProducts(spec, schedule, scale);
  const structure = drawPlanParts([...getPlanOutlines(spec), ...plunges], scale);
  return addKeyLabels([...structure, ...products.map(drawProductOutline)], products);
}

function drawProductOutline({ product, area }: CounterProduct): Shape {
  const isRound = product.modelType === 'kamado' || product.modelType === 'domeOven';
  const radius = isRound ? Math.min(area.maxX - area.minX, area.maxY - area.minY) / 2 : PRODUCT_CORNER_RADIUS;
  return createRoundedRectangle('product', area, { top: radius, bottom: radius });
}

// A side with one segment would only repeat the overall size.
function measureSides(spec: DesignSpec, scale: number): DimensionChain[] {
  const placements = getSectionPlacements(spec);
  return REAR_EDGES.map(({ edge, rotationSign }) => ({
    edge,
    segments: placements
      .filter(placement => Math.sign(placement.rotationYRad) === rotationSign)
      .flatMap(placement => measureSection(spec, placement, scale)),
  })).filter(chain => chain.segments.length > 1);
}

/** Measures the section and, at each end with a corner unit, that unit and what projects beyond it. */
function measureSection(spec: DesignSpec, placement: SectionPlacement, scale: number): ChainSegment[] {
  const { section, rotationYRad } = placement;
  const { widthIn } = section;
  const { left, right } = getCornerNeighbors(spec, section);
  const planAxis = rotationYRad === 0 ? 'x' : 'z';
  const projectPosition = (x: number) => toPlanPoint(placement, { x, y: 0, z: 0 })[planAxis] * scale;
  return [
    ...(left ? measureSegments([-getOverallDepthIn(left), -left.depthIn, 0], projectPosition) : []),
    ...measureSegments([0, widthIn], projectPosition).map(segment => ({
      ...segment,
      text: `${getSectionLabel(spec, section)} ${segment.text}`,
    })),
    ...(right
      ? measureSegments([widthIn, widthIn + right.depthIn, widthIn + getOverallDepthIn(right)], projectPosition)
      : []),
  ];
}
