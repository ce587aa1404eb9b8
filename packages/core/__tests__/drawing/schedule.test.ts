import { LARGE_U_SPEC } from '../../../../dev/sampleDesigns';
import { STARTER_CATALOG } from '../../../../dev/starterCatalog';
import { buildCutoutSchedule, formatCutoutSize, locateCutout } from '../../src';
import { buildItem, buildSingleSectionSpec, buildSpec, type TestProduct } from '../support/designBuilders';

test('keys the items by section and from left to right', () => {
  const spec = buildSpec(
    'L',
    { items: [buildItem('sink', 50), buildItem('fridge', 4)] },
    { items: [buildItem('door', 2)] },
  );

  expect(buildCutoutSchedule(spec, STARTER_CATALOG).map(({ key, item }) => `${key} ${item.id}`)).toEqual([
    'A fridge',
    'B sink',
    'C door',
  ]);
});

test('gives each of 60 items its own key', () => {
  const keys = buildCutoutSchedule(LARGE_U_SPEC, STARTER_CATALOG).map(entry => entry.key);

  expect(new Set(keys).size).toBe(60);
});

test.each<[TestProduct, string]>([
  ['fridge', '23¾ × 22¾ × 33¼'],
  ['disconnect', 'No cut-out'],
])('prints the cut-out of the %s as "%s"', (product, expectedText) => {
  const [entry] = buildCutoutSchedule(buildSingleSectionSpec({ items: [buildItem(product, 4)] }), STARTER_CATALOG);

  expect(formatCutoutSize(entry)).toBe(expectedText);
});

test('locates a countertop cut-out in the top view, whichever side its product faces', () => {
  const [frontLocation, backLocation] = (['front', 'back'] as const).map(sideHint => {
    const spec = buildSingleSectionSpec({ items: [buildItem('sink', 4, { sideHint })] });
    return locateCutout(buildCutoutSchedule(spec, STARTER_CATALOG)[0]);
  });

  expect(backLocation).toEqual({ viewTitle: 'Top', fromLeftIn: frontLocation.fromLeftIn });
});
