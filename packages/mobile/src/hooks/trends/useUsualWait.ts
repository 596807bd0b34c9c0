// The free "usual at this hour" figure of Crossing Detail.

import { MINUTE_MS, type Series, type UsualWait } from '@wayover/shared';

import { useApiQuery } from '../useApiQuery';
import { useNow } from '../useNow';
import { toSeriesInput } from './seriesInput';

/** Returns null while loading, on thin history, or once a cached hour is over. */
export function useUsualWait(series: Series): UsualWait | null {
  const now = useNow();
  const { data } = useApiQuery('getUsualWait', toSeriesInput(series), {
    refetchInterval: 2 * MINUTE_MS,
  });
  return data && now < new Date(data.validUntil) ? data.usualWait : null;
}
