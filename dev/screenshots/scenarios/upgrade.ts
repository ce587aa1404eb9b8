import type { Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';
import { signUpTeammate, signUpUser, submitFakePurchase } from '../../apiClient';
import { getButton } from '../../browser/designer';
import { expect, test } from '../../browser/fixtures';
import { setAirplaneMode, stallRequests } from '../../browser/network';
import { captureLandscape, captureScreen, captureScreenVariants } from '../capture';

const GRACE_PERIOD_DAYS = 16;
const OUTCOME_NOTICES = [
  ['cancelled', /Purchase canceled/],
  ['failed', /didn’t go through/],
  ['pending', /Purchase pending/],
] as const;

async function openUpgrade(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Account' }).tap();
  await getButton(page, /^(Free|Pro\+?) plan/).tap();
}

async function captureState(page: Page, name: string, expectedText: RegExp): Promise<void> {
  await expect(page.getByText(expectedText)).toBeVisible();
  await captureScreen(page, `upgrade-${name}`);
}

test('upgrade for a locked feature', async ({ page, serverUrl, openApp }) => {
  await openApp(await signUpUser(serverUrl));
  await page.getByRole('tab', { name: 'Orders' }).tap();
  await getButton(page, 'Upgrade to Pro').tap();
  await expect(page.getByText('$19.99')).toBeVisible();
  await captureScreenVariants(page, 'upgrade-content');
  await captureLandscape(page, 'upgrade-content');

  for (const [outcome, notice] of OUTCOME_NOTICES) {
    await page.evaluate(value => window.services.billing.purchaseOutcome.setValue(value), outcome);
    await getButton(page, 'Upgrade to Pro').tap();
    await captureState(page, outcome, notice);
  }
});

test('upgrade that is not restored or confirmed', async ({ page, serverUrl, openApp }) => {
  await openApp(await signUpUser(serverUrl));
  await openUpgrade(page);
  await getButton(page, 'Restore purchases').tap();
  await captureState(page, 'nothing-to-restore', /no active subscription/);

  await page.route('**/purchases', route => route.fulfill({ status: 500, json: { error: { code: 'internalError' } } }));
  await getButton(page, 'Upgrade to Pro').tap();
  await captureState(page, 'unconfirmed', /Your purchase is safe/);

  await page.evaluate(() => window.services.billing.isAvailable.setValue(false));
  await getButton(page, 'Restore purchases').tap();
  await captureState(page, 'restore-failed', /couldn’t restore/);
});

test('upgrade without prices', async ({ page, serverUrl, openApp }) => {
  const failRequests = await stallRequests(page, '**/v1/team/billing');
  await openApp(await signUpUser(serverUrl));
  await openUpgrade(page);
  await captureState(page, 'loading', /You’re on Free/);
  failRequests();
  await captureState(page, 'error', /couldn’t load prices/);

  await page.unroute('**/v1/team/billing');
  await page.evaluate(() => window.services.billing.isAvailable.setValue(false));
  await getButton(page, 'Retry').tap();
  await captureState(page, 'store-unavailable', /couldn’t get prices/);
  await setAirplaneMode(page, true);
  await captureState(page, 'offline', /Connect to see prices/);
});

test('upgrade after a failed payment', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl);
  const expiresAt = addDays(new Date(), GRACE_PERIOD_DAYS).toISOString();
  await submitFakePurchase(user, 'pro', { status: 'gracePeriod', expiresAt });
  await openApp(user);
  await openUpgrade(page);
  await expect(page.getByText(/Your last payment failed/)).toBeVisible();
  await captureScreenVariants(page, 'upgrade-grace-period');
});

test('upgrade for a subscriber', async ({ page, serverUrl, openApp }) => {
  await openApp(await signUpUser(serverUrl, { plan: 'pro' }));
  await openUpgrade(page);
  await getButton(page, 'Upgrade to Pro+').tap();
  await captureState(page, 'subscribed', /Every feature is yours/);

  await page.getByRole('radio', { name: /^Pro,/ }).tap();
  await getButton(page, 'Switch to Pro at renewal').tap();
  await captureState(page, 'downgraded', /Changes to Pro on/);
});

test('upgrade for a team that pays the other store', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl);
  await submitFakePurchase(user, 'pro', { store: 'googlePlay', renewalProductId: null });
  await openApp(user);
  await openUpgrade(page);
  await captureState(page, 'other-store', /billed by another app store/);
});

test('upgrade for a member', async ({ page, serverUrl, openApp }) => {
  await openApp(await signUpTeammate(await signUpUser(serverUrl, { plan: 'pro' })));
  await openUpgrade(page);
  await captureState(page, 'denied', /Ask a team admin/);
});
