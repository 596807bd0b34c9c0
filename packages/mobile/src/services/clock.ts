// The app's one clock: the device's time, corrected by the offset that the
// server's responses reveal.

import { SECOND_MS } from '@wayover/shared';

import { logError } from '../helpers/logError';
import { createObservable } from '../helpers/observable';
import type { DeviceClock } from '../ports/clock';
import type {
  StoreDefinition,
  StoreRegistry,
} from './storage/persistentStores';

const TOLERANCE_MS = 2 * SECOND_MS;

const clockOffsetStore: StoreDefinition<number | null> = {
  key: 'clockOffset',
  version: 1,
  scope: 'device',
  initialValue: null,
};

export interface AppClock extends DeviceClock {
  /** Server time minus device time. Null before the first response. */
  getOffsetMs(): number | null;
  /** Call before a request, and pass the response's server time to the result. */
  startOffsetSample(): (serverTimeMs: number) => void;
}

export function createAppClock(
  deviceClock: DeviceClock,
  stores: StoreRegistry
): AppClock {
  const store = stores.getStore(clockOffsetStore);
  const offset = createObservable(store.getValue());
  const getDeviceTimeMs = (): number => deviceClock.now().getTime();

  function recordSample(sentAtMs: number, serverTimeMs: number): void {
    // The server read its clock at an unknown instant of the round trip, so a
    // sample only bounds the offset. The lower bound never runs ahead of it.
    const minOffsetMs = serverTimeMs - getDeviceTimeMs();
    const maxOffsetMs = serverTimeMs - sentAtMs;
    const currentOffsetMs = offset.getValue() ?? 0;
    const isWithinBounds =
      currentOffsetMs >= minOffsetMs - TOLERANCE_MS &&
      currentOffsetMs <= maxOffsetMs + TOLERANCE_MS;

    offset.setValue(isWithinBounds ? currentOffsetMs : minOffsetMs);
    store.update(offset.getValue).catch(logError);
  }

  return {
    now: () => new Date(getDeviceTimeMs() + (offset.getValue() ?? 0)),
    getTimeZone: () => deviceClock.getTimeZone(),
    getOffsetMs: offset.getValue,
    startOffsetSample() {
      const sentAtMs = getDeviceTimeMs();
      return serverTimeMs => recordSample(sentAtMs, serverTimeMs);
    },
    subscribe(listener) {
      const unsubscribeFromDevice = deviceClock.subscribe(listener);
      const unsubscribeFromOffset = offset.subscribe(listener);
      return () => {
        unsubscribeFromDevice();
        unsubscribeFromOffset();
      };
    },
  };
}
