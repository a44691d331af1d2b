import { getSegments } from '../../../domain/geometry.js';
import { createRaster } from './raster.js';

/** Returns the first row or column whose center is not before `position`. */
const findFirstPixel = (position, length) =>
  Math.min(length, Math.max(0, Math.ceil(position - 0.5)));

/** Calls `visitPixel` with the index of each pixel whose center is inside `rings`. */
export const visitPolygonPixels = ({ width, height }, rings, visitPixel) => {
  const crossingsByRow = new Map();
  for (const [[startX, startY], [endX, endY]] of rings.flatMap(getSegments)) {
    const firstRow = findFirstPixel(Math.min(startY, endY), height);
    const endRow = findFirstPixel(Math.max(startY, endY), height);
    for (let row = firstRow; row < endRow; row += 1) {
      const crossings = crossingsByRow.get(row) ?? [];
      crossings.push(
        startX + ((row + 0.5 - startY) / (endY - startY)) * (endX - startX),
      );
      crossingsByRow.set(row, crossings);
    }
  }
  for (const [row, crossings] of crossingsByRow) {
    const columns = crossings
      .map(x => findFirstPixel(x, width))
      .sort((first, second) => first - second);
    for (let index = 0; index < columns.length; index += 2) {
      for (
        let column = columns[index];
        column < columns[index + 1];
        column += 1
      ) {
        visitPixel(row * width + column);
      }
    }
  }
};

/** Returns a raster that is 1 inside any of `polygons` and 0 elsewhere. */
export const rasterizePolygons = (size, polygons) => {
  const mask = createRaster(size);
  for (const rings of polygons) {
    visitPolygonPixels(size, rings, index => {
      mask.values[index] = 1;
    });
  }
  return mask;
};
