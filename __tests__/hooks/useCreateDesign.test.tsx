import { DELIVERY_SKU } from '@patiowright/core';
import { screen, waitFor } from '@testing-library/react-native';
import { setPlan, type ApiUser } from '../../dev/apiClient';
import { openDesigner, setSectionWidth } from '../support/designer';
import { pressButton } from '../support/interactions';
import { renderApp, restartApp, setAirplaneMode } from '../support/phone';
import { createPricedDesign, openQuote, typePercent } from '../support/quote';
import { chooseDesignAction, deleteDesignOnServer, findDesignCard, listDesigns } from '../support/saving';

const SETTINGS = {
  markupPct: 20,
  taxPct: 8.25,
  fixedDepositCents: 100_000,
  addOns: [{ sku: DELIVERY_SKU, qty: 2 }],
  customLines: [{ description: 'Demolition', qty: 1, unitCents: 90_000 }],
};

async function expectCopySettings({ user, design }: { user: ApiUser; design: { id: string } }, expected: object) {
  await waitFor(async () => {
    const copies = (await listDesigns(user)).filter(({ id }) => id !== design.id);
    expect(copies).toMatchObject([{ quoteSettings: expected }]);
  });
}

async function renderOfflineHome(options: Parameters<typeof createPricedDesign>[0]) {
  const { user, design } = await createPricedDesign(options);
  const phone = await renderApp(user);
  await findDesignCard(design.name);
  await setAirplaneMode(phone, true);
  return { user, design, phone };
}

describe('a duplicate', () => {
  test('shows the marked-up price of the original before it has synced', async () => {
    const { design } = await renderOfflineHome({ settings: { markupPct: 10 } });

    await chooseDesignAction(design.name, 'Duplicate');

    expect(await findDesignCard(`${design.name} copy`)).toHaveTextContent('$5,588', { exact: false });
  });

  test('is stored with the quote settings of the original after a restart', async () => {
    const home = await renderOfflineHome({ settings: SETTINGS });
    await chooseDesignAction(home.design.name, 'Duplicate');

    await restartApp(home.phone);
    await setAirplaneMode(home.phone, false);

    await expectCopySettings(home, SETTINGS);
  });

  test('omits only the custom lines on Free', async () => {
    const original = await createPricedDesign({ settings: SETTINGS });
    await setPlan(original.user, 'free');
    await renderApp(original.user);

    await chooseDesignAction(original.design.name, 'Duplicate');

    await expectCopySettings(original, { ...SETTINGS, customLines: [] });
  });
});

test('Save as new keeps the quote settings of the deleted design, with their unsynced edits', async () => {
  const home = await renderOfflineHome({ settings: SETTINGS });
  await openDesigner(home.design.name);
  await setSectionWidth('120');
  await pressButton('Save');
  await openQuote();
  await typePercent('Markup', '25');
  await deleteDesignOnServer(home.user, home.design.id);
  await setAirplaneMode(home.phone, false);
  await screen.findByText(/Your changes didn’t sync/);

  await pressButton('Save as new');

  await expectCopySettings(home, { ...SETTINGS, markupPct: 25 });
});
