// Holds one value loaded from the database until its change topic fires or it
// expires. Concurrent readers share one load.

import { SECOND_MS } from '@wayover/shared';

import type { ServiceContext } from '../../context';

/** Bounds staleness if the change feed's connection is lost silently. */
export const MAX_SNAPSHOT_AGE_MS = 30 * SECOND_MS;
// A snapshot that has served BUSY_READ_COUNT reads ignores changes until it is
// BUSY_RELOAD_INTERVAL_MS old, so steady writes cannot starve heavy reads. Under
// lighter load, every read reflects every change notified before it.
const BUSY_READ_COUNT = 50;
const BUSY_RELOAD_INTERVAL_MS = 250;

export interface Snapshot<T> {
  value: T;
  /** The clock time at which `value` changes without any write. */
  expiresAtMs?: number;
}

interface CacheEntry<T> extends Required<Snapshot<T>> {
  validFromMs: number;
  /** From `performance.now()`, which the injected clock does not affect. */
  loadedAtMs: number;
  changeCount: number;
  readCount: number;
}

export class SnapshotCache<T> {
  private changeCount = 0;
  private entry?: CacheEntry<T>;
  private pendingLoad?: Promise<CacheEntry<T>>;

  constructor(
    private readonly context: ServiceContext,
    topic: string,
    private readonly loadSnapshot: (now: Date) => Promise<Snapshot<T>>
  ) {
    context.changes.subscribe(topic, () => (this.changeCount += 1));
  }

  async getValue(): Promise<T> {
    const requiredChangeCount = this.changeCount;
    let entry = this.findUsableEntry(requiredChangeCount);
    if (!entry && this.pendingLoad) {
      // That load began before this call, so it may have missed a change.
      await this.pendingLoad;
      entry = this.findUsableEntry(requiredChangeCount);
    }
    if (!entry) {
      this.pendingLoad ??= this.loadEntry().finally(
        () => (this.pendingLoad = undefined)
      );
      entry = await this.pendingLoad;
    }
    entry.readCount += 1;
    return entry.value;
  }

  private findUsableEntry(changeCount: number): CacheEntry<T> | undefined {
    const { entry, context } = this;
    if (!entry || !context.changes.isConnected) return undefined;

    const nowMs = context.clock.now().getTime();
    if (nowMs < entry.validFromMs || nowMs >= entry.expiresAtMs)
      return undefined;
    if (entry.changeCount >= changeCount) return entry;

    const isBusy =
      entry.readCount >= BUSY_READ_COUNT &&
      performance.now() - entry.loadedAtMs < BUSY_RELOAD_INTERVAL_MS;
    return isBusy ? entry : undefined;
  }

  private async loadEntry(): Promise<CacheEntry<T>> {
    // Read before the query, so that a change during it is not lost.
    const { changeCount } = this;
    const now = this.context.clock.now();
    const { value, expiresAtMs = Infinity } = await this.loadSnapshot(now);
    this.entry = {
      value,
      validFromMs: now.getTime(),
      expiresAtMs: Math.min(expiresAtMs, now.getTime() + MAX_SNAPSHOT_AGE_MS),
      loadedAtMs: performance.now(),
      changeCount,
      readCount: 0,
    };
    return this.entry;
  }
}
