import '../../support/nativeMocks';
import { Platform } from 'react-native';
import { check, checkNotifications, openSettings, request, requestNotifications } from 'react-native-permissions';
import { createNativePermissions } from '../../../src/services/native/permissions';

const permissions = createNativePermissions();

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
] as const)('maps the system status %s to %s', async (systemStatus, expectedStatus) => {
  jest.mocked(check).mockResolvedValueOnce(systemStatus);

  await expect(permissions.checkPermission('camera')).resolves.toBe(expectedStatus);
});

test.each([
  ['ios', 'camera', ['ios.permission.CAMERA']],
  ['ios', 'microphone', ['ios.permission.MICROPHONE', 'ios.permission.SPEECH_RECOGNITION']],
  ['ios', 'photos', ['ios.permission.PHOTO_LIBRARY']],
  ['android', 'camera', ['android.permission.CAMERA']],
  ['android', 'microphone', ['android.permission.RECORD_AUDIO']],
  ['android', 'photos', []],
] as const)('on %s, %s requests %j', async (platform, name, expectedPermissions) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await expect(permissions.requestPermission(name)).resolves.toBe('granted');

  expect(jest.mocked(request).mock.calls.flat()).toEqual(expectedPermissions);
});

test('does not prompt for speech recognition after the microphone is refused', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(request).mockResolvedValueOnce('blocked');

  await permissions.requestPermission('microphone');

  expect(request).toHaveBeenCalledTimes(1);
});

test('checks notifications through the notification settings', async () => {
  jest.mocked(checkNotifications).mockResolvedValueOnce({ status: 'blocked', settings: {} });

  await expect(permissions.checkPermission('notifications')).resolves.toBe('denied');
});

test('requests alerts and sounds for notifications', async () => {
  await permissions.requestPermission('notifications');

  expect(requestNotifications).toHaveBeenCalledWith(['alert', 'sound']);
});

test("opens the app's page in the system settings", async () => {
  await permissions.openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
