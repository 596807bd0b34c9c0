// Holds many values loaded from the database, each until a change names one of
// its change keys, it expires, or it is the least recently used.

import { LRUCache } from 'lru-cache';

import type { ServiceContext } from '../../context';
import { MAX_SNAPSHOT_AGE_MS, type Snapshot } from './snapshotCache';

export interface KeyedSnapshot<T> extends Snapshot<T> {
  /** The keys, within the cache's topic, whose change invalidates `value`. */
  changeKeys: string[];
}

interface CacheEntry<T> extends Required<KeyedSnapshot<T>> {
  validFromMs: number;
}

export class KeyedCache<T> {
  private changeCount = 0;
  private readonly entries: LRUCache<string, CacheEntry<T>>;

  constructor(
    private readonly context: ServiceContext,
    topic: string,
    maxEntryCount: number
  ) {
    this.entries = new LRUCache({ max: maxEntryCount });
    context.changes.subscribe(topic, key => this.invalidateEntries(key));
  }

  async getValue(
    key: string,
    loadSnapshot: (now: Date) => Promise<KeyedSnapshot<T>>
  ): Promise<T> {
    const { changes, clock } = this.context;
    const now = clock.now();
    const nowMs = now.getTime();
    const entry = changes.isConnected && this.entries.get(key);
    if (entry && nowMs >= entry.validFromMs && nowMs < entry.expiresAtMs)
      return entry.value;

    const changeCountBeforeLoad = this.changeCount;
    const { expiresAtMs = Infinity, ...snapshot } = await loadSnapshot(now);
    // A change during the load may have made the snapshot stale.
    if (this.changeCount === changeCountBeforeLoad) {
      this.entries.set(key, {
        ...snapshot,
        validFromMs: nowMs,
        expiresAtMs: Math.min(expiresAtMs, nowMs + MAX_SNAPSHOT_AGE_MS),
      });
    }
    return snapshot.value;
  }

  private invalidateEntries(changeKey: string | null): void {
    this.changeCount += 1;
    for (const [key, { changeKeys }] of [...this.entries]) {
      if (changeKey === null || changeKeys.includes(changeKey))
        this.entries.delete(key);
    }
  }
}
