// Deletes a user. Their reports and readings stay, without an author.
// A suspension stays too, under a hash of the address.

import { DAY_MS } from '@wayover/shared';

import type { ServiceContext } from '../../context';
import { deleteUserRows } from '../../db/personalData';
import { listReviewsByUser } from '../../db/reviews';
import { saveSuspendedAddress } from '../../db/suspensions';
import { publishAccessChange } from '../auth/principal';
import { getUser } from '../auth/users';
import { lockUserForBulkChange } from '../moderation/suspension';
import { deleteReview } from '../reviews/deleteReview';
import { purgeOrphanedPhotos } from '../reviews/photoStorage';
import { anonymiseInputs } from '../waits/inputStatus';

/** The privacy policy states this period. */
const SUSPENSION_RETENTION_MS = 365 * DAY_MS;

export async function deleteAccount(
  context: ServiceContext,
  userId: string
): Promise<void> {
  const user = await getUser(context, userId);

  const photoIds = await context.db.transaction(async trx => {
    const { isSuspended } = await lockUserForBulkChange(trx, userId);
    if (isSuspended) {
      const expiresAtMs =
        context.clock.now().getTime() + SUSPENSION_RETENTION_MS;
      await saveSuspendedAddress(trx, user.email, new Date(expiresAtMs));
    }
    const reviews = await listReviewsByUser(trx, userId);
    for (const review of reviews) await deleteReview(context, trx, review);
    await anonymiseInputs(context, trx, userId);
    await deleteUserRows(trx, user);
    await publishAccessChange(context, trx, userId);
    return reviews.flatMap(review => review.photoIds);
  });
  await purgeOrphanedPhotos(context, photoIds);
}
