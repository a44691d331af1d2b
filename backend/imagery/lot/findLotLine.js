import { median } from 'es-toolkit';
import {
  convertMetersToPixels,
  createRotation,
  getExtent,
} from '../polygons/planarGeometry.js';
import { readPixel } from '../polygons/raster/raster.js';
import { CANOPY, ROAD } from '../segmentation/landCover.js';

const SEARCH_DISTANCE = convertMetersToPixels(55);
const MINIMUM_SETBACK = convertMetersToPixels(1);

/** Setback of a side that faces neither a street nor a neighbor. */
const DEFAULT_SETBACK = convertMetersToPixels(15);

/** How far a scan line extends past each end of the wall. */
const SCAN_MARGIN = convertMetersToPixels(4);

/** A driveway covers less of a scan line than the street that it meets. */
const STREET_FRACTION = 0.55;
const MINIMUM_STREET_LENGTH = convertMetersToPixels(4);
const MINIMUM_NEIGHBOR_LENGTH = convertMetersToPixels(2.5);

const CURB_SEARCH_DISTANCE = convertMetersToPixels(10);
const MINIMUM_CURB_LENGTH = convertMetersToPixels(10);
const MAXIMUM_CURB_SLOPE = 0.7;

/** Classifies the line at `x`, parallel to the wall. */
const scanLine = ({ readClass, isNeighborAt }, { top, bottom }, x) => {
  let visibleCount = 0;
  let roadCount = 0;
  let neighborCount = 0;
  for (let y = top - SCAN_MARGIN; y <= bottom + SCAN_MARGIN; y += 1) {
    const classId = readClass(x, y);
    visibleCount += classId === CANOPY ? 0 : 1;
    roadCount += classId === ROAD ? 1 : 0;
    neighborCount += y >= top && y <= bottom && isNeighborAt(x, y) ? 1 : 0;
  }
  return {
    isStreet:
      roadCount >=
      Math.max(MINIMUM_STREET_LENGTH, visibleCount * STREET_FRACTION),
    isNeighbor: neighborCount >= MINIMUM_NEIGHBOR_LENGTH,
  };
};

/** Returns the points near `streetX` at which the road visibly begins. */
const findCurbPoints = ({ readClass }, { top, bottom }, streetX) => {
  const points = [];
  const [startX, endX] = [
    streetX - CURB_SEARCH_DISTANCE,
    streetX + CURB_SEARCH_DISTANCE,
  ];
  for (
    let y = top - CURB_SEARCH_DISTANCE;
    y <= bottom + CURB_SEARCH_DISTANCE;
    y += 1
  ) {
    let x = startX;
    while (x < endX && readClass(x, y) !== ROAD) {
      x += 1;
    }
    if (x > startX && x < endX && readClass(x - 1, y) !== CANOPY) {
      points.push({ x: x - 0.5, y });
    }
  }
  return points;
};

/** Fits the curb by the Theil-Sen estimator, which ignores driveways and parked cars. */
const fitCurb = (view, house, streetX) => {
  const parallelLine = { intercept: streetX, slope: 0 };
  const points = findCurbPoints(view, house, streetX);
  if (points.length < MINIMUM_CURB_LENGTH) {
    return parallelLine;
  }
  const slope = median(
    points.flatMap((first, index) =>
      points
        .slice(index + 1)
        .map(second => (second.x - first.x) / (second.y - first.y)),
    ),
  );
  return Math.abs(slope) > MAXIMUM_CURB_SLOPE
    ? parallelLine
    : { intercept: median(points.map(({ x, y }) => x - slope * y)), slope };
};

const findStreetOrNeighborLine = (view, house) => {
  for (let distance = 0; distance < SEARCH_DISTANCE; distance += 1) {
    const { isStreet, isNeighbor } = scanLine(
      view,
      house,
      house.right + distance + 0.5,
    );
    if (isStreet) {
      return fitCurb(view, house, house.right + distance);
    }
    if (isNeighbor) {
      return { intercept: house.right + distance / 2, slope: 0 };
    }
  }
  return { intercept: house.right + DEFAULT_SETBACK, slope: 0 };
};

/**
 * Finds the lot line on one side of a house: along a street, or halfway to a
 * neighbor. It works in a frame whose x axis points in `direction` (radians).
 *
 * @returns {{ intercept: number, slope: number }} The line `x = intercept + slope * y`.
 */
export const findLotLine = (
  { classes, regionIds, neighborIds },
  outline,
  direction,
) => {
  const rotatePoint = createRotation(direction);
  const view = {
    readClass: (x, y) => readPixel(classes, ...rotatePoint([x, y])),
    isNeighborAt: (x, y) =>
      neighborIds.has(readPixel(regionIds, ...rotatePoint([x, y]))),
  };
  const points = outline.map(createRotation(-direction));
  const { intercept, slope } = findStreetOrNeighborLine(
    view,
    getExtent(points),
  );
  const houseIntercept = Math.max(...points.map(([x, y]) => x - slope * y));
  return {
    intercept: Math.max(intercept, houseIntercept + MINIMUM_SETBACK),
    slope,
  };
};
