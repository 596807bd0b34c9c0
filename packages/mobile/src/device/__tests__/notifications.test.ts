import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import {
  deviceNotifications,
  registerNotificationHandlers,
} from '../notifications';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock')
);

test.each([
  [AuthorizationStatus.NOT_DETERMINED, false, 'undetermined'],
  [AuthorizationStatus.DENIED, false, 'denied'],
  [AuthorizationStatus.AUTHORIZED, true, 'denied'],
  [AuthorizationStatus.AUTHORIZED, false, 'granted'],
  [AuthorizationStatus.PROVISIONAL, false, 'granted'],
])(
  'status %i with isChannelBlocked=%s is %s',
  async (authorizationStatus, isChannelBlocked, expectedPermission) => {
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
    notifee.isChannelBlocked.mockResolvedValue(isChannelBlocked);
    expect(await deviceNotifications.getPermission()).toBe(expectedPermission);
  }
);

test('on iOS openSettings opens the settings of the app', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await deviceNotifications.openSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('on Android openSettings opens the notification settings', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await deviceNotifications.openSettings();
  expect(notifee.openNotificationSettings).toHaveBeenCalled();
});

test('an alert is posted on the channel that was created, and opens its path', async () => {
  await deviceNotifications.showNotification({ id: '17', path: '/schengen' });
  const [channel] = notifee.createChannel.mock.lastCall;
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    data: { path: '/schengen' },
    android: { channelId: channel.id, pressAction: { id: 'default' } },
  });
});

test('on Android a launch without a notification delivers nothing', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const noNotification = Promise.resolve(null);
  notifee.getInitialNotification.mockReturnValue(noNotification);
  const listener = jest.fn();

  const unsubscribe = deviceNotifications.subscribeToTaps(listener);
  await noNotification;
  unsubscribe();

  expect(listener).not.toHaveBeenCalled();
});

test('a tap before the navigator mounts is delivered once on subscription', async () => {
  registerNotificationHandlers();
  const [handleEvent] = notifee.onForegroundEvent.mock.lastCall;
  await handleEvent({
    type: EventType.PRESS,
    detail: { notification: { data: { path: '/schengen' } } },
  });

  const listener = jest.fn();
  deviceNotifications.subscribeToTaps(listener);
  deviceNotifications.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([['/schengen']]);
});

test('on Android the launching notification is delivered', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValue({
    notification: { data: { path: '/crossings/hu-rs-roszke' } },
  });
  const path = await new Promise(resolve =>
    deviceNotifications.subscribeToTaps(resolve)
  );
  expect(path).toBe('/crossings/hu-rs-roszke');
});
