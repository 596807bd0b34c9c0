// Holds one value loaded from the database until its change topic fires or it
// expires. Concurrent readers share one load.

import { SECOND_MS } from '@wayover/shared';

import type { ServiceContext } from '../../context';

/** Bounds staleness if the change feed's connection is lost silently. */
export const MAX_SNAPSHOT_AGE_MS = 30 * SECOND_MS;

// Below BUSY_READS_PER_SECOND, a read reflects every change notified before it.
// Above it, reloading after each write would starve the readers, so frequent
// changes are loaded in the background and a read may be briefly stale.
const BUSY_READS_PER_SECOND = 100;
const BUSY_RELOAD_INTERVAL_MS = 500;
const BUSY_MAX_STALENESS_MS = SECOND_MS;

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
}

export class SnapshotCache<T> {
  private changeCount = 0;
  private entry?: CacheEntry<T>;
  private pendingLoad?: Promise<CacheEntry<T>>;
  private readonly recentReadTimesMs: number[] = [];

  constructor(
    private readonly context: ServiceContext,
    topic: string,
    private readonly loadSnapshot: (now: Date) => Promise<Snapshot<T>>
  ) {
    context.changes.subscribe(topic, () => (this.changeCount += 1));
  }

  async getValue(): Promise<T> {
    const isBusy = this.recordRead();
    const entry = this.findUnexpiredEntry();
    if (entry?.changeCount === this.changeCount) return entry.value;

    if (entry && isBusy) {
      const ageMs = performance.now() - entry.loadedAtMs;
      // A failure reaches the readers once the entry is too stale to serve.
      if (ageMs >= BUSY_RELOAD_INTERVAL_MS)
        this.startLoad().catch(() => undefined);
      if (ageMs < BUSY_MAX_STALENESS_MS) return entry.value;
    }
    return (await this.loadCurrentEntry()).value;
  }

  /** Returns true if the last second had more than BUSY_READS_PER_SECOND reads. */
  private recordRead(): boolean {
    const nowMs = performance.now();
    this.recentReadTimesMs.push(nowMs);
    if (this.recentReadTimesMs.length <= BUSY_READS_PER_SECOND) return false;
    return nowMs - this.recentReadTimesMs.shift()! < SECOND_MS;
  }

  private findUnexpiredEntry(): CacheEntry<T> | undefined {
    const { entry, context } = this;
    if (!entry || !context.changes.isConnected) return undefined;
    const nowMs = context.clock.now().getTime();
    return nowMs >= entry.validFromMs && nowMs < entry.expiresAtMs
      ? entry
      : undefined;
  }

  private async loadCurrentEntry(): Promise<CacheEntry<T>> {
    const requiredChangeCount = this.changeCount;
    // A load that began before this call may have missed a change.
    await this.pendingLoad;
    const entry = this.findUnexpiredEntry();
    return entry && entry.changeCount >= requiredChangeCount
      ? entry
      : this.startLoad();
  }

  /** Joins the running load, if there is one. */
  private startLoad(): Promise<CacheEntry<T>> {
    this.pendingLoad ??= this.loadEntry().finally(
      () => (this.pendingLoad = undefined)
    );
    return this.pendingLoad;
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
    };
    return this.entry;
  }
}
