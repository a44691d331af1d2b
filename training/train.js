/**
 * Trains the network by local SGD: every worker runs a round of steps from the
 * same weights, and the results are averaged. Resumes from `--checkpoint` when
 * that file exists.
 */
import { existsSync } from 'node:fs';
import { sumNumbers } from '../backend/domain/geometry.js';
import { createRandom } from './data/random.js';
import { describeNetwork, listParameters } from './network/architecture.js';
import { assertTrainingOptions } from './optimization/assertTrainingOptions.js';
import {
  blendWeights,
  createInitialCheckpoint,
  readCheckpoint,
  writeCheckpoint,
} from './optimization/checkpoint.js';
import { startWorker } from './optimization/startWorker.js';
import { parseOptions, REQUIRED } from './parseOptions.js';

const ROUND_STEP_COUNT = 10;
const CHECKPOINT_STEP_COUNT = 100;

/** The moving average spans about this fraction of the completed steps. */
const AVERAGING_WINDOW = 0.08;

const options = parseOptions({
  data: REQUIRED,
  checkpoint: REQUIRED,
  scenes: null,
  sceneFraction: 0.04,
  cutMixFraction: 0.5,
  stepCount: 6000,
  decayStart: 3000,
  workerCount: 3,
  batchSize: 10,
  cropSize: 144,
  peakLearningRate: 0.01,
  weightDecay: 0.08,
  dropRate: 0.05,
  precision: 'bfloat16',
  seed: 1,
});
assertTrainingOptions(options);

const checkpoint = existsSync(options.checkpoint)
  ? readCheckpoint(options.checkpoint)
  : createInitialCheckpoint(
      listParameters(describeNetwork()),
      createRandom(options.seed, 'weights'),
    );
const workers = await Promise.all(
  Array.from({ length: options.workerCount }, (_, workerIndex) =>
    startWorker({ ...options, workerIndex }),
  ),
);

/** Advances `checkpoint` by one round and returns the losses of its steps. */
const runRound = async () => {
  const endStep = Math.min(
    checkpoint.step + ROUND_STEP_COUNT,
    options.stepCount,
  );
  const round = {
    weights: checkpoint.weights,
    startStep: checkpoint.step,
    endStep,
  };
  const results = await Promise.all(
    workers.map(worker => worker.runRound(round)),
  );
  results.forEach(({ weights }, index) =>
    blendWeights(checkpoint.weights, weights, 1 / (index + 1)),
  );
  const averagingFraction = Math.min(
    1,
    ROUND_STEP_COUNT / (endStep * AVERAGING_WINDOW),
  );
  blendWeights(
    checkpoint.averageWeights,
    checkpoint.weights,
    averagingFraction,
  );
  checkpoint.step = endStep;
  return results.flatMap(result => result.losses);
};

const printProgress = (losses, seconds) => {
  const meanLoss = sumNumbers(losses) / losses.length;
  const batchesPerSecond = losses.length / seconds;
  const remainingBatchCount =
    (options.stepCount - checkpoint.step) * options.workerCount;
  console.log(
    `step ${checkpoint.step}/${options.stepCount}:`,
    `loss ${meanLoss.toFixed(3)},`,
    `${(batchesPerSecond * options.batchSize).toFixed(0)} crops/s,`,
    `${(remainingBatchCount / batchesPerSecond / 60).toFixed(0)} min remaining`,
  );
};

while (checkpoint.step < options.stepCount) {
  const startTime = performance.now();
  const endStep = Math.min(
    checkpoint.step + CHECKPOINT_STEP_COUNT,
    options.stepCount,
  );
  const losses = [];
  while (checkpoint.step < endStep) {
    losses.push(...(await runRound()));
  }
  writeCheckpoint(options.checkpoint, checkpoint);
  printProgress(losses, (performance.now() - startTime) / 1000);
}
workers.forEach(worker => worker.stopProcess());
