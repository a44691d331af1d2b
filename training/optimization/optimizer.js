/**
 * Muon (orthogonalized Nesterov momentum) for the hidden convolution kernels,
 * and Adam for every other parameter.
 */
import { CLASS_COUNT } from '../../backend/imagery/segmentation/landCover.js';
import {
  addTensors,
  castTensor,
  createScalar,
  createTensor,
  DATA_TYPES,
  interpolateTensors,
  readTensor,
  reshapeTensor,
  runInScope,
  runOperation,
  scaleTensor,
  storeTensor,
} from '../network/tensorflow.js';

const MUON_MOMENTUM = 0.93;

/** Root mean square of a Muon update; it lets both rules share one learning rate. */
const MUON_UPDATE_RMS = 0.2;
const NEWTON_SCHULZ_COEFFICIENTS = [3.4445, -4.775, 2.0315];
const NEWTON_SCHULZ_ITERATION_COUNT = 5;
const ADAM_BETAS = [0.9, 0.99];
const EPSILON = 1e-8;

/** Moves the singular values of `matrix` (rows >= columns) close to 1. */
const orthogonalizeMatrix = (matrix, dtype) => {
  const norm = Math.sqrt(2 * readTensor(runOperation('L2Loss', [matrix]))[0]);
  const [linear, cubic, quintic] = NEWTON_SCHULZ_COEFFICIENTS.map(value =>
    createScalar(value, dtype),
  );
  let estimate = castTensor(scaleTensor(matrix, 1 / (norm + EPSILON)), dtype);
  for (let index = 0; index < NEWTON_SCHULZ_ITERATION_COUNT; index += 1) {
    const gram = runOperation('MatMul', [estimate, estimate], {
      transpose_a: true,
    });
    const polynomial = addTensors(
      runOperation('Mul', [gram, cubic]),
      runOperation('Mul', [runOperation('MatMul', [gram, gram]), quintic]),
    );
    estimate = addTensors(
      runOperation('Mul', [estimate, linear]),
      runOperation('MatMul', [estimate, polynomial]),
    );
  }
  return castTensor(estimate, DATA_TYPES.float32);
};

const applyMuon = (
  { name, shape },
  gradient,
  state,
  { learningRate, weightDecay, dtype },
) => {
  const momentum = addTensors(
    scaleTensor(state.firstMoments[name], MUON_MOMENTUM),
    gradient,
  );
  const lookahead = addTensors(scaleTensor(momentum, MUON_MOMENTUM), gradient);
  const direction = orthogonalizeMatrix(
    reshapeTensor(lookahead, [-1, shape.at(-1)]),
    dtype,
  );
  const stepSize =
    learningRate * MUON_UPDATE_RMS * Math.sqrt(direction.shape[0]);
  const weight = addTensors(
    scaleTensor(state.weights[name], 1 - learningRate * weightDecay),
    scaleTensor(reshapeTensor(direction, shape), -stepSize),
  );
  storeTensor(state.firstMoments, name, momentum);
  storeTensor(state.weights, name, weight);
};

const applyAdam = ({ name }, gradient, state, { learningRate }) => {
  const [firstBeta, secondBeta] = ADAM_BETAS;
  const firstMoment = interpolateTensors(
    gradient,
    state.firstMoments[name],
    firstBeta,
  );
  const secondMoment = interpolateTensors(
    runOperation('Square', [gradient]),
    state.secondMoments[name],
    secondBeta,
  );
  const { stepCount } = state;
  const biasCorrection =
    Math.sqrt(1 - secondBeta ** stepCount) / (1 - firstBeta ** stepCount);
  const direction = runOperation('RealDiv', [
    firstMoment,
    addTensors(runOperation('Sqrt', [secondMoment]), createScalar(EPSILON)),
  ]);
  const weight = addTensors(
    state.weights[name],
    scaleTensor(direction, -learningRate * biasCorrection),
  );
  storeTensor(state.firstMoments, name, firstMoment);
  storeTensor(state.secondMoments, name, secondMoment);
  storeTensor(state.weights, name, weight);
};

const isHiddenKernel = ({ role, shape }) =>
  role === 'kernel' && shape.at(-1) !== CLASS_COUNT;

/** Returns zeroed moments, as tensors by parameter name, and no weights yet. */
export const createOptimizerState = parameters => {
  const state = {
    stepCount: 0,
    weights: {},
    firstMoments: {},
    secondMoments: {},
  };
  for (const { name, shape, length } of parameters) {
    for (const moments of [state.firstMoments, state.secondMoments]) {
      storeTensor(moments, name, createTensor(shape, new Float32Array(length)));
    }
  }
  return state;
};

/**
 * Updates `state.weights` and the moments in place.
 *
 * @param {{ learningRate: number, weightDecay: number, dtype: number }} options
 */
export const applyGradients = (parameters, gradients, state, options) => {
  state.stepCount += 1;
  for (const parameter of parameters) {
    const applyRule = isHiddenKernel(parameter) ? applyMuon : applyAdam;
    runInScope(() =>
      applyRule(parameter, gradients[parameter.name], state, options),
    );
  }
};
