import { calculateTotals } from './pricing.js';

/** Returns a proposal's lines and totals with only these options selected. */
export const selectOptionalLines = (proposal, selectedItemIds) => {
  const items = proposal.items.map(line => ({
    ...line,
    isSelected: line.isOptional && selectedItemIds.includes(line.id),
  }));
  return { items, ...calculateTotals({ ...proposal, items }) };
};
