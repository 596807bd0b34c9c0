// Summaries of a series' past: a trend, the usual week and the usual wait now.

import {
  DAYS_PER_WEEK,
  getDateInZone,
  getHourOfWeek,
  getTrendPeriod,
  hasEnoughEvidence,
  HOUR_MS,
  HOURS_PER_DAY,
  HOURS_PER_WEEK,
  listTrendBuckets,
  roundHalfUp,
  USUAL_WEEK_RANGE_DAYS,
  type LocalHour,
  type Trend,
  type TrendOptions,
  type UsualWait,
  type UsualWeek,
} from '@wayover/shared';

import type { Database } from '../../db/connection';
import { listPackedWaits, type SeriesScope } from '../../db/trends';
import { getLocalHour } from './localHours';
import { WaitHistograms } from './waitHistograms';

export async function computeTrend(
  db: Database,
  scope: SeriesScope,
  { range, groupBy, source }: TrendOptions
): Promise<Trend> {
  const { now, timeZone } = scope;
  const period = getTrendPeriod(getDateInZone(now, timeZone), range);
  const groups = await listPackedWaits(
    db,
    { ...scope, ...period },
    groupBy,
    source
  );

  const buckets = listTrendBuckets(groupBy, period);
  const keys = buckets.map(bucket => bucket.key);
  const histograms = new WaitHistograms(buckets.length);
  for (const group of groups) {
    if (groupBy === 'hour') histograms.addByHour(group, 0);
    else histograms.addToBucket(group, keys.indexOf(group.key));
  }

  return {
    range,
    groupBy,
    source,
    timeZone,
    ...period,
    overall: histograms.getTotals(buckets.keys()),
    buckets: buckets.map((bucket, index) => ({
      ...bucket,
      ...histograms.getStatistics(index),
    })),
  };
}

async function loadWeekHistograms(
  db: Database,
  scope: SeriesScope
): Promise<WaitHistograms> {
  const today = getDateInZone(scope.now, scope.timeZone);
  const period = getTrendPeriod(today, USUAL_WEEK_RANGE_DAYS);
  const groups = await listPackedWaits(
    db,
    { ...scope, ...period },
    'weekday',
    'all'
  );

  const histograms = new WaitHistograms(HOURS_PER_WEEK);
  for (const group of groups)
    histograms.addByHour(group, (Number(group.key) - 1) * HOURS_PER_DAY);
  return histograms;
}

export async function computeUsualWeek(
  db: Database,
  scope: SeriesScope
): Promise<UsualWeek> {
  const histograms = await loadWeekHistograms(db, scope);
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

export async function computeUsualWait(
  db: Database,
  scope: SeriesScope
): Promise<{ usualWait: UsualWait | null; validUntil: string }> {
  const localHour = getLocalHour(scope.now.getTime(), scope.timeZone);
  return {
    usualWait: selectUsualWait(await loadWeekHistograms(db, scope), localHour),
    validUntil: new Date(
      Date.parse(localHour.startsAt) + HOUR_MS
    ).toISOString(),
  };
}
