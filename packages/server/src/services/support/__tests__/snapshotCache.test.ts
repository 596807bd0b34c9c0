import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { SnapshotCache } from '../snapshotCache';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** The cached value is the number of changes made before its load began. */
function createCache() {
  let version = 0;
  let notifyChange;
  const changes = {
    isConnected: true,
    subscribe: (_topic, listener) => (notifyChange = listener),
  };
  const loadSnapshot = vi.fn(async () => ({ value: version }));
  const cache = new SnapshotCache(
    { changes, clock: { now: () => new Date() } },
    'topic',
    loadSnapshot
  );
  return {
    cache,
    changes,
    loadSnapshot,
    publishChange() {
      version += 1;
      notifyChange();
    },
    readConcurrently: readCount =>
      Promise.all(Array.from({ length: readCount }, () => cache.getValue())),
  };
}

test('concurrent reads share one load', async () => {
  const { loadSnapshot, readConcurrently } = createCache();
  await readConcurrently(20);
  expect(loadSnapshot).toHaveBeenCalledTimes(1);
});

test('a change during a load reaches the next read', async () => {
  const { cache, loadSnapshot, publishChange } = createCache();
  loadSnapshot.mockImplementationOnce(async () => {
    publishChange();
    return { value: 0 };
  });
  await cache.getValue();
  expect(await cache.getValue()).toBe(1);
});

test('a failed load is retried by the next read', async () => {
  const { cache, loadSnapshot } = createCache();
  loadSnapshot.mockRejectedValueOnce(new Error('connection refused'));
  await expect(cache.getValue()).rejects.toThrow('connection refused');
  expect(await cache.getValue()).toBe(0);
});

test('nothing is cached while the change feed is disconnected', async () => {
  const { cache, changes, loadSnapshot } = createCache();
  await cache.getValue();
  changes.isConnected = false;
  await cache.getValue();
  expect(loadSnapshot).toHaveBeenCalledTimes(2);
});

test('under heavy reads, a change does not reload a new snapshot', async () => {
  const { cache, publishChange, readConcurrently } = createCache();
  await readConcurrently(200);
  publishChange();
  expect(await cache.getValue()).toBe(0);
});

test('under heavy reads, no value is stale for over a second', async () => {
  const { publishChange, readConcurrently } = createCache();
  await readConcurrently(200);
  publishChange();
  vi.advanceTimersByTime(1000);
  expect(new Set(await readConcurrently(200))).toEqual(new Set([1]));
});
