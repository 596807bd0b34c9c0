// Connectivity from NetInfo.

import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../ports/network';

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google server on iOS. The app calls no third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown, which must not block requests.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
