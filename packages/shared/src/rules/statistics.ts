// Sums and means of arrays.

export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function sumBy<T>(
  items: readonly T[],
  getValue: (item: T) => number
): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function meanBy<T>(
  items: readonly T[],
  getValue: (item: T) => number
): number {
  return sumBy(items, getValue) / items.length;
}

/** Returns the first item with the lowest value. */
export function minBy<T>(
  items: readonly T[],
  getValue: (item: T) => number
): T | undefined {
  const values = items.map(getValue);
  return items[values.indexOf(Math.min(...values))];
}
