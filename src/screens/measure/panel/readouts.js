import {
  formatAcres,
  formatMeasurement,
} from '../../../../backend/domain/formatting';
import {
  calculateDistance,
  calculatePathLength,
  calculatePerimeter,
  getSegments,
  measureGeometry,
} from '../../../../backend/domain/geometry';
import {
  getDisplayedOutline,
  getGuideSegment,
  isPlacingVertices,
} from '../editor/editorState';
import { TOOLS } from '../editor/tools';
import { convertToGeometry } from '../geometry/outlines';

const formatFeet = value => formatMeasurement({ value, kind: 'length' });

const describeEdge = (state, vertices) => {
  const guideSegment = getGuideSegment(state);
  const guideFeet = guideSegment ? calculateDistance(...guideSegment) : 0;
  if (guideFeet > 0) {
    return `Next edge ${formatFeet(guideFeet)}`;
  }
  const [lastSegment] = getSegments(vertices.slice(-2));
  return (
    lastSegment && `Last edge ${formatFeet(calculateDistance(...lastSegment))}`
  );
};

const describeArea = outline => {
  if (outline.paths[0].length < 3) {
    return { value: 0, details: [] };
  }
  const polygon = convertToGeometry({ ...outline, isClosed: true });
  const value = measureGeometry(polygon);
  return {
    value,
    details: [
      formatAcres(value),
      `Perimeter ${formatFeet(calculatePerimeter(polygon.coordinates))}`,
    ],
  };
};

/** Returns the live `{ value, details }` texts of the sketch or the selected shape. */
export const getReadout = state => {
  const outline = getDisplayedOutline(state);
  if (!outline) {
    return { value: '', details: '' };
  }
  const [vertices] = outline.paths;
  const isArea = state.sketch
    ? TOOLS[state.sketch.tool].kind === 'area'
    : outline.isClosed;
  const { value, details } = isArea
    ? describeArea(outline)
    : { value: calculatePathLength(vertices), details: [] };
  return {
    value: formatMeasurement({ value, kind: isArea ? 'area' : 'length' }),
    details: [
      ...details,
      isPlacingVertices(state) && describeEdge(state, vertices),
    ]
      .filter(Boolean)
      .join(' · '),
  };
};
