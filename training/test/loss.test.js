import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CLASS_COUNT } from '../../backend/imagery/segmentation/landCover.js';
import { createRandom } from '../data/random.js';
import { calculateLoss } from '../optimization/loss.js';

const STEP = 1e-4;

/** A turf pixel, one that is half bed and half hardscape, and an unlabeled one. */
const TARGETS = Float32Array.from(
  [
    [1, 0, 0, 0, 0, 0, 0, 0],
    [0, 0.5, 0.5, 0, 0, 0, 0, 0],
    [0, 0, 0, 0, 0, 0, 0, 0],
  ].flat(),
);
const LOGITS = Array.from(TARGETS, createRandom('loss'));

const calculateLogitLoss = logits => {
  const exponentials = logits.map(Math.exp);
  const probabilities = exponentials.map((value, index) => {
    const start = index - (index % CLASS_COUNT);
    return (
      value /
      exponentials
        .slice(start, start + CLASS_COUNT)
        .reduce((sum, term) => sum + term)
    );
  });
  return calculateLoss(probabilities, TARGETS);
};

test('the gradient matches finite differences of the loss', () => {
  const { logitGradient } = calculateLogitLoss(LOGITS);

  LOGITS.forEach((logit, index) => {
    const [higher, lower] = [STEP, -STEP].map(
      step => calculateLogitLoss(LOGITS.with(index, logit + step)).loss,
    );
    const expected = (higher - lower) / (2 * STEP);
    assert.ok(
      Math.abs(logitGradient[index] - expected) < 1e-6,
      `Logit ${index}: ${logitGradient[index]}, expected ${expected}`,
    );
  });
});

test('an unlabeled pixel has no gradient', () => {
  const { logitGradient } = calculateLogitLoss(LOGITS);

  assert.deepEqual(
    [...logitGradient.slice(-CLASS_COUNT)].map(Math.abs),
    [0, 0, 0, 0, 0, 0, 0, 0],
  );
});
