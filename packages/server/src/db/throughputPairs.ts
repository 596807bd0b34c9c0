// Measures a crossing's throughput from readings paired with reports.

import type { Vehicle } from '@wayover/shared';

import type { Database } from './connection';

/** The quartiles are in vehicles per lane per minute. */
export interface MeasuredThroughput {
  vehicle: Vehicle;
  pairCount: number;
  quartiles: [lower: number, median: number, upper: number];
}

/**
 * Pairs each reading since `since` with the mean wait of the drivers who joined
 * that queue within 15 minutes of it. The sliding window reads each input once;
 * a join would read every report once per nearby reading.
 */
export async function measureThroughputs(
  db: Database,
  crossingId: string,
  since: Date
): Promise<MeasuredThroughput[]> {
  const { rows } = await db.raw(
    `SELECT vehicle,
            count(*)::int AS "pairCount",
            percentile_cont(ARRAY[0.25, 0.5, 0.75]) WITHIN GROUP (
              ORDER BY cars_queueing::float8 / lanes_open / paired_minutes
            ) AS quartiles
     FROM (
       SELECT vehicle, kind, effective_at, cars_queueing, lanes_open,
              avg(minutes) FILTER (WHERE kind = 'report') OVER (
                PARTITION BY direction, vehicle ORDER BY joined_at
                RANGE BETWEEN '15 minutes' PRECEDING AND '15 minutes' FOLLOWING
              )::float8 AS paired_minutes
       FROM wait_inputs
       WHERE crossing_id = :crossingId AND status = 'active'
         AND effective_at >= :since ::timestamptz - interval '1 hour'
     ) inputs
     WHERE kind = 'reading' AND effective_at >= :since
       AND cars_queueing > 0 AND paired_minutes > 0
     GROUP BY vehicle`,
    { crossingId, since }
  );
  return rows;
}
