import {
  getSearchTerms,
  matchesSearchTerms,
} from '../../backend/domain/search';

/**
 * Searches a list that does not change. `buildIndex` normalizes the items' text,
 * which is slow; call it when the search field opens, before the first keystroke.
 *
 * @template Item
 * @param {Item[]} items
 * @param {(item: Item) => string} getSearchText
 */
export const createListSearch = (items, getSearchText) => {
  let index = null;
  let lastResult = null;

  const buildIndex = () => {
    index ??= items.map(item => ({ item, searchText: getSearchText(item) }));
    return index;
  };

  /** Returns the previous array if one more letter leaves the same matches. */
  const findItems = query => {
    const terms = getSearchTerms(query);
    if (terms.length === 0) {
      return items;
    }
    // A query that contains the previous one can only match fewer items.
    const isNarrower =
      lastResult !== null &&
      matchesSearchTerms(terms.join(' '), lastResult.terms);
    const candidates = isNarrower ? lastResult.matches : buildIndex();
    const matches = candidates.filter(({ searchText }) =>
      matchesSearchTerms(searchText, terms),
    );
    if (!isNarrower || matches.length < candidates.length) {
      lastResult = { terms, matches, items: matches.map(({ item }) => item) };
    }
    return lastResult.items;
  };

  return { buildIndex, findItems };
};
