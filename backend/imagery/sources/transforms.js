/**
 * @typedef {number[]} Transform An affine map `[a, b, c, d, e, f]` that takes
 *   `[x, y]` to `[ax + by + c, dx + ey + f]`.
 *
 * @typedef {{ left: number, top: number, width: number, height: number }} Rectangle
 *   In pixels. Pixel 0 spans the coordinates 0 to 1.
 */

export const applyTransform = ([a, b, c, d, e, f], [x, y]) => [
  a * x + b * y + c,
  d * x + e * y + f,
];

export const invertTransform = ([a, b, c, d, e, f]) =>
  [e, -b, b * f - c * e, -d, a, c * d - a * f].map(
    value => value / (a * e - b * d),
  );

/** Returns `transform` followed by a scaling and then a translation. */
export const adjustTransform = (
  [a, b, c, d, e, f],
  { scale = 1, offsetX = 0, offsetY = 0 },
) => [
  a * scale,
  b * scale,
  c * scale + offsetX,
  d * scale,
  e * scale,
  f * scale + offsetY,
];

/** Returns the Transform that equals `convertPoint` around `[x, y]`. */
export const fitTransform = (convertPoint, [x, y]) => {
  const origin = convertPoint([x, y]);
  const getStep = point =>
    convertPoint(point).map((value, axis) => value - origin[axis]);
  const [a, d] = getStep([x + 1, y]);
  const [b, e] = getStep([x, y + 1]);
  return [a, b, origin[0] - a * x - b * y, d, e, origin[1] - d * x - e * y];
};

/** Returns the greater of the factors by which the two axes are stretched. */
export const getTransformScale = ([a, b, , d, e]) =>
  Math.max(Math.hypot(a, d), Math.hypot(b, e));

export const getCorners = ({ left = 0, top = 0, width, height }) => [
  [left, top],
  [left + width, top],
  [left + width, top + height],
  [left, top + height],
];

/**
 * Returns the whole pixels of an image of `size` that lie within `margin` of
 * the extent of `points`, or null if there are none.
 * @returns {Rectangle | null}
 */
export const findEnclosingRectangle = (points, size, margin = 0) => {
  const getRange = (axis, length) => {
    const values = points.map(point => point[axis]);
    return [
      Math.max(0, Math.floor(Math.min(...values) - margin)),
      Math.min(length, Math.ceil(Math.max(...values) + margin)),
    ];
  };
  const [left, right] = getRange(0, size.width);
  const [top, bottom] = getRange(1, size.height);
  return right > left && bottom > top
    ? { left, top, width: right - left, height: bottom - top }
    : null;
};
