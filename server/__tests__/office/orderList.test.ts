import type { Order } from '@patiowright/core';
import { createOrder, progressOrder, signUpUser } from '../../../dev/apiClient';
import { PAGE_SIZE } from '../../src/office/pageRange';
import { getPageText, signInAsStaff } from '../support/office';
import type { PageClient } from '../support/pageClient';
import { setUpTestServer } from '../support/setUpServer';

const server = setUpTestServer();
let browser: PageClient;
let oldestOrder: Order;

beforeAll(async () => {
  browser = await signInAsStaff(server);
  const buyer = await signUpUser(server.baseUrl, {
    plan: 'pro',
    email: 'quarry@example.com',
    displayName: 'Ольга Петрова',
  });
  oldestOrder = await createOrder(buyer, { design: { name: 'Lakeview patio' } });
  await progressOrder(buyer, oldestOrder.id, { status: 'shipped' });
  const otherBuyer = await signUpUser(server.baseUrl, { plan: 'pro', email: 'other@example.com' });
  await Promise.all(Array.from({ length: PAGE_SIZE }, () => createOrder(otherBuyer)));
});

async function listOrderNumbers(query: Record<string, string> = {}): Promise<number[]> {
  const page = await browser.openPage(`/office/orders?${new URLSearchParams(query)}`);
  return [...getPageText(page).matchAll(/Order (\d+) ·/g)].map(([, number]) => Number(number));
}

test('the first page has the newest orders first', async () => {
  const expectedNumbers = Array.from({ length: PAGE_SIZE }, (_, index) => oldestOrder.number + PAGE_SIZE - index);

  expect(await listOrderNumbers()).toEqual(expectedNumbers);
});

test.each(['2', '99'])('page %s has the remaining order', async page => {
  expect(await listOrderNumbers({ page })).toEqual([oldestOrder.number]);
});

test('the link to the next page keeps the search', async () => {
  const { html } = await browser.openPage('/office/orders?search=Austin');

  expect(html).toContain('href="/office/orders?search=Austin&amp;page=2"');
});

test.each(['1001', '#1001', 'Order 1001', 'LAKEVIEW', 'quarry@', 'Петрова'])(
  'a search for %s finds the order',
  async search => {
    expect(await listOrderNumbers({ search })).toEqual([oldestOrder.number]);
  },
);

test('an order without a picture shows its plan', async () => {
  const { html } = await browser.openPage('/office/orders');

  expect(html).toMatch(/class="thumbnail"[^>]*><svg xmlns/);
});

test('a search without matches says so', async () => {
  const { html } = await browser.openPage('/office/orders?search=99999999999');

  expect(html).toContain('No matching orders');
});

test('the status filter lists only the orders in that status', async () => {
  expect(await listOrderNumbers({ status: 'shipped' })).toEqual([oldestOrder.number]);
});

test('each status shows its count, whatever the filter', async () => {
  const page = await browser.openPage('/office/orders?status=shipped');

  expect(getPageText(page)).toContain('All 26 Submitted 25 Deposit paid 0 In production 0 Shipped 1');
});

test('the counts follow the search', async () => {
  const page = await browser.openPage('/office/orders?search=Lakeview');

  expect(getPageText(page)).toContain('All 1 Submitted 0');
});
