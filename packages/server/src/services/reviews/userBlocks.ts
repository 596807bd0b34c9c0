// Blocks a review's author for one viewer, without revealing the author's id.

import type { UserBlock } from '@wayover/shared';

import type { ServiceContext } from '../../context';
import { findReview } from '../../db/reviews';
import {
  deleteUserBlock,
  insertUserBlock,
  listUserBlocks,
} from '../../db/userBlocks';
import { lockUser } from '../auth/users';
import { createFieldError, createNotFoundError } from '../support/requestError';
import { translate } from '../support/translate';
import { publishReviewChange } from './reviewWrites';
import { getPublicName } from './serialiseReview';

export async function blockAuthor(
  context: ServiceContext,
  userId: string,
  reviewId: string
): Promise<void> {
  await context.db.transaction(async trx => {
    await lockUser(trx, userId);
    const review = await findReview(trx, reviewId);
    if (!review) throw createNotFoundError();
    if (review.userId === userId)
      throw createFieldError(
        'reviewId',
        translate('community.errors.ownBlock')
      );

    await insertUserBlock(trx, userId, review.userId, context.clock.now());
    await publishReviewChange(context, trx, userId);
  });
}

export async function listBlocks(
  { db }: ServiceContext,
  userId: string
): Promise<UserBlock[]> {
  const rows = await listUserBlocks(db, userId);
  return rows.map(({ id, displayName, createdAt }) => ({
    id,
    displayName: getPublicName(displayName),
    createdAt: createdAt.toISOString(),
  }));
}

export async function deleteBlock(
  context: ServiceContext,
  userId: string,
  blockId: string
): Promise<void> {
  await context.db.transaction(async trx => {
    const isDeleted = await deleteUserBlock(trx, userId, blockId);
    if (!isDeleted) throw createNotFoundError();
    await publishReviewChange(context, trx, userId);
  });
}
