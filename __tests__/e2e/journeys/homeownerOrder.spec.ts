import type { Page } from '@playwright/test';
import { signUpHomeowner } from '../../../dev/browser/account';
import { getButton, getSlider } from '../../../dev/browser/designer';
import { expect, test } from '../../../dev/browser/fixtures';
import { openFirstNewDesign } from '../../../dev/browser/home';
import { confirmPayment, openCheckout } from '../../../dev/browser/orders';
import { getQuoteTotal } from '../../../dev/browser/quote';

// The other browser tests reduce motion, so this one covers the animated sheets and transitions.
test.use({ contextOptions: { reducedMotion: 'no-preference' } });

async function typeOverallLength(page: Page, lengthText: string): Promise<void> {
  await getButton(page, 'Size and shape').tap();
  await getSlider(page, 'Overall length').tap();
  await page.getByRole('textbox', { name: 'Overall length' }).fill(lengthText);
  await page.keyboard.press('Enter');
  await getButton(page, 'Close').tap();
}

test('a homeowner on Free fits a kitchen to 12 × 10 ft and $15,000, upgrades, orders and pays', async ({
  page,
  serverUrl,
  openApp,
}) => {
  await openApp();
  await signUpHomeowner(page, serverUrl);

  await test.step('start from a template within the space and the budget', async () => {
    await openFirstNewDesign(page);
    await page.getByRole('radio', { name: 'The corner nook, 9′6″ × 7′6″, $10,922' }).tap();
    await getButton(page, 'Start designing').tap();
  });

  await test.step('extend both sections to the walls', async () => {
    await typeOverallLength(page, "10'");
    await page.getByRole('tab', { name: 'Right section' }).tap();
    await typeOverallLength(page, "12'");
    await expect(page.getByLabel('Estimate $13,742, overall size 12′ × 10′')).toBeVisible();
  });

  await test.step('add delivery within the budget', async () => {
    await getButton(page, 'Quote').tap();
    await getButton(page, 'Add a line or add-on').tap();
    await page.getByRole('switch', { name: 'Curbside delivery' }).tap();
    await getButton(page, 'Done').tap();
    await expect(getQuoteTotal(page)).toContainText('$14,391.95');
  });

  await test.step('upgrade and save on the way to the order', async () => {
    await getButton(page, 'Submit order').tap();
    await getButton(page, 'Upgrade to Pro').tap();
    await getButton(page, 'Save and continue').tap();
    await expect(page.getByRole('heading', { name: 'Review order' })).toBeVisible();
  });

  await test.step('submit the order and pay the deposit', async () => {
    await page.getByRole('textbox', { name: 'Address' }).fill('12 Lake Road, Austin, TX 78701');
    await page.getByRole('textbox', { name: 'Phone' }).fill('(512) 555-0100');
    await getButton(page, 'Submit order').tap();
    await confirmPayment(await openCheckout(page));
    await expect(page.getByRole('heading', { name: 'Deposit paid' })).toBeVisible();
    await expect(page.getByRole('list', { name: 'Order timeline' })).toContainText('$7,195.98');
  });
});
