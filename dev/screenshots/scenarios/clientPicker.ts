import { signUpUser } from '../../apiClient';
import { getButton } from '../../browser/designer';
import { expect, test } from '../../browser/fixtures';
import { openFirstNewDesign } from '../../browser/home';
import { setAirplaneMode, stallRequests } from '../../browser/network';
import { captureScreen, captureScreenVariants } from '../capture';
import { signUpWithClients } from '../clientSamples';
import { LONG_NAME } from '../longName';

test('the client picker', async ({ page, serverUrl, openApp }) => {
  await openApp(await signUpWithClients(serverUrl));
  await getButton(page, 'New design').tap();
  await getButton(page, 'Start designing').tap({ trial: true });
  await getButton(page, /^Client,/).tap();
  await captureScreenVariants(page, 'client-picker');

  await getButton(page, 'New client').tap();
  await captureScreenVariants(page, 'client-picker-new');
  await page.getByPlaceholder('Person or business').fill(LONG_NAME);
  await captureScreen(page, 'client-picker-new-long-names');

  await setAirplaneMode(page, true);
  await getButton(page, 'Save client').tap();
  await getButton(page, /^Client,/).tap();
  await captureScreen(page, 'client-picker-offline-long-names');
  await page.getByRole('searchbox', { name: 'Search clients' }).fill('Harbor View');
  await captureScreen(page, 'client-picker-no-results');
});

test('the client picker without clients', async ({ page, serverUrl, openApp }) => {
  const failRequests = await stallRequests(page, '**/v1/clients?*');
  await openApp(await signUpUser(serverUrl));
  await openFirstNewDesign(page);
  await getButton(page, /^Client,/).tap();
  await captureScreen(page, 'client-picker-loading');

  failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'client-picker-error');

  await page.unrouteAll();
  await getButton(page, 'Retry').tap();
  await expect(page.getByText('No clients yet')).toBeVisible();
  await captureScreen(page, 'client-picker-empty');
});
