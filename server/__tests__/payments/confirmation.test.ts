import { getUnixTime } from 'date-fns/getUnixTime';
import { randomUUID } from 'node:crypto';
import { reconcileUnsettledPayments } from '../../src/payments/paymentJobs';
import { startDeposit, startStripeServer, type Deposit } from '../support/depositFixture';
import { registerDevice } from '../support/devices';
import { sendConcurrently } from '../support/responses';
import { setUpServer } from '../support/setUpServer';
import { completeSession } from '../support/stripeMock';

const COMPLETED = 'checkout.session.completed';

const stripeServer = setUpServer(startStripeServer);
let deposit: Deposit;

beforeEach(async () => {
  deposit = await startDeposit(stripeServer);
});

test('a confirmed card payment sets depositPaid and reduces the balance', async () => {
  const { depositCents, manufacturerTotalCents } = deposit.order.amounts;

  await deposit.payByCard();

  expect(await deposit.reloadOrder()).toMatchObject({
    status: 'depositPaid',
    depositState: 'paid',
    amounts: { paidCents: depositCents, balanceCents: manufacturerTotalCents - depositCents },
  });
});

test.each([
  { title: 'the same event', id: randomUUID() },
  { title: 'different events', id: undefined },
])('a confirmation that arrives twice as $title gives one order event and one push', async ({ id }) => {
  const token = await registerDevice(deposit.user);
  completeSession(deposit.session);

  await sendConcurrently(2, () => deposit.deliverEvent(COMPLETED, { id }));

  expect((await deposit.reloadOrder()).events).toMatchObject([{ status: 'submitted' }, { status: 'depositPaid' }]);
  expect(stripeServer.server.fakes.pushSender.drainMessages(token)).toHaveLength(1);
  expect(deposit.session.payment_intent.latest_charge.refunded).toBe(false);
});

test("the event's own claim of payment is not trusted", async () => {
  await deposit.deliverEvent(COMPLETED, { object: { id: deposit.session.id, payment_status: 'paid' } });

  expect(await deposit.reloadOrder()).toMatchObject({ status: 'submitted', depositState: 'unpaid' });
});

test('a bank debit is processing until it settles', async () => {
  await deposit.payByDebit();

  expect(await deposit.reloadOrder()).toMatchObject({ status: 'submitted', depositState: 'processing' });
});

test('a settled debit stays paid when its events arrive in reverse', async () => {
  completeSession(deposit.session);

  await deposit.deliverEvent('checkout.session.async_payment_succeeded');
  await deposit.deliverEvent(COMPLETED, { object: { id: deposit.session.id, payment_status: 'unpaid' } });

  expect(await deposit.reloadOrder()).toMatchObject({ status: 'depositPaid', depositState: 'paid' });
});

test('a failed debit leaves the order submitted', async () => {
  await deposit.payByDebit();
  completeSession(deposit.session, 'requires_payment_method');

  await deposit.deliverEvent('checkout.session.async_payment_failed');

  expect(await deposit.reloadOrder()).toMatchObject({ status: 'submitted', depositState: 'failed' });
});

test.each([{ amount_total: 100 }, { currency: 'eur' }])(
  'a payment with %j is refunded, not accepted',
  async changes => {
    Object.assign(deposit.session, changes);

    await deposit.payByCard();

    expect(await deposit.reloadOrder()).toMatchObject({ status: 'submitted', depositState: 'refunded' });
  },
);

test('the scheduled job confirms a payment whose webhook was lost', async () => {
  completeSession(deposit.session);

  await reconcileUnsettledPayments(stripeServer.server.context);
  await stripeServer.server.runJobs();

  expect(await deposit.reloadOrder()).toMatchObject({ status: 'depositPaid' });
});

test('a confirmation is retried after Stripe was unavailable', async () => {
  deposit.session.mock.isUnavailable = true;
  await deposit.payByCard();
  deposit.session.mock.isUnavailable = false;

  await stripeServer.server.runJobs();

  expect(await deposit.reloadOrder()).toMatchObject({ status: 'depositPaid' });
});

test.each([
  { title: 'another secret', signing: { secret: 'whsec_other' } },
  { title: 'an outdated timestamp', signing: { timestamp: getUnixTime(new Date()) - 301 } },
])('an event signed with $title is rejected', async ({ signing }) => {
  const { stripe, server } = stripeServer;

  const status = await stripe.sendEvent(server.baseUrl, { type: COMPLETED, object: deposit.session }, signing);

  expect(status).toBe(400);
});

test.each([
  { type: 'customer.created', object: { id: 'cus_1' } },
  { type: COMPLETED, object: { id: 'cs_of_another_system' } },
])('the unrelated event $type is acknowledged', async event => {
  expect(await stripeServer.stripe.sendEvent(stripeServer.server.baseUrl, event)).toBe(200);
});
