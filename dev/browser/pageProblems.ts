import { test as baseTest, expect, type ConsoleMessage } from '@playwright/test';

/** react-three-fiber creates a Clock for each Canvas. */
const LIBRARY_NOTICE = /^THREE\.Clock: This module has been deprecated/;

function isUnexpectedWarning(message: ConsoleMessage): boolean {
  // Chromium's own notices, such as those about software GL, have no arguments.
  return message.type() === 'warning' && message.args().length > 0 && !LIBRARY_NOTICE.test(message.text());
}

/** Fails a test whose page throws an uncaught error or calls `console.warn`. */
export const test = baseTest.extend({
  page: async ({ page }, provideFixture) => {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(error.stack ?? error.message));
    page.on('console', message => {
      if (isUnexpectedWarning(message)) {
        problems.push(message.text());
      }
    });

    await provideFixture(page);

    expect(problems).toEqual([]);
  },
});
