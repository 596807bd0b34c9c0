// The in-memory snapshot that answers estimate and breakdown requests. Both
// come from one query, so a breakdown always reproduces the listed estimate.

import {
  ESTIMATE_WINDOW_MS,
  getSeriesKey,
  type Breakdown,
  type Series,
} from '@wayover/shared';

import type { ServiceContext } from '../../context';
import { listActiveInputs, type WaitInputRow } from '../../db/waitInputs';
import { PreparedJson } from '../support/preparedJson';
import {
  MAX_SNAPSHOT_AGE_MS,
  SnapshotCache,
  type Snapshot,
} from '../support/snapshotCache';
import {
  createEstimateHistory,
  EstimateListVersion,
  type EstimateHistory,
} from './estimateVersions';
import {
  isReadingRow,
  isReportRow,
  presentReading,
  presentReport,
} from './presentInputs';
import { WAIT_INPUTS_TOPIC } from './refreshEstimates';
import {
  computeEstimates,
  computeSeriesEstimate,
  getWindowStart,
  groupInputsBySeries,
  type InputsBySeries,
} from './seriesInputs';

/** Serialises each response on its first request. */
export class EstimateSnapshot {
  private listVersion?: EstimateListVersion;
  private readonly breakdowns = new Map<string, PreparedJson<Breakdown>>();

  constructor(
    private readonly inputsBySeries: InputsBySeries,
    private readonly now: Date,
    private readonly history: EstimateHistory
  ) {}

  getListVersion(): EstimateListVersion {
    this.listVersion ??= new EstimateListVersion(
      computeEstimates(this.inputsBySeries, this.now),
      this.history
    );
    return this.listVersion;
  }

  getBreakdown(series: Series): PreparedJson<Breakdown> {
    const seriesKey = getSeriesKey(series);
    const breakdown =
      this.breakdowns.get(seriesKey) ?? this.buildBreakdown(series);
    this.breakdowns.set(seriesKey, breakdown);
    return breakdown;
  }

  private buildBreakdown(series: Series): PreparedJson<Breakdown> {
    const rows = this.inputsBySeries.get(getSeriesKey(series)) ?? [];
    return new PreparedJson({
      estimate: computeSeriesEstimate(series, this.inputsBySeries, this.now),
      reports: rows.filter(isReportRow).map(presentReport),
      readings: rows.filter(isReadingRow).map(presentReading),
    });
  }
}

/** Returns the next time at which `row` enters or leaves the estimate window. */
function getNextTransitionMs(row: WaitInputRow, now: Date): number {
  const timeMs = row.effectiveAt.getTime();
  return row.effectiveAt > now ? timeMs : timeMs + ESTIMATE_WINDOW_MS + 1;
}

async function loadEstimateSnapshot(
  { db }: ServiceContext,
  history: EstimateHistory,
  now: Date
): Promise<Snapshot<EstimateSnapshot>> {
  // An input is later than `now` when another process's clock runs ahead.
  const rows = await listActiveInputs(db, [
    getWindowStart(now),
    new Date(now.getTime() + MAX_SNAPSHOT_AGE_MS),
  ]);
  const currentRows = rows.filter(row => row.effectiveAt <= now);
  return {
    value: new EstimateSnapshot(groupInputsBySeries(currentRows), now, history),
    expiresAtMs: rows.reduce(
      (earliestMs, row) => Math.min(earliestMs, getNextTransitionMs(row, now)),
      Infinity
    ),
  };
}

export function createEstimateCache(
  context: ServiceContext
): SnapshotCache<EstimateSnapshot> {
  const history = createEstimateHistory();
  return new SnapshotCache(context, WAIT_INPUTS_TOPIC, now =>
    loadEstimateSnapshot(context, history, now)
  );
}
