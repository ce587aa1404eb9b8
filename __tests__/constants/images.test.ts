import { DESIGN_TEMPLATES, isPlaceableProduct, listActiveParts } from '@patiowright/core';
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { STARTER_CATALOG } from '../../dev/starterCatalog';
import { getFinishImage, getProductImage, getTemplateImage } from '../../src/constants/images';

const MAX_ASSET_BYTES = 7_000_000;
const FINISHES = (['countertop', 'siding', 'trim'] as const).flatMap(category =>
  listActiveParts(STARTER_CATALOG, category),
);

function measureAssetBytes(directoryName: string): number {
  const directory = path.join(__dirname, '../../assets', directoryName);
  return readdirSync(directory, { recursive: true, encoding: 'utf8' }).reduce(
    (sum, fileName) => sum + statSync(path.join(directory, fileName)).size,
    0,
  );
}

test('every catalog product has its own image', () => {
  const products = STARTER_CATALOG.products.filter(isPlaceableProduct);

  expect(new Set(products.map(getProductImage)).size).toBe(products.length);
});

test('an unknown product gets the image of its modelType', () => {
  const image = getProductImage({ sku: 'FRG-NEW-24', modelType: 'fridge' });

  expect(image).toBe(getProductImage({ sku: 'FRG-COYOTE-24', modelType: 'fridge' }));
});

test.each(FINISHES)('$sku has a swatch', ({ sku }) => {
  expect(getFinishImage(sku)).toBeDefined();
});

test('a siding has a swatch for every color', () => {
  const swatches = STARTER_CATALOG.colors.map(color => getFinishImage('SID-BRICK', color.id));

  expect(new Set(swatches).size).toBe(STARTER_CATALOG.colors.length);
});

test('a siding in an unknown color gets the swatch of the default color', () => {
  expect(getFinishImage('SID-BRICK', 'plum')).toBe(getFinishImage('SID-BRICK', 'natural'));
});

test('an unknown finish has no swatch', () => {
  expect(getFinishImage('TOP-SOAPSTONE')).toBeUndefined();
});

test.each(DESIGN_TEMPLATES)('the template $id has an image', ({ id }) => {
  expect(getTemplateImage(id)).toBeDefined();
});

test('images and textures stay within the bundle budget', () => {
  expect(measureAssetBytes('images') + measureAssetBytes('textures')).toBeLessThan(MAX_ASSET_BYTES);
});
