import { createHash } from 'node:crypto';

/** Choices that follow from the seed alone. */
export function chanceFrom(seed: number) {
  let draws = 0;
  const fraction = () => createHash('sha256').update(`${seed} ${draws++}`).digest().readUInt32BE() / 2 ** 32;
  const between = (least: number, most: number) => least + Math.floor(fraction() * (most - least + 1));
  return {
    between,
    percent: (likelihood: number) => fraction() * 100 < likelihood,
    byWeight<Item>(choices: readonly [weight: number, item: Item][]) {
      let left = fraction() * choices.reduce((sum, [weight]) => sum + weight, 0);
      return choices.find(([weight]) => (left -= weight) < 0)[1];
    },
    oneOf: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)],
  };
}
