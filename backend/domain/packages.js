import {
  copyLine,
  createServiceLine,
  fitQuantityRule,
  linkLine,
  priceLineWithShapes,
} from './lineBuilding.js';

/** A package line with a rule takes its quantity from shapes. Any other keeps its own. */
export const isMeasuredPackageLine = line =>
  Boolean(line.quantityRule || line.visitPricing);

export const setPackageLineMeasured = (line, isMeasured) => ({
  ...line,
  measurementIds: [],
  hasDeletedShapes: false,
  quantityRule: isMeasured ? fitQuantityRule(line) : null,
  visitPricing: isMeasured ? line.visitPricing : null,
});

/** Converts an estimate's line to a line of a `lineItemTemplate`. */
export const convertToPackageLine = line =>
  setPackageLineMeasured(line, line.measurementIds.length > 0);

export const createPackageLine = priceItem =>
  setPackageLineMeasured(
    createServiceLine(priceItem),
    Boolean(priceItem.label),
  );

/** Returns the package's lines, priced for `shapes`, without ids. */
export const applyPackage = (template, shapes) =>
  template.items.map(line =>
    priceLineWithShapes(
      linkLine(copyLine(line), isMeasuredPackageLine(line) ? shapes : []),
      shapes,
    ),
  );
