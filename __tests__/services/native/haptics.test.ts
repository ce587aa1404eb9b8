import '../../support/nativeMocks';
import { notificationAsync, selectionAsync } from 'expo-haptics';
import { createNativeHaptics } from '../../../src/services/native/haptics';

test('playSelection plays the selection feedback', () => {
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
