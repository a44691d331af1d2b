import { getLabelName } from './labels.js';

/**
 * Names each shape. One without a name is numbered within its label: `Turf 2`.
 * @param {object[]} shapes A property's measurements, oldest first.
 * @returns {Map<string, string>} Names by shape id.
 */
export const getShapeNames = shapes => {
  const countByLabel = new Map();
  return new Map(
    shapes.map(({ id, label, name }) => {
      const ordinal = (countByLabel.get(label) ?? 0) + 1;
      countByLabel.set(label, ordinal);
      return [id, name || `${getLabelName(label)} ${ordinal}`];
    }),
  );
};
