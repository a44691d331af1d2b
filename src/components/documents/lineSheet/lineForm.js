import { setIn } from 'formik';
import { priceLineWithShapes } from '../../../../backend/domain/lineBuilding';
import { findLineErrors } from '../../../../backend/domain/lineItems';
import { isMeasuredPackageLine } from '../../../../backend/domain/packages';
import { lineItemSchema } from '../../../../backend/domain/pricingSchemas';
import { findQuantityRuleErrors } from '../../../../backend/domain/quantities';

const pricingSchema = lineItemSchema.omit(['description']);

/** Returns the priced line for the form's values, or null while a number is invalid. A blank price counts as 0. */
export const priceFormValues = (values, measurements) => {
  const isLinked = values.measurementIds.length > 0;
  // Derived values are reset, so that an earlier one cannot invalidate the line.
  const line = {
    ...values,
    qty: isLinked && values.unit !== 'visit' ? 0 : values.qty,
    unitPrice: isLinked && values.visitPricing ? 0 : (values.unitPrice ?? 0),
    hasDeletedShapes: false,
  };
  return pricingSchema.isValidSync(line)
    ? priceLineWithShapes(pricingSchema.cast(line), measurements)
    : null;
};

/** A package is offered only if every measured line can convert shapes to its unit. */
export const findPackageLineErrors = line => [
  ...(isMeasuredPackageLine(line) ? findQuantityRuleErrors(line) : []),
  ...findLineErrors(line),
];

/** Returns Formik errors for a line that has no valid quantity. `type` is the record type that holds it. */
export const findQuantityErrors = (type, values, measurements) => {
  const line = priceFormValues(values, measurements);
  const findErrors =
    type === 'lineItemTemplates' ? findPackageLineErrors : findLineErrors;
  return (line ? findErrors(line) : []).reduce(
    (errors, { field, message }) => setIn(errors, field, message),
    {},
  );
};
