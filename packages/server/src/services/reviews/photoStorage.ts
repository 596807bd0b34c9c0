// Keeps the photo store consistent with the database. The store has no
// transactions, so a photo is recorded as orphaned from before it is written
// until its review commits, and from its review's deletion until it is deleted.

import { HOUR_MS } from '@wayover/shared';

import type { ServiceContext } from '../../context';
import {
  deleteOrphanedPhotoRows,
  filterOrphanedPhotoIds,
  insertOrphanedPhotos,
  listPhotoIdsOrphanedBefore,
} from '../../db/orphanedPhotos';
import {
  PHOTO_SIZES,
  type PhotoSize,
  type ProcessedPhoto,
} from './photoProcessing';

/** Longer than any upload, so that the sweep spares those in progress. */
const SWEEP_DELAY_MS = HOUR_MS;

export function getPhotoKey(photoId: string, size: PhotoSize): string {
  return `${photoId}-${size}.jpg`;
}

export async function writeOrphanedPhotos(
  { db, clock, photoStore }: ServiceContext,
  photosById: Map<string, ProcessedPhoto>
): Promise<void> {
  await insertOrphanedPhotos(db, [...photosById.keys()], clock.now());
  for (const [photoId, photo] of photosById) {
    for (const size of PHOTO_SIZES)
      await photoStore.writePhoto(getPhotoKey(photoId, size), photo[size]);
  }
}

async function deletePhotos(
  { db, photoStore }: ServiceContext,
  photoIds: string[]
): Promise<void> {
  for (const photoId of photoIds) {
    for (const size of PHOTO_SIZES)
      await photoStore.deletePhoto(getPhotoKey(photoId, size));
  }
  await deleteOrphanedPhotoRows(db, photoIds);
}

/** Deletes those of `photoIds` that are orphaned. The sweep retries a failure. */
export async function purgeOrphanedPhotos(
  context: ServiceContext,
  photoIds: string[]
): Promise<void> {
  if (photoIds.length === 0) return;
  try {
    const orphanedIds = await filterOrphanedPhotoIds(context.db, photoIds);
    await deletePhotos(context, orphanedIds);
  } catch (error) {
    context.logger.warn({ err: error }, 'photo deletion deferred to the sweep');
  }
}

export async function sweepOrphanedPhotos(
  context: ServiceContext
): Promise<void> {
  const cutoff = new Date(context.clock.now().getTime() - SWEEP_DELAY_MS);
  const photoIds = await listPhotoIdsOrphanedBefore(context.db, cutoff);
  await deletePhotos(context, photoIds);
}
