import { mapRecordTypes, RECORD_TYPES } from '../records/recordTypes.js';
import {
  areGroupsEqual,
  createFieldGroup,
  mergeFields,
} from './mergeFields.js';
import { areLinesEqual, mergeLines } from './mergeLines.js';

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

/**
 * Applies the difference between `base` and `mine` to `theirs`.
 *
 * @param {{ base: object | null, mine: object, theirs: object }} versions
 * @param {'mine' | 'theirs'} [preferredSide] Decides the fields in conflict.
 * @returns {{ value: object, conflicts: import('./mergeFields').Conflict[] }}
 */
export const mergeRecord = (
  type,
  { base, mine, theirs },
  preferredSide = 'mine',
) => {
  const sides = { base: base ?? {}, mine, theirs };
  const fields = mergeFields(GROUPS_BY_TYPE[type], sides, preferredSide);
  if (!RECORD_TYPES[type].inputFields.includes('items')) {
    return fields;
  }
  const { items, conflicts } = mergeLines(sides, preferredSide);
  return {
    value: { ...fields.value, items },
    conflicts: [...fields.conflicts, ...conflicts],
  };
};
