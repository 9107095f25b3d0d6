import { crc32 } from "node:zlib";

import { generateMersenne32Randomizer } from "@faker-js/faker";

/** Returns the next number in [0, 1). */
export type Random = () => number;

/** Creates a generator whose sequence depends only on `seed`. */
export function createRandom(seed: string): Random {
  const randomizer = generateMersenne32Randomizer(crc32(seed));
  return () => randomizer.next();
}

/** Returns `items[index]`, wrapping around at the end of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index % items.length);
  if (item === undefined) throw new RangeError("items must not be empty");
  return item;
}

export function pickItem<Item>(random: Random, items: readonly Item[]): Item {
  return getCyclicItem(items, Math.floor(random() * items.length));
}

/** Picks a key of `weights` with a probability proportional to its value. */
export function pickWeighted<Key extends string>(
  random: Random,
  weights: Record<Key, number>,
): Key {
  const keys = Object.keys(weights) as Key[];
  let remainder = random() * keys.reduce((total, key) => total + weights[key], 0);
  for (const key of keys) {
    remainder -= weights[key];
    if (remainder < 0) return key;
  }
  return getCyclicItem(keys, 0);
}

export function shuffleItems<Item>(random: Random, items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
