import '../../support/nativeMocks';
import notifee, { EventType } from '@notifee/react-native';
import { createNativeNotifications } from '../../../src/services/native/notifications';

const URL = 'patiowright://link';
const DETAIL = { notification: { data: { url: URL } }, pressAction: { id: 'default' } };

function subscribeToLinks(): jest.Mock {
  const listener = jest.fn();
  createNativeNotifications().subscribeToLinks(listener);
  return listener;
}

test('shows a notification under its tag, in the channel that it creates at launch', async () => {
  await createNativeNotifications().showNotification({ title: 'Title', body: 'Body', tag: 'tag', url: URL });

  const [channel] = jest.mocked(notifee.createChannel).mock.calls[0];
  expect(jest.mocked(notifee.displayNotification).mock.calls).toMatchObject([
    [{ id: 'tag', data: { url: URL }, android: { channelId: channel.id } }],
  ]);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)('reports a tap from %s', async methodName => {
  const listener = subscribeToLinks();

  await jest.mocked(notifee[methodName]).mock.calls[0][0]({ type: EventType.PRESS, detail: DETAIL });

  expect(listener.mock.calls).toEqual([[URL]]);
});

test('ignores a dismissal', () => {
  const listener = subscribeToLinks();

  jest.mocked(notifee.onForegroundEvent).mock.calls[0][0]({ type: EventType.DISMISSED, detail: DETAIL });

  expect(listener).not.toHaveBeenCalled();
});

test('reports the tap that launched the app', async () => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValueOnce(DETAIL);

  expect(await new Promise(createNativeNotifications().subscribeToLinks)).toBe(URL);
});
