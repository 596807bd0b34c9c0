// Queries on the sessions table.

import type { Role } from '@wayover/shared';

import type { Database } from './connection';

export interface SessionRow {
  sessionId: string;
  userId: string;
  role: Role;
  expiresAt: Date;
  planExpiresAt: Date | null;
}

export async function insertSession(
  db: Database,
  userId: string,
  createdAt: Date,
  expiresAt: Date
): Promise<string> {
  const [row] = await db('sessions')
    .insert({ user_id: userId, created_at: createdAt, expires_at: expiresAt })
    .returning('id');
  return row.id;
}

export function findSession(
  db: Database,
  sessionId: string
): Promise<SessionRow | undefined> {
  return db('sessions')
    .join('users', 'users.id', 'sessions.user_id')
    .leftJoin('entitlements', 'entitlements.user_id', 'users.id')
    .where('sessions.id', sessionId)
    .first(
      'sessions.id as sessionId',
      'users.id as userId',
      'users.role',
      'sessions.expires_at as expiresAt',
      'entitlements.expires_at as planExpiresAt'
    );
}

export async function extendSession(
  db: Database,
  sessionId: string,
  expiresAt: Date
): Promise<void> {
  await db('sessions')
    .where({ id: sessionId })
    .update({ expires_at: expiresAt });
}

export async function deleteSession(
  db: Database,
  sessionId: string
): Promise<void> {
  await db('sessions').where({ id: sessionId }).delete();
}

export async function deleteExpiredSessions(
  db: Database,
  now: Date
): Promise<void> {
  await db('sessions').where('expires_at', '<=', now).delete();
}
