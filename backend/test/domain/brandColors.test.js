import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  calculateContrast,
  getTextColorOnBrand,
} from '../../domain/brandColors.js';

test('black on white has a contrast of 21', () => {
  expect(calculateContrast('#000000', '#FFFFFF')).toBe(21);
});

test('text has AA contrast on every brand color', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^#[0-9A-F]{6}$/), color => {
      expect(
        calculateContrast(color, getTextColorOnBrand(color)),
      ).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 1, numRuns: 1_000 },
  );
});
