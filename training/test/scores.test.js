import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  BED,
  BUILDING,
  CANOPY,
  HARDSCAPE,
  TURF,
  UNKNOWN,
} from '../../backend/imagery/segmentation/landCover.js';
import { calculateIou, listTurfAreaErrors } from '../evaluation/scores.js';

test('IoU pools pixels across tiles', () => {
  const { byClass } = calculateIou([
    { expected: [TURF, TURF, TURF], predicted: [TURF, TURF, TURF] },
    { expected: [TURF], predicted: [BED] },
  ]);

  assert.equal(byClass[TURF], 0.75);
});

test('IoU ignores unlabeled pixels', () => {
  assert.equal(
    calculateIou([{ expected: [TURF, UNKNOWN], predicted: [TURF, TURF] }])
      .byClass[TURF],
    1,
  );
});

test('mean IoU leaves out beds', () => {
  const { mean } = calculateIou([
    {
      expected: [TURF, HARDSCAPE, BUILDING, CANOPY, BED],
      predicted: [TURF, HARDSCAPE, BUILDING, CANOPY, TURF],
    },
  ]);

  assert.equal(mean, 0.875);
});

test('turf area error leaves out a tile with less than 10% turf', () => {
  const errors = listTurfAreaErrors([
    { expected: [TURF, TURF, BED], predicted: [TURF, BED, BED] },
    {
      expected: [TURF, ...new Array(10).fill(BED)],
      predicted: new Array(11).fill(TURF),
    },
  ]);

  assert.deepEqual(errors, [0.5]);
});
