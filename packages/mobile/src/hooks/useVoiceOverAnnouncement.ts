// The iOS counterpart of `aria-live`, which React Native supports only on Android.

import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces `message` when it appears or changes, unless its screen is hidden. */
export function useVoiceOverAnnouncement(message?: string | null): void {
  // Undefined for a toast, which is outside every screen.
  const navigation = useContext(NavigationContext);
  const isVisible = useEffectEvent(() => navigation?.isFocused() ?? true);

  useEffect(() => {
    if (message && Platform.OS === 'ios' && isVisible())
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
  }, [message]);
}
