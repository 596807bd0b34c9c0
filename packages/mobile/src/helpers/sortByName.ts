// Alphabetical order with one collator. On Hermes, `localeCompare` builds a
// native collator for every comparison.

const collator = new Intl.Collator('en');

export function sortByName<Item>(
  items: readonly Item[],
  getName: (item: Item) => string
): Item[] {
  return items
    .map(item => ({ item, name: getName(item) }))
    .sort((a, b) => collator.compare(a.name, b.name))
    .map(({ item }) => item);
}
