import { pick, toMerged } from 'es-toolkit';
import { isMatch, set } from 'es-toolkit/compat';
import { priceItemSchema } from '../../../domain/pricingSchemas.js';
import { findRecords } from '../../../models/records.js';
import { findDecimalSeparator, parseNumberCell } from '../cellValues.js';
import { validateRow } from '../rowErrors.js';
import { PRICE_ITEM_COLUMNS } from './priceItemColumns.js';

const NEW_ITEM = {
  name: '',
  unit: 'each',
  unitPrice: null,
  unitCost: null,
  isTaxable: true,
  active: true,
  label: null,
  defaultQty: 1,
  quantityRule: null,
  visitPricing: null,
};

const NUMBER_COLUMNS = PRICE_ITEM_COLUMNS.filter(
  column => column.parseCell === parseNumberCell,
);

const getNameKey = ({ name = '' }) => name.normalize().toLowerCase();

/** Returns only the fields whose cells are filled. */
const readFields = (values, decimalSeparator) => {
  const fields = {};
  for (const { key, parseCell } of PRICE_ITEM_COLUMNS) {
    if (values[key]) {
      set(fields, key, parseCell(key, values[key], decimalSeparator));
    }
  }
  return fields;
};

const buildItem = (base, fields) =>
  validateRow(
    priceItemSchema,
    toMerged(pick(base, Object.keys(NEW_ITEM)), fields),
  );

/** A row updates the item with its name and unit. Each item takes one row. */
const planEntry = (candidates, fields) => {
  const identicalItem = candidates.find(item => isMatch(item, fields));
  if (identicalItem) {
    return { outcome: 'unchanged', current: identicalItem };
  }
  const current = candidates.find(
    item => item.unit === (fields.unit ?? NEW_ITEM.unit),
  );
  return current
    ? {
        outcome: 'updated',
        current,
        item: { ...buildItem(current, fields), id: current.id },
      }
    : { outcome: 'created', item: buildItem(NEW_ITEM, fields) };
};

/** @returns {Promise<import('../importCsv.js').ImportPlan>} */
export const createPriceItemPlan = async (scope, { rows, delimiter }) => {
  const items = await findRecords(scope, 'priceItems', {});
  const candidatesByName = new Map();
  for (const item of items) {
    candidatesByName.set(getNameKey(item), [
      ...(candidatesByName.get(getNameKey(item)) ?? []),
      item,
    ]);
  }
  const decimalSeparator = findDecimalSeparator(
    rows.flatMap(({ values }) =>
      NUMBER_COLUMNS.map(({ key }) => values[key]).filter(Boolean),
    ),
    delimiter,
  );
  const entriesByContent = new Map();

  return {
    addRow: values => {
      const fields = readFields(values, decimalSeparator);
      const content = JSON.stringify(fields);
      if (!entriesByContent.has(content)) {
        const candidates = candidatesByName.get(getNameKey(fields)) ?? [];
        const entry = planEntry(candidates, fields);
        candidatesByName.set(
          getNameKey(fields),
          candidates.filter(item => item !== entry.current),
        );
        entriesByContent.set(content, entry);
      }
    },
    getEntries: () => [...entriesByContent.values()],
  };
};
