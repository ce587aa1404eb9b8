import { buildSignInCodeEmail } from '../../src/auth/signInCodeEmail';
import { parseConfig } from '../../src/config';
import { renderEmail } from '../../src/email/renderEmail';
import { createSmtpMailer, smtpConfigSchema } from '../../src/integrations/mailer/smtpMailer';
import type { EmailMessage, Mailer } from '../../src/integrations/mailer/types';
import { startSmtpServer, UNKNOWN_MAILBOX, type TestSmtpServer } from '../support/smtpServer';

const MESSAGE: EmailMessage = {
  to: 'recipient@example.com',
  subject: 'The café’s patio',
  text: 'Text',
  html: '<p>Text</p>',
};

let smtpServer: TestSmtpServer;

beforeEach(async () => {
  smtpServer = await startSmtpServer();
});
afterEach(() => smtpServer.stop());

function createMailer(overrides: Record<string, string | undefined> = {}): Mailer {
  return createSmtpMailer(parseConfig(smtpConfigSchema, { ...smtpServer.environment, ...overrides }));
}

test('delivers the text and HTML parts from the configured address', async () => {
  await createMailer().sendEmail(MESSAGE);

  expect(smtpServer.receivedEmails).toMatchObject([
    {
      ...MESSAGE,
      from: { value: [{ name: 'Patiowright', address: 'no-reply@example.com' }] },
      to: { value: [{ address: MESSAGE.to }] },
    },
  ]);
});

test('sends nothing without TLS by default', async () => {
  const sending = createMailer({ SMTP_REQUIRE_TLS: undefined }).sendEmail(MESSAGE);

  await expect(sending).rejects.toMatchObject({ code: 'ETLS' });
  expect(smtpServer.receivedEmails).toEqual([]);
});

test('rejects when the login is wrong', async () => {
  await expect(createMailer({ SMTP_PASSWORD: 'wrong' }).sendEmail(MESSAGE)).rejects.toMatchObject({ code: 'EAUTH' });
});

test('rejects when the mail server does not know the recipient', async () => {
  await expect(createMailer().sendEmail({ ...MESSAGE, to: UNKNOWN_MAILBOX })).rejects.toMatchObject({
    code: 'EENVELOPE',
  });
});

test('delivers the logo as an inline attachment', async () => {
  await createMailer().sendEmail(renderEmail(MESSAGE.to, buildSignInCodeEmail('123456', 'app')));

  expect(smtpServer.receivedEmails[0].attachments).toMatchObject([{ contentType: 'image/png', related: true }]);
});
