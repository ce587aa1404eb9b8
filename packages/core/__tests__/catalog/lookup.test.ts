import { STARTER_CATALOG } from '../../../../dev/starterCatalog';
import { getPart, getPlaceableProduct, listActiveParts } from '../../src';
import { buildCatalogWithDiscontinued } from '../support/designBuilders';

test('the starter catalog has no SKU twice', () => {
  const skus = STARTER_CATALOG.products.map(product => product.sku);

  expect(new Set(skus).size).toBe(skus.length);
});

test('getPlaceableProduct throws for the SKU of a part', () => {
  expect(() => getPlaceableProduct(STARTER_CATALOG, 'STR-FRAME')).toThrow('received STR-FRAME');
});

test('getPart throws for the SKU of a placeable product', () => {
  expect(() => getPart(STARTER_CATALOG, 'VNT-BLAZE-14')).toThrow('received VNT-BLAZE-14');
});

test('listActiveParts omits a discontinued part', () => {
  const trims = listActiveParts(buildCatalogWithDiscontinued('TRM-BLACK'), 'trim');

  expect(trims.map(part => part.sku)).toEqual(['TRM-MATCHING', 'TRM-STAINLESS', 'TRM-BRONZE']);
});
