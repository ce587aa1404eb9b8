import { z } from 'zod';
import { createSmtpMailer, smtpConfigSchema } from './mailer/smtpMailer';
import type { Integrations } from './types';

export const integrationsConfigSchema = z.object({
  ...smtpConfigSchema.shape,
});

export function createIntegrations(config: z.infer<typeof integrationsConfigSchema>): Integrations {
  return {
    mailer: createSmtpMailer(config),
  };
}
