import sharp from 'sharp';
import { FURNISHED_L_SPEC } from '../../../dev/sampleDesigns';
import { DARK_COLORS, LIGHT_COLORS } from '../../../src/constants/colors';
import type { ScreenPoint } from '../../../src/scene/camera/types';
import { buildViewContext, FRIDGE_CENTER, projectSectionPoint } from '../../support/scene';
import { expect, test } from './fixtures';

const FRIDGE = { kind: 'item', itemId: 'fridge' } as const;
const FRIDGE_POINT = projectSectionPoint(buildViewContext(FURNISHED_L_SPEC), FRIDGE_CENTER);
const CORNER_POINT = { x: 0, y: 0 };

async function readPixel(image: Buffer, point: ScreenPoint) {
  const region = { left: Math.round(point.x), top: Math.round(point.y), width: 1, height: 1 };
  const channels = await sharp(image).extract(region).ensureAlpha().raw().toBuffer();
  const [red, , blue, alpha] = channels;
  return { red, blue, alpha, hex: `#${channels.toString('hex', 0, 3).toUpperCase()}` };
}

for (const [colorScheme, colors] of [
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
] as const) {
  test(`the patio fades into the ${colorScheme} scene color`, async ({ page, view }) => {
    await page.emulateMedia({ colorScheme });

    await view.showKitchen({ spec: FURNISHED_L_SPEC });

    const edgePixel = await readPixel(await page.screenshot(), { x: 0, y: FRIDGE_POINT.y });
    expect(edgePixel.hex).toBe(colors.scene);
  });
}

test('a selected item is tinted blue', async ({ page, view }) => {
  await view.showKitchen({ spec: FURNISHED_L_SPEC, selection: FRIDGE });

  const { red, blue } = await readPixel(await page.screenshot(), FRIDGE_POINT);

  expect(blue - red).toBeGreaterThan(25);
});

test('a blocked item is tinted red', async ({ page, view }) => {
  await view.showKitchen({
    spec: FURNISHED_L_SPEC,
    dragPreview: { target: FRIDGE, spec: FURNISHED_L_SPEC, isBlocked: true },
  });

  const { red, blue } = await readPixel(await page.screenshot(), FRIDGE_POINT);

  expect(red - blue).toBeGreaterThan(50);
});

test('a thumbnail is a landscape JPEG', async ({ view }) => {
  await view.showKitchen({ spec: FURNISHED_L_SPEC });

  const thumbnail = await view.captureImage('captureThumbnail');

  expect(await sharp(thumbnail).metadata()).toMatchObject({ format: 'jpeg', width: 390, height: 243 });
});

test('a thumbnail does not depend on the camera, insets, selection or color scheme', async ({ page, view }) => {
  await view.showKitchen({ spec: FURNISHED_L_SPEC });
  const expectedThumbnail = await view.captureImage('captureThumbnail');

  await page.emulateMedia({ colorScheme: 'dark' });
  await view.showKitchen({ spec: FURNISHED_L_SPEC, selection: FRIDGE, insets: { bottom: 200 } });
  await view.harness.evaluate(harness => harness.viewRef.current?.showTopView());

  expect(expectedThumbnail.equals(await view.captureImage('captureThumbnail'))).toBe(true);
});

test('capturing a thumbnail leaves the view as it was', async ({ page, view }) => {
  await view.showKitchen({ spec: FURNISHED_L_SPEC, selection: FRIDGE });
  const imageBefore = await page.screenshot();

  await view.captureImage('captureThumbnail');

  expect(imageBefore.equals(await page.screenshot())).toBe(true);
});

test('an overlay is transparent around the kitchen', async ({ view }) => {
  await view.showKitchen({ spec: FURNISHED_L_SPEC, hasPatio: false });

  const overlay = await view.captureImage('captureOverlay');

  expect(await readPixel(overlay, CORNER_POINT)).toMatchObject({ alpha: 0 });
  expect(await readPixel(overlay, FRIDGE_POINT)).toMatchObject({ alpha: 255 });
});
