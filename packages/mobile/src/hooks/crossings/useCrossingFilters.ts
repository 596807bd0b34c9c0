// The direction, vehicle and sort order of the map and the list.

import { useState } from 'react';

import type { WaitFilter } from '../../helpers/crossings/crossingItems';
import type { SortOrder } from '../../helpers/crossings/listSections';
import { logError } from '../../helpers/logError';
import type { StoreDefinition } from '../../services/storage/persistentStores';
import { useStore } from '../useStore';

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

/** A change shows at once and is stored for the next launch in the background. */
export function useCrossingFilters(): [CrossingFilters, UpdateFilters] {
  const [storedFilters, updateStoredFilters] = useStore(filtersStore);
  const [filters, setFilters] = useState(storedFilters);

  function updateFilters(changes: Partial<CrossingFilters>): void {
    const applyChanges = (current: CrossingFilters): CrossingFilters => ({
      ...current,
      ...changes,
    });
    setFilters(applyChanges);
    updateStoredFilters(applyChanges).catch(logError);
  }

  return [filters, updateFilters];
}
