import { propertySchema } from '../../../domain/clientSchemas.js';
import { parseCellNumber } from '../../csv/cellNumbers.js';
import {
  formatAddress,
  formatRegion,
  restorePostcode,
} from '../../geodata/addressText.js';
import { isValidPosition } from '../../geodata/positions.js';
import { createCellError, validateRow } from '../rowErrors.js';
import { LABEL_LINE_NUMBERS } from './clientColumns.js';
import { getNameKey } from './comparisonKeys.js';

const POST_OFFICE_BOX = /^p\.? ?o\.? box\b/i;

/** Leaves out the client's name, which documents print above the address. */
const readMailingLabel = (values, kind, clientName) =>
  LABEL_LINE_NUMBERS.map(number => values[`${kind}.line${number}`])
    .filter(line => line && getNameKey(line) !== getNameKey(clientName))
    .join('\n');

const readAddress = (values, kind, clientName) => {
  const getPart = part => values[`${kind}.${part}`] ?? '';
  if (!getPart('street')) {
    return getPart('formatted') || readMailingLabel(values, kind, clientName);
  }
  return formatAddress({
    streetLines: [getPart('street'), getPart('secondLine')],
    city: getPart('city'),
    region: formatRegion(getPart('region')),
    postcode: restorePostcode(getPart('postcode'), getPart('region')),
  });
};

/** Removes lines such as `Attn: Sam Lee` above the street. */
const removeAddressee = address => {
  const lines = address.split('\n');
  // The last line is the city's, which can start with a postcode.
  const streetIndex = lines
    .slice(0, -1)
    .findIndex(line => /^\d/.test(line) || POST_OFFICE_BOX.test(line));
  return lines.slice(Math.max(streetIndex, 0)).join('\n');
};

/** In a file with no service address, the work is where the client lives. */
const readPropertyAddress = (values, clientName) => {
  if ('service.street' in values) {
    return readAddress(values, 'service', clientName);
  }
  return ['shipping', 'general', 'billing']
    .map(kind => removeAddressee(readAddress(values, kind, clientName)))
    .find(address => address && !POST_OFFICE_BOX.test(address));
};

/** Returns null for blank cells and for 0, 0, which means unknown. */
const readPosition = ({ lat: latText = '', lng: lngText = '' }) => {
  const position = {
    lat: parseCellNumber(latText),
    lng: parseCellNumber(lngText),
  };
  if (Object.values(position).every(value => value === null || value === 0)) {
    return null;
  }
  if (!isValidPosition(position)) {
    throw createCellError(
      'lat',
      `${latText}, ${lngText}`,
      'Enter a latitude and longitude like 40.1 and -83.1, or leave both blank.',
    );
  }
  return position;
};

export const readBillingAddress = (values, clientName) =>
  readAddress(values, 'billing', clientName) ||
  readAddress(values, 'general', clientName);

/** @returns {{ address: string, lat?: number, lng?: number } | null} */
export const readProperty = (values, clientName) => {
  const address = readPropertyAddress(values, clientName)?.replace(
    /,?\s*\n\s*/g,
    ', ',
  );
  return address
    ? { ...validateRow(propertySchema, { address }), ...readPosition(values) }
    : null;
};
