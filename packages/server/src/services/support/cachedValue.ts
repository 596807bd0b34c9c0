// Holds one loaded value in memory until a change is published on its topic.

import { MINUTE_MS } from '@wayover/shared';

import type { ServiceContext } from '../../context';

/** Bounds staleness if the change feed's connection is lost silently. */
const CACHE_TTL_MS = MINUTE_MS;

/** Returns a getter. Concurrent callers share one call of `load`. */
export function createCachedValue<T>(
  { changes, clock }: ServiceContext,
  topic: string,
  load: () => Promise<T>
): () => Promise<T> {
  let entry: { value: Promise<T>; loadedAtMs: number } | undefined;
  changes.subscribe(topic, () => (entry = undefined));

  return () => {
    if (!changes.isConnected) return load();

    const nowMs = clock.now().getTime();
    if (entry && Math.abs(nowMs - entry.loadedAtMs) < CACHE_TTL_MS)
      return entry.value;

    const value = load();
    entry = { value, loadedAtMs: nowMs };
    value.catch(() => {
      if (entry?.value === value) entry = undefined;
    });
    return value;
  };
}
