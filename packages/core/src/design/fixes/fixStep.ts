import { getProductNoun, type Catalog } from '../../catalog';
import type { ItemGeometry } from '../../geometry';
import { formatInches, formatLength } from '../../units';
import type { DesignCommand } from '../commandSchema';
import type { SuggestedFix } from '../issue';
import type { DesignSpec, Section } from '../schema';

/** One part of a fix. `phrase` is its lowercase part of the label; `shortLabel` replaces it when it is the only part. */
export type FixStep = {
  phrase: string;
  shortLabel?: string;
  /** Of the steps that resize the same dimension, only the last is in the label. */
  dimensionKey?: string;
  commands: DesignCommand[];
};

/** `spec` and `section` are as they were before the rejected `command`. */
export type FixContext = { spec: DesignSpec; section: Section; command: DesignCommand; catalog: Catalog };

/** Raises `section` together with the sections that are level with it. */
export function createRaiseStep(spec: DesignSpec, section: Section, heightIn: number): FixStep {
  const levelSections = spec.sections.filter(other => other.heightIn === section.heightIn);
  return {
    phrase: `raise to ${formatInches(heightIn)}`,
    dimensionKey: `${section.id}/height`,
    commands: levelSections.map(({ id }) => ({ type: 'resizeSection', sectionId: id, heightIn })),
  };
}

export function createDeepenStep(section: Section, depthIn: number): FixStep {
  return {
    phrase: `deepen to ${formatInches(depthIn)}`,
    dimensionKey: `${section.id}/depth`,
    commands: [{ type: 'resizeSection', sectionId: section.id, depthIn }],
  };
}

export function createWidenStep(section: Section, widthIn: number): FixStep {
  return {
    phrase: `widen to ${formatLength(widthIn)}`,
    dimensionKey: `${section.id}/width`,
    commands: [{ type: 'resizeSection', sectionId: section.id, widthIn }],
  };
}

export function createMoveStep(section: Section, { item, product }: ItemGeometry, offsetIn: number): FixStep {
  return {
    phrase: `move the ${getProductNoun(product)}`,
    commands: [{ type: 'moveItem', itemId: item.id, sectionId: section.id, offsetIn }],
  };
}

export function listStepCommands(steps: FixStep[]): DesignCommand[] {
  return steps.flatMap(step => step.commands);
}

export function createFix(steps: FixStep[]): SuggestedFix {
  return { label: formatFixLabel(steps), commands: listStepCommands(steps) };
}

/** Returns a label such as "Raise to 37″, deepen to 27″ and widen to 9′". */
export function formatFixLabel(steps: FixStep[]): string {
  if (steps.length === 1 && steps[0].shortLabel) {
    return steps[0].shortLabel;
  }
  const phrasesByKey = new Map(steps.map(({ dimensionKey, phrase }) => [dimensionKey ?? phrase, phrase]));
  const phrases = [...new Set(phrasesByKey.values())];
  const leadingPhrases = phrases.slice(0, -1).join(', ');
  const label = leadingPhrases ? `${leadingPhrases} and ${phrases[phrases.length - 1]}` : phrases[0];
  return label[0].toUpperCase() + label.slice(1);
}
