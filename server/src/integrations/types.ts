import type { ImageModel, LanguageModel, SpeechModel } from './ai/types';
import type { Mailer } from './mailer/types';
import type { PaymentProvider } from './payments/types';
import type { PdfRenderer } from './pdf/types';
import type { PushSender } from './push/types';
import type { SubscriptionStore } from './stores/types';

/** The services outside the main thread. Features depend on these types, and an entry point implements them. */
export type Integrations = {
  appStore: SubscriptionStore;
  googlePlay: SubscriptionStore;
  imageModel: ImageModel;
  languageModel: LanguageModel;
  mailer: Mailer;
  paymentProvider: PaymentProvider;
  pdfRenderer: PdfRenderer;
  pushSender: PushSender;
  speechModel: SpeechModel;
};
