// The follow's foreground service, with no React tree mounted.

import notifee, { EventType } from '@notifee/react-native';
import { MINUTE_MS, SECOND_MS } from '@wayover/shared';

import { stubApi } from '../../../../../test/support/mobile/stubApi';
import {
  addHoursToNow,
  buildEstimate,
  loadSubscriberServices,
  NOW,
  ROSZKE,
} from '../../../../../test/support/mobile/surfaces';
import { ROSZKE_INBOUND } from '../../../../../test/support/waitInputs';
import { startFollow } from '../../services/follow/followCard';
import { pollUntilFollowEnds } from '../../services/follow/followPolling';
import {
  notificationLockScreen,
  registerFollowService,
} from '../lockScreen/ongoingNotification';
import { registerNotificationHandlers } from '../notifications';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock')
);

let displayedNotifications;
let serviceTask;
let serverMinutes;
let requests;

function runServiceTask() {
  const [runTask] = notifee.registerForegroundService.mock.lastCall;
  serviceTask = runTask();
}

const startService = jest.fn(runServiceTask);

async function startFollowing(runTask = pollUntilFollowEnds) {
  const services = await loadSubscriberServices();
  services.ports.lockScreen = notificationLockScreen;
  registerFollowService(() => runTask(services));
  await startFollow(services, ROSZKE, ROSZKE_INBOUND);
  await jest.advanceTimersByTimeAsync(0);
}

/** Moves the clock without running timers, as the device's sleep does. */
async function wakeDeviceAt(timeMs) {
  jest.setSystemTime(timeMs);
  await jest.advanceTimersByTimeAsync(10 * SECOND_MS);
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
  displayedNotifications = [];
  serverMinutes = 48;
  requests = stubApi({
    'GET /v1/estimates/changes': () => ({
      data: {
        isFullList: true,
        estimates: [buildEstimate({ minutes: serverMinutes })],
      },
    }),
    'PUT /v1/follow': () => ({ status: 204 }),
    'DELETE /v1/follow': () => ({ status: 204 }),
  });
  notifee.displayNotification.mockImplementation(async notification => {
    if (notification.android.asForegroundService) startService();
    else displayedNotifications = [notification];
  });
  notifee.cancelNotification.mockImplementation(async () => {
    displayedNotifications = [];
  });
  notifee.getDisplayedNotifications.mockImplementation(
    async () => displayedNotifications
  );
});

afterEach(async () => {
  await notificationLockScreen.removeCard();
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
});

test('the card shows a new wait after a minute', async () => {
  await startFollowing();
  serverMinutes = 20;

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(displayedNotifications[0].title).toBe('20 min · Röszke – Horgoš');
});

test('an update does not start the service again', async () => {
  await startFollowing();
  serverMinutes = 20;

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(startService).toHaveBeenCalledTimes(1);
});

test('the card is updated within seconds of the device waking', async () => {
  await startFollowing();
  serverMinutes = 20;

  await wakeDeviceAt(addHoursToNow(1));

  expect(displayedNotifications[0].title).toBe('20 min · Röszke – Horgoš');
});

test.each([
  [4.9, 0],
  [5, 1],
])(
  'after %d hours offline, the service has been stopped %i times',
  async (elapsedHours, expectedCallCount) => {
    await startFollowing();
    stubApi();

    await wakeDeviceAt(addHoursToNow(elapsedHours));

    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(
      expectedCallCount
    );
  }
);

describe('after a swipe', () => {
  beforeEach(async () => {
    await startFollowing();
    registerNotificationHandlers();
    const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
    await handleEvent({
      type: EventType.DISMISSED,
      detail: { notification: { id: 'follow' } },
    });
  });

  test('the service is stopped', () => {
    expect(notifee.stopForegroundService).toHaveBeenCalled();
  });

  test('the task tells the server and ends', async () => {
    await jest.advanceTimersByTimeAsync(10 * SECOND_MS);
    await serviceTask;

    expect(requests.at(-1).route).toBe('DELETE /v1/follow');
  });
});

test('a failed task stops the service', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  let rejectTask;
  await startFollowing(
    () => new Promise((_resolve, reject) => (rejectTask = reject))
  );

  rejectTask(new Error('database or disk is full'));
  await serviceTask;

  expect(notifee.stopForegroundService).toHaveBeenCalled();
});

test('the card stays when Android refuses the service', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  startService.mockImplementationOnce(() => {
    throw new Error('ForegroundServiceStartNotAllowedException');
  });

  await startFollowing();

  expect(displayedNotifications[0].title).toBe('48 min · Röszke – Horgoš');
});
