// Suspends and reinstates accounts. A suspension hides items without changing
// their moderation cases, from which reinstatement restores each status.

import type { ServiceContext } from '../../context';
import { acquireAdvisoryLock, type Transaction } from '../../db/connection';
import { listHiddenItemsByAuthor } from '../../db/moderationCases';
import { listReviewsByUser, updateReviewStatus } from '../../db/reviews';
import { updateSuspension } from '../../db/suspensions';
import type { LockedUser } from '../../db/users';
import { updateInputStatus, type WaitInputRow } from '../../db/waitInputs';
import { lockUser } from '../auth/users';
import { applyReviewWrite } from '../reviews/reviewWrites';
import { changeInputStatus } from '../waits/inputStatus';
import { refreshEstimates } from '../waits/refreshEstimates';
import { lockItem } from './moderatedItem';

/**
 * Takes the user lock for a change to all of a user's items. Two such changes
 * lock many rows and could deadlock, so they also exclude each other.
 */
export async function lockUserForBulkChange(
  trx: Transaction,
  userId: string
): Promise<LockedUser> {
  await acquireAdvisoryLock(trx, 'bulk-account-change');
  return lockUser(trx, userId);
}

/** Returns the number of items that it hid. */
export function suspendUser(
  context: ServiceContext,
  userId: string
): Promise<number> {
  return context.db.transaction(async trx => {
    await lockUserForBulkChange(trx, userId);
    await updateSuspension(trx, userId, context.clock.now());

    const reviews = await listReviewsByUser(trx, userId);
    for (const review of reviews) {
      await applyReviewWrite(context, trx, review, () =>
        updateReviewStatus(trx, review.id, 'hidden')
      );
    }
    const inputs = await changeInputStatus(
      context,
      trx,
      { userId },
      { from: ['active', 'flagged'], to: 'hidden' }
    );
    return (
      reviews.filter(({ status }) => status !== 'hidden').length + inputs.length
    );
  });
}

/** Returns the number of items that it restored. What a moderator hid stays hidden. */
export function reinstateUser(
  context: ServiceContext,
  userId: string
): Promise<number> {
  return context.db.transaction(async trx => {
    await lockUserForBulkChange(trx, userId);
    await updateSuspension(trx, userId, null);

    const hiddenRows = await listHiddenItemsByAuthor(trx, userId);
    const restorableRows = hiddenRows.filter(row => row.caseState !== 'hidden');
    const restoredInputs: WaitInputRow[] = [];
    for (const { kind, id, caseState } of restorableRows) {
      if (kind === 'review') {
        const item = await lockItem(context, trx, { kind, id });
        await item.applyCaseState(caseState ?? 'open');
      } else {
        const to = caseState === 'held' ? 'flagged' : 'active';
        const rows = await updateInputStatus(
          trx,
          { id },
          { from: ['hidden'], to }
        );
        restoredInputs.push(...rows);
      }
    }
    // Estimates are locked last, as a new report does, to avoid a deadlock.
    await refreshEstimates(context, trx, restoredInputs);
    return restorableRows.length;
  });
}
