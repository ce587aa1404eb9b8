import type { Quote } from '@patiowright/core';
import { screen } from '@testing-library/react-native';
import { createQuote, saveVersion, signUpTeammate, updateQuoteSettings } from '../../../dev/apiClient';
import { buildStraightSpec } from '../../support/designerSpecs';
import { pressButton, pressControl } from '../../support/interactions';
import { buildErrorResponse, restoreNetwork } from '../../support/network';
import { createPricedDesign, expectTotal, launchQuote } from '../../support/quote';

/** Opens a quote of $5,588.00. `buildResponse` replaces the server's answer, whose clock all tests share. */
async function renderSavedQuote(buildResponse?: (quote: Quote) => Response) {
  const { user, design } = await createPricedDesign({ settings: { markupPct: 10 } });
  const quote = await createQuote(user, design.id);
  const phone = await launchQuote(user, design.name);
  phone.network.interceptor.setValue(async (request, forwardRequest) =>
    buildResponse && request.url.endsWith(quote.id) ? buildResponse(quote) : forwardRequest(),
  );
  await pressButton('Quote 1001, $5,588.00');
  return phone;
}

function renderChangedQuote(changes: Partial<Quote>) {
  return renderSavedQuote(quote => new Response(JSON.stringify({ ...quote, ...changes })));
}

test('a teammate opens the first quote unchanged after the design and its markup have changed', async () => {
  const { user, design } = await createPricedDesign({ settings: { markupPct: 10 } });
  await createQuote(user, design.id);
  await saveVersion(user, design.id, { spec: buildStraightSpec({ widthIn: 120 }) });
  await updateQuoteSettings(user, design.id, { markupPct: 20 });
  await createQuote(user, design.id);
  await launchQuote(await signUpTeammate(user), design.name);

  await pressButton(/^Quote 1001,/);

  expect(await screen.findByText('· Version 1')).toBeOnTheScreen();
  await expectTotal('$5,588.00');
});

test('View PDF opens its PDF', async () => {
  await renderSavedQuote();

  await pressButton('View PDF');

  expect(await screen.findByLabelText('PDF')).toBeOnTheScreen();
});

test('a valid quote can be ordered', async () => {
  await renderSavedQuote();
  await screen.findByText(/Prices hold until/);

  await pressButton('Submit order');

  expect(await screen.findByRole('heading', { name: 'Ship to' })).toBeOnTheScreen();
});

test('Client view hides its markup', async () => {
  await renderSavedQuote();
  await screen.findByRole('heading', { name: 'Quote 1001' });

  await pressControl('switch', 'Client view');

  expect(screen.queryByLabelText(/^Markup/)).not.toBeOnTheScreen();
});

test('a quote made at 18:30 in Los Angeles shows that day', async () => {
  await renderChangedQuote({ createdAt: '2027-01-09T02:30:00.000Z', timeZone: 'America/Los_Angeles' });

  expect(await screen.findByLabelText('Date, Jan 8, 2027')).toBeOnTheScreen();
});

test('an expired quote cannot be ordered', async () => {
  await renderChangedQuote({ expiresAt: '2020-01-15T18:00:00.000Z' });

  expect(await screen.findByText(/Expired on Jan 15, 2020/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Submit order' })).not.toBeOnTheScreen();
});

test('an expired quote leads to the current quote of its design', async () => {
  await renderChangedQuote({ expiresAt: '2020-01-15T18:00:00.000Z' });

  await pressButton('New quote');

  expect(await screen.findByRole('button', { name: 'Generate PDF' })).toBeOnTheScreen();
});

test('Retry loads the quote after a server error', async () => {
  const phone = await renderSavedQuote(() => buildErrorResponse(500, { code: 'internalError' }));
  await screen.findByRole('button', { name: 'Retry' });
  restoreNetwork(phone);

  await pressButton('Retry');

  expect(await screen.findByRole('heading', { name: 'Quote 1001' })).toBeOnTheScreen();
});
