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

/** @returns {Promise<import('../planImport.js').ImportPlan>} */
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
    addRow: ({ rowNumber, values }) => {
      const fields = readFields(values, decimalSeparator);
      const content = JSON.stringify(fields);
      if (entriesByContent.has(content)) {
        return entriesByContent.get(content).rowNumber;
      }
      const candidates = candidatesByName.get(getNameKey(fields)) ?? [];
      const entry = planEntry(candidates, fields);
      candidatesByName.set(
        getNameKey(fields),
        candidates.filter(item => item !== entry.current),
      );
      entriesByContent.set(content, { ...entry, rowNumber });
      return null;
    },
    getEntries: () => [...entriesByContent.values()],
  };
};
