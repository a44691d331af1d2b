import { STANDARD_LABELS } from '../../../domain/labels.js';
import { normalizeHeader } from '../../csv/readCsvTable.js';
import {
  parseBooleanCell,
  parseNumberCell,
  parseUnitCell,
} from '../cellValues.js';
import { defineColumn } from '../columnRules.js';
import { createCellError } from '../rowErrors.js';

const MEASUREMENT_BASES = ['area', 'perimeter', 'length'];

const parseTextCell = (field, text) => text;

const parseLabelCell = (field, text) =>
  STANDARD_LABELS.find(({ label, name }) =>
    [label, name.toLowerCase()].includes(text.toLowerCase()),
  )?.label ?? text;

const parseBasisCell = (field, text) => {
  if (!MEASUREMENT_BASES.includes(text.toLowerCase())) {
    throw createCellError(field, text, 'Enter area, perimeter or length.');
  }
  return text.toLowerCase();
};

/** `key` is the field's path in a price item, and `label` its exported header. */
const defineField = (key, label, parseCell, ...otherPatterns) => ({
  ...defineColumn(
    key,
    label,
    [normalizeHeader(label), ...otherPatterns].join('|'),
  ),
  parseCell,
});

/** Every field of a price item, for both import and export. */
export const PRICE_ITEM_COLUMNS = [
  defineField(
    'name',
    'Name',
    parseTextCell,
    '(?:item|service|product|productservice)(?:full)?(?:name)?',
  ),
  defineField('unit', 'Unit', parseUnitCell, 'units|uom|unitofmeasure|per'),
  defineField(
    'unitPrice',
    'Price',
    parseNumberCell,
    '(?:unit|sales?)?(?:price|rate|pricerate)(?:usd|perunit)?',
  ),
  defineField('unitCost', 'Cost', parseNumberCell, '(?:unit|purchase)cost'),
  defineField('isTaxable', 'Taxable', parseBooleanCell, 'istaxable'),
  defineField('active', 'Active', parseBooleanCell),
  defineField('label', 'Offered for', parseLabelCell, 'label'),
  defineField('defaultQty', 'Default quantity', parseNumberCell),
  defineField('quantityRule.measurementBasis', 'Measured by', parseBasisCell),
  defineField('quantityRule.depthInches', 'Depth (in)', parseNumberCell),
  defineField('quantityRule.wastePct', 'Waste (%)', parseNumberCell),
  defineField(
    'quantityRule.tonsPerCubicYard',
    'Tons per cubic yard',
    parseNumberCell,
  ),
  defineField('quantityRule.spacingInches', 'Spacing (in)', parseNumberCell),
  defineField(
    'quantityRule.coverageSquareFeet',
    'Coverage (sq ft)',
    parseNumberCell,
  ),
  defineField('quantityRule.roundingIncrement', 'Round up to', parseNumberCell),
  defineField('visitPricing.pricePerRateArea', 'Visit rate', parseNumberCell),
  defineField(
    'visitPricing.rateAreaSquareFeet',
    'Rate area (sq ft)',
    parseNumberCell,
  ),
  defineField(
    'visitPricing.minimumCharge',
    'Minimum per visit',
    parseNumberCell,
  ),
];
