import { expect } from '@playwright/test';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, preview } from 'vite';
import { test as baseTest } from '../../../dev/browser/pageProblems';
import { VIEW_SIZE } from '../../support/scene';
import { readExpoGlProfile } from './expoGlProfile';
import { KitchenViewPage } from './KitchenViewPage';

export const test = baseTest.extend<{ view: KitchenViewPage }, { harnessUrl: string }>({
  viewport: VIEW_SIZE,

  harnessUrl: [
    async ({ browserName }, provideFixture) => {
      const outDir = await mkdtemp(join(tmpdir(), `patiowright-scene-${browserName}-`));
      const viteConfig = { configFile: join(__dirname, 'page/vite.config.mts'), build: { outDir } };
      await build(viteConfig);
      const server = await preview(viteConfig);

      await provideFixture(String(server.resolvedUrls?.local[0]));

      await server.close();
      await rm(outDir, { recursive: true });
    },
    { scope: 'worker' },
  ],

  view: async ({ page, harnessUrl }, provideFixture) => {
    await page.goto(harnessUrl);
    const harness = await page.evaluateHandle(profile => window.createHarness(profile), readExpoGlProfile());
    await provideFixture(new KitchenViewPage(page.getByRole('img', { name: '3D view of the kitchen' }), harness));
  },
});

export { expect };
