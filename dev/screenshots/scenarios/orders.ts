import { createOrder, payDeposit, progressOrder, setOrderShipDate, setOrderStatus, signUpUser } from '../../apiClient';
import { getButton } from '../../browser/designer';
import { expect, test } from '../../browser/fixtures';
import { setAirplaneMode, stallRequests } from '../../browser/network';
import { openOrder } from '../../browser/orders';
import { captureScreen, captureScreenVariants } from '../capture';
import { LONG_NAME } from '../longName';
import { createClientOrder, failDeposit, POOLSIDE_BAR } from '../orderSamples';

test('orders in several statuses', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  const installed = await createClientOrder(user, {
    name: 'Side yard grill',
    clientName: 'Oak Hollow cottage',
    templateId: 'grill-station',
  });
  const inProduction = await createClientOrder(user);
  const submitted = await createClientOrder(user, {
    name: 'Lakeview patio',
    clientName: 'Lakeview residence',
    templateId: 'entertainer',
  });
  const notes = { inProduction: 'Frames are welded. Stone goes on next week.' };
  await progressOrder(user, installed.id, { status: 'installed' });
  await progressOrder(user, inProduction.id, { status: 'inProduction', notes });
  await setOrderShipDate(user, inProduction.id, '2027-02-05');
  await openApp(user);
  await expect(page.getByText('In production')).toBeVisible();
  await captureScreen(page, 'home-ordered-designs');

  await openOrder(page, submitted.number);
  await captureScreen(page, 'order-deposit-due');
  await getButton(page, 'Back').tap();
  await openOrder(page, installed.number);
  await captureScreen(page, 'order-installed');
  await getButton(page, 'Back').tap();
  await captureScreenVariants(page, 'orders-content');

  await openOrder(page, inProduction.number);
  await captureScreenVariants(page, 'order-content');
  await getButton(page, /^Email /).scrollIntoViewIfNeeded();
  await captureScreen(page, 'order-contact');
  for (const [name, rowName] of Object.entries({
    shipping: /^Shipping/,
    documents: /^Quote and/,
    payments: /^Payments/,
  })) {
    await getButton(page, rowName).tap();
    await captureScreen(page, `order-${name}`);
    await getButton(page, 'Close').tap();
  }

  await getButton(page, 'Back').tap();
  await page.getByRole('radio', { name: 'Deposit paid' }).tap();
  await expect(page.getByText('No matching orders')).toBeVisible();
  await captureScreen(page, 'orders-no-matches');

  await page.getByRole('tab', { name: 'Clients' }).tap();
  await getButton(page, /^Cedar Court HOA,/).tap();
  await expect(page.getByRole('heading', { name: 'Orders' })).toBeVisible();
  await captureScreenVariants(page, 'client-orders');
});

test('orders with an unsettled deposit', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  const customLines = [{ description: 'Pavilion', qty: 1, unitCents: 120_000_000 }];
  const processing = await createClientOrder(
    user,
    { ...POOLSIDE_BAR, name: LONG_NAME, clientName: LONG_NAME },
    { customLines },
  );
  const cancelled = await createOrder(user);
  await payDeposit(user, cancelled.id);
  await setOrderStatus(user, cancelled.id, { status: 'cancelled', note: 'Canceled at your request.' });
  await payDeposit(user, processing.id, 'returnedDebit');
  await openApp(user);

  await openOrder(page, processing.number);
  await captureScreen(page, 'order-processing-long-names');
  await failDeposit(user, processing.id);
  await expect(getButton(page, 'Pay deposit')).toBeVisible();
  await captureScreen(page, 'order-deposit-failed');
  await getButton(page, 'Back').tap();
  await openOrder(page, cancelled.number);
  await captureScreen(page, 'order-cancelled');
  await getButton(page, 'Back').tap();
  await setAirplaneMode(page, true);
  await captureScreen(page, 'orders-offline-long-names');
});

test('orders that do not load', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  const order = await createOrder(user);
  await openApp(user);
  const screens = [
    { name: 'orders', urlPattern: '**/v1/orders*', control: page.getByRole('tab', { name: 'Orders' }) },
    { name: 'order', urlPattern: `**/v1/orders/${order.id}`, control: getButton(page, /^Order \d+,/) },
    { name: 'checkout', urlPattern: '**/checkout', control: getButton(page, 'Pay deposit') },
  ];

  for (const { name, urlPattern, control } of screens) {
    const failRequests = await stallRequests(page, urlPattern);
    await control.tap();
    await captureScreen(page, `${name}-loading`);
    failRequests();
    await expect(getButton(page, 'Retry')).toBeVisible();
    await captureScreen(page, `${name}-error`);
    await page.unroute(urlPattern);
    await getButton(page, 'Retry').tap();
  }
});

test('checkout for a deposit that was paid elsewhere', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  const order = await createOrder(user);
  await page.route('**/checkout', async route => {
    await payDeposit(user, order.id);
    await route.continue();
  });
  await openApp(user);
  await openOrder(page, order.number);
  await getButton(page, 'Pay deposit').tap();
  await expect(page.getByText('Nothing to pay')).toBeVisible();
  await captureScreen(page, 'checkout-not-due');
});

test('no orders', async ({ page, serverUrl, openApp }) => {
  for (const plan of ['pro', 'free'] as const) {
    await openApp(await signUpUser(serverUrl, { plan }));
    await page.getByRole('tab', { name: 'Orders' }).tap();
    await expect(page.getByText(/from deposit to installation/)).toBeVisible();
    await captureScreen(page, plan === 'free' ? 'orders-gated' : 'orders-empty');
  }
});
