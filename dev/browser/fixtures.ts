import { expect } from '@playwright/test';
import type { ApiUser } from '../apiClient';
import { buildSession } from '../fakes/session';
import { SECRET_KEY } from '../fakes/storage';
import { test as baseTest } from './pageProblems';

type Fixtures = {
  /** Origin of the preview, which also serves the API. */
  serverUrl: string;
  /** Loads the app in `page`, signed in as `user` if one is given. */
  openApp: (user?: ApiUser) => Promise<void>;
};

export const test = baseTest.extend<Fixtures>({
  serverUrl: new URL(process.env.PREVIEW_URL ?? 'http://127.0.0.1').origin,

  openApp: async ({ page, serverUrl }, provideFixture) => {
    await provideFixture(async user => {
      if (user) {
        await page.goto(`${serverUrl}/health`);
        const secret = { key: SECRET_KEY, value: JSON.stringify(buildSession(user)) };
        await page.evaluate(({ key, value }) => localStorage.setItem(key, value), secret);
      }
      await page.goto(`${serverUrl}/phone.html`);
    });
  },
});

export { expect };
