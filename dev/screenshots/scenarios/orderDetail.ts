import {
  createQuote,
  payDeposit,
  progressOrder,
  setOrderShipDate,
  setOrderStatus,
  signUpUser,
  submitOrder,
} from '../../apiClient';
import { getButton, openDesigner } from '../../browser/designer';
import { expect, test } from '../../browser/fixtures';
import { setAirplaneMode } from '../../browser/network';
import { openOrder } from '../../browser/orders';
import { captureLandscape, captureScreen, captureScreenVariants } from '../capture';
import { captureRequestStates } from '../captureRequestStates';
import { LONG_NAME } from '../longName';
import {
  createClientDesign,
  createClientOrder,
  failDeposit,
  GRILL_RUN,
  LONG_NAMES,
  SEVEN_FIGURE_SETTINGS,
} from '../orderSamples';

const SHEET_ROW_NAMES = { shipping: /^Shipping/, documents: /^Quote and/, payments: /^Payments/ };
const LONG_ADDRESS = {
  name: LONG_NAME,
  address: 'Service entrance behind the poolside pavilion, 18200 North Lakeview Terrace Boulevard, Austin, TX 78746',
  phone: '(512) 555-0118',
};

test('an order in production', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  const order = await createClientOrder(user);
  const notes = { inProduction: 'Frames are welded. Stone goes on next week.' };
  await progressOrder(user, order.id, { status: 'inProduction', notes });
  await setOrderShipDate(user, order.id, '2027-02-05');
  await openApp(user);
  await openOrder(page, order.number);
  await captureScreenVariants(page, 'order-content');
  await captureLandscape(page, 'order-content');

  await getButton(page, /^Email /).scrollIntoViewIfNeeded();
  await captureScreen(page, 'order-contact');
  for (const [sheetName, rowName] of Object.entries(SHEET_ROW_NAMES)) {
    await getButton(page, rowName).tap();
    await captureScreenVariants(page, `order-${sheetName}`);
    await getButton(page, 'Close').tap();
  }
});

test('the payments of an order in Client view', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  const order = await createClientOrder(user, GRILL_RUN);
  await openApp(user);
  await openDesigner(page, order.designName);
  await getButton(page, 'Quote').tap();
  await page.getByRole('switch', { name: 'Client view' }).tap();
  await page.reload();
  await openOrder(page, order.number);
  await getButton(page, SHEET_ROW_NAMES.payments).tap();
  await captureScreen(page, 'order-payments-client-view');
});

test('an order from its deposit to its installation', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  const order = await createClientOrder(user, GRILL_RUN);
  await openApp(user);
  await page.getByRole('tab', { name: 'Orders' }).tap();
  await page.evaluate(() => window.services.permissions.statuses.notifications.setValue('denied'));
  const orderCard = getButton(page, /^Order \d+,/);
  await captureRequestStates(page, 'order', { urlPattern: `**/v1/orders/${order.id}`, control: orderCard });
  await expect(getButton(page, 'Pay deposit')).toBeVisible();
  await captureScreen(page, 'order-deposit-due');

  await getButton(page, 'Open Settings').scrollIntoViewIfNeeded();
  await captureScreen(page, 'order-notifications-denied');
  await getButton(page, SHEET_ROW_NAMES.payments).tap();
  await captureScreen(page, 'order-payments-deposit-due');
  await getButton(page, 'Close').tap();

  await getButton(page, 'Back').tap();
  await progressOrder(user, order.id, { status: 'installed' });
  await orderCard.tap();
  await expect(page.getByRole('heading', { name: 'Installed' })).toBeVisible();
  await captureScreen(page, 'order-installed');
});

test('a bank debit for an order with long names', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  const design = await createClientDesign(user, LONG_NAMES);
  const quote = await createQuote(user, design.id, SEVEN_FIGURE_SETTINGS);
  const order = await submitOrder(user, quote.id, { shippingAddress: LONG_ADDRESS });
  await payDeposit(user, order.id, 'returnedDebit');
  await openApp(user);
  await openOrder(page, order.number);
  await captureScreen(page, 'order-processing-long-names');

  await failDeposit(user, order.id);
  await expect(getButton(page, 'Pay deposit')).toBeVisible();
  await captureScreen(page, 'order-deposit-failed');
  await getButton(page, SHEET_ROW_NAMES.shipping).tap();
  await captureScreen(page, 'order-shipping-long-names');
  await getButton(page, 'Close').tap();

  await getButton(page, 'Back').tap();
  await setAirplaneMode(page, true);
  await captureScreenVariants(page, 'orders-offline-long-names');
});

test('the refund of a cancelled order', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  const order = await createClientOrder(user);
  const setRefundState = (state: string) => user.requestJson('PUT', `/dev/orders/${order.id}/refund-state`, { state });
  await payDeposit(user, order.id);
  await setOrderStatus(user, order.id, { status: 'cancelled', note: 'Canceled at your request.' });
  await openApp(user);
  await openOrder(page, order.number);
  await expect(page.getByText('Deposit refunded').last()).toBeVisible();
  await captureScreen(page, 'order-cancelled');

  await setRefundState('refundPending');
  await expect(page.getByText('Refund on its way').last()).toBeVisible();
  await captureScreen(page, 'order-refund-pending');

  await setRefundState('refundFailed');
  await expect(page.getByText(/We couldn’t return your deposit/)).toBeVisible();
  await captureScreen(page, 'order-refund-failed');
  await getButton(page, SHEET_ROW_NAMES.payments).tap();
  await captureScreen(page, 'order-payments-refund-failed');
  await getButton(page, 'Close').tap();

  await getButton(page, 'Back').tap();
  await captureScreen(page, 'orders-refund-failed');
});
