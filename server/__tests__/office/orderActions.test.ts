import { formatMoney, MAX_NOTES_LENGTH } from '@patiowright/core';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { STAFF_TEST_EMAIL } from '../../../dev/server/seed/testLogins';
import { startDeposit, startStripeServer, type Deposit } from '../support/depositFixture';
import { getPageText, openOfficeOrder, type OfficeOrder } from '../support/office';
import type { PageResponse } from '../support/pageClient';
import { setUpServer } from '../support/setUpServer';
import { completeSession } from '../support/stripeMock';

const CHANGED_NOTICE = 'This order had already changed';
const SHIP_DATE = format(addDays(new Date(), 30), 'yyyy-MM-dd');

const stripeServer = setUpServer(startStripeServer);
let deposit: Deposit;
let office: OfficeOrder;

beforeEach(async () => {
  deposit = await startDeposit(stripeServer);
  office = await openOfficeOrder(stripeServer.server, deposit.order.id);
});

function submitBalance(): Promise<PageResponse> {
  const { manufacturerTotalCents, depositCents } = deposit.order.amounts;
  return office.submitAction('balance', { balanceCents: String(manufacturerTotalCents - depositCents) });
}

test.each(['depositPaid', 'inProduction'])('an unpaid order cannot be advanced to %s', async status => {
  await office.submitAction('advance', { status });

  expect((await deposit.reloadOrder()).status).toBe('submitted');
});

test('the buyer sees the ship date', async () => {
  await office.submitAction('ship-date', { shipDate: SHIP_DATE });

  expect((await deposit.reloadOrder()).estimatedShipDate).toBe(SHIP_DATE);
});

test('a blank ship date clears it', async () => {
  await office.submitAction('ship-date', { shipDate: SHIP_DATE });

  await office.submitAction('ship-date', { shipDate: '' });

  expect((await deposit.reloadOrder()).estimatedShipDate).toBeNull();
});

test.each([
  ['2027-02-30', 'Enter a month, day and year.'],
  ['0027-02-05', 'Choose today or a later date.'],
  ['2207-02-05', 'Choose a date within 2 years.'],
])('the ship date %s is refused at the field', async (shipDate, expectedMessage) => {
  const page = await office.submitAction('ship-date', { shipDate });

  expect(page).toMatchObject({ status: 422, html: expect.stringContaining(expectedMessage) });
});

test('a notice shows once', async () => {
  await office.submitAction('ship-date', { shipDate: SHIP_DATE });

  expect(await office.readPage()).toContain('Ship date saved');
  expect(await office.readPage()).not.toContain('Ship date saved');
});

test('a debit that clears after the cancellation counts as paid and refunded', async () => {
  const amount = formatMoney(deposit.order.amounts.depositCents);
  await deposit.payByDebit();
  await office.submitAction('cancel');
  completeSession(deposit.session);

  await deposit.deliverEvent('checkout.session.async_payment_succeeded');

  expect(await office.readPage()).toContain(`Paid ${amount} Refunded ${amount} Left to refund $0.00`);
});

describe('with a paid deposit', () => {
  beforeEach(() => deposit.payByCard());

  test('the confirmation page does not advance the order', async () => {
    expect(await office.readPage('/advance?status=inProduction')).toContain('Start production?');
    expect((await deposit.reloadOrder()).status).toBe('depositPaid');
  });

  test('the buyer sees the new status and its note', async () => {
    const change = { status: 'inProduction', note: 'The frames are welded.' };

    await office.submitAction('advance', change);

    expect((await deposit.reloadOrder()).events.at(-1)).toMatchObject(change);
  });

  test('the timeline names who advanced the order', async () => {
    await office.submitAction('advance', { status: 'inProduction' });

    expect(await office.readPage()).toContain(`By ${STAFF_TEST_EMAIL}`);
  });

  test('a double submit advances the order once', async () => {
    const fields = { status: 'inProduction' };

    await Promise.all([office.submitAction('advance', fields), office.submitAction('advance', fields)]);

    const { events } = await deposit.reloadOrder();
    expect(events.map(event => event.status)).toEqual(['submitted', 'depositPaid', 'inProduction']);
  });

  test.each(['advance', 'cancel'])('a stale %s form changes nothing and says so', async action => {
    await office.submitAction('advance', { status: 'inProduction' });

    await office.submitAction(action, { status: 'inProduction' });

    expect(await office.readPage()).toContain(CHANGED_NOTICE);
    expect((await deposit.reloadOrder()).status).toBe('inProduction');
  });

  test('a stale link does not offer the step after its own', async () => {
    await office.submitAction('advance', { status: 'inProduction' });

    await office.readPage('/advance?status=inProduction');

    expect(await office.readPage()).toContain(CHANGED_NOTICE);
  });

  test.each(['advance', 'cancel'])('the %s form keeps a note that is too long', async action => {
    const note = 'a'.repeat(MAX_NOTES_LENGTH + 1);

    const page = await office.submitAction(action, { status: 'inProduction', note });

    expect(getPageText(page)).toContain(`${note} Use 5,000 characters or fewer.`);
  });

  test('shipping with an open balance comes with a warning', async () => {
    await office.submitAction('advance', { status: 'inProduction' });

    expect(await office.readPage('/advance?status=shipped')).toContain('balance hasn’t been recorded yet');
  });

  test('recording the balance twice pays the order once', async () => {
    await submitBalance();
    await submitBalance();

    const { amounts } = await deposit.reloadOrder();
    expect(amounts).toMatchObject({ paidCents: amounts.manufacturerTotalCents, balanceCents: 0 });
  });

  test('an order with a recorded balance is labeled as paid in full', async () => {
    await submitBalance();

    expect(await office.readPage()).toContain('Payment Paid in full');
  });

  test('a balance that a refund has changed since its confirmation page is not recorded', async () => {
    await deposit.updateCharge('charge.refunded', { amount_refunded: 10_000 });

    await submitBalance();

    expect((await deposit.reloadOrder()).amounts.paidCents).toBe(deposit.order.amounts.depositCents - 10_000);
  });

  test('the confirmation of a cancellation promises no refund after one has failed', async () => {
    await deposit.updateCharge('refund.failed', { refunds: { data: [{ status: 'failed' }] } });

    expect(await office.readPage('/cancel')).toContain('isn’t refunded automatically');
  });

  test('the confirmation of a cancellation names the refund', async () => {
    const refund = formatMoney(deposit.order.amounts.depositCents);

    expect(await office.readPage('/cancel')).toContain(`The ${refund} deposit is refunded`);
  });

  test('cancelling refunds the deposit', async () => {
    await office.submitAction('cancel');
    await stripeServer.server.runJobs();

    expect(await deposit.reloadOrder()).toMatchObject({ status: 'cancelled', depositState: 'refunded' });
  });

  test('a cancelled order shows its refund in place of a balance', async () => {
    const amount = formatMoney(deposit.order.amounts.depositCents);

    await office.submitAction('cancel');
    await stripeServer.server.runJobs();

    expect(await office.readPage()).toContain(`Paid ${amount} Refunded ${amount} Left to refund $0.00`);
  });

  test('a refund that is on its way is not left to refund', async () => {
    const amount = formatMoney(deposit.order.amounts.depositCents);

    await office.submitAction('cancel');

    expect(await office.readPage()).toContain(`On its way ${amount} Left to refund $0.00`);
  });

  test('a disputed deposit is not left to refund', async () => {
    const amount = formatMoney(deposit.order.amounts.depositCents);
    await deposit.updateCharge('charge.dispute.created', { disputed: true });

    await office.submitAction('cancel');

    expect(await office.readPage()).toContain(`In dispute ${amount} Left to refund $0.00`);
  });

  test('a dispute links to the payment in Stripe', async () => {
    await deposit.updateCharge('charge.dispute.created', { disputed: true });

    const { html } = await office.browser.openPage(`/office/orders/${deposit.order.id}`);
    expect(html).toContain(`href="https://dashboard.stripe.com/payments/${deposit.session.payment_intent.id}"`);
  });

  test('a disputed deposit is not labeled as paid', async () => {
    await deposit.updateCharge('charge.dispute.created', { disputed: true });

    expect(await office.readPage()).toContain('Payment Disputed');
  });

  test("a refund from Stripe's dashboard is flagged", async () => {
    await deposit.updateCharge('charge.refunded', { amount_refunded: 10_000 });

    expect(await office.readPage()).toContain('$100.00 went back to the buyer through Stripe');
  });

  test('a failed refund is flagged in the order list', async () => {
    await office.submitAction('cancel');
    await stripeServer.server.runJobs();

    await deposit.updateCharge('refund.failed', {
      refunded: false,
      amount_refunded: 0,
      refunds: { data: [{ status: 'failed' }] },
    });

    expect((await office.browser.openPage('/office/orders')).html).toContain('Refund failed');
  });
});
