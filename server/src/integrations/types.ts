import type { ImageModel, LanguageModel, SpeechModel } from './ai/types';
import type { Mailer } from './mailer/types';
import type { PaymentProvider } from './payments/types';
import type { PushSender } from './push/types';
import type { SubscriptionStore } from './stores/types';

/** The external services. Features depend on these interfaces, and an entry point supplies the implementations. */
export type Integrations = {
  appStore: SubscriptionStore;
  googlePlay: SubscriptionStore;
  imageModel: ImageModel;
  languageModel: LanguageModel;
  mailer: Mailer;
  paymentProvider: PaymentProvider;
  pushSender: PushSender;
  speechModel: SpeechModel;
};
