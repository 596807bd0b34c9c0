// Keeps each series' packed history, and the summaries serialised from it, until
// the series' inputs change. Concurrent requests share one computation.

import { getSeriesKey, HOUR_MS, type Series } from '@wayover/shared';
import { LRUCache } from 'lru-cache';

import type { ServiceContext } from '../../context';
import type { SeriesScope } from '../../db/trends';
import { getCrossing } from '../crossings/catalogue';
import { PreparedJson } from '../support/preparedJson';
import { WAIT_INPUTS_TOPIC } from '../waits/refreshEstimates';
import { SeriesHistory } from './seriesHistory';

const MAX_SUMMARY_COUNT = 10_000;
/** Bounds staleness where a change notification is missed. */
const MAX_AGE_MS = 60_000;

interface Summary {
  /** Identifies its history without keeping a replaced one's waits in memory. */
  scope: SeriesScope;
  body: Promise<PreparedJson<unknown>>;
}

/** Summaries depend on the current hour and date, so none outlives its hour. */
function isFresh({ scope }: SeriesHistory, now: Date): boolean {
  const loadedAtMs = scope.now.getTime();
  const ageMs = now.getTime() - loadedAtMs;
  return (
    ageMs >= 0 && ageMs < Math.min(MAX_AGE_MS, HOUR_MS - (loadedAtMs % HOUR_MS))
  );
}

export class SummaryCache {
  /** The catalogue bounds its size. */
  private readonly historyBySeries = new Map<string, SeriesHistory>();
  private readonly summaries = new LRUCache<string, Summary>({
    max: MAX_SUMMARY_COUNT,
  });

  constructor(private readonly context: ServiceContext) {
    context.changes.subscribe(WAIT_INPUTS_TOPIC, seriesKey => {
      if (seriesKey === null) this.historyBySeries.clear();
      else this.historyBySeries.delete(seriesKey);
    });
  }

  /** `name` identifies the summary among those of `series`. */
  async getOrCompute<T>(
    series: Series,
    name: string,
    compute: (history: SeriesHistory) => Promise<T>
  ): Promise<PreparedJson<T>> {
    const history = await this.getHistory(series);
    const seriesKey = getSeriesKey(series);
    const key = `${seriesKey}/${name}`;
    const summary = this.summaries.get(key);
    if (summary?.scope === history.scope)
      return summary.body as Promise<PreparedJson<T>>;

    const body = compute(history).then(value => new PreparedJson(value));
    this.summaries.set(key, { scope: history.scope, body });
    body.catch(() => this.historyBySeries.delete(seriesKey));
    return body;
  }

  private async getHistory(series: Series): Promise<SeriesHistory> {
    const { timeZone } = await getCrossing(this.context, series.crossingId);
    const now = this.context.clock.now();
    const cached = this.historyBySeries.get(getSeriesKey(series));
    if (cached && isFresh(cached, now)) return cached;

    const history = new SeriesHistory(this.context.db, {
      ...series,
      timeZone,
      now,
    });
    this.historyBySeries.set(getSeriesKey(series), history);
    return history;
  }
}
