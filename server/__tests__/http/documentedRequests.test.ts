import { createDesignSpec, type Design } from '@patiowright/core';
import { randomUUID } from 'node:crypto';
import { createDesign, createOrder, createQuote, signUpAiUser, type ApiUser } from '../../../dev/apiClient';
import { setUpTestServer } from '../support/setUpServer';

// The bodies are literals with only the documented fields. The builders of other tests add optional ones.
const SPEC = createDesignSpec('straight');
const SETTINGS = { markupPct: 10, taxPct: 8, depositPct: 50, addOns: [], customLines: [] };

const server = setUpTestServer();
let user: ApiUser;
let design: Design;

beforeAll(async () => {
  user = await signUpAiUser(server.baseUrl);
});
beforeEach(async () => {
  design = await createDesign(user, { spec: SPEC });
});

test('a design needs no client', async () => {
  const body = { id: randomUUID(), name: 'Patio', spec: SPEC };

  expect(await user.requestJson('POST', '/v1/designs', body)).toMatchObject({ id: body.id, currentVersion: 1 });
});

test('a version needs no note', async () => {
  const body = { idempotencyKey: 'first-save', baseVersion: 1, spec: SPEC };

  expect(await user.requestJson('POST', `/v1/designs/${design.id}/versions`, body)).toEqual({ version: 2 });
});

test('quote settings read back as they were written, with no line ids', async () => {
  const path = `/v1/designs/${design.id}/quote-settings`;
  const addOns = [{ sku: 'ADD-INSTALLATION', qty: 1 }];
  const body = { ...SETTINGS, addOns, customLines: [{ description: 'Permit', qty: 2.5, unitCents: 8533 }] };

  await user.requestJson('PUT', path, body);

  expect(await user.requestJson('GET', path)).toEqual(body);
});

test('a quote needs no time zone, and has its totals at the top level', async () => {
  const body = { id: randomUUID(), designId: design.id, version: 1, expectedTotalCents: 603_504, ...SETTINGS };

  const quote = await user.requestJson('POST', '/v1/quotes', body);

  expect(quote).toMatchObject({ id: body.id, subtotalCents: 558_800, totalCents: 603_504, depositCents: 301_752 });
});

test('an order needs no note, and has its status and events', async () => {
  const quote = await createQuote(user, design.id);
  const shippingAddress = { name: 'Lakeview residence', address: '1 Lake Road', phone: '555-0100' };

  const order = await user.requestJson('POST', '/v1/orders', { id: randomUUID(), quoteId: quote.id, shippingAddress });

  expect(order).toMatchObject({ status: 'submitted', events: [{ status: 'submitted', at: expect.any(String) }] });
});

test('a checkout needs no body, content type or team header', async () => {
  const order = await createOrder(user);
  const headers = { Authorization: `Bearer ${user.tokens.accessToken}` };

  const response = await fetch(`${server.baseUrl}/v1/orders/${order.id}/checkout`, { method: 'POST', headers });

  expect(await response.json()).toEqual({ checkoutUrl: expect.any(String) });
});
