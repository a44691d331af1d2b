import { BATCH_NORM_EPSILON, INPUT_NAME } from '../network/architecture.js';

const ELEMENTWISE_OPERATORS = { relu: 'Relu', add: 'Add' };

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

/** Adds a convolution's constants, with the layer that follows it folded in. */
const addConvolutionConstants = (
  graph,
  convolution,
  transformLayer,
  weights,
) => {
  const shape = convolution.parameterShapes.kernel;
  const [size, , inputCount, outputCount] = shape;
  const { factors, offsets } = getChannelTransform(transformLayer, weights);
  const kernel = foldKernel(
    weights[`${convolution.name}.kernel`],
    shape,
    factors,
  );
  return [
    graph.addConstant([outputCount, inputCount, size, size], kernel),
    graph.addConstant([outputCount], offsets),
  ];
};

/** TensorFlow puts the odd pixel of SAME padding at the bottom and right. */
const getConvolutionAttributes = ({ stride, parameterShapes }) => {
  const padding = parameterShapes.kernel[0] - stride;
  const [before, after] = [Math.floor(padding / 2), Math.ceil(padding / 2)];
  return { strides: [stride, stride], pads: [before, before, after, after] };
};

/**
 * Adds the weights to `graph` once. The returned function adds a pass of the
 * network over a tensor, and returns the name of its logits.
 */
export const createNetworkEncoder = (graph, layers, weights) => {
  const constantsByIndex = layers.map((layer, index) =>
    layer.type === 'convolution'
      ? addConvolutionConstants(graph, layer, layers[index + 1], weights)
      : [],
  );

  const addLayer = (layer, inputs) => {
    if (layer.type === 'convolution') {
      return graph.addNode('Conv', inputs, getConvolutionAttributes(layer));
    }
    if (layer.type === 'upsample') {
      return graph.addNode(
        'Resize',
        [inputs[0], '', graph.addConstant([4], [1, 1, 2, 2])],
        { mode: 'nearest' },
      );
    }
    // The remaining types are folded into a convolution, or act only in training.
    const operator = ELEMENTWISE_OPERATORS[layer.type];
    return operator ? graph.addNode(operator, inputs) : inputs[0];
  };

  return input => {
    const outputs = { [INPUT_NAME]: input };
    layers.forEach((layer, index) => {
      const inputs = layer.inputs.map(name => outputs[name]);
      outputs[layer.name] = addLayer(layer, [
        ...inputs,
        ...constantsByIndex[index],
      ]);
    });
    return outputs[layers.at(-1).name];
  };
};
