import { getProductNoun } from '../../catalog';
import { getFootprintWidthIn, type ItemGeometry } from '../../geometry';
import { formatInches } from '../../units';
import { getCommandItemId, type DesignCommand } from '../commandSchema';
import type { DesignErrorCode, DesignIssue } from '../issue';
import { getRaisedBackNoun } from '../labels';
import { END_CLEARANCE_IN } from '../limits';
import type { Violation } from './violations';

type ItemViolation = Exclude<Violation, { kind: 'plungeOutOfBounds' }>;
type OverlapViolation = Extract<Violation, { kind: 'itemOverlap' | 'plungeOverlap' }>;

const ERROR_CODES: Record<Violation['kind'], DesignErrorCode> = {
  insufficientHeight: 'insufficientHeight',
  insufficientDepth: 'insufficientDepth',
  insufficientSpace: 'insufficientSpace',
  sideBlocked: 'sideBlocked',
  plungeRequired: 'plungeRequired',
  itemOutOfBounds: 'outOfBounds',
  plungeOutOfBounds: 'outOfBounds',
  itemOverlap: 'overlap',
  plungeOverlap: 'overlap',
};

/** `command` is the edit that caused the violation, if one did. */
export function describeViolation(violation: Violation, command?: DesignCommand): DesignIssue {
  const issue = { code: ERROR_CODES[violation.kind], sectionId: violation.section.id };
  if (violation.kind === 'plungeOutOfBounds') {
    return { ...issue, message: describeOutOfBounds('plunge area', command) };
  }
  return { ...issue, message: describeItemViolation(violation, command), itemId: violation.subject.item.id };
}

function describeItemViolation(violation: ItemViolation, command?: DesignCommand): string {
  const { product } = violation.subject;
  const noun = getProductNoun(product);
  switch (violation.kind) {
    case 'insufficientHeight':
      return `This ${noun} needs a ${formatInches(violation.requiredIn)} counter.`;
    case 'insufficientDepth':
      return `This ${noun} needs a section ${formatInches(violation.requiredIn)} deep.`;
    case 'insufficientSpace':
      return 'No room on this section';
    case 'sideBlocked':
      return `The ${noun} can’t face the ${getRaisedBackNoun(violation.section)}.`;
    case 'plungeRequired':
      return `This ${noun} needs a plunge area at least ${formatInches(getFootprintWidthIn(product))} wide.`;
    case 'itemOutOfBounds':
      return describeOutOfBounds(noun, command);
    case 'itemOverlap':
    case 'plungeOverlap':
      return describeOverlap(violation, command);
  }
}

function describeOutOfBounds(noun: string, command?: DesignCommand): string {
  if (command?.type === 'resizeSection' || command?.type === 'replaceItem') {
    return `The ${noun} would no longer fit.`;
  }
  return `The ${noun} must stay ${formatInches(END_CLEARANCE_IN)} from both ends of the section.`;
}

/** Names whichever of the two the command did not move, or both when it moved neither. */
function describeOverlap(violation: OverlapViolation, command?: DesignCommand): string {
  const blocker = violation.kind === 'itemOverlap' ? violation.blocker : undefined;
  const subjectNoun = getProductNoun(violation.subject.product);
  const blockerNoun = blocker ? getProductNoun(blocker.product) : 'plunge area';
  if (command && movesItem(command, violation.subject)) {
    return `That spot is taken by the ${blockerNoun}.`;
  }
  if (command && (blocker ? movesItem(command, blocker) : canMovePlunge(command))) {
    return `That spot is taken by the ${subjectNoun}.`;
  }
  return `The ${subjectNoun} would run into the ${blockerNoun}.`;
}

function movesItem(command: DesignCommand, { item, product }: ItemGeometry): boolean {
  return command.type === 'setPlunge' ? product.requiresPlunge : getCommandItemId(command) === item.id;
}

function canMovePlunge(command: DesignCommand): boolean {
  return command.type === 'setPlunge' || command.type === 'moveItem';
}
