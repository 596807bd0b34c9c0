// Reads a series' history: packed waits from wait_days, and the raw inputs
// that the forecast is fitted on.

import type { Series, TrendPeriod, WaitObservation } from '@wayover/shared';

import type { Database } from './connection';

export const BYTES_PER_PACKED_WAIT = 2;
/** The low bits of a packed wait hold its minutes, and the rest its hour. */
export const PACKED_MINUTES_BITS = 11;

/** The byte offsets within one day's record of `SELECT_WAIT_DAYS`. */
const RECORD_OFFSETS = {
  dayNumber: 0,
  isReading: 4,
  weight: 5,
  byteLength: 9,
  waits: 13,
};

// A few binary values transfer and parse several times faster than 730 rows, and
// base64 is a third shorter than the hex in which a bytea is sent. One value per
// quarter avoids large allocations. The upper bound on effective_at excludes no
// input; it lets PostgreSQL keep one plan for the prepared statement.
const SELECT_WAIT_DAYS = `
  SELECT encode(string_agg(
           int4send(local_date - DATE '1970-01-01') || boolsend(kind = 'reading')
           || int4send(weight) || int4send(length(packed_waits)) || packed_waits,
           ''), 'base64') AS records
  FROM (
    SELECT crossing_id, direction, vehicle, local_date, kind, 1 AS weight, packed_waits
    FROM wait_days
    UNION ALL
    SELECT crossing_id, direction, vehicle, (joined_at AT TIME ZONE :timeZone)::date,
           kind, -1, pack_wait(joined_at AT TIME ZONE :timeZone, minutes)
    FROM wait_inputs
    WHERE status = 'active' AND effective_at > :now
      AND effective_at < CAST(:endDate AS date) + 4
  ) AS days
  WHERE crossing_id = :crossingId AND direction = :direction AND vehicle = :vehicle
    AND local_date BETWEEN :startDate AND :endDate
  GROUP BY (local_date - DATE '1970-01-01') / 92`;

export interface SeriesScope extends Series {
  timeZone: string;
  now: Date;
}

/** One local date's reports, or its readings. */
export interface WaitDay {
  dayNumber: number;
  source: 'reports' | 'readings';
  /** 1, or −1 for waits to subtract: they are in wait_days but postdate `now`. */
  weight: number;
  /** Holds the packed waits from `startOffset` up to `endOffset`. */
  view: DataView;
  startOffset: number;
  endOffset: number;
}

function decodeWaitDays({ buffer, byteOffset, byteLength }: Buffer): WaitDay[] {
  const view = new DataView(buffer, byteOffset, byteLength);
  const days: WaitDay[] = [];
  let offset = 0;
  while (offset < byteLength) {
    const startOffset = offset + RECORD_OFFSETS.waits;
    const endOffset =
      startOffset + view.getInt32(offset + RECORD_OFFSETS.byteLength);
    days.push({
      dayNumber: view.getInt32(offset + RECORD_OFFSETS.dayNumber),
      source: view.getUint8(offset + RECORD_OFFSETS.isReading)
        ? 'readings'
        : 'reports',
      weight: view.getInt32(offset + RECORD_OFFSETS.weight),
      view,
      startOffset,
      endOffset,
    });
    offset = endOffset;
  }
  return days;
}

export async function listWaitDays(
  db: Database,
  scope: SeriesScope,
  period: TrendPeriod
): Promise<WaitDay[]> {
  const { rows } = await db
    .raw(SELECT_WAIT_DAYS, { ...scope, ...period })
    .options({ name: 'list_wait_days' });
  return rows.flatMap((row: { records: string }) =>
    decodeWaitDays(Buffer.from(row.records, 'base64'))
  );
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
