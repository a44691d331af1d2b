import { getLabelColor } from '../../../../backend/domain/labels';
import {
  applyOpacity,
  createShapeStyle,
  getShapeColor,
} from '../../../components/imagery/shapeStyles';
import { colors } from '../../../constants/theme';
import {
  getDisplayedOutline,
  getGuideSegment,
  getSelectedShape,
  isCanopy,
} from '../editor/editorState';
import { TOOLS } from '../editor/tools';
import { convertToGeometry } from '../geometry/outlines';

// Turf and hardscape surround other shapes, whose color wins on a shared edge.
const Z_INDEX_BY_LABEL = new Map([
  ['canopy', 0],
  ['turf', 1],
  ['hardscape', 2],
]);
const Z_INDEXES = { otherShape: 3, lot: 4, preview: 5, active: 6 };

const GUIDE_STYLE = {
  ...createShapeStyle(colors.card),
  fillColor: colors.transparent,
  casingColor: applyOpacity(colors.scrim, 0.3),
  isDashed: true,
};

const CANOPY_COLOR = getLabelColor({ label: 'canopy' });
const CANOPY_STYLE = {
  fillColor: applyOpacity(CANOPY_COLOR, 0.12),
  strokeColor: applyOpacity(colors.tintStrong, 0.6),
  strokeWidth: 1,
  casingColor: colors.transparent,
  casingWidth: 0,
};

// The maps compare styles by identity.
const styleByColor = new Map();

const getSavedStyle = color => {
  if (!styleByColor.has(color)) {
    styleByColor.set(color, createShapeStyle(color));
  }
  return styleByColor.get(color);
};

const createShapeFeature = shape => ({
  id: shape.id,
  geometry: shape.geometry,
  style: isCanopy(shape) ? CANOPY_STYLE : getSavedStyle(getShapeColor(shape)),
  zIndex: Z_INDEX_BY_LABEL.get(shape.label) ?? Z_INDEXES.otherShape,
});

/** Returns the MapFeatures that no gesture changes. */
export const buildSavedFeatures = ({
  shapes,
  activeShapeId,
  boundary,
  isCanopyVisible,
}) => {
  const features = shapes
    .filter(
      shape =>
        shape.id !== activeShapeId && (isCanopyVisible || !isCanopy(shape)),
    )
    .map(createShapeFeature);
  return boundary
    ? [
        ...features,
        {
          id: 'lot',
          geometry: boundary,
          style: GUIDE_STYLE,
          zIndex: Z_INDEXES.lot,
        },
      ]
    : features;
};

const getActiveFillColor = state => {
  switch (state.sketch?.tool) {
    case undefined:
      return applyOpacity(getShapeColor(getSelectedShape(state)), 0.4);
    case 'area':
      return applyOpacity(
        getLabelColor({ label: state.labelByTool.area }),
        0.3,
      );
    case 'cutOut':
      return applyOpacity(colors.scrim, 0.4);
    default:
      return applyOpacity(colors.card, 0.08);
  }
};

/** Returns the MapFeatures of the sketch or the selected shape. */
export const buildActiveFeatures = state => {
  const outline = getDisplayedOutline(state);
  if (!outline) {
    return [];
  }
  const [vertices] = outline.paths;
  const fillColor = getActiveFillColor(state);
  const isBlocked = state.drag !== null && state.errorMessage !== null;
  const outlineStyle = isBlocked
    ? { ...createShapeStyle(colors.error), casingColor: colors.card }
    : { ...createShapeStyle(colors.card), fillColor };
  const isUnclosedArea =
    state.sketch &&
    TOOLS[state.sketch.tool].kind === 'area' &&
    !outline.isClosed;
  const guideSegment = getGuideSegment(state);

  return [
    isUnclosedArea &&
      vertices.length >= 3 && {
        id: 'areaPreview',
        geometry: convertToGeometry({ ...outline, isClosed: true }),
        style: { ...GUIDE_STYLE, fillColor },
        zIndex: Z_INDEXES.preview,
      },
    guideSegment && {
      id: 'guide',
      geometry: { type: 'LineString', coordinates: guideSegment },
      // iOS measures dashes in meters, so a long guide would need thousands.
      style: { ...GUIDE_STYLE, isDashed: false },
      zIndex: Z_INDEXES.preview,
    },
    vertices.length >= 2 && {
      id: 'outline',
      geometry: convertToGeometry(outline),
      style: { ...outlineStyle, strokeWidth: 3, casingWidth: 5 },
      zIndex: Z_INDEXES.active,
    },
  ].filter(Boolean);
};
