import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/session/signOut';
import { Button } from '../Button';
import { ScreenHeader } from '../ScreenHeader';

/** The header of a signed-in screen from which Account cannot be reached. */
export function SignOutHeader() {
  const dispatch = useAppDispatch();
  return (
    <ScreenHeader actions={<Button label="Sign out" variant="plain" isCompact onPress={() => dispatch(signOut())} />} />
  );
}
