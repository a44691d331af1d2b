/**
 * The drawing tools. `kind` is the kind of geometry that the user outlines.
 * `closedHint` replaces `hint` once the outline is closed.
 */
export const TOOLS = {
  area: {
    kind: 'area',
    title: 'New area',
    defaultLabel: 'turf',
    canSnap: true,
    hasRectangle: true,
  },
  line: {
    kind: 'length',
    title: 'New line',
    defaultLabel: 'edging',
    canSnap: true,
  },
  cutOut: {
    kind: 'area',
    title: 'Cut-out',
    hint: 'Outline what to leave out, like a pool or a shed. Cross an edge to trim it.',
    closedHint: 'Drag or turn the rectangle to cover what to leave out.',
    hasRectangle: true,
  },
  split: {
    kind: 'length',
    title: 'Split line',
    hint: 'Draw a line across the area, like between the front and back lawn.',
  },
  lot: {
    kind: 'area',
    title: 'Lot line',
    hint: 'Tap each corner of the lot. Auto-measure stays inside it.',
    closedHint:
      'Drag the corners to the edges of the lot. Auto-measure stays inside it.',
  },
};
