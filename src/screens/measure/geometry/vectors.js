/** @typedef {[number, number]} Vector */

export const addVectors = (first, second) => [
  first[0] + second[0],
  first[1] + second[1],
];

export const subtractVectors = (first, second) => [
  first[0] - second[0],
  first[1] - second[1],
];

export const scaleVector = ([x, y], factor) => [x * factor, y * factor];

export const getPlanarDistance = (first, second) =>
  Math.hypot(first[0] - second[0], first[1] - second[1]);

export const interpolatePoints = (start, end, fraction) =>
  addVectors(start, scaleVector(subtractVectors(end, start), fraction));

/** The zero vector stays zero. */
const normalizeVector = vector =>
  scaleVector(vector, 1 / (Math.hypot(...vector) || 1));

export const getDirection = (start, end) =>
  normalizeVector(subtractVectors(end, start));

export const getPerpendicular = ([x, y]) => [-y, x];

export const rotateVector = (vector, radians) =>
  addVectors(
    scaleVector(vector, Math.cos(radians)),
    scaleVector(getPerpendicular(vector), Math.sin(radians)),
  );

export const findClosestPointOnSegment = (point, [start, end]) => {
  const [edgeX, edgeY] = subtractVectors(end, start);
  const [offsetX, offsetY] = subtractVectors(point, start);
  const fraction =
    (offsetX * edgeX + offsetY * edgeY) / (edgeX ** 2 + edgeY ** 2 || 1);
  return interpolatePoints(start, end, Math.min(Math.max(fraction, 0), 1));
};

/** Returns the item with the lowest `getValue(item)`, or undefined when `items` is empty. */
export const findMinimum = (items, getValue) => {
  let minimum = { value: Infinity };
  for (const item of items) {
    const value = getValue(item);
    if (value < minimum.value) {
      minimum = { item, value };
    }
  }
  return minimum.item;
};
