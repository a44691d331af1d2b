import {
  convertMetersToPixels,
  createRotation,
} from '../polygons/planarGeometry.js';
import { readPixel } from '../polygons/raster/raster.js';
import { CANOPY, ROAD } from '../segmentation/landCover.js';

const SEARCH_DISTANCE = convertMetersToPixels(55);
const MINIMUM_SETBACK = convertMetersToPixels(1);

/** How far a scan line extends past each end of the wall. */
const SCAN_MARGIN = convertMetersToPixels(4);

/** A driveway covers less of a scan line than the street that it meets. */
const STREET_FRACTION = 0.55;
const MINIMUM_STREET_LENGTH = convertMetersToPixels(4);
const MINIMUM_NEIGHBOR_LENGTH = convertMetersToPixels(2.5);

/** Classifies the line at `x` in the rotated frame, parallel to the wall. */
const scanLine = (
  { classes, regionIds, neighborIds },
  { x, top, bottom },
  rotatePoint,
) => {
  let visibleCount = 0;
  let roadCount = 0;
  let neighborCount = 0;
  for (let y = top - SCAN_MARGIN; y <= bottom + SCAN_MARGIN; y += 1) {
    const point = rotatePoint([x, y]);
    const classId = readPixel(classes, ...point);
    visibleCount += classId === CANOPY ? 0 : 1;
    roadCount += classId === ROAD ? 1 : 0;
    if (
      y >= top &&
      y <= bottom &&
      neighborIds.has(readPixel(regionIds, ...point))
    ) {
      neighborCount += 1;
    }
  }
  return {
    isStreet:
      roadCount >=
      Math.max(MINIMUM_STREET_LENGTH, visibleCount * STREET_FRACTION),
    isNeighbor: neighborCount >= MINIMUM_NEIGHBOR_LENGTH,
  };
};

/**
 * Returns the distance in pixels from one wall to the lot line: all the way to
 * a street or halfway to a neighbor. Returns null when there is neither.
 *
 * @param {object} extent The house, in a frame whose x axis is `direction`.
 * @param {number} direction Radians.
 */
export const measureSetback = (
  surroundings,
  { right, top, bottom },
  direction,
) => {
  const rotatePoint = createRotation(direction);
  for (let distance = 0; distance < SEARCH_DISTANCE; distance += 1) {
    const { isStreet, isNeighbor } = scanLine(
      surroundings,
      { x: right + distance + 0.5, top, bottom },
      rotatePoint,
    );
    if (isStreet || isNeighbor) {
      return Math.max(MINIMUM_SETBACK, isStreet ? distance : distance / 2);
    }
  }
  return null;
};
