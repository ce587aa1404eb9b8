import { screen } from '@testing-library/react-native';
import { buildLineSumSettings, getTotal, renderQuote, typePercent } from '../support/quote';

describe('Quote totals', () => {
  test('$10,000 with markup 10%, tax 8% and deposit 50% is $11,880.00 with a $5,940.00 deposit', async () => {
    await renderQuote({ settings: buildLineSumSettings(1_000_000) });

    await typePercent('Markup', '10');
    await typePercent('Tax', '8');

    expect(screen.getByLabelText('Items, $10,000.00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Deposit, 50%' })).toBeOnTheScreen();
    expect(getTotal()).toHaveAccessibleName('Total $11,880.00, $5,940.00 deposit');
  });
});
