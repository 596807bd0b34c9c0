// Groups stored inputs by series and applies the estimate rule to them.

import {
  computeEstimate,
  ESTIMATE_WINDOW_MS,
  getSeriesKey,
  type Estimate,
  type Series,
} from '@wayover/shared';

import type { Database } from '../../db/connection';
import { listActiveInputs, type WaitInputRow } from '../../db/waitInputs';

/** Keyed by `getSeriesKey`. A series without inputs has no entry. */
export type InputsBySeries = Map<string, WaitInputRow[]>;

export function getWindowStart(now: Date): Date {
  return new Date(now.getTime() - ESTIMATE_WINDOW_MS);
}

export function deduplicateSeries(seriesList: Series[]): Series[] {
  const seriesByKey = new Map(
    seriesList.map(series => [getSeriesKey(series), series])
  );
  return [...seriesByKey.values()];
}

export function groupInputsBySeries(rows: WaitInputRow[]): InputsBySeries {
  const inputsBySeries: InputsBySeries = new Map();
  for (const row of rows) {
    const seriesKey = getSeriesKey(row);
    const group = inputsBySeries.get(seriesKey);
    if (group) group.push(row);
    else inputsBySeries.set(seriesKey, [row]);
  }
  return inputsBySeries;
}

export function computeSeriesEstimate(
  series: Series,
  inputsBySeries: InputsBySeries,
  now: Date
): Estimate | null {
  const rows = inputsBySeries.get(getSeriesKey(series)) ?? [];
  const inputs = rows.map(({ kind, minutes, effectiveAt }) => ({
    kind,
    minutes,
    timeMs: effectiveAt.getTime(),
  }));
  return computeEstimate(series, inputs, now);
}

/** In key order, which puts similar rows together and so compresses better. */
export function computeEstimates(
  inputsBySeries: InputsBySeries,
  now: Date
): Estimate[] {
  return [...inputsBySeries.keys()].sort().flatMap(seriesKey => {
    const series = inputsBySeries.get(seriesKey)![0]!;
    return computeSeriesEstimate(series, inputsBySeries, now) ?? [];
  });
}

/** Reads the inputs, since a stored estimate outlives them until it is refreshed. */
export async function loadCurrentEstimates(
  db: Database,
  now: Date,
  seriesList?: Series[]
): Promise<Estimate[]> {
  const rows = await listActiveInputs(
    db,
    [getWindowStart(now), now],
    seriesList
  );
  return computeEstimates(groupInputsBySeries(rows), now);
}
