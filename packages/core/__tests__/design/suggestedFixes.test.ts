import { listItems, type DesignCommand, type DesignErrorCode, type DesignSpec, type Section } from '../../src';
import {
  applySuggestedFix,
  buildAddCommand,
  buildGrillSection,
  buildItem,
  buildPlunge,
  buildResizeCommand,
  buildSingleSectionSpec,
  buildSpec,
  getCommandError,
  getOffsetIn,
  type TestProduct,
} from '../support/designBuilders';

function applyCommandFix(spec: DesignSpec, command: DesignCommand): DesignSpec {
  return applySuggestedFix(spec, getCommandError(spec, command));
}

test.each<[TestProduct, Partial<Section>, DesignErrorCode, string, string]>([
  ['grill', {}, 'plungeRequired', 'This grill needs a plunge area at least 33″ wide.', 'Add one'],
  ['tallFridge', {}, 'insufficientHeight', 'This refrigerator needs a 37″ counter.', 'Raise to 37″'],
  ['griddle', { depthIn: 26 }, 'insufficientDepth', 'This griddle needs a section 27″ deep.', 'Deepen to 27″'],
  ['oven', {}, 'insufficientDepth', 'This pizza oven needs a section 34″ deep.', 'Deepen to 34″'],
  ['fridge', { widthIn: 24 }, 'insufficientSpace', 'No room on this section', 'Widen to 2′4″'],
])('adding a %s to a section with %j returns %s with a fix', (product, section, code, message, label) => {
  const error = getCommandError(buildSingleSectionSpec(section), buildAddCommand(product));

  expect(error).toMatchObject({ code, message, suggestedFix: { label } });
});

describe('enlarging a section', () => {
  test('chains every step, names each in the label and ends with the rejected command', () => {
    const spec = buildSingleSectionSpec({ widthIn: 24, depthIn: 24 });
    const command = buildAddCommand('tallFridge');

    expect(getCommandError(spec, command).suggestedFix).toEqual({
      label: 'Raise to 37″, deepen to 26″ and widen to 2′6″',
      commands: [
        buildResizeCommand({ heightIn: 37 }),
        buildResizeCommand({ depthIn: 26 }),
        buildResizeCommand({ widthIn: 30 }),
        command,
      ],
    });
  });

  test('raises only the sections that are level with it', () => {
    const fixedSpec = applyCommandFix(buildSpec('U', {}, {}, { heightIn: 32 }), buildAddCommand('tallFridge'));

    expect(fixedSpec.sections.map(section => section.heightIn)).toEqual([37, 37, 32]);
  });

  test('widens by the least amount that fits', () => {
    const spec = buildSingleSectionSpec({ widthIn: 36, items: [buildItem('fridge', 2)] });

    expect(applyCommandFix(spec, buildAddCommand('sink')).sections[0].widthIn).toBe(43);
  });

  test('widens to contain an offset past the right end', () => {
    expect(
      applyCommandFix(buildSingleSectionSpec(), buildAddCommand('sink', { offsetIn: 90 })).sections[0].widthIn,
    ).toBe(107);
  });

  test('is not offered beyond 20 ft', () => {
    expect(
      getCommandError(buildSingleSectionSpec(), buildAddCommand('sink', { offsetIn: 230 })).suggestedFix,
    ).toBeUndefined();
  });
});

test('a full 20 ft section returns advice in place of a fix', () => {
  const spec = buildSingleSectionSpec({ widthIn: 240, plunge: buildPlunge(2, { widthIn: 236 }) });

  expect(getCommandError(spec, buildAddCommand('sink')).message).toBe(
    'No room on this section. Remove an item, or use another section.',
  );
});

describe('a plunge area for a grill', () => {
  test('is centered, with the drop at the cut-out height rounded up', () => {
    const fixedSpec = applyCommandFix(buildSingleSectionSpec(), buildAddCommand('grill'));

    expect(fixedSpec.sections[0].plunge).toEqual({ startIn: 31, widthIn: 33, dropIn: 9 });
  });

  test('takes the free position nearest the requested offset', () => {
    const spec = buildSingleSectionSpec({ items: [buildItem('sink', 10)] });

    expect(applyCommandFix(spec, buildAddCommand('grill', { offsetIn: 12 })).sections[0].plunge?.startIn).toBe(25);
  });

  test('widens a section that has no free position, and says so', () => {
    const spec = buildSingleSectionSpec({ widthIn: 48, items: [buildItem('fridge', 2)] });

    expect(getCommandError(spec, buildAddCommand('grill')).suggestedFix?.label).toBe(
      'Widen to 5′1″ and add a plunge area',
    );
  });

  describe('that already holds a grill', () => {
    const spec = buildSingleSectionSpec(buildGrillSection(20));

    test('is widened for a wider replacement', () => {
      const fixedSpec = applyCommandFix(spec, { type: 'replaceItem', itemId: 'grill', productSku: 'GRL-DCS-9-48' });

      expect(fixedSpec.sections[0].plunge).toEqual({ startIn: 20, widthIn: 48, dropIn: 11 });
    });

    test('is widened for a second grill', () => {
      const fixedSpec = applyCommandFix(spec, buildAddCommand('grill', { itemId: 'second-grill' }));

      expect(fixedSpec.sections[0].plunge).toEqual({ startIn: 20, widthIn: 66, dropIn: 9 });
    });
  });

  describe('between a sink and a burner', () => {
    const spec = buildSingleSectionSpec(buildGrillSection(20, buildItem('sink', 2), buildItem('burner', 56)));

    test('moves the burner by the width of a second grill', () => {
      const fixedSpec = applyCommandFix(spec, buildAddCommand('grill', { itemId: 'second-grill' }));

      expect(getOffsetIn(fixedSpec, 'burner')).toBe(56 + 33);
    });

    test('moves the burner by the extra width of a replacement', () => {
      const fixedSpec = applyCommandFix(spec, { type: 'replaceItem', itemId: 'grill', productSku: 'GRL-DCS-9-48' });

      expect(getOffsetIn(fixedSpec, 'burner')).toBe(56 + 15);
    });
  });
});

describe('sliding the items left for a narrower section', () => {
  test('keeps a door under its grill and leaves the items that need not move', () => {
    const items = [buildItem('sink', 4), buildItem('grill', 50), buildItem('door', 58)];
    const spec = buildSingleSectionSpec({ plunge: buildPlunge(50), items });

    const fixedSpec = applyCommandFix(spec, buildResizeCommand({ widthIn: 75 }));

    expect(listItems(fixedSpec).map(item => item.offsetIn)).toEqual([4, 40, 48]);
  });

  describe('with two items side by side', () => {
    const spec = buildSingleSectionSpec({ items: [buildItem('fridge', 30), buildItem('sink', 70)] });

    test.each([
      [60, [17, 43]],
      [43, [2, 26]],
    ])('a width of %i in pushes them to %j', (widthIn, expectedOffsets) => {
      const fixedSpec = applyCommandFix(spec, buildResizeCommand({ widthIn }));

      expect(listItems(fixedSpec).map(item => item.offsetIn)).toEqual(expectedOffsets);
    });

    test('is not offered when they cannot fit', () => {
      expect(getCommandError(spec, buildResizeCommand({ widthIn: 42 })).suggestedFix).toBeUndefined();
    });
  });
});

describe('an overlap', () => {
  test('moves each fixture in the way to its nearest free offset', () => {
    const spec = buildSingleSectionSpec({ items: [buildItem('outlet', 31), buildItem('gasShutoff', 48)] });

    const fixedSpec = applyCommandFix(spec, buildAddCommand('fridge', { offsetIn: 30 }));

    expect(listItems(fixedSpec).map(item => item.offsetIn)).toEqual([26, 54, 30]);
  });

  test('has no fix when an appliance is in the way', () => {
    const spec = buildSingleSectionSpec({ items: [buildItem('sink', 31)] });

    expect(getCommandError(spec, buildAddCommand('fridge', { offsetIn: 30 })).suggestedFix).toBeUndefined();
  });
});
