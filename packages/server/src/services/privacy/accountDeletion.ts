// Deletes a user. Their reports and readings stay, without an author.

import type { ServiceContext } from '../../context';
import { deleteUserRows } from '../../db/personalData';
import { listReviewsByUser } from '../../db/reviews';
import { publishAccessChange } from '../auth/principal';
import { getUser } from '../auth/users';
import { lockUserForBulkChange } from '../moderation/suspension';
import { deleteReview } from '../reviews/deleteReview';
import { purgeOrphanedPhotos } from '../reviews/photoStorage';
import { anonymiseInputs } from '../waits/inputStatus';

export async function deleteAccount(
  context: ServiceContext,
  userId: string
): Promise<void> {
  const user = await getUser(context, userId);

  const photoIds = await context.db.transaction(async trx => {
    await lockUserForBulkChange(trx, userId);
    const reviews = await listReviewsByUser(trx, userId);
    for (const review of reviews) await deleteReview(context, trx, review);
    await anonymiseInputs(context, trx, userId);
    await deleteUserRows(trx, user);
    await publishAccessChange(context, trx, userId);
    return reviews.flatMap(review => review.photoIds);
  });
  await purgeOrphanedPhotos(context, photoIds);
}
