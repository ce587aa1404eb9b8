import { createOrder, setOrderStatus, setPlan, signUpUser, startCheckout } from '../../../dev/apiClient';
import { startDeposit, startStripeServer, type Deposit } from '../support/depositFixture';
import { expectApiError, sendConcurrently } from '../support/responses';
import { setUpServer } from '../support/setUpServer';
import { completeSession } from '../support/stripeMock';

const stripeServer = setUpServer(startStripeServer);
let deposit: Deposit;

beforeEach(async () => {
  deposit = await startDeposit(stripeServer);
});

const requestCheckout = (user = deposit.user) => user.request('POST', `/v1/orders/${deposit.order.id}/checkout`);

test('the session charges the deposit in US dollars', () => {
  const priceData = { currency: 'usd', unit_amount: String(deposit.order.amounts.depositCents) };

  expect(deposit.session.mock.request.body).toMatchObject({
    mode: 'payment',
    line_items: [{ quantity: '1', price_data: priceData }],
    adaptive_pricing: { enabled: 'false' },
  });
});

test('the buyer is never charged more than the manufacturer total', async () => {
  const order = await createOrder(deposit.user, { settings: { markupPct: 40, depositPct: 100 } });

  await startCheckout(deposit.user, order.id);

  expect(stripeServer.stripe.listSessions(order.id)).toMatchObject([
    { amount_total: order.amounts.manufacturerTotalCents },
  ]);
});

test('checkouts that are opened at once share one session', async () => {
  const order = await createOrder(deposit.user);

  await sendConcurrently(5, () => startCheckout(deposit.user, order.id));

  expect(stripeServer.stripe.listSessions(order.id)).toHaveLength(1);
});

test('opening checkout again returns the open session', async () => {
  const response = await requestCheckout();

  expect(response.body).toEqual({ checkoutUrl: deposit.session.url });
});

test('an expired session is replaced under a new idempotency key', async () => {
  deposit.session.status = 'expired';

  await requestCheckout();

  const keys = stripeServer.stripe.listSessions(deposit.order.id).map(session => session.mock.request.idempotencyKey);
  expect(new Set(keys).size).toBe(2);
});

test('checkout is refused after a payment whose webhook has not arrived', async () => {
  completeSession(deposit.session);

  expectApiError(await requestCheckout(), 409, { code: 'depositNotDue' });
  expect(await deposit.reloadOrder()).toMatchObject({ status: 'depositPaid' });
});

test('checkout is refused while a bank debit is processing', async () => {
  await deposit.payByDebit();

  expectApiError(await requestCheckout(), 409, { code: 'depositNotDue' });
});

test('a failed debit allows a new attempt', async () => {
  completeSession(deposit.session, 'requires_payment_method');
  await deposit.deliverEvent('checkout.session.async_payment_failed');

  await requestCheckout();

  expect(stripeServer.stripe.listSessions(deposit.order.id)).toMatchObject([
    { status: 'complete' },
    { status: 'open' },
  ]);
});

test('checkout is refused for a cancelled order', async () => {
  await setOrderStatus(deposit.user, deposit.order.id, { status: 'cancelled' });

  expectApiError(await requestCheckout(), 409, { code: 'depositNotDue' });
});

test('checkout reports an outage of Stripe as serviceUnavailable', async () => {
  deposit.session.mock.isUnavailable = true;

  expectApiError(await requestCheckout(), 503, { code: 'serviceUnavailable' });
});

test('a team that has left Pro can still pay', async () => {
  await setPlan(deposit.user, 'free');

  expect((await requestCheckout()).status).toBe(200);
});

test('another team cannot open the checkout', async () => {
  const otherUser = await signUpUser(stripeServer.server.baseUrl, { plan: 'pro' });

  expectApiError(await requestCheckout(otherUser), 404, { code: 'notFound' });
});
