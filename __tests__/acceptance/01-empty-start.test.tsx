import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/phone';
import { listDesigns } from '../support/saving';
import { createUser } from '../support/server';

describe('Empty start', () => {
  test('a new account with no designs shows Home with the empty state', async () => {
    await renderApp(await createUser());

    expect(await screen.findByText('No designs yet. Start your first kitchen.')).toBeOnTheScreen();
  });

  test('tapping "New design" and choosing L opens the Designer with 2 joined sections', async () => {
    const user = await createUser();
    await renderApp(user);
    await screen.findByText(/^No designs yet/);

    await pressButton('New design');
    await pressControl('radio', 'L-shaped');
    await pressButton('Start designing');

    await screen.findByText('Version 1 · Saved');
    expect(screen.getAllByRole('tab', { name: /section, 8′$/ })).toHaveLength(2);
    expect(await listDesigns(user)).toMatchObject([{ spec: { sections: [{ angleDeg: 0 }, { angleDeg: 90 }] } }]);
  });
});
