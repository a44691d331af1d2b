import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { InferenceSession, Tensor } from 'onnxruntime-node';

const MODEL_PATH = fileURLToPath(new URL('./landCover.onnx', import.meta.url));

/** Half of the cores stay free for ordinary requests. */
const THREAD_COUNT = Math.min(4, Math.ceil(availableParallelism() / 2));

/**
 * @callback RunModel
 * @param {{ planes: Float32Array, width: number, height: number }} input Red,
 *   green and blue planes from 0 to 255; sizes are multiples of MODEL_STRIDE.
 * @returns {Promise<Float32Array>} One plane of probabilities for each class.
 */

/**
 * @param {string | Uint8Array} [model] The path or the bytes of an ONNX file.
 * @returns {Promise<RunModel>}
 */
export const loadModel = async (model = MODEL_PATH) => {
  const session = await InferenceSession.create(model, {
    intraOpNumThreads: THREAD_COUNT,
    // A memory pattern is cached for every input size, and lots vary in size.
    enableMemPattern: false,
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });
  return async ({ planes, width, height }) => {
    const { probabilities } = await session.run({
      pixels: new Tensor(planes, [1, 3, height, width]),
    });
    return probabilities.data;
  };
};
