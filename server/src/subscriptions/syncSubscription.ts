import { BILLING_STORES } from '@patiowright/core';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { runInTransaction } from '../db/transaction';
import type { StoreSubscription } from '../integrations/stores/types';
import { enqueueJob } from '../jobs/enqueueJob';
import type { Job } from '../jobs/types';
import { findBilledTeamId } from './billingAccounts';
import { findProductPlan } from './products';
import { subscriptions, type SubscriptionRow } from './schema';
import { callStore } from './storeRequests';

const purchaseSchema = z.object({ store: z.enum(BILLING_STORES), purchaseId: z.string(), isSandbox: z.boolean() });

type Purchase = z.infer<typeof purchaseSchema>;
type PurchaseKey = Pick<Purchase, 'store' | 'purchaseId'>;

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
async function lockPurchase(transaction: ServerContext, { store, purchaseId }: PurchaseKey): Promise<void> {
  await transaction.database.execute(sql`select pg_advisory_xact_lock(hashtext(${store}), hashtext(${purchaseId}))`);
}

async function findBoundTeamId(
  { database }: ServerContext,
  { store, purchaseId }: PurchaseKey,
): Promise<string | null> {
  const [row] = await database
    .select({ teamId: subscriptions.teamId })
    .from(subscriptions)
    .where(and(eq(subscriptions.store, store), eq(subscriptions.purchaseId, purchaseId)));
  return row?.teamId ?? null;
}

/**
 * The team that the store names comes first: after a lapse, the App Store reuses the purchase id when the same store
 * account subscribes for another team.
 */
async function findOwnerTeamId(
  context: ServerContext,
  purchase: PurchaseKey,
  { billingAccountId, replacedPurchaseId }: StoreSubscription,
): Promise<string | null> {
  const teamId = (await findBilledTeamId(context, billingAccountId)) ?? (await findBoundTeamId(context, purchase));
  if (!teamId && replacedPurchaseId) {
    return findBoundTeamId(context, { store: purchase.store, purchaseId: replacedPurchaseId });
  }
  return teamId;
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

/**
 * Stores the state that the store reports now, so the order and number of calls do not matter. A purchase that no
 * team owns goes to `claimingTeamId`. Resolves to null when the store has no such purchase.
 */
export function syncSubscription(
  context: ServerContext,
  purchase: Purchase,
  claimingTeamId: string | null = null,
): Promise<SubscriptionRow | null> {
  return runInTransaction(context, async transaction => {
    await lockPurchase(transaction, purchase);
    const subscription = await callStore(transaction, purchase.store, storeApi => storeApi.fetchSubscription(purchase));
    if (!subscription) {
      return null;
    }
    const teamId = (await findOwnerTeamId(transaction, purchase, subscription)) ?? claimingTeamId;
    if (teamId && needsAcknowledgement(subscription)) {
      await enqueueJob(transaction, acknowledgePurchaseJob, purchase);
    }
    return saveSubscription(transaction, { ...subscription, store: purchase.store, teamId });
  });
}
