import { getProductNoun, isCookingAppliance, type ModelType, type PlaceableProduct } from '../../catalog';
import {
  getCutoutSize,
  getSectionPlacements,
  getSpanGapIn,
  toPlanRectangle,
  type ItemGeometry,
  type PlanRectangle,
} from '../../geometry';
import { formatInches } from '../../units';
import { createDeepenStep, createFix, createMoveStep } from '../fixes/fixStep';
import { areCutoutsTooClose, findNearestFreeOffset, hasCutoutSpacing } from '../freeOffsets';
import type { SuggestedFix } from '../issue';
import { getRaisedBackNoun } from '../labels';
import { CUTOUT_SPACING_IN } from '../limits';
import type { SectionContext } from '../sectionContext';
import { getItemReference, type CheckedDesign, type Finding } from './check';

const FRIDGE_HEAT_DISTANCE_IN = 12;
const HOOD_CLEARANCE_IN = 4;
const HOODED_MODEL_TYPES: ModelType[] = ['hoodedGrill', 'pelletSmoker', 'kamado'];
// The catalog has no field for a griddle's hood, but only a hood stands this far above the counter.
const MIN_GRIDDLE_HOOD_HEIGHT_IN = 6;

/** Measures in plan, so that an appliance on an adjoining section counts too. */
export function checkFridgeDistance({ spec, items }: CheckedDesign): Finding[] {
  const placements = getSectionPlacements(spec);
  const getPlanArea = ({ occupiedBox }: ItemGeometry, { section }: SectionContext) =>
    toPlanRectangle(placements[section.index], occupiedBox);
  const heatSources = items
    .filter(({ product }) => isCookingAppliance(product))
    .map(appliance => ({ noun: getProductNoun(appliance.product), area: getPlanArea(appliance, appliance.context) }));
  const findHeatSource = (area: PlanRectangle) =>
    heatSources.find(source => measurePlanDistanceIn(area, source.area) < FRIDGE_HEAT_DISTANCE_IN);

  return items
    .filter(({ product }) => product.category === 'fridge')
    .flatMap(fridge => {
      const { context } = fridge;
      const heatSource = findHeatSource(getPlanArea(fridge, context));
      if (!heatSource) {
        return [];
      }
      return {
        code: 'fridgeNearHeat',
        message: `The refrigerator is within ${formatInches(FRIDGE_HEAT_DISTANCE_IN)} of the ${heatSource.noun}'s heat.`,
        ...getItemReference(fridge),
        listFixes: () => listMoveFixes(fridge, context, moved => !findHeatSource(getPlanArea(moved, context))),
      };
    });
}

/** Reports a pair of cut-outs once, at the item on the right. */
export function checkCutoutSpacing({ items }: CheckedDesign): Finding[] {
  return items.flatMap(subject => {
    const { item, product, context } = subject;
    const neighbor = context.geometries.find(
      other => other.item.offsetIn < item.offsetIn && areCutoutsTooClose(subject, other),
    );
    if (!neighbor) {
      return [];
    }
    return {
      code: 'insufficientCutoutSpacing',
      message:
        `The ${getProductNoun(product)} needs ${formatInches(CUTOUT_SPACING_IN)} of frame ` +
        `between it and the ${getProductNoun(neighbor.product)} beside it.`,
      ...getItemReference(subject),
      listFixes: () => [...listMoveFixes(subject, context), ...listMoveFixes(neighbor, context)],
    };
  });
}

export function checkHoodClearance({ items }: CheckedDesign): Finding[] {
  return items.flatMap(appliance => {
    const { product, context } = appliance;
    const obstacleNoun = getRaisedBackNoun(context.section);
    const requiredDepthIn = Math.ceil(getCutoutSize(product).depthIn + HOOD_CLEARANCE_IN);
    if (!obstacleNoun || !hasHood(product) || context.section.depthIn >= requiredDepthIn) {
      return [];
    }
    return {
      code: 'insufficientHoodClearance',
      message:
        `The ${getProductNoun(product)} needs ${formatInches(HOOD_CLEARANCE_IN)} behind it ` +
        `for its lid to clear the ${obstacleNoun}.`,
      ...getItemReference(appliance),
      listFixes: () => [createFix([createDeepenStep(context.section, requiredDepthIn)])],
    };
  });
}

function hasHood(product: PlaceableProduct): boolean {
  if (product.modelType === 'griddle') {
    return product.heightIn - getCutoutSize(product).heightIn >= MIN_GRIDDLE_HOOD_HEIGHT_IN;
  }
  return HOODED_MODEL_TYPES.includes(product.modelType);
}

function measurePlanDistanceIn(first: PlanRectangle, second: PlanRectangle): number {
  const gapXIn = Math.max(0, getSpanGapIn(first, second));
  const gapZIn = Math.max(0, first.minZ - second.maxZ, second.minZ - first.maxZ);
  return Math.hypot(gapXIn, gapZIn);
}

function listMoveFixes(
  subject: ItemGeometry,
  context: SectionContext,
  isAcceptable: (moved: ItemGeometry) => boolean = () => true,
): SuggestedFix[] {
  const offsetIn = findNearestFreeOffset(
    subject,
    context,
    moved => hasCutoutSpacing(moved, context) && isAcceptable(moved),
  );
  return offsetIn === undefined ? [] : [createFix([createMoveStep(context.section, subject, offsetIn)])];
}
