import type { PlaceableProduct } from '../../catalog';
import { getBoundingSpan, getCutoutSize, getFootprintWidthIn, getSpanWidthIn, type ItemGeometry } from '../../geometry';
import { clampLength } from '../commands/clampLength';
import { tryCommands } from '../commands/evaluateCommand';
import { listOffsetsByDistance } from '../freeOffsets';
import { END_CLEARANCE_IN, SECTION_WIDTH_LIMITS } from '../limits';
import type { Plunge, Section } from '../schema';
import { createSectionContext } from '../sectionContext';
import { createWidenStep, listStepCommands, type FixContext, type FixStep } from './fixStep';

/** Adds or widens the plunge area for `subject`, and widens the section only if it has no free position for it. */
export function findPlungeSteps(subject: ItemGeometry, context: FixContext): FixStep[] {
  const { spec, section, command, catalog } = context;
  const plunge = listPlungeCandidates(subject, context).find(candidate =>
    tryCommands(spec, [...listStepCommands(createPlungeSteps(section, candidate)), command], catalog),
  );
  return plunge ? createPlungeSteps(section, plunge) : [];
}

export function getPlungeDropIn(product: PlaceableProduct): number {
  return clampLength('plungeDrop', Math.ceil(getCutoutSize(product).heightIn)).lengthIn;
}

/** Ordered by the section width that they need, then by their own width, then by distance from the requested offset. */
function listPlungeCandidates(subject: ItemGeometry, context: FixContext): Plunge[] {
  const { spec, section, catalog } = context;
  const widthIn = clampLength('plungeWidth', getFootprintWidthIn(subject.product)).lengthIn;
  const dropIn = getPlungeDropIn(subject.product);
  const hasOtherPlungeItem = createSectionContext(spec, section, catalog).geometries.some(
    ({ item, product }) => product.requiresPlunge && item.id !== subject.item.id,
  );
  const occupiedPlunge = hasOtherPlungeItem ? section.plunge : undefined;
  const startLimits = { minIn: END_CLEARANCE_IN, maxIn: SECTION_WIDTH_LIMITS.maxIn - END_CLEARANCE_IN - widthIn };
  return listOffsetsByDistance(startLimits, getRequestedOffsetIn(subject, context))
    .map(startIn => ({ startIn, widthIn, dropIn }))
    .map(plunge => (occupiedPlunge ? extendPlunge(occupiedPlunge, plunge) : plunge))
    .sort(
      (first, second) =>
        getRequiredWidthIn(section, first) - getRequiredWidthIn(section, second) || first.widthIn - second.widthIn,
    );
}

function getRequestedOffsetIn({ item, product }: ItemGeometry, { section, command }: FixContext): number {
  const hasRequestedOffset =
    command.type === 'replaceItem' || ('offsetIn' in command && command.offsetIn !== undefined);
  return hasRequestedOffset ? item.offsetIn : (section.widthIn - getFootprintWidthIn(product)) / 2;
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

function createPlungeSteps(section: Section, plunge: Plunge): FixStep[] {
  const wording = section.plunge
    ? { phrase: 'widen the plunge area' }
    : { phrase: 'add a plunge area', shortLabel: 'Add one' };
  const plungeStep: FixStep = { ...wording, commands: [{ type: 'setPlunge', sectionId: section.id, plunge }] };
  const widthIn = getRequiredWidthIn(section, plunge);
  return widthIn > section.widthIn ? [createWidenStep(section, widthIn), plungeStep] : [plungeStep];
}
