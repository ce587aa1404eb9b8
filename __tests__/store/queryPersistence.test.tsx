import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../support/interactions';
import { renderApp, returnFromBackground, setAirplaneMode } from '../support/phone';
import { createUser } from '../support/server';

test('keeps the data of a closed screen when the app returns to the foreground without a connection', async () => {
  const phone = await renderApp(await createUser());
  await pressControl('tab', 'Account');
  await pressButton(/Company profile/);
  await screen.findByLabelText('Company name');
  await pressButton('Back');

  await setAirplaneMode(phone, true);
  await returnFromBackground();
  await pressButton(/Company profile/);

  expect(await screen.findByLabelText('Company name')).toBeOnTheScreen();
});
