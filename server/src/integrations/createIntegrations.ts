import { z } from 'zod';
import { aiConfigSchema } from './ai/openAiClient';
import { createOpenAiImageModel } from './ai/openAiImageModel';
import { createOpenAiSpeechModel } from './ai/openAiSpeechModel';
import { createSmtpMailer, smtpConfigSchema } from './mailer/smtpMailer';
import { createStripeProvider, stripeConfigSchema } from './payments/stripeProvider';
import { createFcmPushSender, fcmConfigSchema } from './push/fcmPushSender';
import type { Integrations } from './types';

export const integrationsConfigSchema = z.object({
  ...smtpConfigSchema.shape,
  ...stripeConfigSchema.shape,
  ...fcmConfigSchema.shape,
  ...aiConfigSchema.shape,
});

export function createIntegrations(config: z.infer<typeof integrationsConfigSchema>): Integrations {
  return {
    imageModel: createOpenAiImageModel(config),
    mailer: createSmtpMailer(config),
    paymentProvider: createStripeProvider(config),
    pushSender: createFcmPushSender(config, fetch),
    speechModel: createOpenAiSpeechModel(config),
  };
}
