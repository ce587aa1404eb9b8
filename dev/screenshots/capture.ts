import { expect, type Page } from '@playwright/test';
import { join } from 'node:path';
import { auditAccessibility } from './auditAccessibility';
import { SCREENSHOT_DIRECTORY } from './paths';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
export const TABLET_VIEWPORT = { width: 820, height: 1180 };
const LARGE_FONT_SCALE = 1.3;
/** A spinner never settles, so the wait for two equal frames ends after this many. */
const MAX_CAPTURE_COUNT = 6;

/** Writes `<name>.png` once the screen has settled, and audits its accessibility. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.waitForFunction(() => [...document.images].every(image => image.complete));
  let previousImage: Buffer | undefined;
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount++) {
    const image = await page.screenshot({ path: join(SCREENSHOT_DIRECTORY, `${name}.png`) });
    if (previousImage?.equals(image)) {
      break;
    }
    previousImage = image;
  }
  expect.soft(await auditAccessibility(page), `accessibility of ${name}`).toEqual([]);
}

/** Captures the screen as it is, then dark, on a small phone, on a tablet and with large text. */
export async function captureScreenVariants(page: Page, name: string): Promise<void> {
  await captureScreen(page, name);

  await page.emulateMedia({ colorScheme: 'dark' });
  await captureScreen(page, `${name}.dark`);
  await page.emulateMedia({ colorScheme: 'light' });

  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await captureScreen(page, `${name}.small`);
  await page.setViewportSize(TABLET_VIEWPORT);
  await captureScreen(page, `${name}.tablet`);
  await page.setViewportSize(PHONE_VIEWPORT);

  await scaleText(page, LARGE_FONT_SCALE);
  await captureScreen(page, `${name}.large-text`);
  await scaleText(page, 1 / LARGE_FONT_SCALE);
}

/** Imitates the phone's text size setting, which react-native-web lacks. */
async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.locator('[dir=auto], [dir=auto] :is(span, a)').evaluateAll((elements, scale) => {
    const textSizes = elements.map(element => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    for (const { element, fontFamily, fontSize, lineHeight } of textSizes) {
      if (!fontFamily.includes('MaterialDesignIcons')) {
        element.style.fontSize = `${fontSize * scale}px`;
        element.style.lineHeight = `${lineHeight * scale}px`;
      }
    }
  }, fontScale);
}
