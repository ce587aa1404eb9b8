import { Banner } from '../../components/Banner';
import { usePermission } from '../../hooks/usePermission';
import { useAppDispatch } from '../../store/hooks';
import { registerDeviceToken } from '../../store/push/pushThunks';

/** Reaches a teammate who has never submitted an order, and a user who declined the system's prompt. */
export function NotificationPrompt() {
  const dispatch = useAppDispatch();
  const { status, requestPermission, openSettings } = usePermission('notifications');

  async function enableNotifications(): Promise<void> {
    await requestPermission();
    await dispatch(registerDeviceToken());
  }

  if (status === 'undetermined') {
    const action = { label: 'Turn on', onPress: enableNotifications };
    return <Banner tone="neutral" icon="bell-outline" message="Get a notification at every step." action={action} />;
  }
  if (status === 'denied') {
    const action = { label: 'Open Settings', onPress: openSettings };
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
