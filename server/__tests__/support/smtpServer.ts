import { simpleParser, type ParsedMail } from 'mailparser';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

export const UNKNOWN_MAILBOX = 'unknown@example.com';

export type TestSmtpServer = {
  /** The variables that point the SMTP mailer at this server. */
  environment: Record<string, string>;
  receivedEmails: ParsedMail[];
  stop: () => Promise<void>;
};

/** A loopback SMTP server that requires a login and offers no TLS. */
export async function startSmtpServer(): Promise<TestSmtpServer> {
  const login = { SMTP_USER: 'mailer', SMTP_PASSWORD: randomUUID() };
  const receivedEmails: ParsedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth({ username, password }, _session, callback) {
      callback(password === login.SMTP_PASSWORD ? null : new Error('Invalid login'), { user: username });
    },
    onRcptTo({ address }, _session, callback) {
      callback(address === UNKNOWN_MAILBOX ? new Error('Unknown mailbox') : null);
    },
    onData(stream, _session, callback) {
      simpleParser(stream).then(email => {
        receivedEmails.push(email);
        callback();
      }, callback);
    },
  });
  // A sender that is killed resets its connection.
  smtpServer.on('error', () => {});
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

  const environment = {
    ...login,
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String((smtpServer.server.address() as AddressInfo).port),
    SMTP_REQUIRE_TLS: 'false',
    SMTP_FROM_ADDRESS: 'no-reply@example.com',
  };
  return { environment, receivedEmails, stop: () => new Promise(resolve => smtpServer.close(() => resolve())) };
}
