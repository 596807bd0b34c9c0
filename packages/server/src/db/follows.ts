// Queries on the follows table.

import type { Follow } from '@wayover/shared';

import type { Database, Transaction } from './connection';
import { SERIES_SELECTION } from './series';

export interface FollowRow extends Omit<Follow, 'startedAt'> {
  sessionId: string;
  userId: string;
  startedAt: Date;
  sentStateKey: string | null;
  planExpiresAt: Date | null;
  /** The activity's token, else the device's. Null if neither is registered. */
  pushToken: string | null;
}

/** Selects a row only if the device has not replaced its follow or token since. */
export type FollowVersion = Pick<
  FollowRow,
  'sessionId' | 'id' | 'activityToken'
>;

const VERSION_RECORDS = `jsonb_to_recordset(?) AS version(
  "sessionId" uuid, id uuid, "activityToken" text, "sentStateKey" text)`;
const VERSION_CONDITION = `session_id = "sessionId" AND follows.id = version.id
  AND activity_token IS NOT DISTINCT FROM "activityToken"`;

export async function upsertFollow(
  db: Database,
  userId: string,
  sessionId: string,
  follow: Follow
): Promise<void> {
  await db('follows')
    .insert({
      session_id: sessionId,
      id: follow.id,
      user_id: userId,
      crossing_id: follow.crossingId,
      direction: follow.direction,
      vehicle: follow.vehicle,
      started_at: follow.startedAt,
      time_zone: follow.timeZone,
      activity_token: follow.activityToken,
      sent_state_key: null,
    })
    .onConflict('session_id')
    .merge();
}

export async function deleteSessionFollow(
  db: Database,
  sessionId: string
): Promise<void> {
  await db('follows').where({ session_id: sessionId }).delete();
}

/** Resolves with false if another transaction holds the lock. */
export async function tryLockFollowUpdates(trx: Transaction): Promise<boolean> {
  const { rows } = await trx.raw(
    `SELECT pg_try_advisory_xact_lock(hashtextextended('follows', 0)) AS "isLocked"`
  );
  return rows[0].isLocked;
}

export function listFollows(db: Database): Promise<FollowRow[]> {
  return db('follows')
    .leftJoin('devices', 'devices.session_id', 'follows.session_id')
    .leftJoin('entitlements', 'entitlements.user_id', 'follows.user_id')
    .select(
      ...SERIES_SELECTION,
      'follows.id',
      'follows.session_id as sessionId',
      'follows.user_id as userId',
      'started_at as startedAt',
      'time_zone as timeZone',
      'activity_token as activityToken',
      'sent_state_key as sentStateKey',
      'expires_at as planExpiresAt',
      db.raw('COALESCE(activity_token, devices.token) AS "pushToken"')
    );
}

export async function saveSentStateKeys(
  db: Database,
  versions: (FollowVersion & { sentStateKey: string })[]
): Promise<void> {
  await db.raw(
    `UPDATE follows SET sent_state_key = "sentStateKey"
     FROM ${VERSION_RECORDS} WHERE ${VERSION_CONDITION}`,
    [JSON.stringify(versions)]
  );
}

export async function deleteFollows(
  db: Database,
  versions: FollowVersion[]
): Promise<void> {
  await db.raw(
    `DELETE FROM follows USING ${VERSION_RECORDS} WHERE ${VERSION_CONDITION}`,
    [JSON.stringify(versions)]
  );
}
