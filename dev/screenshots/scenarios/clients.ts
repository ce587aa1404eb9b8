import { createClient, createDesign, signUpUser } from '../../apiClient';
import { getTemplateSpec, uploadTemplateThumbnail } from '../../apiClient/templates';
import { getButton } from '../../browser/designer';
import { expect, test } from '../../browser/fixtures';
import { setAirplaneMode, stallRequests } from '../../browser/network';
import { PRO_CLIENTS, PRO_PLUS_CLIENTS } from '../../server/seed/sampleData';
import { captureScreen, captureScreenVariants } from '../capture';
import { LONG_NAME } from '../longName';

test('clients', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  const [client] = await Promise.all([...PRO_CLIENTS, ...PRO_PLUS_CLIENTS].map(fields => createClient(user, fields)));
  const design = await createDesign(user, {
    name: 'Poolside bar',
    clientId: client.id,
    spec: getTemplateSpec('entertainer'),
  });
  await uploadTemplateThumbnail(user, design.id, 'entertainer');
  await openApp(user);
  await page.getByRole('tab', { name: 'Clients' }).tap();
  const clientCard = getButton(page, `${client.name}, 1 design`);
  await expect(clientCard).toBeVisible();
  await captureScreenVariants(page, 'clients-content');
  await page.getByRole('searchbox', { name: 'Search clients' }).fill('Harbor');
  await captureScreen(page, 'clients-no-results');
  await getButton(page, 'Show all clients').tap();

  await clientCard.tap();
  await captureScreenVariants(page, 'client-content');
  await getButton(page, 'Edit').tap();
  await captureScreenVariants(page, 'client-form');
  await getButton(page, 'Close').tap();
  await getButton(page, 'Delete client').tap();
  await captureScreen(page, 'client-delete');
  await getButton(page, 'Cancel').tap();

  await getButton(page, 'New design').tap();
  await getButton(page, /^Client/).tap();
  await captureScreenVariants(page, 'client-picker');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'client-picker-offline');
  await setAirplaneMode(page, false);
  await getButton(page, 'New client').tap();
  await captureScreen(page, 'client-picker-new');
});

test('the first client', async ({ page, serverUrl, openApp }) => {
  const failRequests = await stallRequests(page, '**/v1/clients?*');
  await openApp(await signUpUser(serverUrl));
  await page.getByRole('tab', { name: 'Clients' }).tap();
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
  await page.getByLabel('Name').fill(LONG_NAME);
  await page.getByLabel('Email').fill('property.management.and.landscaping.office@lakeview-residence.example.com');
  await getButton(page, 'Save client').tap();
  await expect(page.getByRole('heading', { name: 'No designs yet', exact: true })).toBeVisible();
  await captureScreen(page, 'client-long-names');
  await getButton(page, 'Back').tap();
  await setAirplaneMode(page, true);
  await captureScreen(page, 'clients-offline-long-names');
});
