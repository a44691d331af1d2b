import {
  formatCount,
  formatNumber,
  formatUnitPrice,
} from '../../../../backend/domain/formatting';
import { isPackage } from '../../../../backend/domain/serviceOffers';
import { getUnitName } from '../../../../backend/domain/units';
import { formatVisitRate } from '../../../../backend/domain/visitPricing';

const RULE_SUFFIXES = {
  depthInches: ' in deep',
  wastePct: '% waste',
  tonsPerCubicYard: ' tons per yd³',
  spacingInches: ' in apart',
  coverageSquareFeet: ' sq ft coverage',
  roundingIncrement: ' rounding',
};

/** Formats those of `fields` that a `quantityRule` sets: `['3 in deep', '10% waste']`. */
export const formatRuleFields = (rule, fields = Object.keys(RULE_SUFFIXES)) =>
  fields
    .filter(field => rule?.[field] > 0)
    .map(field => formatNumber(rule[field]) + RULE_SUFFIXES[field]);

/** Formats the price of a price item or line: `$95.00 per yd³`, `$85.00 each`. */
export const formatServiceRate = (
  { unit, unitPrice, visitPricing },
  currency,
) =>
  visitPricing
    ? formatVisitRate(visitPricing, currency)
    : `${formatUnitPrice(unitPrice, currency)} ${unit === 'each' ? 'each' : `per ${getUnitName(unit)}`}`;

export const formatPackageSize = lines =>
  `Package · ${formatCount(lines.length, 'item')}`;

/** `entry` is a PriceItem or a LineItemTemplate. */
export const describeEntry = (entry, currency) =>
  isPackage(entry)
    ? formatPackageSize(entry.items)
    : formatServiceRate(entry, currency);
