import { AutoRenewStatus, Environment, Status, type SignedDataVerifier } from '@apple/app-store-server-library';
import { z } from 'zod';
import type { PurchaseReference, StoreSubscription, SubscriptionStatus } from './types';

const ENTITLED_STATUSES = new Map<number, SubscriptionStatus>([
  [Status.ACTIVE, 'active'],
  [Status.BILLING_GRACE_PERIOD, 'gracePeriod'],
]);

// The library types every field as optional. These schemas name the ones that a subscription always has.
const statusItemSchema = z.object({
  status: z.number(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});
const referenceSchema = z.object({ originalTransactionId: z.string(), environment: z.string() });
const periodSchema = z.object({ productId: z.string(), expiresDate: z.number() });

export function getPurchaseReference(transaction: object): PurchaseReference {
  const { originalTransactionId, environment } = referenceSchema.parse(transaction);
  return { purchaseId: originalTransactionId, isSandbox: environment === Environment.SANDBOX };
}

/** Verifies and converts one of the `lastTransactions` of a status response. */
export async function decodeSubscription(verifier: SignedDataVerifier, statusItem: object): Promise<StoreSubscription> {
  const { status, signedTransactionInfo, signedRenewalInfo } = statusItemSchema.parse(statusItem);
  const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
  const renewal = await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
  const { productId, expiresDate } = periodSchema.parse(transaction);
  const gracePeriodEnd = status === Status.BILLING_GRACE_PERIOD ? renewal.gracePeriodExpiresDate : undefined;
  const isRenewing = renewal.autoRenewStatus === AutoRenewStatus.ON;

  return {
    ...getPurchaseReference(transaction),
    status: transaction.revocationDate ? 'inactive' : (ENTITLED_STATUSES.get(status) ?? 'inactive'),
    productId,
    renewalProductId: isRenewing ? (renewal.autoRenewProductId ?? productId) : null,
    expiresAt: new Date(gracePeriodEnd ?? expiresDate),
    billingAccountId: transaction.appAccountToken ?? null,
    // A plan change keeps the original transaction id, and the phone finishes each transaction itself.
    replacedPurchaseId: null,
    isAcknowledged: true,
  };
}
