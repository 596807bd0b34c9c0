// Converts a stored review to its public form, which has no user id.

import { DAY_MS, getDateInZone, type Review } from '@wayover/shared';
import { LRUCache } from 'lru-cache';

import type { ServerContext } from '../../context';
import type { ReviewRow } from '../../db/reviews';
import { containsProfanity } from '../moderation/wordFilter';
import { buildPhotoUrls } from './photoAccess';

// Filtering a page's names costs more than querying the page.
const publicNames = new LRUCache<string, string>({
  max: 20_000,
  memoMethod: name => (containsProfanity(name) ? '' : name),
});

/** From this time, in epoch milliseconds, a review shows only its date. */
export function getExactTimeExpiry({ createdAt }: ReviewRow): number {
  return createdAt.getTime() + DAY_MS;
}

/** A name can change after posting, so it is filtered when it is read. */
export function getPublicName(displayName: string): string {
  return publicNames.memo(displayName);
}

export function serialiseReview(
  context: ServerContext,
  row: ReviewRow,
  viewerId: string | null
): Review {
  const showsExactTime =
    context.clock.now().getTime() < getExactTimeExpiry(row);
  return {
    id: row.id,
    crossingId: row.crossingId,
    displayName: getPublicName(row.displayName),
    rating: row.rating,
    comment: row.comment,
    photoUrls: buildPhotoUrls(context, row, 'full'),
    thumbnailUrls: buildPhotoUrls(context, row, 'thumbnail'),
    status: row.status,
    createdAt: showsExactTime
      ? row.createdAt.toISOString()
      : getDateInZone(row.createdAt, row.timeZone),
    isOwn: row.userId === viewerId,
  };
}
