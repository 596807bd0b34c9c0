// The History chart's grouping, range and source. They are stored, so that the
// screen reopens offline on the chart that was seen last.

import type { TrendOptions } from '@wayover/shared';

import { logError } from '../../helpers/logError';
import type { StoreDefinition } from '../../services/storage/persistentStores';
import { useStore } from '../useStore';

const trendOptionsStore: StoreDefinition<TrendOptions> = {
  key: 'trendOptions',
  version: 1,
  scope: 'user',
  initialValue: { range: 30, groupBy: 'hour', source: 'all' },
};

export function useTrendOptions(): [
  TrendOptions,
  (options: TrendOptions) => void,
] {
  const [options, updateOptions] = useStore(trendOptionsStore);
  return [options, next => updateOptions(() => next).catch(logError)];
}
