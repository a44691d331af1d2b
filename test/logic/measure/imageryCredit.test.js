import { formatImageryCredit } from '../../../src/components/imagery/imageryCredit';

test.each([
  ['NAIP', '2020', 'Imagery: NAIP · 2020'],
  ['Aerial imagery', null, 'Aerial imagery'],
])('credits %s captured on %s as "%s"', (source, capturedOn, expectedText) => {
  expect(formatImageryCredit({ source, capturedOn })).toBe(expectedText);
});
