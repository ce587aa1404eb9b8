import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { portSchema } from '../../config';
import type { Mailer } from './types';

const SUBMISSION_PORT = 587;
const IMPLICIT_TLS_PORT = 465;
// A sign-in code is sent within its request, which the app abandons after 15 s.
const SMTP_TIMEOUT_MS = 10_000;

export const smtpConfigSchema = z.object({
  SMTP_HOST: z.string(),
  SMTP_PORT: portSchema.default(SUBMISSION_PORT),
  SMTP_USER: z.string().optional(),
  SMTP_PASSWORD: z.string().optional(),
  SMTP_REQUIRE_TLS: z.stringbool().default(true),
  SMTP_FROM_ADDRESS: z.email(),
});

export function createSmtpMailer(config: z.infer<typeof smtpConfigSchema>): Mailer {
  const transport = createTransport({
    host: config.SMTP_HOST,
    port: config.SMTP_PORT,
    secure: config.SMTP_PORT === IMPLICIT_TLS_PORT,
    requireTLS: config.SMTP_REQUIRE_TLS,
    auth: config.SMTP_USER ? { user: config.SMTP_USER, pass: config.SMTP_PASSWORD } : undefined,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
    // Gmail drops an image with a data URL, so each becomes an inline attachment.
    attachDataUrls: true,
  });

  return {
    async sendEmail({ to, ...content }) {
      await transport.sendMail({
        ...content,
        from: { name: 'Patiowright', address: config.SMTP_FROM_ADDRESS },
        // As a string, an address with a comma would be read as two recipients.
        to: { name: '', address: to },
      });
    },
  };
}
