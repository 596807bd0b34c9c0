// The rules of the queue timer, which exists only on the device.

import { HOUR_MS, MINUTE_MS, SECOND_MS, type Series } from '@wayover/shared';

const MIN_FORGOTTEN_MS = 2 * HOUR_MS;
const FORGOTTEN_WITHOUT_ESTIMATE_MS = 4 * HOUR_MS;
const ALWAYS_FORGOTTEN_MS = 12 * HOUR_MS;
const FORGOTTEN_WAIT_FACTOR = 3;

export interface QueueCount {
  carsQueueing: number;
  lanesOpen: number;
}

export interface QueueTimer {
  /** Fixed at the start, so that one timer can never store two reports. */
  reportId: string;
  series: Series;
  joinedAtMs: number;
  /** Null while the timer runs. */
  crossedAtMs: number | null;
  /** The latest count of the cars ahead. It is never sent. */
  carsAhead: (QueueCount & { countedAtMs: number; minutes: number }) | null;
  /** False if the instants were read before the clock offset was known. */
  isClockSynced: boolean;
}

/** Converts the instants of an unsynced timer from device time to server time. */
export function applyClockOffset(
  timer: QueueTimer,
  offsetMs: number | null
): QueueTimer {
  if (timer.isClockSynced || offsetMs === null) return timer;
  const { joinedAtMs, crossedAtMs, carsAhead } = timer;
  return {
    ...timer,
    joinedAtMs: joinedAtMs + offsetMs,
    crossedAtMs: crossedAtMs === null ? null : crossedAtMs + offsetMs,
    carsAhead: carsAhead && {
      ...carsAhead,
      countedAtMs: carsAhead.countedAtMs + offsetMs,
    },
    isClockSynced: true,
  };
}

export function getElapsedMs(timer: QueueTimer, now: Date): number {
  return Math.max(0, (timer.crossedAtMs ?? now.getTime()) - timer.joinedAtMs);
}

/** The whole wait. The driver's own count takes precedence over the estimate. */
export function getExpectedWaitMs(
  { carsAhead, joinedAtMs }: QueueTimer,
  estimateMinutes: number | null
): number | null {
  if (carsAhead)
    return carsAhead.countedAtMs - joinedAtMs + carsAhead.minutes * MINUTE_MS;
  return estimateMinutes === null ? null : estimateMinutes * MINUTE_MS;
}

export function isTimerForgotten(
  elapsedMs: number,
  expectedWaitMs: number | null
): boolean {
  if (elapsedMs > ALWAYS_FORGOTTEN_MS) return true;
  if (expectedWaitMs === null) return elapsedMs > FORGOTTEN_WITHOUT_ESTIMATE_MS;
  return (
    elapsedMs >
    Math.max(MIN_FORGOTTEN_MS, FORGOTTEN_WAIT_FACTOR * expectedWaitMs)
  );
}

/** Returns "31:08", or "1:31:08" from one hour. */
export function formatElapsed(elapsedMs: number): string {
  const padDigits = (value: number): string =>
    String(Math.floor(value)).padStart(2, '0');
  const hours = Math.floor(elapsedMs / HOUR_MS);
  const minutes = padDigits((elapsedMs % HOUR_MS) / MINUTE_MS);
  const seconds = padDigits((elapsedMs % MINUTE_MS) / SECOND_MS);
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
}
