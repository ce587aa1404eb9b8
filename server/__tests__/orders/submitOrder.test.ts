import { getPart, type Design, type Order, type PdfLink, type Quote } from '@patiowright/core';
import { eq } from 'drizzle-orm';
import {
  buildOrderRequest,
  createDesign,
  createOrder,
  createQuote,
  getOrder,
  setOrderStatus,
  setPlan,
  signUpTeammate,
  signUpUser,
  submitOrder,
  type ApiUser,
} from '../../../dev/apiClient';
import { STARTER_CATALOG } from '../../../dev/starterCatalog';
import { saveProduct } from '../../src/catalog/catalog';
import { getOrderRecord } from '../../src/orders/orderRecords';
import { quotes } from '../../src/quotes/schema';
import { teams } from '../../src/teams/schema';
import { downloadPdf } from '../support/pdf';
import { expectApiError, sendConcurrently } from '../support/responses';
import { setUpTestServer } from '../support/setUpServer';

const server = setUpTestServer();
let user: ApiUser;
let design: Design;
let quote: Quote;

beforeEach(async () => {
  user = await signUpUser(server.baseUrl, { plan: 'pro' });
  design = await createDesign(user);
  quote = await createQuote(user, design.id);
});

const getCountertop = () => getPart(STARTER_CATALOG, design.spec.finishes.countertopId);
afterEach(() => saveProduct(server.context, getCountertop()));

const requestOrder = (body = buildOrderRequest(quote.id)) => user.request('POST', '/v1/orders', body);

async function readQuotePdf(order: Order): Promise<string> {
  const { pdfUrl } = await user.requestJson<PdfLink>('POST', `/v1/orders/${order.id}/quote-pdf`);
  return (await downloadPdf(pdfUrl)).text;
}

test('a new order is submitted, with the whole manufacturer total owed', async () => {
  const order = await submitOrder(user, quote.id);

  expect(order).toMatchObject({
    status: 'submitted',
    depositState: 'unpaid',
    events: [{ status: 'submitted' }],
    amounts: {
      depositCents: quote.depositCents,
      paidCents: 0,
      balanceCents: quote.snapshot.price.manufacturerTotalCents,
    },
  });
});

test('two lines of 2.5 × $85.33 add $213.33 each to the order', async () => {
  const line = { description: 'Labor', qty: 2.5, unitCents: 8533 };

  const order = await createOrder(user, { settings: { customLines: [line, line] } });

  expect(order.totalCents - order.amounts.manufacturerTotalCents).toBe(2 * 21_333);
});

test('a double submit and then a teammate’s submit of the same quote give one order', async () => {
  const { id } = buildOrderRequest(quote.id);
  const teammate = await signUpTeammate(user);

  const ownOrders = await sendConcurrently(2, () => submitOrder(user, quote.id, { id }));
  const teammateOrder = await submitOrder(teammate, quote.id);

  expect([...ownOrders, teammateOrder].map(order => order.id)).toEqual([id, id, id]);
});

test('concurrent submits with different ids give one order', async () => {
  const orders = await sendConcurrently(6, () => submitOrder(user, quote.id));

  expect(new Set(orders.map(order => order.id)).size).toBe(1);
});

test('the quote of a cancelled order can be ordered again', async () => {
  const firstOrder = await submitOrder(user, quote.id);
  await setOrderStatus(user, firstOrder.id, { status: 'cancelled' });

  const secondOrder = await submitOrder(user, quote.id);

  expect(secondOrder).toMatchObject({ status: 'submitted', number: firstOrder.number + 1 });
});

test('ordering requires Pro', async () => {
  await setPlan(user, 'free');

  expectApiError(await requestOrder(), 402, { code: 'planRequired' });
});

test('a repeated request succeeds after the plan has ended', async () => {
  const { id } = await submitOrder(user, quote.id);
  await setPlan(user, 'free');

  expect(await submitOrder(user, quote.id, { id })).toMatchObject({ id });
});

test('an expired quote is rejected', async () => {
  await server.context.database
    .update(quotes)
    .set({ expiresAt: new Date(0) })
    .where(eq(quotes.id, quote.id));

  expectApiError(await requestOrder(), 422, { code: 'quoteExpired' });
});

test('a deposit above what the payment provider accepts is rejected', async () => {
  await saveProduct(server.context, { ...getCountertop(), pricePerFtCents: 30_000_000 });
  const largeQuote = await createQuote(user, design.id);

  expectApiError(await requestOrder(buildOrderRequest(largeQuote.id)), 422, { code: 'depositOutOfRange' });
});

test('a blank shipping address is rejected', async () => {
  const body = buildOrderRequest(quote.id, { shippingAddress: { name: 'Site', address: ' ', phone: '5125550100' } });

  expectApiError(await requestOrder(body), 400, { code: 'invalidRequest' });
});

test("another team's quote is not found", async () => {
  user = await signUpUser(server.baseUrl, { plan: 'pro' });

  expectApiError(await requestOrder(), 404, { code: 'notFound' });
});

test("the id of another team's order does not reveal that order", async () => {
  const { id } = await createOrder(await signUpUser(server.baseUrl, { plan: 'pro' }));

  expectApiError(await requestOrder(buildOrderRequest(quote.id, { id })), 404, { code: 'notFound' });
});

test('the quote, PDF, order and version are unchanged after a price rise and a discontinuation', async () => {
  const order = await submitOrder(user, quote.id);
  const pdfText = await readQuotePdf(order);

  await saveProduct(server.context, { ...getCountertop(), pricePerFtCents: 99_900, active: false });

  expect(await getOrder(user, order.id)).toEqual(order);
  expect(await readQuotePdf(order)).toBe(pdfText);
  expect(await user.requestJson('GET', `/v1/quotes/${quote.id}`)).toEqual(quote);
  expect(await user.requestJson('GET', `/v1/designs/${design.id}/versions/1`)).toMatchObject({ spec: design.spec });
});

test('an order outlives its team', async () => {
  const order = await submitOrder(user, quote.id);

  await server.context.database.delete(teams).where(eq(teams.id, user.team.id));

  expect(await getOrderRecord(server.context, order.id)).toMatchObject({
    teamId: null,
    buyer: { email: user.email },
    snapshot: quote.snapshot,
  });
});
