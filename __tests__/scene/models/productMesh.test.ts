import { getPlaceableProduct, isPlaceableProduct } from '@patiowright/core';
import { STARTER_CATALOG } from '../../../dev/starterCatalog';
import { measureMeshBounds } from '../../../src/scene/mesh/bounds';
import { ATLAS_COLUMN_COUNT, SWATCHES } from '../../../src/scene/mesh/swatches';
import type { MeshDescription } from '../../../src/scene/mesh/types';
import { buildProductMesh } from '../../../src/scene/models/productMesh';
import { countTriangles, listMeshDefects } from '../../support/meshAnalysis';

const PRODUCTS = STARTER_CATALOG.products.filter(isPlaceableProduct);

// Makers differ on whether heightIn includes a sink's faucet and plumbing, or an oven's flue pipe.
const PRODUCTS_WITH_OVERALL_HEIGHT = PRODUCTS.filter(
  product => product.category !== 'sink' && product.sku !== 'OVN-FONTANA-MARGHERITA',
);

const WIDTH_TOLERANCE_IN = 0.01;
const HEIGHT_TOLERANCE_IN = 2;
// Some makers measure depthIn without the handles and knobs.
const DEPTH_TOLERANCE_IN = 4;
const MAX_TRIANGLE_COUNT = 3000;

function buildCatalogMesh(sku: string): MeshDescription {
  return buildProductMesh(getPlaceableProduct(STARTER_CATALOG, sku));
}

function listSwatchIds(description: MeshDescription): string[] {
  const atlasColumns = description
    .filter(part => part.materialId === 'hardware')
    .flatMap(part => Array.from(part.uvs).filter((_, index) => index % 2 === 0))
    .map(coordinate => Math.floor(coordinate * ATLAS_COLUMN_COUNT));
  return Object.keys(SWATCHES).filter((_, column) => atlasColumns.includes(column));
}

test.each(PRODUCTS)('$sku has a valid mesh', product => {
  expect(listMeshDefects(buildProductMesh(product))).toEqual([]);
});

test.each(PRODUCTS)('$sku is centered on x = 0', product => {
  const { left, right } = measureMeshBounds(buildProductMesh(product));

  expect(left).toBeCloseTo(-right);
});

test.each(PRODUCTS)('$sku has its catalog width, or fills a wider cut-out', product => {
  const { left, right } = measureMeshBounds(buildProductMesh(product));

  expect(right - left).toBeGreaterThan(product.widthIn - WIDTH_TOLERANCE_IN);
  expect(right - left).toBeLessThan(Math.max(product.widthIn, product.cutoutWIn ?? 0) + WIDTH_TOLERANCE_IN);
});

test.each(PRODUCTS)('$sku has its catalog depth', product => {
  const { back, front } = measureMeshBounds(buildProductMesh(product));

  expect(Math.abs(front - back - product.depthIn)).toBeLessThan(DEPTH_TOLERANCE_IN);
});

test.each(PRODUCTS_WITH_OVERALL_HEIGHT)('$sku has its catalog height', product => {
  const { bottom, top } = measureMeshBounds(buildProductMesh(product));

  expect(Math.abs(top - bottom - product.heightIn)).toBeLessThan(HEIGHT_TOLERANCE_IN);
});

test('no product exceeds the triangle budget', () => {
  const productsOverBudget = PRODUCTS.filter(product => countTriangles(buildProductMesh(product)) > MAX_TRIANGLE_COUNT);

  expect(productsOverBudget).toEqual([]);
});

test.each([
  { sku: 'SMK-BIGGREENEGG-LARGE', swatchId: 'greenEnamel' },
  { sku: 'SMK-COYOTE-ASADO', swatchId: 'blackEnamel' },
  { sku: 'OVN-FONTANA-MARGHERITA', swatchId: 'copper' },
  { sku: 'SNK-BLAZE-BAR-30', swatchId: 'ice' },
])('$sku shows $swatchId', ({ sku, swatchId }) => {
  expect(listSwatchIds(buildCatalogMesh(sku))).toContain(swatchId);
});

test('a sink that is sold without a faucet is level with the counter', () => {
  const { top } = measureMeshBounds(buildCatalogMesh('SNK-COYOTE-16'));

  expect(top).toBeLessThan(0.5);
});

test('a triple drawer has more geometry than a double drawer', () => {
  const doubleDrawerTriangleCount = countTriangles(buildCatalogMesh('CAB-BLAZE-DRAWERS-2'));

  expect(countTriangles(buildCatalogMesh('CAB-BLAZE-DRAWERS-3'))).toBeGreaterThan(doubleDrawerTriangleCount);
});
