/** Class rasters for tests, in pixels of 0.3 m. */
import { sumNumbers } from '../../../domain/geometry.js';
import {
  calculatePlanarArea,
  createExtentRing,
  createRotation,
} from '../../../imagery/polygons/planarGeometry.js';
import {
  createRaster,
  mapRaster,
} from '../../../imagery/polygons/raster/raster.js';
import { visitPolygonPixels } from '../../../imagery/polygons/raster/rasterizePolygons.js';

export const createBox = (left, top, right, bottom) =>
  createExtentRing({ left, top, right, bottom });

export const createCircle = (x, y, radius) =>
  Array.from({ length: 49 }, (_, index) => {
    const angle = ((index % 48) / 48) * 2 * Math.PI;
    return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
  });

export const rotateRing = (ring, degrees, [centerX, centerY]) =>
  ring
    .map(([x, y]) => [x - centerX, y - centerY])
    .map(createRotation((degrees * Math.PI) / 180))
    .map(([x, y]) => [x + centerX, y + centerY]);

/** Paints each `[classId, ring]` of `layers` in order over `backgroundClass`. */
export const paintClasses = (size, backgroundClass, layers = []) => {
  const classes = createRaster({ width: size, height: size });
  classes.values.fill(backgroundClass);
  for (const [classId, ring] of layers) {
    visitPolygonPixels(classes, [ring], index => {
      classes.values[index] = classId;
    });
  }
  return classes;
};

export const createSegmentation = (classes, getConfidence = () => 1) => ({
  classes,
  brightness: mapRaster(classes, classId => classId * 30),
  confidences: mapRaster(classes, classId => getConfidence(classId) * 255),
});

/** Returns the area in pixels of polygons with holes. */
export const sumPolygonAreas = polygons =>
  sumNumbers(
    polygons.map(
      ([outline, ...holes]) =>
        calculatePlanarArea(outline) -
        sumNumbers(holes.map(calculatePlanarArea)),
    ),
  );
