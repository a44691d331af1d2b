// A search that matches one row in this many is answered without an index.
const SCANNED_ROWS_PER_RESULT = 50;

const isTooShortForTrigrams = term => [...term].length < 3;

// Search terms hold no punctuation, and so no LIKE wildcard.
const filterByTerms = (query, terms) =>
  terms.forEach(term => query.where('searchText', 'like', `%${term}%`));

const selectIndexedMatches = (candidates, terms) => {
  const query = candidates.clone().modify(filterByTerms, terms);
  return terms.every(isTooShortForTrigrams)
    ? query.whereRaw('list_short_substrings(search_text) @> ?', [terms])
    : query;
};

/**
 * Returns the first `rowCount` rows whose search text holds every term.
 *
 * PostgreSQL cannot estimate how often a substring occurs, and given one query
 * it reads a whole table in order for a rare term. So common terms are looked
 * up in the first rows, and all others in the search indexes.
 *
 * @param {import('knex').Knex.QueryBuilder} candidates Selects the columns of `order`.
 * @param {{ terms: string[], order: object[], rowCount: number }} search
 *   `order` is an argument of knex's `orderBy`.
 */
export const findMatchingRows = async (
  database,
  candidates,
  { terms, order, rowCount },
) => {
  const firstRows = candidates
    .clone()
    .select('searchText')
    .orderBy(order)
    .limit(rowCount * SCANNED_ROWS_PER_RESULT);
  const firstMatches = await database(firstRows.as('firstRows'))
    .modify(filterByTerms, terms)
    .orderBy(order)
    .limit(rowCount);
  if (firstMatches.length === rowCount) {
    return firstMatches;
  }
  return database
    .withMaterialized('matches', selectIndexedMatches(candidates, terms))
    .from('matches')
    .orderBy(order)
    .limit(rowCount);
};
