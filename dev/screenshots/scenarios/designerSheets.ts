import { createDesignSpec } from '@patiowright/core';
import { getButton, test } from '../../browser/designer';
import { ALL_FIELDS_SPEC, FURNISHED_L_SPEC } from '../../sampleDesigns';
import { captureScreen, captureScreenVariants } from '../capture';

const FURNISHED_DESIGN = { name: 'Lakeview patio', spec: FURNISHED_L_SPEC };

test('section sheet', async ({ page, launchDesigner }) => {
  await launchDesigner(FURNISHED_DESIGN);
  await getButton(page, 'Size and shape').tap();
  await captureScreenVariants(page, 'designer-section');
  await page.getByRole('tab', { name: 'Finishes' }).tap();
  await captureScreenVariants(page, 'designer-finishes');
});

test('catalog sheet', async ({ page, launchDesigner }) => {
  await launchDesigner({ spec: createDesignSpec('L') });
  await getButton(page, 'Add').tap();
  await captureScreenVariants(page, 'designer-catalog');
  await page.getByRole('searchbox').fill('hot tub');
  await captureScreen(page, 'designer-catalog-no-results');
  await getButton(page, 'Clear filters').tap();
  await getButton(page, 'All brands').tap();
  await captureScreenVariants(page, 'designer-catalog-brands');
  await page.getByRole('radio', { name: 'Blaze' }).tap();
  await getButton(page, /^Add Blaze Prelude/).tap();
  await captureScreen(page, 'designer-catalog-error');
});

test('checks sheet', async ({ page, launchDesigner }) => {
  await launchDesigner({ spec: ALL_FIELDS_SPEC });
  await getButton(page, '3 to check').tap();
  await getButton(page, /^The grill needs/)
    .first()
    .tap();
  await captureScreenVariants(page, 'designer-checks');
  await getButton(page, 'Add everything that’s missing').tap();
  await captureScreen(page, 'designer-checks-empty');
});

test('view menu', async ({ page, launchDesigner }) => {
  await launchDesigner(FURNISHED_DESIGN);
  await getButton(page, 'Views').tap();
  await captureScreenVariants(page, 'designer-views');
});

test('design menu', async ({ page, launchDesigner }) => {
  test.slow();
  await launchDesigner(FURNISHED_DESIGN);
  await getButton(page, 'Design options').tap();
  await captureScreenVariants(page, 'designer-menu');
  await getButton(page, 'Layout').tap();
  await captureScreenVariants(page, 'designer-layout');
  await getButton(page, 'Close').tap();
  await getButton(page, 'Design options').tap();
  await getButton(page, 'Fuel').tap();
  await captureScreenVariants(page, 'designer-fuel');
});
