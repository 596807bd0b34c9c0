// The system clock and time zone.

import { getSystemTimeZone } from '@wayover/shared';
import { AppState } from 'react-native';

import type { DeviceClock } from '../ports/clock';
import { NativeUptime } from './specs/NativeUptime';

export const deviceClock: DeviceClock = {
  now: () => new Date(),
  getBootTimeMs: () => Date.now() - NativeUptime.getUptimeMs(),
  getTimeZone: getSystemTimeZone,
  subscribe(listener) {
    // Timers pause in the background, which is also where the user sets the clock.
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
