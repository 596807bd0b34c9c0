// Compares the forecast waits of several crossings at one arrival time.

import type { Crossing } from '../../contracts/crossings';
import type { ForecastHour } from '../../contracts/trends';
import { getOpeningState } from '../crossings';
import { hasEnoughEvidence, isMeaningfulSaving } from './buckets';

export interface CrossingArrival {
  crossing: Crossing;
  /** Undefined where the crossing has no forecast. */
  forecast: ForecastHour | undefined;
}

/** Returns null unless one open crossing clearly beats the next best. */
export function findQuickestArrival(
  arrivals: CrossingArrival[]
): Crossing | null {
  const [first, second] = arrivals
    .flatMap(({ crossing, forecast }) =>
      forecast &&
      hasEnoughEvidence(forecast) &&
      getOpeningState(crossing, new Date(forecast.startsAt)) === 'open'
        ? [{ crossing, minutes: forecast.minutes }]
        : []
    )
    .sort((left, right) => left.minutes - right.minutes);

  return first && second && isMeaningfulSaving(first.minutes, second.minutes)
    ? first.crossing
    : null;
}
