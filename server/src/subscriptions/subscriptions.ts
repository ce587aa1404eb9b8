import {
  getRequiredPlan,
  hasEntitlement,
  SUBSCRIPTION_PLANS,
  type Feature,
  type SubscriptionPlan,
} from '@patiowright/core';
import { and, desc, eq, gt } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import { subscriptions } from './schema';

type TeamPlan = { plan: SubscriptionPlan; expiresAt: Date | null; isRenewing: boolean };

const FREE_PLAN: TeamPlan = { plan: 'free', expiresAt: null, isRenewing: false };

function selectHigherPlan(first: TeamPlan, second: TeamPlan): TeamPlan {
  return SUBSCRIPTION_PLANS.indexOf(second.plan) > SUBSCRIPTION_PLANS.indexOf(first.plan) ? second : first;
}

/** The highest plan among the team's unexpired subscriptions. It is derived on read, so an expiry needs no job. */
export async function getTeamPlan({ database, clock }: ServerContext, teamId: string): Promise<TeamPlan> {
  const activePlans = await database
    .select({ plan: subscriptions.plan, expiresAt: subscriptions.expiresAt, isRenewing: subscriptions.isRenewing })
    .from(subscriptions)
    .where(and(eq(subscriptions.teamId, teamId), gt(subscriptions.expiresAt, clock.getCurrentTime())))
    .orderBy(desc(subscriptions.expiresAt));
  return activePlans.reduce(selectHigherPlan, FREE_PLAN);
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
