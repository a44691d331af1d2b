import {
  formatAcres,
  formatQuantity,
} from '../../../../backend/domain/formatting';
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

/** Formats a shape or label total briefly: `640 sq ft`, `6.5 acres`, `118 ft`. */
export const formatShapeSize = ({ kind, value }) =>
  kind === 'area'
    ? (formatAcres(value) ?? formatQuantity(Math.round(value), 'sqft'))
    : formatQuantity(Math.round(value), 'ft');

/** `Turf 4,180 sq ft` */
export const formatGroupTotal = total =>
  `${getLabelName(total.label)} ${formatShapeSize(total)}`;
