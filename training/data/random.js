import { createHash } from 'node:crypto';
import { randomLcg } from 'd3-random';

/** Returns a generator of values in [0, 1) that depends only on `keys`. */
export const createRandom = (...keys) =>
  randomLcg(
    createHash('sha256').update(keys.join(':')).digest().readUInt32BE() /
      2 ** 32,
  );

export const sampleUniform = (random, minimum, maximum) =>
  minimum + random() * (maximum - minimum);

/** Samples a factor between `1 / limit` and `limit`, uniformly in its logarithm. */
export const sampleFactor = (random, limit) =>
  limit ** sampleUniform(random, -1, 1);
