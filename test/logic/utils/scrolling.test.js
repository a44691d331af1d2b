import { calculateRevealOffset } from '../../../src/utils/scrolling';

const viewport = { offset: 200, height: 400 };

test.each([
  ['leaves a visible view in position', { top: 300, height: 50 }, 200],
  ['scrolls up to a view above the viewport', { top: 100, height: 50 }, 84],
  ['scrolls down to a view below the viewport', { top: 700, height: 50 }, 366],
  [
    'aligns a view taller than the viewport by its top',
    { top: 700, height: 500 },
    684,
  ],
  ['stops at the start of the content', { top: 4, height: 50 }, 0],
])('%s', (_name, frame, expectedOffset) => {
  expect(calculateRevealOffset({ ...frame, viewport, margin: 16 })).toBe(
    expectedOffset,
  );
});
