import { createClient, createDesign, createOrder, signUpUser, updateQuoteSettings } from '../../apiClient';
import { getTemplateSpec } from '../../apiClient/templates';
import { getButton } from '../../browser/designer';
import { expect, test } from '../../browser/fixtures';
import { chooseDesignAction, openDesignMenu } from '../../browser/home';
import { setAirplaneMode, stallRequests } from '../../browser/network';
import { LARGE_U_SPEC } from '../../sampleDesigns';
import { captureLandscape, captureScreen, captureScreenVariants } from '../capture';
import { signUpWithClients } from '../clientSamples';
import { LONG_NAME } from '../longName';

const NEWEST_DESIGN_NAME = 'Lakeside entertainer';

test('home with designs', async ({ page, serverUrl, openApp }) => {
  await openApp(await signUpWithClients(serverUrl));
  await expect(page.getByText(NEWEST_DESIGN_NAME)).toBeVisible();
  await captureScreenVariants(page, 'home-content');
  await captureLandscape(page, 'home-content');

  await getButton(page, 'All clients').tap();
  await captureScreenVariants(page, 'home-client-filter');
  await page.getByRole('radio', { name: 'Lakeview residence' }).tap();
  await captureScreenVariants(page, 'home-filtered');

  await page.getByRole('searchbox', { name: 'Search designs' }).fill('pergola');
  await expect(page.getByText('No matching designs')).toBeVisible();
  await captureScreen(page, 'home-no-results');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'home-no-results-offline');
});

test('the menu of a design', async ({ page, serverUrl, openApp }) => {
  await openApp(await signUpWithClients(serverUrl));
  await openDesignMenu(page, NEWEST_DESIGN_NAME);
  await captureScreenVariants(page, 'home-menu');

  await getButton(page, 'Delete').tap();
  await captureScreenVariants(page, 'home-delete');
  const failRequests = await stallRequests(page, '**/v1/designs/*');
  failRequests();
  await getButton(page, 'Delete design').tap();
  await expect(page.getByText('We ran into a problem')).toBeVisible();
  await captureScreen(page, 'home-delete-error');
  await getButton(page, 'Cancel').tap();

  await chooseDesignAction(page, NEWEST_DESIGN_NAME, 'Rename');
  await captureScreenVariants(page, 'home-rename');
  await page.getByRole('textbox', { name: 'Name' }).clear();
  await getButton(page, 'Save name').tap();
  await captureScreen(page, 'home-rename-error');
});

test('deleting a design that has an order', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  await createOrder(user, { design: { name: 'Poolside bar', spec: getTemplateSpec('social-island') } });
  await openApp(user);
  await chooseDesignAction(page, 'Poolside bar', 'Delete');
  await captureScreen(page, 'home-delete-ordered');
});

test('home at the Free limit', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl);
  await createDesign(user, { name: 'Side yard grill', spec: getTemplateSpec('chefs-wall') });
  await createDesign(user, { name: 'Lakeview patio', spec: getTemplateSpec('entertainer') });
  const client = await createClient(user, { name: LONG_NAME });
  const largeDesign = await createDesign(user, {
    name: LONG_NAME,
    clientId: client.id,
    spec: getTemplateSpec('grand-pavilion'),
  });
  await updateQuoteSettings(user, largeDesign.id, { markupPct: 300 });
  await openApp(user);
  await expect(page.getByText('Lakeview patio')).toBeVisible();
  await captureScreen(page, 'home-gated');
  await getButton(page, 'All clients').tap();
  await captureScreen(page, 'home-client-filter-long-names');
  await page.getByRole('radio', { name: client.name }).tap();
  await captureScreenVariants(page, 'home-gated-long-names');

  await chooseDesignAction(page, largeDesign.name, 'Rename');
  await captureScreen(page, 'home-rename-long-names');
  await getButton(page, 'Close').tap();
  await chooseDesignAction(page, largeDesign.name, 'Delete');
  await captureScreen(page, 'home-delete-long-names');
  await getButton(page, 'Cancel').tap();
  await setAirplaneMode(page, true);
  await openDesignMenu(page, largeDesign.name);
  await captureScreen(page, 'home-menu-offline-long-names');
});

test('home with a design that has no thumbnail yet', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  await createDesign(user, { name: 'Poolside bar', spec: LARGE_U_SPEC });
  await openApp(user);
  await expect(page.getByText('Poolside bar')).toBeVisible();
  await captureScreen(page, 'home-without-thumbnail');
});

test('home without designs', async ({ page, serverUrl, openApp }) => {
  const failRequests = await stallRequests(page, '**/v1/designs');
  await openApp(await signUpUser(serverUrl, { accountType: 'homeowner' }));
  await expect(page.getByRole('progressbar', { name: 'Loading designs' })).toBeVisible();
  await captureScreen(page, 'home-loading');

  failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'home-error');

  await page.unrouteAll();
  await getButton(page, 'Retry').tap();
  await expect(page.getByText('No designs yet.')).toBeVisible();
  await setAirplaneMode(page, true);
  await captureScreenVariants(page, 'home-empty-offline');
});
