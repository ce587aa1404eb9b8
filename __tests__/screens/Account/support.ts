import { screen } from '@testing-library/react-native';
import { openAccountTab } from '../../support/account';
import { setAirplaneMode } from '../../support/phone';
import { chooseDesignAction, renderHome } from '../../support/saving';

export const findSignInScreen = () => screen.findByRole('button', { name: 'Send code' });

/** Leaves the phone offline, with "Poolside bar copy" in the save queue. */
export async function renderAccountWithUnsyncedDesign() {
  const { user, phone } = await renderHome(['Poolside bar']);
  await setAirplaneMode(phone, true);
  await chooseDesignAction('Poolside bar', 'Duplicate');
  await openAccountTab();
  return { user, phone };
}
