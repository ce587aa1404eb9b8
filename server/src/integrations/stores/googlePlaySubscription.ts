import { z } from 'zod';
import type { StoreSubscription, SubscriptionStatus } from './types';

// CANCELED only means that renewal is off.
const ENTITLED_STATES = new Map<string, SubscriptionStatus>([
  ['SUBSCRIPTION_STATE_ACTIVE', 'active'],
  ['SUBSCRIPTION_STATE_CANCELED', 'active'],
  ['SUBSCRIPTION_STATE_IN_GRACE_PERIOD', 'gracePeriod'],
]);
const NEVER_PAID_STATES = ['SUBSCRIPTION_STATE_PENDING', 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED'];

const accountIdentifiersSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional();

const lineItemSchema = z.object({
  productId: z.string(),
  // After a deferred plan change, the item that has not started has no expiry.
  expiryTime: z.coerce.date().default(new Date(0)),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
  deferredItemReplacement: z.object({ productId: z.string() }).optional(),
});

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string(),
  lineItems: z.array(lineItemSchema).min(1),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: accountIdentifiersSchema,
  outOfAppPurchaseContext: z.object({ expiredExternalAccountIdentifiers: accountIdentifiersSchema }).optional(),
  testPurchase: z.object({}).optional(),
});

/** Converts a `SubscriptionPurchaseV2` resource. Returns null for a purchase that was never paid. */
export function parseSubscription(purchaseToken: string, resource: unknown): StoreSubscription | null {
  const { subscriptionState, lineItems, ...purchase } = purchaseSchema.parse(resource);
  if (NEVER_PAID_STATES.includes(subscriptionState)) {
    return null;
  }
  const currentItem = lineItems.reduce((latest, item) => (item.expiryTime > latest.expiryTime ? item : latest));
  const renewalItem =
    currentItem.deferredItemReplacement ?? lineItems.find(item => item.autoRenewingPlan?.autoRenewEnabled);
  const isCanceled = subscriptionState === 'SUBSCRIPTION_STATE_CANCELED';
  const accountId =
    purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ??
    purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers?.obfuscatedExternalAccountId;

  return {
    purchaseId: purchaseToken,
    isSandbox: purchase.testPurchase !== undefined,
    status: ENTITLED_STATES.get(subscriptionState) ?? 'inactive',
    productId: currentItem.productId,
    renewalProductId: renewalItem && !isCanceled ? renewalItem.productId : null,
    expiresAt: currentItem.expiryTime,
    billingAccountId: accountId ?? null,
    replacedPurchaseId: purchase.linkedPurchaseToken ?? null,
    isAcknowledged: purchase.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}
