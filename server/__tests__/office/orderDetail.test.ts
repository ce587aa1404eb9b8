import { formatMoney, getPlaceableProduct, listItems, listQuoteWarnings, type Order } from '@patiowright/core';
import { eq } from 'drizzle-orm';
import {
  createDesign,
  createOrder,
  createQuote,
  payDeposit,
  signUpUser,
  submitOrder,
  type ApiUser,
} from '../../../dev/apiClient';
import { uploadTemplateThumbnail } from '../../../dev/apiClient/templates';
import { ALL_FIELDS_SPEC, FURNISHED_L_SPEC } from '../../../dev/sampleDesigns';
import { STARTER_CATALOG } from '../../../dev/starterCatalog';
import { orderEvents } from '../../src/orders/schema';
import { createStaffCookie, getPageText, signInAsStaff } from '../support/office';
import type { PageClient } from '../support/pageClient';
import { readPdf } from '../support/pdf';
import { setUpTestServer } from '../support/setUpServer';

const server = setUpTestServer({ environment: { STAFF_TIME_ZONE: 'America/Los_Angeles' } });
let browser: PageClient;
let user: ApiUser;

beforeAll(async () => {
  browser = await signInAsStaff(server);
});
beforeEach(async () => {
  user = await signUpUser(server.baseUrl, { plan: 'pro' });
});

async function readOrderPage(order: Order): Promise<string> {
  return getPageText(await browser.openPage(`/office/orders/${order.id}`));
}

test('the page shows the buyer, the shipping address and the note', async () => {
  const quote = await createQuote(user, (await createDesign(user)).id);

  const text = await readOrderPage(await submitOrder(user, quote.id, { note: 'Use the side gate.' }));

  expect(text).toContain('Cedar Court HOA 18 Cedar Court, Austin, TX (512) 555-0118');
  expect(text).toContain(`${user.email} Their note Use the side gate.`);
});

test('the page shows the manufacturer total, the amount paid and the balance', async () => {
  const order = await createOrder(user, { settings: { fixedDepositCents: 100_000 } });
  await payDeposit(user, order.id);

  expect(await readOrderPage(order)).toContain('Manufacturer total $5,080.00 Paid $1,000.00 Balance $4,080.00');
});

test('the page lists each product with its model number', async () => {
  const products = listItems(FURNISHED_L_SPEC).map(item => getPlaceableProduct(STARTER_CATALOG, item.productSku));

  const text = await readOrderPage(await createOrder(user, { design: { spec: FURNISHED_L_SPEC } }));

  expect(products.filter(({ name, modelNumber }) => !text.includes(`${name} ${modelNumber ?? ''}`))).toEqual([]);
});

test('the page draws the overall plan and each section', async () => {
  const order = await createOrder(user, { design: { spec: FURNISHED_L_SPEC } });

  expect(await readOrderPage(order)).toMatch(/Overall plan .*Left section Top .*Front .*Right section Top .*Front/);
});

test("the page shows the design's picture", async () => {
  const order = await createOrder(user);
  await uploadTemplateThumbnail(user, order.designId, 'courtyard');

  const { html } = await browser.openPage(`/office/orders/${order.id}`);

  expect(html).toContain(`src="${server.baseUrl}/v1/media/`);
});

test('the page shows the warnings that were open when the design was quoted', async () => {
  const quote = await createQuote(user, (await createDesign(user, { spec: ALL_FIELDS_SPEC })).id);

  const text = await readOrderPage(await submitOrder(user, quote.id));

  expect(text).toContain(listQuoteWarnings(quote.snapshot)[0]);
});

test("no page shows the contractor's markup, custom lines or total", async () => {
  const customLines = [{ description: 'Pergola labor', qty: 1, unitCents: 77_700 }];
  const quote = await createQuote(user, (await createDesign(user)).id, { markupPct: 37.5, customLines });
  const order = await submitOrder(user, quote.id);
  const clientAmounts = [quote.totalCents, ...quote.snapshot.price.lines.map(line => line.markedUpCents)];
  const privateTexts = ['37.5', 'Pergola labor', ...clientAmounts.map(formatMoney)];

  const text = (await readOrderPage(order)) + getPageText(await browser.openPage('/office/orders'));

  expect(privateTexts.filter(privateText => text.includes(privateText))).toEqual([]);
});

test('the plans PDF has the design and no price', async () => {
  const order = await createOrder(user, { design: { name: 'Lakeview patio' } });
  const cookie = await createStaffCookie(server, browser);

  const response = await fetch(`${server.baseUrl}/office/orders/${order.id}/plans.pdf`, { headers: { cookie } });

  const { text } = await readPdf(Buffer.from(await response.arrayBuffer()));
  expect(text).toContain('Lakeview patio');
  expect(text).not.toContain('$');
});

test.each(['', '/:orderId', '/:orderId/cancel'])(
  'markup in a design name is plain text at /office/orders%s',
  async path => {
    const order = await createOrder(user, { design: { name: '<b>Deck & bar</b>' } });

    const { html } = await browser.openPage(`/office/orders${path.replace(':orderId', order.id)}`);

    expect(html).toContain('&lt;b&gt;Deck &amp; bar&lt;/b&gt;');
    expect(html).not.toContain('<b>');
  },
);

test("dates are in the staff's time zone", async () => {
  const order = await createOrder(user);
  await server.context.database
    .update(orderEvents)
    .set({ createdAt: new Date('2026-03-02T18:30:00-08:00') })
    .where(eq(orderEvents.orderId, order.id));

  expect(await readOrderPage(order)).toContain('Submitted Mar 2, 2026');
});

test("an order still opens after its buyer's account is deleted", async () => {
  const order = await createOrder(user);

  await user.requestJson('DELETE', '/v1/me');

  expect(await readOrderPage(order)).toContain(`${user.email} This account was deleted`);
});

test('an unknown order is a not-found page', async () => {
  const page = await browser.openPage(`/office/orders/${crypto.randomUUID()}`);

  expect(page).toMatchObject({ status: 404, html: expect.stringContaining('Page not found') });
});
