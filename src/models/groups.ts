export function addTo<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** Hermes has no `Map.groupBy`. */
export function groupBy<Key, Item>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) addTo(groups, keyOf(item), item);
  return groups;
}

/** Lowest first, and equals in the order given. A typed array sorts natively, with no call for each comparison. */
export function sortByNumber<Item>(
  items: readonly Item[],
  numberOf: (item: Item, index: number) => number,
): Item[] {
  const groups = new Map<number, Item[]>();
  for (let index = 0; index < items.length; index++)
    addTo(groups, numberOf(items[index], index), items[index]);
  // Hermes makes an empty typed array of an iterator.
  const numbers = new Float64Array([...groups.keys()]).sort();
  const sorted: Item[] = [];
  for (let i = 0; i < numbers.length; i++) {
    const group = groups.get(numbers[i])!;
    for (let j = 0; j < group.length; j++) sorted.push(group[j]);
  }
  return sorted;
}

export function inParts<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, part) =>
    items.slice(part * size, (part + 1) * size),
  );
}
