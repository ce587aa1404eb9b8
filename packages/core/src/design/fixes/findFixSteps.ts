import { getFootprintWidthIn, getItemGeometry, getPlungeBox, type ItemGeometry } from '../../geometry';
import { getCommandItemId } from '../commandSchema';
import { findLowestFreeOffset, findNearestFreeOffset } from '../freeOffsets';
import { END_CLEARANCE_IN, SECTION_WIDTH_LIMITS } from '../limits';
import type { Section } from '../schema';
import { createSectionContext } from '../sectionContext';
import { findPositionViolation, type Violation } from '../validation/violations';
import {
  createDeepenStep,
  createMoveStep,
  createRaiseStep,
  createWidenStep,
  type FixContext,
  type FixStep,
} from './fixStep';
import { findPlungeSteps } from './findPlungeSteps';
import { findSlideSteps } from './findSlideSteps';

type ItemOverlap = Extract<Violation, { kind: 'itemOverlap' }>;

/** Returns the steps that remove one violation of the rejected command, or none when no fix is known. */
export function findFixSteps(violation: Violation, context: FixContext): FixStep[] {
  const { spec, section, command } = context;
  if (violation.kind === 'itemOutOfBounds' || violation.kind === 'plungeOutOfBounds') {
    return command.type === 'resizeSection'
      ? findSlideSteps(violation.section.widthIn, context)
      : findWidenToContainSteps(violation.section, context);
  }
  if (violation.kind === 'itemOverlap') {
    return findFixtureMoveSteps(violation, context);
  }
  // The remaining steps enlarge the section for an item, and a section command at the end would revert them.
  if (getCommandItemId(command) !== violation.subject.item.id) {
    return [];
  }
  switch (violation.kind) {
    case 'insufficientHeight':
      return [createRaiseStep(spec, section, violation.requiredIn)];
    case 'insufficientDepth':
      return [createDeepenStep(section, violation.requiredIn)];
    case 'plungeRequired':
    case 'insufficientSpace':
      return violation.subject.product.requiresPlunge
        ? findPlungeSteps(violation.subject, context)
        : findWidenToFitSteps(violation.subject, context);
    case 'sideBlocked':
    case 'plungeOverlap':
      return [];
  }
}

/** Widens the section by the least amount that gives `subject` a free offset. */
function findWidenToFitSteps(subject: ItemGeometry, { spec, section, catalog }: FixContext): FixStep[] {
  const widestSection = { ...section, widthIn: SECTION_WIDTH_LIMITS.maxIn };
  const offsetIn = findLowestFreeOffset(subject, createSectionContext(spec, widestSection, catalog));
  if (offsetIn === undefined) {
    return [];
  }
  return [createWidenStep(section, offsetIn + getFootprintWidthIn(subject.product) + END_CLEARANCE_IN)];
}

/** Widens the section until it contains what the command put past its right end. */
function findWidenToContainSteps(editedSection: Section, { spec, section, catalog }: FixContext): FixStep[] {
  const { geometries } = createSectionContext(spec, editedSection, catalog);
  const maxX = Math.max(
    getPlungeBox(editedSection)?.maxX ?? 0,
    ...geometries.map(({ occupiedBox }) => occupiedBox.maxX),
  );
  const widthIn = maxX + END_CLEARANCE_IN;
  return widthIn > section.widthIn ? [createWidenStep(section, widthIn)] : [];
}

/** Moves a fixture that is in the way to the nearest offset that is free both before and after the command. */
function findFixtureMoveSteps(overlap: ItemOverlap, { spec, section, command, catalog }: FixContext): FixStep[] {
  const fixture = [overlap.blocker, overlap.subject].find(
    ({ item, product }) => product.mountType === 'fixture' && item.id !== getCommandItemId(command),
  );
  if (!fixture) {
    return [];
  }
  const editedContext = createSectionContext(spec, overlap.section, catalog);
  const offsetIn = findNearestFreeOffset(
    fixture,
    createSectionContext(spec, section, catalog),
    ({ item, product }) => !findPositionViolation(getItemGeometry(item, product, editedContext), editedContext),
  );
  return offsetIn === undefined ? [] : [createMoveStep(section, fixture, offsetIn)];
}
