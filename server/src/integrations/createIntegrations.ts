import type { Logger } from 'pino';
import { z } from 'zod';
import { aiConfigSchema } from './ai/openAiClient';
import { createOpenAiImageModel } from './ai/openAiImageModel';
import { createOpenAiLanguageModel } from './ai/openAiLanguageModel';
import { createOpenAiSpeechModel } from './ai/openAiSpeechModel';
import { createSmtpMailer, smtpConfigSchema } from './mailer/smtpMailer';
import { createStripeProvider, stripeConfigSchema } from './payments/stripeProvider';
import { createThreadedPdfRenderer } from './pdf/threadedPdfRenderer';
import { createFcmPushSender, fcmConfigSchema } from './push/fcmPushSender';
import { createAppStore } from './stores/appStore';
import { appStoreConfigSchema } from './stores/appStoreEnvironment';
import { createGooglePlay, googlePlayConfigSchema } from './stores/googlePlay';
import type { Integrations } from './types';

export const integrationsConfigSchema = z.object({
  ...smtpConfigSchema.shape,
  ...stripeConfigSchema.shape,
  ...fcmConfigSchema.shape,
  ...appStoreConfigSchema.shape,
  ...googlePlayConfigSchema.shape,
  ...aiConfigSchema.shape,
});

export function createIntegrations(config: z.infer<typeof integrationsConfigSchema>, logger: Logger): Integrations {
  return {
    appStore: createAppStore(config, { shouldCheckRevocation: true, logger }),
    googlePlay: createGooglePlay(config, fetch),
    imageModel: createOpenAiImageModel(config),
    languageModel: createOpenAiLanguageModel(config),
    mailer: createSmtpMailer(config),
    paymentProvider: createStripeProvider(config),
    pdfRenderer: createThreadedPdfRenderer(),
    pushSender: createFcmPushSender(config, fetch),
    speechModel: createOpenAiSpeechModel(config),
  };
}
