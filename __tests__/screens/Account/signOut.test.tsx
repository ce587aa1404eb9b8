import { screen, waitFor } from '@testing-library/react-native';
import type { ApiUser } from '../../../dev/apiClient';
import { renderAccount } from '../../support/account';
import { pressButton } from '../../support/interactions';
import { setAirplaneMode } from '../../support/phone';
import { listDesigns } from '../../support/saving';
import { createUser } from '../../support/server';
import { enterEmailedCode, requestCode } from '../../support/signIn';
import { findSignInScreen, renderAccountWithUnsyncedDesign } from './support';

async function signOutWithUnsyncedDesign() {
  const { user, phone } = await renderAccountWithUnsyncedDesign();
  await pressButton('Sign out');
  await pressButton('Sign out anyway');
  await findSignInScreen();
  await setAirplaneMode(phone, false);
  return { user, phone };
}

async function signIn({ email }: ApiUser) {
  await requestCode(email);
  await enterEmailedCode(email);
  await screen.findByRole('heading', { name: 'Designs' });
}

describe('signing out', () => {
  test('revokes the session', async () => {
    const user = await createUser();
    await renderAccount(user);

    await pressButton('Sign out');

    await findSignInScreen();
    expect((await user.request('GET', '/v1/me')).status).toBe(401);
  });

  test('forgets the tokens without a connection', async () => {
    const phone = await renderAccount(await createUser());
    await setAirplaneMode(phone, true);

    await pressButton('Sign out');

    await findSignInScreen();
    expect(await phone.secretStorage.readSecret()).toBeNull();
  });

  test('asks first when work has not synced', async () => {
    const { phone } = await renderAccountWithUnsyncedDesign();

    await pressButton('Sign out');

    expect(screen.getByText(/^Changes to 1 design are only on this device/)).toBeOnTheScreen();
    expect(await phone.secretStorage.readSecret()).not.toBeNull();
  });

  test("keeps unsynced work for the user's next sign-in", async () => {
    const { user } = await signOutWithUnsyncedDesign();

    await signIn(user);

    await waitFor(async () => expect(await listDesigns(user)).toHaveLength(2));
  });

  test("neither shows nor sends the first user's data when another user signs in on the same phone", async () => {
    const secondUser = await createUser();
    const { user: firstUser, phone } = await signOutWithUnsyncedDesign();
    const sentRequests: string[] = [];
    phone.network.interceptor.setValue(async (request, forwardRequest) => {
      sentRequests.push(`${request.headers.get('X-Team-Id')} ${await request.text()}`);
      return forwardRequest();
    });

    await signIn(secondUser);

    expect(await screen.findByText(/No designs yet/)).toBeOnTheScreen();
    expect(sentRequests.join()).not.toMatch(new RegExp(`Poolside bar|${firstUser.team.id}`));
  });
});
