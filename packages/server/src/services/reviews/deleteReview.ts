// Deletes reviews and their photos.

import type { ServiceContext } from '../../context';
import type { Transaction } from '../../db/connection';
import { insertOrphanedPhotos } from '../../db/orphanedPhotos';
import { deleteReviewRow, findReview, type ReviewRow } from '../../db/reviews';
import { lockUser } from '../auth/users';
import { createNotFoundError } from '../support/requestError';
import { purgeOrphanedPhotos } from './photoStorage';
import { applyReviewWrite } from './reviewWrites';

/** After `trx` commits, pass `review.photoIds` to `purgeOrphanedPhotos`. */
export async function deleteReview(
  context: ServiceContext,
  trx: Transaction,
  review: ReviewRow
): Promise<void> {
  await applyReviewWrite(context, trx, review, () =>
    deleteReviewRow(trx, review.id)
  );
  await insertOrphanedPhotos(trx, review.photoIds, context.clock.now());
}

export async function deleteOwnReview(
  context: ServiceContext,
  userId: string,
  reviewId: string
): Promise<void> {
  const photoIds = await context.db.transaction(async trx => {
    await lockUser(trx, userId);
    const review = await findReview(trx, reviewId);
    if (review?.userId !== userId) throw createNotFoundError();
    await deleteReview(context, trx, review);
    return review.photoIds;
  });
  await purgeOrphanedPhotos(context, photoIds);
}
