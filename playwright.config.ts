import 'dotenv/config';
import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/chromium';

export default defineConfig({
  globalSetup: './dev/browser/globalSetup.ts',
  fullyParallel: true,
  // Without a GPU, Chromium compiles the scene's shaders and draws each frame on the CPU.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 45_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: 'e2e', testDir: '__tests__/e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'dev/screenshots/scenarios', testMatch: '*.ts', use: { deviceScaleFactor: 1.5 } },
  ],
});
