// Keeps serialised trends and forecasts until their series' inputs change.
// Concurrent requests for one summary share one computation.

import { getSeriesKey, HOUR_MS, type Series } from '@wayover/shared';
import { LRUCache } from 'lru-cache';

import type { ServiceContext } from '../../context';
import type { Database } from '../../db/connection';
import type { SeriesScope } from '../../db/trends';
import { getCrossing } from '../crossings/catalogue';
import { PreparedJson } from '../support/preparedJson';
import { WAIT_INPUTS_TOPIC } from '../waits/refreshEstimates';

const MAX_ENTRY_COUNT = 10_000;
/** Bounds staleness where a change notification is missed. */
const MAX_AGE_MS = 60_000;

type ComputeSummary<T> = (db: Database, scope: SeriesScope) => Promise<T>;

interface Entry {
  computedAtMs: number;
  seriesVersion: number;
  body: Promise<PreparedJson<unknown>>;
}

export class SummaryCache {
  private readonly entries = new LRUCache<string, Entry>({
    max: MAX_ENTRY_COUNT,
  });
  private readonly versionBySeries = new Map<string, number>();

  constructor(private readonly context: ServiceContext) {
    context.changes.subscribe(WAIT_INPUTS_TOPIC, seriesKey => {
      if (seriesKey === null) this.entries.clear();
      else this.versionBySeries.set(seriesKey, this.getVersion(seriesKey) + 1);
    });
  }

  /** `name` identifies the summary among those of `series`. */
  getOrCompute<T>(
    series: Series,
    name: string,
    compute: ComputeSummary<T>
  ): Promise<PreparedJson<T>> {
    const now = this.context.clock.now();
    const seriesKey = getSeriesKey(series);
    const seriesVersion = this.getVersion(seriesKey);
    const key = `${seriesKey}/${name}`;

    const entry = this.entries.get(key);
    if (entry?.seriesVersion === seriesVersion && this.isFresh(entry, now))
      return entry.body as Promise<PreparedJson<T>>;

    const body = this.prepareBody(series, now, compute);
    this.entries.set(key, { computedAtMs: now.getTime(), seriesVersion, body });
    body.catch(() => this.entries.delete(key));
    return body;
  }

  private getVersion(seriesKey: string): number {
    return this.versionBySeries.get(seriesKey) ?? 0;
  }

  /** Summaries depend on the current hour and date, so none outlives its hour. */
  private isFresh({ computedAtMs }: Entry, now: Date): boolean {
    const ageMs = now.getTime() - computedAtMs;
    const maxAgeMs = Math.min(MAX_AGE_MS, HOUR_MS - (computedAtMs % HOUR_MS));
    return ageMs >= 0 && ageMs < maxAgeMs;
  }

  private async prepareBody<T>(
    series: Series,
    now: Date,
    compute: ComputeSummary<T>
  ): Promise<PreparedJson<T>> {
    const { timeZone } = await getCrossing(this.context, series.crossingId);
    return new PreparedJson(
      await compute(this.context.db, { ...series, timeZone, now })
    );
  }
}
