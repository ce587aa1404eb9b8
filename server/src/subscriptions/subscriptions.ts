import {
  getRequiredPlan,
  hasEntitlement,
  isHigherPlan,
  type Feature,
  type Subscription,
  type SubscriptionPlan,
} from '@patiowright/core';
import { and, desc, eq, gt, ne, notExists } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import { subscriptions, type SubscriptionRow } from './schema';

type TeamPlan = { plan: SubscriptionPlan; expiresAt: Date | null; isRenewing: boolean };

const FREE_PLAN: TeamPlan = { plan: 'free', expiresAt: null, isRenewing: false };

const replacements = alias(subscriptions, 'replacements');

/** The row with the highest plan among those that grant access. It is derived on read, so an expiry needs no job. */
async function findActiveRow({ database, clock }: ServerContext, teamId: string): Promise<SubscriptionRow | null> {
  const replacement = database
    .select({ id: replacements.id })
    .from(replacements)
    .where(
      and(eq(replacements.store, subscriptions.store), eq(replacements.replacedPurchaseId, subscriptions.purchaseId)),
    );
  const rows = await database
    .select()
    .from(subscriptions)
    .where(
      and(
        eq(subscriptions.teamId, teamId),
        ne(subscriptions.status, 'inactive'),
        gt(subscriptions.expiresAt, clock.getCurrentTime()),
        notExists(replacement),
      ),
    )
    .orderBy(desc(subscriptions.expiresAt));
  if (rows.length === 0) {
    return null;
  }
  return rows.reduce((highest, row) => (isHigherPlan(row.plan, highest.plan) ? row : highest));
}

export async function findActiveSubscription(context: ServerContext, teamId: string): Promise<Subscription | null> {
  const row = await findActiveRow(context, teamId);
  if (!row) {
    return null;
  }
  const { store, plan, scheduledPlan, expiresAt, isRenewing, status } = row;
  return {
    store,
    plan,
    scheduledPlan,
    expiresAt: expiresAt.toISOString(),
    isRenewing,
    isInGracePeriod: status === 'gracePeriod',
  };
}

export async function getTeamPlan(context: ServerContext, teamId: string): Promise<TeamPlan> {
  const row = await findActiveRow(context, teamId);
  if (!row) {
    return FREE_PLAN;
  }
  // With a scheduled plan the subscription renews, but this plan ends.
  return { plan: row.plan, expiresAt: row.expiresAt, isRenewing: row.isRenewing && !row.scheduledPlan };
}

/** Throws `planRequired` unless the team's plan includes `feature`. */
export async function requireEntitlement(context: ServerContext, teamId: string, feature: Feature): Promise<void> {
  const { plan } = await getTeamPlan(context, teamId);
  if (!hasEntitlement(plan, feature)) {
    const requiredPlan = getRequiredPlan(feature);
    const message = `Feature ${feature} requires plan ${requiredPlan}, but the team has ${plan}`;
    throw new ApiError({ code: 'planRequired', feature, requiredPlan }, message);
  }
}
