import type { Page } from '@playwright/test';
import { signUpUser } from '../../../dev/apiClient';
import { addClient } from '../../../dev/browser/clients';
import { getButton } from '../../../dev/browser/designer';
import { expect, test } from '../../../dev/browser/fixtures';
import { setAirplaneMode } from '../../../dev/browser/network';
import { getQuoteTotal, shareQuotePdf } from '../../../dev/browser/quote';
import { downloadPdf } from '../../../server/__tests__/support/pdf';

async function saveWithSiding(page: Page, sidingName: string): Promise<void> {
  await page.getByRole('radio', { name: sidingName }).tap();
  await getButton(page, 'Save').tap();
}

test('a contractor adds a client and two alternatives of a U offline, reconnects and shares a quote', async ({
  page,
  serverUrl,
  openApp,
}) => {
  await openApp(await signUpUser(serverUrl, { plan: 'pro' }));
  await expect(page.getByText('No designs yet')).toBeVisible();
  await setAirplaneMode(page, true);

  await test.step('add the client', async () => {
    await getButton(page, 'New design').tap();
    await getButton(page, 'Client, No client').tap();
    await addClient(page, 'Lakeview residence');
    await expect(getButton(page, 'Client, Lakeview residence')).toBeVisible();
  });

  await test.step('build a U and save it with two sidings', async () => {
    await page.getByRole('radio', { name: 'U-shaped' }).tap();
    await page.getByRole('radio', { name: 'The courtyard' }).tap();
    await getButton(page, 'Start designing').tap();
    await getButton(page, 'Finishes').tap();
    await saveWithSiding(page, 'Ledgestone');
    await saveWithSiding(page, 'Stucco');
    await getButton(page, 'Close').tap();
  });

  await test.step('compare the alternatives, then reconnect', async () => {
    await getButton(page, 'Versions').tap();
    await expect(getButton(page, /^Version 2 .* Not synced/)).toContainText('$23,101');
    await expect(getButton(page, /^Version 3 .* Not synced/)).toContainText('$20,821');
    await setAirplaneMode(page, false);
    await expect(getButton(page, /^Version 3 .* Latest/)).toBeVisible();
    await getButton(page, 'Back').tap();
  });

  await test.step('add markup and a demolition line', async () => {
    await getButton(page, 'Quote').tap();
    await page.getByRole('textbox', { name: 'Markup percent' }).fill('15');
    await getButton(page, 'Add a line or add-on').tap();
    await getButton(page, 'Custom line').tap();
    await page.getByRole('textbox', { name: 'Description' }).fill('Demolition');
    await page.getByRole('textbox', { name: 'Price each' }).fill('1200');
    await getButton(page, 'Add line').tap();
    // ($20,820.94 + $1,200) × 1.15
    await expect(getQuoteTotal(page)).toContainText('$25,324.08');
  });

  await test.step('share the PDF', async () => {
    const { text: pdfText } = await downloadPdf(await shareQuotePdf(page));
    expect(pdfText).toContain('Lakeview residence');
    expect(pdfText).toContain('Demolition');
    expect(pdfText).toContain('$25,324.08');
  });
});
