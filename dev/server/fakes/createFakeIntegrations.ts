import { SYSTEM_CLOCK, type Clock } from '../../../server/src/clock';
import { renderDocument } from '../../../server/src/documents/pdf/renderDocument';
import type { LanguageModel, SpeechModel } from '../../../server/src/integrations/ai/types';
import type { PdfRenderer } from '../../../server/src/integrations/pdf/types';
import type { SubscriptionStore } from '../../../server/src/integrations/stores/types';
import { createFakeImageModel, type FakeImageModel } from './fakeImageModel';
import { createFakeMailer, type FakeMailer } from './fakeMailer';
import { createFakePaymentProvider, type FakePaymentProvider } from './fakePaymentProvider';
import { createFakePushSender, type FakePushSender } from './fakePushSender';
import { createFakeSpeechModel } from './fakeSpeechModel';
import { createFakeLanguageModel } from './languageModel/fakeLanguageModel';
import { createFakeSubscriptionStore } from './fakeSubscriptionStore';

/** The server's `Integrations`, each with the controls that dev routes and tests use. */
export type FakeIntegrations = {
  appStore: SubscriptionStore;
  googlePlay: SubscriptionStore;
  imageModel: FakeImageModel;
  languageModel: LanguageModel;
  mailer: FakeMailer;
  paymentProvider: FakePaymentProvider;
  pdfRenderer: PdfRenderer;
  pushSender: FakePushSender;
  speechModel: SpeechModel;
};

export function createFakeIntegrations(clock: Clock = SYSTEM_CLOCK): FakeIntegrations {
  return {
    appStore: createFakeSubscriptionStore(clock, 'https://app-store.example/patiowright'),
    googlePlay: createFakeSubscriptionStore(clock, 'https://google-play.example/patiowright'),
    imageModel: createFakeImageModel(),
    languageModel: createFakeLanguageModel(),
    mailer: createFakeMailer(),
    paymentProvider: createFakePaymentProvider(),
    // The real renderer without its thread, which needs the production build.
    pdfRenderer: { renderDocument },
    pushSender: createFakePushSender(),
    speechModel: createFakeSpeechModel(),
  };
}
