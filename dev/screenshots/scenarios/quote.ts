import { DELIVERY_SKU, MAX_CUSTOM_LINE_COUNT, type Catalog, type DesignSpec } from '@patiowright/core';
import type { Page } from '@playwright/test';
import { createDesign, setPlan, signUpUser, updateQuoteSettings } from '../../apiClient';
import { getTemplateSpec } from '../../apiClient/templates';
import { getButton, openDesigner } from '../../browser/designer';
import { expect, test } from '../../browser/fixtures';
import { setAirplaneMode, stallRequests } from '../../browser/network';
import { openQuote } from '../../browser/quote';
import { captureLandscape, captureScreen, captureScreenVariants, SMALL_PHONE_VIEWPORT } from '../capture';
import { captureMissingDesign } from '../captureMissingDesign';
import { createClientDesign, GRILL_RUN, LONG_NAMES, SEVEN_FIGURE_SETTINGS } from '../orderSamples';

const DECK_LINE = { description: 'Remove the old deck', qty: 6, unitCents: 7_500 };
const OUTLET_SKU = 'OUT-LEVITON-GFCI-20';

function removeOutlets(spec: DesignSpec): DesignSpec {
  const sections = spec.sections.map(section => ({
    ...section,
    items: section.items.filter(item => item.productSku !== OUTLET_SKU),
  }));
  return { ...spec, sections };
}

function toggleClientView(page: Page): Promise<void> {
  return page.getByRole('switch', { name: 'Client view' }).tap();
}

test("a contractor's quote", async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  const design = await createClientDesign(user, GRILL_RUN);
  await updateQuoteSettings(user, design.id, { customLines: [DECK_LINE] });
  await openApp(user);
  await openQuote(page, design.name);
  await captureScreenVariants(page, 'quote-content');
  await captureLandscape(page, 'quote-content');

  await toggleClientView(page);
  await captureScreenVariants(page, 'quote-client-view');
  await toggleClientView(page);

  await setAirplaneMode(page, true);
  await getButton(page, 'Generate PDF').tap();
  await captureScreen(page, 'quote-offline');
});

test('the sheets of a quote', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  const design = await createClientDesign(user, GRILL_RUN);
  await updateQuoteSettings(user, design.id, { customLines: [DECK_LINE] });
  await openApp(user);
  await openQuote(page, design.name);

  await getButton(page, 'Deposit, 50%').tap();
  await captureScreenVariants(page, 'quote-deposit');
  await page.getByRole('radio', { name: 'Fixed amount' }).tap();
  await page.getByLabel('Deposit amount').fill('90,000');
  await getButton(page, 'Set deposit').tap();
  await captureScreen(page, 'quote-deposit-error');
  await page.getByLabel('Deposit amount').fill('1,000');
  await getButton(page, 'Set deposit').tap();

  await getButton(page, 'Add a line or add-on').tap();
  await captureScreenVariants(page, 'quote-extras');
  await getButton(page, 'Discount').tap();
  await page.getByLabel('Amount off').fill('9,000');
  await getButton(page, 'Add discount').tap();
  await captureScreen(page, 'quote-discount-error');
  await page.getByLabel('Amount off').fill('250');
  await captureScreenVariants(page, 'quote-discount');
  await getButton(page, 'Add discount').tap();

  await page.getByLabel('Tax percent').fill('35');
  await page.getByLabel('Tax percent').blur();
  await captureScreen(page, 'quote-field-error');
  await getButton(page, /^Remove the old deck/).tap();
  await captureScreenVariants(page, 'quote-custom-line');
  await page.getByLabel('Description').clear();
  await page.getByLabel('Quantity').fill('0');
  await page.getByLabel('Price each').clear();
  await getButton(page, 'Update').tap();
  await captureScreen(page, 'quote-custom-line-error');
});

test("a homeowner's quote on Free", async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { accountType: 'homeowner' });
  const design = await createDesign(user, { spec: removeOutlets(getTemplateSpec(GRILL_RUN.templateId)) });
  await openApp(user);
  await Promise.all([page.waitForResponse('**/thumbnail'), openDesigner(page, design.name)]);
  await getButton(page, 'Quote').tap();
  await expect(getButton(page, 'Generate PDF')).toBeVisible();
  await captureScreenVariants(page, 'quote-gated');
  await getButton(page, 'Add a line or add-on').tap();
  await captureScreen(page, 'quote-extras-gated');
  await getButton(page, 'Done').tap();

  await getButton(page, 'Fix').tap();
  await getButton(page, 'Add outlet').tap();
  await getButton(page, 'Close').tap();
  await getButton(page, 'Quote').tap();
  await getButton(page, /^Island and finishes/).tap();
  await captureScreen(page, 'quote-unsaved');
  await getButton(page, 'Generate PDF').tap();
  await getButton(page, 'Upgrade to Pro').tap();
  await expect(getButton(page, 'Save and continue')).toBeVisible();
  await captureScreenVariants(page, 'quote-save-first');
});

test('a seven-figure quote with long names', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  const design = await createClientDesign(user, LONG_NAMES);
  await updateQuoteSettings(user, design.id, SEVEN_FIGURE_SETTINGS);
  await openApp(user);
  await openQuote(page, design.name);
  await captureScreenVariants(page, 'quote-long-names');

  await getButton(page, /^Add-ons and custom/).tap();
  await captureScreen(page, 'quote-lines-long-names');
  await getButton(page, `${design.name}, $1,250,000.00`).tap();
  await captureScreen(page, 'quote-custom-line-long-names');
  await getButton(page, 'Close').tap();

  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await page.getByRole('group', { name: /^Items,/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'quote-rates-long-names.small');
});

test('a quote with problems', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  const design = await createClientDesign(user, GRILL_RUN);
  const catalog = await user.requestJson<Catalog>('GET', '/v1/catalog');
  const products = catalog.products.map(product => ({ ...product, active: product.sku !== DELIVERY_SKU }));
  await page.route('**/v1/catalog', route => route.fulfill({ json: { ...catalog, products } }));
  await openApp(user);
  await openQuote(page, design.name);
  await captureScreen(page, 'quote-discontinued');

  const failRequests = await stallRequests(page, '**/quote-settings');
  failRequests();
  await getButton(page, 'Remove').tap();
  await expect(page.getByText(/We’ll keep trying/)).toBeVisible();
  await captureScreen(page, 'quote-sync-retrying');
  await page.unroute('**/quote-settings');
  await expect(page.getByText(/We’ll keep trying/)).toBeHidden();

  await getButton(page, 'Add a line or add-on').tap();
  await getButton(page, 'Custom line').tap();
  await captureScreen(page, 'quote-custom-line-empty');
  await setPlan(user, 'free');
  await page.getByLabel('Description').fill('Permit');
  await page.getByLabel('Price each').fill('250');
  await getButton(page, 'Add line').tap();
  await expect(getButton(page, 'Undo them')).toBeVisible();
  await captureScreen(page, 'quote-sync-error');
});

test('a quote with the most lines', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  const design = await createClientDesign(user, GRILL_RUN);
  await updateQuoteSettings(user, design.id, { customLines: Array(MAX_CUSTOM_LINE_COUNT).fill(DECK_LINE) });
  await openApp(user);
  await openQuote(page, design.name);
  await getButton(page, 'Add a line or add-on').tap();
  await captureScreen(page, 'quote-extras-limit');
});

test('the quote of a design that was deleted', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  const design = await createDesign(user);
  await openApp(user);
  await openQuote(page, design.name);
  await captureMissingDesign(page, 'quote', { user, design });
});
