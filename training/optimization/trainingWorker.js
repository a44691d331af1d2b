/**
 * Child process that takes weights, trains them for one round of steps on its
 * own batches, and returns them. Its optimizer moments persist between rounds.
 */
import { createBatchSampler } from '../data/createBatchSampler.js';
import { createRandom } from '../data/random.js';
import { readTiles } from '../data/readTiles.js';
import { describeNetwork, listParameters } from '../network/architecture.js';
import { runBackwardPass, runForwardPass } from '../network/runNetwork.js';
import {
  castTensor,
  createTensor,
  DATA_TYPES,
  readTensor,
  runInScope,
  runOperation,
  storeTensor,
} from '../network/tensorflow.js';
import { calculateLoss } from './loss.js';
import { applyGradients, createOptimizerState } from './optimizer.js';
import { getLearningRate } from './schedule.js';

const options = JSON.parse(process.argv[2]);
const dtype = DATA_TYPES[options.precision];
const layers = describeNetwork();
const parameters = listParameters(layers);
const state = createOptimizerState(parameters);
const sampleBatch = createBatchSampler({
  tiles: await readTiles(options.data),
  scenes: options.scenes ? await readTiles(options.scenes) : [],
  sceneFraction: options.sceneFraction,
  cutMixFraction: options.cutMixFraction,
});

const runStep = step => {
  const { batchSize, cropSize, dropRate, weightDecay } = options;
  const random = createRandom(options.seed, options.workerIndex, step);
  const batch = sampleBatch({ batchSize, cropSize, random });
  const images = castTensor(
    createTensor(batch.imageShape, batch.images),
    dtype,
  );
  const { logits, results } = runForwardPass({
    layers,
    weights: state.weights,
    images,
    dropRate,
    random,
  });
  const probabilities = readTensor(runOperation('Softmax', [logits]));
  const { loss, logitGradient } = calculateLoss(probabilities, batch.targets);
  const gradients = runBackwardPass({
    layers,
    results,
    logitGradient: createTensor(logits.shape, logitGradient),
  });
  const learningRate = getLearningRate(step, options);
  applyGradients(parameters, gradients, state, {
    learningRate,
    weightDecay,
    dtype,
  });
  return loss;
};

const runRound = ({ weights, startStep, endStep }) => {
  for (const { name, shape } of parameters) {
    storeTensor(state.weights, name, createTensor(shape, weights[name]));
  }
  const losses = [];
  for (let step = startStep; step < endStep; step += 1) {
    losses.push(runInScope(() => runStep(step)));
  }
  return {
    losses,
    weights: Object.fromEntries(
      parameters.map(({ name }) => [name, readTensor(state.weights[name])]),
    ),
  };
};

process.on('message', round => process.send(runRound(round)));
process.send('ready');
