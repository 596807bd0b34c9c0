// The LockScreen port on Android: one ongoing notification, posted again under
// the same id. A foreground service keeps it current while the app is closed.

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
  HOUR_MS,
  SECOND_MS,
  type FollowDisplay,
  type WaitCard,
} from '@wayover/shared';

import { joinDetails } from '../../helpers/format';
import { logError } from '../../helpers/logError';
import { translate } from '../../i18n';
import type { LockScreen } from '../../ports/lockScreen';
import { toneColors } from '../../theme/surfaceColors';

const FOLLOW_CHANNEL_ID = 'follow';
const FOLLOW_NOTIFICATION_ID = 'follow';
const STOP_ACTION_ID = 'stop-follow';
/** notifee rejects a trigger or a timeout that is not in the future. */
const MIN_DELAY_MS = 5 * SECOND_MS;
/**
 * Android 15 crashes an app whose dataSync service runs for 6 hours. The count
 * restarts whenever the app is in the foreground, as it is when a follow starts.
 */
const MAX_SERVICE_DURATION_MS = 5 * HOUR_MS;

const listeners = new Set<() => void>();
let isServiceRunning = false;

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

function buildCurrentNotification(display: FollowDisplay): Notification {
  return buildNotification(
    display.content.currentCard,
    display.endsAtMs - Date.now()
  );
}

/** Never starts the service, which Android forbids from the background. */
async function postCard(display: FollowDisplay): Promise<void> {
  const { content, staleAtMs, endsAtMs } = display;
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
  await notifee.displayNotification(buildCurrentNotification(display));

  // The service holds no wake lock, so a trigger turns the card stale.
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

async function startService(display: FollowDisplay): Promise<void> {
  const notification = buildCurrentNotification(display);
  await notifee.displayNotification({
    ...notification,
    android: { ...notification.android, asForegroundService: true },
  });
  isServiceRunning = true;
}

/** Call once from the entry, outside React. The service runs `runTask` when it starts. */
export function registerFollowService(runTask: () => Promise<void>): void {
  notifee.registerForegroundService(() =>
    // After a rejection, notifee would leave the service running past its limit.
    runTask().catch(error => {
      logError(error);
      return notificationLockScreen.removeCard();
    })
  );
}

export const notificationLockScreen: LockScreen = {
  maxDurationMs: MAX_SERVICE_DURATION_MS,

  async requestPermission() {
    const { authorizationStatus } = await notifee.requestPermission();
    const isBlocked =
      authorizationStatus === AuthorizationStatus.DENIED ||
      (await notifee.isChannelBlocked(FOLLOW_CHANNEL_ID));
    return isBlocked ? 'denied' : 'granted';
  },

  async showCard(display) {
    // The service posts its notification later, and `getCardState` would miss it.
    await postCard(display);
    // If Android refuses the service, the open app and pushes still update the card.
    await startService(display).catch(logError);
  },

  updateCard: postCard,

  async removeCard() {
    // notifee stops the service by sending it an intent, which would create it.
    if (isServiceRunning) await notifee.stopForegroundService();
    isServiceRunning = false;
    // This cancels the trigger too.
    await notifee.cancelNotification(FOLLOW_NOTIFICATION_ID);
  },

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
