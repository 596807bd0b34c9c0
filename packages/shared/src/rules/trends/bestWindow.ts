// Finds the three hours with the shortest forecast wait, or the reason why no
// window can be recommended.

import type { ForecastHour } from '../../contracts/trends';
import {
  hasBroadEvidence,
  hasEnoughEvidence,
  isMeaningfulSaving,
} from './buckets';
import { meanBy, minBy, sumBy } from '../statistics';

export const BEST_WINDOW_HOURS = 3;
/** A window is compared with at least as many other hours. */
const MIN_COMPARED_HOURS = 2 * BEST_WINDOW_HOURS;

export interface BestWindow {
  verdict: 'found';
  hours: ForecastHour[];
  minutes: number;
  /** Against the mean of the period's hours that have enough evidence. */
  savedMinutes: number;
  count: number;
}

export type WindowAdvice =
  | BestWindow
  | { verdict: 'flat'; minutes: number }
  | { verdict: 'thin' }
  | { verdict: 'tooFewHours' };

function getMeanMinutes(hours: ForecastHour[]): number {
  return meanBy(hours, hour => hour.minutes);
}

/** `hours` are consecutive. */
export function findBestWindow(hours: ForecastHour[]): WindowAdvice {
  if (hours.length < MIN_COMPARED_HOURS) return { verdict: 'tooFewHours' };

  const comparedHours = hours.filter(hasEnoughEvidence);
  const windows = hours
    .map((_, index) => hours.slice(index, index + BEST_WINDOW_HOURS))
    .filter(
      candidate =>
        candidate.filter(hasEnoughEvidence).length === BEST_WINDOW_HOURS
    );
  const best = minBy(windows, getMeanMinutes);
  if (!best || comparedHours.length < MIN_COMPARED_HOURS)
    return { verdict: 'thin' };

  const minutes = Math.round(getMeanMinutes(best));
  const averageMinutes = Math.round(getMeanMinutes(comparedHours));
  if (!isMeaningfulSaving(minutes, averageMinutes)) {
    return hasBroadEvidence(hours)
      ? { verdict: 'flat', minutes: averageMinutes }
      : { verdict: 'thin' };
  }

  // An 80% band is about 2.6 standard deviations wide, so this margin is about
  // 2.6 standard errors of the window's mean.
  const count = sumBy(best, hour => hour.count);
  const bandWidth = meanBy(best, hour => hour.highMinutes - hour.lowMinutes);
  const savedMinutes = averageMinutes - minutes;
  if (savedMinutes < bandWidth / Math.sqrt(count)) return { verdict: 'thin' };

  return { verdict: 'found', hours: best, minutes, savedMinutes, count };
}
