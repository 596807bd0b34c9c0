// Reads pages of reviews through a cache. A page is reused until its crossing's
// reviews or its viewer's blocks change, or one of its reviews turns a day old.

import { REVIEW_PAGE_SIZE, type ReviewPage } from '@wayover/shared';

import type { ServerContext } from '../../context';
import { getRatingTotals, type RatingTotals } from '../../db/ratings';
import { listReviewPage, type ReviewPageFilter } from '../../db/reviews';
import { getCrossing } from '../crossings/catalogue';
import { KeyedCache, type KeyedSnapshot } from '../support/keyedCache';
import { PreparedJson } from '../support/preparedJson';
import { REVIEWS_TOPIC } from './reviewWrites';
import { getExactTimeExpiry, serialiseReview } from './serialiseReview';

const MAX_CACHED_PAGES = 2000;

export type ReviewPageReader = (
  filter: ReviewPageFilter
) => Promise<PreparedJson<ReviewPage>>;

async function loadPage(
  context: ServerContext,
  totalsCache: KeyedCache<RatingTotals>,
  filter: ReviewPageFilter,
  now: Date
): Promise<KeyedSnapshot<PreparedJson<ReviewPage>>> {
  const { crossingId, viewerId } = filter;
  await getCrossing(context, crossingId);
  // One extra row tells whether a further page exists.
  const [rows, { ratingCount, ratingSum }] = await Promise.all([
    listReviewPage(context.db, filter, REVIEW_PAGE_SIZE + 1),
    totalsCache.getValue(crossingId, async () => ({
      value: await getRatingTotals(context.db, crossingId),
      changeKeys: [crossingId],
    })),
  ]);
  const pageRows = rows.slice(0, REVIEW_PAGE_SIZE);

  const body = new PreparedJson<ReviewPage>({
    reviews: pageRows.map(row => serialiseReview(context, row, viewerId)),
    nextCursor:
      rows.length > REVIEW_PAGE_SIZE ? pageRows.at(-1)!.sequence : null,
    averageRating: ratingCount > 0 ? ratingSum / ratingCount : null,
    ratingCount,
  });
  const futureExpiries = pageRows
    .map(getExactTimeExpiry)
    .filter(expiryMs => expiryMs > now.getTime());
  return {
    value: body,
    changeKeys: viewerId ? [crossingId, viewerId] : [crossingId],
    expiresAtMs: Math.min(...futureExpiries),
  };
}

export function createReviewPageReader(
  context: ServerContext
): ReviewPageReader {
  const cache = new KeyedCache<PreparedJson<ReviewPage>>(
    context,
    REVIEWS_TOPIC,
    MAX_CACHED_PAGES
  );
  // Shared by all of a crossing's pages and viewers.
  const totalsCache = new KeyedCache<RatingTotals>(
    context,
    REVIEWS_TOPIC,
    MAX_CACHED_PAGES
  );
  return filter =>
    cache.getValue(JSON.stringify(filter), now =>
      loadPage(context, totalsCache, filter, now)
    );
}
