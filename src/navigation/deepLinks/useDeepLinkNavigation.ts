import { useContext, useEffect } from 'react';
import { useMe } from '../../hooks/useMe';
import { useAppDispatch } from '../../store/hooks';
import { useAppNavigation } from '../useAppNavigation';
import { PendingLinkContext } from './DeepLinkProvider';

/** Opens the order of a pending link, after switching to its team if that is another of the user's teams. */
export function useDeepLinkNavigation(): void {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { user, team } = useMe();
  const pendingLink = useContext(PendingLinkContext);
  const isOtherTeam = user.teams.some(({ id }) => id === pendingLink?.link.teamId && id !== team.id);

  useEffect(() => {
    if (!pendingLink) {
      return;
    }
    const { teamId, orderId } = pendingLink.link;
    if (isOtherTeam) {
      void dispatch((_dispatch, _getState, { sessionManager }) => sessionManager.switchTeam(teamId));
    } else {
      pendingLink.clearLink();
      navigation.navigate('OrderDetail', { orderId });
    }
  }, [pendingLink, isOtherTeam, dispatch, navigation]);
}
