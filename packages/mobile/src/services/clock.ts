// The app's one clock: the device's time, corrected by the offset that the
// server's responses reveal.

import { SECOND_MS } from '@wayover/shared';

import { logError } from '../helpers/logError';
import type { DeviceClock } from '../ports/clock';
import type {
  StoreDefinition,
  StoreRegistry,
} from './storage/persistentStores';

const TOLERANCE_MS = 2 * SECOND_MS;

interface ClockOffset {
  offsetMs: number;
  /** The device's boot time for which `offsetMs` holds. */
  bootTimeMs: number;
}

const clockOffsetStore: StoreDefinition<ClockOffset | null> = {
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

export interface AppClock extends Omit<DeviceClock, 'getBootTimeMs'> {
  /** Server time minus device time. Null before the first response. */
  getOffsetMs(): number | null;
  /** Call before a request, and pass its response's time to the result. */
  startOffsetSample(): (response: ResponseTime) => SampleResult;
}

/**
 * Between launches a reboot also moves the boot time, so a change counts as a
 * setting of the clock only if it brings the device closer to the server.
 */
function restoreOffsetMs(stored: ClockOffset, bootTimeMs: number): number {
  const stepMs = bootTimeMs - stored.bootTimeMs;
  const offsetMs = stored.offsetMs - stepMs;
  const isCorrection =
    Math.abs(offsetMs) + TOLERANCE_MS < Math.abs(stored.offsetMs);
  return isCorrection ? offsetMs : stored.offsetMs;
}

export function createAppClock(
  deviceClock: DeviceClock,
  stores: StoreRegistry
): AppClock {
  const store = stores.getStore(clockOffsetStore);
  const getDeviceTimeMs = (): number => deviceClock.now().getTime();
  let offset: ClockOffset | null = null;
  let lastUncachedTimeMs = 0;

  function saveOffset(offsetMs: number): void {
    offset = { offsetMs, bootTimeMs: deviceClock.getBootTimeMs() };
    store.update(() => offset).catch(logError);
  }

  /** Compensates for a setting of the device's clock since the last call. */
  function getOffsetMs(): number | null {
    if (!offset) return null;
    const stepMs = deviceClock.getBootTimeMs() - offset.bootTimeMs;
    if (Math.abs(stepMs) > TOLERANCE_MS) saveOffset(offset.offsetMs - stepMs);
    return offset.offsetMs;
  }

  function recordSample(
    sentAtMs: number,
    { serverTimeMs, isCacheable }: ResponseTime
  ): SampleResult {
    // The server read its clock at an unknown instant of the round trip, so a
    // sample only bounds the offset. The lower bound never runs ahead of it.
    const minOffsetMs = serverTimeMs - getDeviceTimeMs();
    const maxOffsetMs = serverTimeMs - sentAtMs;
    const currentOffsetMs = getOffsetMs() ?? 0;
    const isWithinBounds =
      currentOffsetMs >= minOffsetMs - TOLERANCE_MS &&
      currentOffsetMs <= maxOffsetMs + TOLERANCE_MS;
    const nextOffsetMs = isWithinBounds ? currentOffsetMs : minOffsetMs;

    if (isCacheable && nextOffsetMs < currentOffsetMs)
      return serverTimeMs < lastUncachedTimeMs ? 'outdated' : 'ambiguous';

    if (!isCacheable) lastUncachedTimeMs = serverTimeMs;
    if (nextOffsetMs !== offset?.offsetMs) saveOffset(nextOffsetMs);
    return 'recorded';
  }

  const storedOffset = store.getValue();
  if (storedOffset)
    saveOffset(restoreOffsetMs(storedOffset, deviceClock.getBootTimeMs()));

  return {
    now: () => new Date(getDeviceTimeMs() + (getOffsetMs() ?? 0)),
    getTimeZone: () => deviceClock.getTimeZone(),
    getOffsetMs,
    startOffsetSample() {
      const sentAtMs = getDeviceTimeMs();
      return response => recordSample(sentAtMs, response);
    },
    subscribe(listener) {
      const unsubscribeFromDevice = deviceClock.subscribe(listener);
      const unsubscribeFromOffset = store.subscribe(listener);
      return () => {
        unsubscribeFromDevice();
        unsubscribeFromOffset();
      };
    },
  };
}
