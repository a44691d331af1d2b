import {
  formatDate,
  formatMeasurement,
  formatMoney,
  formatNumber,
  formatQuantity,
  formatUnitPrice,
} from '../../../backend/domain/formatting';
import {
  getGeometryKind,
  measureGeometry,
} from '../../../backend/domain/geometry';
import { getLabelName } from '../../../backend/domain/labels';
import { getUnitName } from '../../../backend/domain/units';
import { formatVisitRate } from '../../../backend/domain/visitPricing';
import { formatRuleFields } from '../../components/documents/services/priceListText';

const formatText = text => text;

const formatPercent = percent => `${formatNumber(percent)}%`;

const formatGeometry = geometry =>
  formatMeasurement({
    kind: getGeometryKind(geometry),
    value: measureGeometry(geometry),
  });

const formatRule = rule => formatRuleFields(rule).join(', ') || 'As measured';

const formatVisitPricing = (visitPricing, currency) =>
  `${formatVisitRate(visitPricing, currency)}, ${formatMoney(visitPricing.minimumCharge, currency)} minimum`;

const formatLineQuantity = (qty, currency, line) =>
  formatQuantity(qty, line.unit) +
  (line.measurementIds?.length > 0 ? ', measured' : '');

const formatLocation = (address, currency, { lat, lng }) =>
  typeof lat === 'number'
    ? `${address} (pin at ${lat.toFixed(5)}, ${lng.toFixed(5)})`
    : address;

// Each formatter takes the value, the currency, and the record or line.
const FIELDS = {
  name: ['Name', formatText],
  email: ['Email', formatText],
  phone: ['Phone', formatText],
  billingAddress: ['Billing address', formatText],
  notes: ['Notes', formatText],
  text: ['Note', formatText],
  type: ['Type', formatText],
  address: ['Address', formatLocation],
  boundary: ['Lot line', formatGeometry],
  geometry: ['Outline', formatGeometry],
  label: ['Label', getLabelName],
  discount: ['Discount', formatMoney],
  depositPct: ['Deposit', formatPercent],
  validUntil: ['Valid until', formatDate],
  dueDate: ['Due date', formatDate],
  description: ['Description', formatText],
  qty: ['Quantity', formatLineQuantity],
  unit: ['Unit', unit => getUnitName(unit)],
  unitPrice: ['Price', formatUnitPrice],
  unitCost: ['Cost', formatUnitPrice],
  markupPct: ['Markup', formatPercent],
  quantityRule: ['Calculation', formatRule],
  visitPricing: ['Visit price', formatVisitPricing],
};

const OTHER_FIELD = ['Other details', () => 'Changed'];

/**
 * @param {import('../../store/merge/mergeFields').Conflict} conflict
 * @returns {{ label: string, mine: string, theirs: string }}
 */
export const describeConflict = ({ field, mine, theirs, lineId }, currency) => {
  if (field === 'line') {
    const describeLine = line =>
      line ? 'Edited this line' : 'Removed this line';
    return {
      label: (mine ?? theirs).description,
      mine: describeLine(mine),
      theirs: describeLine(theirs),
    };
  }
  const [name, formatValue] = FIELDS[field] ?? OTHER_FIELD;
  const describeSide = source =>
    (source[field] ?? '') === ''
      ? 'Left blank'
      : formatValue(source[field], currency, source);
  return {
    label: lineId ? `${mine.description} · ${name}` : name,
    mine: describeSide(mine),
    theirs: describeSide(theirs),
  };
};

/** Returns the reason. A field error is prefixed with its line and field. */
export const describeProblem = ({ problem, lastValue }) => {
  const lines = (problem.errors ?? []).map(({ field, message }) => {
    const [, lineIndex, fieldName] = field.match(/^(?:items\[(\d+)\]\.)?(\w*)/);
    const label = [
      lastValue.items?.[lineIndex]?.description,
      FIELDS[fieldName]?.[0],
    ]
      .filter(Boolean)
      .join(' · ');
    return label ? `${label}: ${message}` : message;
  });
  return lines.join('\n') || problem.message;
};
