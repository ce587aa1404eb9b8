import type { Page } from '@playwright/test';

export function setAirplaneMode(page: Page, isOn: boolean): Promise<void> {
  return page.evaluate(isConnected => window.services.network.isConnected.setValue(isConnected), !isOn);
}

/** Leaves the matching requests unanswered until the returned function fails them, and all later ones, with a 500. */
export async function stallRequests(page: Page, urlPattern: string): Promise<() => void> {
  let failRequests = () => {};
  const failure = new Promise<void>(resolve => (failRequests = resolve));
  await page.route(urlPattern, async route => {
    await failure;
    await route.fulfill({ status: 500, json: { error: { code: 'internalError' } } });
  });
  return failRequests;
}
