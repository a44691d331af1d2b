/**
 * The network as a list of layers in execution order. Training and the ONNX
 * export both interpret this list.
 *
 * @typedef {object} Layer
 * @property {string} name
 * @property {'convolution' | 'batchNorm' | 'bias' | 'relu' | 'add' | 'upsample' | 'dropPath'} type
 * @property {string[]} inputs Names of earlier layers, or INPUT_NAME.
 * @property {number} channelCount
 * @property {number} [stride]
 * @property {Record<string, number[]>} parameterShapes
 */
import { CLASS_COUNT } from '../../backend/imagery/segmentation/landCover.js';

export const INPUT_NAME = 'input';

/** The network's input is `(byte - PIXEL_MEAN) / PIXEL_DEVIATION`. */
export const PIXEL_MEAN = 112;
export const PIXEL_DEVIATION = 56;

export const BATCH_NORM_EPSILON = 1e-4;

const STEM_CHANNEL_COUNT = 32;

/** Encoder stages at strides 4, 8 and 16. */
const STAGES = [
  { channelCount: 64, blockCount: 1 },
  { channelCount: 96, blockCount: 2 },
  { channelCount: 160, blockCount: 3 },
];

/**
 * Describes a residual U-Net whose last layer holds logits at stride 2.
 *
 * @returns {Layer[]}
 */
export const describeNetwork = () => {
  const layers = [];

  const addLayer = (type, inputs, options = {}) => {
    const layer = {
      name: `${type}${layers.length}`,
      type,
      inputs: inputs.map(input => input.name),
      channelCount: inputs[0].channelCount,
      parameterShapes: {},
      ...options,
    };
    layers.push(layer);
    return layer;
  };

  const addConvolution = (input, { channelCount, size = 3, stride = 1 }) =>
    addLayer('convolution', [input], {
      channelCount,
      stride,
      parameterShapes: {
        kernel: [size, size, input.channelCount, channelCount],
      },
    });

  const addNormalizedConvolution = (input, options) =>
    addLayer('batchNorm', [addConvolution(input, options)], {
      parameterShapes: {
        scale: [options.channelCount],
        offset: [options.channelCount],
      },
    });

  const addActivatedConvolution = (input, options) =>
    addLayer('relu', [addNormalizedConvolution(input, options)]);

  const addResidualBlock = input => {
    const { channelCount } = input;
    const hidden = addActivatedConvolution(input, { channelCount });
    const residual = addNormalizedConvolution(hidden, { channelCount });
    const sum = addLayer('add', [input, addLayer('dropPath', [residual])]);
    return addLayer('relu', [sum]);
  };

  const addDecoderStage = (input, skip) => {
    const { channelCount } = skip;
    const projection = addNormalizedConvolution(input, {
      channelCount,
      size: 1,
    });
    const sum = addLayer('add', [addLayer('upsample', [projection]), skip]);
    return addActivatedConvolution(sum, { channelCount });
  };

  let features = addActivatedConvolution(
    { name: INPUT_NAME, channelCount: 3 },
    { channelCount: STEM_CHANNEL_COUNT, size: 4, stride: 2 },
  );
  const skips = [];
  for (const { channelCount, blockCount } of STAGES) {
    skips.unshift(features);
    features = addActivatedConvolution(features, { channelCount, stride: 2 });
    for (let index = 0; index < blockCount; index += 1) {
      features = addResidualBlock(features);
    }
  }
  for (const skip of skips) {
    features = addDecoderStage(features, skip);
  }
  const scores = addConvolution(features, {
    channelCount: CLASS_COUNT,
    size: 1,
  });
  addLayer('bias', [scores], { parameterShapes: { offset: [CLASS_COUNT] } });
  return layers;
};

/** @returns {{ name: string, role: string, shape: number[], length: number }[]} */
export const listParameters = layers =>
  layers.flatMap(layer =>
    Object.entries(layer.parameterShapes).map(([role, shape]) => ({
      name: `${layer.name}.${role}`,
      role,
      shape,
      length: shape.reduce((product, size) => product * size),
    })),
  );
