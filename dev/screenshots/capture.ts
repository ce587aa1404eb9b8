import { expect, type Page } from '@playwright/test';
import { join } from 'node:path';
import { MAX_FONT_SCALE } from '../../src/constants/typography';
import { auditAccessibility } from './auditAccessibility';
import { auditLayout } from './auditLayout';
import { SCREENSHOT_DIRECTORY } from './paths';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
export const TABLET_VIEWPORT = { width: 820, height: 1180 };
/** A spinner never settles, so the wait for two equal frames ends after this many. */
const MAX_CAPTURE_COUNT = 6;

/** A layout is measured in one frame and applied in the next, and the screen looks settled in between. */
function waitForFrames(page: Page): Promise<void> {
  return page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

/** Writes `<name>.png` once the screen has settled, and audits its accessibility and layout. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.waitForFunction(() => [...document.images].every(image => image.complete));
  let previousImage: Buffer | undefined;
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount++) {
    await waitForFrames(page);
    const image = await page.screenshot({ path: join(SCREENSHOT_DIRECTORY, `${name}.png`) });
    if (previousImage?.equals(image)) {
      break;
    }
    previousImage = image;
  }
  expect.soft(await auditAccessibility(page), `accessibility of ${name}`).toEqual([]);
  expect.soft(await auditLayout(page), `layout of ${name}`).toEqual([]);
}

/** Captures a screen as it is, then dark, on a small phone, on a tablet and with large text. */
export async function captureScreenVariants(page: Page, name: string): Promise<void> {
  await captureScreen(page, name);

  await page.emulateMedia({ colorScheme: 'dark' });
  await captureScreen(page, `${name}.dark`);
  await page.emulateMedia({ colorScheme: 'light' });

  await setFontScale(page, MAX_FONT_SCALE);
  await captureScreen(page, `${name}.large-text`);
  await setFontScale(page, 1);

  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await captureScreen(page, `${name}.small`);
  // The tablet is last, because content that fits it loses its scroll position.
  await page.setViewportSize(TABLET_VIEWPORT);
  await captureScreen(page, `${name}.tablet`);
  await page.setViewportSize(PHONE_VIEWPORT);
}

/** Captures the screen on a tablet in landscape. Phones stay in portrait. */
export async function captureLandscape(page: Page, name: string): Promise<void> {
  await page.setViewportSize({ width: TABLET_VIEWPORT.height, height: TABLET_VIEWPORT.width });
  await captureScreen(page, `${name}.landscape`);
  await page.setViewportSize(PHONE_VIEWPORT);
}

function setFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate(scale => window.setFontScale(scale), fontScale);
}
