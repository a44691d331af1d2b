import { mapRecordTypes, RECORD_TYPES } from '../records/recordTypes.js';
import {
  areGroupsEqual,
  createFieldGroup,
  findFieldDifferences,
  mergeFields,
} from './mergeFields.js';
import {
  areLinesEqual,
  findLineDifferences,
  mergeLines,
} from './mergeLines.js';

const COMPOUND_FIELDS = {
  properties: [
    ['address', 'lat', 'lng', 'placeId'],
    ['boundary', 'boundarySource'],
  ],
  measurements: [['geometry', 'areaUnderCanopy']],
};

const GROUPS_BY_TYPE = mapRecordTypes(type => {
  const compoundFields = COMPOUND_FIELDS[type] ?? [];
  const singleFields = RECORD_TYPES[type].inputFields.filter(
    field => field !== 'items' && !compoundFields.flat().includes(field),
  );
  return [
    ...singleFields.map(field => createFieldGroup(field)),
    ...compoundFields.map(fields => createFieldGroup(...fields)),
  ];
});

/** Compares what users enter. Null stands for a record that does not exist. */
export const isSameInput = (type, first, second) =>
  first && second
    ? areGroupsEqual(GROUPS_BY_TYPE[type], first, second) &&
      areLinesEqual(first.items, second.items)
    : !first && !second;

/** @returns {import('./mergeFields').Difference[]} */
export const findDifferences = (type, mine, theirs) => [
  ...findFieldDifferences(GROUPS_BY_TYPE[type], mine, theirs),
  ...findLineDifferences(mine.items, theirs.items),
];

/**
 * Applies the changes from `base` to `mine` onto `theirs`.
 *
 * @param {{ base: object | null, mine: object, theirs: object }} versions
 * @param {'mine' | 'theirs'} [preferredSide] Decides what both sides changed.
 */
export const mergeRecord = (
  type,
  { base, mine, theirs },
  preferredSide = 'mine',
) => {
  const sides = { base: base ?? {}, mine, theirs };
  const fields = mergeFields(GROUPS_BY_TYPE[type], sides, preferredSide);
  return RECORD_TYPES[type].inputFields.includes('items')
    ? { ...fields, items: mergeLines(sides, preferredSide) }
    : fields;
};

/** A conflict is whatever in a merge depends on the preferred side. */
export const findConflicts = (type, versions) =>
  findDifferences(
    type,
    mergeRecord(type, versions, 'mine'),
    mergeRecord(type, versions, 'theirs'),
  );
