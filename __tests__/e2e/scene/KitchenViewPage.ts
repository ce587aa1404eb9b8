import { expect, type JSHandle, type Locator } from '@playwright/test';
import type { Harness, ViewProps } from './page/main';

/** React and react-three-fiber each need at most one animation frame to apply a change. */
const SETTLE_FRAME_COUNT = 4;

type GlUsage = { getCallCount: (method: string) => number; triangleCount: number };

export class KitchenViewPage {
  constructor(
    readonly locator: Locator,
    readonly harness: JSHandle<Harness>,
  ) {}

  async setProps(props: ViewProps): Promise<void> {
    await this.harness.evaluate((harness, viewProps) => harness.renderView(viewProps), props);
  }

  /** Sets the props and waits until they are drawn. */
  async showKitchen(props: ViewProps): Promise<void> {
    await this.setProps(props);
    await expect(this.locator).toHaveAttribute('aria-busy', 'false');
    await this.waitForFrames();
  }

  async waitForFrames(frameCount = SETTLE_FRAME_COUNT): Promise<void> {
    await this.harness.evaluate((harness, count) => harness.waitForAnimationFrames(count), frameCount);
  }

  /** Counts the GL work that `action` causes. */
  async measureGlUsage(action: () => Promise<unknown>): Promise<GlUsage> {
    const before = await this.harness.evaluate(harness => harness.glLog);
    await action();
    await this.waitForFrames();
    const after = await this.harness.evaluate(harness => harness.glLog);
    return {
      getCallCount: method => (after.callCounts[method] ?? 0) - (before.callCounts[method] ?? 0),
      triangleCount: after.triangleCount - before.triangleCount,
    };
  }

  async countFrameTriangles(): Promise<number> {
    const usage = await this.measureGlUsage(() =>
      this.harness.evaluate(harness => harness.viewRef.current?.resetView()),
    );
    return usage.triangleCount / usage.getCallCount('clear');
  }

  listViolations(): Promise<string[]> {
    return this.harness.evaluate(harness => harness.glLog.violations);
  }

  async captureImage(method: 'captureThumbnail' | 'captureOverlay'): Promise<Buffer> {
    const bytes = await this.harness.evaluate(async (harness, methodName) => {
      const file = await harness.viewRef.current?.[methodName]();
      if (!file) {
        throw new Error(`${methodName} returned no file`);
      }
      const response = await fetch(file.uri);
      return new Uint8Array(await response.arrayBuffer());
    }, method);
    return Buffer.from(bytes);
  }
}
