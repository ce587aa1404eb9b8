import {
  DEFAULT_QUOTE_SETTINGS,
  DELIVERY_SKU,
  MAX_CUSTOM_LINE_COUNT,
  type Design,
  type QuoteDefaults,
  type QuoteSettings,
  type QuoteSettingsPatch,
} from '@patiowright/core';
import {
  createDesign,
  getDesign,
  getQuoteSettings,
  saveVersion,
  setPlan,
  signUpTeammate,
  signUpUser,
  updateQuoteSettings,
  type ApiResponse,
  type ApiUser,
} from '../../../dev/apiClient';
import { expectApiError } from '../support/responses';
import { setUpTestServer } from '../support/setUpServer';

const PERMIT_LINE = { description: 'Permit', qty: 1, unitCents: 25_000 };

const server = setUpTestServer();

function putSettings(user: ApiUser, design: Design, changes: Partial<QuoteSettings>): Promise<ApiResponse<unknown>> {
  return user.request('PUT', `/v1/designs/${design.id}/quote-settings`, { ...DEFAULT_QUOTE_SETTINGS, ...changes });
}

function patchSettings(user: ApiUser, design: Design, patch: QuoteSettingsPatch): Promise<ApiResponse<unknown>> {
  return user.request('PATCH', `/v1/designs/${design.id}/quote-settings`, patch);
}

function putDefaults(user: ApiUser, quoteDefaults: QuoteDefaults): Promise<QuoteDefaults> {
  return user.requestJson('PUT', '/v1/team/quote-defaults', quoteDefaults);
}

async function runAsHomeowner(contractor: ApiUser, operation: () => Promise<unknown>): Promise<void> {
  await contractor.requestJson('PATCH', '/v1/me', { accountType: 'homeowner' });
  await operation();
  await contractor.requestJson('PATCH', '/v1/me', { accountType: 'contractor' });
}

test('settings are shared with the team and carried over to later versions', async () => {
  const user = await signUpUser(server.baseUrl, { plan: 'pro' });
  const teammate = await signUpTeammate(user);
  const design = await createDesign(user);
  const changes = { markupPct: 12.5, taxPct: 8.425, fixedDepositCents: 100_000, customLines: [PERMIT_LINE] };
  await updateQuoteSettings(user, design.id, changes);

  await saveVersion(user, design.id);

  expect(await getQuoteSettings(teammate, design.id)).toMatchObject(changes);
});

test('a design carries its quote settings', async () => {
  const user = await signUpUser(server.baseUrl);
  const design = await createDesign(user);

  await updateQuoteSettings(user, design.id, { markupPct: 12.125 });

  expect((await getDesign(user, design.id)).quoteSettings.markupPct).toBe(12.125);
});

test("the team's defaults apply to new designs only", async () => {
  const user = await signUpUser(server.baseUrl);
  const earlierDesign = await createDesign(user);
  const quoteDefaults = { markupPct: 15, taxPct: 8.25, depositPct: 30 };
  await putDefaults(user, quoteDefaults);

  const laterDesign = await createDesign(user);

  expect(await getQuoteSettings(user, laterDesign.id)).toMatchObject(quoteDefaults);
  expect(await getQuoteSettings(user, earlierDesign.id)).toEqual(DEFAULT_QUOTE_SETTINGS);
});

test('a contractor who becomes a homeowner has no markup', async () => {
  const user = await signUpUser(server.baseUrl, { accountType: 'contractor' });
  const design = await createDesign(user);
  await updateQuoteSettings(user, design.id, { markupPct: 15 });

  await user.requestJson('PATCH', '/v1/me', { accountType: 'homeowner' });

  expect((await getQuoteSettings(user, design.id)).markupPct).toBe(0);
  expect((await getDesign(user, design.id)).quoteSettings.markupPct).toBe(0);
});

test.each([
  { method: 'PUT', sendSettings: putSettings },
  { method: 'PATCH', sendSettings: patchSettings },
])("a design's markup survives a homeowner's $method", async ({ sendSettings }) => {
  const user = await signUpUser(server.baseUrl, { accountType: 'contractor' });
  const design = await createDesign(user);
  await updateQuoteSettings(user, design.id, { markupPct: 15 });

  await runAsHomeowner(user, () => sendSettings(user, design, { taxPct: 8 }));

  expect(await getQuoteSettings(user, design.id)).toMatchObject({ markupPct: 15, taxPct: 8 });
});

test("the default markup survives a homeowner's change of the defaults", async () => {
  const user = await signUpUser(server.baseUrl, { accountType: 'contractor' });
  await putDefaults(user, { markupPct: 15, taxPct: 0, depositPct: 50 });

  await runAsHomeowner(user, () => putDefaults(user, { markupPct: 0, taxPct: 8, depositPct: 50 }));

  expect((await createDesign(user)).quoteSettings).toMatchObject({ markupPct: 15, taxPct: 8 });
});

test('Free can choose add-ons', async () => {
  const user = await signUpUser(server.baseUrl, { plan: 'free' });

  const response = await putSettings(user, await createDesign(user), { addOns: [{ sku: DELIVERY_SKU, qty: 1 }] });

  expect(response.status).toBe(200);
});

test('a custom line requires Pro', async () => {
  const user = await signUpUser(server.baseUrl, { plan: 'free' });

  const response = await putSettings(user, await createDesign(user), { customLines: [PERMIT_LINE] });

  expectApiError(response, 402, { code: 'planRequired', feature: 'customLines', requiredPlan: 'pro' });
});

test('after a downgrade the other settings can change while the custom lines stay', async () => {
  const user = await signUpUser(server.baseUrl, { plan: 'pro' });
  const design = await createDesign(user);
  await updateQuoteSettings(user, design.id, { customLines: [PERMIT_LINE] });
  await setPlan(user, 'free');

  const settings = await updateQuoteSettings(user, design.id, { taxPct: 8 });

  expect(settings).toMatchObject({ taxPct: 8, customLines: [PERMIT_LINE] });
});

test('after a downgrade a second copy of a custom line requires Pro', async () => {
  const user = await signUpUser(server.baseUrl, { plan: 'pro' });
  const design = await createDesign(user);
  await updateQuoteSettings(user, design.id, { customLines: [PERMIT_LINE] });
  await setPlan(user, 'free');

  const response = await putSettings(user, design, { customLines: [PERMIT_LINE, PERMIT_LINE] });

  expectApiError(response, 402, { code: 'planRequired', feature: 'customLines' });
});

test.each<[string, Partial<QuoteSettings>]>([
  ['a discount below the manufacturer total', { customLines: [{ description: 'Discount', qty: 1, unitCents: -1 }] }],
  ['a fixed deposit above the total', { fixedDepositCents: 99_000_000 }],
])('%s of the saved version is stored, since it can suit a draft', async (_description, changes) => {
  const user = await signUpUser(server.baseUrl, { plan: 'pro' });

  const response = await putSettings(user, await createDesign(user), changes);

  expect(response.status).toBe(200);
});

test('an add-on that is not in the catalog is rejected', async () => {
  const user = await signUpUser(server.baseUrl);

  const response = await putSettings(user, await createDesign(user), { addOns: [{ sku: 'ADD-UNKNOWN', qty: 1 }] });

  expectApiError(response, 422, { code: 'invalidQuoteSettings' });
});

test('concurrent patches are all applied', async () => {
  const user = await signUpUser(server.baseUrl, { plan: 'pro' });
  const design = await createDesign(user);
  const lineIds = ['first', 'second', 'third', 'fourth'];

  await Promise.all(lineIds.map(lineId => patchSettings(user, design, { customLines: { [lineId]: PERMIT_LINE } })));

  expect((await getQuoteSettings(user, design.id)).customLines).toHaveLength(lineIds.length);
});

test('a patch answers with the design, updated at that time', async () => {
  const user = await signUpUser(server.baseUrl);
  const design = await createDesign(user);
  server.clock.advanceTime({ seconds: 1 });

  const response = await patchSettings(user, design, { taxPct: 8 });

  expect(response.body).toMatchObject({ quoteSettings: { taxPct: 8 } });
  expect(response.body).not.toMatchObject({ updatedAt: design.updatedAt });
});

test('a patch that adds a custom line requires Pro', async () => {
  const user = await signUpUser(server.baseUrl, { plan: 'free' });

  const response = await patchSettings(user, await createDesign(user), { customLines: { permit: PERMIT_LINE } });

  expectApiError(response, 402, { code: 'planRequired', feature: 'customLines', requiredPlan: 'pro' });
});

test('a patch cannot exceed the limit of custom lines', async () => {
  const user = await signUpUser(server.baseUrl, { plan: 'pro' });
  const design = await createDesign(user);
  await updateQuoteSettings(user, design.id, { customLines: Array(MAX_CUSTOM_LINE_COUNT).fill(PERMIT_LINE) });

  const response = await patchSettings(user, design, { customLines: { permit: PERMIT_LINE } });

  expectApiError(response, 400, { code: 'invalidRequest' });
});
