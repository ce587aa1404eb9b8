import { screen } from '@testing-library/react-native';
import { openDesigner, setSectionWidth } from '../../support/designer';
import { buildStraightSpec, SINK_ITEM, SINK_SPEC } from '../../support/designerSpecs';
import { pressButton, pressControl } from '../../support/interactions';
import { renderApp, restartApp, setAirplaneMode } from '../../support/phone';
import { createPricedDesign, expectTotal, openQuote, renderQuote, startOfflineQuote } from '../../support/quote';
import { createUser } from '../../support/server';

const UNPOWERED_SPEC = buildStraightSpec({ items: [{ productSku: 'FRG-COYOTE-24', offsetIn: 10 }] });
const POWER_WARNING = 'The refrigerator needs power, and this design has no outlet.';

test('a group expands to its priced lines', async () => {
  await renderQuote({ design: { spec: SINK_SPEC } });

  await pressButton('Island and finishes, 4 items, $5,080.00');

  expect(screen.getByLabelText('Island frame, $1,920.00')).toHaveTextContent(/8 ft × \$240\.00/);
});

test('a product that the customer owns is listed at no cost', async () => {
  await renderQuote({ design: { spec: buildStraightSpec({ items: [{ ...SINK_ITEM, isCustomerSupplied: true }] }) } });

  await pressButton('Appliances, 1 item, $0.00');

  expect(screen.getByText('Already owned')).toBeOnTheScreen();
});

test('a homeowner has neither markup nor Client view', async () => {
  await renderQuote({ user: { accountType: 'homeowner' } });

  expect(screen.queryByLabelText(/Markup/)).not.toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: 'Client view' })).not.toBeOnTheScreen();
});

describe('power warning', () => {
  test('does not block the PDF', async () => {
    await renderQuote({ design: { spec: UNPOWERED_SPEC } });
    await screen.findByText(POWER_WARNING);

    await pressButton('Generate PDF');

    expect(await screen.findByRole('heading', { name: 'Quote PDF' })).toBeOnTheScreen();
  });

  test("Fix offers the outlet in the Designer's checks", async () => {
    await renderQuote({ design: { spec: UNPOWERED_SPEC } });

    await pressButton('Fix');

    expect(await screen.findByRole('button', { name: 'Add outlet' })).toBeOnTheScreen();
  });
});

describe('Client view', () => {
  test('shows marked-up amounts, and neither the markup nor a cost', async () => {
    await renderQuote({ settings: { markupPct: 10 } });
    await pressButton(/^Island and finishes/);

    await pressControl('switch', 'Client view');

    expect(screen.getByLabelText('Island frame, $2,112.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Items, $5,588.00')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Markup/)).not.toBeOnTheScreen();
    expect(screen.queryByText(/5,080|1,920|240/)).not.toBeOnTheScreen();
  });

  test("has no way to the order's review, which shows the cost", async () => {
    await renderQuote();

    await pressControl('switch', 'Client view');

    expect(screen.queryByRole('button', { name: 'Submit order' })).not.toBeOnTheScreen();
  });

  test('stays on after a restart', async () => {
    const { design, phone } = await renderQuote();
    await pressControl('switch', 'Client view');

    await restartApp(phone);
    await openDesigner(design.name);
    await openQuote();

    expect(screen.queryByLabelText(/Markup/)).not.toBeOnTheScreen();
  });

  test('stays on after a visit to the Designer', async () => {
    await renderQuote();
    await pressControl('switch', 'Client view');

    await pressButton('Back');
    await openQuote();

    expect(screen.getByRole('switch', { name: 'Client view' })).toBeChecked();
  });
});

describe('offline', () => {
  test('prices a design whose quote was never opened, after a restart', async () => {
    const { user, design } = await createPricedDesign({ settings: { markupPct: 10 } });
    const phone = await renderApp(user);
    await screen.findByText(design.name);
    await setAirplaneMode(phone, true);
    await restartApp(phone);

    await openDesigner(design.name);
    await openQuote();

    await expectTotal('$5,588.00');
  });

  test("prices a new design with the team's defaults", async () => {
    const user = await createUser({ plan: 'pro' });
    await user.requestJson('PUT', '/v1/team/quote-defaults', { markupPct: 10, taxPct: 8, depositPct: 30 });

    await startOfflineQuote(user);

    await expectTotal('$6,035.04');
  });
});

test('prices the unsaved changes', async () => {
  await renderQuote();
  await pressButton('Back');
  await setSectionWidth('108');

  await openQuote();

  await expectTotal('$5,695.00');
});
