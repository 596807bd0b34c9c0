// A crossing's reviews, a page at a time, led by the user's unsent ones.

import type { Review, ReviewPage } from '@wayover/shared';
import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from '../../context/ServicesContext';
import { reviewQueueKind, type QueuedReview } from '../../services/reviews';
import type { QueueItem } from '../../services/queue/types';
import { useIsOnline } from '../useIsOnline';
import { useQueueItems } from '../useQueueItems';

export type UnsentReview = QueueItem<QueuedReview>;

export interface ReviewPages {
  /** Undefined until the first page has loaded. */
  summary?: Pick<ReviewPage, 'averageRating' | 'ratingCount'>;
  reviews: Review[];
  unsentReviews: UnsentReview[];
  fetchedAtMs?: number | null;
  error: Error | null;
  isStale: boolean;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage(): void;
  refetch(): Promise<unknown>;
  /** Keeps only the first page, because a refetch loads every cached page. */
  dropLaterPages(): void;
}

function getQueryKey(crossingId: string): unknown[] {
  return ['listReviews', { crossingId }, 'pages'];
}

export function useReviewPages(crossingId: string): ReviewPages {
  const { cache } = useServices();
  const isOnline = useIsOnline();
  const queuedReviews = useQueueItems(reviewQueueKind);
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey: getQueryKey(crossingId),
      queryFn: ({ pageParam: cursor }) =>
        cache
          .getQueryOptions('listReviews', {
            params: { id: crossingId },
            query: { only: 'comments', cursor },
          })
          .queryFn(),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: page => page.body.nextCursor,
    });

  const dropLaterPages = useCallback(() => {
    const queryKey = getQueryKey(crossingId);
    const cached =
      cache.queryClient.getQueryData<InfiniteData<unknown>>(queryKey);
    if (!cached || cached.pages.length === 1) return;
    cache.queryClient.setQueryData(queryKey, {
      pages: cached.pages.slice(0, 1),
      pageParams: cached.pageParams.slice(0, 1),
    });
  }, [cache, crossingId]);

  const firstPage = data?.pages[0];
  const reviews = data?.pages.flatMap(page => page.body.reviews) ?? [];
  return {
    summary: firstPage?.body,
    reviews,
    // After a lost response, a queued review is already in `reviews`.
    unsentReviews: queuedReviews
      .filter(({ payload }) => payload.crossingId === crossingId)
      .filter(({ payload }) => !reviews.some(({ id }) => id === payload.id))
      .reverse(),
    fetchedAtMs: firstPage?.fetchedAtMs,
    error,
    isStale: data !== undefined && (!isOnline || error !== null),
    isFetching,
    hasNextPage,
    fetchNextPage() {
      if (hasNextPage && !isFetching) fetchNextPage();
    },
    refetch,
    dropLaterPages,
  };
}
