// The network monitor on NetInfo's real JavaScript, above a mocked native module.

import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';

NativeModules.RNCNetInfo = {
  configure: jest.fn(),
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
globalThis.fetch = jest.fn(() =>
  Promise.reject(new Error('Unexpected request'))
);

const monitor = jest.requireActual('../network').createNetworkMonitor();
const listener = jest.fn();
let unsubscribe;

function emitNativeState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

beforeEach(async () => {
  listener.mockClear();
  unsubscribe = monitor.subscribe(listener);
  await waitFor(() => expect(listener).toHaveBeenCalled());
});

afterEach(() => unsubscribe());

test.each([
  [{ type: 'cellular', isConnected: true }, true],
  [{ type: 'none', isConnected: false }, false],
  [{ type: 'unknown', isConnected: null }, true],
])('reports %j as %s', (state, expected) => {
  listener.mockClear();
  emitNativeState(state);
  expect(listener).toHaveBeenLastCalledWith(expected);
});

test('sends no reachability request', () => {
  emitNativeState({ type: 'wifi', isConnected: true });
  expect(fetch).not.toHaveBeenCalled();
});

test('stops reporting after unsubscribing', () => {
  unsubscribe();
  listener.mockClear();
  emitNativeState({ type: 'none', isConnected: false });
  expect(listener).not.toHaveBeenCalled();
});
