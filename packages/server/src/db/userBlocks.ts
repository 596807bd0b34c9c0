// Queries on the user_blocks table.

import type { Database } from './connection';

export interface UserBlockRow {
  id: string;
  displayName: string;
  createdAt: Date;
}

/** Does nothing when the block exists or the blocked user has been deleted. */
export async function insertUserBlock(
  db: Database,
  userId: string,
  blockedUserId: string,
  createdAt: Date
): Promise<void> {
  await db.raw(
    `INSERT INTO user_blocks (user_id, blocked_user_id, created_at)
     SELECT :userId, id, :createdAt FROM users
     WHERE id = :blockedUserId FOR KEY SHARE
     ON CONFLICT DO NOTHING`,
    { userId, blockedUserId, createdAt }
  );
}

export function listUserBlocks(
  db: Database,
  userId: string
): Promise<UserBlockRow[]> {
  return db('user_blocks')
    .join('users', 'users.id', 'user_blocks.blocked_user_id')
    .where('user_blocks.user_id', userId)
    .orderBy('user_blocks.created_at', 'desc')
    .select(
      'user_blocks.id',
      'users.display_name as displayName',
      'user_blocks.created_at as createdAt'
    );
}

/** Returns false when `userId` has no such block. */
export async function deleteUserBlock(
  db: Database,
  userId: string,
  id: string
): Promise<boolean> {
  const rowCount = await db('user_blocks')
    .where({ id, user_id: userId })
    .delete();
  return rowCount > 0;
}
