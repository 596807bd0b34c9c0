// Groups stored inputs by series and applies the estimate rule to them.

import {
  computeEstimate,
  ESTIMATE_WINDOW_MS,
  getSeriesKey,
  type Estimate,
  type Series,
} from '@wayover/shared';

import type { WaitInputRow } from '../../db/waitInputs';

/** Keyed by `getSeriesKey`. A series without inputs has no entry. */
export type InputsBySeries = Map<string, WaitInputRow[]>;

export function getWindowStart(now: Date): Date {
  return new Date(now.getTime() - ESTIMATE_WINDOW_MS);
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
