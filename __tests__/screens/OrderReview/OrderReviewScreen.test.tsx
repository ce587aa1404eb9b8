import type { OrderSummary, Page } from '@patiowright/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { createClient, createDesign, createQuote, submitOrder, type ApiUser } from '../../../dev/apiClient';
import { ALL_FIELDS_SPEC } from '../../../dev/sampleDesigns';
import { fillField, pressButton } from '../../support/interactions';
import { buildErrorResponse, failRequests, interceptNextRequest, restoreNetwork } from '../../support/network';
import { createUserWithOrder, fillShippingAddress, findOrderScreen, openOrderReview } from '../../support/orders';
import { setAirplaneMode } from '../../support/phone';
import { launchQuote, renderQuote } from '../../support/quote';
import { createUser } from '../../support/server';

async function renderReview(options?: Parameters<typeof renderQuote>[0]) {
  const result = await renderQuote(options);
  await openOrderReview();
  return result;
}

async function listOrders(user: ApiUser) {
  return (await user.requestJson<Page<OrderSummary>>('GET', '/v1/orders')).items;
}

const findSuccess = () => screen.findByRole('heading', { name: /^Order \d+ is in$/ });

test("the shipping address starts as the client's", async () => {
  const user = await createUser({ plan: 'pro' });
  const client = await createClient(user, { name: 'Lakeview residence', siteAddress: '1820 Lakeview Terrace' });
  const design = await createDesign(user, { clientId: client.id });
  await launchQuote(user, design.name);

  await openOrderReview();

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lakeview residence');
  expect(screen.getByLabelText('Address')).toHaveDisplayValue('1820 Lakeview Terrace');
});

test('the review shows the manufacturer total and the deposit', async () => {
  await renderReview({ settings: { markupPct: 10, depositPct: 50 } });

  expect(screen.getByLabelText('Manufacturer total, $5,080.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Deposit due $2,794.00')).toBeOnTheScreen();
});

test('a deposit above the manufacturer total is capped, with the reason', async () => {
  await renderReview({ settings: { markupPct: 10, depositPct: 100 } });

  expect(screen.getByLabelText('Deposit due $5,080.00')).toBeOnTheScreen();
  expect(screen.getByText(/you pay only their total/)).toBeOnTheScreen();
});

test('the review says when delivery is not included', async () => {
  await renderReview();

  expect(screen.getByRole('alert', { name: /Delivery isn’t included/ })).toBeOnTheScreen();
});

test('delivery can be added to the order after its address is typed', async () => {
  const { user } = await renderReview();
  await fillShippingAddress();

  await pressButton('Add');
  await screen.findByLabelText('Manufacturer total, $5,730.00');
  await pressButton('Submit order');

  await findSuccess();
  expect(await listOrders(user)).toMatchObject([{ totalCents: 573_000 }]);
});

test('adding delivery after a price change leads to a new quote', async () => {
  const { phone } = await renderReview();
  interceptNextRequest(phone, '/v1/quotes', async () =>
    buildErrorResponse(409, { code: 'priceChanged', totalCents: 1 }),
  );
  await pressButton('Add');

  await pressButton('New quote');

  expect(await screen.findByRole('button', { name: 'Generate PDF' })).toBeOnTheScreen();
});

test('the review shows the open warnings', async () => {
  await renderReview({ design: { spec: ALL_FIELDS_SPEC } });

  await pressButton('Review');

  expect(screen.getAllByRole('alert')).toHaveLength(3);
});

test("the open warnings lead to the Designer's checks", async () => {
  await renderReview({ design: { spec: ALL_FIELDS_SPEC } });
  await pressButton('Review');

  await pressButton('Fix in the design');

  expect(await screen.findByRole('heading', { name: 'Design checks' })).toBeOnTheScreen();
});

test('the review warns of an active order after its request has been retried', async () => {
  const { user, order } = await createUserWithOrder({ settings: { taxPct: 5 } });
  const phone = await launchQuote(user, order.designName);
  failRequests(phone, '/v1/orders');
  await pressButton('Submit order');
  await screen.findByRole('button', { name: 'Retry' });
  restoreNetwork(phone);

  await pressButton('Retry');

  expect(await screen.findByText(/This design already has order/)).toBeOnTheScreen();
});

test('a quote that has an order shows no shipping form', async () => {
  const { user, order } = await createUserWithOrder();
  await launchQuote(user, order.designName);

  await pressButton('Submit order');

  await screen.findByRole('heading', { name: 'Already ordered' });
  expect(screen.queryByLabelText('Address')).not.toBeOnTheScreen();
});

test('the review warns of an active order of the same design', async () => {
  const { user, order } = await createUserWithOrder({ settings: { taxPct: 5 } });
  await launchQuote(user, order.designName);

  await openOrderReview();

  expect(await screen.findByText(new RegExp(`This design already has order ${order.number}`))).toBeOnTheScreen();
});

test('a missing address is reported at its field', async () => {
  await renderReview();

  await pressButton('Submit order');

  expect(await screen.findByText('Enter the shipping address.')).toBeOnTheScreen();
});

test('a double tap on Submit creates one order', async () => {
  const { user } = await renderReview();
  await fillShippingAddress();
  const submitButton = screen.getByRole('button', { name: 'Submit order' });

  fireEvent.press(submitButton);
  fireEvent.press(submitButton);

  await findSuccess();
  expect(await listOrders(user)).toHaveLength(1);
});

test('a quote that was submitted meanwhile leads to its order', async () => {
  const { user, design } = await renderReview();
  await fillShippingAddress();
  const order = await submitOrder(user, (await createQuote(user, design.id)).id);

  await pressButton('Submit order');
  await screen.findByText(`This quote was already submitted as order ${order.number}.`);
  await pressButton('View order');

  expect(await findOrderScreen(order)).toBeOnTheScreen();
});

test('submitting offline says so and keeps what was typed', async () => {
  const { phone } = await renderReview();
  await fillShippingAddress();
  await setAirplaneMode(phone, true);

  await pressButton('Submit order');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Address')).toHaveDisplayValue(/Cedar Court/);
});

test('leaving asks before discarding a note', async () => {
  await renderReview();
  await fillField('Note for the manufacturer', 'The gate is 42 inches wide.');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

test('notification permission is requested after the first order, not before', async () => {
  const { phone } = await renderReview();
  const permission = phone.permissions.statuses.notifications;
  await fillShippingAddress();
  expect(permission.getValue()).toBe('undetermined');

  await pressButton('Submit order');

  await findSuccess();
  expect(permission.getValue()).toBe('granted');
});

test('going back from a new order shows it in the Orders tab', async () => {
  await renderReview();
  await fillShippingAddress();
  await pressButton('Submit order');
  await findSuccess();
  await pressButton('View order');
  await screen.findByRole('heading', { name: 'Submitted' });

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /^Order \d+, .*Deposit due$/ })).toBeOnTheScreen();
});
