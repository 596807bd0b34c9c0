// Reads and watches the cached responses of input-free endpoints outside React.

import type { Crossing } from '@wayover/shared';
import catalogue from '@wayover/shared/data/crossings.json';

import type { AppServices } from './appServices';
import { isDataChange, type CachedResponse } from './cache/apiCache';

export const shippedCrossings = catalogue.crossings as Crossing[];

export type ResourceName =
  | 'getEntitlement'
  | 'listCrossings'
  | 'listEstimates'
  | 'listFavourites'
  | 'listStays';

export function getCachedResponse<Name extends ResourceName>(
  { cache }: AppServices,
  name: Name
): CachedResponse<Name> | undefined {
  return cache.queryClient.getQueryData(
    cache.getQueryOptions<ResourceName>(name, {}).queryKey
  );
}

/** Calls `listener` when one of `names` is stored or reset. Returns the function that unsubscribes. */
export function subscribeToResponses(
  { cache }: AppServices,
  names: ResourceName[],
  listener: () => void
): () => void {
  return cache.queryClient.getQueryCache().subscribe(event => {
    if (isDataChange(event) && names.includes(event.query.queryKey[0]))
      listener();
  });
}

export function findCachedCrossing(
  services: AppServices,
  crossingId: string
): Crossing | undefined {
  const crossings =
    getCachedResponse(services, 'listCrossings')?.body.crossings ??
    shippedCrossings;
  return crossings.find(crossing => crossing.id === crossingId);
}
