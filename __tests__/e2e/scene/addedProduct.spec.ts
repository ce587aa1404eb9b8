import { newProductSchema, previewCommand } from '@patiowright/core';
import { STARTER_CATALOG } from '../../../dev/starterCatalog';
import { buildSceneSpec } from '../../support/scene';
import { expect, test } from './fixtures';

/** The fields that staff type in the back office. It stands on the counter, so it cuts nothing out of its section. */
const ADDED_OVEN = newProductSchema.parse({
  kind: 'domeOven-countertop',
  name: 'Hearthline 24 Pizza Oven',
  sku: 'OVN-HEARTHLINE-24',
  brand: 'Hearthline',
  price: '1,899',
  widthIn: '24',
  depthIn: '22',
  heightIn: '30',
});

/** Far more than a placeholder box has. */
const MIN_MODEL_TRIANGLE_COUNT = 200;

test('a product that staff added, without a bundled model or image, is drawn as a model of its type', async ({
  view,
}) => {
  const catalog = { ...STARTER_CATALOG, products: [...STARTER_CATALOG.products, ADDED_OVEN] };
  const emptySpec = buildSceneSpec('island', [{}]);
  const { spec } = previewCommand(
    emptySpec,
    { type: 'addItem', itemId: 'oven', productSku: ADDED_OVEN.sku, sectionId: 'section-1', sideHint: 'front' },
    catalog,
  );
  await view.showKitchen({ spec: emptySpec, catalog });
  const emptyTriangleCount = await view.countFrameTriangles();

  await view.showKitchen({ spec, catalog });

  expect(await view.countFrameTriangles()).toBeGreaterThan(emptyTriangleCount + MIN_MODEL_TRIANGLE_COUNT);
});
