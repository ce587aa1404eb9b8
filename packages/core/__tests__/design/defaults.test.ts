import { STARTER_CATALOG } from '../../../../dev/starterCatalog';
import { createDesignSpec, createItemId, getDefaultPlunge, getSectionTitle } from '../../src';
import { buildItem, buildSingleSectionSpec } from '../support/designBuilders';

test.each([
  ['straight', [0]],
  ['island', [0]],
  ['L', [0, 90]],
  ['U', [0, 90, 90]],
] as const)('a new %s design has sections at the angles %j', (layout, expectedAngles) => {
  expect(createDesignSpec(layout).sections.map(section => section.angleDeg)).toEqual(expectedAngles);
});

test('a new design has the default size, fuel and finishes', () => {
  expect(createDesignSpec('straight')).toMatchObject({
    fuelType: 'naturalGas',
    sections: [{ id: 'section-1', widthIn: 96, heightIn: 36, depthIn: 30, items: [] }],
    finishes: {
      countertopId: 'TOP-GRANITE-BLACK',
      sidingId: 'SID-LEDGESTONE',
      colorId: 'natural',
      trimId: 'TRM-MATCHING',
    },
  });
});

test.each([
  ['straight', ['Main section']],
  ['island', ['Island']],
  ['L', ['Left section', 'Right section']],
  ['U', ['Left section', 'Middle section', 'Right section']],
] as const)('the sections of a new %s design are titled %j', (layout, expectedTitles) => {
  const spec = createDesignSpec(layout);

  expect(spec.sections.map(section => getSectionTitle(spec, section))).toEqual(expectedTitles);
});

test('a new item id is the lowest unused one', () => {
  const spec = buildSingleSectionSpec({
    items: [buildItem('sink', 2, { id: 'item-1' }), buildItem('door', 2, { id: 'item-3' })],
  });

  expect(createItemId(spec)).toBe('item-2');
});

test('the default plunge area is at the free position nearest the center', () => {
  const spec = buildSingleSectionSpec({ items: [buildItem('sink', 25)] });

  expect(getDefaultPlunge(spec, spec.sections[0], STARTER_CATALOG)).toEqual({ startIn: 40, widthIn: 33, dropIn: 9 });
});

test('the default plunge area fits the narrowest section', () => {
  const spec = buildSingleSectionSpec({ widthIn: 24 });

  expect(getDefaultPlunge(spec, spec.sections[0], STARTER_CATALOG)).toMatchObject({ startIn: 2, widthIn: 20 });
});
