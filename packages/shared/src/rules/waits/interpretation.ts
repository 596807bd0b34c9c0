// What an estimate tells a driver: its level, whether it is live, and how far
// its inputs agree.

import type { Estimate, Tendency } from '../../contracts';
import { HOUR_MS } from '../duration';
import { ESTIMATE_WINDOW_MS } from './estimate';

const MEDIUM_WAIT_MIN_MINUTES = 15;
const MEDIUM_WAIT_MAX_MINUTES = 60;
const MAX_TENDENCY_AGE_MS = HOUR_MS;
const CONFLICT_MIN_RATIO = 2;
const CONFLICT_MIN_MINUTES = 20;

export type WaitLevel = 'short' | 'medium' | 'long' | 'none';
export type Agreement = 'single' | 'conflicting' | 'consistent';

export function getWaitLevel(minutes: number | null | undefined): WaitLevel {
  if (minutes == null) return 'none';
  if (minutes < MEDIUM_WAIT_MIN_MINUTES) return 'short';
  return minutes <= MEDIUM_WAIT_MAX_MINUTES ? 'medium' : 'long';
}

function getAgeMs(
  estimate: Pick<Estimate, 'newestInputAt'>,
  now: Date
): number {
  return now.getTime() - Date.parse(estimate.newestInputAt);
}

/** False once every input of a cached estimate has left the window. */
export function isEstimateLive(
  estimate: Pick<Estimate, 'newestInputAt'>,
  now: Date
): boolean {
  return getAgeMs(estimate, now) <= ESTIMATE_WINDOW_MS;
}

/** Null once the newest input is too old to say where the wait is heading. */
export function getCurrentTendency(
  estimate: Estimate,
  now: Date
): Tendency | null {
  const isRecent = getAgeMs(estimate, now) <= MAX_TENDENCY_AGE_MS;
  return isRecent ? estimate.tendency : null;
}

export function getAgreement({ range }: Pick<Estimate, 'range'>): Agreement {
  if (!range) return 'single';
  const isWide =
    range.high >= CONFLICT_MIN_RATIO * range.low &&
    range.high - range.low >= CONFLICT_MIN_MINUTES;
  return isWide ? 'conflicting' : 'consistent';
}
