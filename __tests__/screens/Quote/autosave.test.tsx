import { act, screen, waitFor } from '@testing-library/react-native';
import { setPlan, signUpTeammate, updateQuoteSettings } from '../../../dev/apiClient';
import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { pressButton } from '../../support/interactions';
import { buildErrorResponse, restoreNetwork } from '../../support/network';
import { changeAppState, restartApp, returnFromBackground, setAirplaneMode } from '../../support/phone';
import {
  addCustomLine,
  expectStoredSettings,
  expectTotal,
  renderQuote,
  startOfflineQuote,
  typePercent,
} from '../../support/quote';
import { getScopedStorage, leaveDesigner, listDesigns } from '../../support/saving';
import { createUser } from '../../support/server';
import { createPendingEditStorage } from '../../../src/store/quoteSettings/pendingEdit';

/** Lets the server answer the next request for the design, and defers the response until `deliverResponse`. */
function deferNextResponse(phone: FakeServices, method: string) {
  let resolveResponse: (() => void) | undefined;
  phone.network.interceptor.setValue(async (request, forwardRequest) => {
    if (request.method !== method || !request.url.includes('/v1/designs/')) {
      return forwardRequest();
    }
    restoreNetwork(phone);
    const bodyText = await (await forwardRequest()).text();
    await new Promise<void>(resolve => (resolveResponse = resolve));
    return new Response(bodyText);
  });
  return {
    isDeferred: () => resolveResponse !== undefined,
    waitUntilDeferred: () => waitFor(() => expect(resolveResponse).toBeDefined()),
    deliverResponse: () => act(async () => resolveResponse?.()),
  };
}

/** Answers the next edit with a server error, after the server has stored it if `isStored`. */
function failNextEdit(phone: FakeServices, { isStored }: { isStored: boolean }): void {
  phone.network.interceptor.setValue(async (request, forwardRequest) => {
    if (request.method !== 'PATCH') {
      return forwardRequest();
    }
    restoreNetwork(phone);
    if (isStored) {
      await forwardRequest();
    }
    return buildErrorResponse(500, { code: 'internalError' });
  });
}

async function waitUntilSynced({ phone, user }: Awaited<ReturnType<typeof renderQuote>>) {
  await waitFor(() => expect(createPendingEditStorage(getScopedStorage(phone, user)).readRecords()).toEqual([]));
}

test('saves a percent when the user leaves at once', async () => {
  const rendered = await renderQuote();

  await typePercent('Tax', '8.25');
  await pressButton('Back');

  await expectStoredSettings(rendered, { taxPct: 8.25 });
});

test("the Designer's price includes a markup that was typed offline", async () => {
  const { phone } = await renderQuote();
  await setAirplaneMode(phone, true);

  await typePercent('Markup', '10');
  await pressButton('Back');

  expect(await screen.findByLabelText(/^Estimate \$5,588/)).toBeOnTheScreen();
});

test('saves offline edits after a restart and a reconnection', async () => {
  const rendered = await renderQuote();
  await setAirplaneMode(rendered.phone, true);
  await addCustomLine({ description: 'Demolition' });
  await typePercent('Markup', '15');

  await restartApp(rendered.phone);
  await setAirplaneMode(rendered.phone, false);

  await expectStoredSettings(rendered, { markupPct: 15, customLines: [{ description: 'Demolition' }] });
});

test('saves the edits of a design that was created offline', async () => {
  const user = await createUser({ plan: 'pro' });
  const phone = await startOfflineQuote(user);
  await typePercent('Markup', '15');

  await setAirplaneMode(phone, false);

  await waitFor(async () => expect(await listDesigns(user)).toMatchObject([{ quoteSettings: { markupPct: 15 } }]));
});

test('reports a server error, and saves on the retry', async () => {
  const rendered = await renderQuote();
  failNextEdit(rendered.phone, { isStored: false });

  await typePercent('Tax', '8');

  await screen.findByText(/We’ll keep trying/);
  await expectStoredSettings(rendered, { taxPct: 8 });
});

test('adds a line once when its response is lost', async () => {
  const rendered = await renderQuote();
  failNextEdit(rendered.phone, { isStored: true });

  await addCustomLine({ description: 'Demolition' });

  await screen.findByText(/We’ll keep trying/);
  await waitUntilSynced(rendered);
  await expectStoredSettings(rendered, { customLines: [{ description: 'Demolition' }] });
});

test('saves an edit that is made while an earlier one is being sent', async () => {
  const rendered = await renderQuote();
  const { waitUntilDeferred, deliverResponse } = deferNextResponse(rendered.phone, 'PATCH');
  await typePercent('Tax', '8');
  await waitUntilDeferred();

  await typePercent('Tax', '0');
  await deliverResponse();

  await expectStoredSettings(rendered, { taxPct: 0 });
});

test('ignores older settings that arrive after an edit was saved', async () => {
  const rendered = await renderQuote();
  const { isDeferred, deliverResponse } = deferNextResponse(rendered.phone, 'GET');
  // The app drops a refetch while the screen's first request is still pending.
  await waitFor(async () => {
    await returnFromBackground();
    expect(isDeferred()).toBe(true);
  });
  await typePercent('Tax', '10');
  await waitUntilSynced(rendered);

  await deliverResponse();

  await expectTotal('$5,588.00');
});

test("keeps a teammate's edits that this phone had not seen", async () => {
  const rendered = await renderQuote();
  await setAirplaneMode(rendered.phone, true);
  const permitLine = { description: 'Permit', qty: 1, unitCents: 25_000 };
  await updateQuoteSettings(await signUpTeammate(rendered.user), rendered.design.id, {
    taxPct: 8,
    customLines: [permitLine],
  });
  await addCustomLine({ description: 'Demolition' });

  await setAirplaneMode(rendered.phone, false);

  await expectStoredSettings(rendered, { taxPct: 8, customLines: [permitLine, { description: 'Demolition' }] });
});

describe('an edit that the server rejects', () => {
  async function renderRejectedLine() {
    const rendered = await renderQuote();
    await setPlan(rendered.user, 'free');
    await addCustomLine({ description: 'Demolition', price: '900' });
    await screen.findByText(/Custom lines come with Pro/);
    return rendered;
  }

  test('stays on the quote until the user discards it', async () => {
    await renderRejectedLine();
    await expectTotal('$5,980.00');

    await pressButton('Undo them');
    await pressButton('Discard');

    await expectTotal('$5,080.00');
  });

  test('is reported on Home', async () => {
    await renderRejectedLine();

    await pressButton('Back');
    await leaveDesigner();

    expect(await screen.findByText('Some work hasn’t synced.')).toBeOnTheScreen();
  });

  test('is saved after an upgrade', async () => {
    const rendered = await renderRejectedLine();

    await changeAppState('background');
    await setPlan(rendered.user, 'pro');
    await changeAppState('active');

    await expectStoredSettings(rendered, { customLines: [{ description: 'Demolition' }] });
  });
});
