import { signUpUser } from '../../apiClient';
import { addClient } from '../../browser/clients';
import { getButton } from '../../browser/designer';
import { expect, test } from '../../browser/fixtures';
import { openFirstNewDesign } from '../../browser/home';
import { setAirplaneMode } from '../../browser/network';
import { captureLandscape, captureScreen, captureScreenVariants } from '../capture';
import { LONG_NAME } from '../longName';

test('new design', async ({ page, serverUrl, openApp }) => {
  await openApp(await signUpUser(serverUrl));
  await openFirstNewDesign(page);
  await captureScreenVariants(page, 'new-design');
  await captureLandscape(page, 'new-design');

  await page.getByRole('radio', { name: 'U-shaped' }).tap();
  await page.getByRole('radio', { name: 'The grand pavilion' }).tap();
  await getButton(page, 'Client, No client').tap();
  await addClient(page, LONG_NAME);
  await expect(getButton(page, 'Save client')).toBeHidden();
  await page.getByLabel('Name').fill(`${LONG_NAME}again`);
  await getButton(page, 'Start designing').tap();
  await captureScreen(page, 'new-design-long-names');
  await getButton(page, 'Close').tap();
  await captureScreenVariants(page, 'new-design-discard');
});

test('new design of a homeowner on Pro+, offline', async ({ page, serverUrl, openApp }) => {
  await openApp(await signUpUser(serverUrl, { accountType: 'homeowner', plan: 'proPlus' }));
  await openFirstNewDesign(page);
  await setAirplaneMode(page, true);
  await page.getByRole('radio', { name: 'Island' }).tap();
  await captureScreen(page, 'new-design-homeowner-offline');
});
