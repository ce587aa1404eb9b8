import { DELIVERY_SKU, formatDate, priceDesign, type Design, type Quote } from '@patiowright/core';
import {
  createClient,
  createDesign,
  createQuote,
  saveVersion,
  signInUser,
  signUpUser,
  type ApiUser,
} from '../../../dev/apiClient';
import { uploadImage } from '../support/images';
import { fetchPages, sendConcurrently } from '../support/responses';
import { setUpTestServer } from '../support/setUpServer';

let user: ApiUser;
let design: Design;
const server = setUpTestServer();

beforeEach(async () => {
  user = await signUpUser(server.baseUrl, { plan: 'pro' });
  design = await createDesign(user);
});

describe('the snapshot', () => {
  test('holds enough of the catalog to reproduce its price', async () => {
    const { snapshot } = await createQuote(user, design.id, { addOns: [{ sku: DELIVERY_SKU, qty: 1 }] });

    expect(priceDesign(snapshot.spec, snapshot.catalog, snapshot.settings)).toEqual(snapshot.price);
  });

  test('holds the spec of the requested version', async () => {
    await saveVersion(user, design.id, { spec: { ...design.spec, fuelType: 'propane' } });

    const { snapshot } = await createQuote(user, design.id, { version: 1 });

    expect(snapshot.spec).toEqual(design.spec);
  });

  test("keeps a deleted client, without the team's notes", async () => {
    const { id, name } = await createClient(user, { name: 'Ольга Петрова', notes: 'Pays late' });
    await user.requestJson('PATCH', `/v1/designs/${design.id}`, { clientId: id });
    const quote = await createQuote(user, design.id);

    await user.requestJson('DELETE', `/v1/clients/${id}`);

    const { snapshot } = await user.requestJson<Quote>('GET', `/v1/quotes/${quote.id}`);
    expect(snapshot.client).toEqual({ id, name, phone: null, email: null, siteAddress: null });
  });

  test('holds the company profile', async () => {
    await user.requestJson('PUT', '/v1/team/company-profile', { name: 'Stone & Ember', terms: 'Net 30' });

    const { snapshot } = await createQuote(user, design.id);

    expect(snapshot.company).toMatchObject({ name: 'Stone & Ember', terms: 'Net 30' });
  });
});

describe('reuse', () => {
  test('concurrent requests with equal content give one quote', async () => {
    const [firstQuote, secondQuote] = await sendConcurrently(2, () => createQuote(user, design.id));

    expect(secondQuote).toEqual(firstQuote);
  });

  test('a repeated id returns the first quote although the design has changed', async () => {
    const quote = await createQuote(user, design.id);
    await user.requestJson('PATCH', `/v1/designs/${design.id}`, { name: 'Renamed' });

    expect(await createQuote(user, design.id, { id: quote.id })).toEqual(quote);
  });

  test('a new logo gives a new quote', async () => {
    const quote = await createQuote(user, design.id);
    await uploadImage(user, '/v1/team/company-profile/logo');

    expect((await createQuote(user, design.id)).id).not.toBe(quote.id);
  });

  test.each([
    { ageDays: 29, isReused: true },
    { ageDays: 31, isReused: false },
  ])('of a quote that is $ageDays days old is $isReused', async ({ ageDays, isReused }) => {
    const quote = await createQuote(user, design.id);
    server.clock.advanceTime({ days: ageDays });

    const laterQuote = await createQuote(await signInUser(server.baseUrl, user.email), design.id);

    expect(laterQuote.id === quote.id).toBe(isReused);
  });
});

test("a design's quotes are numbered consecutively and paged newest first", async () => {
  await sendConcurrently(3, taxPct => createQuote(user, design.id, { taxPct }));
  await createQuote(user, (await createDesign(user)).id);

  const pages = await fetchPages(user, '/v1/quotes', { designId: design.id, limit: '2' });

  expect(pages).toMatchObject([[{ number: 1003 }, { number: 1002 }], [{ number: 1001 }]]);
});

test('the number of a deleted quote is not issued again', async () => {
  const deletedQuote = await createQuote(user, design.id);
  await user.requestJson('DELETE', `/v1/designs/${design.id}`);

  const quote = await createQuote(user, (await createDesign(user)).id);

  expect(quote.number).toBe(deletedQuote.number + 1);
});

test('a quote made at 18:30 in Los Angeles carries that date, although UTC has the next', async () => {
  const clockSpy = jest.spyOn(server.clock, 'getCurrentTime').mockReturnValue(new Date('2025-03-04T18:30:00-08:00'));

  const quote = await createQuote(user, design.id, { timeZone: 'America/Los_Angeles' });

  clockSpy.mockRestore();
  expect(formatDate(quote.createdAt, quote.timeZone)).toBe('Mar 4, 2025');
});
