import { CLIENT_COLUMNS, qualifyAddressHeaders } from './clientColumns.js';
import { createClientPlan } from './createClientPlan.js';
import { saveClientEntries } from './saveClientEntries.js';

const NAME_KEYS = [
  'name',
  'companyName',
  'contactName',
  'firstName',
  'lastName',
];

/** @type {import('../importCsv.js').Importer} */
export const clientImporter = {
  columnRules: CLIENT_COLUMNS,
  qualifyHeaders: qualifyAddressHeaders,
  hasRequiredColumns: keys => NAME_KEYS.some(key => keys.includes(key)),
  missingHeaderMessage:
    'No column of names was found. Choose a CSV file with a heading such as Name, Company or First name.',
  createPlan: createClientPlan,
  saveEntries: saveClientEntries,
};
