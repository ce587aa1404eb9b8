import '../../support/nativeMocks';
import notifee from '@notifee/react-native';
import { getApps } from '@react-native-firebase/app';
import {
  getInitialNotification,
  getMessaging,
  onMessage,
  onNotificationOpenedApp,
  setBackgroundMessageHandler,
  type RemoteMessage,
} from '@react-native-firebase/messaging';
import { createNativePush } from '../../../src/services/native/push';

const URL = 'patiowright://link';
const MESSAGE: RemoteMessage = {
  notification: { title: 'Title', body: 'Body' },
  data: { tag: 'tag', url: URL },
  fcmOptions: {},
};

function receiveInForeground(message: RemoteMessage): jest.Mock {
  const listener = jest.fn();
  createNativePush().subscribeToMessages(listener);
  jest.mocked(onMessage).mock.calls[0][1](message);
  return listener;
}

test('reports a foreground message', () => {
  expect(receiveInForeground(MESSAGE)).toHaveBeenCalledWith({ title: 'Title', body: 'Body', tag: 'tag', url: URL });
});

test('ignores a message without our data', () => {
  expect(receiveInForeground({ ...MESSAGE, data: {} })).not.toHaveBeenCalled();
});

test('leaves a background message to the system', async () => {
  createNativePush();

  await jest.mocked(setBackgroundMessageHandler).mock.calls[0][1](MESSAGE);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('reports the link of a tapped notification', () => {
  const listener = jest.fn();
  createNativePush().subscribeToLinks(listener);

  jest.mocked(onNotificationOpenedApp).mock.calls[0][1](MESSAGE);

  expect(listener).toHaveBeenCalledWith(URL);
});

test('reports the link of the notification that launched the app', async () => {
  jest.mocked(getInitialNotification).mockResolvedValueOnce(MESSAGE);

  expect(await new Promise(createNativePush().subscribeToLinks)).toBe(URL);
});

test('can be created in a build without the Firebase files', () => {
  jest.mocked(getApps).mockReturnValueOnce([]);

  createNativePush();

  expect(getMessaging).not.toHaveBeenCalled();
});
