// One estimate with the reports and readings behind it, polled like the list.

import type { Breakdown, Series } from '@wayover/shared';

import {
  isResponseOutdated,
  resolveCurrentWait,
  type CurrentWait,
} from '../../helpers/crossings/currentWait';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useNow } from '../useNow';
import { WAIT_POLL_INTERVAL_MS } from './useEstimates';

interface BreakdownState extends ApiQuery<Breakdown> {
  wait: CurrentWait;
  now: Date;
}

export function useBreakdown({
  crossingId,
  direction,
  vehicle,
}: Series): BreakdownState {
  const now = useNow();
  const query = useApiQuery(
    'getBreakdown',
    { params: { id: crossingId }, query: { direction, vehicle } },
    { staleTime: 0, refetchInterval: WAIT_POLL_INTERVAL_MS }
  );
  const isStale = query.isStale || isResponseOutdated(query.asOf, now);
  const wait = resolveCurrentWait(query.data?.estimate ?? null, isStale, now);
  return { ...query, isStale, wait, now };
}
