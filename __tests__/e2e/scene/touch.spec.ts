import type { Page } from '@playwright/test';
import { FURNISHED_L_SPEC } from '../../../dev/sampleDesigns';
import { getCenter, startTouch } from '../../../dev/browser/touch';
import { getScreenDistance } from '../../../src/scene/camera/projection';
import type { ScreenPoint } from '../../../src/scene/camera/types';
import { buildViewContext, FRIDGE_CENTER, projectSectionPoint, SINK_CENTER } from '../../support/scene';
import { expect, test } from './fixtures';

const CONTEXT = buildViewContext(FURNISHED_L_SPEC);
const FRIDGE_POINT = projectSectionPoint(CONTEXT, FRIDGE_CENTER);

function getHandleCenter(page: Page): Promise<ScreenPoint> {
  return getCenter(page.getByTestId('kitchen-drag-handle'));
}

function getTouchPointPair(center: ScreenPoint, distance: number): ScreenPoint[] {
  return [-1, 1].map(sign => ({ ...center, x: center.x + (sign * distance) / 2 }));
}

async function dragTouchPoints(page: Page, startPoints: ScreenPoint[], endPoints: ScreenPoint[]): Promise<void> {
  const touch = await startTouch(page, ...startPoints);
  await touch.moveTo(...endPoints);
  await touch.release();
}

test.beforeEach(({ view }) =>
  view.showKitchen({ spec: FURNISHED_L_SPEC, selection: { kind: 'item', itemId: 'fridge' } }),
);

test('a tap selects the item that is drawn under it', async ({ view }) => {
  await view.locator.tap({ position: projectSectionPoint(CONTEXT, SINK_CENTER) });

  await expect
    .poll(() => view.harness.evaluate(harness => harness.selections))
    .toEqual([{ kind: 'item', itemId: 'sink' }]);
});

test('the handle drags the selected item onto another section', async ({ page, view }) => {
  const from = await getHandleCenter(page);
  const destination = projectSectionPoint(CONTEXT, { ...FRIDGE_CENTER, sectionId: 'section-2', x: 52 });
  const to = { x: from.x + destination.x - FRIDGE_POINT.x, y: from.y + destination.y - FRIDGE_POINT.y };

  await dragTouchPoints(page, [from], [to]);

  await expect
    .poll(() => view.harness.evaluate(harness => harness.dropPositions))
    .toEqual([{ sectionId: 'section-2', offsetIn: 40, side: 'front' }]);
});

test('one finger on the patio orbits', async ({ page }) => {
  const before = await getHandleCenter(page);

  await dragTouchPoints(page, [{ x: 150, y: 370 }], [{ x: 250, y: 370 }]);

  await expect.poll(async () => (await getHandleCenter(page)).x).toBeGreaterThan(before.x + 20);
});

test('two fingers pan', async ({ page }) => {
  const before = await getHandleCenter(page);

  await dragTouchPoints(page, getTouchPointPair({ x: 200, y: 370 }, 100), getTouchPointPair({ x: 200, y: 250 }, 100));

  await expect.poll(async () => (await getHandleCenter(page)).y).toBeLessThan(before.y - 60);
});

test('a pinch zooms', async ({ page }) => {
  const focalPoint = { x: 195, y: 250 };
  const distanceBefore = getScreenDistance(await getHandleCenter(page), focalPoint);

  await dragTouchPoints(page, getTouchPointPair(focalPoint, 80), getTouchPointPair(focalPoint, 280));

  await expect
    .poll(async () => getScreenDistance(await getHandleCenter(page), focalPoint))
    .toBeGreaterThan(distanceBefore * 1.5);
});
