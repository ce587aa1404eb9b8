import { DELIVERY_SKU, MAX_CUSTOM_LINE_COUNT } from '@patiowright/core';
import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { addCustomLine, expectTotal, renderQuote } from '../../support/quote';

const PERMIT_LINE = { description: 'Permit', qty: 1, unitCents: 25_000 };
const FULL_SETTINGS = { customLines: Array(MAX_CUSTOM_LINE_COUNT).fill(PERMIT_LINE) };

async function addDiscount(amountText: string) {
  await pressButton('Add a line or add-on');
  await pressButton('Discount');
  await fillField('Amount off', amountText);
  await pressButton('Add discount');
}

async function openExtraLine(name: string) {
  await pressButton(/^Add-ons and custom/);
  await pressButton(name);
}

test('Free can add an add-on and change its quantity', async () => {
  await renderQuote({ user: { plan: 'free' } });
  await pressButton('Add a line or add-on');

  await pressControl('switch', 'Curbside delivery');
  await pressButton('Increase Curbside delivery quantity');
  await pressButton('Done');

  expect(await screen.findByLabelText('Curbside delivery, $1,300.00')).toBeOnTheScreen();
});

test('an add-on is removed from its line', async () => {
  await renderQuote({ settings: { addOns: [{ sku: DELIVERY_SKU, qty: 1 }] } });
  await openExtraLine('Curbside delivery, $650.00');

  await pressControl('switch', 'Curbside delivery');
  await pressButton('Done');

  await expectTotal('$5,080.00');
});

test('the sheet shows the total with an add-on that was just switched on', async () => {
  await renderQuote();
  await pressButton('Add a line or add-on');

  await pressControl('switch', 'Curbside delivery');

  expect(screen.getByLabelText('Quote total $5,730.00')).toBeOnTheScreen();
});

test('a collapsed group expands to show a new line', async () => {
  await renderQuote({ settings: { customLines: [PERMIT_LINE] } });

  await addCustomLine({ description: 'Demolition', price: '900' });

  expect(await screen.findByLabelText('Demolition, $900.00')).toBeOnTheScreen();
});

test('a custom line is locked on Free', async () => {
  await renderQuote({ user: { plan: 'free' } });

  await pressButton('Add a line or add-on');

  expect(await screen.findByRole('button', { name: 'Custom line' })).toHaveProp(
    'accessibilityHint',
    'Needs an upgrade',
  );
});

test('two lines of 2.5 × $85.33 are $213.33 each', async () => {
  await renderQuote();

  await addCustomLine({ description: 'Labor', quantity: '2.5', price: '85.33' });
  await addCustomLine({ description: 'Labor', quantity: '2.5', price: '85.33' });

  await expectTotal('$5,506.66');
  expect(screen.getAllByLabelText('Labor, $213.33')).toHaveLength(2);
});

test('an invalid line shows each error at its field', async () => {
  await renderQuote();

  await addCustomLine({ description: ' ', quantity: '0', price: 'abc' });

  expect(await screen.findByText('Describe this line.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a quantity above zero.')).toBeOnTheScreen();
  expect(screen.getByText('Enter an amount, like 1,250.50.')).toBeOnTheScreen();
});

test('a custom line can be edited', async () => {
  await renderQuote({ settings: { customLines: [PERMIT_LINE] } });
  await openExtraLine('Permit, $250.00');
  await fillField('Quantity', '2');

  await pressButton('Update');

  await expectTotal('$5,580.00');
});

test('Undo restores a removed line', async () => {
  await renderQuote({ settings: { customLines: [PERMIT_LINE] } });
  await openExtraLine('Permit, $250.00');
  await pressButton('Remove');
  await expectTotal('$5,080.00');

  await pressButton('Undo');

  expect(await screen.findByLabelText('Permit, $250.00')).toBeOnTheScreen();
});

test('a discount is typed as a positive amount and lowers the total', async () => {
  await renderQuote({ settings: { markupPct: 10 } });

  await addDiscount('80');

  await expectTotal('$5,500.00');
});

test("a discount below the manufacturer's total is refused at the field", async () => {
  await renderQuote({ settings: { markupPct: 10 } });

  await addDiscount('500');

  expect(await screen.findByText('That discount is more than this quote allows. Try a smaller one.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount off')).toHaveDisplayValue('500');
});

test('200 lines are drawn 25 at a time', async () => {
  await renderQuote({ settings: FULL_SETTINGS });
  await pressButton(/^Add-ons and custom, 200 items/);

  await pressButton('Show more lines');

  expect(screen.getAllByLabelText('Permit, $250.00')).toHaveLength(50);
});

test('a quote with 200 lines takes no more', async () => {
  await renderQuote({ settings: FULL_SETTINGS });

  await pressButton('Add a line or add-on');

  expect(await screen.findByText(/A quote holds up to 200 custom lines/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Custom line' })).not.toBeOnTheScreen();
});
