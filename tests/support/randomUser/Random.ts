import { sumBy } from 'es-toolkit';
import fc from 'fast-check';

export type Random = ReturnType<typeof createRandom>;

/** Draws values one at a time, since each choice depends on what the previous action left on screen. */
export function createRandom(seed: number) {
  const [integers] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), { seed, numRuns: 1 });

  /** Returns an integer from 0 to `limit`, exclusive. */
  const pickInteger = (limit: number) => (integers!.next().value as number) % limit;

  return {
    pickInteger,
    pickItem: <Item>(items: readonly Item[]) => items[pickInteger(items.length)]!,
    pickWeightedItem<Item extends { weight: number }>(items: readonly Item[]) {
      let remainingWeight = pickInteger(sumBy(items, ({ weight }) => weight));
      return items.find(({ weight }) => (remainingWeight -= weight) < 0)!;
    },
  };
}
