// Orders crossings and groups them into the sections of the sheet.

import { hasWait, type CrossingItem } from './crossingItems';

export const SORT_ORDERS = ['distance', 'wait', 'name'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];
export type SectionName = SortOrder | 'favourites' | 'latest' | 'results';

export interface ListSection {
  name: SectionName;
  items: CrossingItem[];
}

const SORT_KEYS: Record<SortOrder, (item: CrossingItem) => number | null> = {
  distance: item => item.distanceKm,
  wait: item => item.wait.minutes,
  name: () => null,
};

/** `items` must be in name order, which breaks ties. A missing value sorts last. */
export function sortItems(
  items: readonly CrossingItem[],
  order: SortOrder
): CrossingItem[] {
  const getKey = (item: CrossingItem): number =>
    SORT_KEYS[order](item) ?? Number.MAX_SAFE_INTEGER;
  return [...items].sort((a, b) => getKey(a) - getKey(b));
}

/** Returns the favourites, then every other crossing, without empty sections. */
export function buildListSections(
  items: readonly CrossingItem[],
  favouriteIds: ReadonlySet<string>,
  order: SortOrder
): ListSection[] {
  const sortedItems = sortItems(items, order);
  const sections: ListSection[] = [
    {
      name: 'favourites',
      items: sortedItems.filter(item => favouriteIds.has(item.crossing.id)),
    },
    {
      name: order,
      items: sortedItems.filter(item => !favouriteIds.has(item.crossing.id)),
    },
  ];
  return sections.filter(section => section.items.length > 0);
}

function getNewestInputMs({ wait }: CrossingItem): number {
  return wait.estimate ? Date.parse(wait.estimate.newestInputAt) : 0;
}

/** A crossing inside Schengen has no routine checks. */
function canHaveQueue(item: CrossingItem): boolean {
  return item.crossing.kind !== 'internal' || hasWait(item);
}

/**
 * Returns the section shown under the map: the favourites, else the nearest
 * crossings that can have a queue, else the latest waits, else null.
 */
export function selectPreviewSection(
  sections: readonly ListSection[]
): ListSection | null {
  const [firstSection] = sections;
  if (!firstSection) return null;
  if (firstSection.name === 'favourites') return firstSection;
  if (firstSection.name === 'distance')
    return { ...firstSection, items: firstSection.items.filter(canHaveQueue) };

  const items = firstSection.items
    .filter(hasWait)
    .map(item => ({ item, timeMs: getNewestInputMs(item) }))
    .sort((a, b) => b.timeMs - a.timeMs)
    .map(({ item }) => item);
  return items.length > 0 ? { name: 'latest', items } : null;
}
