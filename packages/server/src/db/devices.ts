// Queries on the devices table.

import type { Database } from './connection';

/** A token that another session had moves to this one. */
export async function replaceSessionDevice(
  db: Database,
  userId: string,
  sessionId: string,
  token: string
): Promise<void> {
  await db('devices')
    .where({ session_id: sessionId })
    .whereNot({ token })
    .delete();
  await db('devices')
    .insert({ token, user_id: userId, session_id: sessionId })
    .onConflict('token')
    .merge();
}

export async function deleteDevices(
  db: Database,
  tokens: string[]
): Promise<void> {
  await db('devices').whereIn('token', tokens).delete();
}
