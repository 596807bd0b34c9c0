// Assembles a moderators' list: each case with its review or wait.

import type { ModerationItem, ModerationList } from '@wayover/shared';

import type { ServerContext } from '../../context';
import { listModeratedWaits, listQueueRows } from '../../db/moderationQueue';
import { listReviewsById } from '../../db/reviews';
import { serialiseReview } from '../reviews/serialiseReview';

export async function listModerationItems(
  context: ServerContext,
  list: ModerationList
): Promise<ModerationItem[]> {
  const { db } = context;
  const rows = await listQueueRows(db, list);
  const ids = rows.map(row => row.id);
  const reviews = new Map(
    (await listReviewsById(db, ids)).map(review => [
      review.id,
      serialiseReview(context, review, null),
    ])
  );
  const waits = new Map(
    (await listModeratedWaits(db, ids)).map(({ id, ...wait }) => [
      id,
      { ...wait, observedAt: wait.observedAt.toISOString() },
    ])
  );

  const items = rows.map(({ decision, moderatorEmail, decidedAt, ...row }) => ({
    ...row,
    lastDecision:
      decision && decidedAt
        ? { decision, moderatorEmail, decidedAt: decidedAt.toISOString() }
        : null,
    review: row.kind === 'review' ? reviews.get(row.id) : undefined,
    wait: row.kind === 'review' ? undefined : waits.get(row.id),
  }));
  // An item can be deleted between the queries.
  return items.filter(item => item.review ?? item.wait);
}
