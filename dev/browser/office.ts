import type { Locator, Page } from '@playwright/test';
import { readSignInCode } from '../apiClient';
import { STAFF_TEST_EMAIL } from '../server/seed/testLogins';
import { getButton } from './designer';
import { expect } from './fixtures';

export const DESKTOP_VIEWPORT = { width: 1360, height: 860 };

export function getLink(page: Page, name: string | RegExp): Locator {
  return page.getByRole('link', { name, exact: true });
}

/** Ends on the back office's order list. */
export async function signInAsStaff(page: Page, serverUrl: string): Promise<void> {
  // A parallel test that signs in as the same address replaces the code, so a failed attempt starts over.
  await expect(async () => {
    await page.goto(`${serverUrl}/office/sign-in`);
    await page.getByLabel('Email').fill(STAFF_TEST_EMAIL);
    await getButton(page, 'Email me a code').click();
    await getButton(page, 'Sign in').waitFor();
    await page.getByLabel('Code').fill(await readSignInCode(serverUrl, STAFF_TEST_EMAIL));
    await getButton(page, 'Sign in').click();
    await page.waitForURL(/\/(verify|orders)$/);
    expect(page.url()).toBe(`${serverUrl}/office/orders`);
  }).toPass();
}

/** From an order's page: follows the link `actionLabel`, and confirms with `note`. */
export async function confirmOrderAction(page: Page, actionLabel: string, note: string): Promise<void> {
  await getLink(page, actionLabel).click();
  await page.getByLabel('Note for the buyer').fill(note);
  await getButton(page, actionLabel).click();
}
