import isDeepEqual from 'fast-deep-equal';
import { LINE_INPUT_FIELDS } from '../../../backend/domain/inputFields.js';
import {
  areGroupsEqual,
  createFieldGroup,
  findFieldDifferences,
  mergeFields,
} from './mergeFields.js';

const isLinked = line => line.measurementIds?.length > 0;

const isQuantityDerived = line => isLinked(line) && line.unit !== 'visit';

const isPriceDerived = line =>
  isLinked(line) && line.unit === 'visit' && Boolean(line.visitPricing);

// Derived values are left out of every comparison: they are nobody's edit.
const DERIVABLE_GROUPS = [
  {
    fields: ['qty', 'measurementIds', 'hasDeletedShapes'],
    getComparable: line => [
      isQuantityDerived(line) ? null : line.qty,
      line.measurementIds ?? [],
      Boolean(line.hasDeletedShapes),
    ],
  },
  {
    fields: ['unitPrice'],
    getComparable: line => (isPriceDerived(line) ? null : line.unitPrice),
  },
];

const DERIVABLE_FIELDS = DERIVABLE_GROUPS.flatMap(group => group.fields);

const LINE_GROUPS = [
  ...LINE_INPUT_FIELDS.filter(field => !DERIVABLE_FIELDS.includes(field)).map(
    field => createFieldGroup(field),
  ),
  ...DERIVABLE_GROUPS,
];

const isSameLine = (first, second) =>
  areGroupsEqual(LINE_GROUPS, first, second);

export const areLinesEqual = (first = [], second = []) =>
  first.length === second.length &&
  first.every((line, index) => isSameLine(line, second[index]));

const dropLineLinks = (line, isShapeDeleted) => {
  if (!line.measurementIds?.some(isShapeDeleted)) {
    return line;
  }
  const measurementIds = line.measurementIds.filter(id => !isShapeDeleted(id));
  return {
    ...line,
    measurementIds,
    hasDeletedShapes: measurementIds.length === 0,
  };
};

/** Removes a document's links to deleted shapes, as the server does. */
export const dropDeletedLinks = (record, isShapeDeleted) =>
  record?.items
    ? {
        ...record,
        items: record.items.map(line => dropLineLinks(line, isShapeDeleted)),
      }
    : record;

/** A side that lacks the line is undefined, and so is a removed line. */
const mergeLine = (sides, preferredSide) => {
  const { base, mine, theirs } = sides;
  if (mine && theirs) {
    return mergeFields(
      LINE_GROUPS,
      { base: base ?? {}, mine, theirs },
      preferredSide,
    );
  }
  const remainingLine = mine ?? theirs;
  if (!base) {
    return remainingLine;
  }
  return isSameLine(base, remainingLine) ? undefined : sides[preferredSide];
};

const indexLines = (lines = []) => new Map(lines.map(line => [line.id, line]));

/** Returns `primaryIds`, with each other id placed before its successor. */
const interleaveIds = (primaryIds, secondaryIds) => {
  const ids = [...primaryIds];
  let insertionIndex = ids.length;
  for (const id of [...secondaryIds].reverse()) {
    if (ids.includes(id)) {
      insertionIndex = ids.indexOf(id);
    } else {
      ids.splice(insertionIndex, 0, id);
    }
  }
  return ids;
};

const mergeOrder = (base, mine, theirs) => {
  const [myIds, theirIds] = [[...mine.keys()], [...theirs.keys()]];
  const isMineInBaseOrder = isDeepEqual(
    myIds.filter(id => base.has(id)),
    [...base.keys()].filter(id => mine.has(id)),
  );
  return isMineInBaseOrder
    ? interleaveIds(theirIds, myIds)
    : interleaveIds(myIds, theirIds);
};

/** Merges the `items` of three versions of a document, by line id and field. */
export const mergeLines = (sides, preferredSide) => {
  const base = indexLines(sides.base.items);
  const mine = indexLines(sides.mine.items);
  const theirs = indexLines(sides.theirs.items);
  return mergeOrder(base, mine, theirs)
    .map(id =>
      mergeLine(
        { base: base.get(id), mine: mine.get(id), theirs: theirs.get(id) },
        preferredSide,
      ),
    )
    .filter(Boolean);
};

/** @returns {import('./mergeFields').Difference[]} Ignores the lines' order. */
export const findLineDifferences = (myItems, theirItems) => {
  const [myLines, theirLines] = [indexLines(myItems), indexLines(theirItems)];
  return [...new Set([...myLines.keys(), ...theirLines.keys()])].flatMap(
    lineId => {
      const [mine, theirs] = [myLines.get(lineId), theirLines.get(lineId)];
      const differences =
        mine && theirs
          ? findFieldDifferences(LINE_GROUPS, mine, theirs)
          : [{ field: 'line', mine, theirs }];
      return differences.map(difference => ({ ...difference, lineId }));
    },
  );
};
