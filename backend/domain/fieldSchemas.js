import { number, string, ValidationError as SchemaError } from 'yup';
import { formatNumber } from './formatting.js';
import { LIMITS } from './limits.js';
import { hasAtMostDecimals } from './money.js';
import { assertNoFieldErrors } from './ValidationError.js';

const EMAIL_MESSAGE = 'Enter an email like name@company.com.';

export const createTextSchema = maximumLength =>
  string()
    .trim()
    .max(
      maximumLength,
      `Use at most ${formatNumber(maximumLength)} characters.`,
    );

/** Blank text becomes null. */
export const createOptionalTextSchema = maximumLength =>
  createTextSchema(maximumLength)
    .transform(text => text || null)
    .nullable();

export const optionalEmailSchema = createOptionalTextSchema(254)
  .lowercase()
  .email(EMAIL_MESSAGE)
  .matches(/\.[^.@]{2,}$/, EMAIL_MESSAGE);

export const createNumberSchema = ({
  minimum = 0,
  maximum = LIMITS.amount,
  decimalCount = 4,
} = {}) =>
  number()
    .typeError('Enter a number.')
    .min(minimum, `Enter ${formatNumber(minimum)} or more.`)
    .max(maximum, `Enter ${formatNumber(maximum)} or less.`)
    .test(
      'decimalCount',
      `Use at most ${decimalCount} decimal places.`,
      value =>
        !Number.isFinite(value) || hasAtMostDecimals(value, decimalCount),
    );

/** A blank value becomes 0. */
export const createZeroDefaultSchema = options =>
  createNumberSchema(options)
    .transform((value, input) => (input === null ? 0 : value))
    .default(0);

/** yup throws a TypeError on an input key that objects inherit, such as `constructor`. */
const omitInheritedKeys = (schema, value) => {
  if (!schema || typeof value !== 'object' || value === null) {
    return value;
  }
  if (Array.isArray(value)) {
    return value.map(element => omitInheritedKeys(schema.innerType, element));
  }
  return Object.fromEntries(
    Object.keys(value)
      .filter(key => !(key in Object.prototype))
      .map(key => [key, omitInheritedKeys(schema.fields?.[key], value[key])]),
  );
};

/** Returns `input` trimmed and defaulted, or throws a ValidationError. */
export const validateInput = (schema, input) => {
  try {
    return schema.validateSync(omitInheritedKeys(schema, input), {
      abortEarly: false,
    });
  } catch (error) {
    if (SchemaError.isError(error)) {
      const messageByField = new Map(
        error.inner.map(({ path, message }) => [path, message]),
      );
      assertNoFieldErrors(
        [...messageByField].map(([field, message]) => ({ field, message })),
      );
    }
    throw error;
  }
};
