import { z } from 'zod';

export const emailMessageSchema = z.object({ to: z.string(), subject: z.string(), text: z.string(), html: z.string() });

export type EmailMessage = z.infer<typeof emailMessageSchema>;

export type Mailer = {
  /** Resolves when the mail server has accepted the message. */
  sendEmail: (message: EmailMessage) => Promise<void>;
};
