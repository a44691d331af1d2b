import Big from 'big.js';
import { formatQuantity, formatUnitPrice } from './formatting.js';
import { roundToCents } from './money.js';
import {
  calculateQuantity,
  findQuantityRuleErrors,
  getMeasurementBasis,
} from './quantities.js';
import {
  calculateCombinedArea,
  calculateCombinedLength,
} from './shapeTotals.js';
import { calculateVisitPrice } from './visitPricing.js';

const LINE_DEFAULTS = {
  qty: 0,
  unitPrice: 0,
  unitCost: null,
  markupPct: 0,
  isTaxable: true,
  isOptional: false,
  isSelected: false,
  priceItemId: null,
  quantityRule: null,
  visitPricing: null,
  measurementIds: [],
  hasDeletedShapes: false,
};

const applyMarkup = ({ unitPrice, markupPct = 0 }) =>
  Big(unitPrice).times(Big(markupPct).plus(100)).div(100);

const calculateLineTotal = line =>
  roundToCents(applyMarkup(line).times(line.qty));

/**
 * Returns the unit price that clients see: markup included, with the fewest
 * decimals (at least two) for which quantity × price gives the line total.
 */
export const getPrintedUnitPrice = line => {
  const exactPrice = applyMarkup(line);
  const lineTotal = calculateLineTotal(line);
  let decimalCount = 2;
  while (
    roundToCents(exactPrice.round(decimalCount).times(line.qty)) !== lineTotal
  ) {
    decimalCount += 1;
  }
  return exactPrice.round(decimalCount).toNumber();
};

/** `4,180 sq ft × $1.75` */
export const formatLinePricing = (line, currency) =>
  `${formatQuantity(line.qty, line.unit)} × ${formatUnitPrice(getPrintedUnitPrice(line), currency)}`;

/** Returns the ids of the shapes that `items` link to, each once. */
export const getLinkedShapeIds = ({ items = [] }) => [
  ...new Set(items.flatMap(line => line.measurementIds ?? [])),
];

const deriveLinkedValues = (line, shapes) => {
  const measuredValue =
    getMeasurementBasis(line) === 'area'
      ? calculateCombinedArea(shapes)
      : calculateCombinedLength(shapes);
  const values = {
    measurementIds: shapes.map(shape => shape.id),
    measurementLabel: shapes[0].label,
    measuredValue,
    hasDeletedShapes: false,
  };
  if (line.unit === 'visit') {
    return line.visitPricing
      ? {
          ...values,
          unitPrice: calculateVisitPrice(line.visitPricing, measuredValue),
        }
      : values;
  }
  const isConvertible = findQuantityRuleErrors(line).length === 0;
  return {
    ...values,
    qty: isConvertible ? calculateQuantity({ ...line, measuredValue }) : 0,
  };
};

const deriveUnlinkedValues = line => ({
  measurementIds: [],
  measurementLabel: null,
  measuredValue: null,
  hasDeletedShapes: line.hasDeletedShapes || line.measurementIds.length > 0,
  ...(line.unit === 'visit' &&
    line.visitPricing && {
      unitPrice: Math.max(line.unitPrice, line.visitPricing.minimumCharge),
    }),
});

/**
 * Returns the line with its defaults and derived values. Links to shapes that
 * `measurementsById` lacks are dropped. A linked line whose rule is incomplete
 * gets quantity 0, and findLineErrors names the cause.
 * @param {object} input A LineItem.
 * @param {Map<string, object>} measurementsById The property's measurements.
 */
export const priceLine = (input, measurementsById) => {
  const line = { ...LINE_DEFAULTS, ...input };
  const shapes = [...new Set(line.measurementIds)]
    .map(id => measurementsById.get(id))
    .filter(Boolean);
  const derivedLine = {
    ...line,
    ...(shapes.length > 0
      ? deriveLinkedValues(line, shapes)
      : deriveUnlinkedValues(line)),
  };
  return { ...derivedLine, lineTotal: calculateLineTotal(derivedLine) };
};

/**
 * Returns why a line from priceLine has no valid quantity.
 * @returns {{ field: string, message: string }[]} Paths within the line.
 */
export const findLineErrors = line => {
  const ruleErrors =
    line.measurementIds.length > 0 ? findQuantityRuleErrors(line) : [];
  if (ruleErrors.length > 0) {
    return ruleErrors;
  }
  if (line.measuredValue === 0) {
    return [{ field: 'measurementIds', message: 'Choose at least one area.' }];
  }
  return line.qty > 0
    ? []
    : [{ field: 'qty', message: 'Enter a quantity above 0.' }];
};
