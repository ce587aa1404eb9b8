import {
  APIException,
  VerificationException,
  VerificationStatus,
  type SignedDataVerifier,
} from '@apple/app-store-server-library';
import type { Logger } from 'pino';
import { z } from 'zod';
import { createAppStoreEnvironment, type AppStoreConfig, type AppStoreEnvironment } from './appStoreEnvironment';
import { decodeSubscription, getPurchaseReference } from './appStoreSubscription';
import type { PurchaseReference, StoreNotification, StoreSubscription, SubscriptionStore } from './types';

const notificationBodySchema = z.object({ signedPayload: z.string() });

type AppStoreOptions = {
  /** Whether Apple's OCSP responder is asked about each certificate chain. */
  shouldCheckRevocation: boolean;
  logger: Logger;
};

/** The library's errors have no message, so a log would not show their reason. */
function convertLibraryError(error: unknown): unknown {
  if (error instanceof APIException) {
    return new Error(`App Store request failed: status=${error.httpStatusCode}, apiError=${error.apiError}`);
  }
  if (error instanceof VerificationException) {
    return new Error(`App Store verification failed: status=${VerificationStatus[error.status]}`, { cause: error });
  }
  return error;
}

/** The retryable failure is that of the OCSP request, which says nothing about the data. */
function isRejection(error: unknown): error is VerificationException {
  return error instanceof VerificationException && error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
}

/** Returns the result of the first verifier that accepts the data, or null when all reject it. */
async function decodeWithAnyVerifier<Result>(
  { verifiers, logger }: { verifiers: SignedDataVerifier[]; logger: Logger },
  decodeData: (verifier: SignedDataVerifier) => Promise<Result>,
): Promise<Result | null> {
  const statuses: string[] = [];
  for (const verifier of verifiers) {
    try {
      return await decodeData(verifier);
    } catch (error) {
      if (!isRejection(error)) {
        throw convertLibraryError(error);
      }
      statuses.push(VerificationStatus[error.status]);
    }
  }
  // A wrong root certificate or bundle id in the configuration rejects every real purchase.
  logger.warn({ statuses }, 'App Store data failed verification');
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

async function fetchSubscription(
  { client, verifier }: AppStoreEnvironment,
  purchaseId: string,
): Promise<StoreSubscription | null> {
  try {
    const { data: groups = [] } = await client.getAllSubscriptionStatuses(purchaseId);
    const statusItem = groups
      .flatMap(group => group.lastTransactions ?? [])
      .find(item => item.originalTransactionId === purchaseId);
    return statusItem ? await decodeSubscription(verifier, statusItem) : null;
  } catch (error) {
    throw convertLibraryError(error);
  }
}

export function createAppStore(config: AppStoreConfig, options: AppStoreOptions): SubscriptionStore {
  const { shouldCheckRevocation, logger } = options;
  const production = createAppStoreEnvironment(config, { shouldCheckRevocation, isSandbox: false });
  // App Review buys in the sandbox with the release build.
  const sandbox = createAppStoreEnvironment(config, { shouldCheckRevocation, isSandbox: true });
  const verification = { verifiers: [production.verifier, sandbox.verifier], logger };

  return {
    listingUrl: `https://apps.apple.com/app/id${config.APP_STORE_APP_ID}`,

    resolveProof: proof => decodeWithAnyVerifier(verification, verifier => decodeTransaction(verifier, proof)),

    async verifyNotification({ body }) {
      const { data } = notificationBodySchema.safeParse(body);
      return data
        ? decodeWithAnyVerifier(verification, verifier => decodeNotification(verifier, data.signedPayload))
        : null;
    },

    fetchSubscription: ({ purchaseId, isSandbox }) => fetchSubscription(isSandbox ? sandbox : production, purchaseId),

    acknowledgePurchase: async () => undefined,
  };
}
