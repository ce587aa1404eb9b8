import { getCornerNeighbors, getPlungeBox, isTopMounted, overlapsInWidth, type Span } from '../../geometry';
import { formatInches } from '../../units';
import { createSpreadSteps, type SideLengths } from '../fixes/createSpreadSteps';
import { createFix, createWidenStep } from '../fixes/fixStep';
import { createShiftCommands } from '../fixes/shiftCommands';
import type { SuggestedFix } from '../issue';
import type { SectionContext } from '../sectionContext';
import type { CheckedDesign, Finding } from './check';

const WIDE_LANDING_IN = 24;
export const NARROW_LANDING_IN = 12;

/** The clear counter on each side of a plunge area. */
type Landing = SideLengths;
type Direction = 'left' | 'right';
type CounterPosition = { context: SectionContext; x: number };

const SUFFICIENT_LANDINGS: Landing[] = [
  { leftIn: NARROW_LANDING_IN, rightIn: WIDE_LANDING_IN },
  { leftIn: WIDE_LANDING_IN, rightIn: NARROW_LANDING_IN },
];

export function checkLandingAreas(design: CheckedDesign): Finding[] {
  return design.contexts.flatMap(context => {
    const plungeBox = getPlungeBox(context.section);
    if (!plungeBox) {
      return [];
    }
    const landing = {
      leftIn: measureClearCounterIn({ context, x: plungeBox.minX }, 'left', design),
      rightIn: measureClearCounterIn({ context, x: plungeBox.maxX }, 'right', design),
    };
    if (SUFFICIENT_LANDINGS.some(({ leftIn, rightIn }) => landing.leftIn >= leftIn && landing.rightIn >= rightIn)) {
      return [];
    }
    return {
      code: 'insufficientLanding',
      message:
        `A grill needs ${formatInches(WIDE_LANDING_IN)} of clear counter on one side ` +
        `and ${formatInches(NARROW_LANDING_IN)} on the other.`,
      sectionId: context.section.id,
      itemId: context.geometries.find(({ product }) => product.requiresPlunge)?.item.id,
      listFixes: () => [
        ...listShiftFixes(context, plungeBox, landing),
        ...listSpreadFixes(context, plungeBox, landing),
      ],
    };
  });
}

/** Measures to the nearest obstacle, continuing onto a corner unit or onto a level section in the same line. */
function measureClearCounterIn({ context, x }: CounterPosition, direction: Direction, design: CheckedDesign): number {
  const { section } = context;
  const isLeft = direction === 'left';
  const gaps = listCounterObstacles(context)
    .map(obstacle => (isLeft ? x - obstacle.maxX : obstacle.minX - x))
    .filter(gapIn => gapIn >= 0);
  if (gaps.length > 0) {
    return Math.min(...gaps);
  }
  const endDistanceIn = isLeft ? x : section.widthIn - x;
  const cornerNeighbor = getCornerNeighbors(design.spec, section)[direction];
  if (cornerNeighbor) {
    return endDistanceIn + cornerNeighbor.depthIn;
  }
  const neighbor: SectionContext | undefined = design.contexts[section.index + (isLeft ? -1 : 1)];
  if (neighbor?.section.heightIn !== section.heightIn) {
    return endDistanceIn;
  }
  const neighborEnd = { context: neighbor, x: isLeft ? neighbor.section.widthIn : 0 };
  return endDistanceIn + measureClearCounterIn(neighborEnd, direction, design);
}

function listCounterObstacles({ section, geometries }: SectionContext): Span[] {
  const itemBoxes = geometries.filter(({ product }) => isTopMounted(product)).map(({ occupiedBox }) => occupiedBox);
  const plungeBox = getPlungeBox(section);
  return plungeBox ? [...itemBoxes, plungeBox] : itemBoxes;
}

/** Shifts the plunge area with all that is in and below it, and widens the section by what the right side then lacks. */
function listShiftFixes({ section, geometries }: SectionContext, plungeSpan: Span, landing: Landing): SuggestedFix[] {
  const group = {
    geometries: geometries.filter(({ occupiedBox }) => overlapsInWidth(occupiedBox, plungeSpan)),
    hasPlunge: true,
  };
  return SUFFICIENT_LANDINGS.map(target => {
    const minShiftIn = target.leftIn - landing.leftIn;
    const maxShiftIn = landing.rightIn - target.rightIn;
    const shiftIn = Math.max(minShiftIn, Math.min(0, maxShiftIn));
    return { shiftIn, extraWidthIn: Math.max(0, shiftIn - maxShiftIn) };
  })
    .sort((first, second) => Math.abs(first.shiftIn) - Math.abs(second.shiftIn))
    .map(({ shiftIn, extraWidthIn }) => {
      const steps = extraWidthIn > 0 ? [createWidenStep(section, section.widthIn + extraWidthIn)] : [];
      if (shiftIn !== 0) {
        steps.push({ phrase: 'move the plunge area', commands: createShiftCommands(section, group, shiftIn) });
      }
      return createFix(steps);
    });
}

/** Inserts the counter that each side lacks, the smaller total first. */
function listSpreadFixes(context: SectionContext, plungeSpan: Span, landing: Landing): SuggestedFix[] {
  return SUFFICIENT_LANDINGS.map(target => ({
    leftIn: Math.max(0, target.leftIn - landing.leftIn),
    rightIn: Math.max(0, target.rightIn - landing.rightIn),
  }))
    .sort((first, second) => first.leftIn + first.rightIn - (second.leftIn + second.rightIn))
    .map(gaps => createFix(createSpreadSteps(context, plungeSpan, gaps)));
}
