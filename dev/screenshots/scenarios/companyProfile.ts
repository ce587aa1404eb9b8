import type { Page } from '@playwright/test';
import { signUpTeammate, signUpUser, type ApiUser } from '../../apiClient';
import { openAccountTab } from '../../browser/account';
import { getButton } from '../../browser/designer';
import { expect, test } from '../../browser/fixtures';
import { setAirplaneMode, stallRequests } from '../../browser/network';
import { SAMPLE_COMPANY, SAMPLE_QUOTE_DEFAULTS } from '../../server/seed/sampleData';
import { captureLandscape, captureScreen, captureScreenVariants } from '../capture';
import { createLongEmail, LONG_NAME } from '../longName';

const LOGO_PATH = 'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png';

async function createCompany(serverUrl: string): Promise<ApiUser> {
  const admin = await signUpUser(serverUrl, { plan: 'pro' });
  await admin.requestJson('PUT', '/v1/team/company-profile', SAMPLE_COMPANY);
  await admin.requestJson('PUT', '/v1/team/quote-defaults', SAMPLE_QUOTE_DEFAULTS);
  return admin;
}

async function openCompanyProfile(page: Page): Promise<void> {
  await openAccountTab(page);
  await getButton(page, 'Company profile').tap();
}

test("an admin's company profile", async ({ page, serverUrl, openApp }) => {
  await openApp(await createCompany(serverUrl));
  await openCompanyProfile(page);
  page.once('filechooser', fileChooser => fileChooser.setFiles(LOGO_PATH));
  await getButton(page, 'Add logo').tap();
  await expect(getButton(page, 'Remove logo')).toBeVisible();
  await captureScreenVariants(page, 'company-profile-content');
  await captureLandscape(page, 'company-profile-content');
  await getButton(page, 'Remove logo').tap();
  await captureScreenVariants(page, 'company-profile-remove-logo');
  await getButton(page, 'Cancel').tap();

  await page.getByRole('textbox', { name: 'Terms' }).scrollIntoViewIfNeeded();
  await captureScreenVariants(page, 'company-profile-defaults');
  await page.getByRole('textbox', { name: 'Tax', exact: true }).fill('35');
  await getButton(page, 'Save profile').tap();
  await page.getByRole('textbox', { name: 'Terms' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'company-profile-field-error');
});

test('a company profile that is not filled in', async ({ page, serverUrl, openApp }) => {
  await openApp(await signUpUser(serverUrl));
  await openCompanyProfile(page);
  await expect(getButton(page, 'Add logo')).toBeVisible();
  await captureScreen(page, 'company-profile-empty');

  await page.getByRole('textbox', { name: 'Email' }).fill(createLongEmail());
  await page.getByRole('textbox', { name: 'Company name' }).fill(LONG_NAME);
  await captureScreen(page, 'company-profile-long-names');
  await setAirplaneMode(page, true);
  await getButton(page, 'Save profile').tap();
  await expect(page.getByText('Check your connection')).toBeVisible();
  await captureScreen(page, 'company-profile-offline');
});

test("a member's company profile", async ({ page, serverUrl, openApp }) => {
  const failRequests = await stallRequests(page, '**/company-profile');
  await openApp(await signUpTeammate(await createCompany(serverUrl), { role: 'member' }));
  await openCompanyProfile(page);
  await captureScreen(page, 'company-profile-loading');
  failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'company-profile-error');
  await page.unrouteAll();
  await getButton(page, 'Retry').tap();
  await expect(page.getByLabel('Company name')).toBeVisible();
  await captureScreen(page, 'company-profile-read-only');
});
