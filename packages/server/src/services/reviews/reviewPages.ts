// Reads pages of reviews through a cache. A page is reused until its crossing's
// reviews or its viewer's blocks change, or one of its reviews turns a day old.

import { REVIEW_PAGE_SIZE, SECOND_MS, type ReviewPage } from '@wayover/shared';
import { LRUCache } from 'lru-cache';

import type { ServerContext } from '../../context';
import { getRatingTotals } from '../../db/ratings';
import { listReviewPage, type ReviewPageFilter } from '../../db/reviews';
import { getCrossing } from '../crossings/catalogue';
import { PreparedJson } from '../support/preparedJson';
import { REVIEWS_TOPIC } from './reviewWrites';
import { getExactTimeExpiry, serialiseReview } from './serialiseReview';

const MAX_CACHED_PAGES = 2000;
/** Bounds staleness if the change feed's connection is lost silently. */
const CACHE_TTL_MS = 30 * SECOND_MS;

interface CachedPage {
  filter: ReviewPageFilter;
  body: PreparedJson<ReviewPage>;
  loadedAtMs: number;
  expiresAtMs: number;
}

export type ReviewPageReader = (
  filter: ReviewPageFilter
) => Promise<PreparedJson<ReviewPage>>;

async function loadPage(
  context: ServerContext,
  filter: ReviewPageFilter,
  nowMs: number
): Promise<CachedPage> {
  await getCrossing(context, filter.crossingId);
  // One extra row tells whether a further page exists.
  const [rows, { ratingCount, ratingSum }] = await Promise.all([
    listReviewPage(context.db, filter, REVIEW_PAGE_SIZE + 1),
    getRatingTotals(context.db, filter.crossingId),
  ]);
  const pageRows = rows.slice(0, REVIEW_PAGE_SIZE);

  const body = new PreparedJson<ReviewPage>({
    reviews: pageRows.map(row =>
      serialiseReview(context, row, filter.viewerId)
    ),
    nextCursor:
      rows.length > REVIEW_PAGE_SIZE ? pageRows.at(-1)!.sequence : null,
    averageRating: ratingCount > 0 ? ratingSum / ratingCount : null,
    ratingCount,
  });
  const expiresAtMs = Math.min(
    nowMs + CACHE_TTL_MS,
    ...pageRows.map(getExactTimeExpiry).filter(expiryMs => expiryMs > nowMs)
  );
  return { filter, body, loadedAtMs: nowMs, expiresAtMs };
}

export function createReviewPageReader(
  context: ServerContext
): ReviewPageReader {
  const { changes, clock } = context;
  const cache = new LRUCache<string, CachedPage>({ max: MAX_CACHED_PAGES });
  let changeCount = 0;

  changes.subscribe(REVIEWS_TOPIC, changedId => {
    changeCount += 1;
    if (changedId === null) return cache.clear();
    for (const [key, { filter }] of [...cache.entries()]) {
      if (changedId === filter.crossingId || changedId === filter.viewerId)
        cache.delete(key);
    }
  });

  return async filter => {
    const nowMs = clock.now().getTime();
    const key = JSON.stringify(filter);
    const cached = changes.isConnected ? cache.get(key) : undefined;
    if (cached && cached.loadedAtMs <= nowMs && nowMs < cached.expiresAtMs)
      return cached.body;

    const changeCountBeforeLoad = changeCount;
    const page = await loadPage(context, filter, nowMs);
    // A change during the load may have made the page stale.
    if (changeCount === changeCountBeforeLoad) cache.set(key, page);
    return page.body;
  };
}
