import { formatMoney } from '@patiowright/core';
import {
  createClient,
  createDesign,
  createQuote,
  signUpTeammate,
  signUpUser,
  updateQuoteSettings,
} from '../../../dev/apiClient';
import { getTemplateSpec, uploadTemplateThumbnail } from '../../../dev/apiClient/templates';
import { getButton, getSlider, openDesigner } from '../../../dev/browser/designer';
import { expect, test } from '../../../dev/browser/fixtures';
import { getQuoteTotal, shareQuotePdf } from '../../../dev/browser/quote';
import { downloadPdf } from '../../../server/__tests__/support/pdf';

test('a teammate sends a new quote with a wider grill, and the first quote is kept', async ({
  page,
  serverUrl,
  openApp,
}) => {
  const contractor = await signUpUser(serverUrl, { plan: 'pro' });
  const client = await createClient(contractor, { name: 'Lakeview residence' });
  const design = await createDesign(contractor, { clientId: client.id, spec: getTemplateSpec('courtyard') });
  await uploadTemplateThumbnail(contractor, design.id, 'courtyard');
  await updateQuoteSettings(contractor, design.id, { markupPct: 15 });
  const firstQuote = await createQuote(contractor, design.id);
  const otherDesign = await createDesign(contractor, { name: 'Poolside bar' });
  await openApp(await signUpTeammate(contractor));

  await test.step('find the design by its client', async () => {
    await expect(page.getByText(otherDesign.name)).toBeVisible();
    await page.getByRole('searchbox', { name: 'Search designs' }).fill('lakeview');
    await expect(page.getByText(otherDesign.name)).toBeHidden();
    await openDesigner(page, design.name);
  });

  await test.step('replace the 36 in grill with a 42 in one', async () => {
    await page.getByRole('tab', { name: 'Middle section' }).tap();
    await getSlider(page, 'Grill').tap();
    await getButton(page, 'Grill options').tap();
    await getButton(page, 'Replace').tap();
    await page.getByRole('searchbox', { name: 'Search products' }).fill('42 in');
    await getButton(page, /^Replace with Alfresco ALXE 42 in/).tap();
    await getButton(page, 'Save').tap();
  });

  await test.step('share the new quote', async () => {
    await getButton(page, 'Quote').tap();
    const { text: pdfText } = await downloadPdf(await shareQuotePdf(page));
    expect(pdfText).toContain('ALXE 42 in gas grill');
    // ($22,340.94 − $2,299 + $7,885) × 1.15
    expect(pdfText).toContain('$32,115.98');
  });

  await test.step('open the first quote', async () => {
    await getButton(page, 'Back').tap();
    await getButton(page, new RegExp(`^Quote ${firstQuote.number},`)).tap();
    await expect(page.getByRole('heading', { name: `Quote ${firstQuote.number}` })).toBeVisible();
    await expect(getQuoteTotal(page)).toContainText(formatMoney(firstQuote.totalCents));
  });
});
