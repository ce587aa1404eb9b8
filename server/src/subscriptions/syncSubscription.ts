import { BILLING_STORES } from '@patiowright/core';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { runInTransaction } from '../db/transaction';
import { callProvider } from '../integrations/providerCalls';
import type { StoreSubscription } from '../integrations/stores/types';
import { enqueueJob } from '../jobs/enqueueJob';
import type { Job } from '../jobs/types';
import { findProductPlan } from './products';
import { findOwnerTeamId } from './purchaseOwner';
import { subscriptions, type SubscriptionRow } from './schema';

const purchaseSchema = z.object({ store: z.enum(BILLING_STORES), purchaseId: z.string(), isSandbox: z.boolean() });

type Purchase = z.infer<typeof purchaseSchema>;

/** Google Play refunds a purchase that is not acknowledged within three days. */
export const acknowledgePurchaseJob: Job<Purchase> = {
  name: 'acknowledgePurchase',
  payloadSchema: purchaseSchema,
  async run({ integrations }, purchase) {
    const storeApi = integrations[purchase.store];
    const subscription = await storeApi.fetchSubscription(purchase);
    if (subscription && needsAcknowledgement(subscription)) {
      await storeApi.acknowledgePurchase(subscription);
    }
  },
};

export const syncSubscriptionJob: Job<Purchase> = {
  name: 'syncSubscription',
  payloadSchema: purchaseSchema,
  async run(context, purchase) {
    await syncSubscription(context, purchase);
  },
};

function needsAcknowledgement({ isAcknowledged, status }: StoreSubscription): boolean {
  return !isAcknowledged && status !== 'inactive';
}

/** An advisory lock, because the purchase may have no row yet. */
async function lockPurchase(transaction: ServerContext, { store, purchaseId }: Purchase): Promise<void> {
  await transaction.database.execute(sql`select pg_advisory_xact_lock(hashtext(${store}), hashtext(${purchaseId}))`);
}

async function saveSubscription(
  { database, config }: ServerContext,
  subscription: StoreSubscription & Pick<SubscriptionRow, 'store' | 'teamId'>,
): Promise<SubscriptionRow> {
  const { store, teamId, purchaseId, replacedPurchaseId, isSandbox, status, expiresAt } = subscription;
  const { productId, renewalProductId } = subscription;
  const plan = findProductPlan(config, productId);
  if (!plan) {
    throw new RangeError(`productId must be PRO_PRODUCT_ID or PRO_PLUS_PRODUCT_ID, received ${productId}`);
  }
  const scheduledPlan = renewalProductId === productId ? null : findProductPlan(config, renewalProductId);
  const isRenewing = renewalProductId !== null;
  const state = { teamId, replacedPurchaseId, isSandbox, status, plan, scheduledPlan, expiresAt, isRenewing };
  const [row] = await database
    .insert(subscriptions)
    .values({ store, purchaseId, ...state })
    .onConflictDoUpdate({ target: [subscriptions.store, subscriptions.purchaseId], set: state })
    .returning();
  return row;
}

async function applyStoreState(
  transaction: ServerContext,
  purchase: Purchase,
  claimingTeamId: string | null,
): Promise<SubscriptionRow | null> {
  const { store } = purchase;
  await lockPurchase(transaction, purchase);
  const subscription = await callProvider(transaction, store, storeApi => storeApi.fetchSubscription(purchase));
  if (!subscription) {
    return null;
  }
  const teamId = (await findOwnerTeamId(transaction, purchase, subscription)) ?? claimingTeamId;
  if (teamId && needsAcknowledgement(subscription)) {
    await enqueueJob(transaction, acknowledgePurchaseJob, purchase);
  }
  return saveSubscription(transaction, { ...subscription, store, teamId });
}

/**
 * Stores the state that the store reports now, so the order and number of calls do not matter. A purchase that no
 * team owns goes to `claimingTeamId`. Resolves to null when the store has no such purchase.
 */
export function syncSubscription(
  context: ServerContext,
  purchase: Purchase,
  claimingTeamId: string | null = null,
): Promise<SubscriptionRow | null> {
  return context.providerLimiters[purchase.store](() =>
    runInTransaction(context, transaction => applyStoreState(transaction, purchase, claimingTeamId)),
  );
}
