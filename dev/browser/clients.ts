import type { Page } from '@playwright/test';
import { getButton } from './designer';

export function openClientsTab(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Clients' }).tap();
}

/** From the Clients tab or the client picker. */
export async function addClient(page: Page, name: string): Promise<void> {
  await getButton(page, 'New client').tap();
  await page.getByPlaceholder('Person or business').fill(name);
  await page.getByLabel('Phone').fill('(512) 555-0177');
  await getButton(page, 'Save client').tap();
}
