import { screen } from '@testing-library/react-native';
import { buildSession } from '../../dev/fakes/session';
import { SessionManager } from '../../src/store/session/SessionManager';
import { readSession, writeSession } from '../../src/store/session/storedSession';
import { renderAccount } from '../support/account';
import { pressButton } from '../support/interactions';
import { recordRequestUrls, restoreNetwork } from '../support/network';
import { createPhone, launchApp, renderApp, restartApp, setAirplaneMode } from '../support/phone';
import { createUser } from '../support/server';

async function createPhoneWithTokens(overrides: { accessToken: string; refreshToken?: string }) {
  const user = await createUser();
  const phone = await createPhone();
  await writeSession(phone.secretStorage, { ...buildSession(user), tokens: { ...user.tokens, ...overrides } });
  return phone;
}

const queryHomeHeading = () => screen.queryByRole('heading', { name: 'Designs' });

test('opens Home after a restart without a connection', async () => {
  const phone = await renderApp(await createUser());
  await setAirplaneMode(phone, true);

  await restartApp(phone);

  expect(queryHomeHeading()).toBeOnTheScreen();
});

test('refreshes an expired access token once for concurrent requests', async () => {
  const phone = await createPhoneWithTokens({ accessToken: 'expired' });
  const requestUrls = recordRequestUrls(phone);

  await launchApp(phone);

  expect(queryHomeHeading()).toBeOnTheScreen();
  expect(requestUrls.filter(url => url.endsWith('/refresh'))).toHaveLength(1);
});

test('signs out when the server rejects the refresh token', async () => {
  const phone = await createPhoneWithTokens({ accessToken: 'expired', refreshToken: 'revoked' });

  await launchApp(phone);

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  expect(await readSession(phone.secretStorage)).toBeNull();
});

test('stays signed in when the reply to a refresh is lost', async () => {
  const phone = await createPhoneWithTokens({ accessToken: 'expired' });
  phone.network.interceptor.setValue(async (request, forwardRequest) => {
    const response = await forwardRequest();
    return request.url.endsWith('/refresh') ? Promise.reject(new TypeError('Network request failed')) : response;
  });
  await launchApp(phone);

  restoreNetwork(phone);
  await pressButton('Retry');

  expect(await screen.findByRole('heading', { name: 'Designs' })).toBeOnTheScreen();
});

test('opens Sign in when the stored session is corrupt', async () => {
  const phone = await createPhone();
  await phone.secretStorage.writeSecret('{"userId":');

  await launchApp(phone);

  expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

test('counts the page of a captive portal as being offline', async () => {
  const phone = await createPhone(await createUser());
  phone.network.interceptor.setValue(async () => new Response('<html>Log in to Wi-Fi</html>'));

  await launchApp(phone);

  expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
});

test('can sign out when the account does not load', async () => {
  const phone = await createPhone(await createUser());
  await setAirplaneMode(phone, true);
  await launchApp(phone);

  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

test('a team switch during a sign-out does not store the session again', async () => {
  const phone = await createPhone(await createUser());
  const sessionManager = new SessionManager(phone);
  await sessionManager.restoreSession();

  await Promise.all([sessionManager.signOut(), sessionManager.switchTeam('other-team-id')]);

  expect(await readSession(phone.secretStorage)).toBeNull();
});

test('signs out when the keychain rejects the removal of the session', async () => {
  const phone = await renderAccount(await createUser());
  phone.secretStorage.deleteSecret = () => Promise.reject(new Error('The keychain is unavailable'));

  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});
