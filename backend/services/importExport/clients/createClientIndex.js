import { getSearchTerms, normalizeSearchText } from '../../../domain/search.js';
import { buildCanonicalText } from '../../geodata/addressWords.js';
import { getPhoneKey } from './readClientRow.js';

// Keeps matching linear in a file where thousands of rows share a name.
const MAXIMUM_CANDIDATES_PER_KEY = 20;

export const getAddressKey = address =>
  buildCanonicalText(getSearchTerms(address));

const getContactKeys = ({ email, phone, billingAddress }) => [
  email ?? '',
  getPhoneKey(phone ?? ''),
  getAddressKey(billingAddress ?? ''),
];

const hasConflict = (firstKeys, secondKeys) =>
  firstKeys.some(
    (key, index) => key && secondKeys[index] && key !== secondKeys[index],
  );

const describeIdentity = (client, properties) => {
  const nameKey = normalizeSearchText(client.name) || client.name;
  const contactKeys = getContactKeys(client);
  const addressKeys = properties.map(({ address }) => getAddressKey(address));
  return {
    nameKey,
    contactKeys,
    // The most specific come first.
    detailKeys: [
      ...addressKeys.map(key => [...contactKeys, key].join()),
      contactKeys.join(),
      ...contactKeys,
      ...addressKeys,
    ]
      .filter(Boolean)
      .map(key => `${nameKey}\n${key}`),
  };
};

/**
 * Finds the client that a row describes: one with the same name that shares an
 * email, phone or address with it, or failing that, contradicts none of them.
 * An email alone identifies nobody, since a manager serves several clients.
 */
export const createClientIndex = () => {
  const entriesByKey = new Map();
  const contactKeysByEntry = new Map();
  const getEntries = key => entriesByKey.get(key) ?? [];

  return {
    /** Call again whenever the entry gains details or `properties`. */
    addEntry: (entry, properties) => {
      const { nameKey, contactKeys, detailKeys } = describeIdentity(
        entry.client,
        properties,
      );
      contactKeysByEntry.set(entry, contactKeys);
      for (const key of [nameKey, ...detailKeys]) {
        const entries = getEntries(key);
        if (
          entries.length < MAXIMUM_CANDIDATES_PER_KEY &&
          !entries.includes(entry)
        ) {
          entriesByKey.set(key, entries.concat(entry));
        }
      }
    },

    findEntry: ({ sourceId, client, property }) => {
      const { nameKey, contactKeys, detailKeys } = describeIdentity(
        client,
        property ? [property] : [],
      );
      const isAvailable = entry => !(sourceId && entry.sourceId);
      return (
        detailKeys.flatMap(getEntries).find(isAvailable) ??
        getEntries(nameKey).find(
          entry =>
            isAvailable(entry) &&
            !hasConflict(contactKeys, contactKeysByEntry.get(entry)),
        )
      );
    },
  };
};
