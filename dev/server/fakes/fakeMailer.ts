import type { EmailMessage, Mailer } from '../../../server/src/integrations/mailer/types';

const MAX_STORED_EMAIL_COUNT = 1000;

export type InboxEmail = EmailMessage & { id: string; sentAt: string };

export type FakeMailer = Mailer & {
  /** Returns the mail sent to `address`, or all mail, newest first. */
  listEmails: (address?: string) => InboxEmail[];
};

export function createFakeMailer(): FakeMailer {
  let emails: InboxEmail[] = [];
  return {
    async sendEmail(message) {
      const email = { ...message, id: crypto.randomUUID(), sentAt: new Date().toISOString() };
      emails = [email, ...emails].slice(0, MAX_STORED_EMAIL_COUNT);
    },
    listEmails: address => emails.filter(email => !address || email.to === address),
  };
}
