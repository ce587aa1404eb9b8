import { emailMessageSchema, type EmailMessage } from '../integrations/mailer/types';
import type { Job } from '../jobs/types';

/** Sends an email with retries. The payload is stored as it is, so it must not hold a sign-in code. */
export const sendEmailJob: Job<EmailMessage> = {
  name: 'sendEmail',
  payloadSchema: emailMessageSchema,
  run: (context, message) => context.integrations.mailer.sendEmail(message),
};
