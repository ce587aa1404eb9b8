import { STARTER_CATALOG } from '../../../../dev/starterCatalog';
import {
  DEFAULT_STEP_UP,
  getSectionItemGeometries,
  type Box,
  type FuelType,
  type ItemGeometry,
  type PlacedItem,
  type Section,
} from '../../src';
import { buildItem, buildPlunge, buildSingleSectionSpec, type TestProduct } from '../support/designBuilders';

function getGeometry(
  item: PlacedItem,
  section: Partial<Section> = {},
  fuelType: FuelType = 'naturalGas',
): ItemGeometry {
  const { sections } = buildSingleSectionSpec({ ...section, items: [item] });
  return getSectionItemGeometries(sections[0], fuelType, STARTER_CATALOG)[0];
}

test.each<[TestProduct, Partial<Box>]>([
  ['burner', { maxX: 23, minY: 27.5, minZ: -20.75, maxZ: 0 }],
  ['sink', { maxX: 25, minY: 19.5, minZ: -22.1875, maxZ: -7.8125 }],
  ['oven', { maxX: 41, minY: 36, minZ: -30, maxZ: 0 }],
  ['fridge', { maxX: 34, minY: 0, maxY: 33.25, minZ: -22.75, maxZ: 0 }],
  ['door', { maxX: 27, minY: 3, maxY: 25.5, minZ: -2.5, maxZ: 0 }],
  ['vent', { maxX: 24, minY: 25.5, maxY: 31.5, minZ: -1, maxZ: 0 }],
  ['disconnect', { maxX: 16, minY: 23, maxY: 31.5, minZ: -3, maxZ: 0 }],
])('a %s at 10 in occupies %j', (product, expectedBox) => {
  expect(getGeometry(buildItem(product, 10)).occupiedBox).toMatchObject({ minX: 10, ...expectedBox });
});

test('the body and the cut-out are centered in the footprint', () => {
  expect(getGeometry(buildItem('tallFridge', 10))).toMatchObject({
    cutoutBox: { minX: 10, maxX: 36 },
    bodyBox: { minX: 11, maxX: 35 },
  });
});

test.each<TestProduct>(['oven', 'disconnect'])('the %s has no cut-out', product => {
  expect(getGeometry(buildItem(product, 10)).cutoutBox).toBeUndefined();
});

test('a vent in a propane design starts at 3 in', () => {
  expect(getGeometry(buildItem('vent', 10), {}, 'propane').occupiedBox.minY).toBe(3);
});

test('an item on the back keeps its offset and runs from the back face', () => {
  const { occupiedBox } = getGeometry(buildItem('door', 10, { sideHint: 'back' }));

  expect(occupiedBox).toMatchObject({ minX: 10, minZ: -30, maxZ: -27.5 });
});

test('an item on the back is mounted in the outer face of a raised bar', () => {
  expect(getGeometry(buildItem('door', 10, { sideHint: 'back' }), { stepUp: DEFAULT_STEP_UP }).mountPoint.z).toBe(-36);
});

test.each<[string, PlacedItem, number]>([
  ['a grill rests on its floor', buildItem('grill', 10), 24],
  ['a door is lowered just enough to clear it', buildItem('door', 10), 1.5],
  ['a fixture is lowered just enough to clear it', buildItem('outlet', 42), 18],
  ['a fixture that only touches it is not lowered', buildItem('outlet', 43), 25.5],
  ['no item is lowered below 1 in', buildItem('drawers', 10), 1],
])('at a plunge area, %s', (_description, item, expectedBottomY) => {
  expect(getGeometry(item, { plunge: buildPlunge(10, { dropIn: 12 }) }).occupiedBox.minY).toBe(expectedBottomY);
});
