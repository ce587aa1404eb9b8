import type { SpeechModel } from '../../../server/src/integrations/ai/types';
import { createFakeImageModel, type FakeImageModel } from './fakeImageModel';
import { createFakeMailer, type FakeMailer } from './fakeMailer';
import { createFakePaymentProvider, type FakePaymentProvider } from './fakePaymentProvider';
import { createFakePushSender, type FakePushSender } from './fakePushSender';
import { createFakeSpeechModel } from './fakeSpeechModel';

/** The server's `Integrations`, each with the controls that dev routes and tests use. */
export type FakeIntegrations = {
  imageModel: FakeImageModel;
  mailer: FakeMailer;
  paymentProvider: FakePaymentProvider;
  pushSender: FakePushSender;
  speechModel: SpeechModel;
};

export function createFakeIntegrations(): FakeIntegrations {
  return {
    imageModel: createFakeImageModel(),
    mailer: createFakeMailer(),
    paymentProvider: createFakePaymentProvider(),
    pushSender: createFakePushSender(),
    speechModel: createFakeSpeechModel(),
  };
}
