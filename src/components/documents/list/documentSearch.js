import {
  buildClientSearchText,
  buildSearchText,
  getSearchTerms,
} from '../../../../backend/domain/search';

// Records are immutable, and normalizing their text is most of a search's cost.
const searchTextByRecord = new WeakMap();

const getSearchText = (record, buildText) => {
  if (!searchTextByRecord.has(record)) {
    searchTextByRecord.set(record, buildText(record));
  }
  return searchTextByRecord.get(record);
};

const findMatchingIds = (records, term, buildText) =>
  records
    .filter(record => getSearchText(record, buildText).includes(term))
    .map(record => record.id);

/** Returns the documents whose number, client or property holds each word of `query`. */
export const searchDocuments = (documents, query, { clients, properties }) =>
  getSearchTerms(query).reduce((matches, term) => {
    const ids = new Set([
      ...findMatchingIds(matches, term, ({ number }) =>
        buildSearchText([number]),
      ),
      ...findMatchingIds(clients, term, buildClientSearchText),
      ...findMatchingIds(properties, term, ({ address }) =>
        buildSearchText([address]),
      ),
    ]);
    return matches.filter(
      ({ id, clientId, propertyId }) =>
        ids.has(id) || ids.has(clientId) || ids.has(propertyId),
    );
  }, documents);

export const sortNewestFirst = documents =>
  [...documents].sort(
    (first, second) =>
      Number(first.createdAt < second.createdAt) -
      Number(first.createdAt > second.createdAt),
  );
