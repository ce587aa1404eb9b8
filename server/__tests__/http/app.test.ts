import { eq } from 'drizzle-orm';
import { signUpUser } from '../../../dev/apiClient';
import { runInTransaction } from '../../src/db/transaction';
import { teams } from '../../src/teams/schema';
import { waitForBlockedQuery } from '../support/databaseLocks';
import { expectApiError } from '../support/responses';
import { setUpTestServer } from '../support/setUpServer';

const server = setUpTestServer();

function failNextQuery(): void {
  jest.spyOn(server.context.pool, 'query').mockImplementationOnce(() => Promise.reject(new Error('Connection lost')));
}

test('the health check succeeds while the database answers', async () => {
  expect((await server.request('GET', '/health')).status).toBe(200);
});

test('the health check fails while the database does not answer', async () => {
  failNextQuery();

  expectApiError(await server.request('GET', '/health'), 503, { code: 'serviceUnavailable' });
});

test('a request without a token is unauthenticated', async () => {
  expectApiError(await server.request('GET', '/v1/catalog'), 401, { code: 'unauthenticated' });
});

test('an unknown route answers in the error format', async () => {
  expectApiError(await server.request('GET', '/unknown'), 404, { code: 'notFound' });
});

test('responses carry the security headers', async () => {
  const { headers } = await server.request('GET', '/health');

  expect(headers.get('X-Content-Type-Options')).toBe('nosniff');
  expect(headers.has('Strict-Transport-Security')).toBe(true);
});

test("a team's data is excluded from HTTP caches", async () => {
  const user = await signUpUser(server.baseUrl);

  const { headers } = await user.request('GET', '/v1/clients');

  expect(headers.get('Cache-Control')).toBe('no-store');
});

test('a large API response is compressed', async () => {
  const user = await signUpUser(server.baseUrl);

  const { headers } = await user.request('GET', '/v1/catalog');

  expect(headers.get('Content-Encoding')).toBe('gzip');
});

test('a write whose team is deleted during the request is not found', async () => {
  const user = await signUpUser(server.baseUrl);

  const { creation } = await runInTransaction(server.context, async ({ database }) => {
    await database.delete(teams).where(eq(teams.id, user.team.id));
    const pendingResponse = user.request('POST', '/v1/clients', { name: 'Lakeview' });
    await waitForBlockedQuery(server);
    return { creation: pendingResponse };
  });

  expectApiError(await creation, 404, { code: 'notFound' });
});

test('an unexpected error is logged, and its details stay out of the response', async () => {
  const user = await signUpUser(server.baseUrl);
  failNextQuery();

  const response = await user.request('GET', '/v1/me');

  expect(response.body).toEqual({ error: { code: 'internalError', message: 'Internal server error' } });
  expect(server.logLines).toContainEqual(expect.stringMatching(/\/v1\/me.*Connection lost/));
});
