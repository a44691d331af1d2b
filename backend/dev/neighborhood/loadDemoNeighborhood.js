import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rename, rmdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { getBlockPath } from '../../imagery/sources/blockFiles.js';
import { importGeoTiff } from '../../imagery/sources/geotiff/importGeoTiff.js';
import { importAddresses } from '../../services/geodata/importAddresses.js';
import { importParcels } from '../../services/geodata/importParcels.js';
import { locateAddresses } from '../../services/geodata/locateAddresses.js';
import {
  FILE_NAMES,
  writeNeighborhoodFiles,
} from './writeNeighborhoodFiles.js';

const CACHE_DIRECTORY = fileURLToPath(
  new URL('../data/neighborhood', import.meta.url),
);
const ATTRIBUTION = { source: 'Generated demo', capturedOn: '2026' };

const getCachePath = fileName => path.join(CACHE_DIRECTORY, fileName);

/** Two processes may both render: their files are identical and renames are atomic. */
const fillCache = async () => {
  const fileNames = Object.values(FILE_NAMES);
  if (fileNames.map(getCachePath).every(existsSync)) {
    return;
  }
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const temporaryDirectory = await mkdtemp(getCachePath('rendering-'));
  await writeNeighborhoodFiles(temporaryDirectory);
  for (const fileName of fileNames) {
    await rename(
      path.join(temporaryDirectory, fileName),
      getCachePath(fileName),
    );
  }
  await rmdir(temporaryDirectory);
};

const isImageryLoaded = async (database, mediaDirectory) => {
  const block = await database('imageryBlocks').where(ATTRIBUTION).first('id');
  return Boolean(block) && existsSync(getBlockPath(mediaDirectory, block.id));
};

/**
 * Loads the generated imagery, addresses and parcels through the real importers.
 * @returns {Promise<{ address: string, lat: number, lng: number, placeId: string,
 *   hasParcel: boolean, boundary: object,
 *   shapes: { label: string, name: string, geometry: object }[] }[]>}
 */
export const loadDemoNeighborhood = async ({
  config: { mediaDirectory },
  database,
}) => {
  await fillCache();
  await importAddresses(database, getCachePath(FILE_NAMES.addresses));
  await importParcels(database, getCachePath(FILE_NAMES.parcels));
  if (!(await isImageryLoaded(database, mediaDirectory))) {
    await importGeoTiff(
      { database, mediaDirectory },
      getCachePath(FILE_NAMES.imagery),
      ATTRIBUTION,
    );
  }
  const lots = JSON.parse(
    await readFile(getCachePath(FILE_NAMES.lots), 'utf8'),
  );
  const places = await locateAddresses(
    database,
    lots.map(lot => lot.address),
  );
  return lots.map((lot, index) => ({ ...lot, ...places[index] }));
};
