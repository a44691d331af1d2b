import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CLASS_COUNT } from '../../backend/imagery/segmentation/landCover.js';
import { loadModel } from '../../backend/imagery/segmentation/loadModel.js';
import { createRandom } from '../data/random.js';
import { encodeOnnxModel } from '../export/encodeOnnxModel.js';
import { runBatch } from '../export/measureBatchStatistics.js';
import {
  describeNetwork,
  listParameters,
  PIXEL_DEVIATION,
  PIXEL_MEAN,
} from '../network/architecture.js';
import {
  createTensor,
  readTensor,
  runOperation,
} from '../network/tensorflow.js';
import { createInitialCheckpoint } from '../optimization/checkpoint.js';

const SIZE = 64;
const TOLERANCE = 1e-4;

const random = createRandom('export');
const layers = describeNetwork();
const { weights } = createInitialCheckpoint(listParameters(layers), random);
const planes = Float32Array.from(
  { length: 3 * SIZE ** 2 },
  () => random() * 255,
);

const interleavePlanes = (values, channelCount) =>
  values.map(
    (_, index) =>
      values[
        (index % channelCount) * SIZE ** 2 + Math.floor(index / channelCount)
      ],
  );

const mirrorPlanes = values =>
  values.map((_, index) => values[index + SIZE - 1 - 2 * (index % SIZE)]);

const assertClose = (actual, expected) => {
  const difference = Math.max(
    ...actual.map((value, index) => Math.abs(value - expected[index])),
  );
  assert.ok(difference < TOLERANCE, `Values differ by up to ${difference}`);
};

const { logits, statistics } = runBatch(layers, weights, {
  images: interleavePlanes(planes, 3).map(
    value => (value - PIXEL_MEAN) / PIXEL_DEVIATION,
  ),
  imageShape: [1, SIZE, SIZE, 3],
});

const runExportedModel = async (viewCount, input) => {
  const runModel = await loadModel(
    encodeOnnxModel(layers, { ...weights, ...statistics }, viewCount),
  );
  return runModel({ planes: input, width: SIZE, height: SIZE });
};

test('the exported model matches TensorFlow, stride-2 padding included', async () => {
  const softmax = runOperation('Softmax', [
    createTensor([1, SIZE / 2, SIZE / 2, CLASS_COUNT], logits),
  ]);
  const expected = runOperation(
    'ResizeBilinear',
    [softmax, createTensor([2], Int32Array.of(SIZE, SIZE))],
    { half_pixel_centers: true },
  );

  const actual = await runExportedModel(1, planes);

  assertClose(interleavePlanes(actual, CLASS_COUNT), readTensor(expected));
});

test('with four views, a mirrored image gives mirrored probabilities', async () => {
  const expected = mirrorPlanes(await runExportedModel(4, planes));

  assertClose(await runExportedModel(4, mirrorPlanes(planes)), expected);
});
