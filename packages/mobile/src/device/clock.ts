// The system clock and time zone.

import { getSystemTimeZone } from '@wayover/shared';
import { AppState } from 'react-native';

import type { DeviceClock } from '../ports/clock';

export const deviceClock: DeviceClock = {
  now: () => new Date(),
  getTimeZone: getSystemTimeZone,
  subscribe(listener) {
    // Timers pause in the background, which is also where the user sets the clock.
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
