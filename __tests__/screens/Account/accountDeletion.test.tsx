import { screen } from '@testing-library/react-native';
import { signInUser } from '../../../dev/apiClient';
import { renderAccount } from '../../support/account';
import { pressButton } from '../../support/interactions';
import { setAirplaneMode } from '../../support/phone';
import { createUser, SERVER_URL } from '../../support/server';
import { findSignInScreen, renderAccountWithUnsyncedDesign } from './support';

async function deleteAccount() {
  await pressButton('Delete account');
  await pressButton('Delete my account');
}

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
