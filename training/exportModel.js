/** Writes a checkpoint's averaged weights as an ONNX model. */
import { writeFile } from 'node:fs/promises';
import { BUILDING } from '../backend/imagery/segmentation/landCover.js';
import { createBatchSampler } from './data/createBatchSampler.js';
import { createRandom } from './data/random.js';
import { readTiles } from './data/readTiles.js';
import { encodeOnnxModel } from './export/encodeOnnxModel.js';
import { measureBatchStatistics } from './export/measureBatchStatistics.js';
import { describeNetwork } from './network/architecture.js';
import { readCheckpoint } from './optimization/checkpoint.js';
import { parseOptions, REQUIRED } from './parseOptions.js';

/** Tuned on the validation tiles, where the network takes too much paving for roofs. */
const BUILDING_LOGIT_OFFSET = -0.45;

const options = parseOptions({
  data: REQUIRED,
  checkpoint: REQUIRED,
  output: REQUIRED,
  viewCount: 4,
  batchCount: 12,
  batchSize: 24,
  cropSize: 176,
  seed: 1,
});

const layers = describeNetwork();
const { step, averageWeights } = readCheckpoint(options.checkpoint);
const sampleBatch = createBatchSampler({
  tiles: await readTiles(options.data),
});
const random = createRandom(options.seed, 'statistics');
const batches = Array.from({ length: options.batchCount }, () =>
  sampleBatch({ ...options, random }),
);
const statistics = measureBatchStatistics(layers, averageWeights, batches);
averageWeights[`${layers.at(-1).name}.offset`][BUILDING] +=
  BUILDING_LOGIT_OFFSET;
const model = encodeOnnxModel(
  layers,
  { ...averageWeights, ...statistics },
  options.viewCount,
);
await writeFile(options.output, model);
console.log(
  `Wrote step ${step} to ${options.output} (${(model.length / 1e6).toFixed(1)} MB)`,
);
