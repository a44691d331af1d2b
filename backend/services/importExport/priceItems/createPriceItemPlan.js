import { pick, toMerged } from 'es-toolkit';
import { isMatch, set } from 'es-toolkit/compat';
import {
  NEW_PRICE_ITEM,
  priceItemSchema,
} from '../../../domain/pricingSchemas.js';
import { getUnitName } from '../../../domain/units.js';
import { findRecords } from '../../../models/records.js';
import { collapseSpaces } from '../../geodata/addressText.js';
import { findDecimalSeparator, parseNumberCell } from '../cellValues.js';
import { createCellError, validateRow } from '../rowErrors.js';
import { PRICE_ITEM_COLUMNS } from './priceItemColumns.js';

const NUMBER_COLUMNS = PRICE_ITEM_COLUMNS.filter(
  column => column.parseCell === parseNumberCell,
);

// Each row is compared with every stored item of its name.
const MAXIMUM_ITEMS_PER_NAME = 200;

const getNameKey = ({ name = '' }) =>
  collapseSpaces(name).normalize().toLowerCase();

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

/** As in the app, the price of a visit that is priced by area is its minimum. */
const buildItem = (base, fields) => {
  const item = toMerged(pick(base, Object.keys(NEW_PRICE_ITEM)), fields);
  if (item.visitPricing && 'unitPrice' in fields) {
    item.visitPricing.minimumCharge =
      fields.visitPricing?.minimumCharge ?? fields.unitPrice;
  }
  return validateRow(priceItemSchema, item);
};

const buildUpdatedItem = (current, fields) => {
  const item = buildItem(current, fields);
  if (
    item.visitPricing &&
    item.unitPrice !== current.unitPrice &&
    item.unitPrice !== item.visitPricing.minimumCharge
  ) {
    throw createCellError(
      'unitPrice',
      item.unitPrice,
      'This service is priced by area. Enter the same amount under Price and Minimum per visit.',
    );
  }
  return { ...item, id: current.id };
};

/**
 * Matches by name alone. A new price or cost is refused unless the item has the
 * default unit: "Sod, 450" may be for a pallet where the item is by the sq ft.
 */
const findItemWithoutUnit = (candidates, fields) => {
  const [item] = candidates;
  if (candidates.some(({ unit }) => unit !== item.unit)) {
    throw createCellError(
      'unit',
      fields.name,
      'Your price list has this name with more than one unit. Enter the unit in a Unit column.',
    );
  }
  if (
    item &&
    item.unit !== NEW_PRICE_ITEM.unit &&
    !isMatch(item, pick(fields, ['unitPrice', 'unitCost']))
  ) {
    throw createCellError(
      'unit',
      fields.name,
      `Your price is per ${getUnitName(item.unit)}, and this row has no unit. Enter the unit in a Unit column.`,
    );
  }
  return item;
};

/** `candidates` are the items with the row's name that no earlier row matched. */
const planEntry = (candidates, fields) => {
  const identicalItem = candidates.find(item => isMatch(item, fields));
  if (identicalItem) {
    return { outcome: 'unchanged', current: identicalItem };
  }
  const current = fields.unit
    ? candidates.find(item => item.unit === fields.unit)
    : findItemWithoutUnit(candidates, fields);
  return current
    ? { outcome: 'updated', current, item: buildUpdatedItem(current, fields) }
    : { outcome: 'created', item: buildItem(NEW_PRICE_ITEM, fields) };
};

/** Returns the row's entry, and records it in the `group` of its name. */
const addRowToGroup = (group, fields) => {
  const entry = planEntry(group.candidates, fields);
  if (entry.current) {
    group.candidates = group.candidates.filter(item => item !== entry.current);
    return entry;
  }
  if (group.itemCount >= MAXIMUM_ITEMS_PER_NAME) {
    throw createCellError(
      'name',
      fields.name,
      `More than ${MAXIMUM_ITEMS_PER_NAME} items would have this name.`,
    );
  }
  group.itemCount += 1;
  return entry;
};

/** @returns {Promise<import('../planImport.js').ImportPlan>} */
export const createPriceItemPlan = async (scope, { rows, delimiter }) => {
  const groupsByName = new Map();
  const findOrAddGroup = item => {
    const nameKey = getNameKey(item);
    if (!groupsByName.has(nameKey)) {
      groupsByName.set(nameKey, { candidates: [], itemCount: 0 });
    }
    return groupsByName.get(nameKey);
  };

  for (const item of await findRecords(scope, 'priceItems', {})) {
    const group = findOrAddGroup(item);
    group.candidates.push(item);
    group.itemCount += 1;
  }
  const decimalSeparator = findDecimalSeparator(
    rows.flatMap(({ values }) =>
      NUMBER_COLUMNS.map(({ key }) => values[key]).filter(Boolean),
    ),
    delimiter,
  );
  const entriesByContent = new Map();

  return {
    addRow: ({ rowNumber, values }) => {
      const fields = readFields(values, decimalSeparator);
      const content = JSON.stringify(fields);
      if (entriesByContent.has(content)) {
        return entriesByContent.get(content).rowNumber;
      }
      const entry = addRowToGroup(findOrAddGroup(fields), fields);
      entriesByContent.set(content, { ...entry, rowNumber });
      return null;
    },
    getEntries: () => [...entriesByContent.values()],
  };
};
