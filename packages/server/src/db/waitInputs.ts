// Queries on wait_inputs, which holds both reports and queue readings.

import type { Series, WaitInputKind, WaitInputStatus } from '@wayover/shared';

import type { Database } from './connection';
import { getSeriesValues, SERIES_COLUMNS, SERIES_SELECTION } from './series';

export interface NewWaitInput extends Series {
  id: string;
  kind: WaitInputKind;
  /** Null for an imported input, and after its author's account is deleted. */
  userId: string | null;
  source: string | null;
  /** For a reading, equal to `observedAt`. */
  joinedAt: Date;
  /** For a report, the time of crossing. */
  observedAt: Date;
  createdAt: Date;
  minutes: number;
  /** This and the next two fields are null for a report. */
  carsQueueing: number | null;
  lanesOpen: number | null;
  throughput: number | null;
}

export interface WaitInputRow extends NewWaitInput {
  /** The earlier of `observedAt` and `createdAt`. */
  effectiveAt: Date;
  status: WaitInputStatus;
}

export type WaitInputFilter = { id: string } | { userId: string };
/** Both ends are included. */
export type TimeRange = [start: Date, end: Date];

export interface StatusTransition {
  from: WaitInputStatus[];
  to: WaitInputStatus;
}

const INPUT_SELECTION = [
  'id',
  'kind',
  ...SERIES_SELECTION,
  'user_id as userId',
  'source',
  'joined_at as joinedAt',
  'observed_at as observedAt',
  'created_at as createdAt',
  'effective_at as effectiveAt',
  'minutes',
  'cars_queueing as carsQueueing',
  'lanes_open as lanesOpen',
  'throughput',
  'status',
];

function mapInputToColumns(input: NewWaitInput): object {
  return {
    id: input.id,
    kind: input.kind,
    crossing_id: input.crossingId,
    direction: input.direction,
    vehicle: input.vehicle,
    user_id: input.userId,
    source: input.source,
    joined_at: input.joinedAt,
    observed_at: input.observedAt,
    created_at: input.createdAt,
    minutes: input.minutes,
    cars_queueing: input.carsQueueing,
    lanes_open: input.lanesOpen,
    throughput: input.throughput,
  };
}

/** Returns undefined if `input.id` is taken. */
export async function insertWaitInput(
  db: Database,
  input: NewWaitInput
): Promise<WaitInputRow | undefined> {
  const [row] = await db('wait_inputs')
    .insert(mapInputToColumns(input))
    .onConflict('id')
    .ignore()
    .returning(INPUT_SELECTION);
  return row;
}

/**
 * As `insertWaitInput`, but also inserts nothing if the author has any input
 * for that crossing and direction with a receipt after `since`.
 */
export async function insertFirstWaitInput(
  db: Database,
  input: NewWaitInput,
  since: Date
): Promise<WaitInputRow | undefined> {
  const columns = mapInputToColumns(input);
  const names = Object.keys(columns);
  const { rows } = await db
    .raw(
      `INSERT INTO wait_inputs (${names.join()})
     SELECT ${names.map(name => `:${name}`).join()}
     WHERE NOT EXISTS (
       SELECT FROM wait_inputs
       WHERE user_id = :user_id AND created_at > :since
         AND crossing_id = :crossing_id AND direction = :direction)
     ON CONFLICT (id) DO NOTHING
     RETURNING effective_at AS "effectiveAt", status`,
      { ...columns, since }
    )
    .options({ name: 'insert_first_wait_input' });
  return rows[0] && { ...input, ...rows[0] };
}

export function findWaitInput(
  db: Database,
  id: string
): Promise<WaitInputRow | undefined> {
  return db('wait_inputs').where({ id }).first(INPUT_SELECTION);
}

/** Newest first. Without `seriesList`, covers every series. */
export function listActiveInputs(
  db: Database,
  effectiveRange: TimeRange,
  seriesList?: Series[]
): Promise<WaitInputRow[]> {
  const query = db('wait_inputs')
    .where({ status: 'active' })
    .whereBetween('effective_at', effectiveRange)
    .orderBy([{ column: 'effective_at', order: 'desc' }, 'id']);
  if (seriesList)
    query.whereIn(SERIES_COLUMNS, seriesList.map(getSeriesValues));
  return query.select(INPUT_SELECTION);
}

/** Latest receipt first. */
export function listUserInputs(
  db: Database,
  userId: string,
  { createdRange, limit }: { createdRange?: TimeRange; limit?: number }
): Promise<WaitInputRow[]> {
  const query = db('wait_inputs')
    .where({ user_id: userId })
    .orderBy('created_at', 'desc');
  if (createdRange) query.whereBetween('created_at', createdRange);
  if (limit) query.limit(limit);
  return query.select(INPUT_SELECTION);
}

/** Returns the rows that changed. */
export function updateInputStatus(
  db: Database,
  filter: WaitInputFilter,
  { from, to }: StatusTransition
): Promise<WaitInputRow[]> {
  return db('wait_inputs')
    .where('id' in filter ? { id: filter.id } : { user_id: filter.userId })
    .whereIn('status', from)
    .update({ status: to })
    .returning(INPUT_SELECTION);
}

/**
 * Removes the author, and the two values that could link the rows to each
 * other: the id, which the device generated, and the receipt time, which inputs
 * sent from one offline queue share. `effective_at` does not change.
 */
export async function unlinkUserInputs(
  db: Database,
  userId: string
): Promise<void> {
  await db('wait_inputs')
    .where({ user_id: userId })
    .update({
      user_id: null,
      id: db.fn.uuid(),
      created_at: db.ref('effective_at'),
    });
}

export async function deleteInactiveUserInputs(
  db: Database,
  userId: string
): Promise<void> {
  await db('wait_inputs')
    .where({ user_id: userId })
    .whereIn('status', ['hidden', 'withdrawn'])
    .delete();
}
