import { useAppDispatch } from '../store/hooks';
import { getErrorMessage } from '../store/http/getErrorMessage';
import { switchTeam } from '../store/session/switchTeam';
import { useMe } from './useMe';
import { useToast } from './useToast';

const OFFLINE_MESSAGE = 'You need a connection to open this team for the first time.';

/** Returns the function that switches teams. It resolves to false after a toast that says why it could not. */
export function useSwitchTeam(): (teamId: string) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const { user } = useMe();
  const { showToast } = useToast();

  return async teamId => {
    const error = await dispatch(switchTeam({ userId: user.id, teamId }));
    if (error) {
      showToast({ message: error.code === 'unreachable' ? OFFLINE_MESSAGE : getErrorMessage(error), tone: 'warning' });
    }
    return !error;
  };
}
