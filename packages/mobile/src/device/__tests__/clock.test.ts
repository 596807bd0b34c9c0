// The device clock against AppState's events and the uptime module.

import { AppState } from 'react-native';

import { deviceClock } from '../clock';

jest.mock('../specs/NativeUptime', () => ({
  NativeUptime: { getUptimeMs: () => 60_000 },
}));

test('the boot time is the uptime before now', () => {
  jest.useFakeTimers({ now: Date.parse('2027-07-16T12:20Z') });
  expect(deviceClock.getBootTimeMs()).toBe(Date.parse('2027-07-16T12:19Z'));
});

test.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
])('on the state %s, notifies %i times', (state, expectedCallCount) => {
  const listener = jest.fn();
  deviceClock.subscribe(listener);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;

  handleChange(state);
  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});
