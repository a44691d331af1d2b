import { expect, test } from 'vitest';
import { parseNumberInput } from '../../domain/numberInput.js';

test.each([
  ['1,250.50', 1250.5],
  ['$1250.5', 1250.5],
  ['2,5', 2.5],
  ['48,50', 48.5],
  ['  12 ', 12],
  ['.5', 0.5],
  ['0,035', 0.035],
  ['1.250,50', 1250.5],
  ['1 250,50 €', 1250.5],
  ['1,250,000', 1_250_000],
  ['8.25%', 8.25],
  ['-$5', -5],
])('reads "%s" as %d in either locale', (text, expected) => {
  expect(
    ['.', ','].map(separator => parseNumberInput(text, separator)),
  ).toEqual([expected, expected]);
});

test.each([
  ['.', 1250],
  [',', 1.25],
])(
  'reads "1,250" with the decimal separator "%s" as %d',
  (separator, expected) => {
    expect(parseNumberInput('1,250', separator)).toBe(expected);
  },
);

test.each(['4,8,5', '1.2.3', '12 5', '1e3', 'ten', '$', '.', '-'])(
  'rejects "%s"',
  text => {
    expect(parseNumberInput(text, '.')).toBeNaN();
  },
);

test('reads blank text as null', () => {
  expect(parseNumberInput('  ')).toBeNull();
});
