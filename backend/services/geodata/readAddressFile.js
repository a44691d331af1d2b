import { isSubset, mapKeys, mapValues, pickBy } from 'es-toolkit';
import { parseCellNumber, removeNumberFormatting } from '../csv/cellNumbers.js';
import { hasUnreadableCharacter } from '../csv/openTextStream.js';
import {
  findRowDefect,
  normalizeHeader,
  readCsvTable,
} from '../csv/readCsvTable.js';
import { collapseSpaces } from './addressText.js';
import { openTextFile } from './openTextFile.js';
import { isValidPosition } from './positions.js';
import { isGeoJson, readFeatures } from './readFeatures.js';

// Normalized headers of OpenAddresses, then of the National Address Database.
// A row's value is the first of them that is not blank.
const HEADERS_BY_FIELD = {
  lng: ['lon', 'longitude', 'lng'],
  lat: ['lat', 'latitude'],
  houseNumber: ['number', 'addnofull', 'addnumber'],
  street: ['street', 'stnamfull'],
  city: ['city', 'postcity', 'incmuni', 'uninccomm'],
  region: ['region', 'state'],
  postcode: ['postcode', 'zipcode', 'zip'],
};
const REQUIRED_FIELDS = ['lng', 'lat', 'houseNumber', 'street'];
const TEXT_FIELDS = ['houseNumber', 'street', 'city', 'region', 'postcode'];
const PLACEHOLDER = /^(?:not stated|unincorporated|unknown|null|n\/a|-+)$/i;
// Keeps a street within the size of a PostgreSQL index entry.
const MAXIMUM_TEXT_LENGTH = 200;

const removePlaceholder = text => (PLACEHOLDER.test(text) ? '' : text);

const findColumnIndexes = headers => {
  const names = headers.map(normalizeHeader);
  return mapValues(HEADERS_BY_FIELD, candidates =>
    candidates.map(name => names.indexOf(name)).filter(index => index !== -1),
  );
};

const countRecognizedColumns = cells => {
  const fields = Object.keys(
    pickBy(findColumnIndexes(cells), indexes => indexes.length > 0),
  );
  return isSubset(fields, REQUIRED_FIELDS) ? fields.length : 0;
};

const CSV_FORMAT = {
  countRecognizedColumns,
  missingHeaderMessage:
    'no header row names the columns LON, LAT, NUMBER and STREET (or Longitude, Latitude, AddNo_Full and StNam_Full)',
};

/** @returns {import('./importEntries.js').Entry} */
const buildEntry = (position, fields) => {
  if (TEXT_FIELDS.some(field => hasUnreadableCharacter(fields[field]))) {
    return {
      position,
      skipReason:
        'a character cannot be read; save the file as UTF-8 ("CSV UTF-8" in a spreadsheet)',
    };
  }
  if (TEXT_FIELDS.some(field => fields[field].length > MAXIMUM_TEXT_LENGTH)) {
    return {
      position,
      skipReason: `a value is longer than ${MAXIMUM_TEXT_LENGTH} characters`,
    };
  }
  const houseNumber = collapseSpaces(
    removeNumberFormatting(fields.houseNumber),
  ).toUpperCase();
  if (!houseNumber || houseNumber === '0' || !fields.street) {
    return { position, skipReason: 'no house number or street' };
  }
  return isValidPosition(fields)
    ? { position, values: [{ ...fields, houseNumber }] }
    : { position, skipReason: 'no valid longitude and latitude' };
};

async function* readCsvEntries(text) {
  const { headers, rows } = await readCsvTable(text, CSV_FORMAT);
  const columnIndexes = findColumnIndexes(headers);
  for await (const { rowNumber, cells } of rows) {
    const position = `Row ${rowNumber}`;
    const skipReason = findRowDefect(headers, cells);
    const fields = mapValues(
      columnIndexes,
      indexes =>
        indexes
          .map(index => removePlaceholder(cells[index] ?? ''))
          .find(Boolean) ?? '',
    );
    yield skipReason
      ? { position, skipReason }
      : buildEntry(position, {
          ...fields,
          lat: parseCellNumber(fields.lat),
          lng: parseCellNumber(fields.lng),
        });
  }
}

async function* readGeoJsonEntries(text) {
  for await (const { position, feature } of readFeatures(text)) {
    const properties = mapKeys(feature?.properties ?? {}, (value, key) =>
      key.toLowerCase(),
    );
    const readText = name =>
      removePlaceholder(String(properties[name] ?? '').trim());
    const [lng, lat] = feature?.geometry?.coordinates ?? [];
    yield buildEntry(position, {
      lng,
      lat,
      houseNumber: readText('number'),
      street: readText('street'),
      city: readText('city'),
      region: readText('region'),
      postcode: readText('postcode'),
    });
  }
}

/** Streams the entries of a CSV or GeoJSON address file. */
export const readAddressFile = async filePath => {
  const text = await openTextFile(filePath);
  return isGeoJson(text) ? readGeoJsonEntries(text) : readCsvEntries(text);
};
