export type Random = ReturnType<typeof createRandom>;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Park–Miller generator, so that the same `seed` always gives the same sample records. */
export function createRandom(seed: number) {
  let state = seed;

  /** Returns an integer from 0 to `limit` − 1. */
  function pickInteger(limit: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return Math.floor((state / MODULUS) * limit);
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[pickInteger(items.length)];
    if (item === undefined) throw new RangeError("items is empty");
    return item;
  }

  function createId(): string {
    return "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () => pickInteger(16).toString(16));
  }

  return { pickInteger, pickItem, createId };
}
