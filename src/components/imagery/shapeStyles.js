import { getGeometryKind } from '../../../backend/domain/geometry';
import { getLabelColor } from '../../../backend/domain/labels';
import { colors } from '../../constants/theme';

/**
 * @typedef {object} ShapeStyle
 * @property {string} fillColor
 * @property {string} strokeColor
 * @property {number} strokeWidth
 * @property {string} casingColor A wider stroke under the outline, for contrast on imagery.
 * @property {number} casingWidth
 * @property {boolean} [isDashed]
 */

/** `hexColor` is `#RRGGBB`; `opacity` runs from 0 to 1. */
export const applyOpacity = (hexColor, opacity) =>
  hexColor +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

export const getShapeColor = ({ label, geometry }) =>
  getLabelColor({ label, kind: getGeometryKind(geometry) });

/** @returns {ShapeStyle} */
export const createShapeStyle = color => ({
  fillColor: applyOpacity(color, 0.3),
  strokeColor: color,
  strokeWidth: 2,
  casingColor: applyOpacity(colors.scrim, 0.55),
  casingWidth: 4,
});
