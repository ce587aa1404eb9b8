import { ALL_FIELDS_SPEC, FURNISHED_L_SPEC } from '../../../dev/sampleDesigns';
import { expect, test } from './fixtures';

test('the same image returns after the GL context is lost', async ({ page, view }) => {
  await view.showKitchen({ spec: FURNISHED_L_SPEC });
  await view.harness.evaluate(harness => harness.viewRef.current?.showTopView());
  const imageBefore = await page.screenshot();

  const usage = await view.measureGlUsage(async () => {
    await view.harness.evaluate(harness => harness.loseContext());
    await expect.poll(async () => imageBefore.equals(await page.screenshot())).toBe(true);
  });

  expect(usage.getCallCount('linkProgram')).toBeGreaterThan(0);
});

test('an edit while paused is drawn only on resuming', async ({ view }) => {
  await view.showKitchen({ spec: FURNISHED_L_SPEC });

  const pausedUsage = await view.measureGlUsage(() => view.setProps({ spec: ALL_FIELDS_SPEC, isPaused: true }));
  const resumedUsage = await view.measureGlUsage(() => view.setProps({ spec: ALL_FIELDS_SPEC }));

  expect(pausedUsage.triangleCount).toBe(0);
  expect(resumedUsage.triangleCount).toBeGreaterThan(0);
});

test('the view says why it is missing when a shader does not link', async ({ page, view }) => {
  await page.evaluate(() => {
    WebGL2RenderingContext.prototype.linkProgram = () => {};
  });

  await view.setProps({ spec: FURNISHED_L_SPEC });

  await expect(page.getByRole('alert')).toContainText('This device couldn’t start its 3D graphics.');
});

test('Retry shows the kitchen once a GL context is available', async ({ page, view }) => {
  const originalMethods = await page.evaluateHandle(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = () => null;
    return { getContext };
  });
  await view.setProps({ spec: FURNISHED_L_SPEC });
  await expect(page.getByText('3D view unavailable')).toBeVisible();
  await originalMethods.evaluate(({ getContext }) => {
    HTMLCanvasElement.prototype.getContext = getContext;
  });

  await page.getByRole('button', { name: 'Retry' }).tap();

  await expect(view.locator).toHaveAttribute('aria-busy', 'false');
});
