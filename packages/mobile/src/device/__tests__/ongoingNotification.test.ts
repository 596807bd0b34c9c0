import notifee, {
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { buildFollowDisplay, HOUR_MS } from '@wayover/shared';

import {
  addHoursToNow,
  buildEstimate,
  NOW,
  ROSZKE,
} from '../../../../../test/support/mobile/surfaces';
import { ROSZKE_INBOUND } from '../../../../../test/support/waitInputs';
import { translate } from '../../i18n';
import { notificationLockScreen } from '../lockScreen/ongoingNotification';
import { registerNotificationHandlers } from '../notifications';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock')
);

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
});

function showCard(durationHours) {
  const source = {
    crossing: ROSZKE,
    series: ROSZKE_INBOUND,
    estimate: buildEstimate(),
    timeZone: 'Europe/Belgrade',
  };
  return notificationLockScreen.showCard(
    buildFollowDisplay(translate, source, addHoursToNow(durationHours), NOW)
  );
}

function emitBackgroundEvent(type, detail) {
  registerNotificationHandlers();
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  return handleEvent({ type, detail });
}

test('the card is a public ongoing notification that times out with the follow', async () => {
  await showCard(7);
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    title: '48 min · Röszke – Horgoš',
    body: 'Serbia → Hungary · Last report 14:20',
    data: { path: '/crossings/hu-rs-roszke?direction=BtoA&vehicle=car' },
    android: {
      ongoing: true,
      onlyAlertOnce: true,
      visibility: AndroidVisibility.PUBLIC,
      timeoutAfter: 7 * HOUR_MS,
    },
  });
});

test('a trigger replaces the notification when its estimate expires', async () => {
  await showCard(7);
  expect(notifee.createTriggerNotification.mock.lastCall).toMatchObject([
    {
      id: notifee.displayNotification.mock.lastCall[0].id,
      title: 'No recent data · Röszke – Horgoš',
    },
    { timestamp: addHoursToNow(3) + 1 },
  ]);
});

test('a follow that ends before its estimate expires has no trigger', async () => {
  await showCard(2);
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

test.each([
  ['a swipe', EventType.DISMISSED, undefined],
  ['the Stop action', EventType.ACTION_PRESS, { id: 'stop-follow' }],
])(
  '%s cancels the notification and tells the app',
  async (_cause, type, pressAction) => {
    const listener = jest.fn();
    notificationLockScreen.subscribe(listener);
    await emitBackgroundEvent(type, {
      notification: { id: 'follow' },
      pressAction,
    });
    expect(notifee.cancelNotification).toHaveBeenCalledWith('follow');
    expect(listener).toHaveBeenCalledTimes(1);
  }
);

test('dismissing an alert leaves the card', async () => {
  await emitBackgroundEvent(EventType.DISMISSED, {
    notification: { id: '17' },
  });
  expect(notifee.cancelNotification).not.toHaveBeenCalled();
});

test.each([
  ['follow', true],
  ['17', false],
])('with notification %s displayed, isVisible is %s', async (id, isVisible) => {
  notifee.getDisplayedNotifications.mockResolvedValue([{ id }]);
  expect(await notificationLockScreen.getCardState()).toEqual({
    isVisible,
    activityToken: null,
  });
});

test.each([
  [AuthorizationStatus.DENIED, false, 'denied'],
  [AuthorizationStatus.AUTHORIZED, true, 'denied'],
  [AuthorizationStatus.AUTHORIZED, false, 'granted'],
])(
  'status %i with isChannelBlocked=%s is %s',
  async (authorizationStatus, isChannelBlocked, expectedPermission) => {
    notifee.requestPermission.mockResolvedValue({ authorizationStatus });
    notifee.isChannelBlocked.mockResolvedValue(isChannelBlocked);
    expect(await notificationLockScreen.requestPermission()).toBe(
      expectedPermission
    );
  }
);
