// Bulk queries for imported wait inputs, and the record of imported files.

import type { Series } from '@wayover/shared';

import type { Database } from './connection';
import { SERIES_COLUMNS, SERIES_SELECTION } from './series';
import type { NewWaitInput } from './waitInputs';

type ReadingField = 'carsQueueing' | 'lanesOpen' | 'throughput';

export type ImportedInput = Omit<
  NewWaitInput,
  ReadingField | 'userId' | 'source' | 'createdAt'
> &
  Partial<Pick<NewWaitInput, ReadingField>>;

/** Returns the source of the first import of `contentHash`, which may be this one. */
export async function recordImport(
  db: Database,
  contentHash: string,
  source: string
): Promise<string> {
  const [row] = await db('wait_imports')
    .insert({ content_hash: contentHash, source })
    .onConflict('content_hash')
    .merge(['content_hash'])
    .returning('source');
  return row.source;
}

export function listImportSources(db: Database): Promise<string[]> {
  return db('wait_imports').distinct().orderBy('source').pluck('source');
}

/** Skips ids that exist, and returns the inserted count. */
export async function insertImportedInputs(
  db: Database,
  inputs: ImportedInput[],
  source: string,
  createdAt: Date
): Promise<number> {
  // Epoch milliseconds are several times faster to write and read than timestamps.
  const rows = inputs.map(input => ({
    ...input,
    joinedAt: input.joinedAt.getTime(),
    observedAt: input.observedAt.getTime(),
  }));
  // One JSON parameter avoids the limit of 65,535 parameters per statement.
  const { rowCount } = await db.raw(
    `INSERT INTO wait_inputs (
       id, kind, crossing_id, direction, vehicle, minutes, cars_queueing,
       lanes_open, throughput, source, created_at, joined_at, observed_at)
     SELECT id, kind, "crossingId", direction, vehicle, minutes, "carsQueueing",
            "lanesOpen", throughput, :source, :createdAt,
            to_timestamp("joinedAt" / 1000), to_timestamp("observedAt" / 1000)
     FROM json_to_recordset(:rows) AS input (
       id uuid, kind text, "crossingId" text, direction text, vehicle text,
       minutes int, "carsQueueing" int, "lanesOpen" int, throughput float8,
       "joinedAt" float8, "observedAt" float8)
     ON CONFLICT (id) DO NOTHING`,
    { source, createdAt, rows: JSON.stringify(rows) }
  );
  return rowCount;
}

/** Returns each series that lost inputs, with their count. */
export async function deleteImportedInputs(
  db: Database,
  sources: string[]
): Promise<(Series & { inputCount: number })[]> {
  await db('wait_imports').whereIn('source', sources).delete();
  const deletion = db('wait_inputs')
    .whereIn('source', sources)
    .delete()
    .returning(SERIES_COLUMNS);
  return db
    .with('deleted', deletion)
    .from('deleted')
    .groupBy(SERIES_COLUMNS)
    .select(...SERIES_SELECTION, db.raw('count(*)::int AS "inputCount"'));
}
