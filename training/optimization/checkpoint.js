/**
 * @typedef {Record<string, Float32Array>} Weights Values by parameter name.
 *
 * @typedef {object} Checkpoint
 * @property {number} step Count of completed steps.
 * @property {Weights} weights
 * @property {Weights} averageWeights Exponential moving average of `weights`.
 */
import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { randomNormal } from 'd3-random';

const createInitialValues = ({ role, shape, length }, random) => {
  if (role !== 'kernel') {
    return new Float32Array(length).fill(role === 'scale' ? 1 : 0);
  }
  const fanIn = length / shape.at(-1);
  return Float32Array.from(
    { length },
    randomNormal.source(random)(0, Math.sqrt(2 / fanIn)),
  );
};

/** @returns {Checkpoint} */
export const createInitialCheckpoint = (parameters, random) => {
  const weights = Object.fromEntries(
    parameters.map(parameter => [
      parameter.name,
      createInitialValues(parameter, random),
    ]),
  );
  return { step: 0, weights, averageWeights: structuredClone(weights) };
};

/** Moves `target` toward `source` by `fraction`, in place. */
export const blendWeights = (target, source, fraction) => {
  for (const [name, values] of Object.entries(target)) {
    const sourceValues = source[name];
    for (let index = 0; index < values.length; index += 1) {
      values[index] += (sourceValues[index] - values[index]) * fraction;
    }
  }
};

/** @returns {Checkpoint} */
export const readCheckpoint = path => deserialize(readFileSync(path));

/** An interrupted or diverged run keeps its last usable checkpoint. */
export const writeCheckpoint = (path, checkpoint) => {
  for (const [name, values] of Object.entries(checkpoint.weights)) {
    if (!values.every(Number.isFinite)) {
      throw new RangeError(
        `Training diverged: ${name} is not finite at step ${checkpoint.step}`,
      );
    }
  }
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(`${path}.partial`, serialize(checkpoint));
  renameSync(`${path}.partial`, path);
};
