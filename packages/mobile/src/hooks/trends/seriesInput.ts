// Splits a series into the path and query parts of a trend request.

import type { Series } from '@wayover/shared';

interface SeriesInput {
  params: { id: string };
  query: Omit<Series, 'crossingId'>;
}

export function toSeriesInput({
  crossingId,
  direction,
  vehicle,
}: Series): SeriesInput {
  return { params: { id: crossingId }, query: { direction, vehicle } };
}
