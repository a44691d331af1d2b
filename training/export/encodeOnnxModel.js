import {
  CLASS_COUNT,
  MODEL_STRIDE,
} from '../../backend/imagery/segmentation/landCover.js';
import { PIXEL_DEVIATION, PIXEL_MEAN } from '../network/architecture.js';
import { createNetworkEncoder } from './createNetworkEncoder.js';
import { createOnnxGraph } from './createOnnxGraph.js';

/** Each view reverses some NCHW axes, may swap rows with columns, and is scaled. */
const VIEWS = [
  { flipAxes: [], isTransposed: false, scale: 1 },
  { flipAxes: [2, 3], isTransposed: true, scale: 1 },
  { flipAxes: [2], isTransposed: false, scale: 0.8 },
  { flipAxes: [3], isTransposed: true, scale: 1.2 },
];

const addFlip = (graph, input, { flipAxes }) => {
  if (flipAxes.length === 0) {
    return input;
  }
  const [starts, ends, steps] = [-1, Number.MIN_SAFE_INTEGER, -1].map(value =>
    graph.addIntegers(flipAxes.map(() => value)),
  );
  return graph.addNode('Slice', [
    input,
    starts,
    ends,
    graph.addIntegers(flipAxes),
    steps,
  ]);
};

const addTransposition = (graph, input, { isTransposed }) =>
  isTransposed
    ? graph.addNode('Transpose', [input], { perm: [0, 1, 3, 2] })
    : input;

/** Resizes `input` to `scale` times the size of `pixels`, rounded to MODEL_STRIDE. */
const addResize = (graph, input, { channelCount, scale }) => {
  const size = graph.addNode('Gather', [
    graph.addNode('Shape', ['pixels']),
    graph.addIntegers([2, 3]),
  ]);
  const strideCounts = graph.addNode('Mul', [
    graph.addCast(size, 'FLOAT'),
    graph.addConstant([], [scale / MODEL_STRIDE]),
  ]);
  const scaledSize = graph.addNode('Mul', [
    graph.addCast(graph.addNode('Round', [strideCounts]), 'INT64'),
    graph.addIntegers([MODEL_STRIDE]),
  ]);
  const shape = graph.addNode(
    'Concat',
    [graph.addIntegers([1, channelCount]), scaledSize],
    { axis: 0 },
  );
  return graph.addNode('Resize', [input, '', '', shape], { mode: 'linear' });
};

/**
 * Encodes the inference graph. Its input `pixels` is NCHW RGB from 0 to 255.
 * Its output `probabilities` has the same size, and is the mean over the first
 * `viewCount` of VIEWS.
 *
 * @param weights Parameters and batch normalization statistics by name.
 * @returns {Uint8Array}
 */
export const encodeOnnxModel = (layers, weights, viewCount) => {
  const graph = createOnnxGraph();
  const addNetwork = createNetworkEncoder(graph, layers, weights);
  const centered = graph.addNode('Sub', [
    'pixels',
    graph.addConstant([], [PIXEL_MEAN]),
  ]);
  const normalized = graph.addNode('Div', [
    centered,
    graph.addConstant([], [PIXEL_DEVIATION]),
  ]);
  const viewOutputs = VIEWS.slice(0, viewCount).map(view => {
    const scaled = addResize(graph, normalized, {
      channelCount: 3,
      scale: view.scale,
    });
    const logits = addNetwork(
      addTransposition(graph, addFlip(graph, scaled, view), view),
    );
    const probabilities = graph.addNode('Softmax', [logits], { axis: 1 });
    const restored = addFlip(
      graph,
      addTransposition(graph, probabilities, view),
      view,
    );
    return addResize(graph, restored, { channelCount: CLASS_COUNT, scale: 1 });
  });
  return graph.encodeModel(graph.addNode('Mean', viewOutputs), {
    input: { name: 'pixels', channelCount: 3 },
    output: { name: 'probabilities', channelCount: CLASS_COUNT },
  });
};
