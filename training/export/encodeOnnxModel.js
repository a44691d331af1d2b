import { CLASS_COUNT } from '../../backend/imagery/segmentation/landCover.js';
import {
  BATCH_NORM_EPSILON,
  INPUT_NAME,
  PIXEL_DEVIATION,
  PIXEL_MEAN,
} from '../network/architecture.js';
import { createOnnxGraph } from './createOnnxGraph.js';

/** Expresses a batchNorm or bias layer as `input * factors + offsets`. */
const getChannelTransform = ({ name, type }, weights) => {
  const offsets = weights[`${name}.offset`];
  if (type === 'bias') {
    return { factors: offsets.map(() => 1), offsets };
  }
  const factors = weights[`${name}.scale`].map(
    (scale, channel) =>
      scale /
      Math.sqrt(weights[`${name}.variance`][channel] + BATCH_NORM_EPSILON),
  );
  return {
    factors,
    offsets: offsets.map(
      (offset, channel) =>
        offset - weights[`${name}.mean`][channel] * factors[channel],
    ),
  };
};

/** Reorders a kernel from HWIO to OIHW and scales each output channel. */
const foldKernel = (kernel, [size, , inputCount, outputCount], factors) =>
  kernel.map((_, index) => {
    const position = index % size ** 2;
    const input = Math.floor(index / size ** 2) % inputCount;
    const output = Math.floor(index / size ** 2 / inputCount);
    return (
      kernel[(position * inputCount + input) * outputCount + output] *
      factors[output]
    );
  });

const addFoldedConvolution = (graph, convolution, transformLayer, weights) => {
  const { stride, parameterShapes } = convolution;
  const [size, , inputCount, outputCount] = parameterShapes.kernel;
  const { factors, offsets } = getChannelTransform(transformLayer, weights);
  const kernel = foldKernel(
    weights[`${convolution.name}.kernel`],
    parameterShapes.kernel,
    factors,
  );
  // TensorFlow puts the odd pixel of SAME padding at the bottom and right.
  const before = Math.floor((size - stride) / 2);
  const after = size - stride - before;
  graph.addNode(
    'Conv',
    [
      ...convolution.inputs,
      graph.addConstant([outputCount, inputCount, size, size], kernel),
      graph.addConstant([outputCount], offsets),
    ],
    transformLayer.name,
    { strides: [stride, stride], pads: [before, before, after, after] },
  );
};

const addUpsampling = (graph, inputName, outputName, mode) =>
  graph.addNode(
    'Resize',
    [inputName, '', graph.addConstant([4], [1, 1, 2, 2])],
    outputName,
    { mode },
  );

const ELEMENTWISE_OPERATORS = {
  relu: 'Relu',
  add: 'Add',
  dropPath: 'Identity',
};

/** Adds `layers`, from the tensor INPUT_NAME to the last layer's logits. */
export const addNetwork = (graph, layers, weights) => {
  for (const layer of layers) {
    if (layer.type === 'batchNorm' || layer.type === 'bias') {
      const convolution = layers.find(({ name }) => name === layer.inputs[0]);
      addFoldedConvolution(graph, convolution, layer, weights);
    } else if (layer.type === 'upsample') {
      addUpsampling(graph, layer.inputs[0], layer.name, 'nearest');
    } else if (layer.type !== 'convolution') {
      graph.addNode(
        ELEMENTWISE_OPERATORS[layer.type],
        layer.inputs,
        layer.name,
      );
    }
  }
};

/** The NCHW axes that each view of the input reverses. */
const VIEW_AXES = [[], [2, 3], [2], [3]];

/** Returns the name of `inputName` reversed along `axes`. */
const addFlip = (graph, inputName, axes) => {
  if (axes.length === 0) {
    return inputName;
  }
  const [starts, ends, steps] = [-1, Number.MIN_SAFE_INTEGER, -1].map(value =>
    graph.addIntegers(axes.map(() => value)),
  );
  return graph.addNode(
    'Slice',
    [inputName, starts, ends, graph.addIntegers(axes), steps],
    `${inputName}Flip${axes.join('')}`,
  );
};

/**
 * Encodes the inference graph. Its input `pixels` is NCHW RGB from 0 to 255.
 * Its output `probabilities` has the same size, and is the mean over
 * `viewCount` flips of the input.
 *
 * @param weights Parameters and batch normalization statistics by name.
 * @returns {Uint8Array}
 */
export const encodeOnnxModel = (layers, weights, viewCount) => {
  const graph = createOnnxGraph();
  const views = VIEW_AXES.slice(0, viewCount);
  graph.addNode(
    'Sub',
    ['pixels', graph.addConstant([], [PIXEL_MEAN])],
    'centered',
  );
  graph.addNode(
    'Div',
    ['centered', graph.addConstant([], [PIXEL_DEVIATION])],
    'normalized',
  );
  graph.addNode(
    'Concat',
    views.map(axes => addFlip(graph, 'normalized', axes)),
    INPUT_NAME,
    { axis: 0 },
  );
  addNetwork(graph, layers, weights);
  graph.addNode('Softmax', [layers.at(-1).name], 'softmax', { axis: 1 });
  const viewOutputs = views.map((axes, index) =>
    addFlip(
      graph,
      graph.addNode(
        'Gather',
        ['softmax', graph.addIntegers([index])],
        `view${index}`,
      ),
      axes,
    ),
  );
  addUpsampling(
    graph,
    graph.addNode('Mean', viewOutputs, 'mean'),
    'probabilities',
    'linear',
  );
  return graph.encodeModel({
    input: { name: 'pixels', channelCount: 3 },
    output: { name: 'probabilities', channelCount: CLASS_COUNT },
  });
};
