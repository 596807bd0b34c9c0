// Summaries of a series' past: a trend, the usual week and the usual wait now.

import {
  DAYS_PER_WEEK,
  fromDayNumber,
  getHourOfWeek,
  getTrendPeriod,
  getWeekdayIndex,
  hasEnoughEvidence,
  HOUR_MS,
  HOURS_PER_DAY,
  HOURS_PER_WEEK,
  listTrendBuckets,
  MAX_DAYS_PER_MONTH,
  roundHalfUp,
  toDayNumber,
  USUAL_WEEK_RANGE_DAYS,
  type LocalHour,
  type Trend,
  type TrendBucket,
  type TrendGrouping,
  type TrendOptions,
  type UsualWait,
  type UsualWeek,
} from '@wayover/shared';

import type { WaitDay } from '../../db/trends';
import { getLocalHour } from './localHours';
import type { SeriesHistory } from './seriesHistory';
import { WaitHistograms } from './waitHistograms';

const EPOCH_WEEKDAY_INDEX = getWeekdayIndex(fromDayNumber(0));

function getWeekdayIndexOfDay({ dayNumber }: WaitDay): number {
  return (dayNumber + EPOCH_WEEKDAY_INDEX) % DAYS_PER_WEEK;
}

function buildBucketHistograms(
  days: WaitDay[],
  groupBy: TrendGrouping,
  keys: TrendBucket['key'][]
): WaitHistograms {
  const histograms = new WaitHistograms(keys.length);
  if (groupBy === 'hour') {
    for (const day of days) histograms.addByHour(day, 0);
  } else if (groupBy === 'weekday') {
    for (const day of days)
      histograms.addToBucket(day, getWeekdayIndexOfDay(day));
  } else {
    const starts = keys.map(key => toDayNumber(String(key)));
    const firstDayNumber = starts[0]!;
    const indexByDay = new Uint8Array(
      starts.at(-1)! - firstDayNumber + MAX_DAYS_PER_MONTH
    );
    starts.forEach((start, index) =>
      indexByDay.fill(index, start - firstDayNumber)
    );
    for (const day of days)
      histograms.addToBucket(day, indexByDay[day.dayNumber - firstDayNumber]!);
  }
  return histograms;
}

export async function computeTrend(
  history: SeriesHistory,
  { range, groupBy, source }: TrendOptions
): Promise<Trend> {
  const days = (await history.listDays(range)).filter(
    day => source === 'all' || day.source === source
  );
  const period = getTrendPeriod(history.today, range);
  const buckets = listTrendBuckets(groupBy, period);
  const histograms = buildBucketHistograms(
    days,
    groupBy,
    buckets.map(bucket => bucket.key)
  );

  return {
    range,
    groupBy,
    source,
    timeZone: history.scope.timeZone,
    ...period,
    overall: histograms.getTotals(buckets.keys()),
    buckets: buckets.map(({ key, isPartial }, index) => ({
      key,
      isPartial,
      ...histograms.getStatistics(index),
    })),
  };
}

async function loadWeekHistograms(
  history: SeriesHistory
): Promise<WaitHistograms> {
  const days = await history.listDays(USUAL_WEEK_RANGE_DAYS);
  const histograms = new WaitHistograms(HOURS_PER_WEEK);
  for (const day of days)
    histograms.addByHour(day, getWeekdayIndexOfDay(day) * HOURS_PER_DAY);
  return histograms;
}

export async function computeUsualWeek(
  history: SeriesHistory
): Promise<UsualWeek> {
  const histograms = await loadWeekHistograms(history);
  return {
    hours: Array.from({ length: HOURS_PER_WEEK }, (_, hourOfWeek) =>
      histograms.getStatistics(hourOfWeek)
    ),
  };
}

/** Prefers this weekday's hour, and pools all days where that one is thin. */
function selectUsualWait(
  histograms: WaitHistograms,
  { date, hour }: LocalHour
): UsualWait | null {
  const hourOnEachDay = Array.from(
    { length: DAYS_PER_WEEK },
    (_, weekdayIndex) => weekdayIndex * HOURS_PER_DAY + hour
  );
  const selected = (
    [
      {
        basis: 'weekday',
        ...histograms.getTotals([getHourOfWeek(date, hour)]),
      },
      { basis: 'day', ...histograms.getTotals(hourOnEachDay) },
    ] as const
  ).find(hasEnoughEvidence);
  if (!selected) return null;

  const { basis, count, meanMinutes } = selected;
  return { minutes: roundHalfUp(meanMinutes!), count, basis };
}

export async function computeUsualWait(history: SeriesHistory): Promise<{
  usualWait: UsualWait | null;
  validUntil: string;
  inputCount: number;
}> {
  const { now, timeZone } = history.scope;
  const localHour = getLocalHour(now.getTime(), timeZone);
  const histograms = await loadWeekHistograms(history);
  return {
    usualWait: selectUsualWait(histograms, localHour),
    inputCount: histograms.getTotals(Array(HOURS_PER_WEEK).keys()).count,
    validUntil: new Date(
      Date.parse(localHour.startsAt) + HOUR_MS
    ).toISOString(),
  };
}
