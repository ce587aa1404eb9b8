import { signUpUser } from '../../dev/apiClient';
import { getButton } from '../../dev/browser/designer';
import { expect, test } from '../../dev/browser/fixtures';
import { confirmOrderAction, DESKTOP_VIEWPORT, getLink, signInAsStaff } from '../../dev/browser/office';
import { confirmPayment, openCheckout } from '../../dev/browser/orders';
import { openQuote } from '../../dev/browser/quote';
import { createClientDesign } from '../../dev/screenshots/orderSamples';

const STAFF_STEPS = [
  { actionLabel: 'Start production', statusLabel: 'In production', note: 'The frames are welded.' },
  { actionLabel: 'Mark as shipped', statusLabel: 'Shipped', note: 'It left the factory this morning.' },
  { actionLabel: 'Mark as delivered', statusLabel: 'Delivered', note: 'Signed for at the side gate.' },
  { actionLabel: 'Mark as installed', statusLabel: 'Installed', note: 'Gas and power are connected.' },
];

test('the app shows each step of an order from Submit through the back office to Installed', async ({
  browser,
  page,
  serverUrl,
  openApp,
}) => {
  const user = await signUpUser(serverUrl, { plan: 'pro' });
  const design = await createClientDesign(user);
  await openApp(user);

  await test.step('the buyer submits the order and pays the deposit', async () => {
    await openQuote(page, design.name);
    await getButton(page, 'Submit order').tap();
    await expect(page.getByRole('heading', { name: 'Ship to' })).toBeVisible();
    await getButton(page, 'Submit order').tap();
    await expect(page.getByRole('heading', { name: /^Order \d+ is in$/ })).toBeVisible();
    await confirmPayment(await openCheckout(page));
    await expect(page.getByRole('heading', { name: 'Deposit paid' })).toBeVisible();
  });

  const officePage = await browser.newPage({ viewport: DESKTOP_VIEWPORT });
  await test.step('staff find the order', async () => {
    await signInAsStaff(officePage, serverUrl);
    await officePage.getByLabel('Search orders').fill(user.email);
    await officePage.keyboard.press('Enter');
    await officePage.waitForURL(/search=/);
    await getLink(officePage, design.name).click();
  });

  for (const { actionLabel, statusLabel, note } of STAFF_STEPS) {
    await test.step(`staff advance it to ${statusLabel}`, async () => {
      await confirmOrderAction(officePage, actionLabel, note);
      await expect(page.getByRole('heading', { name: statusLabel })).toBeVisible();
      await expect(page.getByRole('list', { name: 'Order timeline' })).toContainText(note);
    });
  }
  await officePage.close();
});
