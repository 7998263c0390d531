export type SortDirection = 'ascending' | 'descending';
export type SortValue = number | string | null | undefined;

const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** Stable sort into a new array. Unknown values come last in both directions. */
export function sortByValue<Item>(
  items: readonly Item[],
  getValue: (item: Item) => SortValue,
  direction: SortDirection = 'ascending',
): Item[] {
  const sign = direction === 'ascending' ? 1 : -1;
  return items
    .map((item) => ({ item, value: getValue(item) ?? null }))
    .sort(({ value: left }, { value: right }) => {
      if (left === null || right === null) return Number(left === null) - Number(right === null);
      if (typeof left === 'number' && typeof right === 'number') return sign * (left - right);
      return sign * collator.compare(String(left), String(right));
    })
    .map(({ item }) => item);
}
