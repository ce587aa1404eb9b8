import { createDesignSpec } from '@patiowright/core';
import { getButton, getSlider, pickUpProduct, test } from '../../browser/designer';
import { expect } from '../../browser/fixtures';
import { getCenter, startTouch } from '../../browser/touch';
import { FURNISHED_L_SPEC, LARGE_U_SPEC } from '../../sampleDesigns';
import { captureScreen, captureScreenVariants } from '../capture';
import { LONG_NAME } from '../longName';

test('designer with a furnished kitchen', async ({ page, launchDesigner }) => {
  await launchDesigner({ name: 'Lakeview patio', spec: FURNISHED_L_SPEC }, { plan: 'proPlus' });
  await captureScreen(page, 'designer-content');

  await getSlider(page, 'Drop-in sink').tap();
  await getButton(page, 'Increase Position').tap();
  await captureScreenVariants(page, 'designer-selected-item');

  const touch = await startTouch(page, await getCenter(getSlider(page, 'Single door')));
  await touch.moveTo(await getCenter(getSlider(page, 'Refrigerator')));
  await expect(page.getByText('That spot is taken by the refrigerator.')).toBeVisible();
  await captureScreen(page, 'designer-blocked-drag');
  await touch.release();
  await captureScreen(page, 'designer-blocked-drop');
});

test('designer with an empty kitchen on the Free plan', async ({ page, launchDesigner }) => {
  test.slow();
  await launchDesigner({ spec: createDesignSpec('L') });
  await captureScreen(page, 'designer-empty-gated');
  const elevationCenter = await getCenter(getButton(page, 'Add a grill, sink or door'));

  const touch = await pickUpProduct(page, 'Premium LTE+ 32 in gas grill');
  await captureScreen(page, 'designer-product-picked-up');
  await touch.moveTo(elevationCenter);
  await captureScreen(page, 'designer-product-drag');
  await touch.release();
  await getButton(page, 'Add one').tap();

  await getButton(page, 'Grill options').tap();
  await captureScreenVariants(page, 'designer-item-menu');
  await getButton(page, 'Replace').tap();
  await captureScreenVariants(page, 'designer-replace');
  await getButton(page, 'Close').tap();

  await getButton(page, 'Grill options').tap();
  await getButton(page, 'Adjust its plunge area').tap();
  await captureScreen(page, 'designer-plunge');
  await getButton(page, 'Plunge area options').tap();
  await getButton(page, 'Change width or drop').tap();
  await captureScreenVariants(page, 'designer-plunge-size');
});

test('designer with a long name and a large kitchen', async ({ page, launchDesigner }) => {
  await launchDesigner({ name: LONG_NAME, spec: LARGE_U_SPEC }, { plan: 'pro' });
  await getSlider(page, 'Drop-in sink').tap();
  await captureScreen(page, 'designer-long-names');

  await getButton(page, 'Views').tap();
  await getButton(page, 'Enlarge the 3D view').tap();
  await captureScreen(page, 'designer-enlarged');

  await getButton(page, 'Design options').tap();
  await getButton(page, 'Rename').tap();
  await captureScreen(page, 'designer-rename-long-names');
});
