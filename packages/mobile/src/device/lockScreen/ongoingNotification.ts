// The LockScreen port on Android: one ongoing notification, posted again under
// the same id. A trigger turns it stale and a timeout ends it, without the app.

import notifee, {
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {
  getAppUrlPath,
  SECOND_MS,
  type FollowDisplay,
  type WaitCard,
} from '@wayover/shared';

import { joinDetails } from '../../helpers/format';
import { translate } from '../../i18n';
import type { LockScreen } from '../../ports/lockScreen';
import { toneColors } from '../../theme/surfaceColors';

const FOLLOW_CHANNEL_ID = 'follow';
const FOLLOW_NOTIFICATION_ID = 'follow';
const STOP_ACTION_ID = 'stop-follow';
/** notifee rejects a trigger or a timeout that is not in the future. */
const MIN_DELAY_MS = 5 * SECOND_MS;

const listeners = new Set<() => void>();

function buildNotification(card: WaitCard, lifetimeMs: number): Notification {
  return {
    id: FOLLOW_NOTIFICATION_ID,
    title: translate('follow.notificationTitle', {
      wait: card.waitText,
      crossing: card.crossingName,
    }),
    body: joinDetails(card.directionText, card.timeText),
    ...(card.levelText && { subtitle: card.levelText }),
    data: { path: getAppUrlPath(card.url) },
    android: {
      channelId: FOLLOW_CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: toneColors[card.tone].fill,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      visibility: AndroidVisibility.PUBLIC,
      timeoutAfter: Math.max(lifetimeMs, MIN_DELAY_MS),
      pressAction: { id: 'default' },
      actions: [
        {
          title: translate('follow.stop'),
          pressAction: { id: STOP_ACTION_ID },
        },
      ],
    },
  };
}

async function postCard({
  content,
  staleAtMs,
  endsAtMs,
}: FollowDisplay): Promise<void> {
  // Some lock screens hide a channel of lower importance. This one has no sound.
  await notifee.createChannel({
    id: FOLLOW_CHANNEL_ID,
    name: translate('follow.channelName'),
    importance: AndroidImportance.DEFAULT,
    visibility: AndroidVisibility.PUBLIC,
    vibration: false,
    badge: false,
  });
  await notifee.cancelTriggerNotification(FOLLOW_NOTIFICATION_ID);
  await notifee.displayNotification(
    buildNotification(content.currentCard, endsAtMs - Date.now())
  );

  const timestamp = Math.max(staleAtMs, Date.now() + MIN_DELAY_MS);
  if (timestamp >= endsAtMs) return;
  await notifee.createTriggerNotification(
    buildNotification(content.staleCard, endsAtMs - timestamp),
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
    }
  );
}

export const notificationLockScreen: LockScreen = {
  async requestPermission() {
    const { authorizationStatus } = await notifee.requestPermission();
    const isBlocked =
      authorizationStatus === AuthorizationStatus.DENIED ||
      (await notifee.isChannelBlocked(FOLLOW_CHANNEL_ID));
    return isBlocked ? 'denied' : 'granted';
  },

  showCard: postCard,
  updateCard: postCard,
  // This cancels the trigger too.
  removeCard: () => notifee.cancelNotification(FOLLOW_NOTIFICATION_ID),

  async getCardState() {
    const notifications = await notifee.getDisplayedNotifications();
    return {
      isVisible: notifications.some(({ id }) => id === FOLLOW_NOTIFICATION_ID),
      activityToken: null,
    };
  },

  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

/** Treats the Stop action and a swipe, which Android 14 allows, as the end of the follow. */
export async function handleFollowEvent({
  type,
  detail,
}: Event): Promise<void> {
  const isStopRequest =
    type === EventType.DISMISSED ||
    (type === EventType.ACTION_PRESS &&
      detail.pressAction?.id === STOP_ACTION_ID);
  if (!isStopRequest || detail.notification?.id !== FOLLOW_NOTIFICATION_ID)
    return;
  await notificationLockScreen.removeCard();
  listeners.forEach(listener => listener());
}
