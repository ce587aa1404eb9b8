import { randomUUID } from 'node:crypto';
import { STAFF_TEST_EMAIL } from '../../../dev/server/seed/testLogins';
import type { Environment } from '../../src/config';
import { startAiMock, type AiMock } from './aiMock';
import { createAppleSigner } from './appleSigner';
import { generateGoogleEnvironment } from './googleMock';
import { startSmtpServer, type TestSmtpServer } from './smtpServer';
import { generateAppStoreEnvironment, GOOGLE_PLAY_ENVIRONMENT } from './storeEnvironments';
import { startStripeMock, type StripeMock } from './stripeMock';

export type ProviderMocks = {
  /** Every variable that the production server requires, except `DATABASE_URL` and `PUBLIC_ORIGIN`. */
  environment: Environment;
  ai: AiMock;
  smtp: TestSmtpServer;
  stripe: StripeMock;
  stop: () => Promise<unknown>;
};

/**
 * Starts loopback mocks for the production adapters. Google's address is not configurable, so a caller must not
 * register a device token or submit a purchase.
 */
export async function startProviderMocks(): Promise<ProviderMocks> {
  const [ai, smtp, stripe] = await Promise.all([startAiMock(), startSmtpServer(), startStripeMock()]);
  const { rootCertificate } = await createAppleSigner();
  const environment = {
    SIGNING_SECRET: randomUUID(),
    RATE_LIMIT_MULTIPLIER: '1000',
    SUPPORT_EMAIL: 'support@example.com',
    MANUFACTURER_EMAIL: 'orders@example.com',
    MANUFACTURER_PHONE: '(800) 555-0126',
    STAFF_EMAILS: STAFF_TEST_EMAIL,
    FCM_PROJECT_ID: 'test-project',
    AI_PROVIDER_NAME: 'Example AI',
    ...ai.config,
    ...smtp.environment,
    ...stripe.config,
    ...generateGoogleEnvironment(),
    ...GOOGLE_PLAY_ENVIRONMENT,
    ...generateAppStoreEnvironment(rootCertificate, stripe.config.STRIPE_API_URL),
  };
  return { environment, ai, smtp, stripe, stop: () => Promise.all([ai.stop(), smtp.stop(), stripe.stop()]) };
}
