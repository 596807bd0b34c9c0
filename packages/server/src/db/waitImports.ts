// Bulk queries for imported wait inputs, and the record of imported files.

import type { Series } from '@wayover/shared';

import type { Database } from './connection';
import { SERIES_SELECTION } from './series';
import { mapInputToColumns, type NewWaitInput } from './waitInputs';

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

/** Skips ids that exist, and returns the inserted count. `inputs` must not be empty. */
export async function insertImportedInputs(
  db: Database,
  inputs: NewWaitInput[]
): Promise<number> {
  const rows = inputs.map(mapInputToColumns);
  // One JSON parameter avoids the limit of 65,535 parameters per statement.
  const { rowCount } = await db.raw(
    `INSERT INTO wait_inputs (:columns:)
     SELECT :columns: FROM json_populate_recordset(NULL::wait_inputs, :rows)
     ON CONFLICT (id) DO NOTHING`,
    { columns: Object.keys(rows[0]!), rows: JSON.stringify(rows) }
  );
  return rowCount;
}

/** Returns the series of each deleted input. */
export async function deleteImportedInputs(
  db: Database,
  sources: string[]
): Promise<Series[]> {
  await db('wait_imports').whereIn('source', sources).delete();
  return db('wait_inputs')
    .whereIn('source', sources)
    .delete()
    .returning(SERIES_SELECTION);
}
