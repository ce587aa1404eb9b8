import { test as baseTest, expect, type ConsoleMessage } from '@playwright/test';

const LIBRARY_NOTICES = [
  // react-three-fiber creates a Clock for each Canvas.
  /^THREE\.Clock: This module has been deprecated/,
  // The scene tests hide every GL extension, and the scene needs neither of these.
  /^THREE\.WebGLRenderer: (EXT_color_buffer_float|WEBGL_lose_context) extension not supported/,
];

function isUnexpectedWarning(message: ConsoleMessage): boolean {
  const isLibraryNotice = LIBRARY_NOTICES.some(notice => notice.test(message.text()));
  // Chromium's own notices, such as those about software GL, have no arguments.
  return message.type() === 'warning' && message.args().length > 0 && !isLibraryNotice;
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
