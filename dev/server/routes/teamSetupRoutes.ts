import { SUBSCRIPTION_PLANS, type SubscriptionPlan } from '@patiowright/core';
import { addYears } from 'date-fns/addYears';
import { eq } from 'drizzle-orm';
import type { Router } from 'express';
import { z } from 'zod';
import type { ServerContext } from '../../../server/src/context';
import { subscriptions } from '../../../server/src/subscriptions/schema';

const teamParamsSchema = z.object({ teamId: z.uuid() });
const planRequestSchema = z.object({ plan: z.enum(SUBSCRIPTION_PLANS) });

async function setTeamPlan({ database, clock }: ServerContext, teamId: string, plan: SubscriptionPlan): Promise<void> {
  await database.delete(subscriptions).where(eq(subscriptions.teamId, teamId));
  if (plan !== 'free') {
    const expiresAt = addYears(clock.getCurrentTime(), 1);
    await database
      .insert(subscriptions)
      .values({ teamId, store: 'appStore', purchaseId: crypto.randomUUID(), plan, expiresAt, isRenewing: true });
  }
}

/** Lets tests and the seed give a team a plan without a purchase. */
export function registerTeamSetupRoutes(router: Router, context: ServerContext): void {
  router.put('/teams/:teamId/plan', async (request, response) => {
    const { teamId } = teamParamsSchema.parse(request.params);
    await setTeamPlan(context, teamId, planRequestSchema.parse(request.body).plan);
    response.sendStatus(204);
  });
}
