import { getGeometryKind } from '../../../../backend/domain/geometry';
import {
  compareLabels,
  getLabelColor,
  getLabelName,
  STANDARD_LABELS,
} from '../../../../backend/domain/labels';
import { isCanopy } from '../editor/editorState';

/** Returns the chips for `kind`: the standard labels, those on `shapes`, and `currentLabel`. */
export const getLabelOptions = ({ kind, shapes, currentLabel }) => {
  const labels = [
    ...STANDARD_LABELS.filter(entry => entry.kind === kind),
    ...shapes.filter(shape => getGeometryKind(shape.geometry) === kind),
  ]
    .filter(entry => !isCanopy(entry))
    .map(({ label }) => label);
  return [...new Set([...labels, currentLabel])]
    .sort(compareLabels)
    .map(label => ({
      value: label,
      label: getLabelName(label),
      swatchColor: getLabelColor({ label, kind }),
    }));
};

/** Returns the existing label that `text` names, ignoring case, so that "beds" joins the Beds total. */
export const resolveTypedLabel = (text, options) =>
  options.find(({ value, label }) =>
    [value, label].some(name => name.toLowerCase() === text.toLowerCase()),
  )?.value ?? text;
