import { CLASS_COUNT } from '../../backend/imagery/segmentation/landCover.js';

/** In class order: turf, bed, hardscape, building, canopy, water, soil, road. */
const CROSS_ENTROPY_WEIGHTS = [1.1, 1.8, 1.1, 1, 1, 1.5, 1, 0.9];
const DICE_WEIGHTS = [0.2, 0.25, 0.15, 0.1, 0.1, 0.03, 0.05, 0.05];

/** In pixels; keeps a class that is absent from a batch from dominating. */
const DICE_SMOOTHING = 200;

/** Returns the sums that both loss terms need. */
const accumulateTotals = (probabilities, targets, coverage) => {
  const intersections = new Float64Array(CLASS_COUNT);
  const sizes = new Float64Array(CLASS_COUNT).fill(DICE_SMOOTHING);
  let crossEntropy = 0;
  let weightSum = 1;
  for (let pixel = 0; pixel < coverage.length; pixel += 1) {
    for (let classId = 0; classId < CLASS_COUNT; classId += 1) {
      const probability = probabilities[pixel * CLASS_COUNT + classId];
      const target = targets[pixel * CLASS_COUNT + classId];
      sizes[classId] += probability * coverage[pixel] + target;
      if (target > 0) {
        const weight = CROSS_ENTROPY_WEIGHTS[classId] * target;
        intersections[classId] += probability * target;
        crossEntropy -= weight * Math.log(probability + 1e-12);
        weightSum += weight;
      }
    }
  }
  return { intersections, sizes, crossEntropy, weightSum };
};

/** Returns the labeled fraction of each pixel. */
const sumTargets = targets => {
  const coverage = new Float32Array(targets.length / CLASS_COUNT);
  for (let index = 0; index < targets.length; index += 1) {
    coverage[Math.floor(index / CLASS_COUNT)] += targets[index];
  }
  return coverage;
};

/**
 * Class-weighted cross-entropy plus a soft Dice term pooled over the batch.
 *
 * @param {Float32Array} probabilities Softmax output, CLASS_COUNT values a pixel.
 * @param {Float32Array} targets Class fractions; all zero for an unlabeled pixel.
 * @returns {{ loss: number, logitGradient: Float32Array }}
 */
export const calculateLoss = (probabilities, targets) => {
  const coverage = sumTargets(targets);
  const { intersections, sizes, crossEntropy, weightSum } = accumulateTotals(
    probabilities,
    targets,
    coverage,
  );
  const diceScores = sizes.map(
    (size, classId) => (2 * intersections[classId] + DICE_SMOOTHING) / size,
  );
  const diceScales = sizes.map((size, classId) => DICE_WEIGHTS[classId] / size);
  const targetScales = Float64Array.from(
    CROSS_ENTROPY_WEIGHTS,
    weight => weight / weightSum,
  );

  // With terms[c] = p[c] * dLoss/dp[c], the softmax Jacobian gives
  // dLoss/dLogit[c] = terms[c] - p[c] * sum(terms).
  const logitGradient = new Float32Array(probabilities.length);
  const terms = new Float64Array(CLASS_COUNT);
  for (let pixel = 0; pixel < coverage.length; pixel += 1) {
    const offset = pixel * CLASS_COUNT;
    let termSum = 0;
    for (let classId = 0; classId < CLASS_COUNT; classId += 1) {
      const target = targets[offset + classId];
      const diceGradient =
        diceScales[classId] *
        (diceScores[classId] * coverage[pixel] - 2 * target);
      terms[classId] =
        probabilities[offset + classId] * diceGradient -
        targetScales[classId] * target;
      termSum += terms[classId];
    }
    for (let classId = 0; classId < CLASS_COUNT; classId += 1) {
      logitGradient[offset + classId] =
        terms[classId] - probabilities[offset + classId] * termSum;
    }
  }

  const diceLoss = diceScores.reduce(
    (sum, score, classId) => sum + DICE_WEIGHTS[classId] * (1 - score),
    0,
  );
  return { loss: crossEntropy / weightSum + diceLoss, logitGradient };
};
