/** Geometry in pixel coordinates. Rings repeat their first point at the end. */
import { getSegments, sumNumbers } from '../../domain/geometry.js';
import { MODEL_METERS_PER_PIXEL } from '../segmentation/landCover.js';

export const convertMetersToPixels = meters => meters / MODEL_METERS_PER_PIXEL;

export const convertSquareMetersToPixels = squareMeters =>
  squareMeters / MODEL_METERS_PER_PIXEL ** 2;

export const calculatePlanarArea = ring =>
  Math.abs(
    sumNumbers(
      getSegments(ring).map(
        ([start, end]) => start[0] * end[1] - end[0] * start[1],
      ),
    ),
  ) / 2;

export const calculatePlanarLength = path =>
  sumNumbers(
    getSegments(path).map(([start, end]) =>
      Math.hypot(end[0] - start[0], end[1] - start[1]),
    ),
  );

export const calculateSegmentDistance = (point, start, end) => {
  const segmentX = end[0] - start[0];
  const segmentY = end[1] - start[1];
  const pointX = point[0] - start[0];
  const pointY = point[1] - start[1];
  const projection =
    (pointX * segmentX + pointY * segmentY) /
    (segmentX ** 2 + segmentY ** 2 || 1);
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.sqrt(
    (pointX - fraction * segmentX) ** 2 + (pointY - fraction * segmentY) ** 2,
  );
};

/** @returns {{ left: number, top: number, right: number, bottom: number }} */
export const getExtent = points => {
  const extent = {
    left: Infinity,
    top: Infinity,
    right: -Infinity,
    bottom: -Infinity,
  };
  for (const [x, y] of points) {
    extent.left = Math.min(extent.left, x);
    extent.top = Math.min(extent.top, y);
    extent.right = Math.max(extent.right, x);
    extent.bottom = Math.max(extent.bottom, y);
  }
  return extent;
};

export const hasExtentOverlap = (first, second) =>
  first.left <= second.right &&
  second.left <= first.right &&
  first.top <= second.bottom &&
  second.top <= first.bottom;

export const createExtentRing = ({ left, top, right, bottom }) => [
  [left, top],
  [right, top],
  [right, bottom],
  [left, bottom],
  [left, top],
];

/** Returns a function that rotates a point about the origin by `angle` radians. */
export const createRotation = angle => {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return point => [
    point[0] * cosine - point[1] * sine,
    point[0] * sine + point[1] * cosine,
  ];
};
