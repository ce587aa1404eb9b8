import type { Page } from '@playwright/test';
import { signUpUser, type ApiUser } from '../apiClient';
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
