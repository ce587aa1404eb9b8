import { getDesign } from '../../dev/apiClient';
import { addProduct, getButton, test } from '../../dev/browser/designer';
import { expect } from '../../dev/browser/fixtures';

test('a version without a thumbnail gets one when its design opens', async ({ launchDesigner }) => {
  const { user, design } = await launchDesigner({});

  await expect.poll(() => getDesign(user, design.id)).toMatchObject({ thumbnailUrl: expect.any(String) });
});

test('a restored version gets a thumbnail', async ({ page, launchDesigner }) => {
  const { user, design } = await launchDesigner({});
  await addProduct(page, '15 in drop-in sink with faucet');
  await getButton(page, 'Save').tap();
  await expect(page.getByText('Version 2 · Saved')).toBeVisible();
  await getButton(page, 'Versions').tap();
  await page.getByText('Version 1', { exact: true }).tap();

  await getButton(page, 'Restore this version').tap();
  await getButton(page, 'Restore').tap();

  await expect
    .poll(() => getDesign(user, design.id))
    .toMatchObject({ currentVersion: 3, thumbnailUrl: expect.any(String) });
});
