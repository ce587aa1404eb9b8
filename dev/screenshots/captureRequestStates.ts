import { expect, type Locator, type Page } from '@playwright/test';
import { getButton } from '../browser/designer';
import { setAirplaneMode, stallRequests } from '../browser/network';
import { captureScreen } from './capture';

/** `control` opens the screen, which then requests `urlPattern`. */
type ScreenRequest = { control: Locator; urlPattern: string };

/** Captures a screen's loading, error and offline states, and then lets it load. */
export async function captureRequestStates(
  page: Page,
  screenName: string,
  { control, urlPattern }: ScreenRequest,
): Promise<void> {
  const failRequests = await stallRequests(page, urlPattern);
  await control.tap();
  await expect(page.getByRole('progressbar', { name: /^(Loading|Opening) ./ })).toBeVisible();
  await captureScreen(page, `${screenName}-loading`);

  failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, `${screenName}-error`);

  await setAirplaneMode(page, true);
  await page.unroute(urlPattern);
  await getButton(page, 'Retry').tap();
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
  await captureScreen(page, `${screenName}-offline`);
  await setAirplaneMode(page, false);
}
