import type { Locator, Page } from '@playwright/test';
import { getButton } from './designer';
import { expect } from './fixtures';

/** Opens a design's quote from Home. */
export async function openQuote(page: Page, designName: string): Promise<void> {
  await page.getByText(designName).first().tap();
  await getButton(page, 'Quote').tap();
  await expect(getButton(page, 'Generate PDF')).toBeVisible();
}

export function getQuoteTotal(page: Page): Locator {
  return page.getByRole('group', { name: /^Total \$/ });
}

/** From the quote: generates and shares its PDF. Returns its URL, which the preview opens in place of a share sheet. */
export async function shareQuotePdf(page: Page): Promise<string> {
  await getButton(page, 'Generate PDF').tap();
  const pdfRequest = page.context().waitForEvent('request', request => request.isNavigationRequest());
  await getButton(page, 'Share').tap();
  return (await pdfRequest).url();
}
