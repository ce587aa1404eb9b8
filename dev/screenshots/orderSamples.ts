import { DELIVERY_SKU, type Design, type Order, type QuoteSettings } from '@patiowright/core';
import {
  createClient,
  createDesign,
  createQuote,
  getOrder,
  submitOrder,
  updateQuoteSettings,
  type ApiUser,
} from '../apiClient';
import { getTemplateSpec, uploadTemplateThumbnail } from '../apiClient/templates';
import { expect } from '../browser/fixtures';
import { LONG_NAME } from './longName';

const SETTINGS: Partial<QuoteSettings> = { markupPct: 15, taxPct: 8.25, addOns: [{ sku: DELIVERY_SKU, qty: 1 }] };
export const POOLSIDE_BAR = { name: 'Poolside bar', clientName: 'Cedar Court HOA', templateId: 'grand-pavilion' };
export const GRILL_RUN = { name: 'Side yard grill run', clientName: 'Oak Hollow cottage', templateId: 'chefs-wall' };
export const LONG_NAMES = { ...POOLSIDE_BAR, name: LONG_NAME, clientName: LONG_NAME };
export const SEVEN_FIGURE_SETTINGS: Partial<QuoteSettings> = {
  markupPct: 112.125,
  taxPct: 8.425,
  fixedDepositCents: 125_000_000,
  addOns: [],
  customLines: [{ description: LONG_NAME, qty: 2.5, unitCents: 50_000_000 }],
};

export async function createClientDesign(
  user: ApiUser,
  { name, clientName, templateId } = POOLSIDE_BAR,
): Promise<Design> {
  const contact = { phone: '(512) 555-0118', siteAddress: '18 Cedar Court, Austin, TX' };
  const client = await createClient(user, { name: clientName, ...contact });
  const design = await createDesign(user, { name, clientId: client.id, spec: getTemplateSpec(templateId) });
  await uploadTemplateThumbnail(user, design.id, templateId);
  await updateQuoteSettings(user, design.id, SETTINGS);
  return design;
}

export async function createClientOrder(
  user: ApiUser,
  sample = POOLSIDE_BAR,
  settings: Partial<QuoteSettings> = {},
): Promise<Order> {
  const design = await createClientDesign(user, sample);
  const quote = await createQuote(user, design.id, settings);
  return submitOrder(user, quote.id, { note: 'Access is through the side gate, which is 42 inches wide.' });
}

/** The order must have a debit that is processing. */
export async function failDeposit(user: ApiUser, orderId: string): Promise<void> {
  await user.requestJson('PUT', `/dev/orders/${orderId}/payment-failure`);
  await expect.poll(() => getOrder(user, orderId)).toMatchObject({ depositState: 'failed' });
}
