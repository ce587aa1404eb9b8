import type { Render, RenderPage } from '@patiowright/core';
import type { Page } from '@playwright/test';
import { setPlan, type ApiUser } from '../../apiClient';
import { addProduct, test as designerTest, getButton, waitForScene } from '../../browser/designer';
import { expect } from '../../browser/fixtures';
import { setAirplaneMode, stallRequests } from '../../browser/network';
import { FURNISHED_L_SPEC } from '../../sampleDesigns';
import { captureLandscape, captureScreen, captureScreenVariants } from '../capture';
import { LONG_NAME } from '../longName';

const LIST_ROUTE = '**/v1/renders?*';
const MEDIA_ROUTE = '**/v1/media/**';
const UPLOAD_ROUTE = '**/v1/renders';

const test = designerTest.extend<{ openVisualize: (name?: string) => Promise<ApiUser> }>({
  openVisualize: ({ page, launchDesigner }, provideFixture) =>
    provideFixture(async (name = 'Lakeview patio') => {
      const { user } = await launchDesigner({ name, spec: FURNISHED_L_SPEC }, { plan: 'proPlus' });
      await getButton(page, 'Visualize').tap();
      await expect(page.getByText('Ground found')).toBeVisible();
      return user;
    }),
});

function selectMode(page: Page, name: 'In your space' | 'From a photo'): Promise<void> {
  return page.getByRole('tab', { name }).tap();
}

/** The fake model answers at once and the quota is large, so the other states come from an edited response. */
async function showUnfinishedRenders(page: Page): Promise<void> {
  await page.route(LIST_ROUTE, async route => {
    const { items, quota }: RenderPage = await (await route.fetch()).json();
    const running: Render = { ...items[0], id: 'running', state: 'running', resultUrl: null };
    const failed: Render = { ...running, id: 'failed', state: 'failed', error: 'modelUnavailable' };
    await route.fulfill({
      json: { items: [running, failed], nextCursor: null, quota: { ...quota, remainingCount: 0 } },
    });
  });
  await selectMode(page, 'In your space');
  await selectMode(page, 'From a photo');
  await expect(page.getByText('Creating your render')).toBeVisible();
}

test('AR', async ({ page, openVisualize }) => {
  await openVisualize();
  await captureScreen(page, 'ar-ready');
  await getButton(page, 'Place kitchen here').tap();
  await waitForScene(page);
  await getButton(page, 'Turn right').tap();
  await getButton(page, 'Turn right').tap();
  await captureScreenVariants(page, 'ar-placed');
  await captureLandscape(page, 'ar-placed');

  await page.evaluate(() => window.services.ar.trackingState.setValue('lost'));
  await captureScreen(page, 'ar-tracking-lost');
  await getButton(page, 'Reset').tap();
  await page.evaluate(() => window.services.ar.trackingState.setValue('searching'));
  await captureScreen(page, 'ar-searching');
});

test('photo render', async ({ page, openVisualize }) => {
  test.slow();
  await openVisualize();
  await selectMode(page, 'From a photo');
  await getButton(page, 'Take photo').tap();
  await expect(getButton(page, 'Create render')).toBeEnabled();
  await captureScreenVariants(page, 'photo-placement');
  await captureLandscape(page, 'photo-placement');

  await setAirplaneMode(page, true);
  await captureScreen(page, 'photo-placement-offline');
  await setAirplaneMode(page, false);

  const failUpload = await stallRequests(page, UPLOAD_ROUTE);
  await getButton(page, 'Create render').tap();
  await getButton(page, 'Allow').tap();
  await expect(page.getByText('Sending your photo…')).toBeVisible();
  await captureScreen(page, 'photo-placement-uploading');
  failUpload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'photo-placement-error');
  await page.unroute(UPLOAD_ROUTE);
  await getButton(page, 'Retry').tap();

  await expect(getButton(page, /^AI illustration/)).toBeVisible();
  await captureScreenVariants(page, 'photo-gallery');
  await captureLandscape(page, 'photo-gallery');

  await page.route(MEDIA_ROUTE, route => route.abort());
  await getButton(page, /^AI illustration/).tap();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'photo-render-error');
  await page.unroute(MEDIA_ROUTE);
  await getButton(page, 'Retry').tap();
  await captureScreenVariants(page, 'photo-render');
  await captureLandscape(page, 'photo-render');
  await getButton(page, 'Report render').tap();
  await captureScreen(page, 'photo-render-report');
  await getButton(page, 'Close').tap();
  await getButton(page, 'Delete render').tap();
  await captureScreenVariants(page, 'photo-render-delete');
  await getButton(page, 'Cancel').tap();
  await getButton(page, 'Back').tap();

  await showUnfinishedRenders(page);
  await captureScreenVariants(page, 'photo-gallery-unfinished');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('photo placement with unsaved changes', async ({ page, launchDesigner }) => {
  await launchDesigner({ name: 'Lakeview patio', spec: FURNISHED_L_SPEC }, { plan: 'proPlus' });
  await addProduct(page, 'Drop-in single burner');
  await getButton(page, 'Visualize').tap();
  await selectMode(page, 'From a photo');
  await getButton(page, 'Take photo').tap();
  await expect(page.getByText('Save your design first.')).toBeVisible();
  await waitForScene(page);
  await captureScreen(page, 'photo-placement-unsaved');
});

test('Visualize without access', async ({ page, openVisualize }) => {
  const user = await openVisualize(LONG_NAME);
  const failList = await stallRequests(page, LIST_ROUTE);
  await selectMode(page, 'From a photo');
  await captureScreen(page, 'photo-gallery-loading');
  failList();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'photo-gallery-error');
  await page.unroute(LIST_ROUTE);
  await getButton(page, 'Retry').tap();
  await expect(page.getByText('Picture it in your yard')).toBeVisible();
  await captureScreenVariants(page, 'photo-gallery-empty');

  await page.evaluate(() => window.services.permissions.statuses.camera.setValue('denied'));
  await getButton(page, 'Take photo').tap();
  await captureScreenVariants(page, 'photo-gallery-denied');
  await getButton(page, 'Close').tap();
  await selectMode(page, 'In your space');
  await captureScreen(page, 'ar-denied');

  await selectMode(page, 'From a photo');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'photo-gallery-offline');
  await setPlan(user, 'pro');
  await setAirplaneMode(page, false);
  await expect(page.getByText('Pro+ includes')).toBeVisible();
  await captureScreen(page, 'photo-gallery-gated');
  await selectMode(page, 'In your space');
  await captureScreen(page, 'ar-gated');
});
