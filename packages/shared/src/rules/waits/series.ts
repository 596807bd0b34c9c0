// Keys and look-ups for a series: one crossing, direction and vehicle.

import type { Estimate, Series } from '../../contracts';

export function getSeriesKey({
  crossingId,
  direction,
  vehicle,
}: Series): string {
  return `${crossingId}/${direction}/${vehicle}`;
}

/** Copies the three series fields and drops any others. */
export function pickSeries({ crossingId, direction, vehicle }: Series): Series {
  return { crossingId, direction, vehicle };
}

/** Maps each estimate by its `getSeriesKey`. */
export function indexEstimates(
  estimates: readonly Estimate[]
): Map<string, Estimate> {
  return new Map(estimates.map(estimate => [getSeriesKey(estimate), estimate]));
}
