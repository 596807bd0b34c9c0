// Queries on the orphaned_photos table.

import type { Database } from './connection';

export async function insertOrphanedPhotos(
  db: Database,
  photoIds: string[],
  createdAt: Date
): Promise<void> {
  if (photoIds.length === 0) return;
  await db.raw(
    'INSERT INTO orphaned_photos (id, created_at) SELECT unnest(?::uuid[]), ?',
    [photoIds, createdAt]
  );
}

export function filterOrphanedPhotoIds(
  db: Database,
  photoIds: string[]
): Promise<string[]> {
  return db('orphaned_photos').whereRaw('id = ANY(?)', [photoIds]).pluck('id');
}

export function listPhotoIdsOrphanedBefore(
  db: Database,
  cutoff: Date
): Promise<string[]> {
  return db('orphaned_photos').where('created_at', '<', cutoff).pluck('id');
}

export async function deleteOrphanedPhotoRows(
  db: Database,
  photoIds: string[]
): Promise<void> {
  if (photoIds.length === 0) return;
  await db('orphaned_photos').whereRaw('id = ANY(?)', [photoIds]).delete();
}
