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

interface ResponseTime {
  serverTimeMs: number;
  /** After a 304, iOS can return a stored response with its old time header. */
  isCacheable: boolean;
}

/** `ambiguous`: only an uncacheable response can tell whether the offset is wrong. */
type SampleResult = 'recorded' | 'outdated' | 'ambiguous';

export interface AppClock extends DeviceClock {
  /** Server time minus device time. Null before the first response. */
  getOffsetMs(): number | null;
  /** Call before a request, and pass its response's time to the result. */
  startOffsetSample(): (response: ResponseTime) => SampleResult;
}

export function createAppClock(
  deviceClock: DeviceClock,
  stores: StoreRegistry
): AppClock {
  const store = stores.getStore(clockOffsetStore);
  const offset = createObservable(store.getValue());
  const getDeviceTimeMs = (): number => deviceClock.now().getTime();
  let lastUncachedTimeMs = 0;

  function recordSample(
    sentAtMs: number,
    { serverTimeMs, isCacheable }: ResponseTime
  ): SampleResult {
    // The server read its clock at an unknown instant of the round trip, so a
    // sample only bounds the offset. The lower bound never runs ahead of it.
    const minOffsetMs = serverTimeMs - getDeviceTimeMs();
    const maxOffsetMs = serverTimeMs - sentAtMs;
    const currentOffsetMs = offset.getValue() ?? 0;
    const isWithinBounds =
      currentOffsetMs >= minOffsetMs - TOLERANCE_MS &&
      currentOffsetMs <= maxOffsetMs + TOLERANCE_MS;
    const nextOffsetMs = isWithinBounds ? currentOffsetMs : minOffsetMs;

    if (isCacheable && nextOffsetMs < currentOffsetMs)
      return serverTimeMs < lastUncachedTimeMs ? 'outdated' : 'ambiguous';

    if (!isCacheable) lastUncachedTimeMs = serverTimeMs;
    offset.setValue(nextOffsetMs);
    store.update(offset.getValue).catch(logError);
    return 'recorded';
  }

  return {
    now: () => new Date(getDeviceTimeMs() + (offset.getValue() ?? 0)),
    getTimeZone: () => deviceClock.getTimeZone(),
    getOffsetMs: offset.getValue,
    startOffsetSample() {
      const sentAtMs = getDeviceTimeMs();
      return response => recordSample(sentAtMs, response);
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
