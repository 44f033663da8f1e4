export function clampValue(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** The upper median of a non-empty list. */
export function findMedian(values: number[]): number {
  return new Float64Array(values).sort()[Math.floor(values.length / 2)];
}

/** The first item of a non-empty list with the highest value. */
export function findMaxBy<Item>(items: readonly Item[], getValue: (item: Item) => number): Item {
  const values = items.map(getValue);
  return items[values.indexOf(Math.max(...values))];
}

/** The integers from `first` to `last`, inclusive. */
export function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}
