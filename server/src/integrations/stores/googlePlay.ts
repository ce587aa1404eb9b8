import { z } from 'zod';
import { createGoogleClient, googleConfigSchema } from '../google/googleClient';
import { createNotificationVerifier, playNotificationConfigSchema } from './googlePlayNotifications';
import { parseSubscription } from './googlePlaySubscription';
import type { SubscriptionStore } from './types';

const PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const APPLICATIONS_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3/applications';
// A token becomes a segment of the request path.
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/;
// Malformed, unknown, and expired for more than 60 days.
const INVALID_TOKEN_STATUSES = [400, 404, 410];

const invalidTokenErrorSchema = z.object({
  response: z.object({ data: z.object({ error: z.object({ code: z.literal(INVALID_TOKEN_STATUSES) }) }) }),
});

export const googlePlayConfigSchema = googleConfigSchema.extend(playNotificationConfigSchema.shape);

export function createGooglePlay(
  config: z.infer<typeof googlePlayConfigSchema>,
  fetchImplementation: typeof fetch,
): SubscriptionStore {
  const client = createGoogleClient(config, PUBLISHER_SCOPE, fetchImplementation);
  const purchasesUrl = `${APPLICATIONS_URL}/${config.GOOGLE_PLAY_PACKAGE_NAME}/purchases`;

  return {
    listingUrl: `https://play.google.com/store/apps/details?id=${config.GOOGLE_PLAY_PACKAGE_NAME}`,

    // A token is opaque and has no sandbox of its own: `fetchSubscription` verifies it and recognizes a test purchase.
    resolveProof: async proof => (PURCHASE_TOKEN_PATTERN.test(proof) ? { purchaseId: proof, isSandbox: false } : null),

    verifyNotification: createNotificationVerifier(config, fetchImplementation),

    async fetchSubscription({ purchaseId }) {
      try {
        const { data } = await client.request({ url: `${purchasesUrl}/subscriptionsv2/tokens/${purchaseId}` });
        return parseSubscription(purchaseId, data);
      } catch (error) {
        if (invalidTokenErrorSchema.safeParse(error).success) {
          return null;
        }
        throw error;
      }
    },

    async acknowledgePurchase({ productId, purchaseId }) {
      const url = `${purchasesUrl}/subscriptions/${productId}/tokens/${purchaseId}:acknowledge`;
      await client.request({ method: 'POST', url, data: {} });
    },
  };
}
