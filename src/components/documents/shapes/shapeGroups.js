import { formatShapeSize } from '../../../../backend/domain/formatting';
import { getLabelColor, getLabelName } from '../../../../backend/domain/labels';
import { calculateLabelTotals } from '../../../../backend/domain/shapeTotals';

/**
 * Groups a property's measurements by label and kind, in display order.
 * @returns {{ key: string, name: string, color: string, label: string, kind: string, value: number, shapes: object[] }[]}
 */
export const groupShapes = measurements =>
  calculateLabelTotals(measurements).map(total => ({
    ...total,
    key: `${total.label}/${total.kind}`,
    name: getLabelName(total.label),
    color: getLabelColor(total),
    shapes: measurements.filter(
      ({ label, kind }) => label === total.label && kind === total.kind,
    ),
  }));

/** `Turf 4,180 sq ft` */
export const formatGroupTotal = total =>
  `${getLabelName(total.label)} ${formatShapeSize(total)}`;
