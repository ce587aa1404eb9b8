import {
  createDesignSpec,
  defineDesignSpec,
  DELIVERY_SKU,
  MAX_NAME_LENGTH,
  type Catalog,
  type DesignSpec,
  type QuoteSettings,
} from '@patiowright/core';
import type { Page } from '@playwright/test';
import { createClient, createDesign, createQuote, setPlan, signUpUser, updateQuoteSettings } from '../../apiClient';
import { getTemplateSpec, uploadTemplateThumbnail } from '../../apiClient/templates';
import { getButton } from '../../browser/designer';
import { expect, test } from '../../browser/fixtures';
import { setAirplaneMode, stallRequests } from '../../browser/network';
import { openQuote } from '../../browser/quote';
import { captureScreen, captureScreenVariants } from '../capture';
import { LONG_NAME } from '../longName';

const TEMPLATE_ID = 'chefs-wall';
const SETTINGS: Partial<QuoteSettings> = {
  markupPct: 10,
  taxPct: 8.25,
  addOns: [{ sku: DELIVERY_SKU, qty: 1 }],
  customLines: [{ description: 'Remove the old deck', qty: 6, unitCents: 7_500 }],
};
const UNPOWERED_SPEC: DesignSpec = defineDesignSpec({
  ...createDesignSpec('straight'),
  sections: [{ items: [{ productSku: 'FRG-COYOTE-24', offsetIn: 10 }] }],
});

function toggleSwitch(page: Page, name: string): Promise<void> {
  return page.getByRole('switch', { name }).tap();
}

test("a contractor's quote", async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  const design = await createDesign(user, { name: 'Side yard grill run', spec: getTemplateSpec(TEMPLATE_ID) });
  await uploadTemplateThumbnail(user, design.id, TEMPLATE_ID);
  await updateQuoteSettings(user, design.id, SETTINGS);
  await openApp(user);
  await openQuote(page, design.name);
  await captureScreenVariants(page, 'quote-content');

  await toggleSwitch(page, 'Client view');
  await captureScreenVariants(page, 'quote-client-view');
  await toggleSwitch(page, 'Client view');

  await getButton(page, 'Deposit, 50%').tap();
  await captureScreenVariants(page, 'quote-deposit');
  await getButton(page, 'Close').tap();

  await getButton(page, 'Add a line or add-on').tap();
  await captureScreenVariants(page, 'quote-extras');
  await getButton(page, 'Discount').tap();
  await page.getByLabel('Amount off').fill('9,000');
  await getButton(page, 'Add discount').tap();
  await captureScreen(page, 'quote-discount-error');
  await page.getByLabel('Amount off').fill('250');
  await getButton(page, 'Add discount').tap();

  await getButton(page, /^Add-ons and custom/).tap();
  await page.getByLabel('Tax percent').fill('35');
  await captureScreen(page, 'quote-field-error');
  await getButton(page, /^Remove the old deck/).tap();
  await captureScreenVariants(page, 'quote-custom-line');
});

test("a homeowner's quote on Free", async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { accountType: 'homeowner' });
  const design = await createDesign(user, { spec: UNPOWERED_SPEC });
  await openApp(user);
  await openQuote(page, design.name);
  await captureScreen(page, 'quote-gated');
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
  const client = await createClient(user, { name: LONG_NAME });
  const design = await createDesign(user, { name: LONG_NAME, clientId: client.id, spec: getTemplateSpec(TEMPLATE_ID) });
  await updateQuoteSettings(user, design.id, {
    markupPct: 112.125,
    taxPct: 8.425,
    fixedDepositCents: 125_000_000,
    customLines: [{ description: 'W'.repeat(MAX_NAME_LENGTH), qty: 2.5, unitCents: 50_000_000 }],
  });
  const quote = await createQuote(user, design.id);
  await openApp(user);
  await openQuote(page, design.name);
  await captureScreenVariants(page, 'quote-long-names');
  await getButton(page, /^Add-ons and custom/).tap();
  await captureScreen(page, 'quote-lines-long-names');
  await getButton(page, new RegExp(`^Quote ${quote.number}`)).tap();
  await page.getByText('Prepared for').scrollIntoViewIfNeeded();
  await captureScreen(page, 'saved-quote-long-names');
});

test('a quote with problems', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  const design = await createDesign(user);
  const catalog = await user.requestJson<Catalog>('GET', '/v1/catalog');
  const products = catalog.products.map(product => ({ ...product, active: product.category !== 'countertop' }));
  await page.route('**/v1/catalog', route => route.fulfill({ json: { ...catalog, products } }));
  await openApp(user);
  await openQuote(page, design.name);
  await captureScreen(page, 'quote-discontinued');

  await getButton(page, 'Add a line or add-on').tap();
  await getButton(page, 'Custom line').tap();
  await setPlan(user, 'free');
  await page.getByLabel('Description').fill('Permit');
  await page.getByLabel('Price each').fill('250');
  await getButton(page, 'Add line').tap();
  await expect(getButton(page, 'Undo them')).toBeVisible();
  await captureScreen(page, 'quote-sync-error');
});

test('earlier quotes', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  const client = await createClient(user);
  const design = await createDesign(user, { clientId: client.id, spec: getTemplateSpec(TEMPLATE_ID) });
  await uploadTemplateThumbnail(user, design.id, TEMPLATE_ID);
  const firstQuote = await createQuote(user, design.id);
  await updateQuoteSettings(user, design.id, SETTINGS);
  const secondQuote = await createQuote(user, design.id);
  await openApp(user);
  await openQuote(page, design.name);
  const firstQuoteRow = getButton(page, new RegExp(`^Quote ${firstQuote.number}`));
  await firstQuoteRow.scrollIntoViewIfNeeded();
  await captureScreen(page, 'quote-earlier-quotes');

  await getButton(page, new RegExp(`^Quote ${secondQuote.number}`)).tap();
  await expect(getButton(page, 'View PDF')).toBeVisible();
  await captureScreenVariants(page, 'saved-quote-content');
  await getButton(page, 'Back').tap();

  const quoteUrlPattern = `**/v1/quotes/${firstQuote.id}`;
  const failRequests = await stallRequests(page, quoteUrlPattern);
  await firstQuoteRow.tap();
  await captureScreen(page, 'saved-quote-loading');
  failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'saved-quote-error');
  const expiredDates = { createdAt: '2026-03-02T18:00:00Z', expiresAt: '2026-04-01T18:00:00Z' };
  await page.route(quoteUrlPattern, route => route.fulfill({ json: { ...firstQuote, ...expiredDates } }));
  await getButton(page, 'Retry').tap();
  await expect(getButton(page, 'View PDF')).toBeVisible();
  await captureScreen(page, 'saved-quote-expired');
  await getButton(page, 'Back').tap();

  await setAirplaneMode(page, true);
  await getButton(page, 'Generate PDF').tap();
  await captureScreen(page, 'quote-offline');
});

test('the add-ons on a small phone', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl);
  const design = await createDesign(user);
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(user);
  await openQuote(page, design.name);
  await captureScreen(page, 'quote-gated.small');
  await getButton(page, 'Add a line or add-on').tap();
  await captureScreen(page, 'quote-extras-gated.small');
});
