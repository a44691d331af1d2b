import { maxBy } from 'es-toolkit';

const NO_MATCH = -1;

const scoreMatch = (entry, { contactKeys, addressKey }) => {
  const pairs = contactKeys.map((key, index) => [
    key,
    entry.contactKeys[index],
  ]);
  const equalPairs = pairs.filter(([first, second]) => first === second);
  const sharedCount =
    equalPairs.filter(([key]) => key).length +
    Number(entry.propertyPlan.hasAddress(addressKey));
  const hasConflict = pairs.some(
    ([first, second]) => first && second && first !== second,
  );
  return hasConflict && sharedCount === 0
    ? NO_MATCH
    : sharedCount + equalPairs.length;
};

/**
 * Chooses among the clients that have a row's name: one that shares an email,
 * phone or address with the row, or that contradicts none of them. An email
 * without the name identifies nobody, since a manager serves several clients.
 * @param {import('./createClientPlan.js').ClientEntry[]} candidates
 */
export const findMatchingEntry = (candidates, rowKeys) => {
  const bestEntry = maxBy(candidates, entry => scoreMatch(entry, rowKeys));
  return bestEntry && scoreMatch(bestEntry, rowKeys) !== NO_MATCH
    ? bestEntry
    : null;
};
