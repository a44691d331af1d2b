/**
 * Runs libtensorflow kernels through the tfjs-node binding. The tf.* API has
 * neither bfloat16 nor fused batch normalization, and training is several
 * times slower without them.
 *
 * @typedef {{ id: number, shape: number[], dtype: number }} Tensor
 */
import tf from '@tensorflow/tfjs-node';

const { binding } = tf.backend();

/** Values of TensorFlow's DataType enum. */
export const DATA_TYPES = { float32: 1, int32: 3, bfloat16: 14 };

const FLOAT_ATTRIBUTES = new Set(['epsilon']);

const scopes = [new Set()];

const trackTensor = tensor => {
  scopes.at(-1).add(tensor);
  return tensor;
};

/** TensorFlow capitalizes the attributes that hold a data type: T, U, DstT. */
const getAttributeType = (name, value) => {
  if (/^[A-Z]/.test(name)) {
    return binding.TF_ATTR_TYPE;
  }
  if (typeof value === 'string') {
    return binding.TF_ATTR_STRING;
  }
  if (typeof value === 'boolean') {
    return binding.TF_ATTR_BOOL;
  }
  return FLOAT_ATTRIBUTES.has(name)
    ? binding.TF_ATTR_FLOAT
    : binding.TF_ATTR_INT;
};

/** @returns {Tensor[]} */
export const runKernel = (kernelName, inputs, attributes, outputCount) =>
  binding
    .executeOp(
      kernelName,
      Object.entries(attributes).map(([name, value]) => ({
        name,
        value,
        type: getAttributeType(name, value),
      })),
      inputs.map(input => input.id),
      outputCount,
    )
    .map(trackTensor);

/** Runs a single-output kernel. `T` defaults to the first input's data type. */
export const runOperation = (kernelName, inputs, attributes = {}) =>
  runKernel(kernelName, inputs, { T: inputs[0].dtype, ...attributes }, 1)[0];

/** @param {Float32Array | Int32Array} values */
export const createTensor = (shape, values) => {
  const dtype =
    values instanceof Int32Array ? DATA_TYPES.int32 : DATA_TYPES.float32;
  return trackTensor({
    id: binding.createTensor(shape, dtype, values),
    shape,
    dtype,
  });
};

export const createIntegerVector = values =>
  createTensor([values.length], Int32Array.from(values));

export const castTensor = (tensor, dtype) =>
  tensor.dtype === dtype
    ? tensor
    : runKernel('Cast', [tensor], { SrcT: tensor.dtype, DstT: dtype }, 1)[0];

export const createScalar = (value, dtype = DATA_TYPES.float32) =>
  castTensor(createTensor([], Float32Array.of(value)), dtype);

export const reshapeTensor = (tensor, shape) =>
  runOperation('Reshape', [tensor, createIntegerVector(shape)]);

export const addTensors = (left, right) => runOperation('AddV2', [left, right]);

export const scaleTensor = (tensor, factor) =>
  runOperation('Mul', [tensor, createScalar(factor, tensor.dtype)]);

/** Returns `from + (to - from) * fraction`. */
export const interpolateTensors = (from, to, fraction) =>
  addTensors(scaleTensor(from, 1 - fraction), scaleTensor(to, fraction));

/** @returns {Float32Array} */
export const readTensor = tensor =>
  binding.tensorDataSync(castTensor(tensor, DATA_TYPES.float32).id);

/** Stores `tensor` beyond the current scope and frees the one it replaces. */
export const storeTensor = (tensorsByName, name, tensor) => {
  scopes.at(-1).delete(tensor);
  if (tensorsByName[name]) {
    binding.deleteTensor(tensorsByName[name].id);
  }
  tensorsByName[name] = tensor;
};

/** Calls `callback`, then frees every tensor it created and did not store. */
export const runInScope = callback => {
  scopes.push(new Set());
  try {
    return callback();
  } finally {
    scopes.pop().forEach(tensor => binding.deleteTensor(tensor.id));
  }
};
