import { range } from 'es-toolkit';

/**
 * @typedef {[number, number]} Point Meters east and south of the scene's center.
 * @typedef {Point[]} Ring Without a closing vertex.
 */

export const createRectangle = (left, top, right, bottom) => [
  [left, top],
  [right, top],
  [right, bottom],
  [left, bottom],
];

export const createCenteredRectangle = ([x, y], width, depth) =>
  createRectangle(x - width / 2, y - depth / 2, x + width / 2, y + depth / 2);

export const movePoint = ([x, y], angle, distance) => [
  x + Math.cos(angle) * distance,
  y + Math.sin(angle) * distance,
];

export const createCircle = (center, radius, vertexCount = 12) =>
  range(vertexCount).map(index =>
    movePoint(center, (2 * Math.PI * index) / vertexCount, radius),
  );

export const interpolatePoint = (start, end, fraction) =>
  start.map((value, axis) => value + (end[axis] - value) * fraction);

/** Cuts every corner at `fraction` of its edges (Chaikin's algorithm). */
export const roundCorners = (ring, fraction = 0.25) =>
  ring.flatMap((point, index) => {
    const next = ring[(index + 1) % ring.length];
    return [
      interpolatePoint(point, next, fraction),
      interpolatePoint(point, next, 1 - fraction),
    ];
  });

/** Returns an ellipse with an irregular outline. */
export const createBlob = (random, [x, y], radiusX, radiusY) =>
  roundCorners(
    createCircle([0, 0], 1, 8).map(([unitX, unitY]) => {
      const scale = random.nextBetween(0.8, 1.15);
      return [x + unitX * radiusX * scale, y + unitY * radiusY * scale];
    }),
  );

export const getAngle = (start, end) =>
  Math.atan2(end[1] - start[1], end[0] - start[0]);

/** Returns the outline of a path that is drawn `width` wide. */
export const createStroke = (path, width) => {
  const offsetPath = distance =>
    path.map((point, index) =>
      movePoint(
        point,
        getAngle(path[index - 1] ?? point, path[index + 1] ?? point) +
          Math.PI / 2,
        distance,
      ),
    );
  return [...offsetPath(width / 2), ...offsetPath(-width / 2).reverse()];
};

/** Returns points at most `spacing` apart, both ends included. */
export const divideSegment = (start, end, spacing) => {
  const stepCount = Math.ceil(
    Math.hypot(end[0] - start[0], end[1] - start[1]) / spacing,
  );
  return range(stepCount + 1).map(step =>
    interpolatePoint(start, end, step / stepCount),
  );
};
