import seedrandom from 'seedrandom';

export function createDice(seed: string) {
  const random = seedrandom(seed);
  return {
    chance: (odds: number) => random() < odds,
    between: (least: number, most: number) => least + random() * (most - least),
    whole: (least: number, most: number) =>
      least + Math.floor(random() * (most - least + 1)),
    any: <Item>(items: readonly Item[]) =>
      items[Math.floor(random() * items.length)],
    /** Each person rolls their own, so their choices don't depend on who the database answers first. */
    of: (who: string) => createDice(`${seed}/${who}`),
  };
}
