import { normalizeSearchText } from './search';

/** Sorts by code point. Each key is computed once, and equal keys keep their order. */
export function sortByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  direction: 'ascending' | 'descending' = 'ascending',
): Item[] {
  const sign = direction === 'ascending' ? 1 : -1;
  return items
    .map(item => ({ item, key: getKey(item) }))
    .sort(
      (first, second) =>
        sign *
        (Number(first.key > second.key) - Number(first.key < second.key)),
    )
    .map(({ item }) => item);
}

/** Sorts ignoring case and accents. On Hermes, `localeCompare` costs a native call per comparison. */
export function sortByText<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): Item[] {
  return sortByKey(items, item => normalizeSearchText(getText(item)));
}

export function moveItem<Item>(
  items: readonly Item[],
  item: Item,
  targetIndex: number,
): Item[] {
  'worklet';
  const reorderedItems = items.filter(other => other !== item);
  reorderedItems.splice(targetIndex, 0, item);
  return reorderedItems;
}
