import { createUniqueEmail, getIncorrectCode, readSignInCode, signUpUser, type ApiUser } from '../../../dev/apiClient';
import { createPageClient, type PageClient, type PageResponse } from '../support/pageClient';
import { setUpTestServer } from '../support/setUpServer';

const PAGE_PATH = '/account/delete';

const server = setUpTestServer();
let browser: PageClient;
let user: ApiUser;

beforeEach(async () => {
  user = await signUpUser(server.baseUrl);
  browser = createPageClient(server.baseUrl);
  await browser.openPage(PAGE_PATH);
});

async function requestCode(email: string): Promise<string> {
  await browser.submitForm(PAGE_PATH, { email });
  return readSignInCode(server.baseUrl, email);
}

function submitCode(fields: Record<string, unknown>): Promise<PageResponse> {
  return browser.submitForm(`${PAGE_PATH}/verify`, { email: user.email, ...fields });
}

async function hasAccount(): Promise<boolean> {
  return (await user.request('GET', '/v1/me')).status === 200;
}

test('the emailed code deletes the account', async () => {
  const page = await submitCode({ code: await requestCode(user.email) });

  expect(page.html).toContain('Account deleted');
  expect(await hasAccount()).toBe(false);
});

test('an incorrect code keeps the account and says so', async () => {
  const code = await requestCode(user.email);

  const page = await submitCode({ code: getIncorrectCode(code) });

  expect(page).toMatchObject({ status: 422, html: expect.stringContaining('That code isn’t right') });
  expect(await hasAccount()).toBe(true);
});

test("the app's sign-in code does not delete the account", async () => {
  await server.requestJson('POST', '/v1/auth/codes', { email: user.email });

  await submitCode({ code: await readSignInCode(server.baseUrl, user.email) });

  expect(await hasAccount()).toBe(true);
});

test('the code step does not reveal whether an address has an account', async () => {
  const unknownEmail = createUniqueEmail();

  const knownPage = await browser.submitForm(PAGE_PATH, { email: user.email });
  const unknownPage = await browser.submitForm(PAGE_PATH, { email: unknownEmail });

  expect(unknownPage.html.replaceAll(unknownEmail, user.email)).toBe(knownPage.html);
});

test('the owner of an address without an account is told so', async () => {
  const email = createUniqueEmail();

  const page = await submitCode({ email, code: await requestCode(email) });

  expect(page.html).toContain('No account found');
});

test('an invalid address stays in its field, escaped, with the error', async () => {
  const page = await browser.submitForm(PAGE_PATH, { email: '"><b>' });

  expect(page.html).toContain('value="&quot;&gt;&lt;b&gt;"');
  expect(page.html).toContain('Enter an email address like name@example.com.');
});

test.each([{ code: 'a\0b' }, { code: ['1', '2'] }, { email: 'a\0b' }, { email: undefined }])(
  'the malformed fields %j get an error page',
  async fields => {
    expect(await submitCode(fields)).toMatchObject({ status: 400, html: expect.stringMatching(/^<!doctype html>/) });
  },
);

test('a form without the CSRF token is refused', async () => {
  const page = await submitCode({ code: await requestCode(user.email), csrfToken: undefined });

  expect(page).toMatchObject({ status: 400, html: expect.stringContaining('This form has expired') });
  expect(await hasAccount()).toBe(true);
});

test('an expired form offers to start again', async () => {
  const page = await submitCode({ csrfToken: undefined });

  expect(page.html).toMatch(/<a href="\/account"[^>]*>Start again/);
});

test("another browser's CSRF token is refused", async () => {
  const { csrfToken } = await createPageClient(server.baseUrl).openPage(PAGE_PATH);

  const page = await browser.submitForm(PAGE_PATH, { email: user.email, csrfToken });

  expect(page.html).toContain('This form has expired');
});

test('the CSRF cookie is hidden from scripts and from other sites', async () => {
  const { headers } = await createPageClient(server.baseUrl).openPage(PAGE_PATH);

  expect(headers['set-cookie']).toEqual([expect.stringContaining('HttpOnly; SameSite=Lax')]);
});
