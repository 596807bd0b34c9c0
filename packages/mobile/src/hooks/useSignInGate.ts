// Runs an action that needs an account. A guest signs in on top of the current
// screen, which keeps its state, and the action runs on their return.

import { useCallback } from 'react';

import { useServices } from '../context/ServicesContext';
import { runGatedAction } from '../navigation/gatedAction';
import { useStackNavigation } from './useStackNavigation';

interface SignInGate {
  /** Drops `action` if the guest leaves Sign-in without signing in. */
  runSignedIn(action: () => unknown): void;
}

export function useSignInGate(): SignInGate {
  const { session } = useServices();
  const navigation = useStackNavigation();

  const runSignedIn = useCallback(
    (action: () => unknown) =>
      runGatedAction(
        navigation,
        () => navigation.navigate('SignIn'),
        () => Boolean(session.getValue().token),
        action
      ),
    [navigation, session]
  );
  return { runSignedIn };
}
