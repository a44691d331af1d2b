import { randomUUID } from 'node:crypto';
import { readClientPages } from '../../../models/importExport.js';
import { createCellError } from '../rowErrors.js';
import { createPropertyPlan } from './createPropertyPlan.js';
import {
  findMatchingEntry,
  getAddressKey,
  getContactKeys,
  getNameKey,
} from './matchClient.js';
import { readClientRow } from './readClientRow.js';

/**
 * @typedef {object} ClientEntry
 * @property {object} client With the details that the file adds.
 * @property {object} addedDetails
 * @property {object[]} [addedProperties] Set once every row is added.
 * @property {string[]} contactKeys
 * @property {ReturnType<typeof createPropertyPlan>} propertyPlan
 * @property {'created' | 'updated' | 'unchanged'} outcome
 * @property {string} [sourceId]
 */

export const DETAIL_FIELDS = ['email', 'phone', 'billingAddress', 'notes'];

// Each row is compared with every client of its name.
const MAXIMUM_CLIENTS_PER_NAME = 200;

/** Fills blanks and adds the property. An import never overwrites a value. */
const mergeRow = (entry, { client, property, addressKey }) => {
  const blankFields = DETAIL_FIELDS.filter(
    field => client[field] && !entry.client[field],
  );
  for (const field of blankFields) {
    entry.client[field] = client[field];
    entry.addedDetails[field] = client[field];
    entry.contactKeys = getContactKeys(entry.client);
  }
  if (property) {
    entry.propertyPlan.addProperty(addressKey, property);
  }
};

const finalizeEntry = entry => {
  const addedProperties = entry.propertyPlan.getNewProperties();
  const hasAdditions =
    addedProperties.length > 0 || Object.keys(entry.addedDetails).length > 0;
  return {
    ...entry,
    addedProperties,
    outcome:
      entry.outcome === 'unchanged' && hasAdditions ? 'updated' : entry.outcome,
  };
};

/** @returns {Promise<import('../importCsv.js').ImportPlan>} */
export const createClientPlan = async scope => {
  const entriesByName = new Map();
  const entriesBySourceId = new Map();
  const importedEntries = new Set();

  const addEntry = (client, properties, outcome) => {
    const entry = {
      client,
      addedDetails: {},
      contactKeys: getContactKeys(client),
      propertyPlan: createPropertyPlan(properties),
      outcome,
    };
    const nameKey = getNameKey(client.name);
    entriesByName.set(
      nameKey,
      (entriesByName.get(nameKey) ?? []).concat(entry),
    );
    return entry;
  };

  const findOrAddEntry = ({ sourceId, client, addressKey }) => {
    const sameNameEntries = entriesByName.get(getNameKey(client.name)) ?? [];
    const match = findMatchingEntry(
      sameNameEntries.filter(entry => !(sourceId && entry.sourceId)),
      { contactKeys: getContactKeys(client), addressKey },
    );
    if (!match && sameNameEntries.length >= MAXIMUM_CLIENTS_PER_NAME) {
      throw createCellError(
        'name',
        client.name,
        `More than ${MAXIMUM_CLIENTS_PER_NAME} clients would have this name.`,
      );
    }
    return match ?? addEntry({ ...client, id: randomUUID() }, [], 'created');
  };

  for await (const page of readClientPages(scope)) {
    for (const { client, properties } of page) {
      entriesBySourceId.set(
        client.id,
        addEntry(client, properties, 'unchanged'),
      );
    }
  }

  return {
    addRow: values => {
      const { sourceId, client, property } = readClientRow(values);
      const row = {
        sourceId,
        client,
        property,
        addressKey: property && getAddressKey(property.address),
      };
      const entry = entriesBySourceId.get(sourceId) ?? findOrAddEntry(row);
      mergeRow(entry, row);
      importedEntries.add(entry);
      if (sourceId) {
        entry.sourceId = sourceId;
        entriesBySourceId.set(sourceId, entry);
      }
    },
    getEntries: () => [...importedEntries].map(finalizeEntry),
  };
};
