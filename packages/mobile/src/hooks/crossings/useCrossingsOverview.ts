// The data that the map and the list share: every crossing with its wait under
// the current filters, in the current order.

import type { Crossing, GeoPoint } from '@wayover/shared';
import { useMemo } from 'react';

import {
  buildCrossingItems,
  type CrossingItem,
} from '../../helpers/crossings/crossingItems';
import { sortCrossingsByName } from '../../helpers/crossings/crossingText';
import {
  buildListSections,
  type ListSection,
} from '../../helpers/crossings/listSections';
import { useFavourites } from '../useFavourites';
import {
  useCrossingFilters,
  type CrossingFilters,
  type UpdateFilters,
} from './useCrossingFilters';
import { useCrossings } from './useCrossings';
import { useDevicePosition, usePositionRefresh } from './useDevicePosition';
import { useEstimates, type EstimatesState } from './useEstimates';

export interface CrossingsOverview {
  crossings: Crossing[];
  /** In name order. */
  items: CrossingItem[];
  sections: ListSection[];
  waits: EstimatesState;
  favouriteIds: ReadonlySet<string>;
  position: GeoPoint | null;
  /** `sortOrder` is the order in effect: by name while the position is unknown. */
  filters: CrossingFilters;
  updateFilters: UpdateFilters;
}

export function useCrossingsOverview(): CrossingsOverview {
  const crossings = useCrossings();
  const waits = useEstimates();
  const { favouriteIds } = useFavourites();
  const { position } = useDevicePosition();
  const [filters, updateFilters] = useCrossingFilters();
  usePositionRefresh();

  const { direction, vehicle } = filters;
  const sortOrder =
    filters.sortOrder === 'distance' && !position ? 'name' : filters.sortOrder;
  const { getWait } = waits;

  const sortedCrossings = useMemo(
    () => sortCrossingsByName(crossings),
    [crossings]
  );
  const items = useMemo(
    () =>
      buildCrossingItems(
        sortedCrossings,
        { direction, vehicle },
        getWait,
        position
      ),
    [sortedCrossings, direction, vehicle, getWait, position]
  );
  const sections = useMemo(
    () => buildListSections(items, favouriteIds, sortOrder),
    [items, favouriteIds, sortOrder]
  );

  return {
    crossings,
    items,
    sections,
    waits,
    favouriteIds,
    position,
    filters: { ...filters, sortOrder },
    updateFilters,
  };
}
