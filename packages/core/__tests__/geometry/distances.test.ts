import { STARTER_CATALOG } from '../../../../dev/starterCatalog';
import { measureItemDistances, type ItemDistances, type PlacedItem } from '../../src';
import { buildItem, buildSingleSectionSpec } from '../support/designBuilders';

function measureSink(offsetIn: number, ...otherItems: PlacedItem[]): ItemDistances {
  const spec = buildSingleSectionSpec({ items: [buildItem('sink', offsetIn), ...otherItems] });
  return measureItemDistances(spec, 'sink', STARTER_CATALOG);
}

test('measures from the footprint to both ends', () => {
  expect(measureSink(47)).toEqual({
    leftEnd: { minX: 0, maxX: 47, lengthIn: 47 },
    rightEnd: { minX: 62, maxX: 96, lengthIn: 34 },
  });
});

test('measures to the nearest neighbor on each side', () => {
  expect(measureSink(47, buildItem('drawers', 2), buildItem('fridge', 20), buildItem('burner', 70))).toMatchObject({
    leftNeighbor: { itemId: 'fridge', minX: 44, maxX: 47, lengthIn: 3 },
    rightNeighbor: { itemId: 'burner', minX: 62, maxX: 70, lengthIn: 8 },
  });
});

test('puts the line to a neighbor in the middle of the height that both share', () => {
  expect(measureSink(47, buildItem('door', 4)).leftNeighbor?.y).toBe(22.5);
});

test.each([
  ['a door below the item', buildItem('door', 46)],
  ['a vent on the other face', buildItem('vent', 10, { sideHint: 'back' })],
])('%s is not a neighbor', (_description, otherItem) => {
  expect(measureSink(47, otherItem).leftNeighbor).toBeUndefined();
});

test('measures a blocked position', () => {
  expect(measureSink(10, buildItem('fridge', 4)).leftEnd.lengthIn).toBe(10);
});

test('throws for an item that the design does not have', () => {
  expect(() => measureItemDistances(buildSingleSectionSpec(), 'sink', STARTER_CATALOG)).toThrow(RangeError);
});
