import {
  buildClientSearchText,
  buildSearchText,
} from '../../../../backend/domain/search';
import { createListSearch } from '../../../utils/listSearch';
import { memoizeByObject } from '../../../utils/memoizeByObject';

const getNumberText = memoizeByObject(({ number }) =>
  buildSearchText([number]),
);

const getClientText = memoizeByObject(buildClientSearchText);

const getAddressText = memoizeByObject(({ address }) =>
  buildSearchText([address]),
);

const createTextLookup = (records, getText) => {
  const recordsById = new Map(records.map(record => [record.id, record]));
  return id => (recordsById.has(id) ? getText(recordsById.get(id)) : '');
};

/** Returns an indexed search of each document's number, client and property. */
export const createDocumentSearch = (documents, { clients, properties }) => {
  const findClientText = createTextLookup(clients, getClientText);
  const findAddressText = createTextLookup(properties, getAddressText);
  const search = createListSearch(documents, document =>
    [
      getNumberText(document),
      findClientText(document.clientId),
      findAddressText(document.propertyId),
    ].join(' '),
  );
  search.buildIndex();
  return search;
};

export const sortNewestFirst = documents =>
  [...documents].sort(
    (first, second) =>
      Number(first.createdAt < second.createdAt) -
      Number(first.createdAt > second.createdAt),
  );
