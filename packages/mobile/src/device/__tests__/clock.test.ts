// The device clock against AppState's events.

import { AppState } from 'react-native';

import { deviceClock } from '../clock';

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
