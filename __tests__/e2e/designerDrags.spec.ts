import type { Page } from '@playwright/test';
import { getButton, getSlider, pickUpProduct, test } from '../../dev/browser/designer';
import { expect } from '../../dev/browser/fixtures';
import { dragByTouch, getCenter, startTouch, type Point } from '../../dev/browser/touch';
import { FURNISHED_L_SPEC } from '../../dev/sampleDesigns';
import { buildStraightSpec, SINK, SINK_ITEM, SINK_PRODUCT_NAME, SINK_SPEC } from '../support/designerSpecs';

async function getOffsetIn(page: Page, partName: string): Promise<number> {
  return Number(await getSlider(page, partName).getAttribute('aria-valuenow'));
}

/** The camera centers the kitchen between the undo buttons and the price. */
async function getKitchenCenter(page: Page): Promise<Point> {
  const { x } = await getCenter(page.getByRole('img', { name: '3D view of the kitchen' }));
  const top = await getCenter(getButton(page, 'Redo'));
  const bottom = await getCenter(page.getByLabel(/^Estimate/));
  return { x, y: (top.y + bottom.y) / 2 };
}

async function dragSinkIn3d(page: Page, distanceX: number): Promise<void> {
  await getSlider(page, SINK.name).tap();
  const start = await getCenter(page.getByTestId('kitchen-drag-handle'));
  await dragByTouch(page, start, { ...start, x: start.x + distanceX });
}

test('an item follows the finger in the elevation', async ({ page, launchDesigner }) => {
  await launchDesigner({ spec: SINK_SPEC });
  const start = await getCenter(getSlider(page, SINK.name));

  await dragByTouch(page, start, { ...start, x: start.x + 100 });

  await expect.poll(async () => (await getCenter(getSlider(page, SINK.name))).x).toBeCloseTo(start.x + 100, -1);
});

test('a small fixture is grabbed from beside its outline', async ({ page, launchDesigner }) => {
  await launchDesigner({ spec: FURNISHED_L_SPEC });
  const { x, y } = await getCenter(getSlider(page, 'Outlet'));

  await dragByTouch(page, { x: x - 18, y }, { x: x + 40, y });

  await expect.poll(() => getOffsetIn(page, 'Outlet')).toBe(90);
});

test('a long section scrolls to its end under an item that is held at the edge', async ({ page, launchDesigner }) => {
  await launchDesigner({ spec: buildStraightSpec({ widthIn: 144, items: [SINK_ITEM] }) });
  const start = await getCenter(getSlider(page, SINK.name));

  const touch = await startTouch(page, start);
  await touch.moveTo({ ...start, x: 385 });

  await expect(page.getByLabel('2″ from the right end', { exact: true })).toBeInViewport();
});

test('an item is dragged along its section in 3D', async ({ page, launchDesigner }) => {
  await launchDesigner({ spec: SINK_SPEC });

  await dragSinkIn3d(page, 100);

  await expect.poll(() => getOffsetIn(page, SINK.name)).toBeGreaterThan(30);
});

test('an item is dragged onto another section in 3D', async ({ page, launchDesigner }) => {
  await launchDesigner({ spec: buildStraightSpec({ items: [SINK_ITEM] }, {}) });

  await dragSinkIn3d(page, 200);

  await expect(page.getByRole('tab', { name: 'Right section', selected: true })).toBeVisible();
  await expect(getSlider(page, SINK.name)).toBeVisible();
});

test('a product is dragged from the catalog onto the kitchen in 3D', async ({ page, launchDesigner }) => {
  await launchDesigner({});
  const kitchenCenter = await getKitchenCenter(page);

  const touch = await pickUpProduct(page, SINK_PRODUCT_NAME);
  await touch.moveTo(kitchenCenter);
  await touch.release();

  await expect.poll(() => getOffsetIn(page, SINK.name)).toBeGreaterThan(25);
});

test('a product is dragged from the catalog onto the elevation', async ({ page, launchDesigner }) => {
  await launchDesigner({ spec: buildStraightSpec({ widthIn: 95 }) });
  const sectionCenter = await getCenter(getButton(page, 'Add a grill, sink or door'));

  const touch = await pickUpProduct(page, SINK_PRODUCT_NAME);
  await touch.moveTo(sectionCenter);
  await touch.release();

  await expect.poll(() => getOffsetIn(page, SINK.name)).toBe(40);
});
