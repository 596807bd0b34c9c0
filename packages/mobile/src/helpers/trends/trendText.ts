// Labels and read-outs for trend buckets and forecast hours.

import {
  addCalendarDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekdayIndex,
  hasEnoughEvidence,
  type CalendarDate,
  type Trend,
  type TrendBucket,
  type TrendSource,
  type WaitStatistics,
} from '@wayover/shared';

import { translate } from '../../i18n';
import {
  formatDate,
  formatDateRange,
  formatHour,
  formatMonth,
  formatWait,
  formatWaitRange,
  getMonthName,
  getWeekdayName,
  joinDetails,
  preventWrapping,
} from '../format';

export function formatHourSpan(
  firstHour: number,
  lastHour = firstHour
): string {
  return translate('trends.span', {
    start: formatHour(firstHour),
    end: formatHour(lastHour + 1),
  });
}

export function formatAxisHour(hour: number): string {
  return String(hour).padStart(2, '0');
}

export function formatWeekday(
  date: CalendarDate,
  length?: 'short' | 'long'
): string {
  return getWeekdayName(getWeekdayIndex(date) + 1, length);
}

/** Returns "Today", "Tomorrow" or "Sat 28". */
export function formatRelativeDay(
  date: CalendarDate,
  today: CalendarDate
): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return translate('trends.bestTime.today');
  return dayCount === 1
    ? translate('trends.bestTime.tomorrow')
    : translate('common.date.withWeekday', {
        weekday: formatWeekday(date),
        date: new Date(date).getUTCDate(),
      });
}

export function formatEvidence(
  count: number,
  source: TrendSource = 'all'
): string {
  return translate(`trends.evidence.${source}`, { count });
}

/** Rounds a wait of over an hour to a quarter of an hour. */
export function formatApproximateWait(minutes: number): string {
  const stepMinutes = minutes > 60 ? 15 : 1;
  return preventWrapping(
    formatWait(Math.round(minutes / stepMinutes) * stepMinutes)
  );
}

export function formatMean({ meanMinutes }: WaitStatistics): string {
  return meanMinutes === null
    ? translate('trends.noData')
    : formatWait(meanMinutes);
}

/** Returns the usual range, or a warning where the evidence is thin. */
export function formatSpread(statistics: WaitStatistics): string {
  if (statistics.count === 0) return translate('trends.history.emptyBucket');
  if (!hasEnoughEvidence(statistics)) return translate('trends.tooFew');
  return translate('trends.usualRange', {
    range: formatWaitRange(statistics.lowMinutes!, statistics.highMinutes!),
  });
}

/** Returns "17:00", "Fri", "12 Jul" or "Jul". */
export function formatBucketLabel(
  { groupBy }: Trend,
  { key }: TrendBucket
): string {
  if (typeof key === 'number')
    return groupBy === 'hour' ? formatHour(key) : getWeekdayName(key);
  return groupBy === 'week'
    ? formatDate(key)
    : getMonthName(new Date(key).getUTCMonth() + 1);
}

function formatBucketPeriod(
  { groupBy, startDate, endDate }: Trend,
  { key }: TrendBucket
): string {
  if (typeof key === 'number')
    return groupBy === 'hour'
      ? formatHourSpan(key)
      : getWeekdayName(key, 'long');
  if (groupBy === 'month') return formatMonth(key);

  const sunday = addCalendarDays(key, DAYS_PER_WEEK - 1);
  return formatDateRange(
    key < startDate ? startDate : key,
    sunday > endDate ? endDate : sunday
  );
}

export function formatPartialLabel({ groupBy }: Trend): string {
  return translate(
    `trends.legend.partial.${groupBy === 'week' ? 'week' : 'month'}`
  );
}

/** Returns "Average at 17:00–18:00" or "Average in July 2027 · Part month". */
export function formatBucketTitle(trend: Trend, bucket: TrendBucket): string {
  return joinDetails(
    translate(`trends.history.averageOf.${trend.groupBy}`, {
      period: formatBucketPeriod(trend, bucket),
    }),
    bucket.isPartial && formatPartialLabel(trend)
  );
}
