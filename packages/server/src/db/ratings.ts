// Queries on users' latest ratings and on the rating_totals table.

import type { Rating } from '@wayover/shared';

import type { Database } from './connection';

export interface RatingTotals {
  ratingCount: number;
  ratingSum: number;
}

export async function findLatestVisibleRating(
  db: Database,
  crossingId: string,
  userId: string
): Promise<Rating | undefined> {
  const row = await db('reviews')
    .where({ user_id: userId, crossing_id: crossingId, status: 'visible' })
    .whereNotNull('rating')
    .orderBy('sequence', 'desc')
    .first('rating');
  return row?.rating;
}

export async function getRatingTotals(
  db: Database,
  crossingId: string
): Promise<RatingTotals> {
  const totals: RatingTotals | undefined = await db('rating_totals')
    .where({ crossing_id: crossingId })
    .first('rating_count as ratingCount', 'rating_sum as ratingSum');
  return totals ?? { ratingCount: 0, ratingSum: 0 };
}

export async function incrementRatingTotals(
  db: Database,
  crossingId: string,
  { ratingCount, ratingSum }: RatingTotals
): Promise<void> {
  await db('rating_totals')
    .insert({
      crossing_id: crossingId,
      rating_count: ratingCount,
      rating_sum: ratingSum,
    })
    .onConflict('crossing_id')
    .merge({
      rating_count: db.raw('rating_totals.rating_count + ?', [ratingCount]),
      rating_sum: db.raw('rating_totals.rating_sum + ?', [ratingSum]),
    });
}
