import { formatMoney } from '@patiowright/core';
import { startDeposit, startStripeServer, type Deposit } from '../support/depositFixture';
import { openOfficeOrder, type OfficeOrder } from '../support/office';
import { setUpServer } from '../support/setUpServer';

const FAILED_REFUND = { refunds: { data: [{ status: 'failed' }] } };

const stripeServer = setUpServer(startStripeServer);
let deposit: Deposit;
let office: OfficeOrder;
let depositCents: number;
let balanceCents: number;

beforeEach(async () => {
  deposit = await startDeposit(stripeServer);
  await deposit.payByCard();
  office = await openOfficeOrder(stripeServer.server, deposit.order.id);
  ({ depositCents, balanceCents } = (await deposit.reloadOrder()).amounts);
});

async function cancelOrder(): Promise<void> {
  await office.submitAction('cancel');
  await stripeServer.server.runJobs();
}

async function recordBalance(): Promise<void> {
  await office.submitAction('balance', { balanceCents: String(balanceCents) });
}

async function recordRefund(refundCents: number): Promise<void> {
  await office.submitAction('refund', { refundCents: String(refundCents) });
}

test('an order that Stripe has refunded has no refund to record', async () => {
  await cancelOrder();

  expect(await office.readPage()).not.toContain('Record refund');
});

test("a failed refund from Stripe's dashboard does not ask for the whole deposit of an active order", async () => {
  await deposit.updateCharge('refund.failed', FAILED_REFUND);

  expect(await office.readPage()).toContain('A refund made in Stripe didn’t reach the buyer');
});

test('a failed refund is due less what Stripe has already refunded', async () => {
  await deposit.updateCharge('refund.failed', { ...FAILED_REFUND, amount_refunded: 10_000 });

  await cancelOrder();

  expect(await office.readPage('/refund')).toContain(`you’ve returned ${formatMoney(depositCents - 10_000)}`);
});

describe('after a failed refund of a cancelled order', () => {
  beforeEach(async () => {
    deposit.session.mock.refundErrorStatus = 400;
    await cancelOrder();
    deposit.session.mock.refundErrorStatus = 0;
  });

  test('the order offers to record the refund', async () => {
    expect(await office.readPage()).toContain('Record refund');
  });

  test('the buyer sees a recorded refund', async () => {
    await recordRefund(depositCents);

    expect(await deposit.reloadOrder()).toMatchObject({ depositState: 'refunded', amounts: { paidCents: 0 } });
  });

  test('recording the refund removes its notice', async () => {
    await recordRefund(depositCents);

    expect(await office.readPage()).not.toContain('Refund failed');
  });

  test("a refund from Stripe's dashboard after a recorded one is flagged", async () => {
    await recordRefund(depositCents);

    await deposit.updateCharge('charge.refunded', { amount_refunded: 10_000 });

    expect(await office.readPage()).toContain('Refunded twice. $100.00');
  });

  test('a disputed deposit cannot be recorded as refunded', async () => {
    await deposit.updateCharge('charge.dispute.created', { disputed: true });

    await recordRefund(depositCents);

    expect((await deposit.reloadOrder()).amounts.paidCents).toBe(depositCents);
  });
});

describe('after cancelling an order that was paid in full', () => {
  beforeEach(async () => {
    await recordBalance();
    await cancelOrder();
  });

  test('the balance is flagged for a manual refund', async () => {
    expect(await office.readPage()).toContain('Manual refund.');
  });

  test('recording the refund leaves nothing to refund', async () => {
    const total = formatMoney(depositCents + balanceCents);

    await recordRefund(balanceCents);

    expect(await office.readPage()).toContain(`Paid ${total} Refunded ${total} Left to refund $0.00`);
  });

  test('recording the refund removes its notice', async () => {
    await recordRefund(balanceCents);

    expect(await office.readPage()).not.toContain('Manual refund.');
  });

  test('the buyer sees the refunded balance', async () => {
    await recordRefund(balanceCents);

    expect((await deposit.reloadOrder()).balanceRefund).toEqual({ amountCents: balanceCents, isRefunded: true });
  });

  test('a repeated confirmation is refused', async () => {
    await recordRefund(balanceCents);

    await recordRefund(balanceCents);

    expect(await office.readPage()).toContain('This order had already changed');
  });

  test('an amount that a failed refund has changed since its confirmation page is not recorded', async () => {
    await deposit.updateCharge('refund.failed', { ...FAILED_REFUND, refunded: false, amount_refunded: 0 });

    await recordRefund(balanceCents);

    expect(await office.readPage()).toContain(`Left to refund ${formatMoney(depositCents + balanceCents)}`);
  });
});
