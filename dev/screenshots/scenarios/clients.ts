import { signUpUser } from '../../apiClient';
import { openClientsTab } from '../../browser/clients';
import { getButton } from '../../browser/designer';
import { expect, test } from '../../browser/fixtures';
import { setAirplaneMode, stallRequests } from '../../browser/network';
import { captureLandscape, captureScreen, captureScreenVariants } from '../capture';
import { signUpWithClients } from '../clientSamples';
import { LONG_NAME } from '../longName';

test('clients', async ({ page, serverUrl, openApp }) => {
  await openApp(await signUpWithClients(serverUrl));
  await openClientsTab(page);
  await expect(getButton(page, 'Lakeview residence, 2 designs')).toBeVisible();
  await captureScreenVariants(page, 'clients-content');
  await captureLandscape(page, 'clients-content');

  await page.getByRole('searchbox', { name: 'Search clients' }).fill('Harbor');
  await captureScreen(page, 'clients-no-results');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'clients-no-results-offline');
});

test('the first client', async ({ page, serverUrl, openApp }) => {
  const failRequests = await stallRequests(page, '**/v1/clients?*');
  await openApp(await signUpUser(serverUrl));
  await openClientsTab(page);
  await captureScreen(page, 'clients-loading');
  failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'clients-error');
  await page.unrouteAll();
  await getButton(page, 'Retry').tap();
  await expect(page.getByText('No clients yet')).toBeVisible();
  await captureScreen(page, 'clients-empty');

  await getButton(page, 'New client').tap();
  await page.getByLabel('Email').fill('lakeview');
  await getButton(page, 'Save client').tap();
  await captureScreen(page, 'client-form-error');
  await getButton(page, 'Close').tap();
  await captureScreen(page, 'client-form-discard');
  await getButton(page, 'Keep editing').tap();
  await page.getByLabel('Email').fill('property.management.and.landscaping.office@lakeview-residence.example.com');
  await page.getByLabel('Name').fill(LONG_NAME);
  await captureScreen(page, 'client-form-long-names');
  await getButton(page, 'Save client').tap();
  await expect(page.getByText(/^Added /)).toBeVisible();
  await captureScreen(page, 'client-long-names');
  await getButton(page, 'Delete client').tap();
  await captureScreen(page, 'client-delete-long-names');
  await getButton(page, 'Cancel').tap();
  await getButton(page, 'Back').tap();
  await setAirplaneMode(page, true);
  await captureScreen(page, 'clients-offline-long-names');
});
