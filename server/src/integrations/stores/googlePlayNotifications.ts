import { OAuth2Client } from 'google-auth-library';
import { z } from 'zod';
import type { StoreNotification, SubscriptionStore } from './types';

const CERTIFICATE_TIMEOUT_MS = 10_000;

export const playNotificationConfigSchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: z.string().regex(/^[\w.]+$/),
  GOOGLE_PLAY_PUSH_ACCOUNT_EMAIL: z.email(),
  GOOGLE_PLAY_PUSH_AUDIENCE: z.string(),
});

const pushBodySchema = z.object({ message: z.object({ messageId: z.string(), data: z.base64() }) });
const purchaseEventSchema = z.object({ purchaseToken: z.string() }).optional();
const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseEventSchema,
  voidedPurchaseNotification: purchaseEventSchema,
});

function parsePushBody(body: unknown, packageName: string): StoreNotification {
  const { messageId, data } = pushBodySchema.parse(body).message;
  const notification = notificationSchema.parse(JSON.parse(Buffer.from(data, 'base64').toString()));
  const event = notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
  if (!event || notification.packageName !== packageName) {
    return { eventId: messageId, purchase: null };
  }
  return { eventId: messageId, purchase: { purchaseId: event.purchaseToken, isSandbox: false } };
}

/** Verifies the Pub/Sub pushes that carry Google Play's real-time developer notifications. */
export function createNotificationVerifier(
  config: z.infer<typeof playNotificationConfigSchema>,
  fetchImplementation: typeof fetch,
): SubscriptionStore['verifyNotification'] {
  const client = new OAuth2Client({ transporterOptions: { timeout: CERTIFICATE_TIMEOUT_MS, fetchImplementation } });

  async function isPushAccountToken(idToken: string): Promise<boolean> {
    // The library's errors quote the token, so they are not logged. Pub/Sub redelivers a push that is rejected.
    const ticket = await client
      .verifyIdToken({ idToken, audience: config.GOOGLE_PLAY_PUSH_AUDIENCE })
      .catch(() => null);
    const claims = ticket?.getPayload();
    // Google signs a token with any audience for any account.
    return claims?.email === config.GOOGLE_PLAY_PUSH_ACCOUNT_EMAIL && claims.email_verified === true;
  }

  return async ({ body, authorization = '' }) => {
    const isAuthentic = await isPushAccountToken(authorization.replace(/^Bearer /, ''));
    return isAuthentic ? parsePushBody(body, config.GOOGLE_PLAY_PACKAGE_NAME) : null;
  };
}
