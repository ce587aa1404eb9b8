import { screen, waitFor } from '@testing-library/react-native';
import { setPlan } from '../../../dev/apiClient';
import { pressButton } from '../../support/interactions';
import { changeAppState } from '../../support/phone';
import { listQuotes, renderQuote } from '../../support/quote';
import { chooseDesignAction, findDesignCard, renderHome } from '../../support/saving';

test('the PDF that was locked opens after the purchase', async () => {
  await renderQuote({ user: { plan: 'free' } });
  await pressButton('Generate PDF');

  await pressButton('Upgrade to Pro');

  expect(await screen.findByLabelText('PDF')).toBeOnTheScreen();
});

test('a locked action inside a sheet continues after the purchase', async () => {
  await renderQuote({ user: { plan: 'free' } });
  await pressButton('Add a line or add-on');
  await pressButton('Custom line');

  await pressButton('Upgrade to Pro');

  expect(await screen.findByLabelText('Description')).toBeOnTheScreen();
});

test('a fourth design starts after the purchase', async () => {
  await renderHome(['First patio', 'Second patio', 'Third patio']);
  await pressButton('New design');

  await pressButton('Upgrade to Pro');

  expect(await screen.findByRole('button', { name: 'Start designing' })).toBeOnTheScreen();
});

test('a duplicate beyond the design limit is made after the purchase', async () => {
  await renderHome(['First patio', 'Second patio', 'Third patio']);
  await chooseDesignAction('First patio', 'Duplicate');

  await pressButton('Upgrade to Pro');

  expect(await findDesignCard('First patio copy', 'Version 1')).toBeOnTheScreen();
});

test('closing Upgrade drops the locked action, even if the plan changes later', async () => {
  const { user, design } = await renderQuote({ user: { plan: 'free' } });
  await pressButton('Generate PDF');
  await pressButton('Close');

  await setPlan(user, 'pro');
  await changeAppState('active');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Generate PDF', busy: false })).not.toHaveProp(
      'accessibilityHint',
      'Needs an upgrade',
    ),
  );
  expect(await listQuotes(user, design.id)).toEqual([]);
});
