import { z } from 'zod';
import { createSmtpMailer, smtpConfigSchema } from './mailer/smtpMailer';
import { createStripeProvider, stripeConfigSchema } from './payments/stripeProvider';
import { createFcmPushSender, fcmConfigSchema } from './push/fcmPushSender';
import type { Integrations } from './types';

export const integrationsConfigSchema = z.object({
  ...smtpConfigSchema.shape,
  ...stripeConfigSchema.shape,
  ...fcmConfigSchema.shape,
});

export function createIntegrations(config: z.infer<typeof integrationsConfigSchema>): Integrations {
  return {
    mailer: createSmtpMailer(config),
    paymentProvider: createStripeProvider(config),
    pushSender: createFcmPushSender(config, fetch),
  };
}
