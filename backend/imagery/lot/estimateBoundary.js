import { intersection } from 'polyclip-ts';
import { findWallAngle } from '../polygons/findWallAngle.js';
import {
  convertMetersToPixels,
  convertSquareMetersToPixels,
  createExtentRing,
  createRotation,
} from '../polygons/planarGeometry.js';
import { findRegions } from '../polygons/raster/findRegions.js';
import { getPixelCenter, mapRaster } from '../polygons/raster/raster.js';
import { traceRegion } from '../polygons/raster/traceRegion.js';
import { BUILDING } from '../segmentation/landCover.js';
import { findBuildings } from './findBuildings.js';
import { findLotLine } from './findLotLine.js';

/** A smaller building is a garage or a shed, and so no sign of another lot. */
const MINIMUM_HOUSE_AREA = convertSquareMetersToPixels(65);

const MAXIMUM_PIN_DISTANCE = convertMetersToPixels(25);

/** In pixels; well beyond any image that an estimate reads. */
const HALF_PLANE_SIZE = 10_000;

/** Half the width of the square that stands in for the house on a vacant lot. */
const VACANT_RADIUS = convertMetersToPixels(4);

const createVacantOutline = ([x, y]) =>
  createExtentRing({
    left: x - VACANT_RADIUS,
    top: y - VACANT_RADIUS,
    right: x + VACANT_RADIUS,
    bottom: y + VACANT_RADIUS,
  });

const findHouseAtPin = (houses, size, [pinX, pinY]) => {
  let nearest = { house: null, distance: MAXIMUM_PIN_DISTANCE };
  for (const house of houses) {
    for (const index of house.pixelIndexes) {
      const [x, y] = getPixelCenter(size, index);
      const distance = Math.sqrt((x - pinX) ** 2 + (y - pinY) ** 2);
      if (distance < nearest.distance) {
        nearest = { house, distance };
      }
    }
  }
  return nearest.house;
};

/** Uses the whole roof, because findBuildings rounds the corners of a house. */
const findHouseAngle = ({ classes, brightness }, house) => {
  const { regions, regionIds } = findRegions(
    mapRaster(classes, classId => classId === BUILDING),
    0,
  );
  const roof = regions[regionIds.values[house.pixelIndexes[0]]];
  const [outline] = traceRegion(regionIds, roof);
  return findWallAngle({ ...roof, outline }, brightness);
};

/** Returns a polygon of everything on the house's side of a lot line. */
const createHalfPlane = ({ intercept, slope }, direction) => [
  createExtentRing({
    left: -HALF_PLANE_SIZE,
    top: -HALF_PLANE_SIZE,
    right: intercept,
    bottom: HALF_PLANE_SIZE,
  })
    .map(([x, y]) => [x + slope * y, y])
    .map(createRotation(direction)),
];

/**
 * Estimates a lot as four lines around the house at `pin`, out to the
 * street and halfway to each neighbor. With no house it grows from `pin`.
 *
 * @returns {import('../polygons/raster/raster.js').Point[][]} A single ring.
 */
export const estimateBoundary = (segmentation, pin) => {
  const { classes } = segmentation;
  const { regions, regionIds } = findBuildings(segmentation);
  const houses = regions.filter(
    region => region.pixelIndexes.length >= MINIMUM_HOUSE_AREA,
  );
  const house = findHouseAtPin(houses, classes, pin);
  const outline = house
    ? traceRegion(regionIds, house)[0]
    : createVacantOutline(pin);
  const angle = house ? findHouseAngle(segmentation, house) : 0;
  const surroundings = {
    classes,
    regionIds,
    neighborIds: new Set(
      houses.filter(other => other !== house).map(({ id }) => id),
    ),
  };

  const halfPlanes = [0, 1, 2, 3].map(quarterTurnCount => {
    const direction = angle + (quarterTurnCount * Math.PI) / 2;
    return createHalfPlane(
      findLotLine(surroundings, outline, direction),
      direction,
    );
  });
  return intersection(...halfPlanes)[0];
};
