// One estimate with the reports and readings behind it, polled like the list.

import type { Breakdown, Series } from '@wayover/shared';

import {
  getFreshness,
  resolveCurrentWait,
  type CurrentWait,
  type Freshness,
} from '../../helpers/crossings/currentWait';
import { toSeriesInput } from '../trends/seriesInput';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useIsOnline } from '../useIsOnline';
import { useNow } from '../useNow';
import { WAIT_POLL_INTERVAL_MS } from './useEstimates';

interface BreakdownState extends ApiQuery<Breakdown> {
  wait: CurrentWait;
  now: Date;
  freshness: Freshness;
}

export function useBreakdown(series: Series): BreakdownState {
  const now = useNow();
  const isOnline = useIsOnline();
  const query = useApiQuery('getBreakdown', toSeriesInput(series), {
    staleTime: 0,
    refetchInterval: WAIT_POLL_INTERVAL_MS,
  });
  const freshness = getFreshness(query, isOnline, now);
  const isStale = query.asOf !== null && freshness !== 'fresh';
  const wait = resolveCurrentWait(query.data?.estimate ?? null, isStale, now);
  return { ...query, freshness, isStale, wait, now };
}
