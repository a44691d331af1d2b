const TEXT_FIELDS = [
  'name',
  'phone',
  'notes',
  'address',
  'label',
  'text',
  'description',
  'reference',
];

/** Returns the markers in a record or a line. */
export const findMarkers = (source = {}) => [
  ...TEXT_FIELDS.flatMap(field => source[field]?.match(/(?<=#)\d+/g) ?? []).map(
    Number,
  ),
  ...(source.unitPrice ? [source.unitPrice] : []),
  ...(source.items ?? []).flatMap(findMarkers),
];

/** The server trims the spaces, so its copy differs from the one that was sent. */
export const formatMarker = marker => ` #${marker} `;

/**
 * The simulation's oracle. Every value that a user enters is a unique number,
 * its marker. A saved marker must reach the server, once, unless a user who
 * could see it overwrote, deleted or rejected it.
 */
export const createLedger = () => {
  const savedMarkers = new Set();
  const removalCounts = new Map();
  let lastMarker = 0;

  const countRemovals = (source, increment) =>
    findMarkers(source).forEach(marker =>
      removalCounts.set(marker, (removalCounts.get(marker) ?? 0) + increment),
    );

  return {
    /** Markers that a user chose to copy into a new draft. */
    copiedMarkers: new Set(),
    deletedIds: new Set(),
    /** Records that a user chose to keep despite a deletion. */
    keptIds: new Set(),
    /** Shapes whose deletion was at least attempted. */
    unlinkedShapeIds: new Set(),
    shapeIdsByLineId: new Map(),

    createMarker() {
      lastMarker += 1;
      return lastMarker;
    },
    recordSaved: source =>
      findMarkers(source).forEach(marker => savedMarkers.add(marker)),
    recordRemoved: source => countRemovals(source, 1),
    recordUndone: source => countRemovals(source, -1),
    getExpectedMarkers: () =>
      [...savedMarkers].filter(marker => !removalCounts.get(marker)),
  };
};
