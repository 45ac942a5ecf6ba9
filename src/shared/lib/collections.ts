export function omitKey<Value>(
  record: Record<string, Value>,
  key: string,
): Record<string, Value> {
  const copy = {...record};
  delete copy[key];
  return copy;
}

/** Drops the earliest finished items beyond `maxFinishedCount`, and keeps all the others. */
export function pruneFinished<Item>(
  items: readonly Item[],
  isFinished: (item: Item) => boolean,
  maxFinishedCount: number,
): Item[] {
  const excessItems = new Set(
    items.filter(isFinished).slice(0, -maxFinishedCount),
  );
  return items.filter(item => !excessItems.has(item));
}

/** Removes `item` if `items` holds it, and appends it otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];
}
