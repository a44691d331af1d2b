/**
 * The training-mode forward pass of each layer type, in NHWC layout. Each
 * returns its `output` and a `backpropagate` function, which maps the output's
 * gradient to the gradients of the layer's `inputs` and `parameters`.
 */
import {
  addTensors,
  castTensor,
  createIntegerVector,
  createTensor,
  DATA_TYPES,
  runKernel,
  runOperation,
  scaleTensor,
} from './tensorflow.js';
import { BATCH_NORM_EPSILON, INPUT_NAME } from './architecture.js';

const runConvolution = ({ layer, inputs: [input], parameters }) => {
  const kernel = castTensor(parameters.kernel, input.dtype);
  const attributes = {
    T: input.dtype,
    strides: [1, layer.stride, layer.stride, 1],
    padding: 'SAME',
  };
  const getInputGradient = gradient =>
    runOperation(
      'Conv2DBackpropInput',
      [createIntegerVector(input.shape), kernel, gradient],
      attributes,
    );
  const getKernelGradient = gradient =>
    runOperation(
      'Conv2DBackpropFilter',
      [input, createIntegerVector(kernel.shape), gradient],
      attributes,
    );
  return {
    output: runOperation('Conv2D', [input, kernel], attributes),
    backpropagate: gradient => ({
      inputs:
        layer.inputs[0] === INPUT_NAME ? [] : [getInputGradient(gradient)],
      parameters: {
        kernel: castTensor(getKernelGradient(gradient), DATA_TYPES.float32),
      },
    }),
  };
};

const runBatchNorm = ({ inputs: [input], parameters: { scale, offset } }) => {
  const empty = createTensor([0], new Float32Array(0));
  const attributes = {
    T: input.dtype,
    U: DATA_TYPES.float32,
    epsilon: BATCH_NORM_EPSILON,
    is_training: true,
  };
  const [output, mean, variance, ...reserved] = runKernel(
    'FusedBatchNormV3',
    [input, scale, offset, empty, empty],
    attributes,
    6,
  );
  // The kernel normalizes by the population variance but returns the sample variance.
  const sampleCount = input.shape[0] * input.shape[1] * input.shape[2];
  return {
    output,
    statistics: { mean, variance: scaleTensor(variance, 1 - 1 / sampleCount) },
    backpropagate: gradient => {
      const [inputGradient, scaleGradient, offsetGradient] = runKernel(
        'FusedBatchNormGradV3',
        [gradient, input, scale, ...reserved],
        attributes,
        5,
      );
      return {
        inputs: [inputGradient],
        parameters: { scale: scaleGradient, offset: offsetGradient },
      };
    },
  };
};

/** The output is float32 whatever the input's data type. */
const runBias = ({ inputs: [input], parameters: { offset } }) => ({
  output: runOperation('BiasAdd', [
    castTensor(input, DATA_TYPES.float32),
    offset,
  ]),
  backpropagate: gradient => ({
    inputs: [castTensor(gradient, input.dtype)],
    parameters: { offset: runOperation('BiasAddGrad', [gradient]) },
  }),
});

/** Sign and Mul together are faster than oneDNN's ReluGrad. */
const runRelu = ({ inputs }) => {
  const output = runOperation('Relu', inputs);
  return {
    output,
    backpropagate: gradient => ({
      inputs: [runOperation('Mul', [gradient, runOperation('Sign', [output])])],
    }),
  };
};

const runAdd = ({ inputs }) => ({
  output: addTensors(...inputs),
  backpropagate: gradient => ({ inputs: [gradient, gradient] }),
});

/** Doubles the width and height by repeating pixels. */
const runUpsample = ({ inputs: [input] }) => {
  const [, height, width] = input.shape;
  const window = [1, 2, 2, 1];
  const pooling = { ksize: window, strides: window, padding: 'VALID' };
  return {
    output: runOperation('ResizeNearestNeighbor', [
      input,
      createIntegerVector([height * 2, width * 2]),
    ]),
    backpropagate: gradient => ({
      inputs: [scaleTensor(runOperation('AvgPool', [gradient], pooling), 4)],
    }),
  };
};

/** Stochastic depth: zeroes a residual branch for random samples of the batch. */
const runDropPath = ({ inputs: [input], dropRate, random }) => {
  const [batchSize] = input.shape;
  const factors = Float32Array.from({ length: batchSize }, () =>
    random() < dropRate ? 0 : 1 / (1 - dropRate),
  );
  const mask = castTensor(
    createTensor([batchSize, 1, 1, 1], factors),
    input.dtype,
  );
  return {
    output: runOperation('Mul', [input, mask]),
    backpropagate: gradient => ({
      inputs: [runOperation('Mul', [gradient, mask])],
    }),
  };
};

export const LAYER_OPERATIONS = {
  convolution: runConvolution,
  batchNorm: runBatchNorm,
  bias: runBias,
  relu: runRelu,
  add: runAdd,
  upsample: runUpsample,
  dropPath: runDropPath,
};
