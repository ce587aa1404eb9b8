import { addYears } from 'date-fns/addYears';
import type { Clock } from '../../../server/src/clock';
import type { StoreSubscription, SubscriptionStore } from '../../../server/src/integrations/stores/types';
import { decodeFakeReceipt, type FakeReceipt } from '../../apiClient';

function buildSubscription({ expiresAt, ...receipt }: FakeReceipt, clock: Clock): StoreSubscription {
  return {
    status: 'active',
    renewalProductId: receipt.productId,
    ...receipt,
    expiresAt: expiresAt ? new Date(expiresAt) : addYears(clock.getCurrentTime(), 1),
    replacedPurchaseId: null,
    isSandbox: true,
    isAcknowledged: true,
  };
}

/**
 * A store that accepts every fake receipt and sends no notifications. A restart empties it, and the server leaves a
 * subscription that the store has no record of unchanged.
 */
export function createFakeSubscriptionStore(clock: Clock, listingUrl: string): SubscriptionStore {
  const subscriptions = new Map<string, StoreSubscription>();

  return {
    listingUrl,
    async resolveProof(proof) {
      const receipt = decodeFakeReceipt(proof);
      if (!receipt) {
        return null;
      }
      subscriptions.set(receipt.purchaseId, buildSubscription(receipt, clock));
      return { purchaseId: receipt.purchaseId, isSandbox: true };
    },
    verifyNotification: async () => null,
    fetchSubscription: async ({ purchaseId }) => subscriptions.get(purchaseId) ?? null,
    acknowledgePurchase: async () => undefined,
  };
}
