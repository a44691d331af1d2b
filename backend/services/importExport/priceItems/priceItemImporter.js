import { updateRecords } from '../../../models/importExport.js';
import { insertRecords } from '../../../models/records.js';
import { runCompanyWrite } from '../../companyWrite.js';
import { defineColumn } from '../columnRules.js';
import { createPriceItemPlan } from './createPriceItemPlan.js';
import { PRICE_ITEM_COLUMNS } from './priceItemColumns.js';

const savePriceItemEntries = (scope, entries) => {
  const getItems = outcome =>
    entries.filter(entry => entry.outcome === outcome).map(entry => entry.item);
  return runCompanyWrite(scope, async write => {
    await insertRecords(write, 'priceItems', getItems('created'));
    await updateRecords(write, 'priceItems', getItems('updated'));
  });
};

/** @type {import('../importCsv.js').Importer} */
export const priceItemImporter = {
  columnRules: [
    ...PRICE_ITEM_COLUMNS,
    defineColumn('name', 'Name', 'description'),
  ],
  hasRequiredColumns: keys =>
    keys.includes('name') && keys.includes('unitPrice'),
  missingHeaderMessage:
    'No price list was found. Choose a CSV file with the headings Name and Price.',
  createPlan: createPriceItemPlan,
  saveEntries: savePriceItemEntries,
};
