import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import type { Haptics } from '../haptics';

/** Haptic feedback only repeats what the screen shows, so a device that cannot play it is not an error. */
function ignoreRejection(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

/** On Android `selectionAsync` runs the motor for 50 ms, so the ticks of a drag would merge into one vibration. */
function playTick(): Promise<void> {
  return Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick) : selectionAsync();
}

export function createNativeHaptics(): Haptics {
  return {
    playSelection: () => ignoreRejection(playTick()),
    playSuccess: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Success)),
    playError: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Error)),
  };
}
