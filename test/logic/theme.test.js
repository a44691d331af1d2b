import { calculateContrast } from '../../backend/domain/brandColors';
import { colors, tones } from '../../src/constants/theme';

test.each(Object.entries(tones))(
  'the %s tone has AA contrast',
  (_name, tone) => {
    expect(
      calculateContrast(tone.text, tone.background),
    ).toBeGreaterThanOrEqual(4.5);
  },
);

test.each([
  ['textSecondary', 'page'],
  ['textSecondary', 'disabled'],
  ['textMuted', 'card'],
  ['primary', 'page'],
  ['error', 'card'],
  ['onPrimaryMuted', 'primary'],
])('%s text has AA contrast on %s', (text, background) => {
  expect(
    calculateContrast(colors[text], colors[background]),
  ).toBeGreaterThanOrEqual(4.5);
});
