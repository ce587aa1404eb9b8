import { createOrder, setOrderShipDate, signUpUser } from '../../../dev/apiClient';
import { registerDevice } from '../support/devices';
import { setUpTestServer } from '../support/setUpServer';

const MAX_RUN_COUNT = 20;

const server = setUpTestServer({ integrations: { pushSender: { sendPush: async () => 'rateLimited' } } });

/** Makes the queued jobs due, and returns the delay that each had in minutes. */
async function skipJobDelays(): Promise<number[]> {
  const { pool } = server.context;
  const { rows } = await pool.query<{ minutes: number }>(
    'select (extract(epoch from run_at - created_at) / 60)::int as minutes from graphile_worker.jobs',
  );
  await pool.query(
    'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())',
  );
  return rows.map(row => row.minutes);
}

test('a message that stays rate-limited is dropped after seven doubling delays', async () => {
  const user = await signUpUser(server.baseUrl, { plan: 'pro' });
  await registerDevice(user);
  await setOrderShipDate(user, (await createOrder(user)).id, '2027-02-05');

  const delaysMinutes: number[] = [];
  for (let runCount = 0; runCount < MAX_RUN_COUNT; runCount++) {
    await server.runJobs();
    delaysMinutes.push(...(await skipJobDelays()));
  }

  expect(delaysMinutes).toEqual([1, 2, 4, 8, 16, 32, 64]);
});
