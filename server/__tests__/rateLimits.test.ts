import { createApiClient, createUniqueEmail, signInUser, type ApiResponse } from '../../dev/apiClient';
import { countByStatus, expectApiError, sendConcurrently } from './support/responses';
import { startTestServer, type TestServer } from './support/testServer';

let server: TestServer;

// The counters of the IP address are shared by every request, so each test needs a database of its own.
beforeEach(async () => {
  server = await startTestServer({ environment: { RATE_LIMIT_MULTIPLIER: '0.1', TRUSTED_PROXY_COUNT: '1' } });
});
afterEach(() => server.stop());

const CODES_PER_EMAIL = 1;
const CODES_PER_IP = 6;
const WRITES_PER_USER = 60;

function requestCode(email: string, forwardedFor: string): Promise<ApiResponse<unknown>> {
  return createApiClient(server.baseUrl, { 'X-Forwarded-For': forwardedFor }).request('POST', '/v1/auth/codes', {
    email,
  });
}

test('codes for one email address are limited across IP addresses, with the time to wait', async () => {
  const email = createUniqueEmail();
  await sendConcurrently(CODES_PER_EMAIL, () => requestCode(email, '192.0.2.1'));

  const response = await requestCode(email, '192.0.2.2');

  expectApiError(response, 429, {
    code: 'rateLimited',
    retryAfterSeconds: Number(response.headers.get('Retry-After')),
  });
});

test('codes are limited by the IP address that the trusted proxy reports', async () => {
  const responses = await sendConcurrently(CODES_PER_IP + 1, index =>
    requestCode(createUniqueEmail(), `198.51.100.${index}, 192.0.2.1`),
  );

  expect(countByStatus(responses)).toEqual({ 204: CODES_PER_IP, 429: 1 });
  expect((await requestCode(createUniqueEmail(), '192.0.2.2')).status).toBe(204);
});

test('a user past the write limit can still read', async () => {
  const user = await signInUser(server.baseUrl, createUniqueEmail());

  const responses = await sendConcurrently(WRITES_PER_USER + 1, () =>
    user.request('POST', '/v1/clients', { name: 'A' }),
  );

  expect(countByStatus(responses)).toEqual({ 201: WRITES_PER_USER, 429: 1 });
  expect((await user.request('GET', '/v1/clients')).status).toBe(200);
});
