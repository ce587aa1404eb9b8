import { DEFAULT_QUOTE_SETTINGS, MAX_JSON_BODY_BYTES, type Design } from '@patiowright/core';
import {
  buildDesignRequest,
  buildQuoteRequest,
  buildVersionRequest,
  createDesign,
  createUniqueEmail,
  signUpUser,
  type ApiUser,
  type HttpMethod,
} from '../../../dev/apiClient';
import { expectApiError } from '../support/responses';
import { startTestServer, type TestServer } from '../support/testServer';

const NESTING_DEPTH = 2000;
const MALFORMED_VALUES: unknown[] = [
  null,
  true,
  -1,
  0.0001,
  2 ** 31,
  1e308,
  '',
  'a\0b',
  '\ud800',
  'a'.repeat(6000),
  {},
  JSON.parse('['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH)),
];

let user: ApiUser;
let design: Design;
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  user = await signUpUser(server.baseUrl, { plan: 'pro' });
  design = await createDesign(user);
});
afterAll(() => server.stop());

function postRawBody(body: string, headers: Record<string, string> = {}): Promise<Response> {
  return fetch(`${server.baseUrl}/v1/auth/codes`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body,
  });
}

/** Replaces the whole body, and then each of its fields in turn, with each malformed value. */
function listMalformedBodies(validBody: object): unknown[] {
  const replaceField = (name: string) => MALFORMED_VALUES.map(value => ({ ...validBody, [name]: value }));
  return [undefined, ...MALFORMED_VALUES, ...Object.keys(validBody).flatMap(replaceField)];
}

test.each<[HttpMethod, string, () => object | Promise<object>]>([
  ['POST', '/v1/auth/codes', () => ({ email: createUniqueEmail() })],
  ['POST', '/v1/auth/sessions', () => ({ email: createUniqueEmail(), code: '123456' })],
  ['POST', '/v1/auth/sessions/refresh', () => ({ refreshToken: 'token' })],
  ['PATCH', '/v1/me', () => ({ displayName: 'Pat', accountType: 'contractor', teamId: user.team.id })],
  ['POST', '/v1/clients', () => ({ name: 'Lakeview', phone: '', email: '', siteAddress: '', notes: '' })],
  ['POST', '/v1/designs', () => buildDesignRequest({ clientId: null })],
  ['PATCH', '/v1/designs/:designId', () => ({ name: 'Patio', clientId: null })],
  ['POST', '/v1/designs/:designId/versions', () => buildVersionRequest(design, { note: 'Wider' })],
  ['PUT', '/v1/designs/:designId/quote-settings', () => ({ ...DEFAULT_QUOTE_SETTINGS, fixedDepositCents: 1000 })],
  ['POST', '/v1/quotes', () => buildQuoteRequest(user, design.id)],
  ['PUT', '/v1/team/company-profile', () => ({ name: '', website: '', address: '', licenseNumber: '', terms: '' })],
  ['PUT', '/v1/team/quote-defaults', () => ({ markupPct: 0, taxPct: 0, depositPct: 50 })],
])('no malformed body makes %s %s fail with a server error', async (method, path, buildValidBody) => {
  const bodies = listMalformedBodies(await buildValidBody());

  const responses = await Promise.all(
    bodies.map(body => user.request(method, path.replace(':designId', design.id), body)),
  );

  expect(responses.filter(response => response.status >= 500)).toEqual([]);
});

test.each([
  '/v1/designs/not-a-uuid',
  '/v1/designs/%E0%A4%A',
  '/v1/designs/:designId/versions/99999999999',
  '/v1/designs/:designId/versions?cursor=e30',
  '/v1/designs?cursor=garbage',
  '/v1/designs?limit=101',
  '/v1/designs?search=a%00b',
  '/v1/clients?search=a&search=b',
  '/v1/quotes',
])('GET %s is an invalid request', async path => {
  const response = await user.request('GET', path.replace(':designId', design.id));

  expectApiError(response, 400, { code: 'invalidRequest' });
});

test('a body that is not JSON is an invalid request', async () => {
  const response = await postRawBody('{"email":');

  expect(await response.json()).toMatchObject({ error: { code: 'invalidRequest' } });
});

test('a body that does not match its content encoding is an invalid request', async () => {
  const response = await postRawBody('{}', { 'Content-Encoding': 'gzip' });

  expect(await response.json()).toMatchObject({ error: { code: 'invalidRequest' } });
});

test('a JSON body over 256 KB is too large', async () => {
  const response = await user.request('POST', '/v1/clients', { name: 'a'.repeat(MAX_JSON_BODY_BYTES) });

  expectApiError(response, 413, { code: 'payloadTooLarge' });
});
