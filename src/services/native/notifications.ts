import notifee, { AndroidImportance, EventType, type Event, type Notification } from '@notifee/react-native';
import { ORDER_NOTIFICATION_CHANNEL_ID } from '@patiowright/core';
import { LIGHT_COLORS } from '../../constants/colors';
import type { Notifications } from '../push';

const ANDROID_OPTIONS: Notification['android'] = {
  channelId: ORDER_NOTIFICATION_CHANNEL_ID,
  smallIcon: 'ic_notification',
  color: LIGHT_COLORS.primary,
  // Without a press action, a tap does not open the app.
  pressAction: { id: 'default' },
};

export function createNativeNotifications(): Notifications {
  const listeners = new Set<(url: string) => void>();

  function reportTap(notification: Notification | undefined): void {
    const url = notification?.data?.url;
    if (typeof url === 'string') {
      listeners.forEach(listener => listener(url));
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportTap(detail.notification);
    }
  }

  // The system also needs the channel for the messages that it shows while the app is closed.
  void notifee.createChannel({
    id: ORDER_NOTIFICATION_CHANNEL_ID,
    name: 'Order updates',
    importance: AndroidImportance.HIGH,
  });
  notifee.onBackgroundEvent(handleEvent);

  return {
    async showNotification({ title, body, tag, url }) {
      await notifee.displayNotification({ id: tag, title, body, data: { url }, android: ANDROID_OPTIONS });
    },
    subscribeToLinks(listener) {
      listeners.add(listener);
      void notifee.getInitialNotification().then(launch => reportTap(launch?.notification));
      const unsubscribe = notifee.onForegroundEvent(handleEvent);
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
  };
}
