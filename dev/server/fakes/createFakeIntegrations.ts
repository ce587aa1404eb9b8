import { createFakeMailer, type FakeMailer } from './fakeMailer';
import { createFakePaymentProvider, type FakePaymentProvider } from './fakePaymentProvider';
import { createFakePushSender, type FakePushSender } from './fakePushSender';

/** The server's `Integrations`, each with the controls that dev routes and tests use. */
export type FakeIntegrations = {
  mailer: FakeMailer;
  paymentProvider: FakePaymentProvider;
  pushSender: FakePushSender;
};

export function createFakeIntegrations(): FakeIntegrations {
  return {
    mailer: createFakeMailer(),
    paymentProvider: createFakePaymentProvider(),
    pushSender: createFakePushSender(),
  };
}
