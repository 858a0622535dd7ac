/** Returns `[key, items]` pairs in the order in which each key first occurs. */
export function groupItems<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): [key: string, items: Item[]][] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return [...groups];
}
