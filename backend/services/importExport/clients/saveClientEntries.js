import { chunk, keyBy, partition } from 'es-toolkit';
import { buildClientSearchText } from '../../../domain/search.js';
import {
  findPropertiesByClientId,
  updateRecords,
} from '../../../models/importExport.js';
import { findRecordsByIds, insertRecords } from '../../../models/records.js';
import { runCompanyWrite } from '../../companyWrite.js';
import { locateAddresses } from '../../geodata/locateAddresses.js';
import { getPositionKey } from './comparisonKeys.js';
import { DETAIL_FIELDS } from './findAddedDetails.js';

// One client of a batch can have thousands of properties.
const PROPERTIES_PER_QUERY = 500;

/** Coordinates from the file take precedence over the address table's. */
const applyPlace = (property, place) =>
  place &&
  (property.lat === null || getPositionKey(property) === getPositionKey(place))
    ? { ...property, ...place, address: property.address }
    : property;

const locateProperties = async (database, entries) => {
  const properties = entries.flatMap(({ client, addedProperties }) =>
    addedProperties.map(property => ({
      clientId: client.id,
      lat: null,
      lng: null,
      placeId: null,
      ...property,
    })),
  );
  const locatedProperties = [];
  for (const batch of chunk(properties, PROPERTIES_PER_QUERY)) {
    const places = await locateAddresses(
      database,
      batch.map(property => property.address),
    );
    locatedProperties.push(
      ...batch.map((property, index) => applyPlace(property, places[index])),
    );
  }
  return locatedProperties;
};

const insertClients = (write, entries) =>
  insertRecords(
    write,
    'clients',
    entries.map(({ client, addedProperties }) => ({
      ...client,
      searchText: buildClientSearchText(client, addedProperties),
    })),
  );

/** Reads the clients again: a teammate may have edited or deleted one meanwhile. */
const updateClients = async (write, entries) => {
  const entriesById = keyBy(entries, entry => entry.client.id);
  const clientIds = Object.keys(entriesById);
  const clients = (await findRecordsByIds(write, 'clients', clientIds)).filter(
    client => !client.deletedAt,
  );
  const propertiesByClientId = await findPropertiesByClientId(write, clientIds);
  await updateRecords(
    write,
    'clients',
    clients.map(client => {
      const { addedDetails, addedProperties } = entriesById[client.id];
      const details = Object.fromEntries(
        DETAIL_FIELDS.map(field => [
          field,
          client[field] || (addedDetails[field] ?? client[field]),
        ]),
      );
      const properties = [
        ...(propertiesByClientId[client.id] ?? []),
        ...addedProperties,
      ];
      return {
        id: client.id,
        ...details,
        searchText: buildClientSearchText(
          { ...client, ...details },
          properties,
        ),
      };
    }),
  );
  return clients;
};

/** @param {import('./createClientPlan.js').ClientEntry[]} entries */
export const saveClientEntries = async (scope, entries) => {
  const locatedProperties = await locateProperties(scope.database, entries);
  const [createdEntries, updatedEntries] = partition(
    entries,
    entry => entry.outcome === 'created',
  );
  return runCompanyWrite(scope, async write => {
    const clients = [
      ...(await insertClients(write, createdEntries)),
      ...(await updateClients(write, updatedEntries)),
    ];
    const clientIds = new Set(clients.map(client => client.id));
    const properties = locatedProperties.filter(property =>
      clientIds.has(property.clientId),
    );
    for (const batch of chunk(properties, PROPERTIES_PER_QUERY)) {
      await insertRecords(write, 'properties', batch);
    }
    return properties.filter(property => property.lat === null).length;
  });
};
