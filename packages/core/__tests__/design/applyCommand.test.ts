import { STARTER_CATALOG } from '../../../../dev/starterCatalog';
import { applyCommands, listItems, previewCommand, type DesignCommand, type DesignErrorCode } from '../../src';
import {
  applyOrThrow,
  applySuggestedFix,
  buildAddCommand,
  buildItem,
  buildMoveCommand,
  buildResizeCommand,
  buildSpec,
  getCommandError,
  getOffsetIn,
} from '../support/designBuilders';

const spec = buildSpec('L', { items: [buildItem('fridge', 4), buildItem('sink', 50)] }, {});

test('an unchanged section keeps its identity', () => {
  const editedSpec = applyOrThrow(spec, buildMoveCommand('sink', { offsetIn: 51 }));

  expect(editedSpec.sections[1]).toBe(spec.sections[1]);
});

test('a command that changes nothing returns the same design object', () => {
  expect(applyOrThrow(spec, buildMoveCommand('sink', { offsetIn: 50 }))).toBe(spec);
});

test.each<[DesignErrorCode, DesignCommand]>([
  ['unknownSection', buildResizeCommand({ sectionId: 'section-9', widthIn: 100 })],
  ['unknownSection', buildMoveCommand('sink', { sectionId: 'section-9' })],
  ['unknownItem', { type: 'removeItem', itemId: 'grill' }],
  ['unknownProduct', buildAddCommand('door', { productSku: 'STR-FRAME' })],
  ['duplicateId', buildAddCommand('sink', { sectionId: 'section-2' })],
])('returns %s for %j', (expectedCode, command) => {
  expect(getCommandError(spec, command).code).toBe(expectedCode);
});

describe('applyCommands', () => {
  test('applies each command to the result of the one before', () => {
    const editedSpec = applyOrThrow(
      spec,
      buildResizeCommand({ widthIn: 140 }),
      buildMoveCommand('sink', { offsetIn: 120 }),
    );

    expect(getOffsetIn(editedSpec, 'sink')).toBe(120);
  });

  test('returns no design when a later command is rejected', () => {
    const result = applyCommands(
      spec,
      [buildAddCommand('door'), buildMoveCommand('sink', { offsetIn: 10 })],
      STARTER_CATALOG,
    );

    expect(result).toEqual({ ok: false, error: expect.objectContaining({ code: 'overlap' }) });
  });

  test('reports the clamp of an earlier command', () => {
    const result = applyCommands(
      spec,
      [buildResizeCommand({ widthIn: 300 }), buildAddCommand('door')],
      STARTER_CATALOG,
    );

    expect(result).toMatchObject({ ok: true, clampMessage: 'Sections can be up to 20 ft wide.' });
  });

  test('suggests a fix that includes all the commands', () => {
    const sectionId = 'section-2';
    const error = getCommandError(
      spec,
      buildAddCommand('outlet'),
      buildAddCommand('grill', { sectionId }),
      buildAddCommand('vent', { sectionId }),
    );

    const fixedSpec = applySuggestedFix(spec, error);

    expect(listItems(fixedSpec).map(item => item.id)).toEqual(['fridge', 'sink', 'outlet', 'grill', 'vent']);
  });
});

describe('previewCommand', () => {
  test('returns the blocked position with its reason', () => {
    const preview = previewCommand(spec, buildMoveCommand('sink', { offsetIn: 10 }), STARTER_CATALOG);

    expect(getOffsetIn(preview.spec, 'sink')).toBe(10);
    expect(preview.error?.message).toBe('That spot is taken by the refrigerator.');
  });

  test('does not search for a fix', () => {
    const { error } = previewCommand(spec, buildAddCommand('grill', { offsetIn: 10 }), STARTER_CATALOG);

    expect(error).not.toHaveProperty('suggestedFix');
  });
});
