import type { Me, PaidPlan } from '@patiowright/core';
import { addDays } from 'date-fns/addDays';
import { randomUUID } from 'node:crypto';
import { signUpUser } from '../../../dev/apiClient';
import { subscriptions } from '../../src/subscriptions/schema';
import { getTeamPlan, requireEntitlement } from '../../src/subscriptions/subscriptions';
import { setUpTestServer } from '../support/setUpServer';

const server = setUpTestServer();

async function insertSubscription(teamId: string, plan: PaidPlan, durationDays: number): Promise<Date> {
  const expiresAt = addDays(server.clock.getCurrentTime(), durationDays);
  await server.context.database
    .insert(subscriptions)
    .values({ teamId, store: 'googlePlay', purchaseId: randomUUID(), plan, expiresAt, isRenewing: true });
  return expiresAt;
}

test('a team has the highest plan among its subscriptions, with that renewal date', async () => {
  const user = await signUpUser(server.baseUrl);
  await insertSubscription(user.team.id, 'pro', 30);
  const expiresAt = await insertSubscription(user.team.id, 'proPlus', 10);

  const { team } = await user.requestJson<Me>('GET', '/v1/me');

  expect(team).toMatchObject({ plan: 'proPlus', planRenewsAt: expiresAt.toISOString() });
});

test('a team returns to Free when its subscription expires', async () => {
  const { team } = await signUpUser(server.baseUrl);
  await insertSubscription(team.id, 'pro', 30);

  server.clock.advanceTime({ days: 31 });

  expect(await getTeamPlan(server.context, team.id)).toMatchObject({ plan: 'free' });
});

test('requireEntitlement names the plan that a feature needs', async () => {
  const { team } = await signUpUser(server.baseUrl, { plan: 'pro' });

  await expect(requireEntitlement(server.context, team.id, 'ask')).rejects.toMatchObject({
    status: 402,
    details: { code: 'planRequired', feature: 'ask', requiredPlan: 'proPlus' },
  });
});

test('requireEntitlement accepts a higher plan', async () => {
  const { team } = await signUpUser(server.baseUrl, { plan: 'proPlus' });

  await expect(requireEntitlement(server.context, team.id, 'orders')).resolves.toBeUndefined();
});
