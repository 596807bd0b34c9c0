// The iOS counterpart of `aria-live`, which React Native supports only on Android.

import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces `message` when it appears or changes, after any current speech. */
export function useVoiceOverAnnouncement(message?: string | null): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
  }, [message]);
}
