import type { Page } from '@playwright/test';
import type { ApiUser } from '../apiClient';
import { getButton } from '../browser/designer';
import { expect } from '../browser/fixtures';
import { setAirplaneMode, stallRequests } from '../browser/network';
import { captureScreen } from './capture';

type OpenDesign = { user: ApiUser; design: { id: string } };

/**
 * Captures the loading, error and deleted states of the open screen. A listed design is cached, so a screen waits for
 * its design only after a refreshed list has evicted it.
 */
export async function captureMissingDesign(
  page: Page,
  screenName: string,
  { user, design }: OpenDesign,
): Promise<void> {
  const designRoute = `**/v1/designs/${design.id}`;
  const failRequests = await stallRequests(page, designRoute);
  await setAirplaneMode(page, true);
  await user.requestJson('DELETE', `/v1/designs/${design.id}`);
  await setAirplaneMode(page, false);
  await expect(page.getByRole('progressbar', { name: /^Loading ./ })).toBeVisible();
  await captureScreen(page, `${screenName}-loading`);

  failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, `${screenName}-error`);

  await page.unroute(designRoute);
  await getButton(page, 'Retry').tap();
  await expect(page.getByRole('heading', { name: 'This design was deleted' })).toBeVisible();
  await captureScreen(page, `${screenName}-deleted`);
}
