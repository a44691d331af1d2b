import { uniqBy } from 'es-toolkit';
import { clientSchema, propertySchema } from '../../../domain/clientSchemas.js';
import {
  isScientificNotation,
  parseCellNumber,
  removeNumberFormatting,
} from '../../csv/cellNumbers.js';
import {
  collapseSpaces,
  formatAddress,
  formatRegion,
  restorePostcode,
} from '../../geodata/addressText.js';
import { isValidPosition } from '../../geodata/positions.js';
import { parseBooleanCell } from '../cellValues.js';
import { createCellError, validateRow } from '../rowErrors.js';
import { getPhoneKey } from './matchClient.js';

// Google Contacts separates a cell's values with three colons.
const LIST_SEPARATOR = /:::|[;,\n]/;
// QuickBooks writes "Phone: (614) 555-0142 Mobile: (614) 555-0143".
const PHONE_SEPARATOR =
  /:::|[;\n]|,(?= ?[+(\d])|\b(?:phone|mobile|work|home|other): ?/i;
const FAX_NUMBER = /\bfax: ?[\d\s()+.-]+/i;
const POST_OFFICE_BOX = /^p\.? ?o\.? box\b/i;

const splitList = (text, separator) =>
  text
    .split(separator)
    .map(item => item.trim())
    .filter(Boolean);

const readAddress = (values, kind) => {
  const getPart = part => values[`${kind}.${part}`] ?? '';
  if (!getPart('street')) {
    return getPart('formatted');
  }
  return formatAddress({
    streetLines: [getPart('street'), getPart('secondLine')],
    city: getPart('city'),
    region: formatRegion(getPart('region')),
    postcode: restorePostcode(getPart('postcode'), getPart('region')),
  });
};

/** In a file with no service address, the work is where the client lives. */
const readPropertyAddress = values => {
  if ('service.street' in values) {
    return readAddress(values, 'service');
  }
  return ['shipping', 'general', 'billing']
    .map(kind => readAddress(values, kind))
    .find(address => address && !POST_OFFICE_BOX.test(address));
};

const readProperty = values => {
  const address = readPropertyAddress(values)?.replace(/,?\s*\n\s*/g, ', ');
  if (!address) {
    return null;
  }
  const [lat, lng] = [values.lat, values.lng].map(text =>
    parseCellNumber(text ?? ''),
  );
  return {
    ...validateRow(propertySchema, { address }),
    ...(isValidPosition({ lat, lng }) && { lat, lng }),
  };
};

const readPhones = values => {
  const text = [
    values.phone,
    values.mobilePhone,
    values.homePhone,
    values.workPhone,
    values.otherPhone,
  ]
    .filter(Boolean)
    .map(removeNumberFormatting)
    .join(';')
    .replace(FAX_NUMBER, '');
  const phones = uniqBy(splitList(text, PHONE_SEPARATOR), getPhoneKey);
  if (isScientificNotation(phones[0])) {
    throw createCellError(
      'phone',
      phones[0],
      'The spreadsheet shortened this phone number. Format its column as text.',
    );
  }
  return phones;
};

/** A client has one name, email and phone. Any others are kept in the notes. */
const readContactDetails = values => {
  const contactName =
    values.contactName ||
    [values.firstName, values.lastName].filter(Boolean).join(' ');
  const name = collapseSpaces(values.name || values.companyName || contactName);
  const [email = null, ...otherEmails] = splitList(
    values.email ?? '',
    LIST_SEPARATOR,
  );
  const [phone = null, ...otherPhones] = readPhones(values);
  const extraLines = Object.entries({
    Company: values.companyName,
    Contact: contactName,
    'Other email': otherEmails.join(', '),
    'Other phone': otherPhones.join(', '),
  })
    .filter(([, text]) => text && !name.includes(collapseSpaces(text)))
    .map(([label, text]) => `${label}: ${text}`);
  return {
    name,
    email,
    phone,
    notes: [values.notes, ...extraLines].filter(Boolean).join('\n'),
  };
};

/**
 * @returns {{ sourceId?: string, client: object, property: object | null }} Rows
 *   with the same `sourceId` are one client, and rows with different ones never.
 */
export const readClientRow = values => {
  const { recordId, jobberId, name, email, phone, notes = '' } = values;
  return {
    // Jobber's id is that of the client, an underscore and that of the property.
    sourceId: recordId || jobberId?.split('_')[0],
    client: validateRow(clientSchema, {
      ...(recordId
        ? { name, email, phone, notes }
        : readContactDetails(values)),
      billingAddress:
        readAddress(values, 'billing') || readAddress(values, 'general'),
      isTaxExempt: parseBooleanCell('isTaxExempt', values.isTaxExempt || 'no'),
    }),
    property: readProperty(values),
  };
};
