import {
  formatMoney,
  formatQuantity,
} from '../../../backend/domain/formatting';
import {
  compareLabels,
  getLabelColor,
  getLabelName,
} from '../../../backend/domain/labels';
import { getConversionFields } from '../../../backend/domain/quantities';
import {
  comparePriceListEntries,
  isPackage,
} from '../../../backend/domain/serviceOffers';
import { formatRuleFields } from '../../components/documents/services/priceListText';

// The density is left out, so that the facts fit beside the price.
const getListedRuleFields = item => [
  ...getConversionFields(item).filter(field => field !== 'tonsPerCubicYard'),
  'wastePct',
];

const listServiceFacts = item => [
  !item.active && 'Not offered',
  item.unit === 'visit' && formatQuantity(item.defaultQty, 'visit'),
  ...formatRuleFields(item.quantityRule, getListedRuleFields(item)),
  item.quantityRule?.measurementBasis === 'perimeter' && 'Around the edge',
  !item.isTaxable && 'No tax',
];

/** Returns a package's items, or how a service is measured: `3 in deep · 10% waste`. */
export const describeEntryDetails = (entry, currency) => {
  if (isPackage(entry)) {
    return entry.items.map(line => line.description).join(', ');
  }
  const minimumCharge = entry.visitPricing?.minimumCharge;
  return [
    ...listServiceFacts(entry),
    minimumCharge > 0 && `${formatMoney(minimumCharge, currency)} minimum`,
  ]
    .filter(Boolean)
    .join(' · ');
};

const getSection = entry => {
  if (isPackage(entry)) {
    return { rank: 0, title: 'Packages', label: '' };
  }
  const { label } = entry;
  if (!label) {
    return { rank: 2, title: 'Other services', label: '' };
  }
  return {
    rank: 1,
    title: getLabelName(label),
    label,
    color: getLabelColor(entry),
  };
};

/** Returns `{ id, entry, heading }` rows in sections; only a section's first row has a `heading`. */
export const buildPriceListRows = entries =>
  entries
    .map(entry => ({ entry, section: getSection(entry) }))
    .sort(
      (first, second) =>
        first.section.rank - second.section.rank ||
        compareLabels(first.section.label, second.section.label) ||
        comparePriceListEntries(first.entry, second.entry),
    )
    .map(({ entry, section }, index, rows) => ({
      id: entry.id,
      entry,
      heading:
        rows[index - 1]?.section.title === section.title ? null : section,
    }));
