/**
 * Fits right-angled outlines to a roof: samples it in a frame that is aligned
 * with its walls, divides that frame into rectangles along the walls, and
 * keeps the rectangles that are mostly roof.
 */
import { CANOPY } from '../segmentation/landCover.js';
import { findWallAngle } from './findWallAngle.js';
import {
  findWallPositions,
  MINIMUM_WALL_SPACING,
} from './findWallPositions.js';
import {
  convertSquareMetersToPixels,
  createRotation,
  getExtent,
} from './planarGeometry.js';
import { findRegions } from './raster/findRegions.js';
import { createRaster, mapRaster, readPixel } from './raster/raster.js';
import { traceRegion } from './raster/traceRegion.js';

/** A wall is added only where it corrects at least this area. */
const WALL_PENALTY = convertSquareMetersToPixels(2);

/** Bounds the cubic cost of findWallPositions for a very large roof. */
const MAXIMUM_SAMPLE_COUNT = 160;

/** Empty samples around the roof, so that its outer walls are fitted too. */
const FRAME_PADDING = MINIMUM_WALL_SPACING;

/** A roof may continue under a tree or past the image, so those count less. */
const HIDDEN_WEIGHT = 0.3;

/** Returns a function that sums `getWeight(column, row)` over a rectangle. */
const createAreaSum = (columnCount, rowCount, getWeight) => {
  const stride = columnCount + 1;
  const sums = new Float64Array(stride * (rowCount + 1));
  for (let row = 0; row < rowCount; row += 1) {
    let rowSum = 0;
    for (let column = 0; column < columnCount; column += 1) {
      rowSum += getWeight(column, row);
      sums[(row + 1) * stride + column + 1] =
        sums[row * stride + column + 1] + rowSum;
    }
  }
  return (left, top, right, bottom) =>
    sums[bottom * stride + right] -
    sums[bottom * stride + left] -
    sums[top * stride + right] +
    sums[top * stride + left];
};

const createWallFrame = (outline, angle) => {
  const { left, top, right, bottom } = getExtent(
    outline.map(createRotation(-angle)),
  );
  const step = Math.max(
    1,
    Math.max(right - left, bottom - top) / MAXIMUM_SAMPLE_COUNT,
  );
  const rotatePoint = createRotation(angle);
  return {
    step,
    columnCount: Math.ceil((right - left) / step) + 2 * FRAME_PADDING,
    rowCount: Math.ceil((bottom - top) / step) + 2 * FRAME_PADDING,
    getPoint: (column, row) =>
      rotatePoint([
        left + (column - FRAME_PADDING) * step,
        top + (row - FRAME_PADDING) * step,
      ]),
  };
};

/**
 * @param {object} roof A region, with its traced outer ring as `outline`.
 * @returns {import('./raster/raster.js').Point[][][]} Polygons; usually one.
 */
export const squareBuilding = (roof, { classes, brightness, regionIds }) => {
  const { step, columnCount, rowCount, getPoint } = createWallFrame(
    roof.outline,
    findWallAngle(roof, brightness),
  );
  const readSample = (raster, column, row) =>
    readPixel(raster, ...getPoint(column + 0.5, row + 0.5));
  const sumRoof = createAreaSum(columnCount, rowCount, (column, row) =>
    readSample(regionIds, column, row) === roof.id ? 1 : 0,
  );
  const sumOther = createAreaSum(columnCount, rowCount, (column, row) =>
    (readSample(classes, column, row) ?? CANOPY) === CANOPY
      ? HIDDEN_WEIGHT
      : 1 - sumRoof(column, row, column + 1, row + 1),
  );

  const sums = { sumRoof, sumOther, penalty: WALL_PENALTY / step };
  const columns = findWallPositions({
    ...sums,
    length: columnCount,
    stripCount: rowCount,
    getStrip: (row, end) => [0, row, end, row + 1],
  });
  const rows = findWallPositions({
    ...sums,
    length: rowCount,
    stripCount: columns.length - 1,
    getStrip: (index, end) => [columns[index], 0, columns[index + 1], end],
  });

  const grid = createRaster({
    width: columns.length - 1,
    height: rows.length - 1,
  });
  const roofCells = mapRaster(grid, (_, index) => {
    const [x, y] = [index % grid.width, Math.floor(index / grid.width)];
    const cell = [columns[x], rows[y], columns[x + 1], rows[y + 1]];
    return sumRoof(...cell) > sumOther(...cell);
  });
  const parts = findRegions(roofCells, 0);
  return parts.regions.map(part =>
    traceRegion(parts.regionIds, part).map(ring =>
      ring.map(([x, y]) => getPoint(columns[x], rows[y])),
    ),
  );
};
