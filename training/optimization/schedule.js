const WARMUP_STEP_COUNT = 100;

/**
 * Warmup, a constant phase, then linear decay from `decayStart` to zero at
 * `stepCount`. A run that has not reached `decayStart` can resume with any
 * later `decayStart` and `stepCount`.
 */
export const getLearningRate = (
  step,
  { peakLearningRate, decayStart, stepCount },
) =>
  peakLearningRate *
  Math.min(
    1,
    (step + 1) / WARMUP_STEP_COUNT,
    (stepCount - step) / (stepCount - decayStart),
  );
