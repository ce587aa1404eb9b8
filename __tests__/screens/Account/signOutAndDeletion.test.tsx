import { screen, waitFor } from '@testing-library/react-native';
import { signInUser, type ApiUser } from '../../../dev/apiClient';
import { openAccountTab, renderAccount } from '../../support/account';
import { pressButton } from '../../support/interactions';
import { setAirplaneMode } from '../../support/phone';
import { chooseDesignAction, listDesigns, renderHome } from '../../support/saving';
import { createUser, SERVER_URL } from '../../support/server';
import { enterEmailedCode, requestCode } from '../../support/signIn';

const findSignInScreen = () => screen.findByRole('button', { name: 'Send code' });

/** Leaves the phone offline, with "Poolside bar copy" in the save queue. */
async function renderAccountWithUnsyncedDesign() {
  const { user, phone } = await renderHome(['Poolside bar']);
  await setAirplaneMode(phone, true);
  await chooseDesignAction('Poolside bar', 'Duplicate');
  await openAccountTab();
  return { user, phone };
}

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

async function deleteAccount() {
  await pressButton('Delete account');
  await pressButton('Delete my account');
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

    expect(screen.getByText(/^Changes to 1 design are only on this phone/)).toBeOnTheScreen();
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

describe('deleting the account', () => {
  test('first says that orders stay and that a subscription must be canceled', async () => {
    await renderAccount(await createUser());

    await pressButton('Delete account');

    expect(screen.getByText('Orders stay with the manufacturer')).toBeOnTheScreen();
    expect(screen.getByText(/cancel it in your app store/)).toBeOnTheScreen();
  });

  test('removes it from the server', async () => {
    const { user, email } = await createUser();
    await renderAccount(await signInUser(SERVER_URL, email));

    await deleteAccount();

    await findSignInScreen();
    expect((await signInUser(SERVER_URL, email)).user.id).not.toBe(user.id);
  });

  test("removes the user's data from the phone, and keeps that of other users", async () => {
    const { user, phone } = await renderAccountWithUnsyncedDesign();
    phone.storage.set('other-user/team/draft/1', '{}');
    await setAirplaneMode(phone, false);

    await deleteAccount();

    await findSignInScreen();
    expect(phone.storage.getAllKeys().join()).not.toContain(user.user.id);
    expect(phone.storage.getAllKeys()).toContain('other-user/team/draft/1');
  });

  test('needs a connection, and keeps the user signed in without one', async () => {
    const phone = await renderAccount(await createUser());
    await setAirplaneMode(phone, true);

    await deleteAccount();

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(await phone.secretStorage.readSecret()).not.toBeNull();
  });
});
