import isDeepEqual from 'fast-deep-equal';
import { pickFields } from '../records/recordTypes.js';

/**
 * Fields that only make sense together, and so are merged as one value.
 *
 * @typedef {object} FieldGroup
 * @property {string[]} fields The first one names the group in a Difference.
 * @property {(source: object) => unknown} getComparable
 */

/**
 * @typedef {object} Difference
 * @property {string} field `line` when only one side has the line.
 * @property {object} [mine] A record, or a line when `lineId` is set.
 * @property {object} [theirs]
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

/** @returns {Difference[]} */
export const findFieldDifferences = (groups, mine, theirs) =>
  groups
    .filter(group => !isGroupEqual(group, mine, theirs))
    .map(group => ({ field: group.fields[0], mine, theirs }));

const chooseSide = (group, { base, mine, theirs }, preferredSide) => {
  if (isGroupEqual(group, mine, base)) {
    return 'theirs';
  }
  return isGroupEqual(group, theirs, base) ? 'mine' : preferredSide;
};

/**
 * Takes each group from the side that changed it, and from `preferredSide`
 * where both did.
 *
 * @param {FieldGroup[]} groups
 * @param {{ base: object, mine: object, theirs: object }} sides
 * @param {'mine' | 'theirs'} preferredSide
 */
export const mergeFields = (groups, sides, preferredSide) =>
  Object.assign(
    {},
    ...groups.map(group =>
      pickFields(sides[chooseSide(group, sides, preferredSide)], group.fields),
    ),
  );
