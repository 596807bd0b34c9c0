// Refreshes rates and fuel prices from the public feeds. A failed download or a
// rejected figure keeps the stored figures, and is logged and recorded.

import { z } from 'zod';

import type { ServiceContext } from '../../context';
import { listFeedStatuses, upsertFeedStatus } from '../../db/guide';
import { feeds, type Feed } from './feeds';
import { storeFigures, type StoreResult } from './storeFigures';

export interface RefreshResult extends StoreResult {
  feed: string;
  /** Set when the file could not be downloaded, parsed or stored. */
  failure: string | null;
}

function describeFailure(error: unknown): string {
  if (error instanceof z.ZodError) {
    const [issue] = error.issues;
    return `Unexpected structure at "${issue?.path.join('.')}": ${issue?.message}`;
  }
  // fetch reports every network error as "fetch failed", with the real cause attached.
  const { message, cause } = error as Error;
  return cause instanceof Error ? `${message}: ${cause.message}` : message;
}

/** Returns a one-line summary of what went wrong, or null. */
export function describeRefreshError({
  failure,
  rejections,
}: RefreshResult): string | null {
  if (failure || rejections.length === 0) return failure;
  return `${rejections.length} rejected, first ${rejections[0]}`;
}

async function downloadAndStore(
  context: ServiceContext,
  feed: Feed
): Promise<RefreshResult> {
  try {
    const figures = await feed.downloadFigures(context);
    if (figures.length === 0) throw new Error('The file has no usable figures');
    const result = await storeFigures(context, feed.table, figures, {
      origin: 'feed',
    });
    return { feed: feed.name, failure: null, ...result };
  } catch (error) {
    const failure = describeFailure(error);
    return { feed: feed.name, failure, savedCount: 0, rejections: [] };
  }
}

export async function refreshFeed(
  context: ServiceContext,
  feed: Feed
): Promise<RefreshResult> {
  const attemptedAt = context.clock.now();
  const result = await downloadAndStore(context, feed);
  const error = describeRefreshError(result);
  if (error) context.logger.warn(result, 'feed refresh kept stored figures');
  else context.logger.info(result, 'feed refreshed');

  await upsertFeedStatus(context.db, {
    feed: feed.name,
    attemptedAt,
    succeededAt: result.failure ? null : attemptedAt,
    error,
  });
  return result;
}

/** A failed feed stays due, so the next scheduled run retries it. */
export async function refreshDueFeeds(context: ServiceContext): Promise<void> {
  if (!context.settings.REFRESH_FEEDS) return;

  const statuses = await listFeedStatuses(context.db);
  for (const feed of feeds) {
    const status = statuses.find(status => status.feed === feed.name);
    const dueAt = (status?.succeededAt?.getTime() ?? 0) + feed.intervalMs;
    if (context.clock.now().getTime() >= dueAt)
      await refreshFeed(context, feed);
  }
}
