import { createDesignSpec, DEFAULT_FINISHES, type DesignCommand, type DesignSpec } from '../../src';
import {
  applyOrThrow,
  buildItem,
  buildPlunge,
  buildSingleSectionSpec,
  buildSpec,
  getCommandError,
} from '../support/designBuilders';

describe('sections', () => {
  test('a new section takes the lowest unused id', () => {
    const spec = buildSpec('straight', {}, {});

    const editedSpec = applyOrThrow(spec, { type: 'removeSection', sectionId: 'section-1' }, { type: 'addSection' });

    expect(editedSpec.sections).toMatchObject([
      { id: 'section-2', index: 0 },
      { id: 'section-1', index: 1 },
    ]);
  });

  test.each<[string, DesignSpec, DesignCommand]>([
    ['adding to an L', createDesignSpec('L'), { type: 'addSection' }],
    ['adding a fourth', buildSpec('straight', {}, {}, {}), { type: 'addSection' }],
    ['removing from a U', createDesignSpec('U'), { type: 'removeSection', sectionId: 'section-1' }],
    ['removing the only one', createDesignSpec('straight'), { type: 'removeSection', sectionId: 'section-1' }],
  ])('rejects %s', (_description, spec, command) => {
    expect(getCommandError(spec, command).code).toBe('invalidLayout');
  });
});

describe('setLayout', () => {
  const spec = buildSpec('L', { widthIn: 50 }, { widthIn: 60 });

  test.each([
    ['island', [50]],
    ['straight', [50, 60]],
    ['U', [50, 60, 96]],
  ] as const)('an L that becomes %s has the widths %j', (layout, expectedWidths) => {
    const expectedSpec = buildSpec(layout, ...expectedWidths.map(widthIn => ({ widthIn })));

    expect(applyOrThrow(spec, { type: 'setLayout', layout })).toEqual(expectedSpec);
  });
});

describe('setFinishes', () => {
  test('changes only the named finishes', () => {
    const editedSpec = applyOrThrow(buildSingleSectionSpec(), { type: 'setFinishes', sidingId: 'SID-BRICK' });

    expect(editedSpec.finishes).toEqual({ ...DEFAULT_FINISHES, sidingId: 'SID-BRICK' });
  });

  test('rejects a part of another category', () => {
    expect(getCommandError(buildSingleSectionSpec(), { type: 'setFinishes', countertopId: 'SID-BRICK' }).code).toBe(
      'unknownFinish',
    );
  });
});

describe('setFuelType', () => {
  const propaneCommand: DesignCommand = { type: 'setFuelType', fuelType: 'propane' };
  const doorsOnBothFaces = [buildItem('door', 2), buildItem('door', 2, { id: 'back-door', sideHint: 'back' })];

  test('leaves a vent that is not blocked', () => {
    const spec = buildSingleSectionSpec({ items: [buildItem('vent', 40)] });

    expect(applyOrThrow(spec, propaneCommand).sections[0]).toBe(spec.sections[0]);
  });

  test('moves a blocked vent to the other face when that is nearest', () => {
    const spec = buildSingleSectionSpec({ items: [buildItem('vent', 40), buildItem('door', 40)] });

    expect(applyOrThrow(spec, propaneCommand).sections[0].items[0]).toEqual(
      buildItem('vent', 40, { sideHint: 'back' }),
    );
  });

  test('keeps a blocked vent on its face when the other is no nearer', () => {
    const spec = buildSingleSectionSpec({ items: [buildItem('vent', 4), ...doorsOnBothFaces] });

    expect(applyOrThrow(spec, propaneCommand).sections[0].items[0]).toEqual(buildItem('vent', 19));
  });

  test('is rejected when a vent has no free offset', () => {
    const spec = buildSingleSectionSpec({ widthIn: 24, items: [buildItem('vent', 4), ...doorsOnBothFaces] });

    expect(getCommandError(spec, propaneCommand).message).toBe('The vent would run into the door.');
  });
});

test('mirrorDesign reverses the sections and reflects each footprint and plunge area', () => {
  const spec = buildSpec('L', { items: [buildItem('sink', 10)] }, { plunge: buildPlunge(20) });

  expect(applyOrThrow(spec, { type: 'mirrorDesign' }).sections).toMatchObject([
    { id: 'section-2', index: 0, angleDeg: 0, plunge: buildPlunge(43) },
    { id: 'section-1', index: 1, angleDeg: 90, items: [buildItem('sink', 71)] },
  ]);
});
