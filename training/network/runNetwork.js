import { INPUT_NAME } from './architecture.js';
import { LAYER_OPERATIONS } from './layerOperations.js';
import { addTensors } from './tensorflow.js';

const selectParameters = (layer, weights) =>
  Object.fromEntries(
    Object.keys(layer.parameterShapes).map(role => [
      role,
      weights[`${layer.name}.${role}`],
    ]),
  );

/**
 * Runs `layers` on `images` with batch statistics.
 *
 * @returns {{ logits: import('./tensorflow.js').Tensor, results: Map<string, object> }}
 *   `results` holds each layer's result by layer name.
 */
export const runForwardPass = ({
  layers,
  weights,
  images,
  dropRate,
  random,
}) => {
  const results = new Map([[INPUT_NAME, { output: images }]]);
  for (const layer of layers) {
    const result = LAYER_OPERATIONS[layer.type]({
      layer,
      inputs: layer.inputs.map(name => results.get(name).output),
      parameters: selectParameters(layer, weights),
      dropRate,
      random,
    });
    results.set(layer.name, result);
  }
  return { logits: results.get(layers.at(-1).name).output, results };
};

/** Returns the loss gradient of every parameter, by parameter name. */
export const runBackwardPass = ({ layers, results, logitGradient }) => {
  const outputGradients = new Map([[layers.at(-1).name, logitGradient]]);
  const parameterGradients = {};
  for (const layer of layers.toReversed()) {
    const { inputs, parameters = {} } = results
      .get(layer.name)
      .backpropagate(outputGradients.get(layer.name));
    inputs.forEach((gradient, index) => {
      const name = layer.inputs[index];
      const sum = outputGradients.get(name);
      outputGradients.set(name, sum ? addTensors(sum, gradient) : gradient);
    });
    for (const [role, gradient] of Object.entries(parameters)) {
      parameterGradients[`${layer.name}.${role}`] = gradient;
    }
  }
  return parameterGradients;
};
