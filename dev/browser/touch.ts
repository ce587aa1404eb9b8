import type { Locator, Page } from '@playwright/test';

export type Point = { x: number; y: number };

export type Touch = {
  /** Moves the fingers in several events, as a gesture needs to activate. */
  moveTo: (...points: Point[]) => Promise<void>;
  /** Moves the fingers in one event. */
  sendMove: (...points: Point[]) => Promise<void>;
  release: () => Promise<void>;
};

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
  let positions = startPoints;

  async function sendMove(...touchPoints: Point[]): Promise<void> {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
    positions = touchPoints;
  }

  return {
    sendMove,
    async moveTo(...destinations) {
      const origins = positions;
      for (let stepIndex = 1; stepIndex <= MOVE_STEP_COUNT; stepIndex++) {
        const fraction = stepIndex / MOVE_STEP_COUNT;
        const touchPoints = origins.map((origin, index) => ({
          x: origin.x + (destinations[index].x - origin.x) * fraction,
          y: origin.y + (destinations[index].y - origin.y) * fraction,
        }));
        await sendMove(...touchPoints);
      }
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
