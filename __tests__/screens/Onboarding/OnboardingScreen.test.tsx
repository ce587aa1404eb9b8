import { screen } from '@testing-library/react-native';
import { createUniqueEmail, signInUser } from '../../../dev/apiClient';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { renderApp, setAirplaneMode } from '../../support/phone';
import { SERVER_URL } from '../../support/server';

const createUserWithoutProfile = () => signInUser(SERVER_URL, createUniqueEmail());

async function submitProfile(): Promise<void> {
  await fillField('Your name', 'Pro tester');
  await pressControl('radio', /^Contractor/);
  await pressButton('Continue');
}

test('saves the name and account type, then opens Home', async () => {
  const user = await createUserWithoutProfile();
  await renderApp(user);

  await submitProfile();

  expect(await screen.findByRole('heading', { name: 'Designs' })).toBeOnTheScreen();
  expect(await user.requestJson('GET', '/v1/me')).toMatchObject({
    user: { displayName: 'Pro tester' },
    team: { accountType: 'contractor' },
  });
});

test('shows an error at each unanswered question', async () => {
  await renderApp(await createUserWithoutProfile());

  await pressButton('Continue');

  expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  expect(screen.getByText('Choose homeowner or contractor.')).toBeOnTheScreen();
});

test('keeps the answers when they cannot be saved', async () => {
  const phone = await renderApp(await createUserWithoutProfile());
  await setAirplaneMode(phone, true);

  await submitProfile();

  expect(await screen.findByRole('alert', { name: /Check your connection/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Pro tester');
  expect(screen.getByRole('radio', { name: /^Contractor/ })).toBeChecked();
});

test('returns to Sign in when the user signs out', async () => {
  await renderApp(await createUserWithoutProfile());

  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});
