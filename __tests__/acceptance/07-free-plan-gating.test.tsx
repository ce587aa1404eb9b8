import { screen, userEvent } from '@testing-library/react-native';
import { renderQuote } from '../support/quote';

describe('Free plan gating', () => {
  test('on a Free plan, tapping Generate PDF shows the lock and leads to Upgrade', async () => {
    await renderQuote({ user: { plan: 'free' } });
    const button = screen.getByRole('button', { name: 'Generate PDF' });
    expect(button).toHaveProp('accessibilityHint', 'Needs an upgrade');

    await userEvent.press(button);

    expect(await screen.findByRole('heading', { name: 'Send this quote as a PDF' })).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Upgrade to Pro', disabled: false })).toBeOnTheScreen();
  });
});
