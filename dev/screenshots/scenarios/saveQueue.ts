import type { Page } from '@playwright/test';
import { createDesign, setPlan, signUpUser } from '../../apiClient';
import { getTemplateSpec } from '../../apiClient/templates';
import { getButton, openDesigner } from '../../browser/designer';
import { expect, test } from '../../browser/fixtures';
import { setAirplaneMode } from '../../browser/network';
import { captureScreen, captureScreenVariants } from '../capture';

async function chooseAction(page: Page, designName: string, actionLabel: string): Promise<void> {
  await getButton(page, `Options for ${designName}`).tap();
  await getButton(page, actionLabel).tap();
}

test('saves that wait, fail and recover', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl);
  await createDesign(user, { name: 'Poolside bar', spec: getTemplateSpec('social-island') });
  await openApp(user);
  await expect(page.getByText('Poolside bar')).toBeVisible();
  await setAirplaneMode(page, true);
  await chooseAction(page, 'Poolside bar', 'Duplicate');
  await chooseAction(page, 'Poolside bar copy', 'Duplicate');
  await page.getByText('Design duplicated').tap();
  await captureScreen(page, 'home-offline');

  await chooseAction(page, 'Poolside bar copy copy', 'Versions');
  await captureScreen(page, 'versions-offline');
  await getButton(page, 'View').tap();
  await captureScreenVariants(page, 'save-queue-offline');

  await createDesign(user);
  await setAirplaneMode(page, false);
  await expect(getButton(page, 'Review')).toBeVisible();
  await page.getByText('wasn’t saved').tap();
  await captureScreenVariants(page, 'save-queue-rejected');

  await setPlan(user, 'pro');
  await page.reload();
  await expect(page.getByText('Not saved')).toBeVisible();
  await captureScreen(page, 'home-not-saved');
  await chooseAction(page, 'Poolside bar copy copy', 'Versions');
  await captureScreen(page, 'versions-empty');
  await getButton(page, 'View waiting saves').tap();
  await getButton(page, 'Save again').tap();
  await expect(page.getByText('Everything is saved')).toBeVisible();
  await captureScreen(page, 'save-queue-empty');
});

test('quote changes that wait', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl);
  await createDesign(user, { name: 'Poolside bar', spec: getTemplateSpec('social-island') });
  await openApp(user);
  await openDesigner(page, 'Poolside bar');
  await getButton(page, 'Quote').tap();
  await setAirplaneMode(page, true);
  await page.getByLabel('Markup percent').fill('15');
  await getButton(page, 'Back').tap();
  await expect(getButton(page, 'Quote')).toBeVisible();
  await getButton(page, 'Back').tap();
  await page.getByRole('tab', { name: 'Account' }).tap();
  await page.getByText('Waiting saves').tap();
  await expect(page.getByText('Quote changes')).toBeVisible();
  await captureScreen(page, 'save-queue-quote-changes');
});
