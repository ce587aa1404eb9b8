import { getProductNoun, isCookingAppliance } from '../../catalog';
import {
  getFootprintWidthIn,
  getSectionPlacements,
  getSpanGapIn,
  toPlanRectangle,
  type ItemGeometry,
  type PlanRectangle,
} from '../../geometry';
import { formatInches } from '../../units';
import { createFix, createMoveStep, createWidenStep } from '../fixes/fixStep';
import { findNearestFreeOffset, hasCutoutSpacing } from '../freeOffsets';
import type { SuggestedFix } from '../issue';
import { getSectionTitle } from '../labels';
import { END_CLEARANCE_IN, SECTION_WIDTH_LIMITS } from '../limits';
import type { SectionContext } from '../sectionContext';
import { getItemReference, type CheckedDesign, type CheckedItem, type Finding } from './check';

const MIN_HEAT_DISTANCE_IN = 12;

export function checkFridgeDistance(design: CheckedDesign): Finding[] {
  return design.items
    .filter(({ product }) => product.category === 'fridge')
    .flatMap(fridge => {
      const heatSource = findHeatSource(fridge, design);
      if (!heatSource) {
        return [];
      }
      return {
        code: 'fridgeNearHeat',
        message:
          `The refrigerator is within ${formatInches(MIN_HEAT_DISTANCE_IN)} ` +
          `of the ${getProductNoun(heatSource.product)}'s heat.`,
        ...getItemReference(fridge),
        listFixes: () => [
          ...listSameSectionFixes(fridge, design),
          ...listOtherSectionFixes(fridge, design),
          ...listWiderSectionFixes(fridge, design),
        ],
      };
    });
}

/** Measures in plan, so that an appliance on an adjoining section counts too. */
function findHeatSource(fridge: CheckedItem, { spec, items }: CheckedDesign): CheckedItem | undefined {
  const placements = getSectionPlacements(spec);
  const getPlanArea = ({ occupiedBox, context }: CheckedItem) =>
    toPlanRectangle(placements[context.section.index], occupiedBox);
  const fridgeArea = getPlanArea(fridge);
  return items.find(
    other =>
      isCookingAppliance(other.product) && measurePlanDistanceIn(fridgeArea, getPlanArea(other)) < MIN_HEAT_DISTANCE_IN,
  );
}

function measurePlanDistanceIn(first: PlanRectangle, second: PlanRectangle): number {
  const gapXIn = Math.max(0, getSpanGapIn(first, second));
  const gapZIn = Math.max(0, first.minZ - second.maxZ, second.minZ - first.maxZ);
  return Math.hypot(gapXIn, gapZIn);
}

function findOffsetClearOfHeat(
  fridge: ItemGeometry,
  context: SectionContext,
  design: CheckedDesign,
): number | undefined {
  return findNearestFreeOffset(
    fridge,
    context,
    moved => hasCutoutSpacing(moved, context) && !findHeatSource({ ...moved, context }, design),
  );
}

function listSameSectionFixes(fridge: CheckedItem, design: CheckedDesign): SuggestedFix[] {
  const offsetIn = findOffsetClearOfHeat(fridge, fridge.context, design);
  return offsetIn === undefined ? [] : [createFix([createMoveStep(fridge.context.section, fridge, offsetIn)])];
}

function listOtherSectionFixes(fridge: CheckedItem, design: CheckedDesign): SuggestedFix[] {
  return design.contexts
    .filter(context => context !== fridge.context)
    .flatMap(context => {
      const offsetIn = findOffsetClearOfHeat(fridge, context, design);
      if (offsetIn === undefined) {
        return [];
      }
      return {
        label: `Move to the ${getSectionTitle(design.spec, context.section).toLowerCase()}`,
        commands: createMoveStep(context.section, fridge, offsetIn).commands,
      };
    });
}

function listWiderSectionFixes(fridge: CheckedItem, design: CheckedDesign): SuggestedFix[] {
  const { section } = fridge.context;
  const widestContext = { ...fridge.context, section: { ...section, widthIn: SECTION_WIDTH_LIMITS.maxIn } };
  const offsetIn = findOffsetClearOfHeat(fridge, widestContext, design);
  if (offsetIn === undefined) {
    return [];
  }
  const widthIn = offsetIn + getFootprintWidthIn(fridge.product) + END_CLEARANCE_IN;
  const steps = [createWidenStep(section, widthIn), createMoveStep(section, fridge, offsetIn)];
  return widthIn > section.widthIn ? [createFix(steps)] : [];
}
