// The buckets of a trend, and which of them can be recommended.

import type { CalendarDate } from '../../contracts/primitives';
import type { TrendBucket, TrendGrouping } from '../../contracts/trends';
import {
  addCalendarDays,
  DAYS_PER_WEEK,
  getWeekdayIndex,
} from '../calendarDate';
import { HOURS_PER_DAY } from './hourOfWeek';
import { minBy, sumBy } from '../statistics';

/** A bucket with fewer inputs is thin evidence and is never recommended. */
export const MIN_EVIDENCE_COUNT = 5;

const MIN_SAVING_MINUTES = 5;
const MIN_SAVING_SHARE = 0.1;
export const MAX_DAYS_PER_MONTH = 31;

export interface TrendPeriod {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

type BucketIdentity = Pick<TrendBucket, 'key' | 'isPartial'>;

export type BucketRanking =
  | { verdict: 'ranked'; best: TrendBucket; peak: TrendBucket }
  | { verdict: 'flat' | 'thin' };

/** A range of N days is `today` and the N − 1 days before it. */
export function getTrendPeriod(
  today: CalendarDate,
  rangeDays: number
): TrendPeriod {
  return { startDate: addCalendarDays(today, 1 - rangeDays), endDate: today };
}

function getBucketStart(
  date: CalendarDate,
  groupBy: 'week' | 'month'
): CalendarDate {
  return groupBy === 'week'
    ? addCalendarDays(date, -getWeekdayIndex(date))
    : `${date.slice(0, 'YYYY-MM'.length)}-01`;
}

/** The bucket that holds `endDate` is partial, since that day is not over. */
export function listTrendBuckets(
  groupBy: TrendGrouping,
  { startDate, endDate }: TrendPeriod
): BucketIdentity[] {
  if (groupBy === 'hour')
    return Array.from({ length: HOURS_PER_DAY }, (_, hour) => ({ key: hour }));
  if (groupBy === 'weekday')
    return Array.from({ length: DAYS_PER_WEEK }, (_, index) => ({
      key: index + 1,
    }));

  const stepDays = groupBy === 'week' ? DAYS_PER_WEEK : MAX_DAYS_PER_MONTH;
  const buckets: BucketIdentity[] = [];
  let key = getBucketStart(startDate, groupBy);
  while (key <= endDate) {
    const nextKey = getBucketStart(addCalendarDays(key, stepDays), groupBy);
    const isPartial = key < startDate || nextKey > endDate;
    buckets.push(isPartial ? { key, isPartial } : { key });
    key = nextKey;
  }
  return buckets;
}

export function hasEnoughEvidence({ count }: { count: number }): boolean {
  return count >= MIN_EVIDENCE_COUNT;
}

/** Calling waits even needs evidence on at least half of the period. */
export function hasBroadEvidence(items: { count: number }[]): boolean {
  return items.filter(hasEnoughEvidence).length >= items.length / 2;
}

/** Whether the difference is large enough to plan a trip around. */
export function isMeaningfulSaving(
  shorterMinutes: number,
  longerMinutes: number
): boolean {
  return (
    longerMinutes - shorterMinutes >=
    Math.max(MIN_SAVING_MINUTES, MIN_SAVING_SHARE * longerMinutes)
  );
}

function computeOverallMean(buckets: TrendBucket[]): number {
  return (
    sumBy(buckets, ({ count, meanMinutes }) => count * (meanMinutes ?? 0)) /
    sumBy(buckets, ({ count }) => count)
  );
}

export function rankBuckets(buckets: TrendBucket[]): BucketRanking {
  const candidates = buckets.filter(hasEnoughEvidence);
  if (candidates.length < 2) return { verdict: 'thin' };

  const best = minBy(candidates, bucket => bucket.meanMinutes!)!;
  const peak = minBy(candidates, bucket => -bucket.meanMinutes!)!;
  if (!isMeaningfulSaving(best.meanMinutes!, peak.meanMinutes!))
    return { verdict: hasBroadEvidence(buckets) ? 'flat' : 'thin' };

  // Thin buckets can move the overall mean past the best or the peak.
  const overallMinutes = computeOverallMean(buckets);
  return best.meanMinutes! < overallMinutes &&
    overallMinutes < peak.meanMinutes!
    ? { verdict: 'ranked', best, peak }
    : { verdict: 'thin' };
}
