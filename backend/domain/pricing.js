import Big from 'big.js';
import { formatMoney } from './formatting.js';
import { LIMITS } from './limits.js';
import { findLineErrors, priceLine } from './lineItems.js';
import {
  calculatePercentage,
  roundToCents,
  subtractAmount,
  sumAmounts,
} from './money.js';

const sumLineTotals = lines => sumAmounts(lines.map(line => line.lineTotal));

/** An optional line counts toward the totals only once it is selected. */
export const isLineCounted = line => !line.isOptional || line.isSelected;

export const getCountedLines = items => items.filter(isLineCounted);

export const getMaximumDiscount = items =>
  sumLineTotals(items.filter(line => !line.isOptional));

export const capDiscount = ({ items, discount }) =>
  Math.min(discount, getMaximumDiscount(items));

export const getClientTaxRate = (company, client) =>
  client?.isTaxExempt ? 0 : company.taxRatePct;

/**
 * Sums priced lines. Tax rounds once, on the taxable lines' share of the
 * discounted subtotal.
 */
export const calculateTotals = ({
  items,
  taxRatePct,
  discount = 0,
  depositPct = 0,
}) => {
  const lines = getCountedLines(items);
  const itemsTotal = sumLineTotals(lines);
  const taxableTotal = sumLineTotals(lines.filter(line => line.isTaxable));
  const subtotal = subtractAmount(itemsTotal, capDiscount({ items, discount }));
  const tax =
    taxableTotal === 0
      ? 0
      : roundToCents(
          Big(subtotal)
            .times(taxableTotal)
            .times(taxRatePct)
            .div(Big(itemsTotal).times(100)),
        );
  const total = sumAmounts([subtotal, tax]);
  const depositAmount = calculatePercentage(total, depositPct);
  return { itemsTotal, subtotal, tax, total, depositAmount };
};

/**
 * Returns every derived value of a draft proposal or invoice. A shape edit can
 * shrink the lines below the discount: it then stays as typed, the totals cap
 * it, and findPricingErrors stops the document from being sent.
 * @param {{ items: object[], discount?: number, depositPct?: number }} draft
 * @param {{ company: object, client: object, measurements?: object[] }} context
 */
export const priceDraft = (draft, { company, client, measurements = [] }) => {
  const measurementsById = new Map(
    measurements.map(shape => [shape.id, shape]),
  );
  const items = draft.items.map(line => priceLine(line, measurementsById));
  const pricing = {
    items,
    currency: company.currency,
    taxRatePct: getClientTaxRate(company, client),
    discount: draft.discount ?? 0,
  };
  return {
    ...pricing,
    ...calculateTotals({ ...pricing, depositPct: draft.depositPct }),
  };
};

/**
 * Checks priced lines against the discount as it was typed.
 * @returns {{ field: string, message: string }[]}
 */
export const findPricingErrors = ({ items, discount, currency }) => {
  const errors = items.flatMap((line, index) =>
    findLineErrors(line).map(({ field, message }) => ({
      field: `items[${index}].${field}`,
      message,
    })),
  );
  const maximumDiscount = getMaximumDiscount(items);
  if (discount > maximumDiscount) {
    errors.push({
      field: 'discount',
      message: `The discount can be at most ${formatMoney(maximumDiscount, currency)}.`,
    });
  }
  if (sumLineTotals(items) > LIMITS.amount) {
    errors.push({
      field: 'items',
      message: `The items can total at most ${formatMoney(LIMITS.amount, currency)}.`,
    });
  }
  return errors;
};

/**
 * As findPricingErrors, for saving a draft. A stored discount that a shape edit
 * made too large passes while it is unchanged, so that it blocks only sending.
 * @param {object} pricing From priceDraft.
 * @param {object} [storedDraft]
 */
export const findDraftSaveErrors = (pricing, storedDraft) =>
  findPricingErrors(
    pricing.discount === storedDraft?.discount
      ? { ...pricing, discount: capDiscount(pricing) }
      : pricing,
  );

/**
 * Returns the margin, after the discount, of the counted lines that have a
 * `unitCost`; null when there is no revenue from such a line.
 * @returns {{ profit: number, marginPct: number, isPartial: boolean } | null}
 */
export const calculateMargin = ({ items, itemsTotal, subtotal }) => {
  const lines = getCountedLines(items);
  const costedLines = lines.filter(line => typeof line.unitCost === 'number');
  const costedTotal = sumLineTotals(costedLines);
  if (costedTotal === 0 || subtotal === 0) {
    return null;
  }
  const revenue = Big(costedTotal).times(subtotal).div(itemsTotal);
  const profit = revenue.minus(
    sumAmounts(costedLines.map(line => Big(line.unitCost).times(line.qty))),
  );
  return {
    profit: roundToCents(profit),
    marginPct: profit.times(100).div(revenue).round().toNumber(),
    isPartial: costedLines.length < lines.length,
  };
};
