// Reads a series' history: packed waits from wait_days, and the raw inputs
// that the forecast is fitted on.

import type {
  Series,
  TrendGrouping,
  TrendPeriod,
  TrendSource,
  WaitObservation,
} from '@wayover/shared';

import type { Database } from './connection';

export const BYTES_PER_PACKED_WAIT = 2;
/** The low bits of a packed wait hold its minutes, and the rest its hour. */
export const PACKED_MINUTES_BITS = 11;

/** Each gives a bucket's key. Hours are inside the packed waits instead. */
const GROUP_KEY_EXPRESSIONS: Record<TrendGrouping, string> = {
  hour: '0',
  weekday: `date_part('isodow', local_date)::int`,
  week: `date_trunc('week', local_date::timestamp)::date`,
  month: `date_trunc('month', local_date::timestamp)::date`,
};

const KINDS_BY_SOURCE: Record<TrendSource, string[]> = {
  all: ['report', 'reading'],
  reports: ['report'],
  readings: ['reading'],
};

export interface SeriesScope extends Series {
  timeZone: string;
  now: Date;
}

export interface PackedWaitGroup {
  key: number | string;
  /** −1 marks waits to subtract: they are in wait_days but postdate `now`. */
  weight: 1 | -1;
  packedWaits: Buffer;
}

export async function listPackedWaits(
  db: Database,
  scope: SeriesScope & TrendPeriod,
  groupBy: TrendGrouping,
  source: TrendSource
): Promise<PackedWaitGroup[]> {
  const seriesFilter = `crossing_id = :crossingId AND direction = :direction
    AND vehicle = :vehicle AND kind = ANY(:kinds)`;
  const { rows } = await db.raw(
    `SELECT ${GROUP_KEY_EXPRESSIONS[groupBy]} AS key, weight,
            string_agg(packed_waits, '') AS "packedWaits"
     FROM (
       SELECT local_date, 1 AS weight, packed_waits
       FROM wait_days WHERE ${seriesFilter}
       UNION ALL
       SELECT (joined_at AT TIME ZONE :timeZone)::date, -1,
              pack_wait(joined_at AT TIME ZONE :timeZone, minutes)
       FROM wait_inputs
       WHERE ${seriesFilter} AND status = 'active' AND effective_at > :now
     ) AS days
     WHERE local_date BETWEEN :startDate AND :endDate
     GROUP BY 1, 2`,
    { ...scope, kinds: KINDS_BY_SOURCE[source] }
  );
  return rows;
}

/** Returns the newest `limit` active inputs after `since`, oldest first. */
export async function listWaitObservations(
  db: Database,
  scope: SeriesScope,
  since: Date,
  limit: number
): Promise<WaitObservation[]> {
  const { rows } = await db.raw(
    `SELECT date_part('epoch', effective_at) * 1000 AS "observedAtMs",
            ((date_part('isodow', joined_at AT TIME ZONE :timeZone) - 1) * 24
              + date_part('hour', joined_at AT TIME ZONE :timeZone)
            )::int AS "hourOfWeek",
            minutes
     FROM wait_inputs
     WHERE crossing_id = :crossingId AND direction = :direction
       AND vehicle = :vehicle AND status = 'active'
       AND effective_at > :since AND effective_at <= :now
     ORDER BY effective_at DESC
     LIMIT :limit`,
    { ...scope, since, limit }
  );
  return rows.reverse();
}
