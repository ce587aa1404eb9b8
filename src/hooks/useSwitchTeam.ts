import { useAppDispatch } from '../store/hooks';
import { switchTeam } from '../store/session/switchTeam';
import { useMe } from './useMe';
import { useToast } from './useToast';

export function useSwitchTeam(): (teamId: string) => Promise<void> {
  const dispatch = useAppDispatch();
  const { user } = useMe();
  const { showToast } = useToast();

  return async teamId => {
    const isSwitched = await dispatch(switchTeam({ userId: user.id, teamId }));
    if (!isSwitched) {
      showToast({ message: 'You need a connection to open this team for the first time.', tone: 'warning' });
    }
  };
}
