import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CLASS_COUNT } from '../../backend/imagery/segmentation/landCover.js';
import { loadModel } from '../../backend/imagery/segmentation/loadModel.js';
import { createRandom } from '../data/random.js';
import { encodeOnnxModel } from '../export/encodeOnnxModel.js';
import { runBatch } from '../export/measureBatchStatistics.js';
import {
  describeNetwork,
  INPUT_NAME,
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

const assertClose = (actual, expected, tolerance = 1e-4) => {
  const difference = Math.max(
    ...actual.map((value, index) => Math.abs(value - expected[index])),
  );
  assert.ok(difference < tolerance, `Values differ by up to ${difference}`);
};

const { logits, statistics } = runBatch(layers, weights, {
  images: interleavePlanes(planes, 3).map(
    value => (value - PIXEL_MEAN) / PIXEL_DEVIATION,
  ),
  imageShape: [1, SIZE, SIZE, 3],
});

const runExportedModel = async (model, input) => {
  const runModel = await loadModel(model);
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

  const actual = await runExportedModel(
    encodeOnnxModel(layers, { ...weights, ...statistics }, 1),
    planes,
  );

  assertClose(interleavePlanes(actual, CLASS_COUNT), readTensor(expected));
});

test('every view is restored to the position and size of the input', async () => {
  const colorLayers = [
    {
      name: 'colors',
      type: 'convolution',
      inputs: [INPUT_NAME],
      stride: 1,
      parameterShapes: { kernel: [1, 1, 3, CLASS_COUNT] },
    },
    { name: 'logits', type: 'bias', inputs: ['colors'] },
  ];
  const colorWeights = {
    'colors.kernel': Float32Array.from({ length: 3 * CLASS_COUNT }, random),
    'logits.offset': new Float32Array(CLASS_COUNT),
  };
  const gradient = planes.map(
    (_, index) => (index % SIZE) + 3 * (Math.floor(index / SIZE) % SIZE),
  );

  const [expected, actual] = await Promise.all(
    [1, 4].map(viewCount =>
      runExportedModel(
        encodeOnnxModel(colorLayers, colorWeights, viewCount),
        gradient,
      ),
    ),
  );

  assertClose(actual, expected, 3e-3);
});
