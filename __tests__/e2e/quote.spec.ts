import { getDesign } from '../../dev/apiClient';
import { addProduct, getButton, test } from '../../dev/browser/designer';
import { expect } from '../../dev/browser/fixtures';

test('a version that is saved from the quote has the picture for its PDF', async ({ page, launchDesigner }) => {
  const { user, design } = await launchDesigner({});
  await addProduct(page, '15 in drop-in sink with faucet');
  await getButton(page, 'Quote').tap();
  await expect(page.getByText('Save first to send or order.')).toBeVisible();

  await getButton(page, 'Save').tap();

  await expect
    .poll(() => getDesign(user, design.id))
    .toMatchObject({ currentVersion: 2, thumbnailUrl: expect.any(String) });
});
