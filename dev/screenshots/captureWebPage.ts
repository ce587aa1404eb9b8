import { expect, type Page } from '@playwright/test';
import { DESKTOP_VIEWPORT } from '../browser/office';
import { captureScreen, PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT, TABLET_VIEWPORT } from './capture';

/** Captures the page at its full height, and checks that it does not scroll sideways. */
export async function captureWholePage(page: Page, name: string, viewport: typeof DESKTOP_VIEWPORT): Promise<void> {
  await page.waitForLoadState();
  await page.setViewportSize(viewport);
  const pageSize = await page.evaluate(async () => {
    await document.fonts.ready;
    return { width: document.documentElement.scrollWidth, height: document.documentElement.scrollHeight };
  });
  expect.soft(pageSize.width, `width of ${name}`).toBe(viewport.width);
  await page.setViewportSize(pageSize);
  await captureScreen(page, name);
}

/** Captures a page of the server on a phone and on a desktop. */
export async function captureWebPage(page: Page, name: string): Promise<void> {
  await captureWholePage(page, name, PHONE_VIEWPORT);
  await captureWholePage(page, `${name}.desktop`, DESKTOP_VIEWPORT);
}

/** Also captures it dark, on a small phone and on a tablet. */
export async function captureWebPageVariants(page: Page, name: string): Promise<void> {
  await page.emulateMedia({ colorScheme: 'dark' });
  await captureWholePage(page, `${name}.dark`, PHONE_VIEWPORT);
  await captureWholePage(page, `${name}.desktop-dark`, DESKTOP_VIEWPORT);
  await page.emulateMedia({ colorScheme: 'light' });
  await captureWholePage(page, `${name}.small`, SMALL_PHONE_VIEWPORT);
  await captureWholePage(page, `${name}.tablet`, TABLET_VIEWPORT);
  await captureWebPage(page, name);
}
