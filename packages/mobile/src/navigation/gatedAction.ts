// Runs an action at once, or on return from the screen that allows it.

import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { StackParams } from './types';

/** Drops `action` if `isAllowed` is still false on the return from the gate. */
export function runGatedAction(
  navigation: NativeStackNavigationProp<StackParams>,
  openGate: () => void,
  isAllowed: () => boolean,
  action: () => unknown
): void {
  if (isAllowed()) {
    action();
    return;
  }
  // A second tap during the transition must not register `action` twice.
  if (!navigation.isFocused()) return;
  const unsubscribe = navigation.addListener('focus', () => {
    unsubscribe();
    if (isAllowed()) action();
  });
  openGate();
}
