// A series' trend, and the matching trend of a compared crossing.

import type { Crossing, Series, Trend, TrendOptions } from '@wayover/shared';

import type { TrendComparison } from '../../components/trends/HistoryPanel';
import {
  useApiQuery,
  type ApiQuery,
  type ApiQueryOptions,
} from '../useApiQuery';
import { toSeriesInput } from './seriesInput';

function useTrendQuery(
  series: Series,
  { range, groupBy, source }: TrendOptions,
  queryOptions: ApiQueryOptions
): ApiQuery<Trend> {
  const { params, query } = toSeriesInput(series);
  return useApiQuery(
    'getTrend',
    { params, query: { ...query, range, groupBy, source } },
    queryOptions
  );
}

export function useTrend(
  series: Series,
  options: TrendOptions,
  comparedCrossing: Crossing | undefined
): ApiQuery<Trend> & { comparison: TrendComparison | undefined } {
  const query = useTrendQuery(series, options, { keepPrevious: true });
  // Follows the trend on screen, which lags `options` while a choice loads.
  const compared = useTrendQuery(
    { ...series, crossingId: comparedCrossing?.id ?? series.crossingId },
    query.data ?? options,
    { enabled: comparedCrossing !== undefined }
  );
  // Trends cached on different days have different buckets.
  const isAligned = compared.data?.endDate === query.data?.endDate;

  return {
    ...query,
    comparison: comparedCrossing && {
      name: comparedCrossing.name,
      trend: isAligned ? compared.data : undefined,
      hasFailed: compared.error !== null,
    },
  };
}
