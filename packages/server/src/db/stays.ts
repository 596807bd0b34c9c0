// Queries on stays and their tombstones. Every write needs the user's lock.

import type { CalendarDate, Stay } from '@wayover/shared';

import type { Database, Transaction } from './connection';

/** A tombstone is kept until its user has made this many further changes. */
export const RETAINED_CHANGE_COUNT = 1000;

const STAY_COLUMNS = [
  'id',
  'version',
  'entry_date as entryDate',
  'exit_date as exitDate',
  'confirmed_through as confirmedThrough',
  'entry_crossing_id as entryCrossingId',
  'exit_crossing_id as exitCrossingId',
  'note',
  'has_permit as hasPermit',
  'source',
];

/** Lists the stays changed after `changeNumber`, latest entry first. */
export function listStays(
  db: Database,
  userId: string,
  changeNumber = 0
): Promise<Stay[]> {
  return db('stays')
    .where({ user_id: userId })
    .where('change_number', '>', changeNumber)
    .orderBy('entry_date', 'desc')
    .orderBy('exit_date', 'desc')
    .select(STAY_COLUMNS);
}

/** Lists the stays that are open or end on or after `date`, earliest first. */
export function listStaysEndingFrom(
  db: Database,
  userId: string,
  date: CalendarDate
): Promise<Stay[]> {
  return db('stays')
    .where({ user_id: userId })
    .where(query =>
      query.whereNull('exit_date').orWhere('exit_date', '>=', date)
    )
    .orderBy('entry_date')
    .select(STAY_COLUMNS);
}

export function listDeletedStayIds(
  db: Database,
  userId: string,
  changeNumber: number
): Promise<string[]> {
  return db('stay_tombstones')
    .where({ user_id: userId })
    .where('change_number', '>', changeNumber)
    .pluck('id');
}

export async function findStayWithOwner(
  db: Database,
  id: string
): Promise<{ stay: Stay; userId: string } | undefined> {
  const row = await db('stays')
    .where({ id })
    .first([...STAY_COLUMNS, 'user_id as userId']);
  if (!row) return undefined;
  const { userId, ...stay } = row;
  return { stay, userId };
}

export async function isStayDeleted(
  db: Database,
  userId: string,
  id: string
): Promise<boolean> {
  const row = await db('stay_tombstones')
    .where({ user_id: userId, id })
    .first('id');
  return row !== undefined;
}

export async function countStays(
  db: Database,
  userId: string
): Promise<number> {
  const [row] = await db('stays').where({ user_id: userId }).count();
  return Number(row!.count);
}

export async function getLastChangeNumber(
  db: Database,
  userId: string
): Promise<number> {
  const { rows } = await db
    .raw(
      `SELECT greatest(
       0,
       (SELECT max(change_number) FROM stays WHERE user_id = :userId),
       (SELECT max(change_number) FROM stay_tombstones WHERE user_id = :userId)
     ) AS "changeNumber"`,
      { userId }
    )
    .options({ name: 'get_last_change_number' });
  return rows[0].changeNumber;
}

/** Returns false if `stay.id` belongs to another user. */
export async function upsertStay(
  trx: Transaction,
  userId: string,
  stay: Stay
): Promise<boolean> {
  const rows = await trx('stays')
    .insert({
      id: stay.id,
      user_id: userId,
      change_number: (await getLastChangeNumber(trx, userId)) + 1,
      version: stay.version,
      entry_date: stay.entryDate,
      exit_date: stay.exitDate,
      confirmed_through: stay.confirmedThrough,
      entry_crossing_id: stay.entryCrossingId,
      exit_crossing_id: stay.exitCrossingId,
      note: stay.note,
      has_permit: stay.hasPermit,
      source: stay.source,
    })
    .onConflict('id')
    .merge()
    .where('stays.user_id', userId)
    .returning('id');
  return rows.length > 0;
}

/** Also blocks an id whose first save has not arrived yet. */
export async function replaceStayWithTombstone(
  trx: Transaction,
  userId: string,
  id: string
): Promise<void> {
  const changeNumber = (await getLastChangeNumber(trx, userId)) + 1;
  await trx('stays').where({ user_id: userId, id }).delete();
  await trx('stay_tombstones')
    .insert({ user_id: userId, id, change_number: changeNumber })
    .onConflict()
    .ignore();
  await trx('stay_tombstones')
    .where({ user_id: userId })
    .where('change_number', '<', changeNumber - RETAINED_CHANGE_COUNT)
    .delete();
}
