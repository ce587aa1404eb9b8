import { useEffect, useState } from 'react';
import { Banner } from '../../components/Banner';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import type { PermissionStatus } from '../../services/permissions';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { requestNotifications } from '../../store/push/pushThunks';

/** Reaches a teammate who has never submitted an order, and a user who declined the system's prompt. */
export function NotificationPrompt() {
  const dispatch = useAppDispatch();
  const { permissions } = useServices();
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState<PermissionStatus>();

  // The user may be returning from Settings.
  useEffect(() => {
    void permissions.checkPermission('notifications').then(setStatus);
  }, [permissions, isAppActive]);

  if (status === 'undetermined') {
    const action = { label: 'Turn on', onPress: () => dispatch(requestNotifications()).then(setStatus) };
    return <Banner tone="neutral" icon="bell-outline" message="Get a notification at every step." action={action} />;
  }
  if (status === 'denied') {
    const action = { label: 'Open Settings', onPress: permissions.openSettings };
    return (
      <Banner
        tone="neutral"
        icon="bell-off-outline"
        message="Notifications are off, so check here for updates."
        action={action}
      />
    );
  }
  return null;
}
