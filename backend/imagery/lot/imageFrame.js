/**
 * @typedef {object} ImageFrame A north-up pixel grid at the model's resolution.
 * @property {number} left Web Mercator x of the left edge.
 * @property {number} top Web Mercator y of the top edge.
 * @property {number} pixelSize In Web Mercator units.
 * @property {number} width
 * @property {number} height
 */
import { getBounds } from '../../domain/geometry.js';
import {
  getMercatorScale,
  projectToMercator,
  unprojectFromMercator,
} from '../../domain/mercator.js';
import {
  MODEL_METERS_PER_PIXEL,
  MODEL_STRIDE,
} from '../segmentation/landCover.js';

/** Points are rounded to 0.3 mm, so that edges which nearly coincide do so exactly. */
const STEPS_PER_PIXEL = 1024;

/**
 * Returns the frame around `positions` with at least `marginMeters` on each side.
 *
 * @returns {ImageFrame}
 */
export const createImageFrame = (positions, marginMeters) => {
  const { west, south, east, north } = getBounds(positions);
  const [left, bottom] = projectToMercator([west, south]);
  const [right, top] = projectToMercator([east, north]);
  const pixelSize =
    MODEL_METERS_PER_PIXEL / getMercatorScale((south + north) / 2);
  const countPixels = length =>
    Math.ceil(
      (length / pixelSize + (2 * marginMeters) / MODEL_METERS_PER_PIXEL) /
        MODEL_STRIDE,
    ) * MODEL_STRIDE;
  const width = countPixels(right - left);
  const height = countPixels(top - bottom);
  return {
    left: (left + right - width * pixelSize) / 2,
    top: (top + bottom + height * pixelSize) / 2,
    pixelSize,
    width,
    height,
  };
};

export const convertPositionToPoint = ({ left, top, pixelSize }, position) => {
  const [x, y] = projectToMercator(position);
  return [x - left, top - y].map(
    offset =>
      Math.round((offset / pixelSize) * STEPS_PER_PIXEL) / STEPS_PER_PIXEL,
  );
};

const convertPointToPosition = ({ left, top, pixelSize }, [x, y]) =>
  unprojectFromMercator([left + x * pixelSize, top - y * pixelSize]);

/** Converts rings of pixel coordinates to a GeoJSON Polygon. */
export const convertRingsToGeometry = (frame, rings) => ({
  type: 'Polygon',
  // Reversed because the y axis flips, and GeoJSON outer rings are counterclockwise.
  coordinates: rings.map(ring =>
    ring.map(point => convertPointToPosition(frame, point)).reverse(),
  ),
});

export const convertGeometryToRings = (frame, { coordinates }) =>
  coordinates.map(ring =>
    ring.map(position => convertPositionToPoint(frame, position)),
  );

/** Returns the argument of `imagery.readImage` for a frame. */
export const getImageRequest = frame => {
  const { width, height } = frame;
  const corners = [
    [0, 0],
    [width, height],
  ].map(point => convertPointToPosition(frame, point));
  return { bounds: getBounds(corners), width, height };
};
