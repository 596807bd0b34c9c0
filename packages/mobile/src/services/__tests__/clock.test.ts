// The app's clock when the device's clock is set, or the device reboots, offline.

import { HOUR_MS, MINUTE_MS } from '@wayover/shared';

import { createMemoryStorage } from '../../../../../test/support/mobile/memoryPorts';
import { createAppClock } from '../clock';
import { loadStores } from '../storage/persistentStores';

let storage;
let serverTimeMs;
let bootedAtMs;
let deviceErrorMs;

async function launchClock() {
  await jest.runAllTimersAsync();
  const deviceClock = {
    now: () => new Date(serverTimeMs + deviceErrorMs),
    getBootTimeMs: () => bootedAtMs + deviceErrorMs,
  };
  return createAppClock(deviceClock, await loadStores(storage));
}

async function launchSyncedClock(errorMs) {
  deviceErrorMs = errorMs;
  const clock = await launchClock();
  clock.startOffsetSample()({ serverTimeMs, isCacheable: false });
  return clock;
}

function rebootDevice() {
  bootedAtMs = serverTimeMs;
  serverTimeMs += MINUTE_MS;
}

beforeEach(() => {
  jest.useFakeTimers();
  storage = createMemoryStorage();
  serverTimeMs = Date.parse('2027-07-16T12:20Z');
  bootedAtMs = serverTimeMs - 50 * HOUR_MS;
});

test.each([
  [HOUR_MS, 0],
  [-HOUR_MS, 0],
  [0, HOUR_MS],
  [0, -HOUR_MS],
])(
  'keeps the time when the device’s error goes from %i to %i ms while the app runs',
  async (errorBeforeMs, errorAfterMs) => {
    const clock = await launchSyncedClock(errorBeforeMs);
    serverTimeMs += 40 * MINUTE_MS;

    deviceErrorMs = errorAfterMs;

    expect(clock.now().getTime()).toBe(serverTimeMs);
  }
);

test.each([HOUR_MS, -HOUR_MS])(
  'keeps the time when an error of %i ms is corrected between launches',
  async errorMs => {
    await launchSyncedClock(errorMs);

    deviceErrorMs = 0;

    expect((await launchClock()).now().getTime()).toBe(serverTimeMs);
  }
);

test.each([0, HOUR_MS, -HOUR_MS])(
  'keeps the time across a reboot with an error of %i ms',
  async errorMs => {
    await launchSyncedClock(errorMs);

    rebootDevice();

    expect((await launchClock()).now().getTime()).toBe(serverTimeMs);
  }
);

test('keeps the time when a correction follows the launch after a reboot', async () => {
  await launchSyncedClock(HOUR_MS);
  rebootDevice();
  await launchClock();

  deviceErrorMs = 0;

  expect((await launchClock()).now().getTime()).toBe(serverTimeMs);
});
