// Every current estimate, polled while the app is in the foreground. A poll
// fetches only what has changed.

import {
  getSeriesKey,
  indexEstimates,
  SECOND_MS,
  type Estimate,
  type Series,
} from '@wayover/shared';
import { useCallback, useMemo } from 'react';

import {
  getFreshness,
  resolveCurrentWait,
  UNKNOWN_WAIT,
  type CurrentWait,
  type Freshness,
} from '../../helpers/crossings/currentWait';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useIsOnline } from '../useIsOnline';
import { useNow } from '../useNow';

export const WAIT_POLL_INTERVAL_MS = 20 * SECOND_MS;

const NO_ESTIMATES: Estimate[] = [];

export interface EstimatesState extends Omit<ApiQuery<unknown>, 'data'> {
  /** As fetched, so some may have expired since. Use `getWait` for display. */
  estimates: Estimate[];
  getWait(series: Series): CurrentWait;
  /** The instant at which `getWait` evaluates. */
  now: Date;
  freshness: Freshness;
}

export function useEstimates(): EstimatesState {
  const now = useNow();
  const isOnline = useIsOnline();
  const { data, ...query } = useApiQuery(
    'listEstimates',
    {},
    { refetchInterval: WAIT_POLL_INTERVAL_MS }
  );
  const estimates = data?.estimates ?? NO_ESTIMATES;
  const freshness = getFreshness(query, isOnline, now);
  const isStale = query.asOf !== null && freshness !== 'fresh';

  const estimatesBySeries = useMemo(
    () => data && indexEstimates(data.estimates),
    [data]
  );
  const getWait = useCallback(
    (series: Series) =>
      estimatesBySeries
        ? resolveCurrentWait(
            estimatesBySeries.get(getSeriesKey(series)) ?? null,
            isStale,
            now
          )
        : UNKNOWN_WAIT,
    [estimatesBySeries, isStale, now]
  );

  return { ...query, freshness, estimates, getWait, isStale, now };
}
