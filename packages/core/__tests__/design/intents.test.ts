import fc from 'fast-check';
import { STARTER_CATALOG } from '../../../../dev/starterCatalog';
import {
  applyIntents,
  getDesignWarnings,
  validateDesignSpec,
  type DesignIntent,
  type DesignIssue,
  type DesignSpec,
  type IntentPosition,
} from '../../src';
import { assertProperty } from '../support/assertProperty';
import { editedSpecArbitrary } from '../support/designArbitraries';
import {
  applyOrThrow,
  applySuggestedFix,
  buildItem,
  buildPlunge,
  buildSingleSectionSpec,
  getOffsetIn,
  type TestProduct,
} from '../support/designBuilders';

const EMPTY_SPEC = buildSingleSectionSpec();
const UNDER_SINK: IntentPosition = { kind: 'relative', relation: 'alignedWith', anchorItemId: 'sink' };
const ON_THE_RIGHT: IntentPosition = { kind: 'area', area: 'right' };

function buildAddIntent(
  product: TestProduct,
  position: IntentPosition | null,
): Extract<DesignIntent, { type: 'addItem' }> {
  const { id, productSku } = buildItem(product, 0);
  return { type: 'addItem', sectionId: 'section-1', itemId: id, productSku, position, sideHint: null };
}

/** Applies the resolved commands anew, as the app does. */
function getEditedSpec(spec: DesignSpec, ...intents: DesignIntent[]): DesignSpec {
  const result = applyIntents(spec, intents, STARTER_CATALOG);
  if (!result.ok) {
    throw new Error(`Expected the intents to be accepted, received ${result.error.code}`);
  }
  return applyOrThrow(spec, ...result.commands);
}

function findIntentError(spec: DesignSpec, ...intents: DesignIntent[]): DesignIssue | undefined {
  const result = applyIntents(spec, intents, STARTER_CATALOG);
  return result.ok ? undefined : result.error;
}

test.each([
  ['left', 2],
  ['center', 40],
  ['right', 79],
] as const)('a sink in the %s area is placed at offset %i', (area, expectedOffsetIn) => {
  const spec = getEditedSpec(EMPTY_SPEC, buildAddIntent('sink', { kind: 'area', area }));

  expect(getOffsetIn(spec, 'sink')).toBe(expectedOffsetIn);
});

test.each([
  ['alignedWith', 39],
  ['leftOf', 21],
  ['rightOf', 57],
] as const)('a door that is %s a sink at offset 40 is placed at offset %i', (relation, expectedOffsetIn) => {
  const specWithSink = buildSingleSectionSpec({ items: [buildItem('sink', 40)] });

  const spec = getEditedSpec(
    specWithSink,
    buildAddIntent('door', { kind: 'relative', relation, anchorItemId: 'sink' }),
  );

  expect(getOffsetIn(spec, 'door')).toBe(expectedOffsetIn);
});

test('a position can refer to an item that an earlier intent added', () => {
  const sinkIntent = buildAddIntent('sink', { kind: 'offset', offsetIn: 60 });

  const spec = getEditedSpec(EMPTY_SPEC, sinkIntent, buildAddIntent('door', UNDER_SINK));

  expect(getOffsetIn(spec, 'door')).toBe(59);
});

test('a sink is placed where the door under it fits too', () => {
  const specWithDoor = buildSingleSectionSpec({ items: [buildItem('door', 40, { id: 'existing-door' })] });
  const sinkIntent = buildAddIntent('sink', { kind: 'area', area: 'center' });

  const spec = getEditedSpec(specWithDoor, sinkIntent, buildAddIntent('door', UNDER_SINK));

  expect([getOffsetIn(spec, 'sink'), getOffsetIn(spec, 'door')]).toEqual([24, 23]);
});

test('the suggested fix widens a full section for both a sink and its door', () => {
  const fullSpec = buildSingleSectionSpec({ widthIn: 28, items: [buildItem('fridge', 2)] });
  const error = findIntentError(fullSpec, buildAddIntent('sink', ON_THE_RIGHT), buildAddIntent('door', UNDER_SINK));

  const spec = applySuggestedFix(fullSpec, error);

  expect(spec.sections[0].items.map(item => item.id)).toEqual(['fridge', 'sink', 'door']);
});

test('in an occupied area an item keeps the recommended frame between cut-outs', () => {
  const specWithBurner = buildSingleSectionSpec({ items: [buildItem('burner', 81)] });

  const spec = getEditedSpec(specWithBurner, buildAddIntent('sink', ON_THE_RIGHT));

  expect(getDesignWarnings(spec, STARTER_CATALOG).map(warning => warning.code)).not.toContain(
    'insufficientCutoutSpacing',
  );
});

test('a stated offset that is taken is an error, not a search', () => {
  const specWithBurner = buildSingleSectionSpec({ items: [buildItem('burner', 40)] });

  expect(findIntentError(specWithBurner, buildAddIntent('sink', { kind: 'offset', offsetIn: 40 }))?.code).toBe(
    'overlap',
  );
});

test('a grill on the right gets a plunge area that leaves 12 in of counter at the end', () => {
  const spec = getEditedSpec(EMPTY_SPEC, buildAddIntent('grill', ON_THE_RIGHT));

  expect(spec.sections[0].plunge).toEqual(buildPlunge(51));
});

test('moving a grill to an area moves its plunge area', () => {
  const specWithGrill = buildSingleSectionSpec({ plunge: buildPlunge(12), items: [buildItem('grill', 12)] });

  const spec = getEditedSpec(specWithGrill, {
    type: 'moveItem',
    itemId: 'grill',
    sectionId: 'section-1',
    position: ON_THE_RIGHT,
    sideHint: null,
  });

  expect(spec.sections[0].plunge).toEqual(buildPlunge(51));
});

test('a grill that needs a wider section is an error, because widening was not requested', () => {
  const error = findIntentError(buildSingleSectionSpec({ widthIn: 30 }), buildAddIntent('grill', ON_THE_RIGHT));

  expect(error?.code).toBe('plungeRequired');
});

test('the suggested fix also carries out the intents after the rejected one', () => {
  const fullSpec = buildSingleSectionSpec({ widthIn: 28, items: [buildItem('fridge', 2)] });
  const error = findIntentError(fullSpec, buildAddIntent('sink', null), buildAddIntent('outlet', null));

  const spec = applySuggestedFix(fullSpec, error);

  expect(spec.sections[0].items.map(item => item.id)).toEqual(['fridge', 'sink', 'outlet']);
});

test('a position relative to a missing item is an error', () => {
  expect(findIntentError(EMPTY_SPEC, buildAddIntent('door', UNDER_SINK))?.code).toBe('unknownItem');
});

test('a null size keeps the current size', () => {
  const spec = getEditedSpec(EMPTY_SPEC, {
    type: 'resizeSection',
    sectionId: 'section-1',
    widthIn: null,
    heightIn: 40,
    depthIn: null,
  });

  expect(spec.sections[0]).toMatchObject({ widthIn: 96, heightIn: 40, depthIn: 30 });
});

test('a null finish keeps the current finish', () => {
  const spec = getEditedSpec(EMPTY_SPEC, {
    type: 'setFinishes',
    countertopId: null,
    sidingId: 'SID-BRICK',
    colorId: null,
    trimId: null,
  });

  expect(spec.finishes).toEqual({ ...EMPTY_SPEC.finishes, sidingId: 'SID-BRICK' });
});

test('fixWarnings adds everything that a new grill needs', () => {
  const spec = getEditedSpec(EMPTY_SPEC, buildAddIntent('grill', ON_THE_RIGHT), { type: 'fixWarnings' });

  expect(getDesignWarnings(spec, STARTER_CATALOG)).toEqual([]);
});

test('on any design, a placement or its suggested fix leaves a valid design', () => {
  const productArbitrary = fc.constantFrom<TestProduct>('grill', 'sink', 'fridge', 'door');
  assertProperty(
    fc.property(editedSpecArbitrary, productArbitrary, (spec, product) => {
      const intent = { ...buildAddIntent(product, ON_THE_RIGHT), sectionId: spec.sections[0].id };

      const result = applyIntents(spec, [intent], STARTER_CATALOG);

      const commands = result.ok ? result.commands : (result.error.suggestedFix?.commands ?? []);
      expect(validateDesignSpec(applyOrThrow(spec, ...commands), STARTER_CATALOG)).toEqual([]);
    }),
  );
});

test.each<[IntentPosition, number]>([
  [{ kind: 'offset', offsetIn: 9 }, 72],
  [{ kind: 'area', area: 'left' }, 79],
  [{ kind: 'area', area: 'right' }, 2],
])('the position %j on the back is read from behind, as offset %i', (position, expectedOffsetIn) => {
  const intent = { ...buildAddIntent('sink', position), sideHint: 'back' } as const;

  expect(getOffsetIn(getEditedSpec(EMPTY_SPEC, intent), 'sink')).toBe(expectedOffsetIn);
});

test('a grill stays where its empty plunge area is, when that has to be widened', () => {
  const spec = buildSingleSectionSpec({ widthIn: 144, plunge: { ...buildPlunge(10), widthIn: 25 } });

  expect(getOffsetIn(getEditedSpec(spec, buildAddIntent('grill', null)), 'grill')).toBe(6);
});

test('a fix that widens a section for two items names only the final width', () => {
  const spec = buildSingleSectionSpec({ widthIn: 24, items: [buildItem('sink', 2)] });
  const intents = ['second-sink', 'third-sink'].map(itemId => ({ ...buildAddIntent('sink', null), itemId }));

  expect(findIntentError(spec, ...intents)?.suggestedFix?.label).toMatch(/^Widen to \S+$/);
});
