import { calculateTotals, getCountedLines } from './pricing.js';

/** Returns a proposal's lines and totals with only these options selected. */
export const selectOptionalLines = (proposal, selectedItemIds) => {
  const items = proposal.items.map(line => ({
    ...line,
    isSelected: line.isOptional && selectedItemIds.includes(line.id),
  }));
  return { items, ...calculateTotals({ ...proposal, items }) };
};

/** Returns an accepted proposal's lines for its invoice, where none is optional. */
export const getInvoicedLines = proposal =>
  getCountedLines(proposal.items).map(line => ({
    ...line,
    isOptional: false,
    isSelected: false,
  }));
