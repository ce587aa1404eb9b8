import type { Page } from '@playwright/test';
import { createUniqueEmail, readSignInCode, signUpUser, type ApiUser } from '../apiClient';
import { getButton } from './designer';
import { expect } from './fixtures';

export async function openAccountTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Account' }).tap();
  await expect(page.getByRole('heading', { name: 'Account' })).toBeVisible();
}

export async function signUpTeamAdmin(serverUrl: string, teamName = 'Hill Country Outdoor'): Promise<ApiUser> {
  const admin = await signUpUser(serverUrl, { displayName: 'Admin tester', plan: 'proPlus' });
  await admin.requestJson('PATCH', '/v1/team', { name: teamName });
  return admin;
}

/** Creates an account from the sign-in screen, and ends on Home. */
export async function signUpHomeowner(page: Page, serverUrl: string): Promise<void> {
  const email = createUniqueEmail();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Send code').tap();
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });
  await codeField.waitFor();
  await codeField.fill(await readSignInCode(serverUrl, email));
  await page.getByRole('textbox', { name: 'Your name' }).fill('Test user');
  await page.getByRole('radio', { name: 'Homeowner' }).tap();
  await getButton(page, 'Continue').tap();
}
