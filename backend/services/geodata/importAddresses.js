import { groupBy, uniqBy } from 'es-toolkit';
import {
  analyzeAddressTables,
  insertAddresses,
  saveStreets,
} from '../../models/addresses.js';
import { importEntries } from './importEntries.js';
import { readAddressFile } from './readAddressFile.js';
import { describeStreet } from './streetIndex.js';

const BATCH_SIZE = 10_000;

const insertBatch = async (database, sourceAddresses) => {
  const groups = Object.values(
    groupBy(sourceAddresses, ({ street, city, region, postcode }) =>
      [street, city, region, postcode].join('\n'),
    ),
  );
  const streets = groups.map(([first]) => ({
    ...describeStreet(first),
    lat: first.lat,
    lng: first.lng,
  }));
  const streetIdsByKey = await saveStreets(
    database,
    uniqBy(streets, street => street.identityKey),
  );
  return insertAddresses(
    database,
    groups.flatMap((addresses, index) => {
      const streetId = streetIdsByKey.get(streets[index].identityKey);
      return addresses.map(({ houseNumber, lat, lng }) => ({
        streetId,
        houseNumber,
        lat,
        lng,
      }));
    }),
  );
};

/**
 * Adds the addresses of a file that are not yet stored. The units of a building
 * count as one address.
 */
export const importAddresses = async (database, filePath, onProgress) => {
  const summary = await importEntries(await readAddressFile(filePath), {
    batchSize: BATCH_SIZE,
    insertBatch: batch => insertBatch(database, batch),
    onProgress,
  });
  if (summary.addedCount > 0) {
    await analyzeAddressTables(database);
  }
  return summary;
};
