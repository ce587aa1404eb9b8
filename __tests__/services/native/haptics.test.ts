import '../../support/nativeMocks';
import { AndroidHaptics, notificationAsync, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { createNativeHaptics } from '../../../src/services/native/haptics';

test('playSelection plays the system tick on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  createNativeHaptics().playSelection();

  expect(performAndroidHapticsAsync).toHaveBeenCalledWith(AndroidHaptics.Clock_Tick);
});

test('playSelection plays the selection feedback on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  createNativeHaptics().playSelection();

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['playSuccess', 'success'],
  ['playError', 'error'],
] as const)('%s plays the %s feedback', (methodName, expectedType) => {
  createNativeHaptics()[methodName]();

  expect(notificationAsync).toHaveBeenCalledWith(expectedType);
});
