import { createDesignSpec, DEFAULT_QUOTE_SETTINGS, getPart, priceDesign, type Design } from '@patiowright/core';
import {
  buildQuoteRequest,
  createClient,
  createDesign,
  createQuote,
  saveVersion,
  setPlan,
  signUpUser,
  type ApiUser,
} from '../../../dev/apiClient';
import { STARTER_CATALOG } from '../../../dev/starterCatalog';
import { saveProduct } from '../../src/catalog/catalog';
import { expectApiError } from '../support/responses';
import { setUpTestServer } from '../support/setUpServer';

const SPEC = createDesignSpec('straight');
const SPEC_COST_CENTS = priceDesign(SPEC, STARTER_CATALOG, DEFAULT_QUOTE_SETTINGS).totals.lineSumCents;
const COUNTERTOP = getPart(STARTER_CATALOG, SPEC.finishes.countertopId);

let user: ApiUser;
let design: Design;
const server = setUpTestServer();

beforeEach(async () => {
  user = await signUpUser(server.baseUrl, { plan: 'pro' });
  design = await createDesign(user, { spec: SPEC });
});
afterEach(() => saveProduct(server.context, COUNTERTOP));

test.each([
  { lineSumCents: 765_000, markupPct: 0, taxPct: 8.425, totalCents: 829_451 },
  { lineSumCents: 1_000_000, markupPct: 10, taxPct: 8, totalCents: 1_188_000 },
  { lineSumCents: 1_316_000, markupPct: 15, taxPct: 8.25, totalCents: 1_638_256 },
])(
  'lines of $lineSumCents cents with markup $markupPct and tax $taxPct total $totalCents cents',
  async ({ lineSumCents, markupPct, taxPct, totalCents }) => {
    const customLines = [{ description: 'Site work', qty: 1, unitCents: lineSumCents - SPEC_COST_CENTS }];

    const quote = await createQuote(user, design.id, { markupPct, taxPct, customLines });

    expect(quote).toMatchObject({ lineSumCents, totalCents });
  },
);

test('two lines of 2.5 × $85.33 are $213.33 each', async () => {
  const line = { description: 'Labor', qty: 2.5, unitCents: 8533 };

  const { snapshot } = await createQuote(user, design.id, { customLines: [line, line] });

  expect(snapshot.price.lines.filter(({ custom }) => custom)).toMatchObject([
    { costCents: 21_333 },
    { costCents: 21_333 },
  ]);
});

test("a homeowner's quote has no markup", async () => {
  await user.requestJson('PATCH', '/v1/me', { accountType: 'homeowner' });

  const quote = await createQuote(user, design.id, { markupPct: 20, expectedTotalCents: SPEC_COST_CENTS });

  expect(quote.snapshot.settings.markupPct).toBe(0);
});

test("a homeowner's quote omits the client that the design had before", async () => {
  const clientDesign = await createDesign(user, { clientId: (await createClient(user)).id });
  await user.requestJson('PATCH', '/v1/me', { accountType: 'homeowner' });

  const quote = await createQuote(user, clientDesign.id);

  expect(quote.snapshot.client).toBeNull();
});

test('a fixed deposit above the total is rejected', async () => {
  const body = await buildQuoteRequest(user, design.id, { fixedDepositCents: 99_000_000 });

  const response = await user.request('POST', '/v1/quotes', body);

  expectApiError(response, 422, { code: 'invalidQuoteSettings' });
});

test('a discount below the manufacturer total is rejected', async () => {
  const body = await buildQuoteRequest(user, design.id, {
    customLines: [{ description: 'Discount', qty: 1, unitCents: -1 }],
  });

  const response = await user.request('POST', '/v1/quotes', body);

  expectApiError(response, 422, { code: 'invalidQuoteSettings' });
});

test('a custom line requires Pro', async () => {
  await setPlan(user, 'free');
  const body = await buildQuoteRequest(user, design.id, {
    customLines: [{ description: 'Permit', qty: 1, unitCents: 100 }],
  });

  const response = await user.request('POST', '/v1/quotes', body);

  expectApiError(response, 402, { code: 'planRequired', feature: 'customLines' });
});

test('a price that changed since the app loaded the catalog is reported with the new total', async () => {
  const staleBody = await buildQuoteRequest(user, design.id);
  await saveProduct(server.context, { ...COUNTERTOP, pricePerFtCents: 99_900 });
  const { expectedTotalCents } = await buildQuoteRequest(user, design.id);

  const response = await user.request('POST', '/v1/quotes', staleBody);

  expectApiError(response, 409, { code: 'priceChanged', totalCents: expectedTotalCents });
});

test("a quote is unchanged after a product's price rises and it is discontinued", async () => {
  const quote = await createQuote(user, design.id);

  await saveProduct(server.context, { ...COUNTERTOP, pricePerFtCents: 99_900, active: false });

  expect(await user.requestJson('GET', `/v1/quotes/${quote.id}`)).toEqual(quote);
});

test('a design with a discontinued product still saves', async () => {
  await saveProduct(server.context, { ...COUNTERTOP, active: false });

  expect(await saveVersion(user, design.id)).toEqual({ version: 2 });
});

test('a new quote with a discontinued product is rejected with its name', async () => {
  await saveProduct(server.context, { ...COUNTERTOP, active: false });

  const response = await user.request('POST', '/v1/quotes', await buildQuoteRequest(user, design.id));

  expectApiError(response, 422, {
    code: 'productDiscontinued',
    productNames: [expect.stringContaining(COUNTERTOP.name)],
  });
});
