import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { StoreSubscription } from '../integrations/stores/types';
import { findBilledTeamId } from './billingAccounts';
import { subscriptions, type SubscriptionRow } from './schema';

type PurchaseKey = Pick<SubscriptionRow, 'store' | 'purchaseId'>;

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
export async function findOwnerTeamId(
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
