import { readPixel } from './raster.js';

/** East, south, west and north: each is a right turn from the one before. */
const HEADINGS = [
  [1, 0],
  [0, 1],
  [-1, 0],
  [0, -1],
];

/** From a pixel corner, the pixel ahead and to the right of each heading. */
const RIGHT_PIXEL_OFFSETS = [
  [0, 0],
  [-1, 0],
  [-1, -1],
  [0, -1],
];

const EAST = 0;

/** `quadrant` counts right turns from the pixel ahead and to the right. */
const readQuadrant = (regionIds, x, y, quadrant) => {
  const offset = RIGHT_PIXEL_OFFSETS[quadrant % 4];
  return readPixel(regionIds, x + offset[0], y + offset[1]);
};

/**
 * Follows pixel edges with the region on the right, from the top edge of pixel
 * `startIndex`. Adds each pixel whose top edge it follows to `tracedIndexes`.
 */
const traceRing = (regionIds, startIndex, tracedIndexes) => {
  const { width } = regionIds;
  const id = regionIds.values[startIndex];
  const ring = [];
  let x = startIndex % width;
  let y = Math.floor(startIndex / width);
  let heading = EAST;
  do {
    if (heading === EAST) {
      tracedIndexes.add(y * width + x);
    }
    x += HEADINGS[heading][0];
    y += HEADINGS[heading][1];
    const aheadRight = readQuadrant(regionIds, x, y, heading);
    const behindLeft = readQuadrant(regionIds, x, y, heading + 2);
    const aheadLeft = readQuadrant(regionIds, x, y, heading + 3);
    if (aheadRight !== id || aheadLeft !== behindLeft) {
      ring.push([x, y]);
    }
    if (aheadLeft === id) {
      heading = (heading + 3) % 4;
    } else if (aheadRight !== id) {
      heading = (heading + 1) % 4;
    }
  } while (heading !== EAST || y * width + x !== startIndex);
  return [...ring, ring[0]];
};

/**
 * Returns a region's outline along pixel edges: the outer ring, then its holes.
 * There is a vertex at each turn and wherever the adjacent region changes, so
 * neighbors have identical vertices on a common border. No ring touches itself.
 *
 * @returns {import('./raster.js').Point[][]}
 */
export const traceRegion = (regionIds, { id, pixelIndexes }) => {
  const { width, values } = regionIds;
  const tracedIndexes = new Set();
  const rings = [];
  // A region starts with its topmost pixel, which lies on the outer ring.
  for (const index of pixelIndexes) {
    const isTopEdge = index < width || values[index - width] !== id;
    if (isTopEdge && !tracedIndexes.has(index)) {
      rings.push(traceRing(regionIds, index, tracedIndexes));
    }
  }
  return rings;
};
