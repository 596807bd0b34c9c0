// One interface over reviews, reports and readings, for flags and decisions.

import type { ItemReference } from '@wayover/shared';

import type { ServiceContext } from '../../context';
import type { Transaction } from '../../db/connection';
import { lockWaitInput, type CaseState } from '../../db/moderationCases';
import { findReview, updateReviewStatus } from '../../db/reviews';
import { applyReviewWrite, lockCrossingReviews } from '../reviews/reviewWrites';
import { RequestError } from '../support/requestError';
import { translate } from '../support/translate';
import { changeInputStatus } from '../waits/inputStatus';

const STATUS_BY_CASE_STATE = {
  open: { review: 'visible', wait: 'active' },
  kept: { review: 'visible', wait: 'active' },
  held: { review: 'flagged', wait: 'flagged' },
  hidden: { review: 'hidden', wait: 'hidden' },
} as const;
const MODERATED_WAIT_STATUSES = ['active', 'flagged', 'hidden'] as const;

export interface LockedItem {
  /** Null for an imported or anonymised wait. */
  authorId: string | null;
  /** Gives the item the status that corresponds to `state`. */
  applyCaseState(state: CaseState): Promise<unknown>;
}

function createItemGoneError(): RequestError {
  return new RequestError(
    404,
    'not_found',
    translate('community.errors.itemGone')
  );
}

async function lockReview(
  context: ServiceContext,
  trx: Transaction,
  { id }: ItemReference
): Promise<LockedItem> {
  const review = await findReview(trx, id);
  if (!review) throw createItemGoneError();
  await lockCrossingReviews(trx, review.crossingId);
  // The lock's previous holder may have deleted the review.
  if (!(await findReview(trx, id))) throw createItemGoneError();

  return {
    authorId: review.userId,
    applyCaseState: state =>
      applyReviewWrite(context, trx, review, () =>
        updateReviewStatus(trx, id, STATUS_BY_CASE_STATE[state].review)
      ),
  };
}

async function lockWait(
  context: ServiceContext,
  trx: Transaction,
  reference: ItemReference
): Promise<LockedItem> {
  const input = await lockWaitInput(trx, reference);
  if (!input) throw createItemGoneError();

  return {
    authorId: input.userId,
    applyCaseState(state) {
      const to = STATUS_BY_CASE_STATE[state].wait;
      const from = MODERATED_WAIT_STATUSES.filter(status => status !== to);
      return changeInputStatus(
        context,
        trx,
        { id: reference.id },
        { from, to }
      );
    },
  };
}

/** Serialises flags and decisions on one item. Throws a 404 if it is gone. */
export function lockItem(
  context: ServiceContext,
  trx: Transaction,
  reference: ItemReference
): Promise<LockedItem> {
  return reference.kind === 'review'
    ? lockReview(context, trx, reference)
    : lockWait(context, trx, reference);
}
