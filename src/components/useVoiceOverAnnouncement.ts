import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces `message` when it appears or changes. It complements `aria-live`, which only Android implements. */
export function useVoiceOverAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);
}
