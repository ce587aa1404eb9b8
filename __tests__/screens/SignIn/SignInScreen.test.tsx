import { screen } from '@testing-library/react-native';
import { createUniqueEmail } from '../../../dev/apiClient';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { createPhone, launchApp, renderApp, setAirplaneMode } from '../../support/phone';
import { createUser, SERVER_URL } from '../../support/server';
import { enterEmailedCode, requestCode } from '../../support/signIn';

test('opens the existing account whatever the letter case of the email', async () => {
  const { email } = await createUser();
  await renderApp();

  await requestCode(email.toUpperCase());
  await enterEmailedCode(email);

  expect(await screen.findByRole('heading', { name: 'Designs' })).toBeOnTheScreen();
});

test('rejects a malformed email at the field', async () => {
  await renderApp();
  await fillField('Email', 'tester@');

  await pressButton('Send code');

  expect(await screen.findByRole('alert', { name: /Enter an email address/ })).toBeOnTheScreen();
});

test('sends the code on Retry once the connection is back', async () => {
  const email = createUniqueEmail();
  const phone = await renderApp();
  await setAirplaneMode(phone, true);
  await fillField('Email', email);
  await pressButton('Send code');
  await screen.findByRole('alert', { name: /Check your connection/ });

  await setAirplaneMode(phone, false);
  await pressButton('Retry');

  expect(await screen.findByText(email)).toBeOnTheScreen();
});

test.each([
  ['Terms', '/legal/terms'],
  ['Privacy Policy', '/legal/privacy'],
])('the %s link opens %s', async (linkName, path) => {
  const phone = await createPhone();
  const openUrl = jest.spyOn(phone, 'openUrl');
  await launchApp(phone);

  await pressControl('link', linkName);

  expect(openUrl).toHaveBeenCalledWith(`${SERVER_URL}${path}`);
});
