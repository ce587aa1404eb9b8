import { buildOrderPageUrl } from '@patiowright/core';
import type { Page } from '@playwright/test';
import { createUniqueEmail, readInbox, readSignInCode, sendInvitation, signUpUser } from '../../apiClient';
import { signUpTeamAdmin } from '../../browser/account';
import { getButton } from '../../browser/designer';
import { expect, test } from '../../browser/fixtures';
import { capturePageVariants, captureScreen } from '../capture';

async function showNewestEmail(page: Page, serverUrl: string, address: string): Promise<void> {
  await expect.poll(() => readInbox(serverUrl, address)).not.toEqual([]);
  const [email] = await readInbox(serverUrl, address);
  await page.setContent(email.html);
}

test('legal pages', async ({ page, serverUrl }) => {
  await page.goto(`${serverUrl}/legal/terms`);
  await captureScreen(page, 'web-terms');
  await page.goto(`${serverUrl}/legal/privacy`);
  await capturePageVariants(page, 'web-privacy');
  await page.goto(`${serverUrl}/legal/unknown`);
  await captureScreen(page, 'web-not-found');
});

test('order link page', async ({ page, serverUrl }) => {
  await page.goto(buildOrderPageUrl(serverUrl, { teamId: crypto.randomUUID(), orderId: crypto.randomUUID() }));
  await captureScreen(page, 'web-order-link');
});

test('account deletion page', async ({ page, serverUrl }) => {
  const { email } = await signUpUser(serverUrl);
  await page.goto(`${serverUrl}/account/delete`);
  await capturePageVariants(page, 'web-delete-account');

  await page.getByLabel('Email').fill(email);
  await getButton(page, 'Email me a code').tap();
  await page.getByLabel('Code').fill('123');
  await captureScreen(page, 'web-delete-account-code');
  await getButton(page, 'Delete my account').tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'web-delete-account-error');

  await page.getByLabel('Code').fill(await readSignInCode(serverUrl, email));
  await getButton(page, 'Delete my account').tap();
  await expect(page.getByRole('heading', { name: 'Account deleted' })).toBeVisible();
  await captureScreen(page, 'web-account-deleted');
});

test('sign-in and invitation emails', async ({ page, serverUrl }) => {
  const admin = await signUpTeamAdmin(serverUrl);
  await showNewestEmail(page, serverUrl, admin.email);
  await captureScreen(page, 'email-sign-in-code');

  const invitation = await sendInvitation(admin, createUniqueEmail());
  await showNewestEmail(page, serverUrl, invitation.email);
  await captureScreen(page, 'email-invitation');
});
