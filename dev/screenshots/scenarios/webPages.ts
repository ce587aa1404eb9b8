import { buildOrderPageUrl } from '@patiowright/core';
import type { Page } from '@playwright/test';
import { createUniqueEmail, readSignInCode, signUpUser } from '../../apiClient';
import { getButton } from '../../browser/designer';
import { expect, test } from '../../browser/fixtures';
import { captureWebPage, captureWebPageVariants } from '../captureWebPage';
import { createLongEmail } from '../longName';

test.use({ deviceScaleFactor: 1 });

async function requestDeletionCode(page: Page, email: string): Promise<void> {
  await page.getByLabel('Email').fill(email);
  await getButton(page, 'Email me a code').click();
}

async function submitDeletionCode(page: Page, code: string): Promise<void> {
  await page.getByLabel('Code').fill(code);
  await getButton(page, 'Delete my account').click();
}

test('legal pages', async ({ page, serverUrl }) => {
  await page.goto(`${serverUrl}/legal/terms`);
  await captureWebPage(page, 'web-terms');
  await page.goto(`${serverUrl}/legal/privacy`);
  await captureWebPageVariants(page, 'web-privacy');
  await page.goto(`${serverUrl}/legal/unknown`);
  await captureWebPage(page, 'web-not-found');
});

test('order link page', async ({ page, serverUrl }) => {
  await page.goto(buildOrderPageUrl(serverUrl, { teamId: crypto.randomUUID(), orderId: crypto.randomUUID() }));
  await captureWebPageVariants(page, 'web-order-link');
});

test.describe('account deletion page', () => {
  test.beforeEach(({ page, serverUrl }) => page.goto(`${serverUrl}/account/delete`));

  test('with an account', async ({ page, serverUrl }) => {
    const { email } = await signUpUser(serverUrl);
    await captureWebPageVariants(page, 'web-delete-account');

    await requestDeletionCode(page, email);
    await page.getByLabel('Code').fill('123');
    await captureWebPage(page, 'web-delete-account-code');

    await submitDeletionCode(page, '123');
    await expect(page.getByRole('alert')).toBeVisible();
    await captureWebPage(page, 'web-delete-account-error');

    await submitDeletionCode(page, await readSignInCode(serverUrl, email));
    await expect(page.getByRole('heading', { name: 'Account deleted' })).toBeVisible();
    await captureWebPage(page, 'web-account-deleted');
  });

  test('with a long address that has no account', async ({ page, serverUrl }) => {
    const email = createLongEmail();
    await requestDeletionCode(page, email);
    await page.getByLabel('Code').waitFor();
    await captureWebPage(page, 'web-delete-account-long-names');

    await submitDeletionCode(page, await readSignInCode(serverUrl, email));
    await expect(page.getByRole('heading', { name: 'No account found' })).toBeVisible();
    await captureWebPage(page, 'web-account-not-found');
  });

  test('with an invalid address', async ({ page }) => {
    await requestDeletionCode(page, 'owner@example');
    await expect(page.getByRole('alert')).toBeVisible();
    await captureWebPage(page, 'web-delete-account-invalid');
  });

  test('with an expired form', async ({ page, context }) => {
    await context.clearCookies();
    await requestDeletionCode(page, createUniqueEmail());
    await expect(page.getByText('This form has expired')).toBeVisible();
    await captureWebPage(page, 'web-form-expired');
  });
});
