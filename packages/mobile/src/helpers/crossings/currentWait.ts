// Decides how a cached estimate may be shown at a given instant.

import {
  getCurrentTendency,
  isEstimateLive,
  MINUTE_MS,
  type Estimate,
  type Tendency,
} from '@wayover/shared';

/** A response older than this is marked stale even while a refetch is in flight. */
const MAX_FRESH_AGE_MS = 5 * MINUTE_MS;

export type Freshness = 'fresh' | 'offline' | 'failed' | 'updating';

export interface CurrentWait {
  /** Null without an input in the last 3 hours. */
  minutes: number | null;
  /** The figure comes from a response that may be out of date. */
  isStale: boolean;
  tendency: Tendency | null;
  /** Also set for an expired estimate, whose `minutes` above is null. */
  estimate: Estimate | null;
  /** No response has arrived, so there may be inputs. */
  isUnknown?: boolean;
}

export const UNKNOWN_WAIT: CurrentWait = {
  minutes: null,
  isStale: false,
  tendency: null,
  estimate: null,
  isUnknown: true,
};

function isResponseOutdated(asOf: Date | null, now: Date): boolean {
  return asOf !== null && now.getTime() - asOf.getTime() > MAX_FRESH_AGE_MS;
}

export function getFreshness(
  { asOf, error }: { asOf: Date | null; error: Error | null },
  isOnline: boolean,
  now: Date
): Freshness {
  if (!isOnline) return 'offline';
  if (error) return 'failed';
  return isResponseOutdated(asOf, now) ? 'updating' : 'fresh';
}

export function resolveCurrentWait(
  estimate: Estimate | null,
  isStale: boolean,
  now: Date
): CurrentWait {
  if (!estimate || !isEstimateLive(estimate, now)) {
    return { minutes: null, isStale, tendency: null, estimate };
  }
  return {
    minutes: estimate.minutes,
    isStale,
    tendency: isStale ? null : getCurrentTendency(estimate, now),
    estimate,
  };
}
