import type { Quote } from '@patiowright/core';
import type { Locator, Page } from '@playwright/test';
import { createQuote, signUpUser } from '../../apiClient';
import { getButton } from '../../browser/designer';
import { expect, test } from '../../browser/fixtures';
import { stallRequests } from '../../browser/network';
import { openQuote } from '../../browser/quote';
import { captureLandscape, captureScreen, captureScreenVariants } from '../capture';
import { captureRequestStates } from '../captureRequestStates';
import { createClientDesign, GRILL_RUN, LONG_NAMES, SEVEN_FIGURE_SETTINGS } from '../orderSamples';

const EXPIRED_DATES = { createdAt: '2026-03-02T18:00:00Z', expiresAt: '2026-04-01T18:00:00Z' };
const QUOTE_LIST_ROUTE = '**/v1/quotes?*';
const MEDIA_ROUTE = '**/v1/media/**';

function getQuoteRow(page: Page, quote: Quote): Locator {
  return getButton(page, new RegExp(`^Quote ${quote.number}`));
}

test('a saved quote and its PDF', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  const design = await createClientDesign(user, GRILL_RUN);
  await createQuote(user, design.id, { addOns: [] });
  const quote = await createQuote(user, design.id);
  await openApp(user);
  await openQuote(page, design.name);
  await getQuoteRow(page, quote).scrollIntoViewIfNeeded();
  await captureScreen(page, 'quote-earlier-quotes');

  await getQuoteRow(page, quote).tap();
  await expect(getButton(page, 'View PDF')).toBeVisible();
  await captureScreenVariants(page, 'saved-quote-content');
  await captureLandscape(page, 'saved-quote-content');

  await page.route(MEDIA_ROUTE, route => route.abort());
  await getButton(page, 'View PDF').tap();
  await expect(page.getByText('We couldn’t open this PDF.')).toBeVisible();
  await captureScreen(page, 'document-viewer-error');
  await page.unroute(MEDIA_ROUTE);
  await getButton(page, 'Retry').tap();
  await expect(page.getByText(/\d+ pages/)).toBeVisible();
  await captureScreen(page, 'document-quote');
  await captureLandscape(page, 'document-quote');
});

test('an expired quote that does not load at first', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  const design = await createClientDesign(user, GRILL_RUN);
  const quote = await createQuote(user, design.id);
  const urlPattern = `**/v1/quotes/${quote.id}`;
  const failListRequests = await stallRequests(page, QUOTE_LIST_ROUTE);
  await openApp(user);
  await openQuote(page, design.name);
  failListRequests();
  await getButton(page, 'Retry').scrollIntoViewIfNeeded();
  await captureScreen(page, 'quote-earlier-quotes-error');
  await page.unroute(QUOTE_LIST_ROUTE);
  await getButton(page, 'Retry').tap();

  // A context's route applies only once the page's own route for the same URL is removed.
  await page.context().route(urlPattern, route => route.fulfill({ json: { ...quote, ...EXPIRED_DATES } }));
  await captureRequestStates(page, 'saved-quote', { urlPattern, control: getQuoteRow(page, quote) });
  await expect(getButton(page, 'New quote')).toBeVisible();
  await captureScreen(page, 'saved-quote-expired');
});

test('a saved quote with long names', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  const design = await createClientDesign(user, LONG_NAMES);
  const quote = await createQuote(user, design.id, SEVEN_FIGURE_SETTINGS);
  await openApp(user);
  await openQuote(page, design.name);
  await getQuoteRow(page, quote).tap();
  await page.getByRole('group', { name: /^Date,/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'saved-quote-long-names');
});
