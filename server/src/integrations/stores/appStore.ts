import { VerificationException, VerificationStatus, type SignedDataVerifier } from '@apple/app-store-server-library';
import { z } from 'zod';
import { createAppStoreEnvironment, type AppStoreConfig } from './appStoreEnvironment';
import { decodeSubscription, getPurchaseReference } from './appStoreSubscription';
import type { PurchaseReference, StoreNotification, SubscriptionStore } from './types';

const notificationBodySchema = z.object({ signedPayload: z.string() });

/** Returns the result of the first verifier that accepts the data, or null when all reject it. */
async function decodeWithAnyVerifier<Result>(
  verifiers: SignedDataVerifier[],
  decodeData: (verifier: SignedDataVerifier) => Promise<Result>,
): Promise<Result | null> {
  for (const verifier of verifiers) {
    try {
      return await decodeData(verifier);
    } catch (error) {
      if (!(error instanceof VerificationException)) {
        throw error;
      }
      if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
        throw new Error('The OCSP request for an App Store certificate failed', { cause: error });
      }
    }
  }
  return null;
}

async function decodeTransaction(verifier: SignedDataVerifier, signedTransaction: string): Promise<PurchaseReference> {
  return getPurchaseReference(await verifier.verifyAndDecodeTransaction(signedTransaction));
}

async function decodeNotification(verifier: SignedDataVerifier, signedPayload: string): Promise<StoreNotification> {
  const { notificationUUID, data } = await verifier.verifyAndDecodeNotification(signedPayload);
  // Verifying the notification does not verify the transaction inside it.
  const purchase = data?.signedTransactionInfo ? await decodeTransaction(verifier, data.signedTransactionInfo) : null;
  return { eventId: z.string().parse(notificationUUID), purchase };
}

/** `shouldCheckRevocation` asks Apple's OCSP responder about each certificate chain. */
export function createAppStore(config: AppStoreConfig, options: { shouldCheckRevocation: boolean }): SubscriptionStore {
  const production = createAppStoreEnvironment(config, { ...options, isSandbox: false });
  // App Review buys in the sandbox with the release build.
  const sandbox = createAppStoreEnvironment(config, { ...options, isSandbox: true });
  const verifiers = [production.verifier, sandbox.verifier];

  return {
    resolveProof: proof => decodeWithAnyVerifier(verifiers, verifier => decodeTransaction(verifier, proof)),

    async verifyNotification({ body }) {
      const { data } = notificationBodySchema.safeParse(body);
      return data
        ? decodeWithAnyVerifier(verifiers, verifier => decodeNotification(verifier, data.signedPayload))
        : null;
    },

    async fetchSubscription({ purchaseId, isSandbox }) {
      const { client, verifier } = isSandbox ? sandbox : production;
      const { data: groups = [] } = await client.getAllSubscriptionStatuses(purchaseId);
      const statusItem = groups
        .flatMap(group => group.lastTransactions ?? [])
        .find(item => item.originalTransactionId === purchaseId);
      return statusItem ? decodeSubscription(verifier, statusItem) : null;
    },

    acknowledgePurchase: async () => undefined,
  };
}
