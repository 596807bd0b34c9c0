// Brings a list of estimates up to date with the changes that the server sent.

import type { Estimate, EstimateChanges } from '../../contracts';
import { indexEstimates } from './series';

/** `baseEstimates` is the list whose version was sent as `since`. Returns key order. */
export function applyEstimateChanges(
  baseEstimates: readonly Estimate[],
  { isFullList, estimates, removedSeriesKeys }: EstimateChanges
): Estimate[] {
  if (isFullList) return estimates;
  const estimatesByKey = indexEstimates([...baseEstimates, ...estimates]);
  for (const seriesKey of removedSeriesKeys) estimatesByKey.delete(seriesKey);
  return [...estimatesByKey.keys()]
    .sort()
    .map(seriesKey => estimatesByKey.get(seriesKey)!);
}
