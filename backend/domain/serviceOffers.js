import {
  createServiceLine,
  linkLine,
  priceLineWithShapes,
} from './lineBuilding.js';
import { findLineErrors } from './lineItems.js';
import { sumAmounts } from './money.js';
import { applyPackage } from './packages.js';
import { getCountedLines } from './pricing.js';
import { findQuantityRuleErrors, getMeasurementBasis } from './quantities.js';
import { STARTER_PRICE_ITEMS } from './starterPriceList.js';

/**
 * @typedef {object} Offer A service or package, priced for some shapes.
 * @property {string} id The id of its PriceItem or LineItemTemplate.
 * @property {string} name
 * @property {boolean} isPackage
 * @property {object[]} lines Priced lines without ids.
 * @property {number} total
 */

const MAX_OFFER_COUNT = 60;

const STARTER_NAMES = STARTER_PRICE_ITEMS.map(item => item.name);

/** Whether a price list entry is a LineItemTemplate, not a PriceItem. */
export const isPackage = entry => Boolean(entry.items);

/** Packages, then the company's own services, then the starter ones in their usual order. */
export const comparePriceListEntries = (first, second) =>
  isPackage(second) - isPackage(first) ||
  STARTER_NAMES.indexOf(first.name) - STARTER_NAMES.indexOf(second.name) ||
  first.name.localeCompare(second.name);

/** An edging line matches every service that is priced by the foot. */
const matchesLabel = (entry, label) =>
  entry.label === label || (label === 'edging' && entry.unit === 'ft');

/** @returns {Offer} */
export const createOffer = (entry, shapes) => {
  const lines = isPackage(entry)
    ? applyPackage(entry, shapes)
    : [priceLineWithShapes(linkLine(createServiceLine(entry), shapes), shapes)];
  return {
    id: entry.id,
    name: entry.name,
    isPackage: isPackage(entry),
    lines,
    total: sumAmounts(getCountedLines(lines).map(line => line.lineTotal)),
  };
};

/** Whether every line of the offer has a quantity. */
export const isOfferComplete = offer =>
  offer.lines.every(line => findLineErrors(line).length === 0);

const canMeasureEntry = (entry, shapes) => {
  if (isPackage(entry)) {
    return isOfferComplete(createOffer(entry, shapes));
  }
  const line = linkLine(entry, shapes);
  const hasArea = shapes.some(shape => shape.kind === 'area');
  return (
    findQuantityRuleErrors(line).length === 0 &&
    (hasArea || getMeasurementBasis(line) !== 'area')
  );
};

/**
 * Prices the entries that match `label` on `shapes`. The other entries that these
 * shapes can measure follow with `includesOthers`, or if none matches.
 * @returns {{ offers: Offer[], includesOthers: boolean }}
 */
export const listOffers = (
  entries,
  { label, shapes, includesOthers = false },
) => {
  // A service whose rule is incomplete is offered, to be completed by hand.
  const matchingEntries = entries.filter(
    entry =>
      matchesLabel(entry, label) &&
      (!isPackage(entry) || canMeasureEntry(entry, shapes)),
  );
  const hasOthers = includesOthers || matchingEntries.length === 0;
  const otherEntries = entries.filter(
    entry =>
      hasOthers &&
      !matchesLabel(entry, label) &&
      canMeasureEntry(entry, shapes),
  );
  return {
    offers: [...matchingEntries, ...otherEntries]
      .slice(0, MAX_OFFER_COUNT)
      .map(entry => createOffer(entry, shapes)),
    includesOthers: hasOthers,
  };
};

const isSameService = (first, second) =>
  (first.priceItemId ?? first.description) ===
    (second.priceItemId ?? second.description) &&
  first.measurementIds.length === second.measurementIds.length &&
  first.measurementIds.every(id => second.measurementIds.includes(id));

/** Returns the lines of `items` that came from `offer`; none unless all did. */
export const findOfferLines = (offer, items) => {
  const lines = offer.lines.map(offeredLine =>
    items.find(line => isSameService(line, offeredLine)),
  );
  return lines.every(Boolean) ? lines : [];
};
