import { getBounds } from '../../../../backend/domain/geometry';
import { normalizeGeometry } from '../../../../backend/domain/shapeValidation';
import { memoizeByObject } from '../../../utils/memoizeByObject';
import { getBoundsCenter } from './bounds';
import { createLocalFrame } from './localFrame';
import { rotateVector } from './vectors';

/**
 * A geometry in editable form: a ring does not repeat its first vertex.
 *
 * @typedef {{ paths: import('../../../utils/viewport').Position[][], isClosed: boolean }} Outline
 * @typedef {{ pathIndex: number, vertexIndex: number }} VertexAddress
 */

/** @type {(geometry: object) => Outline} */
export const convertToOutline = memoizeByObject(({ type, coordinates }) =>
  type === 'Polygon'
    ? { paths: coordinates.map(ring => ring.slice(0, -1)), isClosed: true }
    : { paths: [coordinates], isClosed: false },
);

export const convertToGeometry = ({ paths, isClosed }) =>
  normalizeGeometry(
    isClosed
      ? { type: 'Polygon', coordinates: paths }
      : { type: 'LineString', coordinates: paths[0] },
  );

export const getOutlineCenter = outline =>
  getBoundsCenter(getBounds(outline.paths[0]));

const spliceVertices = (
  outline,
  { pathIndex, vertexIndex },
  deleteCount,
  positions,
) => ({
  ...outline,
  paths: outline.paths.map((path, index) =>
    index === pathIndex
      ? [
          ...path.slice(0, vertexIndex),
          ...positions,
          ...path.slice(vertexIndex + deleteCount),
        ]
      : path,
  ),
});

export const moveVertex = (outline, address, position) =>
  spliceVertices(outline, address, 1, [position]);

export const insertVertex = (outline, address, position) =>
  spliceVertices(outline, address, 0, [position]);

/** A hole that is left with fewer than three vertices is removed. */
export const removeVertex = (outline, address) => {
  const [outerPath, ...holes] = spliceVertices(outline, address, 1, []).paths;
  return {
    ...outline,
    paths: [outerPath, ...holes.filter(hole => hole.length >= 3)],
  };
};

const mapVertices = (outline, mapPosition) => ({
  ...outline,
  paths: outline.paths.map(path => path.map(mapPosition)),
});

export const centerOutlineAt = (outline, center) => {
  const { convertToFeet } = createLocalFrame(getOutlineCenter(outline));
  const { convertToPosition } = createLocalFrame(center);
  return mapVertices(outline, position =>
    convertToPosition(convertToFeet(position)),
  );
};

/** Rotates about the center, by the angle between `startPosition` and `endPosition`. */
export const rotateOutline = (outline, startPosition, endPosition) => {
  const { convertToFeet, convertToPosition } = createLocalFrame(
    getOutlineCenter(outline),
  );
  const getAngle = position => {
    const [east, north] = convertToFeet(position);
    return Math.atan2(north, east);
  };
  const radians = getAngle(endPosition) - getAngle(startPosition);
  return mapVertices(outline, position =>
    convertToPosition(rotateVector(convertToFeet(position), radians)),
  );
};

/** @returns {Outline} With its length from west to east. */
export const createRectangle = (center, { lengthFeet, widthFeet }) => {
  const [east, north] = [lengthFeet / 2, widthFeet / 2];
  const corners = [
    [-east, -north],
    [east, -north],
    [east, north],
    [-east, north],
  ];
  return {
    paths: [corners.map(createLocalFrame(center).convertToPosition)],
    isClosed: true,
  };
};
