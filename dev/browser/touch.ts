import type { Locator, Page } from '@playwright/test';

export type Point = { x: number; y: number };

export type Touch = { moveTo: (...points: Point[]) => Promise<void>; release: () => Promise<void> };

const MOVE_STEP_COUNT = 6;

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`locator must be visible, received ${locator}`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Puts a finger on each of `startPoints`. Playwright's touchscreen can only tap, so the events go through DevTools. */
export async function startTouch(page: Page, ...startPoints: Point[]): Promise<Touch> {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: startPoints });
  let origins = startPoints;

  return {
    async moveTo(...destinations) {
      for (let stepIndex = 1; stepIndex <= MOVE_STEP_COUNT; stepIndex++) {
        const fraction = stepIndex / MOVE_STEP_COUNT;
        const touchPoints = origins.map((origin, index) => ({
          x: origin.x + (destinations[index].x - origin.x) * fraction,
          y: origin.y + (destinations[index].y - origin.y) * fraction,
        }));
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
      }
      origins = destinations;
    },
    async release() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },
  };
}

export async function dragByTouch(page: Page, startPoint: Point, endPoint: Point): Promise<void> {
  const touch = await startTouch(page, startPoint);
  await touch.moveTo(endPoint);
  await touch.release();
}
