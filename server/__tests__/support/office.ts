import { readSignInCode } from '../../../dev/apiClient';
import { STAFF_TEST_EMAIL } from '../../../dev/server/seed/testLogins';
import { createPageClient, type PageClient, type PageResponse } from './pageClient';
import type { TestServer } from './testServer';

/** Returns the response that sets the session cookie. */
export async function submitStaffCode(
  server: TestServer,
  browser: PageClient,
  email = STAFF_TEST_EMAIL,
): Promise<PageResponse> {
  await browser.openPage('/office/sign-in');
  await browser.submitForm('/office/sign-in', { email });
  return browser.submitForm('/office/sign-in/verify', { email, code: await readSignInCode(server.baseUrl, email) });
}

export async function signInAsStaff(server: TestServer): Promise<PageClient> {
  const browser = createPageClient(server.baseUrl);
  await submitStaffCode(server, browser);
  return browser;
}

/** Returns the page's text, with one space in place of each run of tags. Entities stay encoded. */
export function getPageText({ html }: PageResponse): string {
  return html.replace(/(<[^>]+>|\s)+/g, ' ');
}

/** Signs in, and returns the value of a `Cookie` header for the session. */
export async function createStaffCookie(server: TestServer, browser: PageClient): Promise<string> {
  const { headers } = await submitStaffCode(server, browser);
  return String(headers['set-cookie']).split(';')[0];
}

export type OfficeOrder = Awaited<ReturnType<typeof openOfficeOrder>>;

/** Signs in as staff, to work on one order. */
export async function openOfficeOrder(server: TestServer, orderId: string) {
  const browser = await signInAsStaff(server);
  const orderPath = `/office/orders/${orderId}`;
  return {
    browser,
    readPage: async (subpath = '') => getPageText(await browser.openPage(`${orderPath}${subpath}`)),
    submitAction: (action: string, fields?: Record<string, string>) =>
      browser.submitForm(`${orderPath}/${action}`, fields),
  };
}
