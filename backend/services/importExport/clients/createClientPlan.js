import { randomUUID } from 'node:crypto';
import { readClientPages } from '../../../models/importExport.js';
import { createCellError } from '../rowErrors.js';
import { getAddressKey, getContactKeys, getNameKey } from './comparisonKeys.js';
import { createPropertyPlan } from './createPropertyPlan.js';
import { findAddedDetails } from './findAddedDetails.js';
import { findMatchingEntry } from './matchClient.js';
import { readClientRow } from './readClientRow.js';

/**
 * @typedef {object} ClientEntry
 * @property {object} client With the details that the file adds.
 * @property {object} addedDetails
 * @property {object[]} [addedProperties] Set once every row is added.
 * @property {string[]} contactKeys
 * @property {ReturnType<typeof createPropertyPlan>} propertyPlan
 * @property {'created' | 'updated' | 'unchanged'} outcome
 * @property {string} [sourceId] The client's id in the file.
 * @property {string} [sourceName] The name that the file gives that id.
 */

// Each row is compared with every client of its name.
const MAXIMUM_CLIENTS_PER_NAME = 200;

/** Adds a row's details and property, and returns whether any was new. */
const mergeRow = (entry, { client, property, addressKey }) => {
  const details = findAddedDetails(entry, { client, addressKey });
  const hasNewDetails = Object.keys(details).length > 0;
  if (hasNewDetails) {
    Object.assign(entry.client, details);
    Object.assign(entry.addedDetails, details);
    entry.contactKeys = getContactKeys(entry.client);
  }
  const hasNewProperty =
    property !== null && entry.propertyPlan.addProperty(addressKey, property);
  return hasNewDetails || hasNewProperty;
};

/** A row that was copied to make a new client still has the original's id. */
const assertSameName = ({ sourceName }, { name }) => {
  if (sourceName && getNameKey(sourceName) !== getNameKey(name)) {
    throw createCellError(
      'name',
      name,
      `This row has the ID of ${sourceName}. For another client, leave the ID blank.`,
    );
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

/** @returns {Promise<import('../planImport.js').ImportPlan>} */
export const createClientPlan = async scope => {
  const entriesByName = new Map();
  const entriesBySourceId = new Map();
  const firstRowNumbersByEntry = new Map();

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
    addRow: ({ rowNumber, values }) => {
      const { sourceId, client, property } = readClientRow(values);
      const row = {
        sourceId,
        client,
        property,
        addressKey: property && getAddressKey(property.address),
      };
      const entry = entriesBySourceId.get(sourceId) ?? findOrAddEntry(row);
      if (sourceId) {
        assertSameName(entry, client);
        entry.sourceId = sourceId;
        entry.sourceName = client.name;
        entriesBySourceId.set(sourceId, entry);
      }
      const hasAdditions = mergeRow(entry, row);
      if (firstRowNumbersByEntry.has(entry)) {
        return hasAdditions ? null : firstRowNumbersByEntry.get(entry);
      }
      firstRowNumbersByEntry.set(entry, rowNumber);
      return null;
    },
    getEntries: () => [...firstRowNumbersByEntry.keys()].map(finalizeEntry),
  };
};
