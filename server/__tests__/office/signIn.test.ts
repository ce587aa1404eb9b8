import supertest from 'supertest';
import { createUniqueEmail, readInbox, readSignInCode } from '../../../dev/apiClient';
import { STAFF_TEST_EMAIL } from '../../../dev/server/seed/testLogins';
import { createStaffCookie, submitStaffCode } from '../support/office';
import { createPageClient, type PageClient } from '../support/pageClient';
import { PUBLIC_ROUTES } from '../support/routeWalk/routes';
import { setUpTestServer } from '../support/setUpServer';

const SIGN_IN_PATH = '/office/sign-in';
const SIGN_IN_REDIRECT = { status: 303, headers: { location: SIGN_IN_PATH } };
const OFFICE_ROUTES = PUBLIC_ROUTES.filter(route => route.path.startsWith('/office'));
const STAFF_ROUTES = OFFICE_ROUTES.filter(route => !route.path.startsWith('/office/sign-'));
const FORM_ROUTES = OFFICE_ROUTES.filter(route => route.method === 'POST');

const server = setUpTestServer({ environment: { STAFF_EMAILS: `${STAFF_TEST_EMAIL}, Factory@Example.com` } });
let browser: PageClient;

beforeEach(async () => {
  browser = createPageClient(server.baseUrl);
  await browser.openPage(SIGN_IN_PATH);
});
afterEach(() => jest.restoreAllMocks());

/** Returns the answers to a code request and to a wrong code, without the address. */
async function attemptSignIn(email: string): Promise<{ status: number; html: string }[]> {
  const codePage = await browser.submitForm(SIGN_IN_PATH, { email });
  const errorPage = await browser.submitForm(`${SIGN_IN_PATH}/verify`, { email, code: '000000' });
  return [codePage, errorPage].map(({ status, html }) => ({ status, html: html.replaceAll(email, '') }));
}

test('a configured address signs in with its emailed code', async () => {
  const { headers } = await submitStaffCode(server, browser, 'factory@example.com');

  const page = await browser.openPage(headers.location);

  expect(page).toMatchObject({ status: 200, html: expect.stringContaining('No orders yet') });
});

test('signing in leads to the page that was asked for', async () => {
  const orderPath = `/office/orders/${crypto.randomUUID()}`;
  await browser.openPage(orderPath);

  const { headers } = await submitStaffCode(server, browser);

  expect(headers.location).toBe(orderPath);
});

test('an unknown address gets the same answers as a staff address', async () => {
  expect(await attemptSignIn(createUniqueEmail())).toEqual(await attemptSignIn(STAFF_TEST_EMAIL));
});

test('an unknown address gets no email', async () => {
  const email = createUniqueEmail();

  await browser.submitForm(SIGN_IN_PATH, { email });

  expect(await readInbox(server.baseUrl, email)).toEqual([]);
});

test("the app's sign-in code does not open the back office", async () => {
  await server.requestJson('POST', '/v1/auth/codes', { email: STAFF_TEST_EMAIL });
  const code = await readSignInCode(server.baseUrl, STAFF_TEST_EMAIL);

  await browser.submitForm(`${SIGN_IN_PATH}/verify`, { email: STAFF_TEST_EMAIL, code });

  expect(await browser.openPage('/office/orders')).toMatchObject(SIGN_IN_REDIRECT);
});

test('the session cookie is hidden from scripts and from cross-site posts', async () => {
  const { headers } = await submitStaffCode(server, browser);

  expect(headers['set-cookie']).toContainEqual(expect.stringMatching(/^staffSession=.*HttpOnly; SameSite=Lax/));
});

test('removing an address from the configuration ends its session', async () => {
  await submitStaffCode(server, browser, 'factory@example.com');

  jest.replaceProperty(server.context.config, 'STAFF_EMAILS', [STAFF_TEST_EMAIL]);

  expect(await browser.openPage('/office/orders')).toMatchObject(SIGN_IN_REDIRECT);
});

test('a session ends after 12 hours', async () => {
  await submitStaffCode(server, browser);

  server.clock.advanceTime({ hours: 12 });

  expect(await browser.openPage('/office/orders')).toMatchObject(SIGN_IN_REDIRECT);
});

test('signing out also invalidates a copy of the cookie', async () => {
  const sessionCookie = await createStaffCookie(server, browser);
  const openOrders = () => supertest(server.baseUrl).get('/office/orders').set('Cookie', sessionCookie);
  await openOrders().expect(200);

  await browser.submitForm('/office/sign-out');

  expect((await openOrders()).headers.location).toBe(SIGN_IN_PATH);
});

test.each(STAFF_ROUTES)('$name sends a visitor to the sign-in page', async ({ method, path }) => {
  const sendRequest = method === 'GET' ? browser.openPage : browser.submitForm;

  expect(await sendRequest(path)).toMatchObject(SIGN_IN_REDIRECT);
});

test.each(FORM_ROUTES)("$name refuses another browser's form token", async ({ path }) => {
  await submitStaffCode(server, browser);
  const { csrfToken } = await createPageClient(server.baseUrl).openPage(SIGN_IN_PATH);

  const page = await browser.submitForm(path, { csrfToken });

  expect(page).toMatchObject({ status: 400, html: expect.stringContaining('This form has expired') });
});
