// Queries on the reviews and rule_acceptances tables.

import type { Rating, ReviewStatus } from '@wayover/shared';
import type { Knex } from 'knex';

import type { Database } from './connection';

export interface NewReview {
  id: string;
  crossingId: string;
  userId: string;
  rating: Rating | null;
  comment: string;
  photoIds: string[];
  status: ReviewStatus;
  contentHash: string;
  createdAt: Date;
}

export interface ReviewRow extends NewReview {
  sequence: string;
  displayName: string;
  /** The crossing's. */
  timeZone: string;
}

export interface ReviewPageFilter {
  crossingId: string;
  /** Null for a guest. */
  viewerId: string | null;
  cursor?: string;
  only?: 'comments';
}

function selectReviews(db: Database): Knex.QueryBuilder {
  return db('reviews')
    .join('users', 'users.id', 'reviews.user_id')
    .join('crossings', 'crossings.id', 'reviews.crossing_id')
    .select({
      id: 'reviews.id',
      sequence: 'reviews.sequence',
      crossingId: 'reviews.crossing_id',
      userId: 'reviews.user_id',
      rating: 'reviews.rating',
      comment: 'reviews.comment',
      photoIds: 'reviews.photo_ids',
      status: 'reviews.status',
      contentHash: 'reviews.content_hash',
      createdAt: 'reviews.created_at',
      displayName: 'users.display_name',
      timeZone: 'crossings.time_zone',
    });
}

export function findReview(
  db: Database,
  id: string
): Promise<ReviewRow | undefined> {
  return selectReviews(db).where('reviews.id', id).first();
}

export function listReviewsById(
  db: Database,
  ids: string[]
): Promise<ReviewRow[]> {
  return selectReviews(db).whereIn('reviews.id', ids);
}

/** Ordered by crossing, which is the order in which to take their locks. */
export function listReviewsByUser(
  db: Database,
  userId: string
): Promise<ReviewRow[]> {
  return selectReviews(db)
    .where('reviews.user_id', userId)
    .orderBy(['reviews.crossing_id', 'reviews.sequence']);
}

/** The viewer's own reviews, and the visible ones of users whom they have not blocked. */
export function listReviewPage(
  db: Database,
  { crossingId, viewerId, cursor, only }: ReviewPageFilter,
  limit: number
): Promise<ReviewRow[]> {
  const blockedUserIds = db('user_blocks')
    .where({ user_id: viewerId })
    .select('blocked_user_id');
  const matchOthersReviews = (builder: Knex.QueryBuilder): void => {
    builder.where('reviews.status', 'visible');
    if (viewerId) builder.whereNotIn('reviews.user_id', blockedUserIds);
    if (only) builder.whereRaw(`(comment <> '' OR photo_ids <> '{}')`);
  };

  const query = selectReviews(db)
    .where('reviews.crossing_id', crossingId)
    .where(builder =>
      builder.where('reviews.user_id', viewerId).orWhere(matchOthersReviews)
    );
  if (cursor) query.where('reviews.sequence', '<', cursor);
  // pg prepares a named statement once, so each shape of it needs its own name.
  const name = `review_page_${limit}_${[viewerId, cursor, only].map(Boolean).join('_')}`;
  return query
    .orderBy('reviews.sequence', 'desc')
    .limit(limit, { skipBinding: true })
    .options({ name });
}

/** Returns the newest first. */
export function listReviewTimesSince(
  db: Database,
  userId: string,
  since: Date
): Promise<Date[]> {
  return db('reviews')
    .where({ user_id: userId })
    .where('created_at', '>', since)
    .orderBy('created_at', 'desc')
    .pluck('created_at');
}

export async function isPhotoOwner(
  db: Database,
  userId: string,
  photoId: string
): Promise<boolean> {
  const row = await db('reviews')
    .where({ user_id: userId })
    .whereRaw('? = ANY(photo_ids)', [photoId])
    .first('id');
  return row !== undefined;
}

/** Returns false when `review.id` is taken. */
export async function insertReview(
  db: Database,
  review: NewReview
): Promise<boolean> {
  const rows = await db('reviews')
    .insert({
      id: review.id,
      crossing_id: review.crossingId,
      user_id: review.userId,
      rating: review.rating,
      comment: review.comment,
      photo_ids: review.photoIds,
      status: review.status,
      content_hash: review.contentHash,
      created_at: review.createdAt,
    })
    .onConflict('id')
    .ignore()
    .returning('id');
  return rows.length > 0;
}

export async function updateReviewStatus(
  db: Database,
  id: string,
  status: ReviewStatus
): Promise<void> {
  await db('reviews').where({ id }).update({ status });
}

export async function deleteReviewRow(db: Database, id: string): Promise<void> {
  await db('reviews').where({ id }).delete();
}

/** Keeps the time of the first acceptance. */
export async function insertRuleAcceptance(
  db: Database,
  userId: string,
  acceptedAt: Date
): Promise<void> {
  await db('rule_acceptances')
    .insert({ user_id: userId, accepted_at: acceptedAt })
    .onConflict('user_id')
    .ignore();
}
