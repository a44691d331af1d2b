import { createLocalFrame } from './localFrame';
import {
  addVectors,
  getDirection,
  getPlanarDistance,
  normalizeVector,
  scaleVector,
} from './vectors';

const MAXIMUM_STEPS_PER_EDGE = 4;
const MINIMUM_STEP_FEET = 1;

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

const smoothPath = (path, isClosed) => {
  const { convertToFeet, convertToPosition } = createLocalFrame(path[0]);
  const points = path.map(convertToFeet);

  const getPoint = index =>
    isClosed
      ? points[(index + points.length) % points.length]
      : points[Math.min(Math.max(index, 0), points.length - 1)];

  const getControlPoint = (index, distance) => {
    const tangent = normalizeVector(
      addVectors(
        getDirection(getPoint(index - 1), getPoint(index)),
        getDirection(getPoint(index), getPoint(index + 1)),
      ),
    );
    return addVectors(getPoint(index), scaleVector(tangent, distance));
  };

  return path.flatMap((vertex, index) => {
    const [start, end] = [getPoint(index), getPoint(index + 1)];
    const edgeFeet = getPlanarDistance(start, end);
    const controlPoints = [
      start,
      getControlPoint(index, edgeFeet / 3),
      getControlPoint(index + 1, -edgeFeet / 3),
      end,
    ];
    const stepCount = Math.min(
      MAXIMUM_STEPS_PER_EDGE,
      Math.floor(edgeFeet / MINIMUM_STEP_FEET),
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

/** Curves the outer path through its vertices, since they were placed on the real edge. Holes keep their corners. */
export const smoothOutline = ({ paths: [outerPath, ...holes], isClosed }) => ({
  paths: [smoothPath(outerPath, isClosed), ...holes],
  isClosed,
});
