export interface Random {
  /** Both bounds are inclusive. */
  getInteger(minimum: number, maximum: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  generateId(): string;
}

const MODULUS = 2 ** 31 - 1;

/** A seeded Park-Miller generator, so that the same seed always gives the same data. */
export function createRandom(seed: number): Random {
  let state = (seed % (MODULUS - 1)) + 1;

  function getInteger(minimum: number, maximum: number): number {
    state = (state * 48_271) % MODULUS;
    return minimum + (state % (maximum - minimum + 1));
  }

  function generateHexGroup(): string {
    return getInteger(0, MODULUS).toString(16).padStart(8, '0');
  }

  return {
    getInteger,
    pickItem(items) {
      const item = items[getInteger(0, items.length - 1)];
      if (item === undefined) throw new Error('items must not be empty');
      return item;
    },
    generateId: () => Array.from({ length: 4 }, generateHexGroup).join('-'),
  };
}
