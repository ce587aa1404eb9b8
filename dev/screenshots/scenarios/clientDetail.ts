import { MAX_PAGE_SIZE } from '@patiowright/core';
import { createClient, signUpUser } from '../../apiClient';
import { openClientsTab } from '../../browser/clients';
import { getButton } from '../../browser/designer';
import { expect, test } from '../../browser/fixtures';
import { setAirplaneMode, stallRequests } from '../../browser/network';
import { captureLandscape, captureScreen, captureScreenVariants } from '../capture';
import { signUpWithClients } from '../clientSamples';

test('a client', async ({ page, serverUrl, openApp }) => {
  await openApp(await signUpWithClients(serverUrl));
  await openClientsTab(page);
  await getButton(page, 'Lakeview residence, 2 designs').tap();
  await captureScreenVariants(page, 'client-content');
  await captureLandscape(page, 'client-content');

  await getButton(page, 'Delete client').tap();
  await captureScreenVariants(page, 'client-delete');
  await setAirplaneMode(page, true);
  await getButton(page, 'Delete').tap();
  await captureScreen(page, 'client-delete-offline');
  await getButton(page, 'Cancel').tap();
  await setAirplaneMode(page, false);

  await getButton(page, 'Edit').tap();
  await captureScreenVariants(page, 'client-form');
  await setAirplaneMode(page, true);
  await getButton(page, 'Save client').tap();
  await captureScreen(page, 'client-form-offline');
});

test('a client who is not on the loaded page', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl);
  await Promise.all(Array.from({ length: MAX_PAGE_SIZE }, (_, index) => createClient(user, { name: `Lot ${index}` })));
  const client = await createClient(user, { name: 'Zilker residence' });
  const failRequests = await stallRequests(page, `**/v1/clients/${client.id}`);
  await openApp(user);
  await openClientsTab(page);
  await page.getByRole('searchbox', { name: 'Search clients' }).fill('Zilker');
  await page.getByText(client.name).tap();
  await captureScreen(page, 'client-loading');

  failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'client-error');

  await user.requestJson('DELETE', `/v1/clients/${client.id}`);
  await page.unrouteAll();
  await getButton(page, 'Retry').tap();
  await expect(page.getByText('This client was deleted')).toBeVisible();
  await captureScreen(page, 'client-deleted');
});

test('a client whose designs and orders do not load', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl);
  const client = await createClient(user, { phone: '(512) 555-0134' });
  const failRequests = await stallRequests(page, '**/v1/*clientId=*');
  await openApp(user);
  await openClientsTab(page);
  await page.getByText(client.name).tap();
  await captureScreen(page, 'client-designs-loading');

  failRequests();
  await expect(getButton(page, 'Retry')).toHaveCount(2);
  await captureScreen(page, 'client-designs-error');
});
