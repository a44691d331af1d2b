import fc from 'fast-check';

const RANGE = 2 ** 30;

export const createRandom = seed => {
  const [stream] = fc.sample(fc.noBias(fc.infiniteStream(fc.nat(RANGE - 1))), {
    seed,
    numRuns: 1,
  });
  const getFraction = () => stream.next().value / RANGE;
  const pickItem = items => items[Math.floor(getFraction() * items.length)];

  return {
    pickItem,
    isChosen: probability => getFraction() < probability,
    /** @param {[number, unknown][]} entries Integer weights and their items. */
    pickWeighted: entries =>
      pickItem(entries.flatMap(([weight, item]) => Array(weight).fill(item))),
  };
};
