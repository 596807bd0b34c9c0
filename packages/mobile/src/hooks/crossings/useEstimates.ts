// Every current estimate, polled while the app is in the foreground. The
// platform's HTTP cache revalidates by ETag, so an unchanged poll has no body.

import {
  getSeriesKey,
  indexEstimates,
  SECOND_MS,
  type Estimate,
  type Series,
} from '@wayover/shared';
import { useCallback, useMemo } from 'react';

import {
  isResponseOutdated,
  resolveCurrentWait,
  type CurrentWait,
} from '../../helpers/crossings/currentWait';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useNow } from '../useNow';

export const WAIT_POLL_INTERVAL_MS = 20 * SECOND_MS;

const NO_ESTIMATES: Estimate[] = [];

export interface EstimatesState extends Omit<ApiQuery<unknown>, 'data'> {
  /** As fetched, so some may have expired since. Use `getWait` for display. */
  estimates: Estimate[];
  getWait(series: Series): CurrentWait;
  /** The instant at which `getWait` evaluates. */
  now: Date;
}

export function useEstimates(): EstimatesState {
  const now = useNow();
  const { data, ...query } = useApiQuery(
    'listEstimates',
    {},
    { refetchInterval: WAIT_POLL_INTERVAL_MS }
  );
  const estimates = data?.estimates ?? NO_ESTIMATES;
  const isStale = query.isStale || isResponseOutdated(query.asOf, now);

  const estimatesBySeries = useMemo(
    () => indexEstimates(estimates),
    [estimates]
  );
  const getWait = useCallback(
    (series: Series) =>
      resolveCurrentWait(
        estimatesBySeries.get(getSeriesKey(series)) ?? null,
        isStale,
        now
      ),
    [estimatesBySeries, isStale, now]
  );

  return { ...query, estimates, getWait, isStale, now };
}
