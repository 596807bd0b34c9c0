// The one path by which a review is inserted, changed or deleted, so that the
// rating totals and cached pages always follow.

import type { ServiceContext } from '../../context';
import { acquireAdvisoryLock, type Transaction } from '../../db/connection';
import {
  findLatestVisibleRating,
  incrementRatingTotals,
} from '../../db/ratings';
import type { NewReview } from '../../db/reviews';

/** Keyed by the id of the crossing, or of the viewer, whose pages changed. */
export const REVIEWS_TOPIC = 'reviews';

/** Without `key`, every cached page is invalidated. */
export function publishReviewChange(
  { changes }: ServiceContext,
  trx: Transaction,
  key?: string
): Promise<void> {
  return changes.publish(trx, REVIEWS_TOPIC, key);
}

/** Serialises writes to one crossing's reviews. Take it after the user lock. */
export function lockCrossingReviews(
  trx: Transaction,
  crossingId: string
): Promise<void> {
  return acquireAdvisoryLock(trx, `reviews:${crossingId}`);
}

export async function applyReviewWrite<T>(
  context: ServiceContext,
  trx: Transaction,
  { crossingId, userId }: Pick<NewReview, 'crossingId' | 'userId'>,
  write: () => Promise<T>
): Promise<T> {
  await lockCrossingReviews(trx, crossingId);
  const oldRating = await findLatestVisibleRating(trx, crossingId, userId);
  const result = await write();
  const newRating = await findLatestVisibleRating(trx, crossingId, userId);

  if (newRating !== oldRating) {
    await incrementRatingTotals(trx, crossingId, {
      ratingCount: (newRating ? 1 : 0) - (oldRating ? 1 : 0),
      ratingSum: (newRating ?? 0) - (oldRating ?? 0),
    });
  }
  await publishReviewChange(context, trx, crossingId);
  return result;
}
