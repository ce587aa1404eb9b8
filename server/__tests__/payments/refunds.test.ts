import { setOrderStatus } from '../../../dev/apiClient';
import { getOrderRecord } from '../../src/orders/orderRecords';
import { reconcileUnsettledPayments } from '../../src/payments/paymentJobs';
import { startDeposit, startStripeServer, type Deposit } from '../support/depositFixture';
import { setUpServer } from '../support/setUpServer';
import { completeSession } from '../support/stripeMock';

const REFUNDED_ORDER = { status: 'cancelled', depositState: 'refunded', amounts: { paidCents: 0, balanceCents: 0 } };

const stripeServer = setUpServer(startStripeServer);
let deposit: Deposit;

beforeEach(async () => {
  deposit = await startDeposit(stripeServer);
});

const getCharge = () => deposit.session.payment_intent.latest_charge;

async function cancelOrder(): Promise<void> {
  await setOrderStatus(deposit.user, deposit.order.id, { status: 'cancelled' });
  await stripeServer.server.runJobs();
}

async function cancelOrderDuringRefundError(status: number): Promise<void> {
  deposit.session.mock.refundErrorStatus = status;
  await cancelOrder();
  deposit.session.mock.refundErrorStatus = 0;
}

test('cancelling expires the open session', async () => {
  await cancelOrder();

  expect(deposit.session.status).toBe('expired');
});

test('cancelling refunds a paid deposit', async () => {
  await deposit.payByCard();

  await cancelOrder();

  expect(await deposit.reloadOrder()).toMatchObject(REFUNDED_ORDER);
});

test('the refund shows as pending before its job has run', async () => {
  await deposit.payByCard();

  await setOrderStatus(deposit.user, deposit.order.id, { status: 'cancelled' });

  expect(await deposit.reloadOrder()).toMatchObject({ depositState: 'refundPending' });
});

test('a payment is refunded once, under a key of its payment intent', async () => {
  await deposit.payByCard();
  await cancelOrder();

  await deposit.updateCharge('charge.refunded', { refunded: true });

  expect(getCharge().refunds.data).toMatchObject([{ idempotencyKey: `refund-${deposit.session.payment_intent.id}` }]);
});

test('a payment that wins the race against the expiry is refunded', async () => {
  deposit.session.mock.isPaidDuringExpiry = true;

  await cancelOrder();
  await stripeServer.server.runJobs();

  expect(await deposit.reloadOrder()).toMatchObject(REFUNDED_ORDER);
});

test('a debit that settles after the cancellation is refunded', async () => {
  await deposit.payByDebit();
  await cancelOrder();
  completeSession(deposit.session);

  await deposit.deliverEvent('checkout.session.async_payment_succeeded');

  expect(await deposit.reloadOrder()).toMatchObject(REFUNDED_ORDER);
});

test('a failed refund is reported and not repeated', async () => {
  await deposit.payByCard();
  await cancelOrder();
  getCharge().refunds.data[0].status = 'failed';

  await deposit.updateCharge('refund.failed', { refunded: false, amount_refunded: 0 });

  expect(await deposit.reloadOrder()).toMatchObject({ depositState: 'refundFailed' });
  expect(getCharge().refunds.data).toHaveLength(1);
});

test.each([400, 402])('a refund that Stripe rejects with %i is reported as failed', async status => {
  await deposit.payByCard();
  deposit.session.mock.refundErrorStatus = status;

  await cancelOrder();

  expect(await deposit.reloadOrder()).toMatchObject({ depositState: 'refundFailed' });
});

test('a rejected refund is not repeated, because staff return the money by hand', async () => {
  await deposit.payByCard();
  await cancelOrderDuringRefundError(400);

  await deposit.deliverEvent('checkout.session.completed');

  expect(await deposit.reloadOrder()).toMatchObject({ depositState: 'refundFailed' });
  expect(getCharge().refunds.data).toEqual([]);
});

test("a rejected refund is not repeated after a partial refund from Stripe's dashboard", async () => {
  await deposit.payByCard();
  await cancelOrderDuringRefundError(400);

  await deposit.updateCharge('refund.updated', { refunds: { data: [{ status: 'pending' }] } });
  await deposit.updateCharge('refund.updated', { refunds: { data: [{ status: 'succeeded' }] }, amount_refunded: 100 });

  expect(getCharge().amount_refunded).toBe(100);
});

test.each([401, 429, 500])('a refund that Stripe answers with %i is retried', async status => {
  await deposit.payByCard();
  await cancelOrderDuringRefundError(status);

  await stripeServer.server.runJobs();

  expect(await deposit.reloadOrder()).toMatchObject(REFUNDED_ORDER);
});

test("a partial refund from Stripe's dashboard reduces the amount paid", async () => {
  await deposit.payByCard();

  await deposit.updateCharge('charge.refunded', { amount_refunded: 10_000 });

  expect((await deposit.reloadOrder()).amounts.paidCents).toBe(deposit.order.amounts.depositCents - 10_000);
});

test('a dispute is recorded for the staff', async () => {
  await deposit.payByCard();

  await deposit.updateCharge('charge.dispute.created', { disputed: true });

  const { payments } = await getOrderRecord(stripeServer.server.context, deposit.order.id);
  expect(payments).toMatchObject([{ isDisputed: true }]);
});

test('a disputed deposit is not also refunded', async () => {
  await deposit.payByCard();
  getCharge().disputed = true;

  await cancelOrder();

  expect(getCharge().refunds.data).toEqual([]);
});

test.each([
  ['won', 1],
  ['warning_closed', 1],
  ['lost', 0],
])('a dispute of a cancelled order that closes as %s leads to %i refunds', async (status, expectedRefundCount) => {
  await deposit.payByCard();
  getCharge().disputed = true;
  await cancelOrder();
  deposit.session.mock.disputeStatus = status;

  await deposit.updateCharge('charge.dispute.closed', { disputed: true });

  expect(getCharge().refunds.data).toHaveLength(expectedRefundCount);
});

test('a won dispute whose webhook never arrives is refunded by the hourly job', async () => {
  await deposit.payByCard();
  getCharge().disputed = true;
  await cancelOrder();
  deposit.session.mock.disputeStatus = 'won';

  await reconcileUnsettledPayments(stripeServer.server.context);
  await stripeServer.server.runJobs();

  expect(await deposit.reloadOrder()).toMatchObject(REFUNDED_ORDER);
});

test("a refund from Stripe's dashboard that succeeded on its second attempt does not block a later one", async () => {
  await deposit.payByCard();
  await deposit.updateCharge('refund.failed', { refunds: { data: [{ status: 'failed' }] } });
  await deposit.updateCharge('charge.refunded', { refunds: { data: [{ status: 'succeeded' }] }, amount_refunded: 100 });

  await cancelOrder();

  expect(await deposit.reloadOrder()).toMatchObject(REFUNDED_ORDER);
});

test('the deposit of a lost dispute no longer counts as paid', async () => {
  await deposit.payByCard();
  deposit.session.mock.disputeStatus = 'lost';

  await deposit.updateCharge('charge.dispute.closed', { disputed: true });

  expect(await deposit.reloadOrder()).toMatchObject({ depositState: 'refunded', amounts: { paidCents: 0 } });
});
