// The notification permission, read again on each return from the system settings.

import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { usePorts } from '../../context/ServicesContext';
import { logError } from '../../helpers/logError';
import type { NotificationPermission } from '../../ports/notifications';
import type { StoreDefinition } from '../../services/storage/persistentStores';
import { useStore } from '../useStore';

/** Android cannot tell "never asked" from "denied". */
const hasPromptedStore: StoreDefinition<boolean> = {
  key: 'hasPromptedForNotifications',
  version: 1,
  scope: 'device',
  initialValue: false,
};

export interface PermissionState {
  /** Null until it has been read. */
  permission: NotificationPermission | null;
  promptForPermission(): Promise<void>;
}

export function useNotificationPermission(): PermissionState {
  const { notifications, push } = usePorts();
  const [hasPrompted, updateHasPrompted] = useStore(hasPromptedStore);
  const [systemPermission, setSystemPermission] =
    useState<NotificationPermission | null>(null);

  const readPermission = useCallback(
    () => notifications.getPermission().then(setSystemPermission, logError),
    [notifications]
  );

  useEffect(() => {
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [readPermission]);

  async function promptForPermission(): Promise<void> {
    await push?.requestPermission();
    await readPermission();
    await updateHasPrompted(() => true);
  }

  const permission =
    systemPermission === 'denied' && !hasPrompted
      ? 'undetermined'
      : systemPermission;
  return { permission, promptForPermission };
}
