import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertTrainingOptions } from '../optimization/assertTrainingOptions.js';

const OPTIONS = {
  precision: 'float32',
  cropSize: 144,
  decayStart: 3000,
  stepCount: 6000,
};

test('refuses a run that ends before its decay starts', () => {
  assert.throws(() => assertTrainingOptions({ ...OPTIONS, stepCount: 1000 }), {
    message: '--decay-start must be at most --step-count (1000), received 3000',
  });
});

test('refuses a crop size that the network cannot downsample', () => {
  assert.throws(() => assertTrainingOptions({ ...OPTIONS, cropSize: 100 }), {
    message: '--crop-size must be a multiple of 16, received 100',
  });
});
