// The direction, vehicle and sort order of the map and the list.

import { startTransition, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { WaitFilter } from '../../helpers/crossings/crossingItems';
import type { SortOrder } from '../../helpers/crossings/listSections';
import { logError } from '../../helpers/logError';
import type { StoreDefinition } from '../../services/storage/persistentStores';

export interface CrossingFilters extends WaitFilter {
  sortOrder: SortOrder;
}

export type UpdateFilters = (changes: Partial<CrossingFilters>) => void;

const filtersStore: StoreDefinition<CrossingFilters> = {
  key: 'crossingFilters',
  version: 1,
  scope: 'device',
  initialValue: { direction: 'both', vehicle: 'car', sortOrder: 'distance' },
};

/** A change renders in a transition and is stored for the next launch. */
export function useCrossingFilters(): [CrossingFilters, UpdateFilters] {
  // Not `useStore`: its subscription would add a synchronous render per change.
  const store = useServices().stores.getStore(filtersStore);
  const [filters, setFilters] = useState(store.getValue);

  function updateFilters(changes: Partial<CrossingFilters>): void {
    const applyChanges = (current: CrossingFilters): CrossingFilters => ({
      ...current,
      ...changes,
    });
    startTransition(() => setFilters(applyChanges));
    store.update(applyChanges).catch(logError);
  }

  return [filters, updateFilters];
}
