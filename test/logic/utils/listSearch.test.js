import fc from 'fast-check';
import { createListSearch } from '../../../src/utils/listSearch';

const createTextSearch = texts => createListSearch(texts, text => text);

test('deleting a letter brings its matches back', () => {
  const search = createTextSearch(['oak ridge', 'oasis pools']);
  search.findItems('oak');

  expect(search.findItems('oa')).toEqual(['oak ridge', 'oasis pools']);
});

test('a letter that removes no match keeps the identity of the result', () => {
  const search = createTextSearch(['oak ridge', 'elm court']);
  const matches = search.findItems('oa');

  expect(search.findItems('oak')).toBe(matches);
});

test('earlier queries do not affect a result', () => {
  const textsArbitrary = fc.array(
    fc.string({ unit: fc.constantFrom('a', 'b', ' '), maxLength: 5 }),
  );

  fc.assert(
    fc.property(textsArbitrary, textsArbitrary, (texts, queries) => {
      const search = createTextSearch(texts);

      expect(queries.map(search.findItems)).toEqual(
        queries.map(query => createTextSearch(texts).findItems(query)),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
