import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { Haptics } from '../haptics';

/** Haptic feedback only repeats what the screen shows, so a device that cannot play it is not an error. */
function ignoreRejection(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export function createNativeHaptics(): Haptics {
  return {
    playSelection: () => ignoreRejection(selectionAsync()),
    playSuccess: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Success)),
    playError: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Error)),
  };
}
