import { DEFAULT_QUOTE_SETTINGS, DESIGN_TEMPLATES, formatMoney, priceDesign } from '@patiowright/core';
import { getDesign, signUpUser } from '../../dev/apiClient';
import { signUpHomeowner } from '../../dev/browser/account';
import { addProduct, getButton, getSlider, openDesigner, test, waitForScene } from '../../dev/browser/designer';
import { expect } from '../../dev/browser/fixtures';
import { openFirstNewDesign } from '../../dev/browser/home';
import { dragByTouch, getCenter } from '../../dev/browser/touch';
import { STARTER_CATALOG } from '../../dev/starterCatalog';
import { SINK_PRODUCT_NAME } from '../support/designerSpecs';

test('a new user builds an L, saves it, restarts, resumes and reads a correct quote', async ({
  page,
  serverUrl,
  openApp,
}) => {
  await openApp();
  await signUpHomeowner(page, serverUrl);
  await openFirstNewDesign(page);
  await page.getByRole('radio', { name: 'L-shaped' }).tap();
  await getButton(page, 'Start designing').tap();
  await waitForScene(page);

  await addProduct(page, 'Premium LTE+ 32 in gas grill');
  await getButton(page, 'Add one').tap();
  await addProduct(page, '32 in double door');
  await getSlider(page, 'Double door').tap();
  await dragByTouch(page, await getCenter(getSlider(page, 'Double door')), await getCenter(getSlider(page, 'Grill')));
  await expect(getSlider(page, 'Double door')).toHaveAttribute('aria-valuenow', '32');
  await page.getByRole('tab', { name: 'Right section' }).tap();
  await addProduct(page, SINK_PRODUCT_NAME);
  await addProduct(page, '21 in refrigerator');
  await getButton(page, 'Save').tap();
  await expect(page.getByText('Version 2 · Saved')).toBeVisible();

  await page.reload();
  await openDesigner(page, 'L-shaped kitchen');
  await getButton(page, 'Quote').tap();

  // The empty L $11,490, the plunge area $225, the grill $2,099.99, the door $377.99, the sink $290, the fridge $1,349.
  await expect(page.getByLabel('Total $15,831.98, $7,915.99 deposit')).toBeVisible();
});

test('a furnished kitchen goes from Home to its quote in five taps', async ({ page, serverUrl, openApp }) => {
  const [template] = DESIGN_TEMPLATES.filter(({ spec }) => spec.layout === 'U');
  const { totalCents } = priceDesign(template.spec, STARTER_CATALOG, DEFAULT_QUOTE_SETTINGS).totals;
  await openApp(await signUpUser(serverUrl));

  await openFirstNewDesign(page);
  await page.getByRole('radio', { name: 'U-shaped' }).tap();
  await page.getByRole('radio', { name: template.name }).tap();
  await getButton(page, 'Start designing').tap();
  await getButton(page, 'Quote').tap();

  await expect(page.getByLabel(`Total ${formatMoney(totalCents)},`)).toBeVisible();
});

test('saving uploads a thumbnail of the new version from the 3D view', async ({ page, launchDesigner }) => {
  const { user, design } = await launchDesigner({});
  await addProduct(page, SINK_PRODUCT_NAME);

  await getButton(page, 'Save').tap();

  await expect
    .poll(() => getDesign(user, design.id))
    .toMatchObject({ currentVersion: 2, thumbnailUrl: expect.any(String) });
});
