import isDeepEqual from 'fast-deep-equal';
import { pickFields } from '../records/recordTypes.js';

/**
 * Fields that only make sense together, and so are merged as one value.
 *
 * @typedef {object} FieldGroup
 * @property {string[]} fields The first one names the group in a Conflict.
 * @property {(source: object) => unknown} getComparable
 */

/**
 * @typedef {object} Conflict
 * @property {string} field `line` when one side removed a line that the other edited.
 * @property {object} [mine] The record or line on this phone.
 * @property {object} [theirs] The record or line on the server.
 * @property {string} [lineId]
 */

/** @returns {FieldGroup} */
export const createFieldGroup = (...fields) => ({
  fields,
  getComparable: source => fields.map(field => source[field] ?? null),
});

const isGroupEqual = (group, first, second) =>
  isDeepEqual(group.getComparable(first), group.getComparable(second));

export const areGroupsEqual = (groups, first, second) =>
  groups.every(group => isGroupEqual(group, first, second));

/**
 * Takes each group from the side that changed it. Where both did, and differ,
 * it takes `preferredSide` and reports a Conflict.
 *
 * @param {FieldGroup[]} groups
 * @param {{ base: object, mine: object, theirs: object }} sides
 * @param {'mine' | 'theirs'} preferredSide
 * @returns {{ value: object, conflicts: Conflict[] }}
 */
export const mergeFields = (groups, sides, preferredSide) => {
  const { base, mine, theirs } = sides;
  const value = {};
  const conflicts = [];
  for (const group of groups) {
    let source = mine;
    if (isGroupEqual(group, mine, base) || isGroupEqual(group, mine, theirs)) {
      source = theirs;
    } else if (!isGroupEqual(group, theirs, base)) {
      source = sides[preferredSide];
      conflicts.push({ field: group.fields[0], mine, theirs });
    }
    Object.assign(value, pickFields(source, group.fields));
  }
  return { value, conflicts };
};
