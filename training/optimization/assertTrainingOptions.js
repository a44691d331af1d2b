import { MODEL_STRIDE } from '../../backend/imagery/segmentation/landCover.js';

export const assertTrainingOptions = ({
  precision,
  cropSize,
  decayStart,
  stepCount,
}) => {
  if (!['bfloat16', 'float32'].includes(precision)) {
    throw new RangeError(
      `--precision must be bfloat16 or float32, received ${precision}`,
    );
  }
  if (cropSize % MODEL_STRIDE !== 0) {
    throw new RangeError(
      `--crop-size must be a multiple of ${MODEL_STRIDE}, received ${cropSize}`,
    );
  }
  // getLearningRate would be negative.
  if (decayStart > stepCount) {
    throw new RangeError(
      `--decay-start must be at most --step-count (${stepCount}), received ${decayStart}`,
    );
  }
};
