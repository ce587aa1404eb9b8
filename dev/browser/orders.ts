import type { FrameLocator, Page } from '@playwright/test';
import { getButton } from './designer';

/** From any tab. */
export async function openOrder(page: Page, orderNumber: number): Promise<void> {
  await page.getByRole('tab', { name: 'Orders' }).tap();
  await getButton(page, new RegExp(`^Order ${orderNumber},`)).tap();
  await page.getByRole('list', { name: 'Order timeline' }).waitFor();
}

/** Taps Pay deposit, and returns the loaded checkout page. */
export async function openCheckout(page: Page): Promise<FrameLocator> {
  await getButton(page, 'Pay deposit').tap();
  const checkout = page.frameLocator('iframe[title=Checkout]');
  await checkout.getByRole('button', { name: /^Pay / }).waitFor();
  return checkout;
}

export function confirmPayment(checkout: FrameLocator): Promise<void> {
  return checkout.getByRole('button', { name: /^Pay / }).tap();
}
