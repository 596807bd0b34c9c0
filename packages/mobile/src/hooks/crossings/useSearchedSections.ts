// Replaces the list's sections with search results while there is a query.

import type { Crossing } from '@wayover/shared';
import { useMemo } from 'react';

import {
  createCrossingSearch,
  type CrossingSearch,
} from '../../helpers/crossings/crossingSearch';
import type { ListSection } from '../../helpers/crossings/listSections';

const searchesByCatalogue = new WeakMap<readonly Crossing[], CrossingSearch>();

/** Builds the index at the first query instead of at launch. */
function getCrossingSearch(crossings: readonly Crossing[]): CrossingSearch {
  const search =
    searchesByCatalogue.get(crossings) ?? createCrossingSearch(crossings);
  searchesByCatalogue.set(crossings, search);
  return search;
}

/** Equally good matches keep their order in `sections`, so the sort order still applies. */
export function useSearchedSections(
  crossings: readonly Crossing[],
  sections: ListSection[],
  query: string
): ListSection[] {
  return useMemo(() => {
    if (query.trim() === '') return sections;
    const allItems = sections.flatMap(section => section.items);
    const searchCrossings = getCrossingSearch(crossings);
    const items = searchCrossings(query, allItems, item => item.crossing.id);
    return items.length > 0 ? [{ name: 'results', items }] : [];
  }, [crossings, sections, query]);
}
