import { maxBy } from 'es-toolkit';
import { getSegments } from '../../domain/geometry.js';
import { measureEdgeAngles } from './measureEdgeAngles.js';
import { getExtent } from './planarGeometry.js';

const BINS_PER_PIXEL = 4;

/** Points within two pixels of each other count as one wall. */
const WINDOW_BIN_COUNT = 2 * BINS_PER_PIXEL;

/** Returns a point at every pixel of a ring's length. */
const sampleRing = ring =>
  getSegments(ring).flatMap(([[startX, startY], [endX, endY]]) => {
    const length = Math.ceil(Math.hypot(endX - startX, endY - startY));
    return Array.from({ length }, (_, index) => [
      startX + ((endX - startX) * (index + 0.5)) / length,
      startY + ((endY - startY) * (index + 0.5)) / length,
    ]);
  });

/** Is highest when many `points` line up perpendicular to `angle`. */
const scoreAlignment = (points, angle, radius) => {
  const [originX, originY] = points[0];
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const histogram = new Int32Array(
    Math.ceil(2 * radius * BINS_PER_PIXEL) + WINDOW_BIN_COUNT,
  );
  for (const point of points) {
    const position =
      (point[0] - originX) * cosine + (point[1] - originY) * sine + radius;
    histogram[Math.floor(position * BINS_PER_PIXEL)] += 1;
  }
  let score = 0;
  let windowCount = 0;
  for (let bin = 0; bin < histogram.length; bin += 1) {
    windowCount += histogram[bin];
    windowCount -=
      bin >= WINDOW_BIN_COUNT ? histogram[bin - WINDOW_BIN_COUNT] : 0;
    score += windowCount ** 2;
  }
  return score;
};

/**
 * Returns the direction of a roof's main walls, in radians from 0 to π/2. The
 * outline alone is too rounded, and the image alone may follow diagonal hips,
 * so the best angle suits both.
 */
export const findWallAngle = ({ outline, pixelIndexes }, brightness) => {
  const points = sampleRing(outline);
  const { left, top, right, bottom } = getExtent(outline);
  const radius = Math.hypot(right - left, bottom - top);
  const candidates = measureEdgeAngles(brightness, pixelIndexes).map(
    (edgeStrength, degrees) => {
      const angle = (degrees * Math.PI) / 180;
      const alignment =
        scoreAlignment(points, angle, radius) +
        scoreAlignment(points, angle + Math.PI / 2, radius);
      return { angle, score: alignment * (1 + edgeStrength) };
    },
  );
  return maxBy(candidates, candidate => candidate.score).angle;
};
