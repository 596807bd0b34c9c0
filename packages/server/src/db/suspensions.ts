// Queries on users.suspended_at, and on the suspended addresses of deleted users.

import { hash } from 'node:crypto';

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

export async function saveSuspendedAddress(
  db: Database,
  email: string,
  expiresAt: Date
): Promise<void> {
  await db('suspended_addresses')
    .insert({ address_hash: hash('sha256', email), expires_at: expiresAt })
    .onConflict('address_hash')
    .merge();
}

/** Returns false if `email` has no suspension in force at `now`. */
export async function deleteSuspendedAddress(
  db: Database,
  email: string,
  now: Date
): Promise<boolean> {
  const rowCount = await db('suspended_addresses')
    .where({ address_hash: hash('sha256', email) })
    .where('expires_at', '>', now)
    .delete();
  return rowCount > 0;
}

export async function deleteExpiredSuspendedAddresses(
  db: Database,
  now: Date
): Promise<void> {
  await db('suspended_addresses').where('expires_at', '<=', now).delete();
}
