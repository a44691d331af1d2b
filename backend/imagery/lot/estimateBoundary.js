import { findWallAngle } from '../polygons/findWallAngle.js';
import {
  convertMetersToPixels,
  convertSquareMetersToPixels,
  createExtentRing,
  createRotation,
  getExtent,
} from '../polygons/planarGeometry.js';
import { getPixelCenter } from '../polygons/raster/raster.js';
import { traceRegion } from '../polygons/raster/traceRegion.js';
import { findBuildings } from './findBuildings.js';
import { measureSetback } from './measureSetback.js';

/** A smaller building is a garage or a shed, and so no sign of another lot. */
const MINIMUM_HOUSE_AREA = convertSquareMetersToPixels(65);

const MAXIMUM_PIN_DISTANCE = convertMetersToPixels(25);

/** Setback of a side that faces neither a street nor a neighbor. */
const DEFAULT_SETBACK = convertMetersToPixels(15);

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

/**
 * Estimates a lot as a rectangle aligned with the house at `pin`, out to the
 * street and halfway to each neighbor. With no house it grows from `pin`.
 *
 * @returns {import('../polygons/raster/raster.js').Point[][]} A single ring.
 */
export const estimateBoundary = (classes, pin) => {
  const { regions, regionIds } = findBuildings(classes);
  const houses = regions.filter(
    region => region.pixelIndexes.length >= MINIMUM_HOUSE_AREA,
  );
  const house = findHouseAtPin(houses, classes, pin);
  const outline = house
    ? traceRegion(regionIds, house)[0]
    : createVacantOutline(pin);
  const angle = house ? findWallAngle(outline) : 0;
  const surroundings = {
    classes,
    regionIds,
    neighborIds: new Set(
      houses.filter(other => other !== house).map(({ id }) => id),
    ),
  };

  // Each side is measured in a frame whose x axis points away from that side.
  const [right, bottom, left, top] = [0, 1, 2, 3].map(quarterTurnCount => {
    const direction = angle + (quarterTurnCount * Math.PI) / 2;
    const extent = getExtent(outline.map(createRotation(-direction)));
    return (
      extent.right +
      (measureSetback(surroundings, extent, direction) ?? DEFAULT_SETBACK)
    );
  });
  return [
    createExtentRing({ left: -left, top: -top, right, bottom }).map(
      createRotation(angle),
    ),
  ];
};
