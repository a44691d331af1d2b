import {
  buildClientSearchText,
  getSearchTerms,
  matchesSearchTerms,
  normalizeSearchText,
} from '../../../../backend/domain/search';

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
    searchText: buildClientSearchText(client, properties),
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

export const searchClientDirectory = (directory, query) => {
  const terms = getSearchTerms(query);
  return directory.filter(entry => matchesSearchTerms(entry.searchText, terms));
};
