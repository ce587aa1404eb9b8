import { screen } from '@testing-library/react-native';
import { payDeposit, progressOrder, setOrderShipDate, setOrderStatus, setPlan } from '../../../dev/apiClient';
import { CLIENT_VIEW_STORAGE_KEY } from '../../../src/constants/storageKeys';
import { pressButton } from '../../support/interactions';
import { createUserWithOrder, launchOrder, openOrder, stubOrderResponse } from '../../support/orders';
import { createPhone, launchApp, renderApp } from '../../support/phone';
import { getScopedStorage } from '../../support/saving';

/** Reads "Yesterday" as "Today", since a test can span midnight. */
function getTimelineLabels(): string[] {
  return screen.getAllByRole('listitem').map(step => step.props['aria-label'].replace('Yesterday', 'Today'));
}

test('the timeline shows the past steps with their notes, and the ship date ahead', async () => {
  const { user, order } = await createUserWithOrder();
  await progressOrder(user, order.id, { status: 'inProduction', notes: { inProduction: 'Frames are welded.' } });
  await setOrderShipDate(user, order.id, '2027-02-05');

  await launchOrder(user, order);

  expect(getTimelineLabels()).toEqual([
    'Submitted, Today',
    'Deposit paid, Today, $2,540.00',
    'In production, Today, Frames are welded.',
    'Shipped, not yet, Estimated Feb 5, 2027',
    'Delivered, not yet',
    'Installed, not yet',
  ]);
});

test('a cancelled order shows its refund and no further steps', async () => {
  const { user, order } = await createUserWithOrder();
  await payDeposit(user, order.id);
  await setOrderStatus(user, order.id, { status: 'cancelled', note: 'As agreed by phone.' });

  await launchOrder(user, order);

  expect(await screen.findByText('Deposit refunded')).toBeOnTheScreen();
  expect(getTimelineLabels().at(-1)).toBe('Canceled, Today, As agreed by phone.');
});

test.each([
  ['submitted', 'failed', /Pay the deposit again/],
  ['cancelled', 'processing', /We’ll refund it/],
  ['cancelled', 'refundFailed', /We couldn’t return your deposit/],
] as const)('a %s order with the deposit state %s says what to do', async (status, depositState, expectedText) => {
  const { user, order } = await createUserWithOrder();
  stubOrderResponse(await renderApp(user), { ...order, status, depositState });

  await openOrder(order);

  expect(screen.getByRole('alert', { name: expectedText })).toBeOnTheScreen();
});

test('the screen follows a change without a push or a refresh', async () => {
  const { user, order } = await createUserWithOrder();
  await launchOrder(user, order);

  await progressOrder(user, order.id, { status: 'inProduction' });

  expect(await screen.findByRole('heading', { name: 'In production' })).toBeOnTheScreen();
});

test('the cost is not on the screen, even when the deposit equals it', async () => {
  const { user, order } = await createUserWithOrder({ settings: { markupPct: 20, depositPct: 100 } });
  await payDeposit(user, order.id);

  await launchOrder(user, order);

  expect(screen.getByText('Quote total $6,096.00')).toBeOnTheScreen();
  expect(screen.queryByText(/5,080/)).not.toBeOnTheScreen();
});

test('the balance owed to the manufacturer is one tap away', async () => {
  const { user, order } = await createUserWithOrder({ settings: { markupPct: 10 } });
  await payDeposit(user, order.id);
  await launchOrder(user, order);

  await pressButton('Payments and balance');

  expect(screen.getByLabelText('Paid so far, $2,794.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Balance owed $2,286.00')).toBeOnTheScreen();
});

test('the payments of a cancelled order show the refunded amount', async () => {
  const { user, order } = await createUserWithOrder();
  await payDeposit(user, order.id);
  await setOrderStatus(user, order.id, { status: 'cancelled' });
  await launchOrder(user, order);

  await pressButton('Payments and balance');

  expect(await screen.findByLabelText('Deposit refunded, $2,540.00')).toBeOnTheScreen();
});

test('the payments of a cancelled order show a balance that is still to be refunded', async () => {
  const { user, order } = await createUserWithOrder();
  const balanceRefund = { amountCents: 254_000, isRefunded: false };
  stubOrderResponse(await renderApp(user), { ...order, status: 'cancelled', depositState: 'refunded', balanceRefund });
  await openOrder(order);

  await pressButton('Payments and balance');

  expect(await screen.findByLabelText('Balance to be refunded, $2,540.00')).toBeOnTheScreen();
});

describe('in Client view', () => {
  beforeEach(async () => {
    const { user, order } = await createUserWithOrder();
    const phone = await createPhone(user);
    getScopedStorage(phone, user).set(CLIENT_VIEW_STORAGE_KEY, 'true');
    await launchApp(phone);
    await openOrder(order);
    await pressButton('Payments and balance');
  });

  test('the payments are hidden', async () => {
    await screen.findByText('Hidden in Client view');

    expect(screen.queryByLabelText(/^Manufacturer total/)).not.toBeOnTheScreen();
  });

  test('turning it off shows the payments', async () => {
    await pressButton('Turn off Client view');

    expect(await screen.findByLabelText(/^Manufacturer total/)).toBeOnTheScreen();
  });
});

test('a deposit that covers the manufacturer total announces no later bill', async () => {
  const { user, order } = await createUserWithOrder({ settings: { depositPct: 100 } });
  await launchOrder(user, order);

  await pressButton('Payments and balance');

  await screen.findByLabelText('Balance owed $5,080.00');
  expect(screen.queryByText(/bills you directly/)).not.toBeOnTheScreen();
});

test('a failed refund offers a call to the manufacturer', async () => {
  const { user, order } = await createUserWithOrder();
  const phone = await renderApp(user);
  stubOrderResponse(phone, { ...order, status: 'cancelled', depositState: 'refundFailed' });
  await openOrder(order);

  await pressButton('Call');

  expect(phone.deviceLog.openedUrls).toEqual(['tel:8005550126']);
});

test.each(['Quote PDF', 'Plans PDF'])('a team that has left Pro can open the %s', async documentName => {
  const { user, order } = await createUserWithOrder();
  await setPlan(user, 'free');
  await launchOrder(user, order);
  await pressButton('Quote and plans');

  await pressButton(new RegExp(`^${documentName}`));

  expect(await screen.findByLabelText('PDF')).toHaveTextContent(/\/v1\/media\//);
});

test('an email to the manufacturer names the order', async () => {
  const { user, order } = await createUserWithOrder();
  const phone = await launchOrder(user, order);

  await pressButton(/^Email /);

  expect(phone.deviceLog.openedUrls).toEqual([`mailto:${order.manufacturer.email}?subject=Order%20${order.number}`]);
});

test('with notifications denied, the screen links to Settings', async () => {
  const { user, order } = await createUserWithOrder();
  const phone = await renderApp(user);
  phone.permissions.statuses.notifications.setValue('denied');
  await openOrder(order);

  await pressButton('Open Settings');

  expect(phone.permissions.settingsOpenCount.getValue()).toBe(1);
});
