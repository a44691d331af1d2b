import { createLocalFrame } from './localFrame';
import {
  addVectors,
  getDirection,
  getPlanarDistance,
  scaleVector,
} from './vectors';

const MAXIMUM_STEPS_PER_EDGE = 4;
const MINIMUM_STEP_FEET = 1;
const CORNER_TURN_COSINE = Math.cos((75 * Math.PI) / 180);

const evaluateCubicBezier = (controlPoints, fraction) => {
  const remainder = 1 - fraction;
  const weights = [
    remainder ** 3,
    3 * remainder ** 2 * fraction,
    3 * remainder * fraction ** 2,
    fraction ** 3,
  ];
  return controlPoints
    .map((point, index) => scaleVector(point, weights[index]))
    .reduce(addVectors);
};

/** The end of an open path is its own neighbor, and counts as a corner. */
const isCorner = (previous, point, next) => {
  const [incoming, outgoing] = [
    getDirection(previous, point),
    getDirection(point, next),
  ];
  return (
    incoming[0] * outgoing[0] + incoming[1] * outgoing[1] < CORNER_TURN_COSINE
  );
};

/** Returns the Bézier control point of `point` on its edge toward `next`. */
const getControlPoint = (previous, point, next) => {
  const tangent = getDirection(
    isCorner(previous, point, next) ? point : previous,
    next,
  );
  return addVectors(
    point,
    scaleVector(tangent, getPlanarDistance(point, next) / 3),
  );
};

const smoothPath = (path, isClosed) => {
  const { convertToFeet, convertToPosition } = createLocalFrame(path[0]);
  const points = path.map(convertToFeet);

  const getPoint = index =>
    isClosed
      ? points[(index + points.length) % points.length]
      : points[Math.min(Math.max(index, 0), points.length - 1)];

  return path.flatMap((vertex, index) => {
    const [start, end] = [getPoint(index), getPoint(index + 1)];
    const [previous, next] = [getPoint(index - 1), getPoint(index + 2)];
    if (isCorner(previous, start, end) && isCorner(start, end, next)) {
      return [vertex];
    }
    const controlPoints = [
      start,
      getControlPoint(previous, start, end),
      getControlPoint(next, end, start),
      end,
    ];
    const stepCount = Math.min(
      MAXIMUM_STEPS_PER_EDGE,
      Math.floor(getPlanarDistance(start, end) / MINIMUM_STEP_FEET),
    );
    const curve = [vertex];
    for (let step = 1; step < stepCount; step += 1) {
      curve.push(
        convertToPosition(evaluateCubicBezier(controlPoints, step / stepCount)),
      );
    }
    return curve;
  });
};

/**
 * Curves the outer path through its vertices, since they were placed on the
 * real edge. Sharp corners, the sides between them, and holes stay as they are.
 */
export const smoothOutline = ({ paths: [outerPath, ...holes], isClosed }) => ({
  paths: [smoothPath(outerPath, isClosed), ...holes],
  isClosed,
});
