import type {Random} from '../device';

/** Returns an integer from `min` to `max`, both inclusive. */
export function pickInteger(random: Random, min: number, max: number): number {
  return min + Math.floor(random() * (max - min + 1));
}

export function pickItem<Item>(random: Random, items: readonly Item[]): Item {
  const item = items[pickInteger(random, 0, items.length - 1)];
  if (item === undefined) {
    throw new RangeError('items must not be empty');
  }
  return item;
}
