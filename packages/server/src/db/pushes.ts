// Queries on the pushes table.

import type { PushData, PushMessage } from '@wayover/shared';

import type { Database, Transaction } from './connection';

/** One message for any number of users. */
export interface NewPush {
  userIds: string[];
  title: string;
  body: string;
  data: PushData;
  /** The push is dropped if it is unsent by then. */
  expiresAt: Date;
}

export interface PendingPush extends PushMessage {
  userId: string;
  expiresAt: Date;
  deviceTokens: string[];
}

const MESSAGE_COLUMNS = [
  'id',
  'title',
  'body',
  'data',
  'created_at as createdAt',
];

function serialiseCreatedAt<Row extends { createdAt: Date }>(
  row: Row
): Omit<Row, 'createdAt'> & { createdAt: string } {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export async function insertPushes(
  db: Database,
  pushes: NewPush[],
  createdAt: Date
): Promise<void> {
  await db.raw(
    `INSERT INTO pushes (user_id, title, body, data, expires_at, created_at)
     SELECT unnest("userIds"), title, body, data, "expiresAt", ?
     FROM jsonb_to_recordset(?) AS push(
       "userIds" uuid[], title text, body text, data jsonb, "expiresAt" timestamptz)`,
    [createdAt, JSON.stringify(pushes)]
  );
}

/** Skips the rows that another worker has locked. */
export async function lockPendingPushes(
  trx: Transaction,
  afterId: string,
  limit: number
): Promise<PendingPush[]> {
  const rows: (Omit<PendingPush, 'createdAt'> & { createdAt: Date })[] =
    await trx('pushes')
      .where({ status: 'pending' })
      .where('id', '>', afterId)
      .orderBy('id')
      .limit(limit)
      .forUpdate()
      .skipLocked()
      .select([
        ...MESSAGE_COLUMNS,
        'user_id as userId',
        'expires_at as expiresAt',
        trx.raw(
          'ARRAY(SELECT token FROM devices WHERE devices.user_id = pushes.user_id) AS "deviceTokens"'
        ),
      ]);
  return rows.map(serialiseCreatedAt);
}

export async function updatePushStatus(
  db: Database,
  pushIds: string[],
  status: 'sent' | 'dropped'
): Promise<void> {
  await db('pushes').whereIn('id', pushIds).update({ status });
}

export async function listUserPushes(
  db: Database,
  userId: string,
  limit: number
): Promise<PushMessage[]> {
  const rows: (Omit<PushMessage, 'createdAt'> & { createdAt: Date })[] =
    await db('pushes')
      .where({ user_id: userId })
      .orderBy('id', 'desc')
      .limit(limit)
      .select(MESSAGE_COLUMNS);
  return rows.map(serialiseCreatedAt);
}

export async function deletePushesBefore(
  db: Database,
  cutoff: Date
): Promise<void> {
  await db('pushes').where('created_at', '<', cutoff).delete();
}
