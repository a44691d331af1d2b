import { getUnitName, SQUARE_FEET_PER_ACRE } from './units.js';

const ACRES_THRESHOLD_SQUARE_FEET = SQUARE_FEET_PER_ACRE / 2;

const DATE_FORMAT = new Intl.DateTimeFormat('en-US', {
  timeZone: 'UTC',
  year: 'numeric',
  month: 'short',
  day: 'numeric',
});

const numberFormatByKey = new Map();

const getNumberFormat = (minimumDecimals, maximumDecimals, currency) => {
  const key = `${minimumDecimals}:${maximumDecimals}:${currency}`;
  if (!numberFormatByKey.has(key)) {
    numberFormatByKey.set(
      key,
      new Intl.NumberFormat('en-US', {
        minimumFractionDigits: minimumDecimals,
        maximumFractionDigits: maximumDecimals,
        ...(currency && { style: 'currency', currency }),
      }),
    );
  }
  return numberFormatByKey.get(key);
};

/** `1,250.5` */
export const formatNumber = (value, maximumDecimals = 4) =>
  getNumberFormat(0, maximumDecimals).format(value);

/** `$1,250.50` */
export const formatMoney = (amount, currency) =>
  getNumberFormat(2, 2, currency).format(amount);

/** `$1,251` */
export const formatWholeMoney = (amount, currency) =>
  getNumberFormat(0, 0, currency).format(amount);

/** `$95.00`, `$0.035` */
export const formatUnitPrice = (unitPrice, currency) =>
  getNumberFormat(2, 10, currency).format(unitPrice);

/** `4,180 sq ft`, `30 visits` */
export const formatQuantity = (quantity, unit) =>
  `${formatNumber(quantity)} ${getUnitName(unit, quantity)}`;

/** `4,180.0 sq ft`, `118.0 ft` */
export const formatMeasurement = ({ value, kind }) =>
  `${getNumberFormat(1, 1).format(value)} ${kind === 'area' ? 'sq ft' : 'ft'}`;

/** `6.5 acres`; null below half an acre, where square feet read better. */
export const formatAcres = squareFeet => {
  if (squareFeet < ACRES_THRESHOLD_SQUARE_FEET) {
    return null;
  }
  const acres = formatNumber(squareFeet / SQUARE_FEET_PER_ACRE, 2);
  return acres === '1' ? '1 acre' : `${acres} acres`;
};

/** Formats a shape or label total briefly: `640 sq ft`, `6.5 acres`, `118 ft`. */
export const formatShapeSize = ({ kind, value }) =>
  kind === 'area'
    ? (formatAcres(value) ?? formatQuantity(Math.round(value), 'sqft'))
    : formatQuantity(Math.round(value), 'ft');

/** `1 area`, `2 areas` */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${formatNumber(count)} ${count === 1 ? singular : plural}`;

/** Formats a `YYYY-MM-DD` date as `Mar 15, 2027`, in any time zone. */
export const formatDate = date => DATE_FORMAT.format(new Date(date));

/** `P-0007 rev 2`; an unsynced draft has no number yet. */
export const formatDocumentNumber = ({ number, revision }) => {
  if (!number) {
    return 'Number pending';
  }
  return revision > 1 ? `${number} rev ${revision}` : number;
};
