import { sql } from 'drizzle-orm';
import { createUniqueEmail, readSignInCode, signUpUser } from '../../../dev/apiClient';
import { setUpTestServer } from '../support/setUpServer';

const server = setUpTestServer();

test('a request is logged with its path and status, without its headers, query or body', async () => {
  const user = await signUpUser(server.baseUrl);

  await user.requestJson('POST', '/v1/clients?signature=secret', { name: 'Lakeview' });

  const entry = server.logLines.map(line => JSON.parse(line)).at(-1);
  expect(entry.req).toEqual({ id: expect.any(Number), method: 'POST', path: '/v1/clients' });
  expect(entry.res).toEqual({ statusCode: 201 });
});

test('a sign-in logs no email address, code or token', async () => {
  const { email, tokens } = await signUpUser(server.baseUrl);
  const code = await readSignInCode(server.baseUrl, email);

  const log = server.logLines.join('');

  expect(log).not.toMatch(new RegExp([email, `\\b${code}\\b`, tokens.accessToken, tokens.refreshToken].join('|')));
});

test("an email address in a mail server's error is redacted", async () => {
  const email = createUniqueEmail();
  jest.spyOn(server.fakes.mailer, 'sendEmail').mockRejectedValueOnce(new Error(`550 <${email}>: unknown mailbox`));

  await server.request('POST', '/v1/auth/codes', { email });

  expect(server.logLines.join('')).toContain('550 <[email]>: unknown mailbox');
  expect(server.logLines.join('')).not.toContain(email);
});

test('a failed query is logged without its parameters', async () => {
  const query = server.context.database.execute(sql`select ${'12 Private Lane'} from missing_table`);

  await query.catch(error => server.context.logger.error({ err: error }, 'Query failed'));

  expect(server.logLines.at(-1)).toContain('missing_table');
  expect(server.logLines.at(-1)).not.toContain('12 Private Lane');
});
