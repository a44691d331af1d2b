const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns a Park-Miller generator. `seed` is a positive integer. */
export const createRandom = seed => {
  let state = (seed * 1_000_003) % MODULUS;
  const nextFraction = () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  return {
    nextBetween: (minimum, maximum) =>
      minimum + (maximum - minimum) * nextFraction(),
    nextBoolean: probability => nextFraction() < probability,
    pickItem: items => items[Math.floor(nextFraction() * items.length)],
  };
};
