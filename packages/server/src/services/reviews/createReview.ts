// Stores a review with its photos. Sending the same review again changes nothing.

import { hash, randomUUID } from 'node:crypto';

import { HOUR_MS, MINUTE_MS, type ReviewInput } from '@wayover/shared';

import type { ServiceContext } from '../../context';
import type { Database, Transaction } from '../../db/connection';
import { insertWordFilterCase } from '../../db/moderationCases';
import { deleteOrphanedPhotoRows } from '../../db/orphanedPhotos';
import {
  findReview,
  insertReview,
  insertRuleAcceptance,
  listReviewTimesSince,
  type NewReview,
  type ReviewRow,
} from '../../db/reviews';
import { lockAuthor } from '../auth/users';
import { getSubmittedCrossing } from '../crossings/catalogue';
import { containsProfanity } from '../moderation/wordFilter';
import {
  createFieldError,
  createIdConflictError,
  RequestError,
} from '../support/requestError';
import { translate } from '../support/translate';
import { processPhoto, type ProcessedPhoto } from './photoProcessing';
import { purgeOrphanedPhotos, writeOrphanedPhotos } from './photoStorage';
import { applyReviewWrite } from './reviewWrites';

export const MAX_REVIEWS_PER_HOUR = 60;

export interface ReviewSubmission extends ReviewInput {
  photoFiles: Buffer[];
}

interface CreateReviewResult {
  review: ReviewRow;
  isNew: boolean;
}

async function buildReview(
  context: ServiceContext,
  userId: string,
  submission: ReviewSubmission
): Promise<NewReview> {
  const { id, crossingId, photoFiles } = submission;
  const rating = submission.rating || null;
  const comment = submission.comment?.trim() ? submission.comment : '';
  if (!rating && !comment && photoFiles.length === 0)
    throw createFieldError(
      'comment',
      translate('community.errors.emptyReview')
    );
  await getSubmittedCrossing(context, crossingId);

  const photoHashes = photoFiles.map(bytes => hash('sha256', bytes));
  return {
    id,
    crossingId,
    userId,
    rating,
    comment,
    photoIds: photoFiles.map(() => randomUUID()),
    status: containsProfanity(comment) ? 'flagged' : 'visible',
    contentHash: hash(
      'sha256',
      JSON.stringify([crossingId, rating, comment, photoHashes])
    ),
    createdAt: context.clock.now(),
  };
}

async function assertWithinRateLimit(
  db: Database,
  { userId, createdAt }: NewReview
): Promise<void> {
  const windowStart = new Date(createdAt.getTime() - HOUR_MS);
  const recentTimes = await listReviewTimesSince(db, userId, windowStart);
  const limitingTime = recentTimes[MAX_REVIEWS_PER_HOUR - 1];
  if (!limitingTime) return;

  const retryAfterMs = limitingTime.getTime() - windowStart.getTime();
  const message = translate('community.errors.tooManyReviews', {
    minutes: Math.ceil(retryAfterMs / MINUTE_MS),
  });
  throw new RequestError(429, 'too_many_reviews', message, { retryAfterMs });
}

/** Locks the author. Returns the stored copy if `review` was sent before. */
async function checkSubmission(
  trx: Transaction,
  review: NewReview
): Promise<ReviewRow | undefined> {
  await lockAuthor(trx, review.userId);
  const stored = await findReview(trx, review.id);
  if (!stored) await assertWithinRateLimit(trx, review);
  else if (
    stored.userId !== review.userId ||
    stored.contentHash !== review.contentHash
  )
    throw createIdConflictError();
  return stored;
}

async function saveReview(
  context: ServiceContext,
  trx: Transaction,
  review: NewReview,
  { acceptsRules }: ReviewSubmission
): Promise<CreateReviewResult> {
  const stored = await checkSubmission(trx, review);
  if (stored) return { review: stored, isNew: false };

  const isInserted = await applyReviewWrite(context, trx, review, () =>
    insertReview(trx, review)
  );
  if (!isInserted) throw createIdConflictError();

  await deleteOrphanedPhotoRows(trx, review.photoIds);
  if (review.status === 'flagged')
    await insertWordFilterCase(trx, review.id, review.createdAt);
  if (acceptsRules)
    await insertRuleAcceptance(trx, review.userId, review.createdAt);
  return { review: (await findReview(trx, review.id))!, isNew: true };
}

export async function createReview(
  context: ServiceContext,
  userId: string,
  submission: ReviewSubmission
): Promise<CreateReviewResult> {
  const { db } = context;
  const review = await buildReview(context, userId, submission);

  // Photos are processed outside any transaction. This first check only avoids
  // that work for a resend or a refusal; `saveReview` repeats it.
  const stored = await db.transaction(trx => checkSubmission(trx, review));
  if (stored) return { review: stored, isNew: false };

  const photosById = new Map<string, ProcessedPhoto>();
  for (const [index, bytes] of submission.photoFiles.entries())
    photosById.set(review.photoIds[index]!, await processPhoto(bytes));

  try {
    await writeOrphanedPhotos(context, photosById);
    return await db.transaction(trx =>
      saveReview(context, trx, review, submission)
    );
  } finally {
    await purgeOrphanedPhotos(context, review.photoIds);
  }
}
