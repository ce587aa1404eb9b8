import {
  deleteToken,
  getInitialNotification,
  getMessaging,
  getToken,
  onMessage,
  onNotificationOpenedApp,
  onTokenRefresh,
  setBackgroundMessageHandler,
  type RemoteMessage,
} from '@react-native-firebase/messaging';
import { z } from 'zod';
import type { Push, PushNotification } from '../push';
import { isFirebaseConfigured } from './firebase';

const notificationSchema = z.object({ title: z.string(), body: z.string(), tag: z.string(), url: z.string() });

/** The returned handler ignores a message that our server did not send, such as one from the Firebase console. */
function createMessageHandler(listener: (notification: PushNotification) => void) {
  return (message: RemoteMessage | null): void => {
    const { data: notification } = notificationSchema.safeParse({ ...message?.notification, ...message?.data });
    if (notification) {
      listener(notification);
    }
  };
}

export function createNativePush(): Push {
  if (isFirebaseConfigured()) {
    // The library expects a handler, but the system has already shown the message.
    setBackgroundMessageHandler(getMessaging(), async () => undefined);
  }

  return {
    getToken: () => getToken(getMessaging()),
    deleteToken: () => deleteToken(getMessaging()),
    subscribeToTokenRefresh: listener => onTokenRefresh(getMessaging(), listener),
    subscribeToMessages: listener => onMessage(getMessaging(), createMessageHandler(listener)),
    subscribeToLinks(listener) {
      const reportTap = createMessageHandler(({ url }) => listener(url));
      void getInitialNotification(getMessaging()).then(reportTap);
      return onNotificationOpenedApp(getMessaging(), reportTap);
    },
  };
}
