// Opens the screen that a tapped notification names, also after a cold start.

import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';

import { usePorts } from '../../context/ServicesContext';

export function useNotificationTaps(): void {
  const { notifications } = usePorts();
  const linkTo = useLinkTo();
  useEffect(
    () => notifications.subscribeToTaps(linkTo),
    [linkTo, notifications]
  );
}
