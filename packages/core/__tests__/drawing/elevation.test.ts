import { STARTER_CATALOG } from '../../../../dev/starterCatalog';
import {
  containsSpan,
  createElevationProjection,
  DEFAULT_STEP_UP,
  drawItemSymbol,
  drawSectionBody,
  getElevationLayers,
  getItemGeometry,
  getSectionItemGeometries,
  listActivePlaceableProducts,
  type Section,
  type SectionSide,
} from '../../src';
import { getPrimitiveBounds } from '../../src/drawing/bounds';
import { buildItem, buildPlunge, buildSingleSectionSpec } from '../support/designBuilders';

const [SECTION] = buildSingleSectionSpec({
  items: [buildItem('door', 10), buildItem('sink', 11), buildItem('burner', 50)],
}).sections;

function listLayerItemIds(section: Section, side: SectionSide): Record<'background' | 'foreground', string[]> {
  const geometries = getSectionItemGeometries(section, 'naturalGas', STARTER_CATALOG);
  const { background, foreground } = getElevationLayers(geometries, section, side);
  return { background: background.map(({ item }) => item.id), foreground: foreground.map(({ item }) => item.id) };
}

test("draws every product's symbol within its footprint", () => {
  const oversizedProducts = listActivePlaceableProducts(STARTER_CATALOG).filter(product => {
    const item = buildItem('grill', 10, { productSku: product.sku });
    const geometry = getItemGeometry(item, product, { section: SECTION, fuelType: 'naturalGas' });
    return !containsSpan(geometry.occupiedBox, getPrimitiveBounds(drawItemSymbol(geometry, SECTION, 'front')));
  });

  expect(oversizedProducts).toEqual([]);
});

test.each([
  ['SNK-SUMMERSET-15', true],
  ['SNK-COYOTE-16', false],
])('the symbol of %s has a faucet: %s', (productSku, hasFaucet) => {
  const [section] = buildSingleSectionSpec({ items: [buildItem('sink', 10, { productSku })] }).sections;
  const [geometry] = getSectionItemGeometries(section, 'naturalGas', STARTER_CATALOG);

  expect(drawItemSymbol(geometry, section, 'front').some(shape => shape.style === 'handle')).toBe(hasFaucet);
});

test('paints a door over the sink basin behind it', () => {
  expect(listLayerItemIds(SECTION, 'front').foreground).toEqual(['sink', 'door', 'burner']);
});

test('omits the front doors from the back view', () => {
  expect(listLayerItemIds(SECTION, 'back')).toEqual({ background: ['burner'], foreground: ['sink'] });
});

test('paints a raised bar over the sink in the back view', () => {
  expect(listLayerItemIds({ ...SECTION, stepUp: DEFAULT_STEP_UP }, 'back').background).toContain('sink');
});

test('mirrors the back view', () => {
  expect(createElevationProjection(SECTION, 'back', 2)({ x: 6, y: 36 })).toEqual({ x: 180, y: -72 });
});

test.each([
  ['CAB-COYOTE-DRAWER-32', 1],
  ['CAB-BLAZE-DRAWERS-2', 2],
  ['CAB-BLAZE-DRAWERS-3', 3],
  ['CAB-BLAZE-COMBO-32', 3],
  ['CAB-BLAZE-COMBO-39', 4],
])('the symbol of %s has %i handles, one for each door and drawer', (productSku, expectedHandleCount) => {
  const section = { ...SECTION, items: [buildItem('door', 10, { productSku })] };
  const [geometry] = getSectionItemGeometries(section, 'naturalGas', STARTER_CATALOG);

  const shapes = drawItemSymbol(geometry, section, 'front');

  expect(shapes.filter(shape => shape.style === 'handle')).toHaveLength(expectedHandleCount);
});

test.each(['front', 'back'] as const)('a single door on the %s has its handle on the right', side => {
  const section = { ...SECTION, items: [buildItem('door', 10, { sideHint: side })] };
  const [geometry] = getSectionItemGeometries(section, 'naturalGas', STARTER_CATALOG);
  const projectPoint = createElevationProjection(section, side, 1);

  const [handle] = drawItemSymbol(geometry, section, side).filter(shape => shape.style === 'handle');

  expect(projectPoint(handle.points[0]).x).toBeGreaterThan(projectPoint(geometry.mountPoint).x);
});

test('the wall under a backsplash hides the plunge area from the back', () => {
  const section = { ...SECTION, backsplashIn: 6 };

  const shapes = drawSectionBody({ ...section, plunge: buildPlunge(40) }, 'back');

  expect(shapes).toEqual(drawSectionBody(section, 'back'));
});
