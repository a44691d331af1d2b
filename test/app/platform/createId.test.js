import { createId } from '../../../src/platform/createId';

jest.mock('react-native-get-random-values', () => ({}));

test('returns a version 4 UUID', () => {
  expect(createId()).toMatch(
    /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/,
  );
});
