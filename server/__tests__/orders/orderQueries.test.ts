import type { OrderSummary } from '@patiowright/core';
import {
  createClient,
  createOrder,
  createQuote,
  getDesign,
  payDeposit,
  setOrderStatus,
  setPlan,
  signUpUser,
  submitOrder,
  type ApiUser,
} from '../../../dev/apiClient';
import { expectApiError, fetchPages } from '../support/responses';
import { setUpTestServer } from '../support/setUpServer';

const server = setUpTestServer();
let user: ApiUser;

beforeEach(async () => {
  user = await signUpUser(server.baseUrl, { plan: 'pro' });
});

async function fetchOrderIdPages(query: Record<string, string> = {}): Promise<string[][]> {
  const pages = await fetchPages<OrderSummary>(user, '/v1/orders', query);
  return pages.map(page => page.map(order => order.id));
}

describe('the order list', () => {
  test("pages through the team's own orders, newest first", async () => {
    await createOrder(await signUpUser(server.baseUrl, { plan: 'pro' }));
    const [first, second, third] = [await createOrder(user), await createOrder(user), await createOrder(user)];

    expect(await fetchOrderIdPages({ limit: '2' })).toEqual([[third.id, second.id], [first.id]]);
  });

  test.each(['status', 'clientId', 'designId'] as const)('filters by %s', async name => {
    const client = await createClient(user);
    const order = await createOrder(user, { design: { clientId: client.id } });
    await payDeposit(user, order.id);
    await createOrder(user);
    const filter = { status: 'depositPaid', clientId: client.id, designId: order.designId };

    expect(await fetchOrderIdPages({ [name]: filter[name] })).toEqual([[order.id]]);
  });
});

describe.each([
  ['GET', ''],
  ['POST', '/quote-pdf'],
  ['POST', '/drawings-pdf'],
] as const)('%s /v1/orders/:orderId%s', (method, pathSuffix) => {
  test('works for a team that has left Pro', async () => {
    const order = await createOrder(user);
    await setPlan(user, 'free');

    const response = await user.request(method, `/v1/orders/${order.id}${pathSuffix}`);

    expect(response.status).toBe(200);
  });

  test("does not find another team's order", async () => {
    const order = await createOrder(await signUpUser(server.baseUrl, { plan: 'pro' }));

    expectApiError(await user.request(method, `/v1/orders/${order.id}${pathSuffix}`), 404, { code: 'notFound' });
  });
});

describe('an ordered design', () => {
  test('has the status of its active order, not of a newer cancelled one', async () => {
    const { designId } = await createOrder(user);
    const newerQuote = await createQuote(user, designId, { taxPct: 5 });
    const newerOrder = await submitOrder(user, newerQuote.id);

    await setOrderStatus(user, newerOrder.id, { status: 'cancelled' });

    expect(await getDesign(user, designId)).toMatchObject({ orderStatus: 'submitted' });
  });

  test('cannot be deleted', async () => {
    const { designId } = await createOrder(user);

    expectApiError(await user.request('DELETE', `/v1/designs/${designId}`), 409, { code: 'designHasOrder' });
  });
});
