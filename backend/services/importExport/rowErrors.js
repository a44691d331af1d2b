import { get, truncate } from 'es-toolkit/compat';
import { validateInput } from '../../domain/fieldSchemas.js';
import { ValidationError } from '../../domain/ValidationError.js';

/** Quotes the value, since the user cannot see the row beside the message. */
export const formatRowMessage = (value, message) =>
  value ? `“${truncate(String(value), { length: 40 })}”: ${message}` : message;

export const createCellError = (field, value, message) =>
  new ValidationError(field, formatRowMessage(value, message));

/** As validateInput, with the refused value in the message. */
export const validateRow = (schema, input) => {
  try {
    return validateInput(schema, input);
  } catch (error) {
    if (error instanceof ValidationError) {
      const [{ field, message }] = error.errors;
      throw createCellError(field, get(input, field), message);
    }
    throw error;
  }
};
