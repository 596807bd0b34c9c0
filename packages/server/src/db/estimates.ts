// Queries on the estimates table: each series' lock and last computed minutes.
// A statement with a `name` option is prepared once per connection by pg.

import {
  DIRECTIONS,
  VEHICLES,
  type EstimateInput,
  type Series,
} from '@wayover/shared';
import type { Knex } from 'knex';

import type { Database, Transaction } from './connection';
import { getSeriesValues, SERIES_SELECTION } from './series';
import type { TimeRange } from './waitInputs';

export interface StoredEstimate extends Series {
  /** Null without recent inputs. */
  minutes: number | null;
}

interface LockedEstimate extends StoredEstimate {
  inputs: EstimateInput[];
}

export async function insertMissingEstimates(db: Database): Promise<void> {
  await db.raw(
    `INSERT INTO estimates (crossing_id, direction, vehicle)
     SELECT id, direction, vehicle
     FROM crossings, unnest(?::text[]) direction, unnest(?::text[]) vehicle
     ON CONFLICT DO NOTHING`,
    [[...DIRECTIONS], [...VEHICLES]]
  );
}

/**
 * Locks in key order, so that transactions on several series cannot deadlock.
 * Each series' `inputs` are read after its lock is granted.
 */
export async function lockEstimates(
  trx: Transaction,
  seriesList: Series[],
  effectiveRange: TimeRange
): Promise<LockedEstimate[]> {
  const { rows } = await trx
    .raw(
      `SELECT crossing_id AS "crossingId", direction, vehicle, minutes,
            list_estimate_inputs(locked, ?, ?) AS inputs
     FROM (
       SELECT * FROM estimates
       WHERE (crossing_id, direction, vehicle) IN (${seriesList.map(() => '(?, ?, ?)').join()})
       ORDER BY crossing_id, direction, vehicle
       FOR NO KEY UPDATE) AS locked`,
      [...effectiveRange, ...seriesList.flatMap(getSeriesValues)]
    )
    .options(seriesList.length === 1 ? { name: 'lock_estimate' } : {});
  return rows;
}

export function listStoredEstimates(db: Database): Promise<StoredEstimate[]> {
  return db('estimates').select(...SERIES_SELECTION, 'minutes');
}

/** Also evaluates `notification`, even if `estimates` is empty. */
export async function updateEstimates(
  trx: Transaction,
  estimates: StoredEstimate[],
  notification: Knex.Raw
): Promise<void> {
  await trx
    .raw(
      `WITH updated AS (
       INSERT INTO estimates (crossing_id, direction, vehicle, minutes)
       SELECT * FROM json_to_recordset(?)
         AS changed ("crossingId" text, direction text, vehicle text, minutes int)
       ON CONFLICT (crossing_id, direction, vehicle)
       DO UPDATE SET minutes = excluded.minutes)
     SELECT ?`,
      [JSON.stringify(estimates), notification]
    )
    .options({ name: 'update_estimates' });
}
