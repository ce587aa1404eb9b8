import { screen } from '@testing-library/react-native';
import { signUpTeammate } from '../../dev/apiClient';
import { openDesigner } from '../support/designer';
import { renderApp, setAirplaneMode } from '../support/phone';
import { renderDesignerWithLock } from '../support/saving';

describe('Edit lock', () => {
  test('while member A has the design open, member B sees it as read-only', async () => {
    const { user: memberA, design, phone } = await renderDesignerWithLock({ displayName: 'Member A' });
    // One app is rendered at a time. Without a connection, unmounting A's app does not release the lock.
    await setAirplaneMode(phone, true);
    screen.unmount();

    await renderApp(await signUpTeammate(memberA));
    await openDesigner(design.name);

    expect(await screen.findByText('Being edited by Member A')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
  });
});
