export interface Random {
  /** Returns a number in [0, 1). */
  next: () => number;
  /** Returns a number in [min, max). */
  range: (min: number, max: number) => number;
  pick: <Item>(items: readonly Item[]) => Item;
}

/** Returns the item at `index` modulo the length of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index % items.length);
  if (item === undefined) {
    throw new RangeError(`No item at index ${index} of ${items.length} items`);
  }
  return item;
}

/** Returns a Mulberry32 generator. Equal seeds produce equal sequences. */
export function createRandom(seed: number): Random {
  let state = seed >>> 0;
  const next = (): number => {
    state = (state + 0x6d2b79f5) >>> 0;
    let hash = Math.imul(state ^ (state >>> 15), 1 | state);
    hash = (hash + Math.imul(hash ^ (hash >>> 7), 61 | hash)) ^ hash;
    return ((hash ^ (hash >>> 14)) >>> 0) / 2 ** 32;
  };
  return {
    next,
    range: (min, max) => min + next() * (max - min),
    pick: (items) => getCyclicItem(items, Math.floor(next() * items.length)),
  };
}
