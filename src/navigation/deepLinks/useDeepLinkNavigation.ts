import { useContext, useEffect, useEffectEvent } from 'react';
import { useMe } from '../../hooks/useMe';
import { useSwitchTeam } from '../../hooks/useSwitchTeam';
import { useAppNavigation } from '../useAppNavigation';
import { PendingLinkContext, type PendingLink } from './DeepLinkProvider';

/**
 * Opens the order of a pending link. Call it above the navigator: a screen's effects run before the navigator has
 * stored its initial state, which would overwrite the navigation of a link that launched the app.
 */
export function useDeepLinkNavigation({ isEnabled }: { isEnabled: boolean }): void {
  const navigation = useAppNavigation();
  const switchTeam = useSwitchTeam();
  const { user, team } = useMe();
  const pendingLink = useContext(PendingLinkContext);

  const followLink = useEffectEvent(async ({ link: { teamId, orderId }, clearLink }: PendingLink) => {
    if (teamId !== team.id && user.teams.some(({ id }) => id === teamId)) {
      // The link stays pending for the other team's navigator.
      const isSwitched = await switchTeam(teamId);
      if (!isSwitched) {
        clearLink();
      }
    } else {
      clearLink();
      navigation.navigate('OrderDetail', { orderId });
    }
  });

  useEffect(() => {
    if (isEnabled && pendingLink) {
      void followLink(pendingLink);
    }
  }, [isEnabled, pendingLink]);
}
