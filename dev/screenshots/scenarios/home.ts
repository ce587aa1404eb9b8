import { createClient, createDesign, signUpUser, updateQuoteSettings, type ApiUser } from '../../apiClient';
import { getTemplateSpec, uploadTemplateThumbnail } from '../../apiClient/templates';
import { getButton } from '../../browser/designer';
import { expect, test } from '../../browser/fixtures';
import { setAirplaneMode, stallRequests } from '../../browser/network';
import { LARGE_U_SPEC } from '../../sampleDesigns';
import { PRO_PLUS_CLIENTS } from '../../server/seed/sampleData';
import { captureLandscape, captureScreen, captureScreenVariants } from '../capture';
import { LONG_NAME } from '../longName';

async function createSampleDesigns(user: ApiUser): Promise<void> {
  for (const { designs, ...clientFields } of PRO_PLUS_CLIENTS) {
    const client = await createClient(user, clientFields);
    for (const { name, templateId } of designs) {
      const design = await createDesign(user, { name, clientId: client.id, spec: getTemplateSpec(templateId) });
      await uploadTemplateThumbnail(user, design.id, templateId);
    }
  }
}

test('home with designs', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  await createSampleDesigns(user);
  await openApp(user);
  const menuButton = getButton(page, 'Options for Lakeside entertainer');
  await expect(menuButton).toBeVisible();
  await captureScreenVariants(page, 'home-content');
  await captureLandscape(page, 'home-content');
  await getButton(page, 'All clients').tap();
  await captureScreen(page, 'home-client-filter');
  await getButton(page, 'Close').tap();

  await menuButton.tap();
  await captureScreenVariants(page, 'home-menu');
  await getButton(page, 'Rename').tap();
  await captureScreen(page, 'home-rename');
  await getButton(page, 'Close').tap();
  await menuButton.tap();
  await getButton(page, 'Delete').tap();
  await captureScreen(page, 'home-delete');
  await getButton(page, 'Cancel').tap();

  await page.getByRole('searchbox', { name: 'Search designs' }).fill('pergola');
  await expect(page.getByText('No matching designs')).toBeVisible();
  await captureScreen(page, 'home-no-results');
});

test('home at the Free limit, with drawn plans', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl);
  await createDesign(user, { name: 'Side yard grill', spec: getTemplateSpec('chefs-wall') });
  await createDesign(user, { name: 'Lakeview patio', spec: getTemplateSpec('entertainer') });
  const client = await createClient(user, { name: LONG_NAME });
  const largeDesign = await createDesign(user, { name: LONG_NAME, clientId: client.id, spec: LARGE_U_SPEC });
  await updateQuoteSettings(user, largeDesign.id, { markupPct: 300 });
  await openApp(user);
  await expect(page.getByText('Lakeview patio')).toBeVisible();
  await captureScreenVariants(page, 'home-gated-long-names');

  await setAirplaneMode(page, true);
  await getButton(page, /^Options for Lakeview residence/).tap();
  await captureScreen(page, 'home-menu-offline-long-names');
});

test('home without designs', async ({ page, serverUrl, openApp }) => {
  const failRequests = await stallRequests(page, '**/v1/designs');
  await openApp(await signUpUser(serverUrl));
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

test('new design', async ({ page, serverUrl, openApp }) => {
  await openApp(await signUpUser(serverUrl));
  await expect(page.getByText('No designs yet.')).toBeVisible();
  await getButton(page, 'New design').tap();
  await getButton(page, 'Start designing').tap({ trial: true });
  await captureScreenVariants(page, 'new-design');

  await page.getByRole('radio', { name: 'U-shaped' }).tap();
  await page.getByRole('radio', { name: 'The grand pavilion' }).tap();
  await page.getByLabel('Name').fill(`${LONG_NAME} again`);
  await getButton(page, 'Start designing').tap();
  await captureScreen(page, 'new-design-long-names');
  await getButton(page, 'Close').tap();
  await captureScreenVariants(page, 'new-design-discard');
});
