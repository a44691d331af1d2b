import {
  buildClientSearchText,
  buildSearchText,
  getSearchTerms,
  matchesSearchTerms,
} from '../../../../backend/domain/search';

// Records are immutable, and normalizing their text is most of a search's cost.
const searchTextByRecord = new WeakMap();

const getSearchText = (record, buildText) => {
  if (!searchTextByRecord.has(record)) {
    searchTextByRecord.set(record, buildText(record));
  }
  return searchTextByRecord.get(record);
};

const buildNumberText = ({ number }) => buildSearchText([number]);

const buildAddressText = ({ address }) => buildSearchText([address]);

const createTextLookup = (records, buildText) => {
  const recordsById = new Map(records.map(record => [record.id, record]));
  return id =>
    recordsById.has(id) ? getSearchText(recordsById.get(id), buildText) : '';
};

/** Returns the text of each document's number, client and property, in order. */
export const buildSearchTexts = (documents, { clients, properties }) => {
  const getClientText = createTextLookup(clients, buildClientSearchText);
  const getPropertyText = createTextLookup(properties, buildAddressText);
  return documents.map(document =>
    [
      getSearchText(document, buildNumberText),
      getClientText(document.clientId),
      getPropertyText(document.propertyId),
    ].join(' '),
  );
};

/** Returns the documents whose entry in `searchTexts` holds each word of `query`. */
export const searchDocuments = (documents, searchTexts, query) => {
  const terms = getSearchTerms(query);
  return documents.filter((document, index) =>
    matchesSearchTerms(searchTexts[index], terms),
  );
};

export const sortNewestFirst = documents =>
  [...documents].sort(
    (first, second) =>
      Number(first.createdAt < second.createdAt) -
      Number(first.createdAt > second.createdAt),
  );
