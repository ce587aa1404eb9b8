import type { Page } from '@playwright/test';
import { createOrder, setPlan, signUpUser, updateQuoteSettings } from '../../apiClient';
import { getButton } from '../../browser/designer';
import { expect, test } from '../../browser/fixtures';
import { setAirplaneMode } from '../../browser/network';
import { openQuote } from '../../browser/quote';
import { ALL_FIELDS_SPEC } from '../../sampleDesigns';
import { captureLandscape, captureScreen, captureScreenVariants } from '../capture';
import { captureRequestStates } from '../captureRequestStates';
import { createLongEmail, LONG_NAME } from '../longName';
import { createClientDesign, createClientOrder } from '../orderSamples';

function waitForHeading(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('heading', { name }).waitFor();
}

test('from review to a submitted order', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  const design = await createClientDesign(user);
  const submitButton = getButton(page, 'Submit order');
  await openApp(user);
  await openQuote(page, design.name);
  await captureRequestStates(page, 'order-review', { urlPattern: '**/v1/orders?*', control: submitButton });
  await waitForHeading(page, 'Ship to');
  await captureScreenVariants(page, 'order-review');
  await captureLandscape(page, 'order-review');

  await setAirplaneMode(page, true);
  await submitButton.tap();
  await expect(page.getByText(/Check your connection/)).toBeVisible();
  await captureScreen(page, 'order-review-submit-offline');
  await setAirplaneMode(page, false);

  await submitButton.tap();
  await waitForHeading(page, /is in$/);
  await captureScreenVariants(page, 'order-success');
  await captureLandscape(page, 'order-success');
});

test('order review with notices and long names', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro', displayName: LONG_NAME, email: createLongEmail() });
  const order = await createOrder(user, { design: { name: LONG_NAME, spec: ALL_FIELDS_SPEC } });
  await updateQuoteSettings(user, order.designId, { markupPct: 40, depositPct: 90 });
  await openApp(user);
  await openQuote(page, LONG_NAME);
  await getButton(page, 'Submit order').tap();
  await waitForHeading(page, 'Ship to');
  await captureScreenVariants(page, 'order-review-long-names');

  await getButton(page, 'Review').tap();
  await captureScreenVariants(page, 'order-review-warnings');
  await getButton(page, 'Close').tap();
  await getButton(page, 'Submit order').tap();
  await captureScreen(page, 'order-review-invalid');

  await page.getByLabel('Address').fill('18 Cedar Court, Austin, TX');
  await page.getByLabel('Phone').fill('(512) 555-0118');
  await getButton(page, 'Submit order').tap();
  await waitForHeading(page, /is in$/);
  await captureScreen(page, 'order-success-long-names');
});

test('order review of a quote that cannot be ordered', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  const order = await createClientOrder(user);
  await openApp(user);
  await openQuote(page, order.designName);
  await getButton(page, 'Submit order').tap();
  await waitForHeading(page, 'Already ordered');
  await captureScreenVariants(page, 'order-review-already-submitted');

  await setAirplaneMode(page, true);
  await setPlan(user, 'free');
  await setAirplaneMode(page, false);
  await waitForHeading(page, 'Ordering comes with Pro');
  await captureScreen(page, 'order-review-gated');
});
