import { createDesign, setPlan, signUpUser } from '../../apiClient';
import { getTemplateSpec } from '../../apiClient/templates';
import { addClient, openClientsTab } from '../../browser/clients';
import { getButton, openDesigner } from '../../browser/designer';
import { expect, test } from '../../browser/fixtures';
import { chooseDesignAction } from '../../browser/home';
import { setAirplaneMode, stallRequests } from '../../browser/network';
import { captureScreen, captureScreenVariants } from '../capture';
import { signUpWithClients } from '../clientSamples';
import { LONG_NAME } from '../longName';

test('saves that wait, fail and recover', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl);
  await createDesign(user, { name: 'Poolside bar', spec: getTemplateSpec('social-island') });
  await openApp(user);
  await expect(page.getByText('Poolside bar')).toBeVisible();
  await setAirplaneMode(page, true);
  await chooseDesignAction(page, 'Poolside bar', 'Duplicate');
  await chooseDesignAction(page, 'Poolside bar copy', 'Duplicate');
  await page.getByText('Design duplicated').tap();
  await captureScreen(page, 'home-offline');

  await chooseDesignAction(page, 'Poolside bar copy 2', 'Versions');
  await captureScreen(page, 'versions-offline');
  await getButton(page, 'View').tap();
  await captureScreen(page, 'save-queue-offline');

  await createDesign(user);
  await setAirplaneMode(page, false);
  await expect(getButton(page, 'Upgrade')).toBeVisible();
  await expect(page.getByText('Quote changes')).toBeHidden();
  await captureScreenVariants(page, 'save-queue-rejected');

  await setPlan(user, 'pro');
  await page.reload();
  await expect(page.getByText('Not saved')).toBeVisible();
  await captureScreen(page, 'home-not-saved');
  await chooseDesignAction(page, 'Poolside bar copy 2', 'Versions');
  await captureScreen(page, 'versions-empty');
  await getButton(page, 'View waiting saves').tap();
  await getButton(page, 'Save again').tap();
  await expect(page.getByText('Everything is saved')).toBeVisible();
  await captureScreen(page, 'save-queue-empty');
});

test('quote changes that wait', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl);
  await createDesign(user, { name: 'Poolside bar', spec: getTemplateSpec('social-island') });
  await openApp(user);
  await openDesigner(page, 'Poolside bar');
  await getButton(page, 'Quote').tap();
  await setAirplaneMode(page, true);
  await page.getByLabel('Markup percent').fill('15');
  await getButton(page, 'Back').tap();
  await expect(getButton(page, 'Quote')).toBeVisible();
  await getButton(page, 'Back').tap();
  await page.getByRole('tab', { name: 'Account' }).tap();
  await page.getByText('Waiting saves').tap();
  await expect(page.getByText('Quote changes')).toBeVisible();
  await captureScreen(page, 'save-queue-quote-changes');
});

test('a client that waits with its design, and is rejected', async ({ page, serverUrl, openApp }) => {
  await openApp(await signUpWithClients(serverUrl));
  await openClientsTab(page);
  await expect(getButton(page, 'Lakeview residence, 2 designs')).toBeVisible();
  await setAirplaneMode(page, true);
  await addClient(page, 'Hillside residence');
  await captureScreen(page, 'client-unsynced');
  await getButton(page, 'Back').tap();
  await captureScreenVariants(page, 'clients-unsynced');

  await page.getByRole('tab', { name: 'Designs' }).tap();
  await chooseDesignAction(page, 'Lakeside entertainer', 'Duplicate');
  await page.getByText('Design duplicated').tap();
  await chooseDesignAction(page, 'Lakeside entertainer copy', 'Change client');
  await page.getByRole('radio', { name: 'Hillside residence' }).tap();
  await getButton(page, 'View').tap();
  await captureScreenVariants(page, 'save-queue-client');

  const error = { code: 'invalidRequest', fieldErrors: [{ path: 'phone', message: 'Check the phone number.' }] };
  await page.route('**/v1/clients', route => route.fulfill({ status: 400, json: { error } }));
  await setAirplaneMode(page, false);
  await page.getByText('wasn’t saved').tap();
  await captureScreen(page, 'save-queue-client-rejected');
  await getButton(page, 'Hillside residence Not saved').tap();
  await expect(getButton(page, 'Edit')).toBeVisible();
  await captureScreen(page, 'client-rejected');
});

test('saves with long names that the server does not answer', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  const design = await createDesign(user, { name: LONG_NAME, spec: getTemplateSpec('courtyard') });
  await openApp(user);
  await expect(page.getByText(design.name)).toBeVisible();
  await setAirplaneMode(page, true);
  await chooseDesignAction(page, design.name, 'Duplicate');
  await page.getByText('Design duplicated').tap();
  await openClientsTab(page);
  await addClient(page, LONG_NAME);
  await getButton(page, 'Edit').tap({ trial: true });
  await getButton(page, 'View').tap();

  const failRequests = await stallRequests(page, '**/v1/{clients,designs}');
  await setAirplaneMode(page, false);
  await captureScreen(page, 'save-queue-sending-long-names');
  failRequests();
  await expect(page.getByText('will keep trying')).toHaveCount(2);
  await captureScreen(page, 'save-queue-error-long-names');
});
