// One version of the estimate list, and its changes since earlier versions. A
// version is the hash of its list, so it means the same in every process.

import { gunzipSync } from 'node:zlib';

import {
  getSeriesKey,
  type Estimate,
  type EstimateChanges,
  type EstimateList,
} from '@wayover/shared';
import { LRUCache } from 'lru-cache';

import { PreparedJson } from '../support/preparedJson';

/** Two minutes of versions when a busy server reloads twice a second. */
export const MAX_VERSION_COUNT = 240;

/** The gzipped `EstimateList` of each recent version. */
export type EstimateHistory = LRUCache<string, Buffer>;
type PreparedChanges = PreparedJson<EstimateChanges>;

export function createEstimateHistory(): EstimateHistory {
  return new LRUCache({ max: MAX_VERSION_COUNT });
}

/** Omits `computedAt`, which differs between reloads and between processes. */
function serialiseContent(estimate: Estimate): string {
  return JSON.stringify({ ...estimate, computedAt: undefined });
}

export class EstimateListVersion {
  readonly list: PreparedJson<EstimateList>;
  private fullListChanges?: PreparedChanges;
  private readonly changesByBaseVersion = new Map<string, PreparedChanges>();

  /** Adds this version to `history`. */
  constructor(
    private readonly estimates: Estimate[],
    private readonly history: EstimateHistory
  ) {
    this.list = new PreparedJson(
      { estimates },
      estimates.map(serialiseContent)
    );
    history.set(this.list.contentHash, this.list.getGzippedBytes());
  }

  /** Returns the full list unless the history holds `baseVersion`. */
  getChanges(baseVersion = ''): PreparedChanges {
    const baseBytes = this.history.get(baseVersion);
    if (!baseBytes) return (this.fullListChanges ??= this.buildChanges(null));

    const changes =
      this.changesByBaseVersion.get(baseVersion) ??
      this.buildChanges(JSON.parse(gunzipSync(baseBytes).toString()));
    this.changesByBaseVersion.set(baseVersion, changes);
    return changes;
  }

  private buildChanges(baseList: EstimateList | null): PreparedChanges {
    const baseEstimates = baseList?.estimates ?? [];
    const baseContents = new Set(baseEstimates.map(serialiseContent));
    const currentKeys = new Set(this.estimates.map(getSeriesKey));
    return new PreparedJson({
      version: this.list.contentHash,
      isFullList: baseList === null,
      estimates: this.estimates.filter(
        estimate => !baseContents.has(serialiseContent(estimate))
      ),
      removedSeriesKeys: baseEstimates
        .map(getSeriesKey)
        .filter(seriesKey => !currentKeys.has(seriesKey)),
    });
  }
}
