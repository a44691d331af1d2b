import {
  formatCount,
  formatUnitPrice,
} from '../../../../backend/domain/formatting';
import {
  buildSearchText,
  getSearchTerms,
  matchesSearchTerms,
} from '../../../../backend/domain/search';
import { getLabelName } from '../../../../backend/domain/labels';
import { isPackage } from '../../../../backend/domain/serviceOffers';
import { getUnitName } from '../../../../backend/domain/units';
import { formatVisitRate } from '../../../../backend/domain/visitPricing';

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

export const searchEntries = (entries, query) => {
  const terms = getSearchTerms(query);
  return terms.length === 0
    ? entries
    : entries.filter(({ name, label }) =>
        matchesSearchTerms(buildSearchText([name, getLabelName(label)]), terms),
      );
};
