// Queries on the estimates table: each series' lock and last computed minutes.

import { DIRECTIONS, VEHICLES, type Series } from '@wayover/shared';

import type { Database, Transaction } from './connection';
import { getSeriesValues, SERIES_COLUMNS, SERIES_SELECTION } from './series';

export interface StoredEstimate extends Series {
  /** Null without recent inputs. */
  minutes: number | null;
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

/** Locks in key order, so that transactions on several series cannot deadlock. */
export function lockEstimates(
  trx: Transaction,
  seriesList: Series[]
): Promise<StoredEstimate[]> {
  return trx('estimates')
    .whereIn(SERIES_COLUMNS, seriesList.map(getSeriesValues))
    .orderBy(SERIES_COLUMNS)
    .forNoKeyUpdate()
    .select(...SERIES_SELECTION, 'minutes');
}

export function listStoredEstimates(db: Database): Promise<StoredEstimate[]> {
  return db('estimates').select(...SERIES_SELECTION, 'minutes');
}

export async function updateEstimates(
  trx: Transaction,
  estimates: StoredEstimate[]
): Promise<void> {
  if (estimates.length === 0) return;
  const rows = estimates.map(({ crossingId, direction, vehicle, minutes }) => ({
    crossing_id: crossingId,
    direction,
    vehicle,
    minutes,
  }));
  await trx('estimates')
    .insert(rows)
    .onConflict(SERIES_COLUMNS)
    .merge(['minutes']);
}
