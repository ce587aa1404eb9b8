import type { Page } from '@playwright/test';
import { addSeconds } from 'date-fns/addSeconds';
import { RESEND_CODE_DELAY_SECONDS } from '../../../src/constants/timeouts';
import { createUniqueEmail, readSignInCode, signInUser } from '../../apiClient';
import { expect, test } from '../../browser/fixtures';
import { captureLandscape, captureScreen, captureScreenVariants } from '../capture';
import { createLongEmail, LONG_NAME } from '../longName';

async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.keyboard.press('Enter');
}

test('sign in', async ({ page, openApp }) => {
  await openApp();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await captureScreenVariants(page, 'sign-in-content');
  await captureLandscape(page, 'sign-in-content');

  await submitEmail(page, 'lakeview@');
  await expect(page.getByText('Enter an email address')).toBeVisible();
  await captureScreen(page, 'sign-in-error');

  await page.route('**/v1/auth/codes', route => route.abort(), { times: 1 });
  await submitEmail(page, createUniqueEmail());
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'sign-in-offline');

  await submitEmail(page, createLongEmail());
  await expect(page.getByLabel('Sign-in code')).toBeVisible();
  await captureScreen(page, 'verify-code-long-names');
});

test('verify code', async ({ page, serverUrl, openApp }) => {
  const email = createUniqueEmail();
  const codeField = page.getByLabel('Sign-in code');
  await openApp();
  await submitEmail(page, email);
  await codeField.fill('482');
  await captureScreenVariants(page, 'verify-code-content');
  await captureLandscape(page, 'verify-code-content');

  const code = await readSignInCode(serverUrl, email);
  await codeField.fill(code === '482913' ? '482914' : '482913');
  await expect(page.getByText('isn’t right')).toBeVisible();
  await captureScreen(page, 'verify-code-error');

  await signInUser(serverUrl, email);
  await codeField.fill(code);
  await expect(page.getByText('has expired')).toBeVisible();
  await captureScreen(page, 'verify-code-expired');

  await page.route('**/v1/auth/sessions', route => route.abort());
  await codeField.clear();
  await codeField.fill(code);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'verify-code-offline');

  await codeField.clear();
  await page.clock.setFixedTime(addSeconds(new Date(), RESEND_CODE_DELAY_SECONDS));
  await expect(page.getByRole('button', { name: 'Send a new code' })).toBeVisible();
  await captureScreen(page, 'verify-code-resend');
});

test('onboarding', async ({ page, serverUrl, openApp }) => {
  await openApp(await signInUser(serverUrl, createUniqueEmail()));
  await page.getByRole('button', { name: 'Continue' }).tap();
  await expect(page.getByText('Enter your name.')).toBeVisible();
  await captureScreen(page, 'onboarding-error');

  await page.getByLabel('Your name').fill(LONG_NAME);
  await page.getByRole('radio', { name: 'Contractor' }).tap();
  await captureScreen(page, 'onboarding-long-names');
  await page.getByLabel('Your name').fill('Pro tester');
  await captureScreenVariants(page, 'onboarding-content');
  await captureLandscape(page, 'onboarding-content');

  await page.route('**/v1/me', route => route.abort());
  await page.getByRole('button', { name: 'Continue' }).tap();
  await expect(page.getByText('Check your connection')).toBeVisible();
  await captureScreen(page, 'onboarding-offline');
});
