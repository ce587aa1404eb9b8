import { createDesignSpec } from '@patiowright/core';
import { getButton, getSlider, pickUpProduct, test } from '../../browser/designer';
import { expect } from '../../browser/fixtures';
import { getCenter } from '../../browser/touch';
import { FURNISHED_L_SPEC } from '../../sampleDesigns';
import { captureScreen, TABLET_VIEWPORT } from '../capture';

test.use({ viewport: { width: TABLET_VIEWPORT.height, height: TABLET_VIEWPORT.width } });

test('landscape designer with a furnished kitchen', async ({ page, launchDesigner }) => {
  await launchDesigner({ name: 'Lakeview patio', spec: FURNISHED_L_SPEC }, { plan: 'proPlus' });
  await getSlider(page, 'Drop-in sink').tap();
  await captureScreen(page, 'designer-selected-item.landscape');

  await getButton(page, 'Finishes').tap();
  await captureScreen(page, 'designer-finishes.landscape');
  await page.getByRole('tab', { name: 'Size and shape' }).tap();
  await captureScreen(page, 'designer-section.landscape');
  await getButton(page, 'Close').tap();

  await getButton(page, 'Add').tap();
  await captureScreen(page, 'designer-catalog.landscape');
});

test('landscape designer with an empty kitchen', async ({ page, launchDesigner }) => {
  await launchDesigner({ spec: createDesignSpec('L') });
  await captureScreen(page, 'designer-empty-gated.landscape');
  const elevationCenter = await getCenter(getButton(page, 'Add a grill, sink or door'));

  const touch = await pickUpProduct(page, 'Premium LTE+ 32 in gas grill');
  await touch.moveTo(elevationCenter);
  await captureScreen(page, 'designer-product-drag.landscape');
  await touch.release();
  await getButton(page, 'Add one').tap();

  await getButton(page, /to check$/).tap();
  await expect(getButton(page, 'Add everything that’s missing')).toBeVisible();
  await captureScreen(page, 'designer-checks.landscape');
});
