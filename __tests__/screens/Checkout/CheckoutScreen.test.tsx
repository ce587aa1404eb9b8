import { screen } from '@testing-library/react-native';
import { payDeposit } from '../../../dev/apiClient';
import { pressButton } from '../../support/interactions';
import { createUserWithOrder, launchOrder, stubOrderResponse } from '../../support/orders';
import { setAirplaneMode } from '../../support/phone';

async function renderUnpaidOrder() {
  const { user, order } = await createUserWithOrder();
  return { user, order, phone: await launchOrder(user, order) };
}

test('a confirmed payment thanks the buyer, with a success haptic', async () => {
  const { phone } = await renderUnpaidOrder();
  await pressButton('Pay deposit');

  await pressButton('Pay by card');

  expect(await screen.findByRole('alert', { name: /^Thank you/ })).toBeOnTheScreen();
  expect(phone.deviceLog.haptics).toEqual(['success']);
});

test('an order that was paid earlier does not thank the buyer again', async () => {
  const { user, order } = await createUserWithOrder();
  await payDeposit(user, order.id);

  await launchOrder(user, order);

  expect(screen.queryByRole('alert', { name: /^Thank you/ })).not.toBeOnTheScreen();
});

test('a bank debit shows as processing, with no second Pay deposit', async () => {
  await renderUnpaidOrder();
  await pressButton('Pay deposit');

  await pressButton('Pay by bank debit');

  expect(await screen.findByText('Payment processing')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Pay deposit' })).not.toBeOnTheScreen();
});

test('a completed checkout is only processing until the server confirms it', async () => {
  const { order, phone } = await renderUnpaidOrder();
  stubOrderResponse(phone, order);
  await pressButton('Pay deposit');

  await pressButton('Pay by card');

  expect(await screen.findByText('Payment processing')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Submitted' })).toBeOnTheScreen();
});

test('closing checkout leaves the deposit due', async () => {
  await renderUnpaidOrder();
  await pressButton('Pay deposit');

  await pressButton('Close');

  expect(await screen.findByText('Deposit due')).toBeOnTheScreen();
});

test('a deposit that was paid elsewhere is not charged again', async () => {
  const { user, order, phone } = await renderUnpaidOrder();
  stubOrderResponse(phone, order);
  await payDeposit(user, order.id);

  await pressButton('Pay deposit');

  expect(await screen.findByRole('heading', { name: 'Nothing to pay' })).toBeOnTheScreen();
});

test('checkout says that it needs a connection', async () => {
  const { phone } = await renderUnpaidOrder();
  await setAirplaneMode(phone, true);

  await pressButton('Pay deposit');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});

test('checkout opens by itself on reconnecting', async () => {
  const { phone } = await renderUnpaidOrder();
  await setAirplaneMode(phone, true);
  await pressButton('Pay deposit');
  await screen.findByRole('button', { name: 'Retry' });

  await setAirplaneMode(phone, false);

  expect(await screen.findByRole('button', { name: 'Pay by card' })).toBeOnTheScreen();
});

test('a page that fails to load can be retried', async () => {
  await renderUnpaidOrder();
  await pressButton('Pay deposit');
  await pressButton('Fail to load');

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Pay by card' })).toBeOnTheScreen();
});
