import type { CreateDesignRequest, Page, QuoteSettings, QuoteSummary } from '@patiowright/core';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  createDesign,
  getQuoteSettings,
  updateQuoteSettings,
  type ApiUser,
  type SignUpOptions,
} from '../../dev/apiClient';
import { openDesigner } from './designer';
import { fillField, pressButton, pressControl } from './interactions';
import { renderApp, setAirplaneMode } from './phone';
import { createUser } from './server';

/** The lines of the default design: an empty straight section of 8 ft. */
const DEFAULT_DESIGN_CENTS = 508_000;

type QuoteOptions = { user?: SignUpOptions; design?: Partial<CreateDesignRequest>; settings?: Partial<QuoteSettings> };

/** Returns the settings with which the default design's lines add up to `lineSumCents`. */
export function buildLineSumSettings(lineSumCents: number): Partial<QuoteSettings> {
  return { customLines: [{ description: 'Site work', qty: 1, unitCents: lineSumCents - DEFAULT_DESIGN_CENTS }] };
}

/** From the Designer. */
export async function openQuote() {
  await pressButton('Quote');
  await screen.findByRole('button', { name: 'Generate PDF' });
}

/** Creates a user, by default a Pro contractor, and a design with `settings` on the server. */
export async function createPricedDesign(options: QuoteOptions = {}) {
  const user = await createUser({ plan: 'pro', ...options.user });
  const design = await createDesign(user, options.design);
  await updateQuoteSettings(user, design.id, options.settings ?? {});
  return { user, design };
}

export async function launchQuote(user: ApiUser, designName: string) {
  const phone = await renderApp(user);
  await openDesigner(designName);
  await openQuote();
  return phone;
}

export async function renderQuote(options?: QuoteOptions) {
  const { user, design } = await createPricedDesign(options);
  return { user, design, phone: await launchQuote(user, design.name) };
}

/** Replaces the percent key by key, and leaves its field focused. */
export async function typePercent(label: 'Markup' | 'Tax', text: string) {
  const field = screen.getByLabelText(`${label} percent`);
  await userEvent.type(field, `${'{Backspace}'.repeat(field.props.value.length)}${text}`, { skipBlur: true });
}

export async function addCustomLine({ description = 'Demolition', quantity = '1', price = '900' } = {}) {
  await pressButton('Add a line or add-on');
  await pressButton('Custom line');
  await fillField('Description', description);
  await fillField('Quantity', quantity);
  await fillField('Price each', price);
  await pressButton('Add line');
}

export function getTotal() {
  return screen.getByLabelText(/^Total \$/);
}

export async function expectTotal(total: string) {
  await waitFor(() => expect(getTotal()).toHaveTextContent(`Total${total}`, { exact: false }));
}

export async function expectStoredSettings(
  { user, design }: { user: ApiUser; design: { id: string } },
  expected: object,
) {
  await waitFor(async () => expect(await getQuoteSettings(user, design.id)).toMatchObject(expected));
}

export async function listQuotes(user: ApiUser, designId: string): Promise<QuoteSummary[]> {
  return (await user.requestJson<Page<QuoteSummary>>('GET', `/v1/quotes?designId=${designId}`)).items;
}

/** Launches the app for a user without designs, goes offline, and opens the quote of a new straight design. */
export async function startOfflineQuote(user: ApiUser) {
  const phone = await renderApp(user);
  await screen.findByText(/No designs yet/);
  await setAirplaneMode(phone, true);
  await pressButton('New design');
  await pressControl('radio', /^Straight/);
  await pressButton('Start designing');
  await openQuote();
  return phone;
}
