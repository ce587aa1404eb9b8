import { createOrder, payDeposit, signUpUser } from '../../apiClient';
import { getButton } from '../../browser/designer';
import { expect, test } from '../../browser/fixtures';
import { confirmPayment, openCheckout, openOrder } from '../../browser/orders';
import { captureScreen, captureScreenVariants } from '../capture';
import { captureRequestStates } from '../captureRequestStates';
import { createClientOrder } from '../orderSamples';

test('checkout with a declined card, then an approved one', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  const order = await createClientOrder(user);
  await openApp(user);
  await openOrder(page, order.number);
  const checkout = await openCheckout(page);
  await captureScreenVariants(page, 'checkout-content');

  await checkout.getByText('Is declined').tap();
  await confirmPayment(checkout);
  await expect(checkout.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'checkout-declined');

  await confirmPayment(checkout);
  await expect(page.getByRole('heading', { name: 'Deposit paid' })).toBeVisible();
  await captureScreenVariants(page, 'order-deposit-paid');
});

test('checkout that does not open', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  const order = await createOrder(user);
  await openApp(user);
  await openOrder(page, order.number);
  await captureRequestStates(page, 'checkout', { urlPattern: '**/checkout', control: getButton(page, 'Pay deposit') });
  await expect(page.getByTitle('Checkout')).toBeVisible();
  await getButton(page, 'Close').tap();

  await page.route('**/checkout', async route => {
    await payDeposit(user, order.id);
    await route.continue();
  });
  await getButton(page, 'Pay deposit').tap();
  await expect(page.getByText('Nothing to pay')).toBeVisible();
  await captureScreen(page, 'checkout-not-due');
});
