// Statistics of waits weighted by e^(−age / 60 min). "Now" cancels out of each,
// so ages are measured from the newest wait and no result depends on the clock.

import { HOUR_MS } from '../duration';
import { sumBy, sumValues } from '../statistics';

const WEIGHT_DECAY_MS = HOUR_MS;
const QUANTILE_TOLERANCE = 1e-9;

export interface TimedWait {
  timeMs: number;
  minutes: number;
}

export interface WeightShare {
  /** The exact share, from 0 to 1. */
  weight: number;
  /** A whole percentage. Those of one estimate add up to 100. */
  percent: number;
}

export function getNewestTimeMs(waits: readonly TimedWait[]): number {
  return waits.reduce((newest, wait) => Math.max(newest, wait.timeMs), 0);
}

/** Returns one weight per wait, in order, normalised to a total of 1. */
function computeWeights(waits: readonly TimedWait[]): number[] {
  const newestTimeMs = getNewestTimeMs(waits);
  const weights = waits.map(wait =>
    Math.exp((wait.timeMs - newestTimeMs) / WEIGHT_DECAY_MS)
  );
  const totalWeight = sumValues(weights);
  return weights.map(weight => weight / totalWeight);
}

/** Unrounded. `waits` must not be empty. */
export function computeWeightedMean(waits: readonly TimedWait[]): number {
  const weights = computeWeights(waits);
  return sumValues(waits.map((wait, index) => wait.minutes * weights[index]!));
}

/**
 * Returns the shortest wait with at least `fraction` of the weight at or below
 * it. `waits` must not be empty.
 */
export function computeWeightedQuantile(
  waits: readonly TimedWait[],
  fraction: number
): number {
  const sortedWaits = [...waits].sort((a, b) => a.minutes - b.minutes);
  let cumulativeWeight = 0;
  const index = computeWeights(sortedWaits).findIndex(weight => {
    cumulativeWeight += weight;
    return cumulativeWeight >= fraction - QUANTILE_TOLERANCE;
  });
  return sortedWaits[index]!.minutes;
}

/** Adds each wait's share, with percentages by the largest remainder method. */
export function computeWeightShares<T extends TimedWait>(
  waits: readonly T[]
): (T & WeightShare)[] {
  const shares = computeWeights(waits).map((weight, index) => ({
    ...waits[index]!,
    weight,
    percent: Math.floor(weight * 100),
  }));
  const getRemainder = (share: WeightShare): number => (share.weight * 100) % 1;
  const unassignedPercent = 100 - sumBy(shares, share => share.percent);
  const sharesToRoundUp = [...shares]
    .sort((a, b) => getRemainder(b) - getRemainder(a))
    .slice(0, unassignedPercent);
  for (const share of sharesToRoundUp) share.percent += 1;
  return shares;
}
