import { DELIVERY_SKU, type Part } from '@patiowright/core';
import { screen } from '@testing-library/react-native';
import { createClient } from '../../../dev/apiClient';
import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { setSectionWidth } from '../../support/designer';
import { pressButton, pressControl } from '../../support/interactions';
import { failRequests, transformNextCatalog } from '../../support/network';
import { returnFromBackground, setAirplaneMode } from '../../support/phone';
import { expectTotal, listQuotes, openQuote, renderQuote, typePercent } from '../../support/quote';

async function generatePdf() {
  await pressButton('Generate PDF');
  await screen.findByLabelText('PDF');
}

async function renderUnsavedQuote() {
  const rendered = await renderQuote();
  await pressButton('Back');
  await setSectionWidth('108');
  await openQuote();
  return rendered;
}

async function changeCachedPart(phone: FakeServices, sku: string, changes: Partial<Part>) {
  transformNextCatalog(phone, products =>
    products.map(product => (product.sku === sku ? { ...product, ...changes } : product)),
  );
  await returnFromBackground();
}

test('the PDF includes a markup whose field is still focused', async () => {
  const { user, design } = await renderQuote();
  await typePercent('Markup', '10');

  await generatePdf();

  expect(await listQuotes(user, design.id)).toMatchObject([{ totalCents: 558_800 }]);
});

test('an unchanged quote keeps its number', async () => {
  const { user, design } = await renderQuote();
  await generatePdf();
  await pressButton(/^(Back|Close)$/);

  await generatePdf();

  expect(await listQuotes(user, design.id)).toHaveLength(1);
});

test('Submit order opens the review of the quote on the screen', async () => {
  const { user, design } = await renderQuote();
  await typePercent('Tax', '10');

  await pressButton('Submit order');

  await screen.findByRole('heading', { name: 'Ship to' });
  expect(await listQuotes(user, design.id)).toMatchObject([{ totalCents: 558_800 }]);
});

test('a client who is chosen on the quote receives the order', async () => {
  const { user } = await renderQuote();
  const client = await createClient(user);
  await pressButton(/^Client, Add/);
  await pressControl('radio', new RegExp(client.name));
  await screen.findByRole('button', { name: `Client, ${client.name}` });

  await pressButton('Submit order');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue(client.name);
});

test.each(['Generate PDF', 'Submit order'])('%s is locked on Free', async name => {
  await renderQuote({ user: { plan: 'free' } });

  expect(screen.getByRole('button', { name })).toHaveProp('accessibilityHint', 'Needs an upgrade');
});

test('Save and continue quotes the unsaved changes as a new version', async () => {
  const { user, design } = await renderUnsavedQuote();
  await pressButton('Generate PDF');

  await pressButton('Save and continue');

  await screen.findByLabelText('PDF');
  expect(await listQuotes(user, design.id)).toMatchObject([{ version: 2, totalCents: 569_500 }]);
});

test('declining to save the changes creates no quote', async () => {
  const { user, design } = await renderUnsavedQuote();
  await pressButton('Generate PDF');

  await pressButton('Cancel');

  expect(await screen.findByRole('button', { name: 'Submit order', disabled: false })).toBeOnTheScreen();
  expect(await listQuotes(user, design.id)).toEqual([]);
});

test('a save that the server postpones stops the quote and says why', async () => {
  const { phone } = await renderUnsavedQuote();
  failRequests(phone, '/versions');
  await pressButton('Generate PDF');

  await pressButton('Save and continue');

  expect(await screen.findByText(/Your last save is still syncing/)).toBeOnTheScreen();
});

test('after Save, the quote refers to the new version', async () => {
  const { user, design } = await renderUnsavedQuote();
  await pressButton('Save');
  await screen.findByText('· Version 2');

  await generatePdf();

  expect(await listQuotes(user, design.id)).toMatchObject([{ version: 2, totalCents: 569_500 }]);
});

test('offline, Submit order says that it needs a connection', async () => {
  const { phone } = await renderQuote();
  await setAirplaneMode(phone, true);

  await pressButton('Submit order');

  expect(await screen.findByText(/PDFs and orders need a connection/)).toBeOnTheScreen();
});

test('an invalid percent creates no quote', async () => {
  const { user, design } = await renderQuote();
  await typePercent('Tax', '35');

  await pressButton('Generate PDF');

  expect(screen.getAllByText('Tax can be 0% to 30%.')).toHaveLength(2);
  expect(await listQuotes(user, design.id)).toEqual([]);
});

test('a markup that no longer covers the discount shows why', async () => {
  await renderQuote({
    settings: { markupPct: 10, customLines: [{ description: 'Discount', qty: 1, unitCents: -8_000 }] },
  });

  await typePercent('Markup', '0');

  expect(screen.getByText(/That discount is more than this quote allows/)).toBeOnTheScreen();
});

test("a changed price shows the server's total in place of a PDF", async () => {
  const { phone } = await renderQuote({ settings: { addOns: [{ sku: DELIVERY_SKU, qty: 1 }] } });
  await changeCachedPart(phone, DELIVERY_SKU, { priceCents: 50_000 });
  await expectTotal('$5,580.00');

  await pressButton('Generate PDF');

  expect(await screen.findByText('Prices have changed. Check the new total and try again.')).toBeOnTheScreen();
  await expectTotal('$5,730.00');
});

test('a discontinued finish is named, with Fix', async () => {
  const { phone } = await renderQuote();

  await changeCachedPart(phone, 'TOP-GRANITE-BLACK', { active: false });

  expect(await screen.findByText('Black pearl granite countertop is no longer sold.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Fix' })).toBeOnTheScreen();
});

test('a discontinued add-on can be removed', async () => {
  const { phone } = await renderQuote({ settings: { addOns: [{ sku: DELIVERY_SKU, qty: 1 }] } });
  await changeCachedPart(phone, DELIVERY_SKU, { active: false });

  await pressButton('Remove');

  await expectTotal('$5,080.00');
});
