import Big from 'big.js';
import { formatNumber, formatQuantity } from './formatting.js';
import { getUnitName } from './units.js';

/**
 * @typedef {object} Factor One step from a measured value to a quantity. The
 *   two parts stay apart so that the only division comes last.
 * @property {number | Big} [multiplier]
 * @property {number | Big} [divisor]
 * @property {string} text
 */

/** @type {Record<string, (value: number, line: object) => Factor>} */
const FACTOR_BUILDERS = {
  // A cubic yard covers 324 sq ft at a depth of 1 in.
  depthInches: depth => ({
    multiplier: depth,
    divisor: 324,
    text: `× ${formatNumber(depth)} in`,
  }),
  tonsPerCubicYard: density => ({
    multiplier: density,
    text: `× ${formatQuantity(density, 'ton')} per yd³`,
  }),
  spacingInches: (spacing, line) => {
    const dimensionCount = getMeasurementBasis(line) === 'area' ? 2 : 1;
    return {
      multiplier: 12 ** dimensionCount,
      divisor: Big(spacing).pow(dimensionCount),
      text: `at ${formatNumber(spacing)} in apart`,
    };
  },
  coverageSquareFeet: (coverage, { unit }) => ({
    divisor: coverage,
    text: `÷ ${formatNumber(coverage)} sq ft ${unit === 'each' ? 'each' : `per ${getUnitName(unit)}`}`,
  }),
  wastePct: waste => ({
    multiplier: Big(waste).plus(100),
    divisor: 100,
    text: `+ ${formatNumber(waste)}% waste`,
  }),
};

const MISSING_FIELD_MESSAGES = {
  depthInches: 'Enter a depth.',
  tonsPerCubicYard: 'Enter the tons per cubic yard.',
  spacingInches: 'Enter a spacing.',
  coverageSquareFeet: 'Enter the square feet that one covers.',
};

/** @returns {'area' | 'perimeter' | 'length'} */
export const getMeasurementBasis = ({ unit, quantityRule }) =>
  quantityRule?.measurementBasis ?? (unit === 'ft' ? 'length' : 'area');

/** Returns the `quantityRule` fields that convert shapes to the line's unit. */
export const getConversionFields = line => {
  switch (line.unit) {
    case 'yd3':
      return ['depthInches'];
    case 'ton':
      return ['depthInches', 'tonsPerCubicYard'];
    case 'lb':
    case 'hour':
      return ['coverageSquareFeet'];
    case 'each': {
      const { spacingInches, coverageSquareFeet } = line.quantityRule ?? {};
      const isByCoverage =
        getMeasurementBasis(line) === 'area' &&
        coverageSquareFeet &&
        !spacingInches;
      return isByCoverage ? ['coverageSquareFeet'] : ['spacingInches'];
    }
    default:
      return [];
  }
};

/**
 * Returns why a line's rule cannot convert its shapes to its unit.
 * @returns {{ field: string, message: string }[]} Paths within the line.
 */
export const findQuantityRuleErrors = line => {
  const isByArea = getMeasurementBasis(line) === 'area';
  if (line.unit !== 'each' && isByArea === (line.unit === 'ft')) {
    const message = isByArea
      ? 'An area cannot be priced by the foot. Use its perimeter.'
      : 'A length can only be priced by the foot or each.';
    return [{ field: 'quantityRule.measurementBasis', message }];
  }
  return getConversionFields(line)
    .filter(field => !(line.quantityRule?.[field] > 0))
    .map(field => ({
      field: `quantityRule.${field}`,
      message: MISSING_FIELD_MESSAGES[field],
    }));
};

const getFactors = line =>
  [...getConversionFields(line), 'wastePct']
    .filter(field => line.quantityRule?.[field] > 0)
    .map(field => FACTOR_BUILDERS[field](line.quantityRule[field], line));

/** Returns the unrounded quantity as a Big, in multiples of `increment`. */
const convertMeasuredValue = (line, increment = 1) => {
  let dividend = Big(line.measuredValue);
  let totalDivisor = Big(increment);
  for (const { multiplier = 1, divisor = 1 } of getFactors(line)) {
    dividend = dividend.times(multiplier);
    totalDivisor = totalDivisor.times(divisor);
  }
  return dividend.div(totalDivisor);
};

const getRoundingIncrement = ({ unit, quantityRule }) =>
  quantityRule?.roundingIncrement || (unit === 'each' ? 1 : null);

/** Converts `line.measuredValue` by a rule that has no errors. */
export const calculateQuantity = line => {
  const increment = getRoundingIncrement(line);
  const quantity = increment
    ? convertMeasuredValue(line, increment)
        .round(0, Big.roundUp)
        .times(increment)
    : convertMeasuredValue(line).round(2, Big.roundHalfUp);
  return quantity.toNumber();
};

/**
 * Returns the arithmetic in words, such as `640 sq ft × 3 in = 5.93 yd³,
 * rounded up to` and `6 yd³`.
 * @returns {{ calculation: string, result: string }}
 */
export const describeQuantity = line => {
  const measuredUnit = getMeasurementBasis(line) === 'area' ? 'sqft' : 'ft';
  const measuredText = formatQuantity(line.measuredValue, measuredUnit);
  const factorText = getFactors(line)
    .map(factor => factor.text)
    .join(' ');
  const exactQuantity = convertMeasuredValue(line).round(2).toNumber();
  const quantity = calculateQuantity(line);
  const steps = [
    factorText ? `${measuredText} ${factorText} =` : 'Measured',
    quantity !== exactQuantity &&
      `${formatQuantity(exactQuantity, line.unit)}, rounded up to`,
  ];
  return {
    calculation: steps.filter(Boolean).join(' '),
    result: formatQuantity(quantity, line.unit),
  };
};
