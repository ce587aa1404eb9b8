import type { Page } from '@playwright/test';
import { getButton } from './designer';

export function openDesignMenu(page: Page, designName: string): Promise<void> {
  return getButton(page, `Options for ${designName}`).tap();
}

export async function chooseDesignAction(page: Page, designName: string, actionLabel: string): Promise<void> {
  await openDesignMenu(page, designName);
  await getButton(page, actionLabel).tap();
}

/** From a Home without designs. Waits until New design has slid in. */
export async function openFirstNewDesign(page: Page): Promise<void> {
  await page.getByText('No designs yet.').waitFor();
  await getButton(page, 'New design').tap();
  await getButton(page, 'Start designing').tap({ trial: true });
}
