import type { Me, SessionTokens } from '@patiowright/core';
import { createSessionClient, signInUser, signUpUser, type ApiResponse } from '../../../dev/apiClient';
import { sessions, sessionTokens } from '../../src/auth/schema';
import { deleteExpiredSessions } from '../../src/auth/sessions';
import { expectApiError } from '../support/responses';
import { setUpTestServer } from '../support/setUpServer';

const server = setUpTestServer();

function refreshTokens({ refreshToken }: SessionTokens): Promise<ApiResponse<SessionTokens>> {
  return server.request('POST', '/v1/auth/sessions/refresh', { refreshToken });
}

function requestMe(tokens: SessionTokens): Promise<ApiResponse<Me>> {
  return createSessionClient(server.baseUrl, tokens).request('GET', '/v1/me');
}

test('an access token expires after an hour', async () => {
  const { tokens } = await signUpUser(server.baseUrl);

  server.clock.advanceTime({ hours: 1 });

  expectApiError(await requestMe(tokens), 401, { code: 'unauthenticated' });
});

test('a refresh replaces an expired access token', async () => {
  const { tokens } = await signUpUser(server.baseUrl);
  server.clock.advanceTime({ days: 89 });

  const refreshed = await refreshTokens(tokens);

  expect((await requestMe(refreshed.body)).status).toBe(200);
});

test('a refresh token expires after 90 days', async () => {
  const { tokens } = await signUpUser(server.baseUrl);

  server.clock.advanceTime({ days: 91 });

  expectApiError(await refreshTokens(tokens), 401, { code: 'unauthenticated' });
});

test('a refresh token is not an access token', async () => {
  const { tokens } = await signUpUser(server.baseUrl);

  const response = await requestMe({ ...tokens, accessToken: tokens.refreshToken });

  expect(response.status).toBe(401);
});

test('a refresh whose response was lost can be repeated', async () => {
  const { tokens } = await signUpUser(server.baseUrl);
  await refreshTokens(tokens);

  const repeated = await refreshTokens(tokens);

  expect((await requestMe(repeated.body)).status).toBe(200);
});

test('reusing a refresh token after its successor was used revokes the session', async () => {
  const { tokens } = await signUpUser(server.baseUrl);
  const second = await refreshTokens(tokens);
  const third = await refreshTokens(second.body);

  const reused = await refreshTokens(tokens);

  expect(reused.status).toBe(401);
  expect((await requestMe(third.body)).status).toBe(401);
});

test('signing out revokes both tokens', async () => {
  const user = await signUpUser(server.baseUrl);

  await user.requestJson('DELETE', '/v1/auth/sessions/current');

  expect((await requestMe(user.tokens)).status).toBe(401);
  expect((await refreshTokens(user.tokens)).status).toBe(401);
});

test("signing out leaves the user's other phone signed in", async () => {
  const firstPhone = await signUpUser(server.baseUrl);
  const secondPhone = await signInUser(server.baseUrl, firstPhone.email);

  await firstPhone.requestJson('DELETE', '/v1/auth/sessions/current');

  expect((await requestMe(secondPhone.tokens)).status).toBe(200);
});

test('the database holds only hashes of the tokens', async () => {
  const { tokens } = await signUpUser(server.baseUrl);

  const storedText = JSON.stringify(await server.context.database.select().from(sessionTokens));

  expect(storedText).not.toContain(tokens.accessToken);
  expect(storedText).not.toContain(tokens.refreshToken);
});

test('the cleanup deletes only expired sessions', async () => {
  await signUpUser(server.baseUrl);
  server.clock.advanceTime({ days: 91 });
  const { user } = await signUpUser(server.baseUrl);

  await deleteExpiredSessions(server.context);

  expect(await server.context.database.select().from(sessions)).toMatchObject([{ userId: user.id }]);
});
