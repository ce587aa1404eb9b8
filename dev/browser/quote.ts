import type { Page } from '@playwright/test';
import { getButton } from './designer';
import { expect } from './fixtures';

/** Opens a design's quote from Home. */
export async function openQuote(page: Page, designName: string): Promise<void> {
  await page.getByText(designName).first().tap();
  await getButton(page, 'Quote').tap();
  await expect(getButton(page, 'Generate PDF')).toBeVisible();
}
