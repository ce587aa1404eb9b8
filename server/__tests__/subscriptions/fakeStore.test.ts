import { addHours } from 'date-fns/addHours';
import { setPlan, signUpUser, submitFakePurchase } from '../../../dev/apiClient';
import { createFakeSubscriptionStore } from '../../../dev/server/fakes/fakeSubscriptionStore';
import { enqueueSubscriptionSyncs } from '../../src/subscriptions/scheduledSync';
import { getTeamPlan } from '../../src/subscriptions/subscriptions';
import { getPlan } from '../support/billing';
import { setUpTestServer } from '../support/setUpServer';

const server = setUpTestServer();

test.each(['free', 'pro'] as const)('setPlan lowers Pro+ to %s', async plan => {
  const user = await signUpUser(server.baseUrl, { plan: 'proPlus' });

  await setPlan(user, plan);

  expect(await getPlan(user)).toBe(plan);
});

test('setPlan grants a plan after the clock has passed the earlier plan and access token', async () => {
  const user = await signUpUser(server.baseUrl, { plan: 'pro' });
  server.clock.advanceTime({ years: 2 });

  await setPlan(user, 'proPlus');

  expect(await getTeamPlan(server.context, user.team.id)).toMatchObject({ plan: 'proPlus' });
});

test('a plan survives a restart of the fake store and the daily job', async () => {
  const user = await signUpUser(server.baseUrl);
  await submitFakePurchase(user, 'pro', { expiresAt: addHours(server.clock.getCurrentTime(), 1).toISOString() });
  server.context.integrations.appStore = createFakeSubscriptionStore(server.clock, server.fakes.appStore.listingUrl);

  await enqueueSubscriptionSyncs(server.context);
  await server.runJobs();

  expect(await getPlan(user)).toBe('pro');
});
