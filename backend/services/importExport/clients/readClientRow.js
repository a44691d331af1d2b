import { uniqBy } from 'es-toolkit';
import { clientSchema } from '../../../domain/clientSchemas.js';
import {
  isScientificNotation,
  removeNumberFormatting,
} from '../../csv/cellNumbers.js';
import { collapseSpaces } from '../../geodata/addressText.js';
import { parseBooleanCell } from '../cellValues.js';
import { createCellError, validateRow } from '../rowErrors.js';
import { getPhoneKey } from './comparisonKeys.js';
import { readBillingAddress, readProperty } from './readClientAddresses.js';

// Google Contacts separates a cell's values with three colons.
const LIST_SEPARATOR = /:::|[;,\n]/;
// QuickBooks writes "Phone: (614) 555-0142 Mobile: (614) 555-0143".
const PHONE_SEPARATOR =
  /:::|[;\n]|,(?= ?[+(\d])|\b(?:phone|mobile|work|home|other): ?/i;
const FAX_NUMBER = /\bfax: ?[\d\s()+.-]+/i;

const splitList = (text, separator) =>
  text
    .split(separator)
    .map(item => item.trim())
    .filter(Boolean);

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
  return uniqBy(splitList(text, PHONE_SEPARATOR), getPhoneKey);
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
  const { recordId, jobberId, name = '', email, phone, notes = '' } = values;
  // Yardmark's own export has one value in each cell, which must not be split.
  const details = recordId
    ? { name, email, phone, notes }
    : readContactDetails(values);
  if (details.phone && isScientificNotation(details.phone)) {
    throw createCellError(
      'phone',
      details.phone,
      'The spreadsheet shortened this phone number. Format its column as text.',
    );
  }
  return {
    // Jobber's id is that of the client, an underscore and that of the property.
    sourceId: recordId || jobberId?.split('_')[0],
    client: validateRow(clientSchema, {
      ...details,
      billingAddress: readBillingAddress(values, details.name),
      isTaxExempt: parseBooleanCell('isTaxExempt', values.isTaxExempt || 'no'),
    }),
    property: readProperty(values, details.name),
  };
};
