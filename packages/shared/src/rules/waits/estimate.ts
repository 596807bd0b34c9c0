// The estimate of one series: the weighted mean of its inputs of the last 3 hours.

import type { Estimate, Series, WaitInputKind } from '../../contracts';
import { HOUR_MS, MINUTE_MS } from '../duration';
import { roundHalfUp } from './rounding';
import { pickSeries } from './series';
import { computeTendency } from './tendency';
import {
  computeWeightedMean,
  computeWeightedQuantile,
  getNewestTimeMs,
  type TimedWait,
} from './weighting';

export const ESTIMATE_WINDOW_MS = 3 * HOUR_MS;
const RANGE_LOW_FRACTION = 0.1;
const RANGE_HIGH_FRACTION = 0.9;

export interface EstimateInput extends TimedWait {
  kind: WaitInputKind;
}

/** True for an age from 0 to 180 minutes, both included. */
function isInEstimateWindow(timeMs: number, now: Date): boolean {
  const ageMs = now.getTime() - timeMs;
  return ageMs >= 0 && ageMs <= ESTIMATE_WINDOW_MS;
}

function computeRange(waits: readonly TimedWait[]): Estimate['range'] {
  if (waits.length < 2) return null;
  return {
    low: computeWeightedQuantile(waits, RANGE_LOW_FRACTION),
    high: computeWeightedQuantile(waits, RANGE_HIGH_FRACTION),
  };
}

/** Ignores inputs outside the window, and returns null if none is left. */
export function computeEstimate(
  series: Series,
  inputs: readonly EstimateInput[],
  now: Date
): Estimate | null {
  const recentInputs = inputs.filter(input =>
    isInEstimateWindow(input.timeMs, now)
  );
  if (recentInputs.length === 0) return null;

  const reports = recentInputs.filter(input => input.kind === 'report');
  // Ages are shown in minutes, and exact times add 30% to the gzipped list.
  const newestMinute = Math.floor(getNewestTimeMs(recentInputs) / MINUTE_MS);
  return {
    ...pickSeries(series),
    minutes: roundHalfUp(computeWeightedMean(recentInputs)),
    range: computeRange(recentInputs),
    reportCount: reports.length,
    readingCount: recentInputs.length - reports.length,
    tendency: computeTendency(recentInputs),
    computedAt: now.toISOString(),
    newestInputAt: new Date(newestMinute * MINUTE_MS).toISOString(),
  };
}
