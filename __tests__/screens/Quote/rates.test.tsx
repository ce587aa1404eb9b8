import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { buildLineSumSettings, expectTotal, getTotal, renderQuote, typePercent } from '../../support/quote';

async function setFixedDeposit(amountText: string) {
  await pressButton('Deposit, 50%');
  await pressControl('radio', 'Fixed amount');
  await fillField('Deposit amount', amountText);
  await pressButton('Set deposit');
}

test('lines of $7,650.00 with tax typed as 8.425 total $8,294.51', async () => {
  await renderQuote({ settings: buildLineSumSettings(765_000) });

  await typePercent('Tax', '8.425');

  await expectTotal('$8,294.51');
});

test('a percent out of range shows the range and leaves the total as it was', async () => {
  await renderQuote({ settings: { taxPct: 10 } });

  await typePercent('Tax', '35');

  expect(screen.getByText('Tax can be 0% to 30%.')).toBeOnTheScreen();
  await expectTotal('$5,588.00');
});

test('an empty percent counts as zero', async () => {
  await renderQuote({ settings: { markupPct: 10 } });

  await typePercent('Markup', '');

  await expectTotal('$5,080.00');
});

test('a fixed deposit replaces the percent', async () => {
  await renderQuote();

  await setFixedDeposit('1,000');

  expect(await screen.findByLabelText('Total $5,080.00, $1,000.00 deposit')).toBeOnTheScreen();
});

test('a fixed deposit shows its cents', async () => {
  await renderQuote({ settings: { fixedDepositCents: 99_950 } });

  expect(screen.getByRole('button', { name: 'Deposit, $999.50' })).toBeOnTheScreen();
});

test('a percent replaces the fixed deposit', async () => {
  await renderQuote({ settings: { fixedDepositCents: 100_000 } });
  await pressButton('Deposit, $1,000');
  await pressControl('radio', 'Percent');
  await fillField('Deposit percent', '25');

  await pressButton('Set deposit');

  await screen.findByRole('button', { name: 'Deposit, 25%' });
  expect(getTotal()).toHaveTextContent(/\$1,270\.00 deposit/);
});

test('a fixed deposit above the total is refused at the field', async () => {
  await renderQuote();

  await setFixedDeposit('5,080.01');

  expect(await screen.findByText('The deposit can’t be more than the total.')).toBeOnTheScreen();
});

test('the deposit sheet says why a fixed amount is offered', async () => {
  await renderQuote();

  await pressButton('Deposit, 50%');

  expect(await screen.findByText(/Several states cap a contractor’s deposit/)).toBeOnTheScreen();
});

test("a homeowner's deposit sheet omits the advice for contractors", async () => {
  await renderQuote({ user: { accountType: 'homeowner' } });

  await pressButton('Deposit, 50%');

  await screen.findByLabelText('Deposit percent');
  expect(screen.queryByText(/Several states cap/)).not.toBeOnTheScreen();
});
