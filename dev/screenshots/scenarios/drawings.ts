import { createDesignSpec, type CreateDesignRequest, type Design } from '@patiowright/core';
import { createDesign, setPlan, signUpUser, type ApiUser } from '../../apiClient';
import { getButton } from '../../browser/designer';
import { test as appTest, expect } from '../../browser/fixtures';
import { setAirplaneMode } from '../../browser/network';
import { FURNISHED_L_SPEC, LARGE_U_SPEC } from '../../sampleDesigns';
import { captureLandscape, captureScreen, captureScreenVariants } from '../capture';
import { captureMissingDesign } from '../captureMissingDesign';
import { LONG_NAME } from '../longName';

const PDF_ROUTE = '**/drawings-pdf';

type OpenDrawings = (overrides?: Partial<CreateDesignRequest>) => Promise<{ user: ApiUser; design: Design }>;

const test = appTest.extend<{ openDrawings: OpenDrawings }>({
  openDrawings: ({ page, serverUrl, openApp }, provideFixture) =>
    provideFixture(async overrides => {
      const user = await signUpUser(serverUrl, { plan: 'pro' });
      const design = await createDesign(user, { name: 'Lakeview patio', spec: FURNISHED_L_SPEC, ...overrides });
      await openApp(user);
      await page.getByText(design.name).tap();
      await getButton(page, 'Plans').tap();
      await expect(page.getByRole('heading', { name: 'Overall plan' })).toBeVisible();
      return { user, design };
    }),
});

test('plans of a furnished kitchen', async ({ page, openDrawings }) => {
  await openDrawings();
  await captureScreenVariants(page, 'plans-overall');
  await captureLandscape(page, 'plans-overall');
  await page.getByRole('tab', { name: 'Left' }).tap();
  await captureScreenVariants(page, 'plans-section');
  await captureLandscape(page, 'plans-section');
  await page.getByRole('tab', { name: 'Right' }).tap();
  await page.getByText('Check cut-outs').scrollIntoViewIfNeeded();
  await captureScreen(page, 'plans-schedule');
  await page.getByRole('tab', { name: 'Overall' }).tap();
  await setAirplaneMode(page, true);
  await getButton(page, 'Export PDF').tap();
  await captureScreen(page, 'plans-offline');
});

test('plans of a crowded kitchen', async ({ page, openDrawings }) => {
  await openDrawings({ name: LONG_NAME, spec: LARGE_U_SPEC });
  await page.getByRole('tab', { name: 'Middle' }).tap();
  await captureScreen(page, 'plans-long-names');
  await getButton(page, 'Zoom in, Front').tap();
  await captureScreen(page, 'plans-zoomed');
});

test('plans without products', async ({ page, openDrawings }) => {
  await openDrawings({ spec: createDesignSpec('island') });
  await captureScreen(page, 'plans-empty');
});

test('plans of a design that was deleted', async ({ page, openDrawings }) => {
  await captureMissingDesign(page, 'plans', await openDrawings());
});

test('PDF viewer', async ({ page, openDrawings }) => {
  const { user } = await openDrawings();
  await getButton(page, 'Export PDF').tap();
  await expect(page.getByText(/\d+ pages/)).toBeVisible();
  await captureScreenVariants(page, 'document-content');

  await setAirplaneMode(page, true);
  await setPlan(user, 'free');
  await setAirplaneMode(page, false);
  await expect(getButton(page, 'Upgrade to Pro')).toBeVisible();
  await captureScreen(page, 'document-gated');
  await getButton(page, 'Back').tap();
  await captureScreen(page, 'plans-gated');
});

test('PDF viewer without a PDF', async ({ page, openDrawings }) => {
  await openDrawings();
  await page.route(PDF_ROUTE, route => route.fulfill({ status: 500, json: { error: { code: 'internalError' } } }));
  await getButton(page, 'Export PDF').tap();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'document-error');

  await setAirplaneMode(page, true);
  await getButton(page, 'Retry').tap();
  await captureScreen(page, 'document-offline');

  await page.unroute(PDF_ROUTE);
  await page.route('**/v1/media/**', () => {});
  await setAirplaneMode(page, false);
  await expect(page.getByRole('progressbar', { name: 'Preparing the PDF' })).toBeVisible();
  await captureScreen(page, 'document-loading');
});
