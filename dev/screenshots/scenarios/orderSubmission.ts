import type { Page } from '@playwright/test';
import { createOrder, readInbox, setOrderStatus, signUpUser, updateQuoteSettings } from '../../apiClient';
import { getButton } from '../../browser/designer';
import { expect, test } from '../../browser/fixtures';
import { confirmPayment, openCheckout } from '../../browser/orders';
import { ALL_FIELDS_SPEC } from '../../sampleDesigns';
import { captureScreen, captureScreenVariants } from '../capture';
import { LONG_NAME } from '../longName';
import { createClientDesign, createClientOrder } from '../orderSamples';

async function openReview(page: Page, designName: string): Promise<void> {
  await page.getByText(designName).tap();
  await getButton(page, 'Quote').tap();
  await getButton(page, 'Submit order').tap();
  await page.getByRole('heading', { name: 'Ship to' }).waitFor();
}

test('from review to a paid deposit', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  const design = await createClientDesign(user);
  await openApp(user);
  await openReview(page, design.name);
  await captureScreenVariants(page, 'order-review');

  await getButton(page, 'Submit order').tap();
  await expect(page.getByRole('heading', { name: /is in$/ })).toBeVisible();
  await captureScreenVariants(page, 'order-success');

  const checkout = await openCheckout(page);
  await captureScreenVariants(page, 'checkout-content');
  await checkout.getByText('Is declined').tap();
  await confirmPayment(checkout);
  await expect(checkout.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'checkout-declined');
  await confirmPayment(checkout);
  await expect(page.getByRole('heading', { name: 'Deposit paid' })).toBeVisible();
  await captureScreen(page, 'order-deposit-paid');
});

test('order review with notices', async ({ page, serverUrl, openApp }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  const order = await createOrder(user, { design: { name: LONG_NAME, spec: ALL_FIELDS_SPEC } });
  await updateQuoteSettings(user, order.designId, { markupPct: 40, depositPct: 90 });
  await openApp(user);
  await openReview(page, LONG_NAME);
  await captureScreen(page, 'order-review-notices');
  await getButton(page, 'Review').tap();
  await captureScreen(page, 'order-review-warnings');
  await getButton(page, 'Close').tap();
  await getButton(page, 'Submit order').tap();
  await captureScreen(page, 'order-review-invalid');
});

test('order emails', async ({ page, serverUrl }) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  const { id, number } = await createClientOrder(user);
  await setOrderStatus(user, id, { status: 'cancelled', note: 'Canceled at your request.' });
  const subjects = {
    manufacturer: `New order ${number}`,
    buyer: `We received order ${number}`,
    cancelled: `Order ${number} was`,
  };

  for (const [name, subject] of Object.entries(subjects)) {
    const findEmail = async () => (await readInbox(serverUrl)).find(email => email.subject.startsWith(subject));
    await expect.poll(findEmail).toBeDefined();
    await page.setContent((await findEmail())?.html ?? '');
    await captureScreen(page, `email-order-${name}`);
  }
});
