import type { BillingAccount } from '@patiowright/core';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { getProductIds } from './products';
import { billingAccounts } from './schema';
import { findActiveSubscription } from './subscriptions';

/** Creates the team's billing account on first use. */
export async function getBillingAccount(context: ServerContext, teamId: string): Promise<BillingAccount> {
  const { database, config } = context;
  await database.insert(billingAccounts).values({ teamId }).onConflictDoNothing();
  const [{ id }] = await database.select().from(billingAccounts).where(eq(billingAccounts.teamId, teamId));
  return { id, productIds: getProductIds(config), subscription: await findActiveSubscription(context, teamId) };
}

/** Returns null when the team was deleted, or `billingAccountId` was never issued. */
export async function findBilledTeamId(
  { database }: ServerContext,
  billingAccountId: string | null,
): Promise<string | null> {
  // Google Play stores any string that the buyer's phone passes.
  const { data: id } = z.uuid().safeParse(billingAccountId);
  if (!id) {
    return null;
  }
  const [account] = await database.select().from(billingAccounts).where(eq(billingAccounts.id, id));
  return account?.teamId ?? null;
}
