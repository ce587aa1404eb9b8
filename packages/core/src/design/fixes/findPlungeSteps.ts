import type { PlaceableProduct } from '../../catalog';
import {
  getBoundingSpan,
  getCutoutSize,
  getFootprintWidthIn,
  getPlungeBox,
  getSectionBox,
  getSpanCenterX,
  getSpanWidthIn,
  type ItemGeometry,
} from '../../geometry';
import { clampLength } from '../commands/clampLength';
import { tryCommands } from '../commands/evaluateCommand';
import { listOffsetsByDistance } from '../freeOffsets';
import { END_CLEARANCE_IN, SECTION_WIDTH_LIMITS } from '../limits';
import type { Plunge, Section } from '../schema';
import { createSectionContext } from '../sectionContext';
import { createSpreadSteps } from './createSpreadSteps';
import { createWidenStep, listStepCommands, type FixContext, type FixStep } from './fixStep';

/**
 * Adds or widens the plunge area for `subject`. Widens the section only if it has no free position for it, and moves
 * other items only if that is not enough.
 */
export function findPlungeSteps(subject: ItemGeometry, context: FixContext): FixStep[] {
  const { spec, section, command, catalog } = context;
  const isAccepted = (steps: FixStep[]) => tryCommands(spec, [...listStepCommands(steps), command], catalog);
  const plunge = listPlungeCandidates(subject, context).find(candidate =>
    isAccepted(createPlungeSteps(section, candidate)),
  );
  if (plunge) {
    return createPlungeSteps(section, plunge);
  }
  const steps = createEnclosedPlungeSteps(subject, context);
  return isAccepted(steps) ? steps : [];
}

export function getPlungeDropIn(product: PlaceableProduct): number {
  return clampLength('plungeDrop', Math.ceil(getCutoutSize(product).heightIn)).lengthIn;
}

/** Ordered by the section width that they need, then by their own width, then by distance from the requested offset. */
function listPlungeCandidates(subject: ItemGeometry, context: FixContext): Plunge[] {
  const { section } = context;
  const widthIn = clampLength('plungeWidth', getFootprintWidthIn(subject.product)).lengthIn;
  const dropIn = getPlungeDropIn(subject.product);
  const occupiedPlunge = hasOtherPlungeItem(subject, context) ? section.plunge : undefined;
  const startLimits = { minIn: END_CLEARANCE_IN, maxIn: SECTION_WIDTH_LIMITS.maxIn - END_CLEARANCE_IN - widthIn };
  return listOffsetsByDistance(startLimits, getRequestedOffsetIn(subject, context))
    .map(startIn => ({ startIn, widthIn, dropIn }))
    .map(plunge => (occupiedPlunge ? extendPlunge(occupiedPlunge, plunge) : plunge))
    .sort(
      (first, second) =>
        getRequiredWidthIn(section, first) - getRequiredWidthIn(section, second) || first.widthIn - second.widthIn,
    );
}

/** Extends the existing plunge area to the right, and shifts the items on that side by the same distance. */
function createEnclosedPlungeSteps(subject: ItemGeometry, context: FixContext): FixStep[] {
  const { spec, section, catalog } = context;
  const { plunge } = section;
  const plungeBox = getPlungeBox(section);
  if (!plunge || !plungeBox) {
    return [];
  }
  const footprintIn = getFootprintWidthIn(subject.product);
  const widerPlunge = hasOtherPlungeItem(subject, context)
    ? { ...plunge, widthIn: plunge.widthIn + footprintIn }
    : { ...plunge, widthIn: Math.max(plunge.widthIn, footprintIn), dropIn: getPlungeDropIn(subject.product) };
  const gaps = { leftIn: 0, rightIn: widerPlunge.widthIn - plunge.widthIn };
  return [
    ...createSpreadSteps(createSectionContext(spec, section, catalog), plungeBox, gaps),
    createPlungeStep(section, widerPlunge),
  ];
}

function hasOtherPlungeItem(subject: ItemGeometry, { spec, section, catalog }: FixContext): boolean {
  return createSectionContext(spec, section, catalog).geometries.some(
    ({ item, product }) => product.requiresPlunge && item.id !== subject.item.id,
  );
}

function getRequestedOffsetIn(subject: ItemGeometry, context: FixContext): number {
  const { section, command } = context;
  const hasRequestedOffset =
    command.type === 'replaceItem' || ('offsetIn' in command && command.offsetIn !== undefined);
  if (hasRequestedOffset) {
    return subject.item.offsetIn;
  }
  const emptyPlungeBox = hasOtherPlungeItem(subject, context) ? undefined : getPlungeBox(section);
  return getSpanCenterX(emptyPlungeBox ?? getSectionBox(section)) - getFootprintWidthIn(subject.product) / 2;
}

function extendPlunge(plunge: Plunge, addition: Plunge): Plunge {
  const span = getBoundingSpan(
    [plunge, addition].map(({ startIn, widthIn }) => ({ minX: startIn, maxX: startIn + widthIn })),
  );
  return { ...plunge, startIn: span.minX, widthIn: getSpanWidthIn(span) };
}

function getRequiredWidthIn(section: Section, plunge: Plunge): number {
  return Math.max(section.widthIn, plunge.startIn + plunge.widthIn + END_CLEARANCE_IN);
}

function createPlungeStep(section: Section, plunge: Plunge): FixStep {
  const wording = section.plunge
    ? { phrase: 'widen the plunge area' }
    : { phrase: 'add a plunge area', shortLabel: 'Add one' };
  return { ...wording, commands: [{ type: 'setPlunge', sectionId: section.id, plunge }] };
}

function createPlungeSteps(section: Section, plunge: Plunge): FixStep[] {
  const plungeStep = createPlungeStep(section, plunge);
  const widthIn = getRequiredWidthIn(section, plunge);
  return widthIn > section.widthIn ? [createWidenStep(section, widthIn), plungeStep] : [plungeStep];
}
