// Replaces the list's sections with search results while there is a query.

import type { Crossing } from '@wayover/shared';
import { useMemo } from 'react';

import { createCrossingSearch } from '../../helpers/crossings/crossingSearch';
import type { ListSection } from '../../helpers/crossings/listSections';

/** Equally good matches keep their order in `sections`, so the sort order still applies. */
export function useSearchedSections(
  crossings: readonly Crossing[],
  sections: ListSection[],
  query: string
): ListSection[] {
  const searchCrossings = useMemo(
    () => createCrossingSearch(crossings),
    [crossings]
  );
  return useMemo(() => {
    if (query.trim() === '') return sections;
    const allItems = sections.flatMap(section => section.items);
    const items = searchCrossings(query, allItems, item => item.crossing.id);
    return items.length > 0 ? [{ name: 'results', items }] : [];
  }, [searchCrossings, sections, query]);
}
