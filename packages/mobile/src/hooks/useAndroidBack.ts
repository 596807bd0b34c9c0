// Lets Android's back action undo a step inside a screen before it leaves the
// screen or the app.

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  const isFocused = useIsFocused();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled || !isFocused) return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      }
    );
    return () => subscription.remove();
  }, [isEnabled, isFocused]);
}
