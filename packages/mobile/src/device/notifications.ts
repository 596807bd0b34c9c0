// The Notifications port on notifee.

import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { logError } from '../helpers/logError';
import { translate } from '../i18n';
import type { Notifications } from '../ports/notifications';
import { handleFollowEvent } from './lockScreen/ongoingNotification';

const ALERTS_CHANNEL_ID = 'alerts';

let tapListener: ((path: string) => void) | null = null;
/** A tap that arrived before the navigator mounted. */
let pendingPath: string | null = null;

function handleTap(notification: Notification | undefined): void {
  const path = notification?.data?.path;
  if (typeof path !== 'string') return;
  if (tapListener) tapListener(path);
  else pendingPath = path;
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) handleTap(detail.notification);
  await handleFollowEvent({ type, detail });
}

/** Call once from the entry, outside React: notifee allows one background handler. */
export function registerNotificationHandlers(): void {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

export const deviceNotifications: Notifications = {
  async getPermission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED)
      return 'undetermined';
    const isBlocked =
      authorizationStatus === AuthorizationStatus.DENIED ||
      (await notifee.isChannelBlocked(ALERTS_CHANNEL_ID));
    return isBlocked ? 'denied' : 'granted';
  },

  // notifee's own method does nothing on iOS.
  openSettings: () =>
    Platform.OS === 'android'
      ? notifee.openNotificationSettings()
      : Linking.openSettings(),

  async showNotification({ id, title, body, path }) {
    await notifee.createChannel({
      id: ALERTS_CHANNEL_ID,
      name: translate('alerts.channelName'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.displayNotification({
      id,
      title,
      body,
      data: { path },
      android: {
        channelId: ALERTS_CHANNEL_ID,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    });
  },

  clearNotifications: () => notifee.cancelDisplayedNotifications(),

  subscribeToTaps(listener) {
    tapListener = listener;
    if (pendingPath) listener(pendingPath);
    pendingPath = null;
    // iOS reports the launching tap as an event instead.
    if (Platform.OS === 'android') {
      notifee
        .getInitialNotification()
        .then(launch => handleTap(launch?.notification), logError);
    }
    return () => {
      tapListener = null;
    };
  },
};
