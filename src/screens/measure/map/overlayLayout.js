import {
  calculateDistance,
  getSegments,
} from '../../../../backend/domain/geometry';
import {
  getFeetPerPoint,
  projectToScreen,
  unprojectFromScreen,
} from '../../../utils/viewport';
import { getGeometryBounds } from '../geometry/bounds';
import { getOutlineCenter } from '../geometry/outlines';
import { getTagAnchor } from '../geometry/tagAnchor';
import {
  addVectors,
  getDirection,
  getPerpendicular,
  getPlanarDistance,
  interpolatePoints,
  scaleVector,
} from '../geometry/vectors';

// All distances are in points on the screen.
const VERTEX_MIN_SPACING = 18;
const MIDPOINT_MIN_EDGE = 56;
const LENGTH_TAG_MIN_EDGE = 72;
const LENGTH_TAG_OFFSET = { x: 38, y: 22 };
const ROTATE_HANDLE_OFFSET = [64, 0];
const SHAPE_TAG_MIN_CLEARANCE = 16;
const TAG_SPACING = { x: 76, y: 26 };

const isVisible = ({ width, height }, [x, y]) =>
  x >= 0 && x <= width && y >= 0 && y <= height;

/** Returns each edge with the address that a vertex inserted on it would have. */
const listEdges = ({ paths, isClosed }, viewport) =>
  paths.flatMap((path, pathIndex) =>
    getSegments(isClosed ? [...path, path[0]] : path).map((segment, index) => {
      const endPoints = segment.map(position =>
        projectToScreen(viewport, position),
      );
      return {
        segment,
        endPoints,
        screenLength: getPlanarDistance(...endPoints),
        address: { pathIndex, vertexIndex: index + 1 },
      };
    }),
  );

const createHandle = (viewport, type, position, address) => ({
  key: [type, address?.pathIndex, address?.vertexIndex].join('-'),
  type,
  position,
  address,
  point: projectToScreen(viewport, position),
});

/** Skips a vertex that would overlap the previous one; zooming in reveals it. */
export const layOutVertexHandles = (outline, viewport) => {
  const handles = [];
  outline.paths.forEach((path, pathIndex) =>
    path.forEach((position, vertexIndex) => {
      const handle = createHandle(viewport, 'vertex', position, {
        pathIndex,
        vertexIndex,
      });
      const previous = handles[handles.length - 1];
      const hasRoom =
        !previous ||
        getPlanarDistance(previous.point, handle.point) >= VERTEX_MIN_SPACING;
      if (hasRoom && isVisible(viewport, handle.point)) {
        handles.push(handle);
      }
    }),
  );
  return handles;
};

export const layOutMidpointHandles = (outline, viewport) =>
  listEdges(outline, viewport)
    .filter(edge => edge.screenLength >= MIDPOINT_MIN_EDGE)
    .map(({ segment, address }) =>
      createHandle(
        viewport,
        'midpoint',
        interpolatePoints(...segment, 0.5),
        address,
      ),
    )
    .filter(handle => isVisible(viewport, handle.point));

export const layOutTransformHandles = (outline, viewport) => {
  const moveHandle = createHandle(viewport, 'move', getOutlineCenter(outline));
  const rotatePosition = unprojectFromScreen(
    viewport,
    addVectors(moveHandle.point, ROTATE_HANDLE_OFFSET),
  );
  return [moveHandle, createHandle(viewport, 'rotate', rotatePosition)];
};

/** Keeps each visible tag that does not overlap an earlier one. */
const removeOverlappingTags = (tags, viewport) => {
  const keptTags = [];
  for (const tag of tags) {
    const isOverlapping = ({ point }) =>
      Math.abs(point[0] - tag.point[0]) < TAG_SPACING.x &&
      Math.abs(point[1] - tag.point[1]) < TAG_SPACING.y;
    if (isVisible(viewport, tag.point) && !keptTags.some(isOverlapping)) {
      keptTags.push(tag);
    }
  }
  return keptTags;
};

const isClockwise = edges =>
  edges.reduce(
    (sum, { endPoints: [start, end] }) =>
      sum + start[0] * end[1] - end[0] * start[1],
    0,
  ) > 0;

/** Returns `{ key, point, feet }` for the long edges of the outer path, placed outside it. */
export const layOutLengthTags = ({ paths: [path], isClosed }, viewport) => {
  const outwardSign = isClockwise(
    listEdges({ paths: [path], isClosed: true }, viewport),
  )
    ? -1
    : 1;
  const tags = listEdges({ paths: [path], isClosed }, viewport)
    .filter(edge => edge.screenLength >= LENGTH_TAG_MIN_EDGE)
    .map(({ segment, endPoints, address }) => {
      const [normalX, normalY] = scaleVector(
        getPerpendicular(getDirection(...endPoints)),
        outwardSign,
      );
      return {
        key: address.vertexIndex,
        point: addVectors(interpolatePoints(...endPoints, 0.5), [
          normalX * LENGTH_TAG_OFFSET.x,
          normalY * LENGTH_TAG_OFFSET.y,
        ]),
        feet: calculateDistance(...segment),
      };
    });
  return removeOverlappingTags(tags, viewport);
};

/** A cheap test that spares most shapes of a large site the search for an anchor. */
const isLargeOnScreen = ({ geometry }, viewport) => {
  const { west, south, east, north } = getGeometryBounds(geometry);
  const diagonal = getPlanarDistance(
    projectToScreen(viewport, [west, south]),
    projectToScreen(viewport, [east, north]),
  );
  return diagonal >= 3 * SHAPE_TAG_MIN_CLEARANCE;
};

/** Returns `{ shape, point }` for the shapes that need review, then for those with room for a tag. */
export const layOutShapeTags = (shapes, viewport) => {
  const minimumClearanceFeet =
    SHAPE_TAG_MIN_CLEARANCE * getFeetPerPoint(viewport);
  const tags = shapes
    .filter(shape => shape.needsReview || isLargeOnScreen(shape, viewport))
    .map(shape => ({ shape, ...getTagAnchor(shape.geometry) }))
    .filter(
      ({ shape, clearanceFeet }) =>
        shape.needsReview || clearanceFeet >= minimumClearanceFeet,
    )
    .sort(
      (first, second) =>
        second.shape.needsReview - first.shape.needsReview ||
        second.clearanceFeet - first.clearanceFeet,
    )
    .map(({ shape, position }) => ({
      shape,
      point: projectToScreen(viewport, position),
    }));
  return removeOverlappingTags(tags, viewport);
};
