import type { ApiErrorBody } from '@patiowright/core';
import { eq } from 'drizzle-orm';
import {
  createUniqueEmail,
  getIncorrectCode,
  readSignInCode,
  signInUser,
  signUpUser,
  type ApiResponse,
} from '../../../dev/apiClient';
import { signInCodes } from '../../src/auth/schema';
import { deleteExpiredSignInCodes, sendSignInCode } from '../../src/auth/signInCodes';
import { countByStatus, expectApiError, sendConcurrently } from '../support/responses';
import { setUpTestServer } from '../support/setUpServer';

const server = setUpTestServer();

async function requestCode(email = createUniqueEmail()): Promise<{ email: string; code: string }> {
  await server.requestJson('POST', '/v1/auth/codes', { email });
  return { email, code: await readSignInCode(server.baseUrl, email) };
}

function submitCode(email: string, code: string): Promise<ApiResponse<ApiErrorBody>> {
  return server.request('POST', '/v1/auth/sessions', { email, code });
}

test('the emailed code is exchanged for an access token and a refresh token', async () => {
  const { email, code } = await requestCode();

  const response = await submitCode(email, code);

  expect(response.body).toEqual({ accessToken: expect.any(String), refreshToken: expect.any(String) });
});

test('signing up as Pat.Lee@Example.com and signing in as pat.lee@example.com gives one account', async () => {
  const signedUp = await signUpUser(server.baseUrl, { email: 'Pat.Lee@Example.com' });

  const signedIn = await signInUser(server.baseUrl, 'pat.lee@example.com');

  expect(signedIn.user).toEqual(signedUp.user);
});

test('a malformed address is rejected with a message for the field', async () => {
  const response = await server.request('POST', '/v1/auth/codes', { email: 'a@example.com, b@example.com' });

  expectApiError(response, 400, {
    fieldErrors: [{ path: 'email', message: 'Enter an email address like name@example.com.' }],
  });
});

test('a wrong code is rejected as incorrect', async () => {
  const { email, code } = await requestCode();

  const response = await submitCode(email, getIncorrectCode(code));

  expectApiError(response, 422, { code: 'codeIncorrect' });
});

test('a code expires after ten minutes', async () => {
  const { email, code } = await requestCode();
  server.clock.advanceTime({ minutes: 10 });

  const response = await submitCode(email, code);

  expectApiError(response, 422, { code: 'codeExpired' });
});

test('a code that is submitted three times at once starts one session', async () => {
  const { email, code } = await requestCode();

  const responses = await sendConcurrently(3, () => submitCode(email, code));

  expect(countByStatus(responses)).toEqual({ 201: 1, 422: 2 });
});

test.each([
  { wrongAttemptCount: 4, status: 201 },
  { wrongAttemptCount: 5, status: 422 },
])('the correct code gets $status after $wrongAttemptCount wrong attempts', async ({ wrongAttemptCount, status }) => {
  const { email, code } = await requestCode();
  await sendConcurrently(wrongAttemptCount, () => submitCode(email, getIncorrectCode(code)));

  const response = await submitCode(email, code);

  expect(response.status).toBe(status);
});

test('only five of forty concurrent attempts are compared', async () => {
  const { email, code } = await requestCode();

  const responses = await sendConcurrently(40, () => submitCode(email, getIncorrectCode(code)));

  expect(responses.filter(({ body }) => body.error.code === 'codeIncorrect')).toHaveLength(5);
});

test('a new code works after the previous one ran out of attempts', async () => {
  const { email, code } = await requestCode();
  await sendConcurrently(5, () => submitCode(email, getIncorrectCode(code)));

  const resent = await requestCode(email);

  expect((await submitCode(email, resent.code)).status).toBe(201);
});

test('a code that was sent for account deletion does not sign in', async () => {
  const email = createUniqueEmail();
  await sendSignInCode(server.context, { email, purpose: 'accountDeletion', ipAddress: '127.0.0.1' });

  const response = await submitCode(email, await readSignInCode(server.baseUrl, email));

  expectApiError(response, 422, { code: 'codeExpired' });
});

test('the database holds only a hash of the code', async () => {
  const { email, code } = await requestCode();

  const [row] = await server.context.database.select().from(signInCodes).where(eq(signInCodes.email, email));

  expect(JSON.stringify(row)).not.toContain(code);
});

test('a mail server failure is reported to the caller', async () => {
  jest.spyOn(server.fakes.mailer, 'sendEmail').mockRejectedValueOnce(new Error('Connection refused'));

  const response = await server.request('POST', '/v1/auth/codes', { email: createUniqueEmail() });

  expectApiError(response, 502, { code: 'emailNotSent' });
});

test('the cleanup deletes only expired codes', async () => {
  await requestCode();
  server.clock.advanceTime({ minutes: 11 });
  const { email } = await requestCode();

  await deleteExpiredSignInCodes(server.context);

  expect(await server.context.database.select().from(signInCodes)).toMatchObject([{ email }]);
});
