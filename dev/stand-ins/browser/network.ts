// A NetworkMonitor that follows the simulated connection and the browser's own.

import type { NetworkMonitor } from '../../../packages/mobile/src/ports/network';
import { formatConnectionCookie } from './connection';
import { getDeviceSettings, watchDeviceSettings } from './deviceSettings';

/** The preview's server reads this cookie to delay or drop API requests. */
export function syncConnectionCookie(): void {
  watchDeviceSettings(({ connection }) => {
    document.cookie = `${formatConnectionCookie(location.port, connection)}; path=/`;
  });
}

export const browserNetwork: NetworkMonitor = {
  subscribe(listener) {
    const notify = (): void =>
      listener(
        navigator.onLine && getDeviceSettings().connection !== 'offline'
      );
    const stopWatching = watchDeviceSettings(notify);
    addEventListener('online', notify);
    addEventListener('offline', notify);
    return () => {
      stopWatching();
      removeEventListener('online', notify);
      removeEventListener('offline', notify);
    };
  },
};
