import type { Page } from '@playwright/test';
import { createDesign, signUpTeammate, signUpUser, type ApiUser } from '../../apiClient';
import { getButton } from '../../browser/designer';
import { expect, test } from '../../browser/fixtures';
import { stallRequests } from '../../browser/network';
import { openQuote } from '../../browser/quote';
import { SAMPLE_COMPANY, SAMPLE_QUOTE_DEFAULTS } from '../../server/seed/sampleData';
import { captureScreen, captureScreenVariants } from '../capture';

const LOGO_PATH = 'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png';
const DESIGN_NAME = 'Lakeview patio';

async function createCompany(serverUrl: string): Promise<ApiUser> {
  const admin = await signUpUser(serverUrl, { plan: 'pro' });
  await admin.requestJson('PUT', '/v1/team/company-profile', SAMPLE_COMPANY);
  await admin.requestJson('PUT', '/v1/team/quote-defaults', SAMPLE_QUOTE_DEFAULTS);
  await createDesign(admin, { name: DESIGN_NAME });
  return admin;
}

async function openCompanyProfile(page: Page): Promise<void> {
  await openQuote(page, DESIGN_NAME);
  await getButton(page, 'Company profile').tap();
}

test("an admin's company profile", async ({ page, serverUrl, openApp }) => {
  await openApp(await createCompany(serverUrl));
  await openCompanyProfile(page);
  page.once('filechooser', fileChooser => fileChooser.setFiles(LOGO_PATH));
  await getButton(page, 'Add logo').tap();
  await expect(getButton(page, 'Remove logo')).toBeVisible();
  await captureScreenVariants(page, 'company-profile-content');

  await page.getByRole('textbox', { name: 'Tax', exact: true }).fill('35');
  await getButton(page, 'Save profile').tap();
  await page.getByText('Printed above the signature line').scrollIntoViewIfNeeded();
  await captureScreen(page, 'company-profile-field-error');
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
