// The three columns that identify a series, in every table that has one.

import type { Series } from '@wayover/shared';

export const SERIES_COLUMNS = ['crossing_id', 'direction', 'vehicle'];
export const SERIES_SELECTION = [
  'crossing_id as crossingId',
  'direction',
  'vehicle',
];

/** Returns the values of `series` in the order of SERIES_COLUMNS. */
export function getSeriesValues(series: Series): string[] {
  return [series.crossingId, series.direction, series.vehicle];
}
