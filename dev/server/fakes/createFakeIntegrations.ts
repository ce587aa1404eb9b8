import { createFakeMailer, type FakeMailer } from './fakeMailer';

/** The server's `Integrations`, each with the controls that dev routes and tests use. */
export type FakeIntegrations = {
  mailer: FakeMailer;
};

export function createFakeIntegrations(): FakeIntegrations {
  return {
    mailer: createFakeMailer(),
  };
}
