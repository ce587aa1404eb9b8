import { ORDER_STEPS, type Order, type OrderStatus } from '@patiowright/core';
import { createOrder, getOrder, payDeposit, progressOrder, signUpUser, type ApiUser } from '../../../dev/apiClient';
import { advanceOrder, cancelOrder, recordBalanceReceived, setShipDate } from '../../src/orders/staffOperations';
import { setUpTestServer } from '../support/setUpServer';

const STAFF_CHANGE = { note: null, staffEmail: 'staff@example.com' };
const CONFLICT_ERROR = { details: { code: 'orderStatusConflict' } };

const server = setUpTestServer();
let user: ApiUser;
let order: Order;

beforeAll(async () => {
  user = await signUpUser(server.baseUrl, { plan: 'pro' });
});

beforeEach(async () => {
  order = await createOrder(user);
});

const advanceOrderTo = (status: OrderStatus) => advanceOrder(server.context, order.id, { ...STAFF_CHANGE, status });

function recordBalance(): Promise<void> {
  const { manufacturerTotalCents, depositCents } = order.amounts;
  return recordBalanceReceived(server.context, order.id, manufacturerTotalCents - depositCents);
}

test('an order passes through every step to installed', async () => {
  await progressOrder(user, order.id, { status: 'installed' });

  const { events } = await getOrder(user, order.id);
  expect(events.map(event => event.status)).toEqual(ORDER_STEPS);
});

test("the buyer sees the note but not the staff member's address", async () => {
  await payDeposit(user, order.id);

  await advanceOrder(server.context, order.id, { ...STAFF_CHANGE, status: 'inProduction', note: 'Frames are welded.' });

  const { events } = await getOrder(user, order.id);
  expect(events.at(-1)).toEqual({ status: 'inProduction', note: 'Frames are welded.', at: expect.any(String) });
});

test.each([
  ['submitted', 'depositPaid'],
  ['submitted', 'inProduction'],
  ['depositPaid', 'shipped'],
  ['shipped', 'inProduction'],
] as const)('staff cannot move an order from %s to %s', async (status, targetStatus) => {
  await progressOrder(user, order.id, { status });

  await expect(advanceOrderTo(targetStatus)).rejects.toMatchObject(CONFLICT_ERROR);
});

test('of a concurrent advance and cancellation, exactly one succeeds', async () => {
  await payDeposit(user, order.id);

  const results = await Promise.allSettled([
    advanceOrderTo('inProduction'),
    cancelOrder(server.context, order.id, STAFF_CHANGE),
  ]);

  expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('an order in production cannot be cancelled', async () => {
  await progressOrder(user, order.id, { status: 'inProduction' });

  await expect(cancelOrder(server.context, order.id, STAFF_CHANGE)).rejects.toMatchObject(CONFLICT_ERROR);
});

test('the buyer sees the ship date as a calendar date', async () => {
  await setShipDate(server.context, order.id, '2027-02-05');

  expect(await getOrder(user, order.id)).toMatchObject({ estimatedShipDate: '2027-02-05' });
});

test('recording the balance settles the manufacturer total', async () => {
  await payDeposit(user, order.id);

  await recordBalance();

  const { amounts } = await getOrder(user, order.id);
  expect(amounts).toMatchObject({ paidCents: amounts.manufacturerTotalCents, balanceCents: 0 });
});

test('the balance cannot be recorded before the deposit', async () => {
  await expect(recordBalanceReceived(server.context, order.id, order.amounts.balanceCents)).rejects.toMatchObject(
    CONFLICT_ERROR,
  );
});
