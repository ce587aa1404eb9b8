import {
  ASK_SUGGESTIONS,
  DEFAULT_STEP_UP,
  fitSectionsToLayout,
  INCHES_PER_FOOT,
  type DesignIntent,
  type DesignSpec,
  type Section,
} from '@patiowright/core';
import {
  buildAddIntent,
  buildFridgeIntent,
  buildGrillIntents,
  buildSeatingIntent,
  buildSinkIntents,
  buildWidthIntent,
} from './intentBuilders';

/** `left` and `right` are the same section in a design that has one. */
type EditTarget = { spec: DesignSpec; left: Section; right: Section };

const SINGLE_SECTION_KITCHEN_WIDTH_IN = 132;

function buildFamilyKitchen({ left, right }: EditTarget): DesignIntent[] {
  const isSingleSection = left === right;
  return [
    ...(isSingleSection ? [buildWidthIntent(left.id, SINGLE_SECTION_KITCHEN_WIDTH_IN)] : []),
    buildSeatingIntent(left.id),
    buildFridgeIntent(left.id),
    ...buildSinkIntents(left.id, isSingleSection ? 'left' : 'center'),
    ...buildGrillIntents(right.id, isSingleSection ? 'right' : 'center'),
    { type: 'fixWarnings' },
  ];
}

function buildPizzaKitchen({ spec }: EditTarget): DesignIntent[] {
  const [left, right] = fitSectionsToLayout(spec.sections, 'L');
  return [
    { type: 'setLayout', layout: 'L' },
    { type: 'setStepUp', sectionId: left.id, stepUp: DEFAULT_STEP_UP },
    buildSeatingIntent(left.id),
    buildAddIntent(left.id, 'OVN-FONTANA-MARGHERITA', { kind: 'area', area: 'right' }),
    ...buildGrillIntents(right.id, 'center'),
    { type: 'fixWarnings' },
  ];
}

function buildLengthenIntent({ id, widthIn }: Section): DesignIntent {
  return buildWidthIntent(id, widthIn + INCHES_PER_FOOT);
}

function buildLeftSink({ left }: EditTarget): DesignIntent[] {
  return buildSinkIntents(left.id, 'center');
}

const CANNED_EDITS: Record<string, (target: EditTarget) => DesignIntent[]> = {
  [ASK_SUGGESTIONS.familyKitchen]: buildFamilyKitchen,
  [ASK_SUGGESTIONS.pizzaKitchen]: buildPizzaKitchen,
  [ASK_SUGGESTIONS.fixWarnings]: () => [{ type: 'fixWarnings' }],
  [ASK_SUGGESTIONS.addGrill]: ({ right }) => buildGrillIntents(right.id, 'right'),
  [ASK_SUGGESTIONS.addSink]: buildLeftSink,
  [ASK_SUGGESTIONS.addFridge]: ({ left }) => [buildFridgeIntent(left.id)],
  [ASK_SUGGESTIONS.addSeating]: ({ left }) => [buildSeatingIntent(left.id)],
  [ASK_SUGGESTIONS.lengthen]: ({ left }) => [buildLengthenIntent(left)],
  [ASK_SUGGESTIONS.modernFinishes]: () => [
    {
      type: 'setFinishes',
      countertopId: 'TOP-QUARTZITE-WHITE',
      sidingId: 'SID-PORCELAIN',
      colorId: 'charcoal',
      trimId: 'TRM-BLACK',
    },
  ],
  [ASK_SUGGESTIONS.rusticFinishes]: () => [
    {
      type: 'setFinishes',
      countertopId: 'TOP-TRAVERTINE',
      sidingId: 'SID-BRICK',
      colorId: 'natural',
      trimId: 'TRM-BRONZE',
    },
  ],
  'Add a sink': buildLeftSink,
  'Add a sink to the left section': buildLeftSink,
  'Make it 30 feet': ({ left }) => [buildWidthIntent(left.id, 30 * INCHES_PER_FOOT)],
  'Make the left side a foot longer and put a sink there with a door under it': target => [
    buildLengthenIntent(target.left),
    ...buildLeftSink(target),
  ],
};

function normalizeText(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

/** Looks `text` up without regard to letter case, spacing and punctuation. */
export function findCannedIntents(text: string, spec: DesignSpec): DesignIntent[] | undefined {
  const cannedText = Object.keys(CANNED_EDITS).find(candidate => normalizeText(candidate) === normalizeText(text));
  const target = { spec, left: spec.sections[0], right: spec.sections[spec.sections.length - 1] };
  return cannedText ? CANNED_EDITS[cannedText](target) : undefined;
}
