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
 * that queue within 15 minutes of it. The bounds on `effective_at` follow from
 * the 24-hour limit on a wait, and let the series index apply.
 */
export async function measureThroughputs(
  db: Database,
  crossingId: string,
  since: Date
): Promise<MeasuredThroughput[]> {
  const { rows } = await db.raw(
    `SELECT reading.vehicle,
            count(*)::int AS "pairCount",
            percentile_cont(ARRAY[0.25, 0.5, 0.75]) WITHIN GROUP (
              ORDER BY reading.cars_queueing::float8 / reading.lanes_open / paired.minutes
            ) AS quartiles
     FROM wait_inputs reading
     CROSS JOIN LATERAL (
       SELECT avg(report.minutes)::float8 AS minutes
       FROM wait_inputs report
       WHERE (report.crossing_id, report.direction, report.vehicle)
           = (reading.crossing_id, reading.direction, reading.vehicle)
         AND report.kind = 'report' AND report.status = 'active'
         AND report.joined_at BETWEEN reading.observed_at - interval '15 minutes'
                                  AND reading.observed_at + interval '15 minutes'
         AND report.effective_at BETWEEN reading.observed_at - interval '1 hour'
                                     AND reading.observed_at + interval '25 hours'
     ) paired
     WHERE reading.crossing_id = :crossingId AND reading.effective_at >= :since
       AND reading.kind = 'reading' AND reading.status = 'active'
       AND reading.cars_queueing > 0 AND paired.minutes > 0
     GROUP BY reading.vehicle`,
    { crossingId, since }
  );
  return rows;
}
