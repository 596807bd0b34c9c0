// Opens the screen that a tapped notification names, also after a cold start.

import { useLinkBuilder } from '@react-navigation/native';
import { useEffect } from 'react';

import { usePorts } from '../../context/ServicesContext';
import { useStackNavigation } from '../useStackNavigation';

export function useNotificationTaps(): void {
  const { notifications } = usePorts();
  // `useLinkTo` needs the container to be ready, which it is not at a cold start.
  const navigation = useStackNavigation();
  const { buildAction } = useLinkBuilder();

  useEffect(
    () =>
      notifications.subscribeToTaps(path =>
        navigation.dispatch(buildAction(path))
      ),
    [buildAction, navigation, notifications]
  );
}
