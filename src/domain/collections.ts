/** Groups keep the order of `items`. Hermes has no `Map.groupBy`. */
export function groupByKey<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function indexById<Item extends { id: number }>(items: readonly Item[]): Map<number, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function countMatches<Item>(items: readonly Item[], test: (item: Item) => boolean): number {
  return items.reduce((count, item) => (test(item) ? count + 1 : count), 0);
}
