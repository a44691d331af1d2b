import {
  buildClientSearchText,
  normalizeSearchText,
} from '../../../../backend/domain/search';
import { createListSearch } from '../../../utils/listSearch';
import { memoizeByObject } from '../../../utils/memoizeByObject';

// Records are immutable, so an entry stays valid until its client or one of
// its properties is replaced. Normalizing text dominates the cost of a build.
const entryByClient = new WeakMap();

const hasSameItems = (first, second) =>
  first.length === second.length &&
  first.every((item, index) => item === second[index]);

const getEntry = (client, properties = []) => {
  const cachedEntry = entryByClient.get(client);
  if (cachedEntry && hasSameItems(cachedEntry.properties, properties)) {
    return cachedEntry;
  }
  const entry = {
    id: client.id,
    client,
    properties,
    sortKey: normalizeSearchText(client.name),
  };
  entryByClient.set(client, entry);
  return entry;
};

const groupByClientId = properties => {
  const groups = new Map();
  for (const property of properties) {
    const group = groups.get(property.clientId) ?? [];
    group.push(property);
    groups.set(property.clientId, group);
  }
  return groups;
};

const compareEntries = (first, second) =>
  Number(first.sortKey > second.sortKey) -
  Number(first.sortKey < second.sortKey);

/** Returns `{ id, client, properties }` for each client that is not deleted, by name. */
export const buildClientDirectory = (clients, properties) => {
  const propertiesByClientId = groupByClientId(properties);
  return clients
    .filter(client => !client.deletedAt)
    .map(client => getEntry(client, propertiesByClientId.get(client.id)))
    .sort(compareEntries);
};

const getSearchText = memoizeByObject(({ client, properties }) =>
  buildClientSearchText(client, properties),
);

export const createClientSearch = directory =>
  createListSearch(directory, getSearchText);
