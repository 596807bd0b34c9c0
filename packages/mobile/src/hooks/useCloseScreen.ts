// Removes the calling screen from the stack. Unlike `goBack`, it does so even
// when a 401 has opened Sign-in on top while the screen awaited a request.

import { StackActions, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

import { useStackNavigation } from './useStackNavigation';

export function useCloseScreen(): () => void {
  const navigation = useStackNavigation();
  const routeKey = useRoute().key;

  return useCallback(() => {
    const { key: stackKey, routes } = navigation.getState();
    if (!routes.some(route => route.key === routeKey)) return;
    navigation.dispatch({
      ...StackActions.pop(),
      source: routeKey,
      target: stackKey,
    });
  }, [navigation, routeKey]);
}
