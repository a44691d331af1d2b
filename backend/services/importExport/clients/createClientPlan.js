import { randomUUID } from 'node:crypto';
import { readClientPages } from '../../../models/importExport.js';
import { createClientIndex, getAddressKey } from './createClientIndex.js';
import { readClientRow } from './readClientRow.js';

/**
 * @typedef {object} ClientEntry
 * @property {object} client With the details that the file adds.
 * @property {object} addedDetails
 * @property {object[]} addedProperties
 * @property {Set<string>} addressKeys Of its stored and added properties.
 * @property {'created' | 'updated' | 'unchanged'} outcome
 * @property {string} [sourceId]
 */

export const DETAIL_FIELDS = ['email', 'phone', 'billingAddress', 'notes'];

const createEntry = (client, properties, outcome) => ({
  client,
  addedDetails: {},
  addedProperties: [],
  addressKeys: new Set(properties.map(({ address }) => getAddressKey(address))),
  outcome,
});

/** Fills blanks and adds the property. An import never overwrites a value. */
const mergeRow = (entry, { client, property }) => {
  const blankFields = DETAIL_FIELDS.filter(
    field => client[field] && !entry.client[field],
  );
  for (const field of blankFields) {
    entry.client[field] = client[field];
    entry.addedDetails[field] = client[field];
  }
  const addressKey = property && getAddressKey(property.address);
  const isNewProperty = property && !entry.addressKeys.has(addressKey);
  if (isNewProperty) {
    entry.addressKeys.add(addressKey);
    entry.addedProperties.push(property);
  }
  if (
    entry.outcome === 'unchanged' &&
    (isNewProperty || blankFields.length > 0)
  ) {
    entry.outcome = 'updated';
  }
};

/** @returns {Promise<import('../importCsv.js').ImportPlan>} */
export const createClientPlan = async scope => {
  const index = createClientIndex();
  const entriesBySourceId = new Map();
  const importedEntries = new Set();

  for await (const page of readClientPages(scope)) {
    for (const { client, properties } of page) {
      const entry = createEntry(client, properties, 'unchanged');
      index.addEntry(entry, properties);
      entriesBySourceId.set(client.id, entry);
    }
  }

  return {
    addRow: values => {
      const row = readClientRow(values);
      const entry =
        entriesBySourceId.get(row.sourceId) ??
        index.findEntry(row) ??
        createEntry({ ...row.client, id: randomUUID() }, [], 'created');
      mergeRow(entry, row);
      index.addEntry(entry, row.property ? [row.property] : []);
      importedEntries.add(entry);
      if (row.sourceId) {
        entry.sourceId = row.sourceId;
        entriesBySourceId.set(row.sourceId, entry);
      }
    },
    getEntries: () => [...importedEntries],
  };
};
