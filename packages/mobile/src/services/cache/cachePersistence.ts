// Mirrors the query cache to device storage, one entry per query. The
// responses to parameterised requests share a size budget.

import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

import { logError } from '../../helpers/logError';
import type { KeyValueStorage } from '../../ports/storage';
import { readEntries } from '../storage/readEntries';
import { isDataChange } from './apiCache';

/** Increment when a response changes shape: older entries are then dropped. */
const CACHE_VERSION = 1;
const KEY_PREFIX = 'query:';
/** In JSON characters. Every entry is read at launch. */
export const MAX_EVICTABLE_LENGTH = 1_000_000;

interface StoredQuery {
  version: number;
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

/** A whole resource, such as the guide, has no input and is never evicted. */
function isEvictable([, input]: QueryKey): boolean {
  return Object.keys(input ?? {}).length > 0;
}

/** Restores the stored queries, then stores each later change. */
export async function persistQueryCache(
  queryClient: QueryClient,
  storage: KeyValueStorage
): Promise<void> {
  // The evictable entries, least recently written first.
  const index = new Map<string, { queryKey: QueryKey; length: number }>();

  function removeEntry(storageKey: string): void {
    index.delete(storageKey);
    storage.removeItem(storageKey).catch(logError);
  }

  function evictOldestEntries(): void {
    let totalLength = [...index.values()].reduce(
      (sum, entry) => sum + entry.length,
      0
    );
    for (const [storageKey, { queryKey, length }] of index) {
      if (totalLength <= MAX_EVICTABLE_LENGTH) return;
      removeEntry(storageKey);
      queryClient.removeQueries({
        queryKey,
        exact: true,
        predicate: query => query.getObserversCount() === 0,
      });
      totalLength -= length;
    }
  }

  function writeEntry({ queryKey, queryHash, state }: Query): void {
    const storageKey = KEY_PREFIX + queryHash;
    const stored: StoredQuery = {
      version: CACHE_VERSION,
      queryKey,
      data: state.data,
      updatedAt: state.dataUpdatedAt,
    };
    const text = JSON.stringify(stored);
    if (state.data === undefined) {
      removeEntry(storageKey);
      return;
    }
    index.delete(storageKey);
    if (isEvictable(queryKey))
      index.set(storageKey, { queryKey, length: text.length });
    storage.setItem(storageKey, text).catch(logError);
    evictOldestEntries();
  }

  const entries = [...(await readEntries<StoredQuery>(storage, KEY_PREFIX))];
  entries.sort(([, first], [, second]) => first.updatedAt - second.updatedAt);
  for (const [storageKey, stored] of entries) {
    if (stored.version !== CACHE_VERSION) {
      removeEntry(storageKey);
      continue;
    }
    if (isEvictable(stored.queryKey))
      index.set(storageKey, {
        queryKey: stored.queryKey,
        length: JSON.stringify(stored).length,
      });
    queryClient.setQueryData(stored.queryKey, stored.data, {
      updatedAt: stored.updatedAt,
    });
  }
  await queryClient.invalidateQueries({ refetchType: 'none' });

  queryClient.getQueryCache().subscribe(event => {
    if (event.type === 'removed')
      removeEntry(KEY_PREFIX + event.query.queryHash);
    if (isDataChange(event)) writeEntry(event.query);
  });
}
