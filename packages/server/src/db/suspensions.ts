// Queries on users.suspended_at.

import type { Database } from './connection';

export async function isUserSuspended(
  db: Database,
  userId: string | null
): Promise<boolean> {
  const row = await db('users')
    .where({ id: userId })
    .whereNotNull('suspended_at')
    .first('id');
  return row !== undefined;
}

export async function updateSuspension(
  db: Database,
  userId: string,
  suspendedAt: Date | null
): Promise<void> {
  await db('users').where({ id: userId }).update({ suspended_at: suspendedAt });
}
