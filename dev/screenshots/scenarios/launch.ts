import { signUpUser } from '../../apiClient';
import { expect, test } from '../../browser/fixtures';
import { captureScreenVariants } from '../capture';

test('launch while the account loads', async ({ page, serverUrl, openApp }) => {
  await page.route('**/v1/me', () => {});
  await openApp(await signUpUser(serverUrl));
  await expect(page.getByText('Patiowright')).toBeVisible();
  await captureScreenVariants(page, 'launch-loading');
});

test('first launch without a connection', async ({ page, serverUrl, openApp }) => {
  await page.route('**/v1/**', route => route.abort());
  await openApp(await signUpUser(serverUrl));
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreenVariants(page, 'launch-offline');
});

test('a crash', async ({ page, serverUrl, openApp }) => {
  await page.route('**/v1/me', route => route.fulfill({ json: { team: {} } }));
  await openApp(await signUpUser(serverUrl));
  await expect(page.getByRole('button', { name: 'Restart' })).toBeVisible();
  await captureScreenVariants(page, 'crash');
});
