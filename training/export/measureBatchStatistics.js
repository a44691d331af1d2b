import { listParameters } from '../network/architecture.js';
import { runForwardPass } from '../network/runNetwork.js';
import { createTensor, readTensor, runInScope } from '../network/tensorflow.js';
import { blendWeights } from '../optimization/checkpoint.js';

/**
 * Runs one batch through the network in float32.
 *
 * @returns {{ logits: Float32Array, statistics: import('../optimization/checkpoint.js').Weights }}
 *   `statistics` holds `LAYER.mean` and `LAYER.variance` of each batchNorm layer.
 */
export const runBatch = (layers, weights, batch) =>
  runInScope(() => {
    const { logits, results } = runForwardPass({
      layers,
      weights: Object.fromEntries(
        listParameters(layers).map(({ name, shape }) => [
          name,
          createTensor(shape, weights[name]),
        ]),
      ),
      images: createTensor(batch.imageShape, batch.images),
      dropRate: 0,
      random: Math.random,
    });
    const entries = [...results].flatMap(([layerName, { statistics = {} }]) =>
      Object.entries(statistics).map(([role, tensor]) => [
        `${layerName}.${role}`,
        readTensor(tensor),
      ]),
    );
    return {
      logits: readTensor(logits),
      statistics: Object.fromEntries(entries),
    };
  });

/** Returns the batch normalization statistics averaged over `batches`. */
export const measureBatchStatistics = (layers, weights, batches) => {
  const [average, ...others] = batches.map(
    batch => runBatch(layers, weights, batch).statistics,
  );
  others.forEach((statistics, index) =>
    blendWeights(average, statistics, 1 / (index + 2)),
  );
  return average;
};
