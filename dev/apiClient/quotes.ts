import { priceDesign, type Catalog, type CreateQuoteRequest, type Quote, type QuoteSettings } from '@patiowright/core';
import { getDesign } from './designs';
import type { ApiUser } from './users';

export function getQuoteSettings(user: ApiUser, designId: string): Promise<QuoteSettings> {
  return user.requestJson('GET', `/v1/designs/${designId}/quote-settings`);
}

export async function updateQuoteSettings(
  user: ApiUser,
  designId: string,
  changes: Partial<QuoteSettings>,
): Promise<QuoteSettings> {
  const settings = await getQuoteSettings(user, designId);
  return user.requestJson('PUT', `/v1/designs/${designId}/quote-settings`, { ...settings, ...changes });
}

/** The request that the app sends for the design's current version and settings. */
export async function buildQuoteRequest(
  user: ApiUser,
  designId: string,
  overrides: Partial<CreateQuoteRequest> = {},
): Promise<CreateQuoteRequest> {
  const { spec, currentVersion } = await getDesign(user, designId);
  const catalog = await user.requestJson<Catalog>('GET', '/v1/catalog');
  const fields = { ...(await getQuoteSettings(user, designId)), ...overrides };
  return {
    id: crypto.randomUUID(),
    designId,
    version: currentVersion,
    expectedTotalCents: priceDesign(spec, catalog, fields).totals.totalCents,
    timeZone: 'America/Chicago',
    ...fields,
  };
}

export async function createQuote(
  user: ApiUser,
  designId: string,
  overrides: Partial<CreateQuoteRequest> = {},
): Promise<Quote> {
  return user.requestJson('POST', '/v1/quotes', await buildQuoteRequest(user, designId, overrides));
}
