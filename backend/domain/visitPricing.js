import Big from 'big.js';
import { formatMoney, formatQuantity, formatUnitPrice } from './formatting.js';
import { roundToCents } from './money.js';
import { SQUARE_FEET_PER_ACRE } from './units.js';

const calculateAreaPrice = (visitPricing, squareFeet) =>
  roundToCents(
    Big(squareFeet)
      .times(visitPricing.pricePerRateArea)
      .div(visitPricing.rateAreaSquareFeet),
  );

export const isMinimumCharged = (visitPricing, squareFeet) =>
  calculateAreaPrice(visitPricing, squareFeet) < visitPricing.minimumCharge;

export const calculateVisitPrice = (visitPricing, squareFeet) =>
  Math.max(
    calculateAreaPrice(visitPricing, squareFeet),
    visitPricing.minimumCharge,
  );

/** `$5.50 per 1,000 sq ft`, `$95.00 per acre` */
export const formatVisitRate = (
  { pricePerRateArea, rateAreaSquareFeet },
  currency,
) => {
  const rateArea =
    rateAreaSquareFeet === SQUARE_FEET_PER_ACRE
      ? 'acre'
      : formatQuantity(rateAreaSquareFeet, 'sqft');
  return `${formatUnitPrice(pricePerRateArea, currency)} per ${rateArea}`;
};

/**
 * Returns the arithmetic of a linked visit line in words.
 * @returns {{ calculation: string, result: string }}
 */
export const describeVisitPrice = (
  { visitPricing, measuredValue },
  currency,
) => {
  const product = `${formatQuantity(measuredValue, 'sqft')} at ${formatVisitRate(visitPricing, currency)} =`;
  const areaPrice = calculateAreaPrice(visitPricing, measuredValue);
  const visitPrice = calculateVisitPrice(visitPricing, measuredValue);
  return {
    calculation: isMinimumCharged(visitPricing, measuredValue)
      ? `${product} ${formatMoney(areaPrice, currency)}, raised to the minimum of`
      : product,
    result: `${formatMoney(visitPrice, currency)} a visit`,
  };
};
